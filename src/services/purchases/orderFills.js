import groupBy from 'lodash/groupBy.js';
import { fillOrders } from '../../core/purchases/orderFills.js';
import { SHELVES } from '../stock/memos.js';
import { shelfIdsSql } from '../stock/stockSql.js';
import { keptIdOf } from '../sync/merges.js';

// After a first sync every product is stale, and a bill must not wait for them all.
const PRODUCTS_PER_WRITE = 200;

const SOME_STALE = `SELECT productId FROM staleFills ORDER BY productId LIMIT ${PRODUCTS_PER_WRITE}`;

const LINES = `
  WITH ${SHELVES}
  SELECT keptId, line.id, orderId, iif(deleted, 0, qtyMilli) AS qtyMilli, orderedAt, supplierId, closedAt
  FROM shelf CROSS JOIN orderLines AS line USING (productId) CROSS JOIN orders ON orders.id = orderId`;

const ARRIVALS = `
  WITH ${SHELVES}
  SELECT keptId, move.id, move.createdAt, deltaMilli, orderId, supplierId
  FROM shelf CROSS JOIN stockMoves AS move INDEXED BY arrivalsByProduct USING (productId)
  LEFT JOIN standingPurchases ON firstId = refId
  WHERE reason IN ('purchase', 'damage') AND reason != 'damage' AND deltaMilli > 0`;

const SKIP_UNORDERED = `
  DELETE FROM staleFills WHERE NOT EXISTS (
    SELECT 1 FROM orderLines WHERE orderLines.productId IN ${shelfIdsSql('staleFills.productId')})`;

async function fillSome(tx) {
  await tx.run(SKIP_UNORDERED);
  const { ids } = await tx.first(
    `SELECT json_group_array(DISTINCT ${keptIdOf('stale.productId')}) AS ids FROM (${SOME_STALE}) AS stale`,
  );
  const lines = groupBy(await tx.all(LINES, [ids]), 'keptId');
  const arrivals = groupBy(await tx.all(ARRIVALS, [JSON.stringify(Object.keys(lines))]), 'keptId');
  const fills = Object.keys(lines)
    .flatMap((keptId) => fillOrders(lines[keptId], arrivals[keptId] ?? []))
    .map(({ id, leftMilli, cameAt, closedAt }) => [
      id,
      leftMilli,
      cameAt,
      closedAt === null && leftMilli !== 0,
    ]);
  await tx.run(
    'REPLACE INTO orderFills SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)',
    [JSON.stringify(fills)],
  );
  await tx.run(`DELETE FROM staleFills WHERE productId IN (${SOME_STALE})`);
}

// Brings the orderFills cache up to date. Call it before reading that.
export async function refreshFills(store) {
  while (await store.first('SELECT 1 FROM staleFills LIMIT 1')) await store.write(fillSome);
}
