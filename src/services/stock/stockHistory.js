import { withRunningStock } from '../../core/stock/history.js';
import { shelfIdsSql, stockBeforeSql, stockSql } from './stockSql.js';

export const HISTORY_PAGE = 30;

const SHELF = `
  SELECT ${stockSql('asked')} AS stockMilli, (SELECT json_group_array(id) FROM ${shelfIdsSql('asked.id')}) AS ids
  FROM (SELECT ? AS id) AS asked`;

// A purchase's move is left empty when a correction takes its line away.
const OF_ONE_PRODUCT = `
  SELECT * FROM (
    SELECT * FROM stockMoves
    WHERE productId = ? AND reason != 'opening' AND (reason != 'purchase' OR deltaMilli != 0 OR countedMilli = 0)
    ORDER BY createdAt DESC, id DESC LIMIT ?)
  UNION ALL SELECT * FROM stockMoves WHERE productId = ? AND reason = 'opening'`;

// The opening stock is the oldest entry, whatever its date.
const latestMoves = (ids) => `
  SELECT move.id, deltaMilli, countedMilli, valuePaise, reason, refId, move.note, move.createdAt,
    coalesce(bills.billNo, purchase.billNo, (SELECT returnNo FROM returns WHERE id = move.refId)) AS billNo, coalesce(suppliers.name, purchase.note) AS supplierName,
    iif(move.countedMilli IS NULL, NULL, ${stockBeforeSql('move.productId', 'move.createdAt', 'move.id')})
      AS beforeMilli
  FROM (${ids.map(() => OF_ONE_PRODUCT).join(' UNION ALL ')}) AS move
  LEFT JOIN bills ON bills.id = move.refId
  LEFT JOIN standingPurchases AS purchase ON purchase.firstId = move.refId
  LEFT JOIN suppliers ON suppliers.id = purchase.supplierId
  ORDER BY reason = 'opening', move.createdAt DESC, move.id DESC`;

export function createStockHistory({ store }) {
  // The newest `limit` moves of a product and those merged into it, each with its changeMilli and the stock after it.
  const latest = (productId, limit = HISTORY_PAGE) =>
    store.read(async (reader) => {
      const shelf = await reader.first(SHELF, [productId]);
      const ids = JSON.parse(shelf.ids);
      const moves = await reader.all(
        latestMoves(ids),
        ids.flatMap((id) => [id, limit + 1, id]),
      );
      return {
        entries: withRunningStock(moves.slice(0, limit), shelf.stockMilli),
        hasMore: moves.length > limit,
      };
    });

  return { latest };
}
