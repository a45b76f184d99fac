import { withProducts } from '../../core/stock/lines.js';
import { countMove, dateMove } from '../../core/stock/moves.js';
import { valueAtCost } from '../../core/stock/valuation.js';
import { createCatalogue } from '../products/catalogue.js';
import { prepareToDate, saveMoves } from './stockMoves.js';
import { stockBeforeSql } from './stockSql.js';
import { SHELF_COUNT } from './unfinishedWork.js';

// What was expected is the stock at the moment of counting, as known now: it takes in another device's
// earlier sales when they arrive, and none made since.
const LINES = `
  SELECT line.*, ${stockBeforeSql('line.productId', 'line.countedAt', 'line.moveId')} AS expectedMilli
  FROM shelfCount AS line ORDER BY countedAt DESC, moveId DESC`;

const RECORD = `
  INSERT INTO shelfCount VALUES (?, ?, ?, ?, ?)
  ON CONFLICT (productId) DO UPDATE SET moveId = excluded.moveId, countedMilli = excluded.countedMilli,
    countedAt = excluded.countedAt, trackedAt = coalesce(trackedAt, excluded.trackedAt)`;

// With a null parameter these take every line, and otherwise that product's.
const OF_PRODUCT = 'line.productId = coalesce(?, line.productId)';
const TRACKED_BY_COUNT_ALONE = `
  SELECT productId FROM shelfCount AS line WHERE ${OF_PRODUCT} AND trackedAt IS NOT NULL AND NOT EXISTS (
    SELECT 1 FROM stockMoves AS move
    WHERE move.productId = line.productId AND createdAt >= trackedAt AND reason NOT IN ('sale', 'cancel'))`;

function withDifference(line) {
  const differenceMilli = line.countedMilli - line.expectedMilli;
  const valuePaise = differenceMilli === 0 ? 0 : valueAtCost(line.product, differenceMilli);
  return { ...line, differenceMilli, valuePaise };
}

// An unfinished count is on disk from its first line, and changes no stock until it is applied.
export function createShelfCount({ store, clock, newId, use }) {
  const catalogue = use(createCatalogue);

  const change = (work) =>
    store.write((tx) => {
      tx.touch(SHELF_COUNT);
      return work(tx);
    });

  const record = (productId, countedMilli) =>
    change(async (tx) => {
      // Tracking starts now and not at the end, or the sales in between would leave no moves.
      const { tracked } = await tx.row('products', productId);
      if (!tracked) await tx.save('products', [{ id: productId, tracked: true }]);
      const known = (await prepareToDate(tx, [productId], clock.now())).get(productId);
      const countedAt = dateMove({ countedMilli }, known, clock.now());
      await tx.run(RECORD, [productId, newId(), countedMilli, countedAt, tracked ? null : countedAt]);
    });

  // Tea that was counted by mistake is untracked again, and not left out of stock for good.
  const forget = (productId) =>
    change(async (tx) => {
      const mistaken = await tx.all(TRACKED_BY_COUNT_ALONE, [productId]);
      await tx.save(
        'products',
        mistaken.map((line) => ({ id: line.productId, tracked: false })),
      );
      await tx.run(`DELETE FROM shelfCount AS line WHERE ${OF_PRODUCT}`, [productId]);
    });

  async function lines() {
    const records = await store.all(LINES);
    await catalogue.settled();
    return withProducts(records, catalogue.get).map(withDifference);
  }

  // A line that matches is saved too: it stops a late sale from being taken off twice.
  const apply = () =>
    change(async (tx) => {
      const counted = await tx.all('SELECT productId FROM shelfCount');
      await prepareToDate(
        tx,
        counted.map(({ productId }) => productId),
        clock.now(),
      );
      const records = await tx.all(LINES);
      const moves = records.map((line) => ({
        ...countMove({ ...line, id: line.moveId }),
        createdAt: line.countedAt,
      }));
      await saveMoves(tx, moves, clock.now());
      await tx.run('DELETE FROM shelfCount');
      return moves.length;
    });

  return {
    lines,
    record,
    apply,
    forget,
    discard: () => forget(null),
  };
}
