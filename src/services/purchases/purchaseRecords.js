import { entriesOf, moveOf } from '../../core/purchases/documents.js';
import { lineOf } from '../../core/stock/lines.js';
import { isFarAhead } from '../../core/sync/clockRules.js';

// The version of a purchase that stands, or null.
export const readPurchase = async (reader, firstId) =>
  (await reader.rows('purchases', 'WHERE firstId = ? ORDER BY version DESC LIMIT 1', [firstId]))[0] ?? null;

export const readMovesOf = (reader, firstId) =>
  reader.rows('stockMoves', "WHERE reason = 'purchase' AND refId = ?", [firstId]);

// The returns against a purchase that stand.
export const readReturnsOf = (reader, firstId) =>
  reader.rows(
    'purchases',
    'WHERE id IN (SELECT id FROM standingPurchases WHERE againstId = ? AND NOT voided) ORDER BY createdAt',
    [firstId],
  );

// Makes the stock and the khata say what this version says. Every version writes to the same moves and entries, so
// a corrected cost takes effect from the day that the goods came.
async function follow(tx, purchase) {
  const heldMoves = await readMovesOf(tx, purchase.firstId);
  const moves = (purchase.voided ? [] : purchase.moves).map((move) => {
    const held = lineOf(heldMoves, move.productId);
    const wasBroughtBack = held && isFarAhead(move.createdAt, held.updatedAt);
    return moveOf(purchase, wasBroughtBack ? { ...move, createdAt: held.createdAt } : move);
  });
  const emptied = heldMoves
    .filter((held) => !moves.some(({ id }) => id === held.id))
    .map(({ id, countedMilli }) => ({
      id,
      deltaMilli: 0,
      countedMilli: countedMilli && 0,
      valuePaise: null,
    }));
  await tx.save('stockMoves', [...moves, ...emptied]);

  const entries = entriesOf(purchase);
  const held = await tx.rowsById(
    'ledgerEntries',
    entries.map(({ id }) => id),
  );
  await tx.save(
    'ledgerEntries',
    entries.filter((entry) => entry.amountPaise !== 0 || held.some(({ id }) => id === entry.id)),
  );
}

// Its moves are dated already.
export async function savePurchase(tx, purchase) {
  const [saved] = await tx.save('purchases', [purchase]);
  await follow(tx, saved);
  return saved;
}

// When two devices correct one purchase, what only the loser changed must go back to what the winner says.
export async function followCorrections({ asTheApp: tx }) {
  for (const { firstId } of await tx.all('SELECT firstId FROM correctedPurchases')) {
    await follow(tx, await readPurchase(tx, firstId));
  }
  await tx.run('DELETE FROM correctedPurchases');
}
