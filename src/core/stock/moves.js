import { derivedId } from '../sync/derivedId.js';

// Clocks are wrong and differ, so a move is dated after any count that this device knows of,
// and a count after any move that it knows of.
export function dateMove(move, stock, nowMs) {
  const knownAt = move.countedMilli == null ? stock?.countAt : stock?.lastMoveAt;
  return Math.max(nowMs, (knownAt ?? -1) + 1);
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

// It shares its line's id, which is how a cancel finds it.
export const saleMove = (line) => ({
  id: line.id,
  productId: line.productId,
  deltaMilli: -line.qtyMilli,
  reason: 'sale',
  refId: line.billId,
});

export const cancelMove = (sale) => ({
  id: derivedId('reversal', sale.id),
  productId: sale.productId,
  deltaMilli: -sale.deltaMilli,
  reason: 'cancel',
  refId: sale.refId,
});
