import { DAY_MS } from '../calendar/businessDay.js';
import { isLoose } from './units.js';
import { weekNumber, weekStartMs } from './weeks.js';

// Four whole weeks and this one, so that the rush after pay day is always in the picture.
const WEEKS_BEFORE = 4;
const LEAST_DAYS = 7;
export const LEAST_SALES = 3;
const LEVEL_DAYS = 7;
const ORDER_DAYS = 14;

export const recentWeeks = (nowMs) =>
  Array.from({ length: WEEKS_BEFORE + 1 }, (_, back) => weekNumber(nowMs) - back);

// How fast a product sells, as { soldMilli, days }, or null when there is too little history to say.
// `sales` is { soldMilli, saleCount } over recentWeeks, with the product's firstMoveAt and lastSaleAt.
export function salesPace(stockMilli, sales, nowMs) {
  if (!sales || sales.saleCount < LEAST_SALES || sales.soldMilli <= 0) return null;
  const fromMs = Math.max(sales.firstMoveAt, weekStartMs(weekNumber(nowMs) - WEEKS_BEFORE));
  if (nowMs - fromMs < LEAST_DAYS * DAY_MS) return null;
  // An empty shelf sells nothing, and those days would make a best seller look slow.
  const untilMs = stockMilli > 0 ? nowMs : Math.min(nowMs, sales.lastSaleAt);
  return { soldMilli: sales.soldMilli, days: Math.max(LEAST_DAYS, Math.round((untilMs - fromMs) / DAY_MS)) };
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

// Suppliers sell whole units.
const roundUpToWhole = (qtyMilli) => Math.ceil(qtyMilli / 1000) * 1000;

export const suggestedLevel = (pace) => roundUpToWhole(salesIn(LEVEL_DAYS, pace));

// Enough to sell for ORDER_DAYS before the product is low again. Stock below zero is a gap in the
// records, not goods owed, so it counts as none.
export const suggestedOrder = ({ stockMilli, lowStockMilli }, pace) =>
  roundUpToWhole(lowStockMilli + salesIn(ORDER_DAYS, pace) - Math.max(stockMilli, 0));
