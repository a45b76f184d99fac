import { recentWeeks } from '../../core/stock/demand.js';
import { IN_LIST } from '../database/reader.js';
import { createProductMemo, idsOf, SHELVES } from './memos.js';

const recent = (column) =>
  `sum((SELECT sum(${column}) FROM weeklySales WHERE week ${IN_LIST} AND weeklySales.productId = shelf.productId))`;

// One JSON value, because thousands of rows cross from the database far more slowly.
const RECENT_SALES = `
  WITH ${SHELVES}
  SELECT json_group_array(json_array(keptId, sold, sales, firstMoveAt, lastSaleAt)) AS list FROM (
    SELECT keptId, ${recent('soldMilli')} AS sold, ${recent('saleCount')} AS sales,
      min(firstMoveAt) AS firstMoveAt, max(lastSaleAt) AS lastSaleAt
    FROM shelf CROSS JOIN productStock USING (productId) GROUP BY keptId)
  WHERE sales > 0`;

export function createRecentSales({ store }) {
  const memo = createProductMemo(async (products, weeks) => {
    const { list } = await store.first(RECENT_SALES, [idsOf(products), weeks, weeks]);
    return new Map(
      JSON.parse(list).map(([id, soldMilli, saleCount, firstMoveAt, lastSaleAt]) => [
        id,
        { soldMilli, saleCount, firstMoveAt, lastSaleAt },
      ]),
    );
  });

  // Takes the catalogue's own objects, and resolves to a map from each to the `sales` of salesPace.
  return { of: (products, nowMs) => memo(products, JSON.stringify(recentWeeks(nowMs))) };
}
