import { saveMoves } from './stockMoves.js';

export function createAdjustments({ store, clock, newId }) {
  // `reason` is purchase, damage or correction.
  const adjust = ({ productId, deltaMilli, reason, note = null }) =>
    store.write((tx) => saveMoves(tx, [{ id: newId(), productId, deltaMilli, reason, note }], clock.now()));

  return { adjust };
}
