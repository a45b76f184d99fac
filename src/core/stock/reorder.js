import { daysLeft, salesPace, suggestedLevel, suggestedOrder } from './demand.js';

export const MAX_ORDER_LINES = 300;

const dailyMilli = ({ pace }) => (pace ? pace.soldMilli / pace.days : 0);

const isOut = ({ product }) => product.stockMilli <= 0;

const shareOfLevel = ({ product }) =>
  product.stockMilli > 0 ? product.stockMilli / product.lowStockMilli : 0;

// Finite, so that two unknowns differ by zero.
const NEVER = 1e9;

// Empty shelves first, then the fewest days left, then the furthest below its level, then the best seller.
const byUrgency = (a, b) =>
  isOut(b) - isOut(a) ||
  (a.daysLeft ?? NEVER) - (b.daysLeft ?? NEVER) ||
  shareOfLevel(a) - shareOfLevel(b) ||
  dailyMilli(b) - dailyMilli(a) ||
  (a.product.name < b.product.name ? -1 : 1);

// `sales` and `onOrderMilli` are maps by product id. With too little history, pace, daysLeft and
// orderMilli are null.
export const lowStockList = ({ products, sales, onOrderMilli, nowMs }) =>
  products
    .map((product) => {
      const pace = salesPace(product.stockMilli, sales.get(product.id), nowMs);
      return {
        product,
        pace,
        daysLeft: pace && daysLeft(product.stockMilli, pace),
        orderMilli: pace && suggestedOrder(product, pace),
        onOrderMilli: onOrderMilli.get(product.id) ?? 0,
      };
    })
    .sort(byUrgency);

// For products with no level. Those that will run out soonest come first.
export const levelSuggestions = ({ products, sales, nowMs }) =>
  products
    .flatMap((product) => {
      const pace = salesPace(product.stockMilli, sales.get(product.id), nowMs);
      if (!pace) return [];
      return {
        product,
        pace,
        daysLeft: daysLeft(product.stockMilli, pace),
        levelMilli: suggestedLevel(pace),
      };
    })
    .sort((a, b) => a.daysLeft - b.daysLeft || dailyMilli(b) - dailyMilli(a));

// The lines of a new order: the selected items, or with none selected all that are not on order yet.
export function linesToOrder(items, selectedIds) {
  const selected = items.filter(({ product }) => selectedIds.includes(product.id));
  return (selected.length > 0 ? selected : items.filter(({ onOrderMilli }) => onOrderMilli === 0))
    .slice(0, MAX_ORDER_LINES)
    .map(({ product, orderMilli }) => ({ productId: product.id, qtyMilli: orderMilli }));
}
