import { assertInteger, scale, sumOf } from '../money/integers.js';
import { baseQtyMilli } from './baseQty.js';

const TAXES = ['cgstPaise', 'sgstPaise', 'igstPaise'];
export const RETURNED_FIGURES = ['amountPaise', 'taxablePaise', ...TAXES, 'payablePaise'];

// Returns count in base units, so that one piece can come back from a box.
const shareOf = (line, figure, qtyMilli) =>
  qtyMilli >= baseQtyMilli(line) ? line[figure] : scale(line[figure], qtyMilli, baseQtyMilli(line));

function refundFor(lines, quantities) {
  const payablePaise = lines.reduce(
    (sum, line, at) => sum + shareOf(line, 'payablePaise', quantities[at]),
    0,
  );
  return scale(payablePaise, 1, 100) * 100;
}

function priceLine(line, earlierMilli, qtyMilli, given) {
  const partOf = (figure) => {
    const givenPaise = given?.[figure] ?? shareOf(line, figure, earlierMilli);
    return qtyMilli === 0 ? 0 : Math.max(0, shareOf(line, figure, earlierMilli + qtyMilli) - givenPaise);
  };
  const parts = Object.fromEntries(RETURNED_FIGURES.map((figure) => [figure, partOf(figure)]));
  // The discount is whatever lies between the two, so that the printed figures add up.
  const netPaise = line.priceIncludesGst ? parts.payablePaise : parts.taxablePaise;
  const amountPaise = line.discountPaise > 0 ? Math.max(parts.amountPaise, netPaise) : netPaise;
  return { ...line, ...parts, qtyMilli, amountPaise, discountPaise: amountPaise - netPaise };
}

// Each line gives back its share of what the bill froze, so any series of part returns adds up to the bill.
// The arrays hold, for each line, what came back earlier and what comes back now. `given` is what the earlier
// returns really gave, as { lines, totalPaise }: it differs from their share if two offline devices made them.
export function priceReturn({ bill, returnedMilli = [], returningMilli, given }) {
  const quantities = (list, name) =>
    bill.lines.map((_, at) => {
      const qtyMilli = assertInteger(list[at] ?? 0, name);
      if (qtyMilli < 0) throw new RangeError(`${name} must not be negative`);
      return qtyMilli;
    });
  const earlier = quantities(returnedMilli, 'returnedMilli');
  const now = quantities(returningMilli, 'returningMilli');
  const after = now.map((qtyMilli, at) => earlier[at] + qtyMilli);
  if (bill.lines.some((line, at) => now[at] > 0 && after[at] > baseQtyMilli(line))) {
    throw new RangeError('More is coming back than was sold');
  }

  const lines = bill.lines.map((line, at) => priceLine(line, earlier[at], now[at], given?.lines[at]));
  const givenPaise = given?.totalPaise ?? refundFor(bill.lines, earlier);
  const totalPaise = now.some(Boolean) ? Math.max(0, refundFor(bill.lines, after) - givenPaise) : 0;
  const sums = Object.fromEntries(['taxablePaise', ...TAXES].map((figure) => [figure, sumOf(lines, figure)]));
  const roundOffPaise = Object.values(sums).reduce((rest, paise) => rest - paise, totalPaise);
  return {
    lines,
    subtotalPaise: sumOf(lines, 'amountPaise'),
    discountPaise: sumOf(lines, 'discountPaise'),
    ...sums,
    roundOffPaise,
    totalPaise,
  };
}
