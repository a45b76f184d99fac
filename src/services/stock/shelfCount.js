import { withProducts } from '../../core/stock/lines.js';
import { countMove, dateMove } from '../../core/stock/moves.js';
import { valueAtCost } from '../../core/stock/valuation.js';
import { createCatalogue } from '../catalogue/catalogue.js';
import { stockBeforeSql } from './stockHistory.js';
import { readKnownTimes, saveMoves } from './stockMoves.js';

export const SHELF_COUNT = 'shelfCount';

// What was expected is the stock at the moment of counting, as known now: it takes in another device's
// earlier sales when they arrive, and none made since.
const LINES = `
  SELECT line.*, ${stockBeforeSql('line.productId', 'line.countedAt', 'line.moveId')} AS expectedMilli
  FROM shelfCount AS line ORDER BY countedAt DESC, moveId DESC`;

const SIZE =
  'SELECT count(*) AS size FROM shelfCount JOIN products ON products.id = productId WHERE NOT deleted';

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
      if (!(await tx.row('products', productId)).tracked) {
        await tx.save('products', [{ id: productId, tracked: true }]);
      }
      const known = (await readKnownTimes(tx, [productId])).get(productId);
      await tx.run('INSERT OR REPLACE INTO shelfCount VALUES (?, ?, ?, ?)', [
        productId,
        newId(),
        countedMilli,
        dateMove({ countedMilli }, known, clock.now()),
      ]);
    });

  async function lines() {
    const records = await store.all(LINES);
    await catalogue.settled();
    return withProducts(records, catalogue.get).map(withDifference);
  }

  // A line that matches is saved too: it stops a late sale from being taken off twice.
  const apply = () =>
    change(async (tx) => {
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
    size: async () => (await store.first(SIZE)).size,
    record,
    apply,
    forget: (productId) => change((tx) => tx.run('DELETE FROM shelfCount WHERE productId = ?', [productId])),
    discard: () => change((tx) => tx.run('DELETE FROM shelfCount')),
  };
}
