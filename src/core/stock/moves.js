import { baseQtyMilli } from '../billing/baseQty.js';
import { derivedId } from '../sync/derivedId.js';

// A typed cost, or goods that came in at a known value. Goods that leave take the average, and don't move it.
export const setsCost = ({ reason, deltaMilli, valuePaise }) =>
  reason === 'cost' || (['purchase', 'return'].includes(reason) && deltaMilli > 0 && valuePaise != null);

// Clocks are wrong and differ, and order matters around a count, a purchase or a new cost. So those are dated
// after every move that this device knows of, and any other move after the last count or cost (`markAt`).
export function dateMove(move, known, nowMs) {
  const knownAt =
    move.countedMilli != null || move.reason === 'purchase' || setsCost(move)
      ? known?.lastMoveAt
      : known?.markAt;
  return Math.max(nowMs, (knownAt ?? -1) + 1);
}

export const byTimeAndId = (a, b) => a.createdAt - b.createdAt || (a.id > b.id) - (a.id < b.id);

// Dates again one shelf's moves that lie in the future, keeping their order and staying after `notBefore`.
// A move that was only pushed there by another still has the time it was really made as its `updatedAt`.
export function bringBack(moves, notBefore, nowMs) {
  let nextAt = nowMs;
  return [...moves]
    .sort((a, b) => b.createdAt - a.createdAt || b.updatedAt - a.updatedAt || byTimeAndId(b, a))
    .map((move, laterCount) => {
      nextAt = Math.max(Math.min(nextAt - 1, move.updatedAt), notBefore + moves.length - laterCount);
      return { ...move, createdAt: nextAt };
    });
}

// A product has one opening move, whichever device writes it, so the move shares its id.
export const openingMove = (productId, qtyMilli) => ({
  id: productId,
  productId,
  deltaMilli: qtyMilli,
  reason: 'opening',
});

// `deltaMilli` records the difference that was seen; stock follows `countedMilli`.
export const countMove = ({ id, productId, countedMilli, expectedMilli }) => ({
  id,
  productId,
  countedMilli,
  deltaMilli: countedMilli - expectedMilli,
  reason: 'correction',
});

// A typed or imported cost. Its value is that of one unit, and null makes the cost unknown.
export const costMove = ({ id, productId, costPaise }) => ({
  id,
  productId,
  deltaMilli: 0,
  valuePaise: costPaise,
  reason: 'cost',
});

// It shares its line's id, which is how a cancel finds it.
export const saleMove = (line) => ({
  id: line.id,
  productId: line.productId,
  deltaMilli: -baseQtyMilli(line),
  reason: 'sale',
  refId: line.billId,
});

// Goods that a customer brought back, at what the whole quantity had cost. Damaged ones go straight out again.
export function returnMoves({ id, productId, qtyMilli, costPaise, damaged, refId }) {
  const back = { id, productId, deltaMilli: qtyMilli, reason: 'return', refId };
  if (!damaged) return [{ ...back, valuePaise: costPaise }];
  return [back, { ...back, id: derivedId('damaged', id), deltaMilli: -qtyMilli, reason: 'damage' }];
}

// Undoes a sale or a return.
export const cancelMove = (move) => ({
  id: derivedId('reversal', move.id),
  productId: move.productId,
  deltaMilli: -move.deltaMilli,
  reason: move.reason === 'sale' ? 'cancel' : move.reason,
  refId: move.refId,
});
