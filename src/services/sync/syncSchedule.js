import { createImageSync } from '../media/imageSync.js';
import { PENDING_TOPICS } from './pending.js';
import { createSyncEngine } from './syncEngine.js';

// Long enough for the screen that follows a save to draw first.
const AFTER_WRITE_MS = 600;
// And for an import's products to become searchable.
const AFTER_IMPORT_MS = 4000;
const IMPORT_ROWS = 500;
const INTERVAL_MS = 15_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 300_000;

const retryDelayMs = (failures) => Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);

// Syncs soon after each write, on reconnecting, on return to the app and at intervals.
// It waits longer after each failure.
export function createSyncSchedule({ store, use, watchComeback }) {
  const engine = use(createSyncEngine);
  const imageSync = use(createImageSync);
  let watchers = [];
  let timer = null;
  let failures = 0;
  let hasNewWrite = false;
  let latestRound = null;

  function runIn(delayMs) {
    clearTimeout(timer);
    if (watchers.length > 0) timer = setTimeout(syncNow, delayMs);
  }

  function planNext(error) {
    failures = error ? failures + 1 : 0;
    if (error) runIn(Math.max(retryDelayMs(failures), Math.min(error.retryAfterMs ?? 0, LONGEST_RETRY_MS)));
    else runIn(hasNewWrite ? AFTER_WRITE_MS : INTERVAL_MS);
  }

  // Photos follow the rows on a track of their own, so that a slow upload never holds up a bill.
  async function syncNow() {
    clearTimeout(timer);
    hasNewWrite = false;
    const round = (latestRound = engine.sync());
    const error = await round;
    if (round === latestRound) {
      latestRound = null;
      planNext(error);
    }
    return error ?? imageSync.sync();
  }

  function onChanges(changes) {
    // Sync's own bookkeeping names these topics too, but brings no rows.
    if (hasNewWrite || !PENDING_TOPICS.some((topic) => changes[topic]?.length > 0)) return;
    hasNewWrite = true;
    if (failures === 0 && !latestRound) {
      runIn(changes.products?.length > IMPORT_ROWS ? AFTER_IMPORT_MS : AFTER_WRITE_MS);
    }
  }

  function stop() {
    for (const unwatch of watchers) unwatch();
    watchers = [];
    clearTimeout(timer);
  }

  function start(delayMs = 0) {
    stop();
    watchers = [store.subscribe(onChanges), watchComeback(() => runIn(0))];
    runIn(delayMs);
  }

  return { start, stop, syncNow, dispose: stop };
}
