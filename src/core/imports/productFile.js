import memoize from 'lodash/memoize.js';

import { MAX_NAME_LENGTH } from '../products/product.js';
import { parseBarcode } from '../products/productRules.js';
import { PRODUCT_SHEET } from '../exports/sheets.js';
import { InputError } from '../InputError.js';
import { isLoose } from '../stock/units.js';
import { readAmount, readCode, readGstRate, readWords, readYesNo } from './cells.js';
import { productIdentity } from './identity.js';
import {
  guessProductColumns,
  headingIncludesGst,
  productColumnNotices,
  productHeadings,
} from './productColumns.js';
import { readRecords, refuseRepeats, totalNotices, withoutNameColumn } from './rows.js';
import { readTable } from './table.js';
import { nameKey } from './text.js';
import { knownUnit, measureInHeading, readQuantity, readUnit } from './units.js';
import { withVariantsNamed } from './variants.js';

const MONEY_FIELDS = ['price', 'mrp', 'cost'];

const words = (text) => readWords(text, MAX_NAME_LENGTH);
const code = (text) => words(readCode(text));
const barcode = (text) => parseBarcode(code(/^[\d ]+$/.test(text) ? text.replace(/ /g, '') : text));

// An HSN has an even number of digits, and a spreadsheet turns the 0401 of milk into 401.
const hsn = (text) => code(text).replace(/^(\d\d){1,3}\d$/, '0$&');

// A size of 5 beside a unit of kg is a pack of 5 kg, and the price is for the pack.
function readSizeAndUnit(cell, unitOf) {
  const size = cell('packSize', words);
  const isSplit = /^[\d.]+$/.test(size) && isLoose(cell('unit', knownUnit));
  return isSplit
    ? { size: `${size} ${cell('unit')}`, ownUnit: null }
    : { size, ownUnit: cell('unit', unitOf) };
}

function readName(cell, size) {
  const name = cell('name', words);
  if (!name) throw new InputError('imports.row.missingName');
  return size && !` ${nameKey(name)} `.includes(` ${nameKey(size)} `) ? words(`${name} ${size}`) : name;
}

// Null stands for what the file doesn't say.
function readProduct(cell, row, { hasPrice, includesGst, measures, known, amountOf, unitOf, gstRateOf }) {
  const { size, ownUnit } = readSizeAndUnit(cell, unitOf);
  const name = readName(cell, size);
  const pricePaise = cell('price', amountOf);
  if (hasPrice && pricePaise == null) throw new InputError('imports.row.missingPrice');
  const mrpPaise = known(cell('mrp', amountOf));
  const soldBy = ownUnit ?? measures.price;
  if (measures.price && soldBy !== measures.price) throw new InputError('imports.row.otherUnit');
  const stock = cell('stock', (text) =>
    readQuantity(text, { unit: soldBy, measure: measures.stock, signed: true }),
  );
  const unit = stock?.unit ?? soldBy;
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
    priceIncludesGst: cell('priceIncludesGst', readYesNo) ?? includesGst,
    unit,
    stockMilli: stock?.qtyMilli ?? null,
    lowStockMilli: cell('lowStock', (text) => readQuantity(text, { unit }).qtyMilli),
    tracked: cell('tracked', readYesNo),
    category: cell('category', words),
    brand: cell('brand', words),
    hsn: cell('hsn', hsn),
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
    includesGst: headingIncludesGst(table.headings[columns.price]),
    measures: {
      price: measureInHeading(table.headings[columns.price]),
      stock: measureInHeading(table.headings[columns.stock]),
    },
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
