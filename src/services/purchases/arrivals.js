import { addDays, businessDay, dayStartMs } from '../../core/calendar/businessDay.js';
import { arrivalsOf } from '../../core/purchases/documents.js';
import { lineOf } from '../../core/stock/lines.js';
import { dateMove } from '../../core/stock/moves.js';
import { SHELVES } from '../stock/memos.js';
import { prepareToDate } from '../stock/stockMoves.js';
import { readMovesOf } from './purchaseRecords.js';

const COUNTED_SINCE = `
  WITH ${SHELVES}
  SELECT keptId, max(countedAt) AS countedAt FROM (
    SELECT keptId, createdAt AS countedAt FROM shelf CROSS JOIN stockMoves USING (productId)
    WHERE countedMilli IS NOT NULL AND reason = 'correction'
    UNION ALL SELECT keptId, countedAt FROM shelf CROSS JOIN shelfCount USING (productId))
  WHERE countedAt >= ? GROUP BY keptId`;

// A corrected purchase's goods keep their place among the moves, unless it is their day that was wrong.
const readPlaced = (reader, { corrected, day }) =>
  corrected?.day === day ? readMovesOf(reader, corrected.firstId) : [];

// By product id, the time of the latest count since a delivery's goods came, applied or not.
export async function readCountsSince(reader, delivery) {
  const placed = await readPlaced(reader, delivery);
  const ids = delivery.lines
    .filter(({ productId }) => !lineOf(placed, productId))
    .map(({ product }) => product.id);
  const counts = await reader.all(COUNTED_SINCE, [JSON.stringify(ids), dayStartMs(delivery.day)]);
  return new Map(counts.map(({ keptId, countedAt }) => [keptId, countedAt]));
}

// A delivery's moves. Each goes at the end of the day that the goods came, but on the side of any count since
// that the owner says: before it if the goods were counted, and after it if not.
export async function dateArrivals(tx, delivery, frozenLines, { wasCounted, nowMs }) {
  const known = await prepareToDate(
    tx,
    frozenLines.map(({ productId }) => productId),
    nowMs,
  );
  const placed = await readPlaced(tx, delivery);
  const counts = await readCountsSince(tx, delivery);
  const dayEndMs = delivery.day < businessDay(nowMs) ? dayStartMs(addDays(delivery.day, 1)) - 1 : null;

  return arrivalsOf(frozenLines).map((move) => {
    const { product } = lineOf(delivery.lines, move.productId);
    const held = lineOf(placed, move.productId);
    if (held)
      return {
        ...move,
        createdAt: held.createdAt,
        countedMilli: held.countedMilli === null ? null : move.deltaMilli,
      };
    const latestAt = dateMove({ reason: 'purchase' }, known.get(move.productId), nowMs);
    // A product that was untracked starts from what arrived: its old figure has missed every sale since.
    if (!product.tracked && product.stockMilli)
      return { ...move, createdAt: latestAt, countedMilli: move.deltaMilli };
    const cameAt = dayEndMs ?? latestAt;
    const countedAt = counts.get(product.id);
    if (countedAt === undefined) return { ...move, createdAt: cameAt };
    return {
      ...move,
      createdAt: wasCounted ? Math.min(cameAt, countedAt - 1) : Math.max(cameAt, countedAt + 1),
    };
  });
}
