import { useState } from 'react';
import { useIsWide } from '../common/useIsWide.js';
import { runShortcut, useKeys } from '../scanner/useKeys.js';

// In a narrow window, where there is no table, the arrows move through the cards and Enter opens one.
// Gives the `highlighted` row, and `submit` for the search box. A new `text` starts again from the top.
export function useCardKeys(rows, text, onOpen) {
  const wide = useIsWide();
  const [moved, setMoved] = useState({});
  const at = moved.text === text ? Math.min(moved.at, rows.length - 1) : Math.min(text.length, 1) - 1;
  const move = (step) => () => setMoved({ text, at: Math.max(0, at + step) });
  const submit = () => !wide && at >= 0 && onOpen(rows[at]);
  useKeys((press) => {
    const isFree = !press.inField && !press.onControl;
    return !wide && runShortcut({ ArrowDown: move(1), ArrowUp: move(-1), Enter: isFree && submit }, press);
  });
  return { highlighted: rows[at], submit };
}
