import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  buy,
  copyRows,
  correct,
  exchangeRows,
  sendOrder,
  shownProduct,
  stockOf,
} from '../../../test/support/stockShop.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { DAY_MS } from '../../core/calendar/businessDay.js';
import { countMove, returnMoves } from '../../core/stock/moves.js';
import { mergeOf } from '../../core/sync/mergedRecords.js';
import { createOrders } from '../purchases/orders.js';
import { followCorrections } from '../purchases/purchaseRecords.js';
import { mergeRecords, undoMerge } from '../sync/merges.js';
import { createAdjustments } from './adjustments.js';
import { readStockLosses } from './losses.js';
import { createReordering } from './reordering.js';
import { createShelfCount } from './shelfCount.js';
import { createStockHistory } from './stockHistory.js';
import { readStock, saveMoves } from './stockMoves.js';

const YEAR_MS = 365 * DAY_MS;

async function openShelves(...shelves) {
  const shop = await openTestShop();
  const products = await shop.addProducts(
    shelves.map(([stock, cost]) => ({
      name: 'Oil',
      salePricePaise: 17_000,
      stockMilli: stock * 1000,
      costPaise: cost && cost * 100,
    })),
  );
  return [shop, ...products];
}

async function merge(shop, gone, kept) {
  shop.clock.advance(1000);
  await shop.store.write((tx) =>
    mergeRecords(tx, 'products', { goneId: gone.id, keptId: kept.id }, shop.clock.now()),
  );
  shop.clock.advance(1000);
}

async function count(shop, { id }, quantity) {
  await shop.use(createShelfCount).record(id, quantity * 1000);
  await shop.use(createShelfCount).apply();
}

const historyOf = async (shop, { id }) => (await shop.use(createStockHistory).latest(id)).entries;

test('merged products share their stock, cost, orders and history, and part again exactly', async () => {
  const [shop, kept, gone] = await openShelves([8, 100], [2, 130]);
  await sendOrder(shop, [[gone, 12]]);
  await merge(shop, gone, kept);
  const figures = async ({ id }) => {
    const { stockMilli, costPaise } = await shownProduct(shop, id);
    return [stockMilli / 1000, costPaise / 100, (await shop.use(createOrders).onOrder()).get(id)];
  };
  assert.deepEqual(await figures(kept), [10, 106, 12_000]);
  await buy(shop, [[kept, 2, 160]]);
  assert.deepEqual(await figures(kept), [12, 115, 10_000]);
  assert.deepEqual(
    (await historyOf(shop, kept)).map(({ afterMilli }) => afterMilli),
    [12_000, 10_000, 8000],
  );
  await shop.store.write((tx) => undoMerge(tx, gone.id));
  assert.deepEqual(
    [await figures(kept), await figures(gone)],
    [
      [10, 112, undefined],
      [2, 130, 12_000],
    ],
  );
});

test('a count stands for the products that were one when it was made, and late sales of any of them join', async () => {
  const [shop, first, second, third] = await openShelves([5], [6], [7]);
  const offline = await openTestShop({ deviceCode: 'B2', clock: shop.clock });
  await copyRows(shop, offline);
  await offline.sell([{ product: first }]);
  await merge(shop, first, second);
  await count(shop, second, 9);
  await merge(shop, second, third);
  await offline.sell([{ product: first, qtyMilli: 2000 }]);
  await exchangeRows(shop, offline);
  for (const device of [shop, offline]) assert.equal(await stockOf(device, third.id), 14_000);
  assert.deepEqual(
    (await historyOf(shop, third)).slice(0, 3).map(({ changeMilli }) => changeMilli),
    [-2000, -1000, -1000],
  );
});

test('the pace takes in merged products’ sales, less what came back', async () => {
  const [shop, kept, gone] = await openShelves([50], [50]);
  for (const product of [kept, gone, gone]) await shop.sell([{ product, qtyMilli: 5000 }]);
  const back = returnMoves({
    id: 'line',
    productId: gone.id,
    qtyMilli: 1000,
    damaged: true,
    refId: 'return',
  });
  await shop.store.write((tx) => saveMoves(tx, back, shop.clock.now()));
  await merge(shop, gone, kept);
  shop.clock.advance(7 * DAY_MS);
  assert.equal((await shop.use(createReordering).paceOf(kept.id)).soldMilli, 14_000);
  assert.equal(await stockOf(shop, kept.id), 85_000);
});

test('stock and cost are the same in whatever order the rows arrive', () => {
  const ids = ['a', 'b', 'c'];
  const stamp = { updatedAt: 1, updatedBy: 'B2' };
  const anyMove = fc.record({
    productId: fc.constantFrom(...ids),
    createdAt: fc.nat(12),
    deltaMilli: fc.integer({ min: 1, max: 9000 }),
    valuePaise: fc.nat(90_000),
    kind: fc.constantFrom('purchase', 'purchase', 'sale', 'sale', 'cost', 'count', 'merge'),
  });
  function rowOf({ kind, ...move }, at) {
    const pair = { goneId: move.productId, keptId: ids[(ids.indexOf(move.productId) + 1) % 3] };
    if (kind === 'merge')
      return ['merges', { ...mergeOf('products', pair, move.createdAt), ...stamp, updatedAt: at }];
    const fields = {
      sale: { deltaMilli: -move.deltaMilli, valuePaise: null },
      cost: { deltaMilli: 0 },
      count: { reason: 'correction', countedMilli: move.deltaMilli },
    };
    return ['stockMoves', { ...move, ...stamp, id: `move-${at}`, reason: kind, ...fields[kind] }];
  }
  const starts = ids.flatMap((id, at) => [
    ['products', { id, ...stamp, name: id, costPaise: 1000 * (at + 1) }],
    ['stockMoves', { id, ...stamp, productId: id, reason: 'opening', deltaMilli: 4000, createdAt: 5 }],
  ]);
  async function stockAfter(batches) {
    const { store } = await openTestShop();
    for (const rows of batches) {
      await store.write(async (tx) => {
        for (const [table, row] of rows) await tx.merge(table, [row]);
      });
    }
    return readStock(store, ids);
  }
  const arrivals = fc
    .array(anyMove, { minLength: 8, maxLength: 16 })
    .map((moves) => [...starts, ...moves.map(rowOf)])
    .chain((rows) => fc.tuple(fc.constant(rows), fc.shuffledSubarray(rows, { minLength: rows.length })));
  const agree = async ([rows, shuffled]) =>
    assert.deepEqual(await stockAfter(shuffled.map((row) => [row])), await stockAfter([rows]));
  return fc.assert(fc.asyncProperty(arrivals, agree), { seed: 6, numRuns: 25 });
});

test('a count, purchase or order made with the clock a year ahead does no lasting harm', async () => {
  const [shop, oil] = await openShelves([10, 100]);
  shop.clock.advance(YEAR_MS);
  await count(shop, oil, 8);
  const purchase = await correct(shop, await buy(shop, [[oil, 3, 130]]), [{ qtyMilli: 2000 }]);
  await sendOrder(shop, [[oil, 5]]);
  shop.clock.advance(60_000 - YEAR_MS);
  await shop.sell([{ product: oil }]);
  const { stockMilli, costPaise } = await shownProduct(shop, oil.id);
  assert.deepEqual([stockMilli, costPaise], [9000, 10_600]);
  await count(shop, oil, 7);
  await shop.store.write(followCorrections);
  assert.equal((await shop.store.row('purchases', purchase.id)).day, '2027-01-06');
  await buy(shop, [[oil, 5]]);
  assert.deepEqual([await stockOf(shop, oil.id), await shop.use(createOrders).list()], [12_000, []]);
  assert.ok((await historyOf(shop, oil)).every(({ createdAt }) => createdAt < shop.clock.now() + 1000));
});

test('sales that the released app pushed a year ahead, after such a count, get their own dates back', async () => {
  const [shop, oil] = await openShelves([10]);
  const startMs = shop.clock.now();
  const aheadMs = startMs + YEAR_MS;
  const soldAt = [3, 2, 1].map((days) => startMs + days * DAY_MS);
  const released = [
    {
      ...countMove({ id: 'count', countedMilli: 8000, expectedMilli: 10_000 }),
      createdAt: aheadMs,
      updatedAt: aheadMs,
    },
    ...soldAt.map((updatedAt, at) => ({
      id: `sale-${at}`,
      reason: 'sale',
      deltaMilli: -1000,
      createdAt: aheadMs + 1,
      updatedAt,
    })),
  ];
  await shop.store.write((tx) =>
    tx.merge(
      'stockMoves',
      released.map((move) => ({ ...move, productId: oil.id, updatedBy: 'A1' })),
    ),
  );
  shop.clock.advance(7 * DAY_MS);
  const { createdAt } = await shop.sell([{ product: oil }]);
  assert.equal(await stockOf(shop, oil.id), 4000);
  assert.deepEqual(
    (await historyOf(shop, oil)).map((move) => move.createdAt),
    [createdAt, ...soldAt, soldAt[2] - 1, startMs],
  );
  assert.equal((await shop.use(createReordering).paceOf(oil.id)).soldMilli, 4000);
});

test('a clock that falls back to 2010 changes no earlier date, and its sales still count', async () => {
  const [shop, oil] = await openShelves([10]);
  await count(shop, oil, 8);
  const before = await historyOf(shop, oil);
  shop.clock.set('2010-01-01');
  await shop.use(createAdjustments).adjust({ productId: oil.id, deltaMilli: -1000, reason: 'damage' });
  assert.deepEqual([await stockOf(shop, oil.id), (await historyOf(shop, oil)).slice(1)], [7000, before]);
});

test('losses are damage and shortage at the cost of their day, and a miscount put right is none', async () => {
  const [shop, oil, ghee, unknown] = await openShelves([10, 100], [10, 500], [10]);
  await shop.use(createAdjustments).adjust({ productId: oil.id, deltaMilli: -2000, reason: 'damage' });
  for (const [product, quantity] of [
    [oil, 5],
    [ghee, 1],
    [ghee, 10],
    [unknown, 9],
  ])
    await count(shop, product, quantity);
  await buy(shop, [[oil, 5, 200]]);
  assert.deepEqual(await readStockLosses(shop.store, { from: '2027-01-06', to: '2027-01-06' }), {
    damagePaise: 20_000,
    shortagePaise: 30_000,
    unknownCount: 1,
  });
});
