import { taxBasisOf } from './taxBasis.js';

// A supplier's GST on tobacco is worked out from the MRP too, so it is no fixed share of the cost.
const taxOnMrp = ({ mrpPaise, ...goods }) =>
  mrpPaise > 0 && taxBasisOf(goods) === 'mrp'
    ? (mrpPaise * goods.gstRateBp) / (10000 + goods.gstRateBp)
    : null;

// `goods` are { gstRateBp, hsn, taxBasis, mrpPaise }, for the unit that the cost is of. Neither result is rounded.
export function costWithGst(paise, goods) {
  const taxPaise = paise > 0 && taxOnMrp(goods);
  return taxPaise ? paise + taxPaise : (paise * (10000 + (goods.gstRateBp ?? 0))) / 10000;
}

export function costWithoutGst(paise, goods) {
  const taxPaise = taxOnMrp(goods);
  return taxPaise && paise >= taxPaise
    ? paise - taxPaise
    : (paise * 10000) / (10000 + (goods.gstRateBp ?? 0));
}
