import { latinKey } from '../core/scanner/latinKey.js';
import { createListeners } from '../utils/listeners.js';

// Sooner after a key than any finger could move the focus.
const TAB_WITHIN_MS = 100;

const whereIs = ({ id, inputMode, isHidden, value, setText }) => ({
  field: id,
  inField: !isHidden,
  expectsNumber: inputMode === 'decimal',
  undo: () => setText(value),
});

// React Native reports a hardware keyboard only as edits to a focused text field. So fields tell `typing`
// of their edits, and a hidden field holds the focus when no other does. A `field()` gives its present state.
export function createKeyboard() {
  const presses = createListeners();
  let focused = null;
  let typedAtMs = -Infinity;

  function press(key, field, timeMs) {
    let consumed = false;
    focused = field;
    presses.emit({
      key,
      latin: latinKey(key),
      timeMs,
      ...whereIs(field()),
      consume: () => (consumed = true),
    });
    return consumed;
  }

  function pressAgain(late, isTaken) {
    const { value, setText, submit } = focused();
    if (isTaken(Object.assign(late, whereIs(focused())))) return;
    if (late.latin) setText(value + late.key);
    if (late.key === 'Enter') submit?.();
  }

  return {
    subscribe: presses.subscribe,
    pressAgain,
    isPhysical: false,
    // Each but `entered` is true when the app took the keys, and the field must ignore them.
    typing: {
      entered: (field) => void (focused = field),
      typed(keys, field, timeMs) {
        typedAtMs = timeMs;
        return [...keys].filter((key) => press(key, field, timeMs)).length > 0;
      },
      submitted(field, timeMs) {
        typedAtMs = -Infinity;
        return press('Enter', field, timeMs);
      },
      // A scanner's Tab shows only as the focus leaving.
      left: (field, timeMs) => timeMs - typedAtMs < TAB_WITHIN_MS && press('Tab', field, timeMs),
    },
  };
}
