import { replayProducts, replayStale } from './replayStale.js';

// The store calls this at the end of every write, for the part of the stock caches that triggers can't keep.
export async function settleStock(tx, { mergedRecords, stockMoves, products }) {
  if (mergedRecords)
    await replayProducts(
      tx,
      mergedRecords.map(({ id }) => id),
    );
  else if ((stockMoves || products) && (await tx.first('SELECT 1 FROM staleStock LIMIT 1')))
    await replayStale(tx);
}
