import { withRunningStock } from '../../core/stock/history.js';

export const HISTORY_PAGE = 30;

// Written so that the index answers alone, and the id is read only on a tie.
const isAfter = (move, time, id) =>
  `${move}.createdAt >= ${time} AND (${move}.createdAt > ${time} OR ${move}.id > ${id})`;
const isBefore = (move, time, id) =>
  `${move}.createdAt <= ${time} AND (${move}.createdAt < ${time} OR ${move}.id < ${id})`;

// SQL for a product's stock just before a moment: the last count before it, or else the opening stock,
// plus the moves between.
export const stockBeforeSql = (productId, time, id) => `(
  SELECT coalesce(counted.countedMilli, opening.deltaMilli, 0) + (
    SELECT coalesce(sum(later.deltaMilli), 0) FROM stockMoves AS later
    WHERE later.productId = ${productId} AND later.rowid IS NOT opening.rowid
      AND ${isBefore('later', time, id)}
      AND ${isAfter('later', 'coalesce(counted.createdAt, -1)', 'counted.id')})
  FROM (SELECT 1)
  LEFT JOIN stockMoves AS opening ON opening.productId = ${productId} AND opening.reason = 'opening'
  LEFT JOIN stockMoves AS counted ON counted.rowid = (
    SELECT earlier.rowid FROM stockMoves AS earlier
    WHERE earlier.productId = ${productId} AND earlier.countedMilli IS NOT NULL
      AND ${isBefore('earlier', time, id)}
    ORDER BY earlier.createdAt DESC, earlier.id DESC LIMIT 1))`;

// The opening stock is the oldest entry, whatever its date. Each row also has the stock now, which saves
// a second trip to the database.
const LATEST_MOVES = `
  SELECT move.id, deltaMilli, countedMilli, reason, refId, note, move.createdAt, billNo, stockMilli,
    iif(move.countedMilli IS NULL, NULL, ${stockBeforeSql('move.productId', 'move.createdAt', 'move.id')})
      AS beforeMilli
  FROM (
    SELECT * FROM (
      SELECT * FROM stockMoves WHERE productId = ? AND reason != 'opening'
      ORDER BY createdAt DESC, id DESC LIMIT ?)
    UNION ALL SELECT * FROM stockMoves WHERE productId = ? AND reason = 'opening') AS move
  JOIN productStock USING (productId)
  LEFT JOIN bills ON bills.id = move.refId
  ORDER BY reason = 'opening', move.createdAt DESC, move.id DESC`;

export function createStockHistory({ store }) {
  // The newest `limit` moves, each with its changeMilli and the stock after it.
  async function latest(productId, limit = HISTORY_PAGE) {
    const moves = await store.all(LATEST_MOVES, [productId, limit + 1, productId]);
    return {
      entries: withRunningStock(moves.slice(0, limit), moves[0]?.stockMilli),
      hasMore: moves.length > limit,
    };
  }

  return { latest };
}
