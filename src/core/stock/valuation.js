import { DAY_MS } from '../calendar/businessDay.js';

export const IDLE_DAYS = 60;

export const isOnShelf = ({ tracked, stockMilli }) => tracked && stockMilli > 0;

// Ten thousand crore rupees of one product is a typing mistake, and would overflow the sums.
const MOST_VALUE_PAISE = 1e13;

// Null when the cost is unknown, which is not the same as free.
export function valueAtCost({ costPaise, exactCostPaise = costPaise }, qtyMilli) {
  if (exactCostPaise == null) return null;
  const paise = Math.round((exactCostPaise * Math.abs(qtyMilli)) / 1000);
  if (paise > MOST_VALUE_PAISE) return null;
  return qtyMilli < 0 ? 0 - paise : paise;
}

// Sums the `valuePaise` of some lines, and counts those that have none.
export const totalValue = (lines) => ({
  valuePaise: lines.reduce((sum, line) => sum + (line.valuePaise ?? 0), 0),
  unknownCount: lines.filter((line) => line.valuePaise === null).length,
});

export const shelfLine = (product) => ({ product, valuePaise: valueAtCost(product, product.stockMilli) });

// A product is idle if it has been in the shop since before this time, and has not sold since.
export const idleSinceMs = (nowMs) => nowMs - IDLE_DAYS * DAY_MS;
