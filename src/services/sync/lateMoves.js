import { cancelMove } from '../../core/stock/moves.js';
import { IN_LIST } from '../database/reader.js';
import { saveMoves } from '../stock/stockMoves.js';

const CANCELLED_BY = `
  SELECT id, cancelledAt FROM bills WHERE status = 'cancelled' AND updatedBy = ? AND id ${IN_LIST}
  UNION ALL SELECT id, voidedAt FROM returns WHERE status = 'void' AND updatedBy = ? AND id ${IN_LIST}`;

// Their reversals go the other way.
const DIRECTIONS = { sale: -1, return: 1, damage: -1 };

// A move that was dated again reaches other devices after its bill or return. One that cancelled that document
// in between had no move to reverse, and does so now.
export async function reverseLateMoves(tx, pulled, deviceCode) {
  const late = pulled.filter(
    (move) => move.stamps?.createdAt && Math.sign(move.deltaMilli) === DIRECTIONS[move.reason],
  );
  if (late.length === 0) return;
  const wanted = [deviceCode, JSON.stringify(late.map(({ refId }) => refId))];
  for (const { id, cancelledAt } of await tx.all(CANCELLED_BY, [...wanted, ...wanted])) {
    for (const move of late.filter(({ refId }) => refId === id)) {
      const reversal = { ...cancelMove(move), createdAt: Math.max(cancelledAt, move.createdAt + 1) };
      if (!(await tx.row('stockMoves', reversal.id))) await saveMoves(tx, [reversal], cancelledAt);
    }
  }
}
