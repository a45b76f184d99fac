import { insertedText } from '../core/scanner/insertedText.js';
import { createListeners } from '../utils/listeners.js';

// React Native reports a hardware keyboard only as edits to a focused text field. So fields tell `typing`
// of their edits, and a hidden field holds the focus when no other does.
export function createKeyboard() {
  const presses = createListeners();

  function press(key, undo) {
    let consumed = false;
    presses.emit({ key, undo, timeMs: performance.now(), inField: true, consume: () => (consumed = true) });
    return consumed;
  }

  return {
    subscribe: presses.subscribe,
    isPhysical: false,
    typing: {
      edited(before, after, setText) {
        for (const key of insertedText(before, after)) press(key, () => setText(before));
      },
      // True when this Enter ended a scan, and is not the field's.
      submitted: () => press('Enter'),
    },
  };
}
