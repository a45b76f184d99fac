import { useState } from 'react';
import { runShortcut, useKeys } from './useKeys.js';

// The arrows move a highlight through `items` and Enter picks. Returns the highlighted item. A new search `text`
// starts again from the top. Once Tab has been used, Enter belongs to whichever control it reached.
export function useListKeys(items, onPick, { text, dialogs = 1 } = {}) {
  const [moved, setMoved] = useState({});
  const { position = 0, tabbed } = moved.text === text ? moved : {};
  const at = Math.min(position, items.length - 1);
  const move = (step) => setMoved({ text, position: Math.max(0, at + step) });

  function pick() {
    setMoved({});
    onPick(items[at]);
  }

  useKeys(
    (press) => {
      if (press.key === 'Tab') setMoved({ text, position, tabbed: true });
      const keys = {
        ArrowDown: () => move(1),
        ArrowUp: () => move(-1),
        Enter: !tabbed && pick,
      };
      return items.length > 0 && runShortcut(keys, press);
    },
    { dialogs },
  );
  return items[at];
}
