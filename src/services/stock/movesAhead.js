import groupBy from 'lodash/groupBy.js';
import { businessDay, DAY_MS } from '../../core/calendar/businessDay.js';
import { entriesOf } from '../../core/purchases/documents.js';
import { bringBack } from '../../core/stock/moves.js';
import { keptIdOf } from '../sync/merges.js';
import { replayProducts } from './replayStale.js';
import { shelfIdsSql } from './stockSql.js';

// All that has a place in the order of a shelf's moves: a move, a count not applied yet, a merge or an order.
// `notBefore` is the shelf's last move that is rightly dated.
const AHEAD = `
  WITH edge(at) AS (VALUES (?)), ahead AS (
    SELECT 'stockMoves' AS source, move.id, productId, createdAt, updatedAt
    FROM edge CROSS JOIN productStock CROSS JOIN stockMoves AS move USING (productId)
    WHERE lastMoveAt > at AND createdAt > at
    UNION ALL SELECT 'shelfCount', moveId, productId, countedAt, countedAt FROM edge, shelfCount WHERE countedAt > at
    UNION ALL SELECT 'merges', id, keptId, mergedAt, updatedAt FROM edge, merges
    WHERE tableName = 'products' AND mergedAt > at
    UNION ALL SELECT 'orderLines', id, productId, orderedAt, updatedAt FROM edge, orderLines WHERE orderedAt > at)
  SELECT ahead.*, ${keptIdOf('ahead.productId')} AS keptId, (
    SELECT max(createdAt) FROM stockMoves AS move
    WHERE move.productId IN ${shelfIdsSql('ahead.productId')} AND move.createdAt <= at) AS notBefore
  FROM edge, ahead`;

const TIME_FIELDS = { stockMoves: 'createdAt', merges: 'mergedAt', orderLines: 'orderedAt' };

// Left a year ahead, a purchase would be its goods' last price until then.
async function redatePurchases(tx, nowMs) {
  const purchases = await tx.rows('purchases', 'WHERE day > ?', [businessDay(nowMs + DAY_MS)]);
  if (purchases.length === 0) return;
  const entries = await tx.rowsById(
    'ledgerEntries',
    purchases.flatMap(entriesOf).map(({ id }) => id),
  );
  const today = ({ id }) => ({ id, day: businessDay(nowMs), createdAt: nowMs });
  await tx.save('purchases', purchases.map(today));
  await tx.save('ledgerEntries', entries.map(today));
}

// A count dated a year ahead by a wrong clock would swallow a year's sales. This gives it, and what was dated
// after it, times that have passed, in the same order. Call it only when `nowMs` can be believed.
export async function redateMovesAhead({ asTheApp: tx }, nowMs) {
  await redatePurchases(tx, nowMs);
  const shelves = Object.values(groupBy(await tx.all(AHEAD, [nowMs + DAY_MS]), 'keptId'));
  if (shelves.length === 0) return;
  const { shelfCount = [], ...synced } = groupBy(
    shelves.flatMap((moves) => bringBack(moves, moves[0].notBefore ?? -1, nowMs)),
    'source',
  );
  for (const [table, rows] of Object.entries(synced)) {
    await tx.save(
      table,
      rows.map(({ id, createdAt }) => ({ id, [TIME_FIELDS[table]]: createdAt })),
    );
  }
  for (const { id, createdAt } of shelfCount) {
    await tx.run('UPDATE shelfCount SET countedAt = ? WHERE moveId = ?', [createdAt, id]);
  }
  await replayProducts(
    tx,
    shelves.map(([{ keptId }]) => keptId),
  );
}

// It is the clock that is wrong if it is before two days of bills, or before both the shop's start and its first bill.
export async function isClockBehind(reader, nowMs) {
  const { isBehind } = await reader.first(
    `SELECT (SELECT count(*) FROM (SELECT DISTINCT day FROM bills WHERE day > ? LIMIT 2)) = 2
       OR (EXISTS (SELECT 1 FROM shops WHERE createdAt > ?) AND NOT EXISTS (SELECT 1 FROM bills WHERE day < ?))
       AS isBehind`,
    [businessDay(nowMs + DAY_MS), nowMs + DAY_MS, businessDay(nowMs)],
  );
  return isBehind === 1;
}
