import memoize from 'lodash/memoize.js';

import { MAX_NAME_LENGTH } from '../catalogue/product.js';
import { parseBarcode } from '../catalogue/productRules.js';
import { PRODUCT_SHEET } from '../exports/sheets.js';
import { InputError } from '../InputError.js';
import { readAmount, readCode, readGstRate, readWords, readYesNo } from './cells.js';
import { productIdentity } from './identity.js';
import {
  guessProductColumns,
  headingExcludesGst,
  productColumnNotices,
  productHeadings,
} from './productColumns.js';
import { readRecords, refuseRepeats, totalNotices, withoutNameColumn } from './rows.js';
import { readTable } from './table.js';
import { nameKey } from './text.js';
import { readQuantity, readUnit } from './units.js';
import { withVariantsNamed } from './variants.js';

const MONEY_FIELDS = ['price', 'mrp', 'cost'];

const words = (text) => readWords(text, MAX_NAME_LENGTH);
const code = (text) => words(readCode(text));
const barcode = (text) => parseBarcode(code(/^[\d ]+$/.test(text) ? text.replace(/ /g, '') : text));

function readName(cell) {
  const name = cell('name', words);
  if (!name) throw new InputError('imports.row.missingName');
  const size = cell('packSize', words);
  return size && !` ${nameKey(name)} `.includes(` ${nameKey(size)} `) ? words(`${name} ${size}`) : name;
}

// Null stands for what the file doesn't say.
function readProduct(cell, row, { hasPrice, excludesGst, known, amountOf, unitOf, gstRateOf }) {
  const name = readName(cell);
  const pricePaise = cell('price', amountOf);
  if (hasPrice && pricePaise == null) throw new InputError('imports.row.missingPrice');
  const mrpPaise = known(cell('mrp', amountOf));
  const ownUnit = cell('unit', unitOf);
  const stock = cell('stock', (text) => readQuantity(text, { unit: ownUnit, signed: true }));
  const unit = stock?.unit ?? ownUnit;
  const scanned = cell('barcode', barcode);
  return {
    row,
    name,
    barcode: scanned === '0' ? null : scanned,
    salePricePaise: pricePaise ?? mrpPaise,
    sellsAtMrp: !hasPrice,
    mrpPaise,
    costPaise: known(cell('cost', (text) => readAmount(text, { roundFrom: 3 }))),
    gstRateBp: cell('gstRate', gstRateOf),
    priceIncludesGst: cell('priceIncludesGst', readYesNo) ?? (excludesGst ? false : null),
    unit,
    stockMilli: stock?.qtyMilli ?? null,
    lowStockMilli: cell('lowStock', (text) => readQuantity(text, { unit }).qtyMilli),
    tracked: cell('tracked', readYesNo),
    category: cell('category', words),
    brand: cell('brand', words),
    hsn: cell('hsn', code),
    otherNames: cell('otherNames', words),
    namesakeId: cell('namesakeId', words),
  };
}

// Reads a table again whenever the owner changes which column is which field.
export function readProductRows(table, columns) {
  if (columns.name == null) return { table, columns, ...withoutNameColumn(table) };
  const isOwnSheet = Object.keys(PRODUCT_SHEET).every((heading) => table.headings.includes(heading));
  const options = {
    // Other apps write 0 for an MRP or cost never typed. Our own export leaves it blank.
    known: (paise) => (paise === 0 && !isOwnSheet ? null : paise),
    hasPrice: columns.price != null,
    excludesGst: headingExcludesGst(table.headings[columns.price]),
    // A few spellings and prices recur over thousands of rows.
    unitOf: memoize(readUnit),
    gstRateOf: memoize(readGstRate),
    amountOf: memoize(readAmount),
  };
  const read = readRecords(withVariantsNamed(table, columns), columns, {
    numberFields: [...MONEY_FIELDS, 'stock', 'lowStock'],
    moneyFields: MONEY_FIELDS,
    readRecord: (cell, row) => readProduct(cell, row, options),
  });
  const notices = [...productColumnNotices(table, columns), ...read.notices, ...totalNotices(table)];
  return { table, columns, notices, ...refuseRepeats(read, productIdentity) };
}

// Rejects with an InputError if the file as a whole can't be read.
export async function readProductFile(bytes, fileName) {
  const table = await readTable(bytes, fileName, productHeadings.fieldOf);
  return readProductRows(table, guessProductColumns(table));
}
