const ignore = () => {};

// Work starts in the order that it was asked for. `alone` overlaps nothing, and `shared` only its own kind.
export function createQueue() {
  let allEnded = Promise.resolve();
  let aloneEnded = allEnded;

  function after(earlier, work) {
    const result = earlier.then(work);
    allEnded = Promise.allSettled([allEnded, result]).then(ignore);
    return result;
  }

  return {
    shared: (work) => after(aloneEnded, work),
    alone(work) {
      const result = after(allEnded, work);
      aloneEnded = allEnded;
      return result;
    },
  };
}
