import countBy from 'lodash/countBy.js';
import mapValues from 'lodash/mapValues.js';
import omitBy from 'lodash/omitBy.js';
import sortBy from 'lodash/sortBy.js';

import { PRODUCT_SHEET } from '../exports/listSheets.js';
import { InputError } from '../InputError.js';
import { distinctCodes } from '../products/codes.js';
import { MAX_NAME_LENGTH } from '../products/product.js';
import { isHsn, parseBarcode } from '../products/productRules.js';
import { remembering } from '../search/text/remember.js';
import { DEFAULT_UNIT, isLoose } from '../stock/units.js';
import { readAmount, readCode, readGstRate, readWords, readYesNo } from './cells.js';
import { productIdentity } from './identity.js';
import { readPacks } from './packsCell.js';
import {
  guessProductColumns,
  hasValuationRate,
  headingIncludesGst,
  isFromTally,
  productColumnNotices,
  productHeadings,
} from './productColumns.js';
import {
  byRow,
  NO_CODE,
  readRecords,
  refuseRepeats,
  rowError,
  rowsNotice,
  totalNotices,
  withoutNameColumn,
} from './rows.js';
import { findSections } from './sections.js';
import { readTable } from './table.js';
import { findTallyGroups } from './tallyGroups.js';
import { looseWords } from './text.js';
import { knownUnit, measureInHeading, readQuantity, readUnit, splitRate } from './units.js';
import { withVariantsNamed } from './variants.js';

const MONEY_FIELDS = ['price', 'mrp', 'cost'];
const NUMBER_FIELDS = [...MONEY_FIELDS, 'stock', 'lowStock'];
const NO_GROUPS = { lines: new Set(), groupOf: new Map() };
const NONE = Object.freeze([]);

const words = (text) => readWords(text, MAX_NAME_LENGTH);

// A comma, a space or a slash may also be part of one code: 8,901,000,000,019 or 8 901000 000019 or A/12.
function splitCodes(text) {
  if (/^\d{7,}((?: ?(?:[,;|/&+]|or|and) ?| )\d{7,})+$/i.test(text)) return text.match(/\d+/g);
  if (/^[\d ]+$/.test(text)) return [text.replace(/ /g, '')];
  return /^\d{1,3}(,\d{2,3})*,\d{3}(\.0+)?$|^\d,\d+e/i.test(text) ? [text] : text.split(/ ?[,;|] ?| \/ /);
}

function readBarcodes(text, isFiller) {
  if (/^\d{7,13}[1-9]$/.test(text)) return [text];
  const codes = splitCodes(text).filter((code) => !/^0*$/.test(code) && !isFiller(code));
  return distinctCodes(codes.map((code) => parseBarcode(words(readCode(code)))));
}

// A word that stands in several rows, such as "Loose", is the shop's way of saying that there is no code.
function createFillerTest({ lines }, { barcode, namesakeId }) {
  const words = lines.filter(({ cells }) => !/\d/.test(cells[barcode]) && !cells[namesakeId]);
  const counts = countBy(words, ({ cells }) => cells[barcode]?.toLowerCase());
  return (code) => NO_CODE.test(code) || counts[code.toLowerCase()] > 1;
}

// An HSN has an even number of digits, and a spreadsheet turns the 0401 of milk into 401.
const readHsn = (text) =>
  readCode(text)
    .replace(/[ .]/g, '')
    .replace(/^(\d\d){1,3}\d$/, '0$&')
    .replace(/^0+$/, '');

// A size of 5 beside a unit of kg, or under "Weight (kg)", is a pack of 5 kg, and the price is for the pack.
function readSizeAndUnit(cell, { unitOf, measures }) {
  const size = cell('packSize', words);
  const ownUnit = cell('unit', unitOf);
  if (!/^[\d.]+$/.test(size)) return { size, ownUnit };
  if (Number(size) === 0) return { size: null, ownUnit };
  if (measures.packSize) return { size: `${size} ${measures.packSize}`, ownUnit };
  return isLoose(cell('unit', knownUnit))
    ? { size: `${size} ${cell('unit')}`, ownUnit: null }
    : { size, ownUnit };
}

function readName(cell, size) {
  const name = cell('name', words);
  if (!name) throw new InputError('imports.row.missingName');
  const spaced = (text) => ` ${looseWords(text).join(' ')} `;
  if (!size || spaced(name).includes(spaced(size)) || name.match(/[\d.]+/g)?.includes(size)) return name;
  return words(`${name} ${size}`);
}

// Null stands for what the file doesn't say. A figure in another measure than the row's unit, such as a cost by
// the dozen, is null too, and waits in `measured` until the product's own unit and packs are known.
function readProduct(cell, row, options) {
  const { hasPrice, isOwnSheet, measures, rateOf, costOf } = options;
  const { size, ownUnit } = readSizeAndUnit(cell, options);
  const name = readName(cell, size);
  const price = cell('price', rateOf);
  const pricedBy = price?.measure ?? measures.price;
  if (pricedBy && ownUnit && ownUnit !== pricedBy) throw new InputError('imports.row.otherUnit');
  const soldBy = ownUnit ?? pricedBy ?? null;
  const quantity = (field, unit, signed) =>
    cell(field, (text) => readQuantity(text, { unit, measure: measures[field], signed }));
  const stock = quantity('stock', soldBy, true);
  const unit = soldBy ?? stock?.unit ?? null;

  const measured = [];
  function inOwnUnit(field, figure, headingMeasure) {
    const measure = figure?.measure ?? headingMeasure;
    if (!figure || !measure || measure === unit) return figure?.value ?? null;
    measured.push({ field, measure, value: figure.value });
    return null;
  }
  // Other apps write 0 for an amount never typed. Our own export leaves it blank.
  const known = (figure) => (figure?.value === 0 && !isOwnSheet ? null : figure);

  const mrpPaise = inOwnUnit('mrpPaise', known(cell('mrp', rateOf)), measures.mrp);
  const barcodes = cell('barcode', options.barcodesOf) ?? NONE;
  const hsn = cell('hsn', readHsn) || null;
  return {
    row,
    name,
    barcode: barcodes[0] ?? null,
    barcodes,
    salePricePaise: price?.value ?? (hasPrice ? null : mrpPaise),
    statesPrice: known(price) != null && !options.hasValuationRate,
    lacksPrice: hasPrice && !price,
    mrpPaise,
    costPaise: inOwnUnit('costPaise', known(cell('cost', costOf)), measures.cost),
    costIncludesGst: cell('costIncludesGst', readYesNo) ?? options.costIncludesGst,
    gstRateBp: cell('gstRate', options.gstRateOf),
    priceIncludesGst: cell('priceIncludesGst', readYesNo) ?? options.priceIncludesGst,
    unit,
    stockMilli: inOwnUnit('stockMilli', stock),
    lowStockMilli: inOwnUnit('lowStockMilli', quantity('lowStock', unit)),
    measured: measured.length > 0 ? sortBy(measured, 'measure') : NONE,
    inPieces: options.inPieces,
    tracked: cell('tracked', readYesNo),
    category: cell('category', words) ?? options.groupOf.get(row) ?? null,
    brand: cell('brand', words),
    hsn: isHsn(hsn) ? hsn : null,
    hasBadHsn: hsn !== null && !isHsn(hsn),
    otherNames: cell('otherNames', words),
    packs: cell('packs', readPacks) ?? NONE,
    namesakeId: cell('namesakeId', words),
  };
}

// A few spellings and prices recur over thousands of rows.
const memoize = (read) => remembering(read, Infinity);

const rateReader = (options) =>
  memoize((text) => {
    const { amount, measure } = splitRate(text);
    return { value: readAmount(amount, options), measure };
  });

// Reads a table again whenever the owner changes which column is which field, or says that it `keepsGroups`.
export function readProductRows(table, columns, { keepsGroups = false } = {}) {
  if (columns.name == null) return { table, columns, ...withoutNameColumn(table) };
  const headings = mapValues(columns, (at) => table.headings[at]);
  const found =
    isFromTally(table.headings, columns) && columns.stock != null
      ? findTallyGroups(table, columns)
      : findSections(table, columns);
  const groups = keepsGroups ? NO_GROUPS : found;
  const isFiller = createFillerTest(table, columns);
  const measures = mapValues(headings, measureInHeading);
  const options = {
    isOwnSheet: Object.keys(PRODUCT_SHEET).every((field, at) => columns[field] === at),
    hasValuationRate: hasValuationRate(table.headings, columns),
    hasPrice: columns.price != null,
    priceIncludesGst: headingIncludesGst(headings.price),
    costIncludesGst: headingIncludesGst(headings.cost),
    // A piece is whatever the product is counted in, unless it is weighed.
    measures: omitBy(measures, (measure) => measure === DEFAULT_UNIT),
    inPieces: Object.values(measures).includes(DEFAULT_UNIT),
    barcodesOf: (text) => readBarcodes(text, isFiller),
    groupOf: groups.groupOf,
    unitOf: memoize(readUnit),
    gstRateOf: memoize(readGstRate),
    rateOf: rateReader(),
    costOf: rateReader({ roundFrom: 3 }),
  };
  const items = { ...table, lines: table.lines.filter((line) => !groups.lines.has(line)) };
  const read = readRecords(withVariantsNamed(items, columns), columns, {
    numberFields: NUMBER_FIELDS,
    moneyFields: MONEY_FIELDS,
    isPartial: ({ lacksPrice }) => lacksPrice,
    readRecord: (cell, row) => readProduct(cell, row, options),
  });
  const distinct = refuseRepeats(read, productIdentity);
  const rows = distinct.rows.filter(({ lacksPrice }) => !lacksPrice);
  const unpriced = distinct.rows.filter(({ lacksPrice }) => lacksPrice);
  const priceErrors = unpriced.map((record) => ({ ...rowError(record, 'imports.row.missingPrice'), record }));
  return {
    table,
    columns,
    rows,
    errors: byRow([...distinct.errors, ...priceErrors]),
    groups: [...found.lines].map(({ cells }) => cells[columns.name] || cells.find(Boolean)),
    notices: [
      ...productColumnNotices(table, columns),
      ...read.notices,
      ...rowsNotice(
        'badHsn',
        distinct.rows.filter(({ hasBadHsn }) => hasBadHsn).map(({ row }) => row),
      ),
      ...totalNotices(table),
    ],
  };
}

// A shop's one workbook may begin with its customers.
const fits = ({ headings }) =>
  headings.some((heading) => MONEY_FIELDS.includes(productHeadings.fieldOf(heading)));

// Rejects with an InputError if the file as a whole can't be read. `sheet` names one of a workbook's sheets.
export async function readProductFile(bytes, fileName, { sheet } = {}) {
  const table = await readTable(bytes, fileName, productHeadings.fieldOf, { sheet, fits });
  return readProductRows(table, guessProductColumns(table));
}
