import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FIXED_RULES, makeYear, orderAsSuggested, tuneFixed } from '../../../bench/support/orderingYear.js';
import { buy, sendOrder } from '../../../test/support/stockShop.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { DAY_MS } from '../../core/calendar/businessDay.js';
import { createBillCorrections } from '../bills/billCorrections.js';
import { createOrders } from '../purchases/orders.js';
import { createSuppliers } from '../purchases/suppliers.js';
import { createReordering } from './reordering.js';
import { createStockValue } from './stockValue.js';

const item = (name, stock, level, more) => ({
  name,
  salePricePaise: 1000,
  stockMilli: stock * 1000,
  lowStockMilli: level == null ? null : level * 1000,
  ...more,
});

async function sellDaily(shop, days, sales) {
  for (let day = 0; day < days; day++) {
    await shop.sell(sales.map(([product, qty]) => ({ product, qtyMilli: qty * 1000 })));
    shop.clock.advance(DAY_MS);
  }
}

const summary = async (shop) =>
  (await shop.use(createReordering).lowStockItems()).map((line) => [
    line.product.name,
    line.daysLeft,
    line.orderMilli,
  ]);

test('the list is by urgency, with days left and an order for two weeks', async () => {
  const shop = await openTestShop();
  const [slow, fast, gone] = await shop.addProducts([
    item('Slow', 19, 5),
    item('Fast', 80, 20),
    item('Gone', 28, 4),
    item('Unsold', 1, 3),
    item('Plenty', 50, 3),
    item('No level', 0, null),
  ]);
  await sellDaily(shop, 14, [
    [slow, 1],
    [fast, 5],
    [gone, 2],
  ]);
  assert.deepEqual(await summary(shop), [
    ['Gone', 0, 35_000],
    ['Fast', 2, 80_000],
    ['Slow', 5, 14_000],
    ['Unsold', null, null],
  ]);
});

test('a list that was read before follows a new sale, and forgets sales as they grow old', async () => {
  const shop = await openTestShop();
  const [rice] = await shop.addProducts([item('Rice', 30, 30)]);
  await sellDaily(shop, 10, [[rice, 1]]);
  assert.deepEqual(await summary(shop), [['Rice', 20, 24_000]]);
  await shop.sell([{ product: rice, qtyMilli: 10_000 }]);
  assert.deepEqual(await summary(shop), [['Rice', 5, 48_000]]);
  shop.clock.advance(42 * DAY_MS);
  assert.deepEqual(await summary(shop), [['Rice', null, null]]);
});

test('under a week of history, or under three sales, gives no guess', async () => {
  const shop = await openTestShop();
  const [busy, rare] = await shop.addProducts([item('Busy', 14, 10), item('Rare', 4, 5)]);
  await shop.sell([{ product: rare }]);
  await shop.sell([{ product: rare }]);
  await sellDaily(shop, 6, [[busy, 1]]);
  assert.deepEqual(await summary(shop), [
    ['Rare', null, null],
    ['Busy', null, null],
  ]);
  await sellDaily(shop, 1, [[busy, 1]]);
  assert.deepEqual(await summary(shop), [
    ['Busy', 7, 17_000],
    ['Rare', null, null],
  ]);
});

test('cancelled sales, old sales and days with an empty shelf leave the pace alone', async () => {
  const shop = await openTestShop();
  const product = await shop.addProduct(item('Tea', 1016, 2));
  await shop.sell([{ product, qtyMilli: 1_000_000 }]);
  shop.clock.set('2027-03-01T00:00:00+05:30');
  await shop.use(createBillCorrections).cancel((await shop.sell([{ product, qtyMilli: 9000 }])).id);
  await sellDaily(shop, 8, [[product, 2]]);
  shop.clock.set('2027-03-30T10:00:00+05:30');
  assert.deepEqual(await shop.use(createReordering).paceOf(product.id), {
    soldMilli: 16_000,
    saleCount: 8,
    days: 7,
    levelMilli: 16_000,
  });
});

test('a level of one week is suggested where there is none, and what is on order is shown', async () => {
  const shop = await openTestShop();
  const [milk] = await shop.addProducts([item('Milk', 40, null), item('New', 5, null)]);
  await sellDaily(shop, 10, [[milk, 2.5]]);
  const reordering = shop.use(createReordering);
  const { suggestions, unknownCount } = await reordering.missingLevels();
  assert.deepEqual([suggestions.map(({ levelMilli }) => levelMilli), unknownCount], [[18_000], 1]);

  await reordering.acceptLevels(suggestions);
  await sendOrder(shop, [[milk, 30]]);
  const [line] = await reordering.lowStockItems();
  assert.deepEqual([line.product.name, line.onOrderMilli], ['Milk', 30_000]);
});

test('a supplier’s order has their goods in whole packs, and more of them the longer they take', async () => {
  const shop = await openTestShop();
  const suppliers = shop.use(createSuppliers);
  const [gupta, other] = [
    await suppliers.add({ name: 'Gupta', leadDays: 1 }),
    await suppliers.add({ name: 'Other' }),
  ];
  const [soap, tea, rice] = await shop.addProducts([
    item('Soap', 0, 10),
    item('Tea', 0, 2),
    item('Rice', 0, 9),
  ]);
  const pack = { name: 'box', factorMilli: 12_000 };
  await buy(
    shop,
    [
      [soap, 4, 96, { pack }],
      [tea, 30, 8],
    ],
    { supplierId: gupta.id },
  );
  await buy(shop, [[rice, 12, 8]], { supplierId: other.id });
  await sellDaily(shop, 10, [
    [soap, 4],
    [tea, 1],
    [rice, 1],
  ]);
  const ordered = async () =>
    (await shop.use(createReordering).startOrderFor(gupta.id)).lines.map((line) => [
      line.productId,
      line.qtyMilli,
    ]);

  assert.deepEqual(await ordered(), [[soap.id, 60_000]]);
  await suppliers.update(gupta.id, { leadDays: 10 });
  // The tea is not low, but won't last until the order after this one comes.
  assert.deepEqual(await ordered(), [
    [soap.id, 120_000],
    [tea.id, 12_000],
  ]);

  const orders = shop.use(createOrders);
  await orders.markSent((await orders.list())[0].id);
  assert.deepEqual(await ordered(), []);
});

test('goods that will run out before their supplier can come are listed, whatever their level, until ordered', async () => {
  const shop = await openTestShop();
  const suppliers = shop.use(createSuppliers);
  const [slow, quick] = [
    await suppliers.add({ name: 'Slow', leadDays: 6 }),
    await suppliers.add({ name: 'Quick', leadDays: 1 }),
  ];
  const goods = await shop.addProducts([
    item('Atta', 0, 2),
    item('Dal', 0, null),
    item('Tea', 0, 2),
    item('Milk', 0, 2),
  ]);
  const [atta, dal, tea, milk] = goods;
  await buy(
    shop,
    [
      [atta, 30, 8],
      [dal, 26, 8],
      [tea, 40, 8],
    ],
    { supplierId: slow.id },
  );
  await buy(shop, [[milk, 30, 8]], { supplierId: quick.id });
  await sellDaily(
    shop,
    10,
    goods.map((product) => [product, 2]),
  );
  assert.deepEqual(
    (await summary(shop)).map(([name, days]) => [name, days]),
    [
      ['Dal', 3],
      ['Atta', 5],
    ],
  );
  await shop.use(createOrders).markSent((await shop.use(createReordering).startOrderFor(slow.id)).id);
  assert.deepEqual(await summary(shop), []);
});

test('how long a supplier takes is learned from their deliveries', async () => {
  const shop = await openTestShop();
  const { id: supplierId } = await shop.use(createSuppliers).add({ name: 'Gupta' });
  const soap = await shop.addProduct(item('Soap', 0, 100));
  for (const days of [4, 6]) {
    await sendOrder(shop, [[soap, 10]], supplierId);
    shop.clock.advance(days * DAY_MS);
    await buy(shop, [[soap, 10, 8]], { supplierId });
  }
  const [{ supply, orderMilli }] = await shop.use(createReordering).lowStockItems();
  assert.deepEqual(
    [supply.supplier.name, Math.round(supply.supplier.timing.leadDays), orderMilli],
    ['Gupta', 5, 10_000],
  );
});

test('over a year, ordering as suggested halves the days out of stock of levels in proportion to pace', async () => {
  const year = makeYear(1, 18);
  const suggested = await orderAsSuggested(year);
  const fixed = tuneFixed(year, FIXED_RULES.byPace, suggested.meanStock);
  assert.ok(suggested.daysOut <= fixed.daysOut / 2, `${suggested.daysOut} days against ${fixed.daysOut}`);
});

test('stock is valued at cost, and is idle after 60 days with no sale that stood', async () => {
  const shop = await openTestShop();
  const [selling, stale] = await shop.addProducts([
    item('Selling', 11, null, { costPaise: 1000 }),
    item('Stale', 3.5, null, { costPaise: 20_000 }),
    item('No cost', 7, null),
    item('Oversold', -4, null, { costPaise: 9900 }),
  ]);
  const { createdAt } = await shop.sell([{ product: stale }]);
  shop.clock.advance(59 * DAY_MS);
  await shop.sell([{ product: selling }]);
  await shop.use(createBillCorrections).cancel((await shop.sell([{ product: stale }])).id);
  await shop.addProduct(item('Just in', 1, null, { costPaise: 500 }));
  assert.deepEqual((await shop.use(createStockValue).read()).idle.lines, []);

  shop.clock.advance(DAY_MS);
  const { all, idle } = await shop.use(createStockValue).read();
  assert.deepEqual(all, { valuePaise: 60_500, unknownCount: 1, count: 4 });
  assert.deepEqual(
    idle.lines.map((line) => [line.product.name, line.valuePaise, line.lastSaleAt]),
    [
      ['Stale', 50_000, createdAt],
      ['No cost', null, null],
    ],
  );
});
