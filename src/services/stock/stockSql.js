import { keptIdOf } from '../sync/merges.js';

// SQL for what a product has now. Each takes the alias of a row of `products`, and includes those merged into it.

export const stockSql = (product) => `(
  coalesce((SELECT own.stockMilli FROM productStock AS own WHERE own.productId = ${product}.id), 0) + (
    SELECT coalesce(sum(other.stockMilli), 0) FROM mergedRecords AS gone
    CROSS JOIN productStock AS other ON other.productId = gone.id WHERE gone.keptId = ${product}.id))`;

export const exactCostSql = (product) => `(
  SELECT iif(count(*), max(replayed.exactCostPaise), ${product}.costPaise) FROM productCosts AS replayed
  WHERE replayed.productId = ${product}.id)`;

// A list of the ids that share a shelf with this one: itself, and any on either side of a merge.
export function shelfIdsSql(productId) {
  const keptId = keptIdOf(productId);
  return `(SELECT ${keptId} AS id UNION ALL SELECT gone.id FROM mergedRecords AS gone WHERE gone.keptId = ${keptId})`;
}

// Written so that the index answers alone, and the id is read only on a tie.
export const isAfter = (move, time, id) =>
  `${move}.createdAt >= ${time} AND (${move}.createdAt > ${time} OR ${move}.id > ${id})`;
export const isBefore = (move, time, id) =>
  `${move}.createdAt <= ${time} AND (${move}.createdAt < ${time} OR ${move}.id < ${id})`;

// One product's own stock just before a moment: the last count before it, or else the opening stock,
// plus the moves between.
export const ownStockBeforeSql = (productId, time, id) => `(
  SELECT iif(shared.id IS NULL, coalesce(counted.countedMilli, opening.deltaMilli, 0), 0) + (
    SELECT coalesce(sum(later.deltaMilli), 0) FROM stockMoves AS later
    WHERE later.productId = ${productId} AND later.rowid IS NOT opening.rowid
      AND ${isBefore('later', time, id)}
      AND ${isAfter('later', 'coalesce(shared.createdAt, counted.createdAt, -1)', 'coalesce(shared.id, counted.id)')})
  FROM (SELECT 1)
  LEFT JOIN stockMoves AS opening ON opening.productId = ${productId} AND opening.reason = 'opening'
  LEFT JOIN stockMoves AS counted ON counted.rowid = (
    SELECT earlier.rowid FROM stockMoves AS earlier
    WHERE earlier.productId = ${productId} AND earlier.countedMilli IS NOT NULL
      AND ${isBefore('earlier', time, id)}
    ORDER BY earlier.createdAt DESC, earlier.id DESC LIMIT 1)
  LEFT JOIN sharedCounts AS shared ON shared.rowid = (
    SELECT earlier.rowid FROM sharedCounts AS earlier
    WHERE earlier.productId = ${productId} AND ${isBefore('earlier', time, id)}
      AND ${isAfter('earlier', 'coalesce(counted.createdAt, -1)', 'counted.id')}
    ORDER BY earlier.createdAt DESC, earlier.id DESC LIMIT 1))`;

export const stockBeforeSql = (productId, time, id) =>
  `(SELECT sum(${ownStockBeforeSql('shelf.id', time, id)}) FROM ${shelfIdsSql(productId)} AS shelf)`;
