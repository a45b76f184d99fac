import { scale } from '../money/integers.js';

// The slabs in daily use since 22 September 2025 come first.
export const GST_RATES_BP = [0, 500, 1800, 4000, 1200, 2800];

export const withGst = (paise, gstRateBp) => scale(paise, 10000 + gstRateBp, 10000);

export const withoutGst = (paise, gstRateBp) => scale(paise, 10000, 10000 + gstRateBp);

export const chargesGst = (shop) => shop.gstRegistered && !shop.composition;

export function taxModeFor(shop, customer) {
  if (!chargesGst(shop)) return 'none';
  return customer?.stateCode && customer.stateCode !== shop.stateCode ? 'inter' : 'intra';
}
