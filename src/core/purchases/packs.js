import uniqBy from 'lodash/uniqBy.js';
import { scale } from '../money/integers.js';
import { MEASURED_UNITS } from '../stock/units.js';

// Goods are bought in their own unit, or in a pack: { name, factorMilli }. A line's qtyMilli and exactRatePaise
// are of whichever that is, and its freeMilli is always in the product's own unit.

export const factorOf = (pack) => pack?.factorMilli ?? 1000;

export const asPack = (pack) => (pack ? { name: pack.name, factorMilli: pack.factorMilli } : null);

export const boughtMilli = ({ qtyMilli, pack }) => scale(qtyMilli, factorOf(pack), 1000);

export const receivedMilli = (line) => boughtMilli(line) + (line.freeMilli ?? 0);

export const rateIn = (pack, line) =>
  line.exactRatePaise && (line.exactRatePaise * factorOf(pack)) / factorOf(line.pack);

// A quantity of the product's own unit as { qtyMilli, pack }: in that pack if it makes whole ones.
export const inWholePacks = (qtyMilli, pack) =>
  pack && qtyMilli % pack.factorMilli === 0
    ? { qtyMilli: (qtyMilli / pack.factorMilli) * 1000, pack }
    : { qtyMilli, pack: null };

// The line with another quantity of the product's own unit, at the same price.
export function withQuantity(line, qtyMilli, pack = line.pack) {
  const quantity = inWholePacks(qtyMilli, pack);
  return { ...line, ...quantity, exactRatePaise: rateIn(quantity.pack, line) };
}

// The packs that a product is sold in, the kilo of one sold by the gram, and `others` that it has come in.
export function packsOf(product, ...others) {
  const larger = Object.entries(MEASURED_UNITS)
    .filter(([name, { base }]) => base === product.unit && name !== base)
    .map(([name, { size }]) => ({ name, factorMilli: size * 1000 }));
  return uniqBy([...others.filter(Boolean), ...product.packs.map(asPack), ...larger], 'factorMilli');
}
