import { taxModeFor } from '../gst/rates.js';
import { taxBasisOf } from '../gst/taxBasis.js';
import { InputError } from '../InputError.js';
import { formatQty, formatRupees } from '../money/format.js';
import { sumOf } from '../money/integers.js';
import { MAX_PAISE, MAX_QTY_MILLI } from '../money/parse.js';
import { priceBill } from './priceBill.js';

const MAX_LINES = 500;

// A rate or MRP not given yet shows as if none applied. The line is flagged, and makeBill refuses it.
const toPrice = (line) => ({
  ...line,
  gstRateBp: line.gstRateBp ?? 0,
  taxedOnMrp: line.mrpPaise > 0 && taxBasisOf(line) === 'mrp',
});

export const priceCart = (cart, shop, customer, { isDraft = true } = {}) =>
  priceBill({ ...cart, lines: cart.lines.map(toPrice), taxMode: taxModeFor(shop, customer), isDraft });

// What is left after the lines' own discounts.
export const mostDiscountPaise = (priced) => priced.subtotalPaise - sumOf(priced.lines, 'lineDiscountPaise');

// Removing lines can leave a discount in rupees larger than the bill, which would then be free.
export const isDiscountTooLarge = (cart, priced) => cart.discountPaise > mostDiscountPaise(priced);

// Checked in floats before any pricing, since a sum past these limits may not fit an integer.
export function assertWithinLimits({ lines }) {
  if (lines.length > MAX_LINES) throw new InputError('billing.tooManyLines', { most: MAX_LINES });
  if (lines.some((line) => line.qtyMilli > MAX_QTY_MILLI)) {
    throw new InputError('errors.tooLarge', { most: formatQty(MAX_QTY_MILLI) });
  }
  const amountOf = (line) => line.amountPaise ?? (line.unitPricePaise * line.qtyMilli) / 1000;
  if (lines.reduce((sum, line) => sum + amountOf(line), 0) > MAX_PAISE) {
    throw new InputError('billing.billTooLarge', { most: formatRupees(MAX_PAISE) });
  }
}
