import { replayStale } from './replayStale.js';

// Customers are merged too. A product's own row may not have arrived yet, so they are the ones told apart.
const MARK_MERGED = `
  REPLACE INTO staleStock SELECT value, -1 FROM json_each(?) WHERE value NOT IN (SELECT id FROM customers)`;

// The store calls this at the end of every write, for the part of the stock caches that triggers can't keep.
export async function settleStock(tx, changes) {
  if (changes.mergedRecords) {
    await tx.run(MARK_MERGED, [JSON.stringify(changes.mergedRecords.map(({ id }) => id))]);
  } else if (!changes.stockMoves && !changes.products) return;
  if (await tx.first('SELECT 1 FROM staleStock LIMIT 1')) await replayStale(tx);
}
