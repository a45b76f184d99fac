import { scale } from '../money/integers.js';

// A line counts in the unit sold, which may be a pack. Stock counts in the product's own unit.
export const baseQtyMilli = ({ qtyMilli, packFactorMilli }) =>
  packFactorMilli == null ? qtyMilli : scale(qtyMilli, packFactorMilli, 1000);
