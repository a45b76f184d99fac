import { createObservable } from '../../utils/observable.js';

// One piece of long work at a time, which goes on behind whatever screen is open and gives way to billing.
export function openLongWork({ store, whenIdle = async () => {} }) {
  // A whole number, or null while nothing runs.
  const percent = createObservable(null);
  let isCancelled = false;
  let wasSaved = false;

  async function reach(share) {
    // The screen that follows a save, such as Bill Done, is drawn first.
    if (wasSaved || store.isWriteWaiting()) {
      await store.read(() => {});
      wasSaved = false;
      await whenIdle();
    }
    if (isCancelled) throw new Error('The work was cancelled');
    const reached = Math.floor(share * 100);
    if (reached > percent.get()) percent.set(reached);
  }

  // `work` awaits `reach(share)` after each small step. Resolves to whether it ran to its end.
  async function run(work) {
    if (percent.get() !== null) return false;
    isCancelled = false;
    percent.set(0);
    const unsubscribe = store.subscribe(() => (wasSaved = true));
    try {
      await work(reach);
      return true;
    } catch (error) {
      if (isCancelled) return false;
      throw error;
    } finally {
      unsubscribe();
      percent.set(null);
    }
  }

  const cancel = () => void (isCancelled = true);

  return { percent, run, cancel, dispose: cancel };
}
