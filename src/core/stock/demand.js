import mean from 'lodash/mean.js';
import { DAY_MS } from '../calendar/businessDay.js';
import { isLowStock } from './level.js';
import { isLoose } from './units.js';
import { weekNumber, weekStartMs } from './weeks.js';

// Four whole weeks and this one, so that the rush after pay day is always in the picture.
const WEEKS_BEFORE = 4;
const LEAST_DAYS = 7;
const LEAST_SALES = 3;
const LEVEL_DAYS = 7;
const ORDER_DAYS = 14;

export const recentWeeks = (nowMs) =>
  Array.from({ length: WEEKS_BEFORE + 1 }, (_, back) => weekNumber(nowMs) - back);

// How fast a product sells, as { soldMilli, saleCount, days }, or null when there is too little history to say.
// `sales` is { soldMilli, saleCount } over recentWeeks, with the product's firstMoveAt and lastSaleAt.
export function salesPace(stockMilli, sales, nowMs, leastSales = LEAST_SALES) {
  if (!sales || sales.saleCount < leastSales || sales.soldMilli <= 0) return null;
  const fromMs = Math.max(sales.firstMoveAt, weekStartMs(weekNumber(nowMs) - WEEKS_BEFORE));
  if (nowMs - fromMs < LEAST_DAYS * DAY_MS) return null;
  // An empty shelf sells nothing, and those days would make a best seller look slow.
  const untilMs = stockMilli > 0 ? nowMs : Math.min(nowMs, sales.lastSaleAt);
  return {
    soldMilli: sales.soldMilli,
    saleCount: sales.saleCount,
    days: Math.max(LEAST_DAYS, Math.round((untilMs - fromMs) / DAY_MS)),
  };
}

export const daysLeft = (stockMilli, pace) =>
  Math.floor((Math.max(stockMilli, 0) * pace.days) / pace.soldMilli);

const salesIn = (days, pace) => Math.round((pace.soldMilli * days) / pace.days);

// For showing: to a tenth when sold loose or slowly, and otherwise whole.
export function weeklySales({ unit }, pace) {
  const qtyMilli = salesIn(7, pace);
  const stepMilli = isLoose(unit) || qtyMilli < 1000 ? 100 : 1000;
  return Math.round(qtyMilli / stepMilli) * stepMilli || qtyMilli;
}

export const USUAL_LEAD_DAYS = 2;
export const USUAL_EVERY_DAYS = 7;

// Two standard deviations: the shelf outlasts about 49 waits in 50.
const SAFETY = 2;

// How long a supplier takes, as { leadDays, leadVariance, everyDays }. `tookDays` are their latest deliveries.
export function supplierTiming({ leadDays, everyDays }, tookDays) {
  const expected = leadDays ?? (tookDays.length > 0 ? mean(tookDays) : USUAL_LEAD_DAYS);
  // Coming early empties no shelf.
  const lateness = tookDays.map((days) => Math.max(days - expected, 0) ** 2);
  return { leadDays: expected, leadVariance: mean(lateness) || 0, everyDays: everyDays ?? USUAL_EVERY_DAYS };
}

// The sales of some days, and a margin for a busy spell, for a pace that was measured low, and for a late van.
// Customers come by chance, so a slow seller needs more days of margin than a fast one, and one sale more.
function enoughFor(days, pace, { leadVariance }) {
  const dailyMilli = pace.soldMilli / pace.days;
  const saleMilli = pace.soldMilli / pace.saleCount;
  const variance = dailyMilli * saleMilli * days * (1 + days / pace.days) + dailyMilli ** 2 * leadVariance;
  return Math.round(dailyMilli * days + SAFETY * Math.sqrt(variance) + saleMilli);
}

// Suppliers sell whole units, or whole packs.
const roundUp = (qtyMilli, stepMilli = 1000) => Math.ceil(Math.max(qtyMilli, 0) / stepMilli) * stepMilli;

// A `supply` is the product's { supplier: { timing }, pack }, if it has a supplier.
export function suggestedLevel(pace, supply) {
  const timing = supply?.supplier.timing;
  return roundUp(Math.max(salesIn(LEVEL_DAYS, pace), timing ? enoughFor(timing.leadDays, pace, timing) : 0));
}

// A supplier's order must last until the one after it arrives. With no supplier, it lasts ORDER_DAYS.
function targetStock(product, pace, timing) {
  if (!timing) return product.lowStockMilli + salesIn(ORDER_DAYS, pace);
  const aboveLevel = isLowStock(product) ? product.lowStockMilli + salesIn(timing.leadDays, pace) + 1 : 0;
  return Math.max(enoughFor(timing.leadDays + timing.everyDays, pace, timing), aboveLevel);
}

// Stock below zero is a gap in the records, not goods owed, so it counts as none.
export function suggestedOrder({ product, pace, supply, onOrderMilli }) {
  const heldMilli = Math.max(product.stockMilli, 0) + onOrderMilli;
  if (!supply && heldMilli > product.lowStockMilli) return 0;
  return roundUp(targetStock(product, pace, supply?.supplier.timing) - heldMilli, supply?.pack?.factorMilli);
}
