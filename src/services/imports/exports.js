import memoize from 'lodash/memoize.js';

import { businessDay } from '../../core/calendar/businessDay.js';
import { headingsOf, rowsOf } from '../../core/exports/columns.js';
import { csvFile } from '../../core/exports/files.js';
import { CUSTOMER_SHEET, PRODUCT_SHEET, productSheetFor } from '../../core/exports/listSheets.js';
import { readCatalogue } from './records.js';

const TEMPLATES = { products: PRODUCT_SHEET, customers: CUSTOMER_SHEET };

// Each gives a file as { name, mimeType, bytes }, in the language of `t`.
export function createExports({ store, clock }) {
  const dated = (baseName) => `${baseName}-${businessDay(clock.now())}`;

  async function products(t) {
    const records = await readCatalogue(store);
    const sheet = productSheetFor(records);
    return csvFile(dated('products'), [headingsOf(t, sheet), ...rowsOf(memoize(t), sheet, records)]);
  }

  return {
    products,
    template: (t, kind) => csvFile(`${kind}-template`, [headingsOf(t, TEMPLATES[kind])]),
    csv: (baseName, rows) => csvFile(dated(baseName), rows),
  };
}
