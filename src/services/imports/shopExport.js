import memoize from 'lodash/memoize.js';

import { businessDay } from '../../core/calendar/businessDay.js';
import { headingsOf, rowsOf } from '../../core/exports/columns.js';
import { openWorkbook, WORKBOOK_TYPE } from '../../core/exports/workbook.js';
import { openLongWork } from '../database/longWork.js';
import { walkShop } from './shopSheets.js';

// The whole shop as one workbook. Years of bills take minutes, so it goes on behind whatever screen is open.
export function createShopExport({ store, clock, whenIdle }) {
  const work = openLongWork({ store, whenIdle });

  async function fill(translate, write, reach) {
    // A sheet's words have no blanks to fill, and recur in every row.
    const t = memoize(translate);
    const workbook = await openWorkbook(write);
    await walkShop({ store, clock }, async ({ name, sheet, records, share }) => {
      await reach(share);
      if (records) workbook.add(t(`sheets.titles.${name}`), headingsOf(t, sheet), rowsOf(t, sheet, records));
    });
    workbook.finish();
  }

  // Resolves to whether the file was handed to `files`.
  function run(t, files) {
    const about = { name: `shop-${businessDay(clock.now())}.xlsx`, mimeType: WORKBOOK_TYPE };
    return work.run((reach) => files.saveInPieces(about, (write) => fill(t, write, reach)));
  }

  return { ...work, run };
}
