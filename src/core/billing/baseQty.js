import { scale } from '../money/integers.js';

// A line counts in the unit sold, which may be a pack. Stock counts in the product's own unit.
export const baseQtyMilli = ({ qtyMilli, packFactorMilli }) =>
  packFactorMilli == null ? qtyMilli : scale(qtyMilli, packFactorMilli, 1000);

// How much of each product some priced lines hold, by its id.
export function baseQuantities(lines) {
  const totals = new Map();
  for (const line of lines)
    totals.set(line.productId, (totals.get(line.productId) ?? 0) + baseQtyMilli(line));
  return totals;
}
