import { daysLeft, salesPace, suggestedLevel, suggestedOrder } from './demand.js';

export const MAX_ORDER_LINES = 300;

const dailyMilli = (pace) => (pace ? pace.soldMilli / pace.days : 0);

const UNKNOWN_DAYS = 1e6;

// Lower is more urgent: empty shelves, the best seller first; then the fewest days left, with the share of
// the level that remains as its fraction. One number, because thousands of items are sorted by it.
function urgencyOf({ stockMilli, lowStockMilli }, pace, days) {
  if (stockMilli <= 0) return -dailyMilli(pace);
  return (days ?? UNKNOWN_DAYS) + stockMilli / lowStockMilli;
}

// `sales` is a map by product, and `onOrderMilli` by its id. With too little history, pace, daysLeft and
// orderMilli are null.
export function lowStockList({ products, sales, onOrderMilli, nowMs }) {
  const items = products.map((product) => {
    const pace = salesPace(product.stockMilli, sales.get(product), nowMs);
    const days = pace && daysLeft(product.stockMilli, pace);
    return {
      product,
      pace,
      daysLeft: days,
      orderMilli: pace && suggestedOrder(product, pace),
      onOrderMilli: onOrderMilli.get(product.id) ?? 0,
      urgency: urgencyOf(product, pace, days),
    };
  });
  return items.sort((a, b) => a.urgency - b.urgency || (a.product.name < b.product.name ? -1 : 1));
}

// For products with no level. Those that will run out soonest come first.
export const levelSuggestions = ({ products, sales, nowMs }) =>
  products
    .flatMap((product) => {
      const pace = salesPace(product.stockMilli, sales.get(product), nowMs);
      if (!pace) return [];
      return {
        product,
        pace,
        daysLeft: daysLeft(product.stockMilli, pace),
        levelMilli: suggestedLevel(pace),
      };
    })
    .sort((a, b) => a.daysLeft - b.daysLeft || dailyMilli(b.pace) - dailyMilli(a.pace));

// The lines of a new order: the selected items, or with none selected all that are not on order yet.
export function linesToOrder(items, selectedIds) {
  const selected =
    selectedIds.length > 0 ? items.filter(({ product }) => selectedIds.includes(product.id)) : [];
  return (selected.length > 0 ? selected : items.filter(({ onOrderMilli }) => onOrderMilli === 0))
    .slice(0, MAX_ORDER_LINES)
    .map(({ product, orderMilli }) => ({ productId: product.id, qtyMilli: orderMilli }));
}
