import memoize from 'lodash/memoize.js';

import { businessDay } from '../../core/calendar/businessDay.js';
import { headingsOf, rowsOf } from '../../core/exports/columns.js';
import { openWorkbook, WORKBOOK_TYPE } from '../../core/exports/workbook.js';
import { createObservable } from '../../utils/observable.js';
import { walkShop } from './shopSheets.js';

// The whole shop as one workbook. Years of bills take minutes, so it goes on behind whatever screen is open.
export function createShopExport({ store, clock, whenIdle = async () => {} }) {
  // A whole number, or null while no export runs.
  const percent = createObservable(null);
  let isCancelled = false;

  async function fill(translate, write) {
    // A sheet's words have no blanks to fill, and recur in every row.
    const t = memoize(translate);
    const workbook = await openWorkbook(write);
    let wasSaved = false;
    const unsubscribe = store.subscribe(() => (wasSaved = true));

    await walkShop({ store, clock }, async ({ name, sheet, records, share }) => {
      // The screen that follows a save, such as Bill Done, is drawn first.
      if (wasSaved || store.isWriteWaiting()) {
        await store.read(() => {});
        wasSaved = false;
        await whenIdle();
      }
      if (isCancelled) throw new Error('The export was cancelled');
      if (records) workbook.add(t(`sheets.titles.${name}`), headingsOf(t, sheet), rowsOf(t, sheet, records));
      const reached = Math.floor(share * 100);
      if (reached > percent.get()) percent.set(reached);
    }).finally(unsubscribe);
    workbook.finish();
  }

  // Resolves to whether the file was handed to `files`.
  async function run(t, files) {
    if (percent.get() !== null) return false;
    isCancelled = false;
    percent.set(0);
    try {
      const about = { name: `shop-${businessDay(clock.now())}.xlsx`, mimeType: WORKBOOK_TYPE };
      await files.saveInPieces(about, (write) => fill(t, write));
      return true;
    } catch (error) {
      if (isCancelled) return false;
      throw error;
    } finally {
      percent.set(null);
    }
  }

  const cancel = () => void (isCancelled = true);

  return { percent, run, cancel, dispose: cancel };
}
