import { formatCount, formatQty } from '../money/format.js';
import { scale } from '../money/integers.js';

const SIZES = [
  ['crores', 1_00_00_000_00],
  ['lakhs', 1_00_000_00],
  ['thousands', 1_000_00],
];

// Rupees in a few characters, for a chart: 950, 1.5k, 12L.
export function compactAmount(t, paise) {
  const [name, unitPaise] = SIZES.find(([, least]) => Math.abs(paise) >= least) ?? [];
  if (!name) return formatCount(scale(paise, 1, 100));
  const parts = Math.abs(paise) < unitPaise * 10 ? 10 : 1;
  return t(`dashboard.${name}`, { number: formatQty((scale(paise, parts, unitPaise) * 1000) / parts) });
}
