import { amountFor } from '../money/integers.js';

/**
 * A pack's `{ salePricePaise, mrpPaise }`, given those of one base unit. With no price of its own it costs what
 * its contents do, but never more than its own MRP.
 */
export function packPrice({ factorMilli, ownPricePaise, ownMrpPaise }, base) {
  const contentsPaise = amountFor(base.salePricePaise, factorMilli);
  return {
    salePricePaise: ownPricePaise ?? Math.min(contentsPaise, ownMrpPaise || Infinity),
    mrpPaise: ownMrpPaise ?? (base.mrpPaise == null ? null : amountFor(base.mrpPaise, factorMilli)),
  };
}
