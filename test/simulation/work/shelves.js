import assert from 'node:assert/strict';
import { createAdjustments } from '../../../src/services/stock/adjustments.js';
import { isClockBehind } from '../../../src/services/stock/movesAhead.js';
import { createShelfCount } from '../../../src/services/stock/shelfCount.js';
import { readStock } from '../../../src/services/stock/stockMoves.js';
import { anyRow, LISTED, pairs, sumByKeptId } from '../rows.js';

const TWO_DAYS_MS = 2 * 86_400_000;

const stockOf = async (store, productId) => (await readStock(store, [productId])).get(productId).stockMilli;

// A wrong clock can push two devices' moves to one instant. Dating them again puts them in their true order, which
// may rightly take one to the other side of a count.
const TIED_AHEAD = `
  SELECT 1 FROM stockMoves LEFT JOIN mergedRecords AS merged ON merged.id = productId
  WHERE coalesce(keptId, productId) = ? AND createdAt > ? GROUP BY createdAt
  HAVING count(*) > 1 AND count(countedMilli) > 0`;

// Whatever any clock says, what the owner does shows in the stock at once.
export async function expectStockChange({ store, clock }, productId, expected, action) {
  if (await store.first(TIED_AHEAD, [productId, clock.now() + TWO_DAYS_MS])) return action();
  const before = await stockOf(store, productId);
  await action();
  assert.equal(await stockOf(store, productId), expected(before), 'a move was swallowed by a count');
}

async function adjustStock(world, shop) {
  const productId = (await anyRow(world, shop, 'products'))?.id;
  if (!productId) return;
  const deltaMilli = (1 + world.random.below(20)) * 1000;
  await shop.use(createAdjustments).adjust({ productId, deltaMilli, reason: 'purchase' });
  world.tally.changeStock(productId, deltaMilli);
}

async function countShelf(world, shop) {
  const productId = (await anyRow(world, shop, 'products', LISTED))?.id;
  if (!productId) return;
  const countedMilli = world.random.below(50) * 1000;
  await expectStockChange(
    shop,
    productId,
    () => countedMilli,
    async () => {
      await shop.use(createShelfCount).record(productId, countedMilli);
      await shop.use(createShelfCount).apply();
    },
  );
  const counts = world.tally.of('counts');
  counts.set(productId, (counts.get(productId) ?? 0) + 1);
  world.saw('shelfCount');
}

export const work = {
  adjustStock: { weight: 3, run: adjustStock },
  countShelf: { weight: 4, run: countShelf, readsBack: true },
};

// Only the moves' own times can say whether a count came before an offline sale. So the moves are held to the tally,
// and the stock to a plain replay of them. A purchase's moves are checked with it.
export async function check({ tally, nowMs }, { store }) {
  const moved = await pairs(
    store,
    `SELECT productId, deltaMilli FROM stockMoves
 WHERE countedMilli IS NULL AND NOT (reason = 'purchase' AND refId IS NOT NULL)`,
  );
  assert.deepEqual(
    await sumByKeptId(store, moved),
    await sumByKeptId(store, tally.totals().stock),
    'stock moves differ from the tally',
  );
  const counts = await pairs(
    store,
    'SELECT productId, count(*) FROM stockMoves WHERE countedMilli IS NOT NULL GROUP BY 1',
  );
  assert.deepEqual(new Map(counts), tally.of('counts'), 'a count is lost');

  // A shop that began or traded for days in the future can't tell that it is the future.
  const mayBeAhead = await isClockBehind(store, nowMs);
  const replayed = new Map();
  for (const move of await store.all('SELECT * FROM stockMoves ORDER BY createdAt, id')) {
    assert.ok(mayBeAhead || move.createdAt < nowMs + TWO_DAYS_MS, 'a move is still dated by a wrong clock');
    const deltaMilli =
      move.reason === 'opening' && tally.of('counts').has(move.productId) ? 0 : move.deltaMilli;
    replayed.set(move.productId, move.countedMilli ?? (replayed.get(move.productId) ?? 0) + deltaMilli);
  }
  for (const ids of await pairs(store, 'SELECT goneId, keptId FROM merges'))
    ids.forEach((id) => replayed.delete(id));
  const held = await readStock(store, [...replayed.keys()]);
  for (const [id, stockMilli] of replayed)
    assert.equal(held.get(id).stockMilli, stockMilli, 'stock differs from its moves');
}
