import { setImmediate as nextTurn } from 'node:timers/promises';

const STEP_MS = 2;

// Mocks the clock for one test. The result runs that clock until a promise settles.
export function fastForwarder(t) {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
  return async (promise) => {
    let settled = false;
    const settle = () => (settled = true);
    promise.then(settle, settle);
    for (await nextTurn(); !settled; await nextTurn()) t.mock.timers.tick(STEP_MS);
    return promise;
  };
}
