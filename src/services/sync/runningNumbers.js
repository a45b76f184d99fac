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

  // `series` is 'bill', say. The counter rises in the document's own transaction.
  async function take(tx, series) {
    const key = `${series}Counter:${device.deviceCode}`;
    const running = Math.max((await tx.getLocal(key)) ?? 0, settings.get(copyName(key)) ?? 0) + 1;
    await tx.setLocal(key, running);
    taken.set(key, running);
    return running;
  }

  return { take, dispose };
}
