import { readAmount, readCode, readGstRate, readWords } from '../imports/cells.js';
import { createHeadings } from '../imports/headings.js';
import { headingIncludesGst } from '../imports/productColumns.js';
import { byRow, readRecords, totalNotices, withoutNameColumn } from '../imports/rows.js';
import { readTable } from '../imports/table.js';
import { measureInHeading, readUnit } from '../imports/units.js';
import { InputError } from '../InputError.js';
import { scale } from '../money/integers.js';
import { parsePercentBp, parseQtyMilli } from '../money/parse.js';
import { MAX_NAME_LENGTH } from '../products/product.js';
import { DEFAULT_UNIT, isLoose, MEASURED_UNITS } from '../stock/units.js';
import { CHARGE, DISCOUNT, readBillDetails, readIfAble, ROUND_OFF } from './billDetails.js';
import { parseExpiry } from './expiry.js';
import { factorOf, packsOf } from './packs.js';
import { amountOf } from './pricePurchase.js';

const IN_RUPEES = /\b(amount|amt|rs)\b|₹/i;

export const billHeadings = createHeadings(
  {
    name: `description of goods, item name, product name, item description, product description, name of item,
      particulars, item, items, product, description, name, सामान का नाम, सामान, वस्तु, विवरण, नाम`,
    barcode: 'barcode, ean, ean code, upc, gtin, बारकोड',
    quantity: 'billed qty, billed quantity, invoice qty, quantity, qty, qnty, मात्रा',
    unit: 'unit, uom, units, per, इकाई',
    free: 'free qty, free quantity, free, scheme qty, sch qty, bonus, मुफ़्त, फ्री',
    rate: `purchase rate, purchase price, rate, unit price, price per unit, price unit, basic rate, cost price, cost,
      ptr, price, rate rs, rate incl gst, rate excl gst, भाव, दर, रेट, कीमत`,
    discount: 'discount, disc, dis, discount amount, discount amt, disc amt, disc amount, छूट',
    gstRate: 'gst rate, gst, gst percent, tax rate, igst rate, igst, tax, जीएसटी',
    cgstRate: 'cgst rate, cgst',
    amount:
      'taxable value, taxable amount, taxable amt, taxable, amount, amt, value, net amount, total, रकम, राशि',
    mrp: 'mrp, एमआरपी',
    expiry: 'expiry date, expiry, exp date, exp dt, exp, best before, use by, एक्सपायरी',
  },
  { gstRate: IN_RUPEES, cgstRate: IN_RUPEES },
);

// Some programs print the rupees with the rate after them: ₹ 20.00 (5%).
const rateIn = (text) => /\(([\d.]+ ?%)\)$/.exec(text)?.[1] ?? text;

// A trade discount is seldom more, so a larger bare figure is taken for rupees.
const LIKELY_DISCOUNT_BP = 3000;

const RATE_READERS = {
  gstRate: (text) => readGstRate(rateIn(text)),
  cgstRate: (text) => readGstRate(`${(2 * parsePercentBp(rateIn(text))) / 100}%`),
};

const QUANTITY = /^([^+]*?\d)(?: ?\+ ?([\d.]+))? ?([a-z\u0900-\u0963]+)?\.?$/i;
const TAX = /^((add|less|output)\W+)?([csi]?gst|utgst)\b/i;
const FOOT_LABELS = [TAX, CHARGE, DISCOUNT, ROUND_OFF, /^(net|bill|taxable) (amount|payable|value)\W*$/i];
const BULK_UNIT = /^(box|cases?|cs|cartons?|ctn|bags?|bundles?|bdl|dozen|crates?|peti|qtl|पेटी|बोरी)$/i;

// 10, 10 kg, or 10+1 with one free.
function readQuantities(text) {
  const [, bought = text, free = '0', unit] = QUANTITY.exec(text) ?? [];
  return { qtyMilli: parseQtyMilli(bought), freeMilli: parseQtyMilli(free), unit: unit && readUnit(unit) };
}

const money = (text) => readAmount(text, { roundFrom: 3 });

// Whether a row's own amount is what its rate comes to, before or after its discount and its GST.
function addsUp(row, { afterDiscount = false } = {}) {
  const grossPaise = amountOf(row);
  const netPaise =
    grossPaise - (row.lineDiscountPaise ?? Math.round((grossPaise * (row.lineDiscountBp ?? 0)) / 10000));
  const tax = 1 + (row.gstRateBp ?? 0) / 10000;
  return [netPaise, netPaise * tax, netPaise / tax, ...(afterDiscount ? [] : [grossPaise])].some(
    (paise) => Math.abs(paise - row.writtenPaise) <= 50 + row.qtyMilli / 2000,
  );
}

function readLine(cell, row, { inPercent, measure, readExpiry }) {
  const name = cell('name', (text) => readWords(text, MAX_NAME_LENGTH));
  const bought = cell('quantity', readQuantities) ?? { qtyMilli: 0, freeMilli: 0 };
  const freeMilli = bought.freeMilli + (cell('free', readQuantities)?.qtyMilli ?? 0);
  const { qtyMilli } = bought;
  if (qtyMilli + freeMilli === 0 && (!name || FOOT_LABELS.some((label) => label.test(name))))
    return { row, isTotal: true };
  if (!name) throw new InputError('imports.row.missingName');
  if (qtyMilli + freeMilli === 0) throw new InputError('purchases.file.noQuantity');
  const ratePaise = cell('rate', money);
  const writtenPaise = cell('amount', money);
  const discount = cell('discount', (text) =>
    inPercent || text.includes('%')
      ? { lineDiscountBp: parsePercentBp(rateIn(text)) }
      : { lineDiscountPaise: money(text) },
  );
  // A rate is printed rounded, so an amount that differs by no more than that is the truer one.
  const takesAmount =
    writtenPaise !== null &&
    qtyMilli > 0 &&
    (ratePaise === null || Math.abs((writtenPaise * 1000) / qtyMilli - ratePaise) <= 0.5);
  const [gstRateBp, doubledBp] = Object.entries(RATE_READERS).map(([field, read]) => cell(field, read));
  return {
    row,
    name,
    barcode: cell('barcode', readCode),
    unit: (bought.unit ?? cell('unit', readUnit))?.toLowerCase() ?? measure,
    qtyMilli,
    freeMilli,
    exactRatePaise: takesAmount ? (writtenPaise * 1000) / qtyMilli : (ratePaise ?? (qtyMilli > 0 ? null : 0)),
    ...(ratePaise !== null && discount),
    gstRateBp: doubledBp || (gstRateBp ?? doubledBp),
    writtenPaise,
    mrpPaise: cell('mrp', money) || null,
    expiryDay: cell('expiry', readExpiry),
  };
}

// "Disc" may be rupees or a percentage. Its heading or the amounts tell which, or else the owner is told the guess.
function likelierReading(rupees, percent, heading = '') {
  const fitOf = ({ rows }) =>
    rows.filter(
      (row) =>
        row.writtenPaise &&
        addsUp(row, { afterDiscount: true }) &&
        (row.lineDiscountPaise || row.lineDiscountBp),
    ).length;
  if (heading.includes('%') || fitOf(percent) > fitOf(rupees)) return percent;
  const figures = rupees.rows.map((row) => row.lineDiscountPaise).filter(Boolean);
  if (figures.length === 0 || IN_RUPEES.test(heading) || fitOf(rupees) > 0) return rupees;
  const inPercent = figures.every((hundredths) => hundredths <= LIKELY_DISCOUNT_BP);
  const read = inPercent ? percent : rupees;
  const key = inPercent ? 'purchases.file.discountInPercent' : 'purchases.file.discountInRupees';
  return { ...read, notices: [...read.notices, { key }] };
}

const parseMonthFirst = (text) => parseExpiry(text.replace(/^(\d\d?)\/(\d\d?)\//, '$2/$1/'));

// Excel set up for America saves 3/31/2028, and then its 6/5/2028 is in June.
function expiryReader(cells) {
  const fitOf = (read) => cells.filter((text) => readIfAble(read, text)).length;
  return fitOf(parseMonthFirst) > fitOf(parseExpiry) ? parseMonthFirst : parseExpiry;
}

// Reads a table again whenever the owner changes which column is which field.
export function readBillRows(table, columns) {
  if (columns.name == null) return { table, columns, ...withoutNameColumn(table) };
  const measure = measureInHeading(table.headings[columns.quantity]);
  const readExpiry = expiryReader(table.lines.map(({ cells }) => cells[columns.expiry] ?? ''));
  const readAs = (inPercent) =>
    readRecords(table, columns, {
      numberFields: ['quantity', 'free', 'rate', 'discount', 'amount', 'mrp'],
      moneyFields: ['rate', 'amount', 'mrp'],
      readRecord: (cell, row) => readLine(cell, row, { inPercent, measure, readExpiry }),
    });
  const read = likelierReading(readAs(false), readAs(true), table.headings[columns.discount]);

  const rows = read.rows.filter(({ isTotal }) => !isTotal);
  const totalRows = [...table.totalRows, ...read.rows.filter(({ isTotal }) => isTotal).map(({ row }) => row)];
  const odd = rows.filter((row) => row.writtenPaise !== null && !addsUp(row)).map(({ row }) => row);
  const notices = [
    ...read.notices,
    ...(odd.length > 0 ? [{ key: 'purchases.file.amountsDiffer', values: { rows: odd.join(', ') } }] : []),
    ...totalNotices({ totalRows: totalRows.sort((a, b) => a - b) }),
  ];
  const includesGst =
    headingIncludesGst(table.headings[columns.rate]) ??
    (columns.rate == null && /^(total|net)/i.test(table.headings[columns.amount]));
  const footLines = byRow([...table.totalLines, ...table.lines.filter(({ row }) => totalRows.includes(row))]);
  const details = readBillDetails(table.titleLines, footLines);
  return { table, columns, rows, errors: read.errors, notices, includesGst, details };
}

// A bill often has two columns called GST: the rate, and the tax in rupees.
function guessColumns({ headings, lines }) {
  const columns = billHeadings.matchColumns(headings);
  for (const [field, read] of Object.entries(RATE_READERS)) {
    columns[field] = headings.findIndex((heading, at) => {
      const cells =
        billHeadings.fieldOf(heading) === field ? lines.map((line) => line.cells[at]).filter(Boolean) : [];
      const unread = cells.filter((text) => readIfAble(read, text) === null);
      return cells.length > 0 && (unread.length === 0 || /%|rate/i.test(heading));
    });
    if (columns[field] < 0) delete columns[field];
  }
  return columns;
}

// Rejects with an InputError if the file as a whole can't be read.
export async function readBillFile(bytes, fileName, sheet) {
  const table = await readTable(bytes, fileName, billHeadings.fieldOf, { sheet });
  return readBillRows(table, guessColumns(table));
}

// The pack that a bill's unit means for a product: null for its own unit, or undefined if only the owner knows.
export function packForUnit(unit, product) {
  if (!unit || unit === product.unit) return null;
  const named = packsOf(product).find(({ name }) => name.toLowerCase() === unit.toLowerCase());
  if (named) return named;
  if (MEASURED_UNITS[product.unit]?.base === unit) return { name: unit, factorMilli: 1 };
  if (unit === 'dozen' && product.unit === 'pcs') return { name: unit, factorMilli: 12_000 };
  return BULK_UNIT.test(unit) || isLoose(unit) || isLoose(product.unit) ? undefined : null;
}

// What a row suggests for a product that the shop doesn't have. A carton's MRP may be that of the whole carton.
export const newProductOf = ({ name, barcode, unit, mrpPaise, gstRateBp }) => ({
  name,
  barcode,
  gstRateBp,
  salePricePaise: BULK_UNIT.test(unit) ? null : mrpPaise,
  unit: ['kg', 'l'].includes(unit) ? unit : DEFAULT_UNIT,
});

export const isMatched = ({ product, pack }) => Boolean(product) && pack !== undefined;

// A matched row as a delivery line. A pack's MRP may be the box's or one piece's, so it is not taken.
export function deliveryLineOf({ row, product, pack }, costIncludesGst) {
  const { qtyMilli, exactRatePaise, lineDiscountPaise, lineDiscountBp, gstRateBp, expiryDay, mrpPaise } = row;
  return {
    productId: product.id,
    qtyMilli,
    pack,
    freeMilli: scale(row.freeMilli, factorOf(pack), 1000),
    ...(exactRatePaise !== null && { exactRatePaise, costIncludesGst, gstRateBp }),
    lineDiscountPaise,
    lineDiscountBp,
    expiryDay,
    prices: mrpPaise && !pack && mrpPaise !== product.mrpPaise ? { mrpPaise } : {},
  };
}
