// Gives a function that runs each piece of work after the one before it has ended, well or badly.
export function createTurns() {
  let tail = Promise.resolve();
  return function inTurn(work) {
    const result = tail.then(work);
    tail = result.catch(() => {});
    return result;
  };
}
