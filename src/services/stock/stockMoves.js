import { dateMove } from '../../core/stock/moves.js';
import { IN_LIST } from '../database/reader.js';

// Each product's { stockMilli, countAt, lastMoveAt }. One with no moves is missing from the map.
export async function readStock(reader, productIds) {
  const records = await reader.all(`SELECT * FROM productStock WHERE productId ${IN_LIST}`, [
    JSON.stringify(productIds),
  ]);
  return new Map(records.map((record) => [record.productId, record]));
}

// What dateMove needs to know of each product. A count that is not applied yet is known too:
// a sale dated before it would be swallowed when it is applied.
export async function readKnownTimes(reader, productIds) {
  const records = await reader.all(
    `SELECT value AS productId,
       max(coalesce(countAt, -1), coalesce(countedAt, -1)) AS countAt,
       max(coalesce(lastMoveAt, -1), coalesce(countedAt, -1)) AS lastMoveAt
     FROM json_each(?)
     LEFT JOIN productStock ON productStock.productId = value
     LEFT JOIN shelfCount ON shelfCount.productId = value
     WHERE lastMoveAt IS NOT NULL OR countedAt IS NOT NULL`,
    [JSON.stringify(productIds)],
  );
  return new Map(records.map((record) => [record.productId, record]));
}

// The one way to write moves. A move with no `createdAt` is dated here, against its product's others.
export async function saveMoves(tx, moves, nowMs) {
  if (moves.length === 0) return [];
  const known = await readKnownTimes(
    tx,
    moves.map((move) => move.productId),
  );
  return tx.save(
    'stockMoves',
    moves.map((move) => ({ createdAt: dateMove(move, known.get(move.productId), nowMs), ...move })),
  );
}
