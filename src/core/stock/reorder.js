import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { daysLeft, salesPace, suggestedLevel, suggestedOrder } from './demand.js';
import { isLowStock } from './level.js';

export const MAX_ORDER_LINES = 300;

const dailyMilli = (pace) => (pace ? pace.soldMilli / pace.days : 0);

const UNKNOWN_DAYS = 1e6;

// Lower is more urgent: empty shelves, the best seller first; then the fewest days left, with the share of
// the level that remains as its fraction. One number, because thousands of items are sorted by it.
function urgencyOf({ stockMilli, lowStockMilli }, pace, days) {
  if (stockMilli <= 0) return -dailyMilli(pace);
  return (days ?? UNKNOWN_DAYS) + Math.min(stockMilli / lowStockMilli, 1);
}

// With too little history for a pace, a low product is ordered as it last came, if that is known. Any other of a
// supplier's goods goes by what few sales it has, or a slow seller with no level would never be ordered again.
function orderWithNoPace(item, sales, nowMs) {
  const { product, supply, onOrderMilli } = item;
  if (isLowStock(product)) return onOrderMilli > 0 ? 0 : supply?.boughtMilli || null;
  const pace = salesPace(product.stockMilli, sales, nowMs, 1);
  return pace ? suggestedOrder({ ...item, pace }) : 0;
}

// What to order of some products, the most urgent first. `sales` and `supplies` are maps by product, and `onOrder`
// by its id. With too little history, pace and daysLeft are null, and orderMilli may be.
export function reorderList({ products, sales, supplies, onOrder, nowMs }) {
  const items = products.map((product) => {
    const pace = salesPace(product.stockMilli, sales.get(product), nowMs);
    const days = pace && daysLeft(product.stockMilli, pace);
    const supply = supplies.get(product);
    const onOrderMilli = onOrder.get(product.id) ?? 0;
    return {
      product,
      supply,
      pace,
      daysLeft: days,
      orderMilli: pace
        ? suggestedOrder({ product, pace, supply, onOrderMilli })
        : orderWithNoPace({ product, supply, onOrderMilli }, sales.get(product), nowMs),
      onOrderMilli,
      urgency: urgencyOf(product, pace, days),
    };
  });
  return items.sort((a, b) => a.urgency - b.urgency || (a.product.name < b.product.name ? -1 : 1));
}

// As [{ supplier, items }]: the supplier of the most urgent item first, and the items that have none last.
export function groupBySupplier(items) {
  const groups = Object.values(groupBy(items, ({ supply }) => supply?.supplier.id ?? 'none'));
  return sortBy(
    groups.map((group) => ({ supplier: group[0].supply?.supplier ?? null, items: group })),
    ({ supplier }) => !supplier,
  );
}

// For products with no level. Those that will run out soonest come first.
export const levelSuggestions = ({ products, sales, supplies, nowMs }) =>
  products
    .flatMap((product) => {
      const pace = salesPace(product.stockMilli, sales.get(product), nowMs);
      if (!pace) return [];
      return {
        product,
        pace,
        daysLeft: daysLeft(product.stockMilli, pace),
        levelMilli: suggestedLevel(pace, supplies.get(product)),
      };
    })
    .sort((a, b) => a.daysLeft - b.daysLeft || dailyMilli(b.pace) - dailyMilli(a.pace));

export const needsOrdering = ({ orderMilli }) => orderMilli !== 0;

// Whatever its level, an item is late already if it will be gone by the time that an order sent now could come.
export const runsOutFirst = (item) =>
  item.orderMilli > 0 && item.daysLeft <= Math.round(item.supply?.supplier.timing.leadDays);

// A new order of some items. It is their supplier's if they all have the same one.
export function orderOf(items) {
  const supplierIds = new Set(items.map(({ supply }) => supply?.supplier.id ?? null));
  return {
    supplierId: supplierIds.size === 1 ? [...supplierIds][0] : null,
    lines: items.slice(0, MAX_ORDER_LINES).map(({ product, supply, orderMilli }) => ({
      productId: product.id,
      qtyMilli: orderMilli || null,
      pack: supply?.pack ?? null,
    })),
  };
}
