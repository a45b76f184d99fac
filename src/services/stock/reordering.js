import { LEAST_SALES, recentWeeks, salesPace } from '../../core/stock/demand.js';
import { quantitiesByProduct } from '../../core/stock/lines.js';
import { levelSuggestions, lowStockList } from '../../core/stock/reorder.js';
import { createCatalogue } from '../catalogue/catalogue.js';
import { IN_LIST } from '../database/reader.js';
import { createLowStock } from './lowStock.js';
import { createOrders } from './orders.js';

// One JSON value, because thousands of rows cross from the database far more slowly.
const RECENT_SALES = `
  SELECT json_group_array(json_array(productId, soldMilli, saleCount, firstMoveAt, lastSaleAt)) AS list
  FROM (
    SELECT productId, sum(soldMilli) AS soldMilli, sum(saleCount) AS saleCount FROM weeklySales
    WHERE week ${IN_LIST} AND productId ${IN_LIST}
    GROUP BY productId HAVING sum(saleCount) >= ${LEAST_SALES})
  JOIN productStock USING (productId)`;

export function createReordering({ store, clock, use }) {
  const catalogue = use(createCatalogue);
  const lowStock = use(createLowStock);

  async function recentSales(products, nowMs) {
    const params = [recentWeeks(nowMs), products.map(({ id }) => id)].map((list) => JSON.stringify(list));
    const { list } = await store.first(RECENT_SALES, params);
    return new Map(
      JSON.parse(list).map(([id, soldMilli, saleCount, firstMoveAt, lastSaleAt]) => [
        id,
        { soldMilli, saleCount, firstMoveAt, lastSaleAt },
      ]),
    );
  }

  async function lowStockItems() {
    await catalogue.settled();
    const nowMs = clock.now();
    const products = lowStock.products();
    const [sales, orders] = await Promise.all([recentSales(products, nowMs), use(createOrders).list()]);
    const onOrderMilli = quantitiesByProduct(orders.flatMap(({ lines }) => lines));
    return lowStockList({ products, sales, onOrderMilli, nowMs });
  }

  // `unknownCount` products have no level either, but too little history to suggest one.
  async function missingLevels() {
    await catalogue.settled();
    const nowMs = clock.now();
    const products = catalogue.all().filter(({ tracked, lowStockMilli }) => tracked && lowStockMilli == null);
    const suggestions = levelSuggestions({ products, sales: await recentSales(products, nowMs), nowMs });
    return { suggestions, unknownCount: products.length - suggestions.length };
  }

  async function paceOf(productId) {
    await catalogue.settled();
    const product = catalogue.get(productId);
    if (!product?.tracked) return null;
    const nowMs = clock.now();
    return salesPace(product.stockMilli, (await recentSales([product], nowMs)).get(productId), nowMs);
  }

  const acceptLevels = (suggestions) =>
    store.write((tx) =>
      tx.save(
        'products',
        suggestions.map(({ product, levelMilli }) => ({ id: product.id, lowStockMilli: levelMilli })),
      ),
    );

  return { lowStockItems, missingLevels, paceOf, acceptLevels };
}
