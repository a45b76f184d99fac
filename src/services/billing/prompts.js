import { createListeners } from '../../utils/listeners.js';
import { createObservable } from '../../utils/observable.js';
import { createInputStream } from '../scanner/inputStream.js';

// What the counter asks and tells the owner. `dialog` is { name, ...props } or null. A question is a dialog with
// `options`, the highlighted `row` and `onAnswer(option)`, which gets undefined if it is dismissed.
// A signal is { feedback, toast }, where a toast is { key, values, tone, canUndo } or { error }.
export function createPrompts({ use }) {
  const canDraw = createObservable(false);
  const dialog = createObservable(null);
  const signals = createListeners();
  let serial = 0;

  // False if one is open already: replacing it would lose what was typed there.
  function open(name, props) {
    if (dialog.get()) return false;
    serial += 1;
    dialog.set({ name, serial, ...props });
    // The dialogs' code comes just after Billing's. Keys that are meant for a form wait for its fields.
    if (!canDraw.get() && !props?.options) use(createInputStream).waitFor(new Promise(canDraw.subscribe));
    return true;
  }

  return {
    dialog,
    canDraw,
    open,
    // Unless it has a `row`, nothing is highlighted, so an Enter meant for something else can't answer it.
    ask: (name, question) => open(name, { row: -1, scans: [], ...question }),
    change: (changes) => dialog.set({ ...dialog.get(), ...changes }),
    close: () => dialog.set(null),
    signal: signals.emit,
    onSignal: signals.subscribe,
  };
}
