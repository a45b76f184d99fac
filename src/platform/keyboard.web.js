import { flushSync } from 'react-dom';
import { isText, latinKey } from '../core/scanner/latinKey.js';

const MODIFIERS = ['Shift', 'Control', 'Alt', 'AltGraph', 'Meta', 'CapsLock', 'NumLock'];
// What a scanner presses for the separator in a GS1 code.
const SEPARATOR = { key: 'Ctrl+]', latin: '\x1d' };

const isField = (element) => element.matches?.('textarea, input:not([type=checkbox])') ?? false;

// React ignores a plain assignment to `value`, so this goes through the prototype's setter.
function setFieldText(field, text) {
  Object.getOwnPropertyDescriptor(Object.getPrototypeOf(field), 'value').set.call(field, text);
  field.dispatchEvent(new Event('input', { bubbles: true }));
}

function whereIs(target) {
  const inField = isField(target);
  const textBefore = target.value;
  return {
    inField,
    field: target.id,
    expectsNumber: target.inputMode === 'decimal',
    // A control reached with Tab keeps its own Enter. One that was merely clicked doesn't.
    onControl: !inField && target.dataset?.tabbedTo === 'true' && !target.closest('[aria-hidden=true]'),
    dialogs: document.querySelectorAll('[aria-modal]:not([data-counter])').length,
    undo: () => inField && setFieldText(target, textBefore),
  };
}

function keyOf({ key, code, shiftKey, ctrlKey, metaKey, altKey }) {
  // By its place, since a Mac types a symbol there, and some scanners spell with Alt and the number pad.
  if (altKey && !ctrlKey) return { key: `Alt+${code.replace('Digit', '')}` };
  if (key === 'Process' && code.endsWith('Enter')) return { key: 'Enter' };
  const latin = latinKey(key, code, shiftKey);
  if (altKey || !(ctrlKey || metaKey)) return { key, latin };
  // Neither Caps Lock nor a Hindi layout may change a shortcut.
  return latin === ']' ? SEPARATOR : { key: `Ctrl+${(latin ?? key).toLowerCase()}` };
}

const toPress = (event) => ({
  ...keyOf(event),
  ...whereIs(event.target),
  timeMs: event.timeStamp,
  repeat: event.repeat,
  shiftKey: event.shiftKey,
  isComposing: event.isComposing || event.key === 'Process',
  consume() {
    event.preventDefault();
    event.stopPropagation();
  },
});

function moveFocus(from, step) {
  const within = from.closest('[aria-modal]') ?? document;
  const stops = [...within.querySelectorAll('button, input, textarea, [tabindex]')].filter(
    (stop) => stop === from || (stop.tabIndex >= 0 && !stop.disabled && !stop.closest('[aria-hidden=true]')),
  );
  stops.at((stops.indexOf(from) + step) % stops.length)?.focus({ focusVisible: true });
}

// What the browser would have done with a key that was kept from it.
function actAsBrowser({ key, shiftKey }, target) {
  const send = (type) =>
    target.dispatchEvent(
      Object.assign(new KeyboardEvent(type, { key, shiftKey, bubbles: true, cancelable: true }), {
        isRepeated: true,
      }),
    );
  if (send('keydown')) {
    const command = isText(key) ? 'insertText' : { Backspace: 'delete', Delete: 'forwardDelete' }[key];
    if (key === 'Tab') moveFocus(target, shiftKey ? -1 : 1);
    else if (isField(target)) command && document.execCommand(command, false, key);
    else if (key === 'Enter' || key === ' ') target.click();
  }
  send('keyup');
}

// The page is brought up to date after each such key, so that the next finds the field that this one opened.
function pressAgain(press, isTaken) {
  const target = document.activeElement;
  if (flushSync(() => isTaken(Object.assign(press, whereIs(target))))) return undefined;
  actAsBrowser(press, target);
  // A form checks its fields over several turns before it saves.
  return new Promise((resolve) => setTimeout(resolve));
}

function markTabbedTo({ target }) {
  if (target.dataset) target.dataset.tabbedTo = target.matches(':focus-visible:not([data-counter])');
}

export function createKeyboard() {
  return {
    subscribe(listener) {
      function onKeyDown(event) {
        // Autofill sends a keydown with no key.
        if (event.key && !MODIFIERS.includes(event.key) && !event.isRepeated) listener(toPress(event));
      }
      window.addEventListener('keydown', onKeyDown, true);
      window.addEventListener('focusin', markTabbedTo, true);
      return () => {
        window.removeEventListener('keydown', onKeyDown, true);
        window.removeEventListener('focusin', markTabbedTo, true);
      };
    },
    pressAgain,
    // Whether focusing a field is harmless, because it raises no on-screen keyboard.
    isPhysical: window.matchMedia('(any-pointer: fine)').matches || navigator.maxTouchPoints === 0,
    typing: null,
  };
}
