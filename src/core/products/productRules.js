import {
  aboveZero,
  amount,
  checked,
  chosen,
  quantity,
  readForm,
  required,
  text,
  typed,
} from '../forms/rules.js';
import { costWithoutGst } from '../gst/costTax.js';
import { InputError } from '../InputError.js';
import { formatRupeesShort } from '../money/format.js';
import { toAsciiDigits } from '../money/parse.js';
import { MEASURED_UNITS } from '../stock/units.js';
import { codesOf, distinctCodes } from './codes.js';
import { packPrice } from './packs.js';
import { isAboveMrp, MAX_NAME_LENGTH, priceWithGst } from './product.js';
import { readScan } from './scannedCode.js';

const MAX_BARCODE_LENGTH = 64;
const MAX_BARCODES = 100;
const MAX_PACK_NAME_LENGTH = 20;
export const MAX_PACKS = 8;
export const MAX_LABEL_LENGTH = 60;
export const MAX_UNIT_LENGTH = 12;

// Of a GS1 code or link only the GTIN is kept, since the rest changes with each batch.
export function parseBarcode(typedCode) {
  const { code } = readScan(typedCode);
  if (!/^[\x20-\x7e]+$/.test(code) || code.length > MAX_BARCODE_LENGTH) {
    throw new InputError('products.badBarcode', { most: MAX_BARCODE_LENGTH });
  }
  return code;
}

export const isHsn = (code) => /^(\d\d){2,4}$/.test(code);

export function parseHsn(typedCode) {
  const code = toAsciiDigits(typedCode).replace(/[ .]/g, '');
  if (!isHsn(code)) throw new InputError('products.badHsn');
  return code;
}

export function checkCodes(product) {
  const codes = codesOf(product);
  if (codes.length > MAX_BARCODES) throw new InputError('products.tooManyBarcodes', { most: MAX_BARCODES });
  if (product.packs.length > MAX_PACKS) throw new InputError('products.packs.tooMany', { most: MAX_PACKS });
  const distinct = distinctCodes(codes);
  const code = codes.find((each, at) => each !== distinct[at]);
  if (code) throw new InputError('products.barcodeTwice', { code });
}

// The error carries the MRP that would allow the price.
function checkPrice(
  { salePricePaise, mrpPaise },
  { priceIncludesGst, gstRateBp },
  gstCharged,
  { key, name, field },
) {
  const item = { pricePaise: salePricePaise, mrpPaise, priceIncludesGst, gstRateBp };
  if (!isAboveMrp(item, gstCharged)) return;
  const neededMrpPaise = priceWithGst(item, gstCharged);
  const [price, mrp] = [neededMrpPaise, mrpPaise].map(formatRupeesShort);
  throw new InputError(key, { price, mrp, neededMrpPaise, ...(name && { name }) }, field);
}

export function checkPackPrice(pack, product, gstCharged) {
  if (pack.ownPricePaise == null) return;
  checkPrice(packPrice(pack, product), product, gstCharged, {
    key: 'products.packs.aboveMrp',
    name: pack.name,
    field: 'ownPricePaise',
  });
}

export const checkOldPrice = (oldPrice, product, gstCharged) =>
  checkPrice(oldPrice, product, gstCharged, { key: 'products.oldPrice.aboveMrp' });

export function checkAgainstMrp(product, gstCharged) {
  checkPrice(product, product, gstCharged, { key: 'products.aboveMrp', field: 'salePricePaise' });
  for (const pack of product.packs ?? []) checkPackPrice(pack, product, gstCharged);
  if (product.oldPrice) checkOldPrice(product.oldPrice, product, gstCharged);
}

export const areOneMeasure = (unit, other) =>
  Boolean(MEASURED_UNITS[unit]?.base) && MEASURED_UNITS[unit].base === MEASURED_UNITS[other]?.base;

// For a product with moves, whose numbers must keep their meaning, since an offline device may be selling it.
export function checkUnitChange(from, to) {
  if (areOneMeasure(from, to)) throw new InputError(`products.unitIsFixed.${from}`);
}

export function mergeProblem(gone, kept) {
  if (gone.unit !== kept.unit) return new InputError('products.merge.otherUnit');
  return gone.tracked && !kept.tracked
    ? new InputError('products.merge.keepTracked', { name: gone.name })
    : null;
}

// The few fields that a sale needs, for adding a product in the middle of a bill.
export const shortProductRules = (gstCharged) => ({
  name: required(text(MAX_NAME_LENGTH), 'products.nameRequired'),
  salePricePaise: required(amount(), 'products.priceRequired'),
  gstRateBp: gstCharged ? required(chosen(), 'products.rateRequired') : chosen(),
  barcode: typed(parseBarcode),
});

// What a product's form says so far about its tax.
export const goodsAsTyped = (form) => ({
  ...form,
  mrpPaise: readForm({ mrpPaise: amount() }, form).values.mrpPaise,
});

// A supplier's bill may show the cost with GST, which a shop that charges GST gets back.
const costRule = (gstCharged) => ({
  ...amount(),
  read(input, form) {
    const paise = amount().read(input);
    const hasGst = paise != null && gstCharged && form.costIncludesGst;
    return hasGst ? Math.round(costWithoutGst(paise, goodsAsTyped(form))) : paise;
  },
});

// `held` is the product being edited. An HSN that it came with, from an old import, must not stop other edits.
export const productRules = (gstCharged, held) => ({
  ...shortProductRules(gstCharged),
  moreBarcodes: chosen([]),
  packs: chosen([]),
  oldPrice: chosen(),
  taxBasis: chosen(),
  otherNames: text(MAX_NAME_LENGTH),
  category: chosen(),
  brand: chosen(),
  unit: chosen(),
  mrpPaise: amount(),
  priceIncludesGst: chosen(true),
  costPaise: costRule(gstCharged),
  costIncludesGst: chosen(false),
  hsn: typed((code) => (code === held?.hsn ? code : parseHsn(code))),
  stockMilli: quantity({ signed: true }),
  lowStockMilli: checked(quantity(), (level, form) => {
    if (level != null && form.stockMilli.trim() === '') throw new InputError('products.levelNeedsStock');
  }),
  imageId: chosen(),
  photo: chosen(),
});

// A product as its form shows it: an untracked one has no stock, and so no level.
export const productFormValues = (product) => ({
  ...product,
  moreBarcodes: product.barcodes?.slice(1),
  ...(!product.tracked && { stockMilli: null, lowStockMilli: null }),
});

// `others` are the product's other packs.
export const packRules = (others = []) => ({
  name: checked(required(text(MAX_PACK_NAME_LENGTH)), (name) => {
    // These part one pack from the next in an export.
    if (/[;=]/.test(name)) throw new InputError('products.packs.badName');
    if (others.some((pack) => pack.name.toLowerCase() === name.toLowerCase())) {
      throw new InputError('products.packs.nameTaken');
    }
  }),
  factorMilli: required(aboveZero(quantity())),
  ownPricePaise: aboveZero(amount()),
  ownMrpPaise: aboveZero(amount()),
  barcode: typed(parseBarcode),
  moreBarcodes: chosen([]),
});

export const oldPriceRules = (newMrpPaise) => ({
  mrpPaise: checked(required(aboveZero(amount())), (paise) => {
    if (paise === newMrpPaise) throw new InputError('products.oldPrice.sameMrp');
  }),
  salePricePaise: amount(),
  leftMilli: aboveZero(quantity()),
});

export const categoryRules = { name: required(text(MAX_LABEL_LENGTH)) };

// For the cells of the Products table. A stock cell left empty by a slip must not stop the tracking.
export const CELL_RULES = {
  salePricePaise: shortProductRules(false).salePricePaise,
  mrpPaise: amount(),
  stockMilli: required(quantity({ signed: true })),
};
