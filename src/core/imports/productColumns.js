import { createHeadings, isAmong, withBrackets } from './headings.js';
import { rivalNotices } from './rivals.js';
import { nameKey } from './text.js';
import { knownUnit } from './units.js';

const FINAL_PRICES = 'discounted selling price, discounted sale price';
const OFFER_PRICES = 'discounted price, discount price, offer price, special price, our price';
const PLAIN_PRICES = 'price, rate, कीमत, दाम, भाव, मूल्य, रेट, दर';
const PLAIN_QUANTITIES = 'quantity, qty, मात्रा';
const WITH_UNIT = /^\d.*[a-z\u0900-\u0963]\.?$/i;

export const productHeadings = createHeadings(
  {
    name: `item name, product name, name, name of item, stock item, item, items, product, products, particulars,
      title, item description, description, सामान का नाम, वस्तु का नाम, उत्पाद का नाम, आइटम का नाम, नाम, सामान,
      वस्तु, उत्पाद, आइटम, विवरण`,
    packSize: 'pack size, size, packing, net weight, net wt, weight, wt, variant, option 1 value, पैक, वज़न',
    price: `${FINAL_PRICES}, new sale price, new selling price, new sale rate,
      sale price, sales price, selling price, sell price, sale rate, sales rate, selling rate, selling, s rate, sp,
      बिक्री दाम, बिक्री मूल्य, बिक्री कीमत, बिक्री भाव, बिक्री दर, बिक्री रेट, विक्रय मूल्य, विक्रय दर, बेचने का भाव, सेल रेट,
      ${OFFER_PRICES}, new price, new rate, revised price, revised rate, नया भाव, नया रेट, नया दाम,
      retail price, retail rate, unit price,
      price per unit, price rs, rate rs, price inr, price incl gst, price excl gst, ${PLAIN_PRICES},
      default price`,
    mrp: `new mrp, revised mrp, mrp, default mrp, maximum retail price, mrp rs, price mrp, rate mrp, एमआरपी,
      अधिकतम खुदरा मूल्य`,
    cost: `cost price, purchase price, purchase rate, buying price, buy price, purchase cost, unit cost, cost,
      cost rate, pur rate, pur price, landing cost,
      p rate, cp, price purchase, price cost, rate purchase, खरीद मूल्य, खरीद कीमत, खरीद भाव, खरीद दर, खरीद रेट,
      खरीद दाम, क्रय मूल्य, क्रय दर, लागत मूल्य, लागत`,
    stock: `current stock quantity, current stock, closing stock, stock on hand, stock in hand, quantity on hand,
      qty on hand, quantity in stock, qty in stock, in stock, stock, stock quantity, stock qty,
      available quantity, available stock, stock available, quantity available, qty available, stock left,
      remaining stock, on hand, closing quantity, closing qty, balance stock, balance qty,
      bal qty, available qty, current qty, current quantity, closing balance, स्टॉक, स्टाक, closing, balance,
      opening stock quantity, opening stock, opening quantity, opening qty,
      ${PLAIN_QUANTITIES}`,
    barcode: `barcode, barcodes, barcode no, barcode number, ean, ean code, ean 13, upc, gtin, बारकोड, item code,
      product code, sku, code, कोड`,
    gstRate: `gst rate, gst tax rate, gst, gst percent, gst slab, igst, tax rate, intra state tax rate,
      tax percentage, tax, जीएसटी, जीएसटी दर, gst दर,
      टैक्स, कर`,
    priceIncludesGst: `price includes gst, inclusive of tax, sales tax inclusive, tax inclusive, includes gst,
      gst included, tax included, कीमत में gst शामिल, दाम में gst शामिल`,
    costIncludesGst: 'cost includes gst, purchase tax inclusive, purchase price inclusive of tax',
    unit: 'unit, base unit, units, uom, measuring unit, usage unit, इकाई, यूनिट',
    category:
      'category, item category, item category name, product category, item group, stock group, group, श्रेणी, कैटेगरी, वर्ग',
    brand: 'brand, brand name, company, manufacturer, ब्रांड, कंपनी',
    hsn: 'hsn, hsn code, hsn sac, hsn sac code, एचएसएन',
    lowStock: `low stock level, minimum stock quantity, minimum stock, min stock, low stock,
      minimum quantity, minimum qty, min qty, min level,
      low stock alert quantity, reorder level, reorder point, न्यूनतम स्टॉक, कम स्टॉक, कम स्टॉक की सीमा`,
    tracked: 'track stock',
    otherNames: 'other names, alias, local name, hindi name, दूसरे नाम',
    packs: 'also sold as, दूसरे पैक',
    namesakeId: 'namesake id, हमनाम सामान की id',
  },
  {
    price:
      /%|\$|\b(pur|purch|purchases?|inwards|cost|cp|landing|buy|buying|wholesale|old|paise|usd|dozen|case)\b|[([](per|\/)? ?\d\d+ ?(g|ml)|ख\u093c?रीद|[([ ]क्रय|लागत|थोक|पैसे/i,
    stock: /\b(min|minimum|max|maximum|value|sold|sales?|purchases?|inwards|outwards|rs)\b|₹/i,
    gstRate: /\b(amount|amt|rs)\b|₹/i,
  },
);

const TALLY_HEADINGS = 'particulars, quantity, rate, value, closing balance';

export const isFromTally = (headings, columns) =>
  isAmong('particulars', headings[columns.name]) &&
  (isAmong('rate', headings[columns.price]) ||
    headings.every((heading) => !heading || isAmong(TALLY_HEADINGS, heading)));

// Beside a quantity and its value, the rate is what the stock is valued at.
export const hasValuationRate = (headings, columns) =>
  isFromTally(headings, columns) &&
  columns.price != null &&
  columns.stock != null &&
  headings.some((heading) => isAmong('value', heading));

// Apps export every column that they know. An empty EAN must not hide a filled SKU.
function withoutEmptyRivals({ lines }, headings) {
  const fields = headings.map(productHeadings.fieldOf);
  const isFilled = fields.map((field, at) => field && lines.some(({ cells }) => cells[at]));
  const hasFilledRival = (at) => fields.some((field, other) => field === fields[at] && isFilled[other]);
  return headings.map((heading, at) => (!isFilled[at] && hasFilledRival(at) ? '' : heading));
}

// Some online shops count in paise. A real list has a price that isn't a round hundred.
function looksLikePaise({ lines }, at) {
  const cells = lines.map((line) => line.cells[at]).filter(Boolean);
  return cells.length >= 20 && cells.filter((cell) => /^\d+00$/.test(cell)).length >= 0.95 * cells.length;
}

// Loyverse ends headings with the store's name, and in "Gupta Wholesale" that says nothing about the price.
function withoutStoreNames(headings) {
  const stores = headings.flatMap((heading) => /^In stock( \[.*\])$/.exec(heading)?.[1] ?? []);
  return headings.map((heading) => stores.reduce((bare, store) => bare.replace(store, ''), heading));
}

// "Quantity" may be the stock, or the 500 gm of a pack. Packs come in grams, or several to one name.
function holdsPackSizes({ lines }, columns) {
  const cells = lines.map((line) => line.cells[columns.stock]).filter(Boolean);
  if (cells.filter((cell) => WITH_UNIT.test(cell)).length * 2 <= cells.length) return false;
  const names = new Set(lines.map((line) => nameKey(line.cells[columns.name] ?? '')));
  return names.size < lines.length || cells.some((cell) => /\d ?(g|gms?|grams?|ml|ग्राम)$/i.test(cell));
}

export function guessProductColumns(table) {
  const { headings } = table;
  const columns = productHeadings.matchColumns(withoutEmptyRivals(table, withoutStoreNames(headings)));

  // Beside a discounted price, the plain "Price" is the one printed on the pack.
  const plainPriceAt = headings.findIndex(
    (heading) => !/[([]/.test(heading) && isAmong(PLAIN_PRICES, heading),
  );
  if (
    columns.mrp == null &&
    plainPriceAt >= 0 &&
    isAmong(`${FINAL_PRICES}, ${OFFER_PRICES}`, headings[columns.price])
  ) {
    columns.mrp = plainPriceAt;
  }
  if (columns.packSize == null && isAmong(PLAIN_QUANTITIES, headings[columns.stock])) {
    if (!isFromTally(headings, columns) && holdsPackSizes(table, columns)) {
      columns.packSize = columns.stock;
      delete columns.stock;
    }
  }
  return columns;
}

// What the owner should check about the columns before importing.
export function productColumnNotices(table, columns) {
  const { headings, lines } = table;
  const [price, mrp, packSize, stock] = ['price', 'mrp', 'packSize', 'stock'].map(
    (field) => headings[columns[field]],
  );
  const notice = (applies, key) =>
    applies ? [{ key: `imports.notice.${key}`, values: { price, mrp, packSize, stock } }] : [];
  const rivals = (field, vagueNames) =>
    rivalNotices(table, columns, {
      field,
      fieldOf: productHeadings.fieldOf,
      isVague: (heading) => isAmong(vagueNames, heading),
    });
  const fromTally = isFromTally(headings, columns);
  const looksLikePack = ({ cells }) =>
    WITH_UNIT.test(cells[columns.stock] ?? '') || ['g', 'ml'].includes(knownUnit(cells[columns.unit] ?? ''));
  const mayBePacks = !fromTally && isAmong(PLAIN_QUANTITIES, stock) && lines.some(looksLikePack);
  return [
    ...notice(price == null, mrp == null ? 'noPriceColumn' : 'sellsAtMrp'),
    ...notice(price != null && isAmong(PLAIN_PRICES, mrp), 'priceIsMrp'),
    ...notice(packSize != null, 'packSize'),
    ...notice(mayBePacks, 'quantityIsStock'),
    ...notice(
      fromTally && price != null,
      hasValuationRate(headings, columns) ? 'valuationRate' : 'tallyRate',
    ),
    ...notice(looksLikePaise(table, columns.price), 'inPaise'),
    ...rivals('price', fromTally ? 'price' : PLAIN_PRICES),
    ...rivals('stock', 'opening stock, opening quantity, opening qty'),
  ];
}

// Null where a price's heading doesn't say.
export function headingIncludesGst(written = '') {
  const heading = withBrackets(written);
  if (
    /\b(excl?|excluding|exclusive|without|before|ex|plus)\b.*\b(gst|tax)|\+ ?(gst|tax)|(gst|tax) (excl|extra|not)|नहीं|रहित|के बिना/i.test(
      heading,
    )
  )
    return false;
  return (
    /\b(incl?|including|inclusive|with|after)\b.*\b(gst|tax)|(gst|tax) (incl|paid)|सहित|समेत|के साथ|शामिल/i.test(
      heading,
    ) || null
  );
}
