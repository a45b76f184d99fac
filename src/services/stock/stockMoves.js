import { dateMove } from '../../core/stock/moves.js';
import { IN_LIST } from '../database/reader.js';

// Each product's { stockMilli, countAt, lastMoveAt }. One with no moves is missing from the map.
export async function readStock(reader, productIds) {
  const records = await reader.all(`SELECT * FROM productStock WHERE productId ${IN_LIST}`, [
    JSON.stringify(productIds),
  ]);
  return new Map(records.map((record) => [record.productId, record]));
}

// The one way to write moves. A move with no `createdAt` is dated here, against its product's others.
export async function saveMoves(tx, moves, nowMs) {
  if (moves.length === 0) return [];
  const stock = await readStock(
    tx,
    moves.map((move) => move.productId),
  );
  return tx.save(
    'stockMoves',
    moves.map((move) => ({ createdAt: dateMove(move, stock.get(move.productId), nowMs), ...move })),
  );
}
