// The counters behind this device's bill and return numbers. No number repeats when an older copy of the database is
// put back: a trigger raises a counter past each document that is pulled, and the device's settings hold a copy.
export function createRunningNumbers({ store, device, settings }) {
  const taken = new Map();
  const copyName = (key) => `${key}:${device.accountId}`;

  // Only after the commit, or a failed save would leave a gap.
  const dispose = store.subscribe((changes) => {
    for (const [key, running] of taken) {
      if (key in changes) settings.set({ [copyName(key)]: running }).catch(console.warn);
    }
  });

  const keyOf = (series) => `${series}Counter:${device.deviceCode}`;

  // `series` is 'bill', say. This only reads, so it can share a trip with the transaction's other reads.
  const next = async (tx, series) =>
    Math.max((await tx.getLocal(keyOf(series))) ?? 0, settings.get(copyName(keyOf(series))) ?? 0) + 1;

  // The counter rises in the document's own transaction.
  async function take(tx, series, readAlready) {
    const running = readAlready ?? (await next(tx, series));
    await tx.setLocal(keyOf(series), running);
    taken.set(keyOf(series), running);
    return running;
  }

  return { next, take, dispose };
}
