const MOST_WAITING = 10_000;

// The one order of all keys, scans and taps. Each acts at once if those before it are finished, and otherwise
// waits its turn. Work is unfinished until the promise that it returns, and any work that it starts, has settled.
export function createInputStream() {
  const waiting = [];
  let unfinished = 0;
  let asides = 0;
  let isActing = false;

  function finish() {
    unfinished -= 1;
    if (unfinished === 0 && waiting.length > 0) act(waiting.shift().work);
  }

  function waitFor(promise) {
    unfinished += 1;
    promise.then(finish, finish);
  }

  function act(work) {
    const wasActing = isActing;
    isActing = true;
    try {
      const result = work();
      if (result?.then) waitFor(result);
      return result;
    } finally {
      isActing = wasActing;
    }
  }

  function run(work) {
    if (isActing || unfinished === 0) return act(work);
    if (waiting.length === MOST_WAITING) return undefined;
    return new Promise((resolve) => {
      function inTurn() {
        const result = new Promise((done) => done(work()));
        resolve(result);
        return result;
      }
      waiting.push({ work: inTurn, drop: resolve });
    });
  }

  // For input that counted on something which then failed. Gives how much there was.
  function dropWaiting() {
    const dropped = waiting.splice(0);
    dropped.forEach(({ drop }) => drop());
    return dropped.length;
  }

  // Unfinished work may be waiting for an answer that is typed, so keys get through until it comes.
  function standAside(answer) {
    asides += 1;
    return answer.finally(() => (asides -= 1));
  }

  return { run, waitFor, dropWaiting, standAside, isBusy: () => unfinished > 0 && asides === 0 };
}
