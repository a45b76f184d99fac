import { useState } from 'react';
import { runShortcut, useKeys } from './useKeys.js';

// In a dialog, the arrows move a highlight through `items` and Enter picks. Returns the highlighted item.
// Once Tab has been used, Enter belongs to whichever control it reached.
export function useListKeys(items, onPick) {
  const [position, setPosition] = useState(0);
  const [tabbed, setTabbed] = useState(false);
  const at = Math.min(position, items.length - 1);

  function move(step) {
    setTabbed(false);
    setPosition(Math.max(0, at + step));
  }

  useKeys(
    (press) => {
      if (press.key === 'Tab') setTabbed(true);
      const keys = {
        ArrowDown: () => move(1),
        ArrowUp: () => move(-1),
        Enter: !tabbed && (() => onPick(items[at])),
      };
      return items.length > 0 && runShortcut(keys, press);
    },
    { dialogs: 1 },
  );
  return items[at];
}
