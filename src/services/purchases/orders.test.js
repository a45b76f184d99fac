import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buy, copyRows, exchangeRows, sendOrder } from '../../../test/support/stockShop.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { createAdjustments } from '../stock/adjustments.js';
import { createReordering } from '../stock/reordering.js';
import { createDelivery } from './delivery.js';
import { createOrders } from './orders.js';
import { createSuppliers } from './suppliers.js';

async function openStoreroom() {
  const shop = await openTestShop();
  const low = { salePricePaise: 2600, stockMilli: 1000, lowStockMilli: 5000 };
  const [salt, sugar, tea] = await shop.addProducts(
    ['Salt', 'Sugar', 'Tea'].map((name) => ({ name, ...low })),
  );
  async function onOrder(device = shop) {
    const totals = await device.use(createOrders).onOrder();
    return [salt, sugar].map(({ id }) => (totals.get(id) ?? 0) / 1000);
  }
  return {
    shop,
    salt,
    sugar,
    tea,
    onOrder,
    orders: shop.use(createOrders),
    delivery: shop.use(createDelivery),
  };
}

test('of 24 salt and 50 sugar, 10 salt come: 14 salt and the sugar stay on order until it is closed', async () => {
  const { shop, salt, sugar, onOrder, orders, delivery } = await openStoreroom();
  const { id } = await sendOrder(shop, [
    [salt, 24],
    [sugar, 50],
  ]);
  await delivery.startFromOrder(id);
  await delivery.removeLine(sugar.id);
  await buy(shop, [[salt, 10]]);
  assert.deepEqual(await onOrder(), [14, 50]);
  await delivery.startFromOrder(id);
  assert.deepEqual(
    (await delivery.draft()).lines.map(({ qtyMilli }) => qtyMilli),
    [14_000, 50_000],
  );
  await orders.close(id);
  assert.deepEqual([await onOrder(), await orders.list()], [[0, 0], []]);
});

test('goods fill the oldest order by whichever screen they come, and any extra fills no later one', async () => {
  const { shop, salt, onOrder, orders } = await openStoreroom();
  await sendOrder(shop, [[salt, 30]]);
  shop.clock.advance(1000);
  const newer = await sendOrder(shop, [[salt, 20]]);
  await buy(shop, [[salt, 35]]);
  assert.deepEqual([await onOrder(), (await orders.list()).map(({ id }) => id)], [[15, 0], [newer.id]]);
  await shop.use(createAdjustments).adjust({ productId: salt.id, deltaMilli: 99_000, reason: 'purchase' });
  assert.deepEqual(await onOrder(), [0, 0]);
  await sendOrder(shop, [[salt, 6]]);
  assert.deepEqual(await onOrder(), [6, 0]);
});

test('goods received from an order fill that one, and closing an order keeps what it took', async () => {
  const { shop, salt, onOrder, orders, delivery } = await openStoreroom();
  const older = await sendOrder(shop, [[salt, 30]]);
  const newer = await sendOrder(shop, [[salt, 20]]);
  await delivery.startFromOrder(newer.id);
  await buy(shop, [[salt, 5]]);
  await buy(shop, [[salt, 10]]);
  await orders.close(older.id);
  assert.deepEqual(await onOrder(), [15, 0]);
});

test('an order sent from the phone is on the PC, and edits of different lines on each are both kept', async () => {
  const { shop, salt, sugar, onOrder, orders } = await openStoreroom();
  const { id } = await sendOrder(shop, [
    [salt, 24],
    [sugar, 50],
  ]);
  const pc = await openTestShop({ deviceCode: 'B2' });
  await copyRows(shop, pc);
  const offered = (await pc.use(createReordering).lowStockItems()).filter(
    ({ orderMilli }) => orderMilli !== 0,
  );
  assert.deepEqual(
    offered.map(({ product }) => product.name),
    ['Tea'],
  );
  await orders.setQuantity(id, salt.id, 12_000);
  await pc.use(createOrders).setQuantity(id, sugar.id, 25_000);
  await exchangeRows(shop, pc);
  assert.deepEqual(
    [await onOrder(), await onOrder(pc)],
    [
      [12, 25],
      [12, 25],
    ],
  );
});

test('an order with a supplier is not on order until it is sent, and only an untouched draft is replaced', async () => {
  const { shop, salt, onOrder, orders } = await openStoreroom();
  const start = async () => (await orders.start({ lines: [{ productId: salt.id, qtyMilli: 6000 }] })).id;
  await start();
  const named = await start();
  await orders.setSupplier(named, (await shop.use(createSuppliers).add({ name: 'Gupta' })).id);
  const newest = await start();
  assert.deepEqual(
    (await orders.list()).map(({ id }) => id),
    [newest, named],
  );
  assert.deepEqual(await onOrder(), [0, 0]);
  await orders.markSent(named);
  assert.deepEqual(await onOrder(), [6, 0]);
});

test('receiving an order again takes in its changes, and keeps what was typed for the rest', async () => {
  const { shop, salt, sugar, tea, orders, delivery } = await openStoreroom();
  const { id } = await sendOrder(shop, [
    [salt, 24],
    [sugar, 50],
  ]);
  const shown = async () =>
    (await delivery.draft()).lines.map((line) => [line.product.name, line.qtyMilli, line.exactRatePaise]);
  await delivery.startFromOrder(id);
  await delivery.setLine({ productId: salt.id, qtyMilli: 20_000, exactRatePaise: 2000 });
  await orders.removeLine(id, sugar.id);
  await orders.addLine(id, tea.id);
  await orders.setQuantity(id, tea.id, 5000);
  await delivery.startFromOrder(id);
  assert.deepEqual(await shown(), [
    ['Salt', 20_000, 2000],
    ['Tea', 5000, null],
  ]);
  await orders.setQuantity(id, salt.id, 36_000);
  await delivery.resume();
  assert.deepEqual((await shown())[0], ['Salt', 36_000, 2000]);
});

test('an order replaces a delivery that was only looked at, and never one that is half entered', async () => {
  const { shop, salt, sugar, delivery } = await openStoreroom();
  const { id } = await sendOrder(shop, [[sugar, 6]]);
  await delivery.startFromOrder(id);
  await delivery.startFromOrder((await sendOrder(shop, [[salt, 6]])).id);
  await delivery.addScanned(salt.id);
  await assert.rejects(delivery.startFromOrder(id), { key: 'stock.delivery.anotherOpen' });
});

test('the released app’s open orders become synced ones with their supplier, and its drafts stay drafts', async () => {
  const { shop, salt, sugar, onOrder, orders } = await openStoreroom();
  const released = (id, product, fields) => ({
    id,
    createdAt: shop.clock.now(),
    supplier: null,
    phone: null,
    lines: [{ productId: product.id, qtyMilli: 24_000 }],
    untouched: false,
    ...fields,
  });
  await shop.store.write((tx) =>
    tx.setLocal('openOrders', [
      released('draft', sugar, { draft: true }),
      released('sent', salt, { draft: false, supplier: 'Gupta', phone: '+919876543210' }),
    ]),
  );
  assert.deepEqual(
    (await orders.list()).map(({ id, supplier }) => [id, supplier?.phone]),
    [
      ['draft', undefined],
      ['sent', '+919876543210'],
    ],
  );
  const pc = await openTestShop({ deviceCode: 'B2' });
  await copyRows(shop, pc);
  assert.deepEqual(await onOrder(pc), [24, 0]);
});
