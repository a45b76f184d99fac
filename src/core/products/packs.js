import { amountFor } from '../money/integers.js';
import { distinctCodes } from './codes.js';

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

export const packRow = ({ name, factorMilli, ownPricePaise = null, ownMrpPaise = null }) => ({
  name,
  factorMilli,
  salePricePaise: ownPricePaise,
  mrpPaise: ownMrpPaise,
});

export const packKey = ({ name, factorMilli }) => `${name.toLowerCase()}/${factorMilli}`;

// Two devices, or two merged products, may each have made the same pack. The first stands for all, with their codes.
export function joinPacks(packs) {
  const joined = new Map();
  for (const pack of packs) {
    const first = joined.get(packKey(pack));
    joined.set(
      packKey(pack),
      first ? { ...first, barcodes: distinctCodes([...first.barcodes, ...pack.barcodes]) } : pack,
    );
  }
  return [...joined.values()];
}
