import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openNodeDatabase } from '../../../test/support/nodeDatabase.js';
import { copyRows, exchangeRows, stockOf } from '../../../test/support/stockShop.js';
import { createTestClock, openTestShop } from '../../../test/support/testShop.js';
import { openingMove } from '../../core/stock/moves.js';
import { createDelivery } from '../purchases/delivery.js';
import { createShelfCount } from './shelfCount.js';
import { createStockHistory } from './stockHistory.js';
import { saveMoves } from './stockMoves.js';

const RICE = { name: 'Rice', salePricePaise: 6000, costPaise: 5000, stockMilli: 10_000 };
const MINUTE = 60_000;

async function openTwoDevices(otherClock) {
  const here = await openTestShop();
  const there = await openTestShop({ deviceCode: 'B2', clock: otherClock ?? here.clock });
  const product = await here.addProduct(RICE);
  await exchangeRows(here, there);
  here.clock.advance(MINUTE);
  return { here, there, product, count: here.use(createShelfCount) };
}

const differences = async (count) =>
  (await count.lines()).map((line) => [line.expectedMilli, line.differenceMilli, line.valuePaise]);

test('with 10 in stock, 2 sold offline and then 8 counted here, both devices end at 8', async () => {
  const { here, there, product, count } = await openTwoDevices();
  await there.sell([{ product, qtyMilli: 2000 }]);
  here.clock.advance(MINUTE);
  await count.record(product.id, 8000);
  await count.apply();
  await exchangeRows(here, there);
  assert.deepEqual([await stockOf(here, product.id), await stockOf(there, product.id)], [8000, 8000]);
  const { entries } = await here.use(createStockHistory).latest(product.id);
  assert.deepEqual(
    entries.map(({ reason, changeMilli, afterMilli }) => [reason, changeMilli, afterMilli]),
    [
      ['correction', 0, 8000],
      ['sale', -2000, 8000],
      ['opening', 10_000, 10_000],
    ],
  );
});

test('a count holds from the moment the item was counted, while the shop keeps selling', async () => {
  const { here, product, count } = await openTwoDevices();
  await count.record(product.id, 7000);
  await here.sell([{ product }]);
  assert.deepEqual(await differences(count), [[10_000, -3000, -15_000]]);
  assert.equal(await stockOf(here, product.id), 9000);
  here.clock.advance(MINUTE);
  assert.deepEqual(await Promise.all([count.apply(), count.apply()]), [1, 0]);
  assert.equal(await stockOf(here, product.id), 6000);
});

test('a sale during a count is not swallowed when another clock is hours ahead', async () => {
  const { here, there, product, count } = await openTwoDevices(createTestClock('2027-01-06T15:00:00+05:30'));
  await there.sell([{ product }]);
  await copyRows(there, here);
  await count.record(product.id, 9000);
  await here.sell([{ product }]);
  await count.apply();
  assert.equal(await stockOf(here, product.id), 8000);
});

test('an earlier sale that arrives before the review explains the difference', async () => {
  const { here, there, product, count } = await openTwoDevices();
  await there.sell([{ product, qtyMilli: 2000 }]);
  here.clock.advance(MINUTE);
  await count.record(product.id, 8000);
  assert.deepEqual(await differences(count), [[10_000, -2000, -10_000]]);
  await copyRows(there, here);
  assert.deepEqual(await differences(count), [[8000, 0, 0]]);
});

test('of two devices that count one shelf, the later count holds, whichever is applied first', async () => {
  const { here, there, product, count } = await openTwoDevices();
  await count.record(product.id, 7000);
  here.clock.advance(MINUTE);
  await there.use(createShelfCount).record(product.id, 6000);
  await there.use(createShelfCount).apply();
  await exchangeRows(here, there);
  await count.apply();
  await exchangeRows(here, there);
  assert.deepEqual([await stockOf(here, product.id), await stockOf(there, product.id)], [6000, 6000]);
});

test('counting an untracked product tracks the sales that follow', async () => {
  const shop = await openTestShop();
  const product = await shop.addProduct({ name: 'Pen', salePricePaise: 1000 });
  await shop.use(createShelfCount).record(product.id, 5000);
  await shop.sell([{ product }]);
  await shop.use(createShelfCount).apply();
  assert.equal(await stockOf(shop, product.id), 4000);
});

test('dropping the count of an untracked product untracks it again, unless it was received since', async () => {
  const shop = await openTestShop();
  const [tea, copy, pen, rice] = await shop.addProducts([
    ...['Tea', 'Photocopy', 'Pen'].map((name) => ({ name, salePricePaise: 1000 })),
    RICE,
  ]);
  const count = shop.use(createShelfCount);
  const tracked = () =>
    Promise.all([tea, copy, pen, rice].map(async ({ id }) => (await shop.store.row('products', id)).tracked));
  for (const { id } of [tea, copy, copy, pen, rice]) await count.record(id, 5000);
  await shop.sell([{ product: copy }]);
  await shop.use(createDelivery).addScanned(pen.id);
  await shop.use(createDelivery).receive();

  await count.forget(tea.id);
  assert.deepEqual([await tracked(), (await count.lines()).length], [[false, true, true, true], 3]);
  await count.discard();
  assert.deepEqual([await tracked(), (await count.lines()).length], [[false, false, true, true], 0]);
});

test('an unfinished count survives a restart, and a discarded one changes nothing', async () => {
  const database = openNodeDatabase();
  const before = await openTestShop({ database });
  const product = await before.addProduct({ ...RICE, costPaise: null });
  await before.use(createShelfCount).record(product.id, 3000);

  const after = await openTestShop({ database });
  const count = after.use(createShelfCount);
  assert.deepEqual(await differences(count), [[10_000, -7000, null]]);
  await count.discard();
  assert.deepEqual([await count.lines(), await stockOf(after, product.id)], [[], 10_000]);
});

test('opening stock that another device writes again later is not added to a count', async () => {
  const { here, there, product, count } = await openTwoDevices();
  await count.record(product.id, 7000);
  await count.apply();
  here.clock.advance(MINUTE);
  await there.store.write((tx) => saveMoves(tx, [openingMove(product.id, 10_000)], here.clock.now()));
  await exchangeRows(here, there);
  for (const device of [here, there]) {
    const { entries } = await device.use(createStockHistory).latest(product.id);
    assert.deepEqual(
      entries.map(({ changeMilli, afterMilli }) => [changeMilli, afterMilli]),
      [
        [-3000, 7000],
        [10_000, 10_000],
      ],
    );
  }
});
