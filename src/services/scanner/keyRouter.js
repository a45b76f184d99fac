import { createKeyRuns, looksScanned } from '../../core/scanner/keyRuns.js';
import { isText } from '../../core/scanner/latinKey.js';
import { createObservable } from '../../utils/observable.js';

// Others, such as F5, are the browser's, and must work even if the database never answers.
const APP_KEYS = /^(Enter|Tab|Escape|Backspace|Delete|Arrow\w+|F[1-46-9]|Ctrl\+[zpj\]])$/;

// Takes a scan's keys back out of whichever field they went into, and gives its code.
export function takeScan(run) {
  run.wasScan = true;
  run.first.undo?.();
  return run.code;
}

// Sends each scan to the newest `onCode`, and every other key to each `onKey`, newest first, until one takes it
// by returning true. A handler whose `readsRuns(press)` is true tells scans from typing by itself, in `onKey`.
// A key that comes while the `stream` is busy is kept from the page, and pressed again in its turn.
export function createKeyRouter({ keyboard, stream }) {
  const feed = createKeyRuns();
  const handlers = createObservable([]);

  function isScanners(press, { onCode, readsRuns }) {
    // A held Enter would add an item, open Pay and confirm.
    if (press.echoOf?.wasScan || (press.repeat && press.key === 'Enter')) return true;
    if (!press.run || readsRuns?.(press) || !looksScanned(press.run, press)) return false;
    onCode(takeScan(press.run));
    return true;
  }

  function isTaken(press) {
    const scanning = handlers.get().find((handler) => handler.onCode);
    if (scanning && isScanners(press, scanning)) return true;
    return !press.isComposing && handlers.get().some((handler) => handler.onKey?.(press));
  }

  function route(press) {
    Object.assign(press, feed(press));
    press.isLate = stream.isBusy() && !press.isComposing && (isText(press.key) || APP_KEYS.test(press.key));
    if (press.isLate) stream.run(() => keyboard.pressAgain(press, isTaken));
    if (press.isLate || isTaken(press)) press.consume();
  }

  return {
    keyboard,
    handlers,
    dispose: keyboard.subscribe(route),
    listen(handler) {
      handlers.set([handler, ...handlers.get()]);
      return () => handlers.set(handlers.get().filter((other) => other !== handler));
    },
  };
}
