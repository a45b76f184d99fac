import { runShortcut, useKeys } from '../scanner/useKeys.js';
import { useCounter, useSearchText } from './useCounter.js';

// The keys that work on the cart. Those that also edit text act only while the search box is empty.
export function useCartKeys(actions) {
  const counter = useCounter();
  const searchText = useSearchText();

  useKeys((press) => {
    const { cart, activeLineId } = counter.state.get();
    const at = cart.lines.findIndex((line) => line.id === activeLineId);
    const line = cart.lines[at] ?? cart.lines.at(-1);
    // The newest line is drawn on top, so up is later.
    const activate = (step) => counter.activate((cart.lines[cart.lines.indexOf(line) + step] ?? line).id);
    const always = {
      F7: () => actions.open('quickItem'),
      F9: () => actions.open('held'),
      ...(line && { F2: () => actions.edit(line), F4: () => actions.open('discount'), F8: actions.hold }),
    };
    const whileEmpty = {
      'Ctrl+z': actions.undo,
      ...(line && {
        '+': () => actions.step(line, 1),
        '-': () => actions.step(line, -1),
        Delete: () => actions.remove(line),
        ArrowUp: () => activate(1),
        ArrowDown: () => activate(-1),
      }),
      ...(!press.onControl && { Enter: () => actions.pay() }),
    };
    return runShortcut(searchText.get() ? always : { ...always, ...whileEmpty }, press);
  });
}
