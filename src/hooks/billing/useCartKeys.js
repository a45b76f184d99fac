import { runShortcut, useKeys } from '../scanner/useKeys.js';
import { useCounter, useSearchText } from './useCounter.js';

// The keys that work on the cart. Those that also edit text act only while the search box is empty.
export function useCartKeys(actions) {
  const counter = useCounter();
  const searchText = useSearchText();
  const onLine = (action) => () => actions.onActiveLine(action);

  useKeys((press) => {
    const always = {
      F2: onLine(actions.edit),
      F4: onLine(() => actions.open('discount')),
      F7: () => actions.open('quickItem'),
      F8: actions.hold,
      F9: () => actions.open('held'),
    };
    const whileEmpty = {
      'Ctrl+z': actions.undo,
      '+': onLine((line) => actions.step(line, 1)),
      '-': onLine((line) => actions.step(line, -1)),
      Delete: onLine(actions.remove),
      // The newest line is drawn on top, so up is later.
      ...(counter.activeLine() && {
        ArrowUp: () => counter.moveActive(1),
        ArrowDown: () => counter.moveActive(-1),
      }),
      ...(!press.onControl && { Enter: actions.pay }),
    };
    return runShortcut(searchText.get() ? always : { ...always, ...whileEmpty }, press);
  });
}
