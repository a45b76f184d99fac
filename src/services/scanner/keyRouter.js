import { createScanBurst } from '../../core/scanner/scanBurst.js';
import { createObservable } from '../../utils/observable.js';

// Sends each scan to the newest `onCode`, and every other key to each `onKey`, newest first, until one
// takes it by returning true. One router sees all keys, so a scan survives a change of screen.
export function createKeyRouter({ keyboard }) {
  const burst = createScanBurst();
  const handlers = createObservable([]);
  const passedOn = [];

  function route(press) {
    const scan = press.repeat ? null : burst.feed(press);
    const scanHandler = handlers.get().find((handler) => handler.onCode);
    if (scan && scanHandler) {
      press.consume();
      if (scan.length === 0) return;
      // The digits went into whichever field had the focus.
      scan[0].undo();
      scanHandler.onCode(scan.map(({ key }) => key).join(''));
    } else if (press.repeat && press.key === 'Enter' && scanHandler) {
      // A held Enter would add an item, open Pay and confirm.
      press.consume();
    } else if (handlers.get().some((handler) => handler.onKey?.(press))) press.consume();
  }

  return {
    keyboard,
    handlers,
    dispose: keyboard.subscribe(route),
    // Keeps a code for the screen that is about to be shown.
    passOn: (code) => passedOn.push(code),
    listen(handler) {
      if (handler.onCode) passedOn.splice(0).forEach((code) => handler.onCode(code));
      handlers.set([handler, ...handlers.get()]);
      return () => handlers.set(handlers.get().filter((other) => other !== handler));
    },
  };
}
