import { taxModeFor } from '../gst/rates.js';
import { InputError } from '../InputError.js';
import { formatQty, formatRupees } from '../money/format.js';
import { MAX_PAISE, MAX_QTY_MILLI } from '../money/parse.js';
import { priceBill } from './priceBill.js';

const MAX_LINES = 500;

// A rate not chosen yet shows as no tax. The line is flagged, and makeBill refuses it.
export const priceCart = (cart, shop, customer) =>
  priceBill({
    ...cart,
    lines: cart.lines.map((line) => (line.gstRateBp === null ? { ...line, gstRateBp: 0 } : line)),
    taxMode: taxModeFor(shop, customer),
  });

// Removing lines can leave a discount in rupees larger than the bill, which would then be free.
export const isDiscountTooLarge = (cart, shop) =>
  cart.discountPaise > 0 && cart.discountPaise > priceCart(cart, shop, null).subtotalPaise;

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
