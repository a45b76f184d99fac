import { amount, checked, chosen, quantity, required, text, typed } from '../forms/rules.js';
import { withoutGst } from '../gst/rates.js';
import { InputError } from '../InputError.js';
import { formatRupeesShort } from '../money/format.js';
import { toAsciiDigits } from '../money/parse.js';
import { isAboveMrp, MAX_NAME_LENGTH, priceWithGst } from './product.js';

const MAX_BARCODE_LENGTH = 64;
export const MAX_LABEL_LENGTH = 60;
export const MAX_UNIT_LENGTH = 12;

export function parseBarcode(typedCode) {
  const code = toAsciiDigits(typedCode);
  if (!/^[\x20-\x7e]+$/.test(code) || code.length > MAX_BARCODE_LENGTH) {
    throw new InputError('products.badBarcode', { most: MAX_BARCODE_LENGTH });
  }
  return code;
}

function parseHsn(typedCode) {
  const code = toAsciiDigits(typedCode).replace(/[ .]/g, '');
  if (!/^(\d\d){2,4}$/.test(code)) throw new InputError('products.badHsn');
  return code;
}

// The error carries the MRP that would allow this price.
export function checkAgainstMrp(product, gstCharged) {
  const item = { ...product, pricePaise: product.salePricePaise };
  if (!isAboveMrp(item, gstCharged)) return;
  const neededMrpPaise = priceWithGst(item, gstCharged);
  const [price, mrp] = [neededMrpPaise, product.mrpPaise].map(formatRupeesShort);
  throw new InputError('products.aboveMrp', { price, mrp, neededMrpPaise }, 'salePricePaise');
}

// The few fields that a sale needs, for adding a product in the middle of a bill.
export const shortProductRules = (gstCharged) => ({
  name: required(text(MAX_NAME_LENGTH), 'products.nameRequired'),
  salePricePaise: required(amount(), 'products.priceRequired'),
  gstRateBp: gstCharged ? required(chosen(), 'products.rateRequired') : chosen(),
  barcode: typed(parseBarcode),
});

// A supplier's bill may show the cost with GST, which a shop that charges GST gets back.
export const costRule = (gstCharged) => ({
  ...amount(),
  read(input, form) {
    const paise = amount().read(input);
    const hasGst = paise != null && gstCharged && form.costIncludesGst;
    return hasGst ? withoutGst(paise, form.gstRateBp ?? 0) : paise;
  },
});

export const productRules = (gstCharged) => ({
  ...shortProductRules(gstCharged),
  otherNames: text(MAX_NAME_LENGTH),
  category: chosen(),
  brand: chosen(),
  unit: chosen(),
  mrpPaise: amount(),
  priceIncludesGst: chosen(true),
  costPaise: costRule(gstCharged),
  costIncludesGst: chosen(false),
  hsn: typed(parseHsn),
  stockMilli: quantity({ signed: true }),
  lowStockMilli: checked(quantity(), (level, form) => {
    if (level != null && form.stockMilli.trim() === '') throw new InputError('products.levelNeedsStock');
  }),
  imageId: chosen(),
  photo: chosen(),
});

// A product as its form shows it: an untracked one has no stock, and so no level.
export const productFormValues = (product) =>
  product.tracked ? product : { ...product, stockMilli: null, lowStockMilli: null };

// Only what the owner changed is saved, so that a price edit never undoes sales made meanwhile.
export const changedFields = (shown, values) =>
  Object.fromEntries(Object.entries(values).filter(([name, value]) => value !== (shown[name] ?? null)));
