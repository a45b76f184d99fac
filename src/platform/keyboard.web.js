const isField = (element) => element.matches?.('textarea, input:not([type=checkbox])') ?? false;

// React ignores a plain assignment to `value`, so this goes through the prototype's setter.
function setFieldText(field, text) {
  Object.getOwnPropertyDescriptor(Object.getPrototypeOf(field), 'value').set.call(field, text);
  field.dispatchEvent(new Event('input', { bubbles: true }));
}

function toPress(event) {
  const { target } = event;
  const inField = isField(target);
  const textBefore = target.value;
  const withCtrl = (event.ctrlKey || event.metaKey) && !event.altKey;
  // Caps Lock must not change a shortcut.
  const key = withCtrl ? `Ctrl+${event.key.toLowerCase()}` : event.key;
  return {
    key: event.altKey && !event.ctrlKey ? `Alt+${key}` : key,
    timeMs: event.timeStamp,
    repeat: event.repeat,
    inField,
    // A control reached with Tab keeps its own Enter. One that was merely clicked doesn't.
    onControl: !inField && target.dataset?.tabbedTo === 'true',
    dialogs: document.querySelectorAll('[aria-modal]').length,
    undo: () => inField && setFieldText(target, textBefore),
    consume() {
      event.preventDefault();
      event.stopPropagation();
    },
  };
}

function markTabbedTo({ target }) {
  if (target.dataset) target.dataset.tabbedTo = target.matches(':focus-visible');
}

export function createKeyboard() {
  return {
    subscribe(listener) {
      // Autofill sends a keydown with no key.
      const onKeyDown = (event) => event.key && !event.isComposing && listener(toPress(event));
      window.addEventListener('keydown', onKeyDown, true);
      window.addEventListener('focusin', markTabbedTo, true);
      return () => {
        window.removeEventListener('keydown', onKeyDown, true);
        window.removeEventListener('focusin', markTabbedTo, true);
      };
    },
    // Whether focusing a field is harmless, because it raises no on-screen keyboard.
    isPhysical: window.matchMedia('(any-pointer: fine)').matches || navigator.maxTouchPoints === 0,
    typing: null,
  };
}
