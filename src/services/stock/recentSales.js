import { LEAST_SALES, recentWeeks } from '../../core/stock/demand.js';
import { IN_LIST } from '../database/reader.js';

// One JSON value, because thousands of rows cross from the database far more slowly.
const RECENT_SALES = `
  SELECT json_group_array(json_array(productId, soldMilli, saleCount, firstMoveAt, lastSaleAt)) AS list
  FROM (
    SELECT productId, sum(soldMilli) AS soldMilli, sum(saleCount) AS saleCount FROM weeklySales
    WHERE week ${IN_LIST} AND productId ${IN_LIST}
    GROUP BY productId HAVING sum(saleCount) >= ${LEAST_SALES})
  JOIN productStock USING (productId)`;

// Any move makes its product a new object in the catalogue, so what was read for an object holds all week,
// and one sale does not have thousands of products read again.
export function createRecentSales({ store }) {
  let kept = { week: null, byProduct: null };

  async function read(products, weeks) {
    const params = [weeks, products.map(({ id }) => id)].map((list) => JSON.stringify(list));
    const { list } = await store.first(RECENT_SALES, params);
    return new Map(
      JSON.parse(list).map(([id, soldMilli, saleCount, firstMoveAt, lastSaleAt]) => [
        id,
        { soldMilli, saleCount, firstMoveAt, lastSaleAt },
      ]),
    );
  }

  // Takes the catalogue's own objects, and resolves to a map from each to the `sales` of salesPace.
  async function of(products, nowMs) {
    const weeks = recentWeeks(nowMs);
    if (kept.week !== weeks[0]) kept = { week: weeks[0], byProduct: new WeakMap() };
    const { byProduct } = kept;
    const unread = products.filter((product) => !byProduct.has(product));
    if (unread.length > 0) {
      const byId = await read(unread, weeks);
      for (const product of unread) byProduct.set(product, byId.get(product.id));
    }
    return byProduct;
  }

  return { of };
}
