import memoize from 'lodash/memoize.js';

import { businessDay } from '../../core/calendar/businessDay.js';
import { headingsOf, rowsOf } from '../../core/exports/columns.js';
import { csvFile } from '../../core/exports/files.js';
import { CUSTOMER_SHEET, PRODUCT_SHEET, productSheetFor } from '../../core/exports/listSheets.js';
import { workbookFile } from '../../core/exports/workbook.js';
import { readCatalogue } from './records.js';
import { readShopSheets } from './shopSheets.js';

const TEMPLATES = { products: PRODUCT_SHEET, customers: CUSTOMER_SHEET };

// Each gives a file as { name, mimeType, bytes }, in the language of `t`.
export function createExports({ store, clock }) {
  const dated = (baseName) => `${baseName}-${businessDay(clock.now())}`;

  async function products(t) {
    const records = await readCatalogue(store);
    const sheet = productSheetFor(records);
    return csvFile(dated('products'), [headingsOf(t, sheet), ...rowsOf(memoize(t), sheet, records)]);
  }

  async function shop(translate) {
    // A sheet's words have no blanks to fill, and recur in every row.
    const t = memoize(translate);
    const sheets = Object.entries(await readShopSheets(store)).map(([name, { sheet, pages }]) => [
      t(`sheets.titles.${name}`),
      {
        headings: headingsOf(t, sheet),
        pages: pages.map((page) => async () => rowsOf(t, sheet, await page())),
      },
    ]);
    return workbookFile(dated('shop'), Object.fromEntries(sheets));
  }

  return {
    products,
    shop,
    template: (t, kind) => csvFile(`${kind}-template`, [headingsOf(t, TEMPLATES[kind])]),
    csv: (baseName, rows) => csvFile(dated(baseName), rows),
  };
}
