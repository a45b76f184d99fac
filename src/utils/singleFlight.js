// Runs `work` one at a time. Calls made during a run share one more run after it, so none is answered
// with work that began before it was asked for.
export function singleFlight(work) {
  let running = null;
  let queued = null;

  function start() {
    queued = null;
    running = work().finally(() => (running = null));
    return running;
  }

  return () => queued ?? (running ? (queued = running.then(start, start)) : start());
}
