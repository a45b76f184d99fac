import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shownProduct, stockOf } from '../../../test/support/stockShop.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { createDelivery } from './delivery.js';
import { createOrders } from './orders.js';
import { createProducts } from '../products/products.js';

async function openStoreroom() {
  const shop = await openTestShop();
  const [oil, salt] = await shop.addProducts([
    { name: 'Oil', salePricePaise: 17_000, mrpPaise: 17_500, costPaise: 15_000, stockMilli: 2000 },
    { name: 'Salt', salePricePaise: 2600, stockMilli: -1000 },
  ]);
  return { shop, oil, salt, delivery: shop.use(createDelivery), orders: shop.use(createOrders) };
}

test('a delivery saves its stock and new prices once, as one group', async () => {
  const { shop, oil, salt, delivery } = await openStoreroom();
  await delivery.setLine({
    productId: oil.id,
    qtyMilli: 12_000,
    prices: { costPaise: 15_500, mrpPaise: 18_000 },
  });
  await Promise.all([delivery.addOne(salt.id), delivery.addOne(salt.id)]);
  assert.equal(await stockOf(shop, oil.id), 2000);
  await shop.store.write((tx) => tx.run('DELETE FROM outbox'));

  assert.deepEqual(await Promise.all([delivery.receive(), delivery.receive()]), [2, 0]);
  const { stockMilli, costPaise, mrpPaise, salePricePaise } = await shownProduct(shop, oil.id);
  assert.deepEqual([stockMilli, costPaise, mrpPaise, salePricePaise], [14_000, 15_500, 18_000, 17_000]);
  assert.equal(await stockOf(shop, salt.id), 1000);
  assert.deepEqual(await shop.store.all('SELECT count(*) AS rows FROM outbox GROUP BY groupId'), [
    { rows: 3 },
  ]);
});

test('a new MRP below the sale price is refused', async () => {
  const { oil, delivery } = await openStoreroom();
  const line = { productId: oil.id, qtyMilli: 1000, prices: { mrpPaise: 16_000 } };
  await assert.rejects(delivery.setLine(line), { key: 'products.aboveMrp', field: 'salePricePaise' });
});

test('an order is received as a delivery, which closes it', async () => {
  const { shop, oil, salt, delivery, orders } = await openStoreroom();
  const { id } = await orders.start([
    { productId: oil.id, qtyMilli: 6000 },
    { productId: salt.id, qtyMilli: null },
  ]);
  await orders.setSupplier(id, { supplier: 'Gupta Traders', phone: null });
  await delivery.startFromOrder((await orders.list())[0]);
  assert.equal(await delivery.receive(), 1);
  assert.deepEqual([await stockOf(shop, oil.id), await orders.list()], [8000, []]);
  assert.equal((await shop.store.rows('stockMoves', "WHERE reason = 'purchase'"))[0].note, 'Gupta Traders');
});

test('an order never replaces a delivery that is half entered', async () => {
  const { oil, salt, delivery, orders } = await openStoreroom();
  await delivery.addOne(salt.id);
  const order = await orders.start([{ productId: oil.id, qtyMilli: 6000 }]);
  await assert.rejects(delivery.startFromOrder(order), { key: 'stock.delivery.anotherOpen' });
  assert.equal((await delivery.draft()).lines[0].productId, salt.id);
});

test('an untracked product starts from what arrived, and a deleted one is left out', async () => {
  const { shop, oil, salt, delivery } = await openStoreroom();
  await shop.use(createProducts).update(oil.id, { stockMilli: null });
  await delivery.setLine({ productId: oil.id, qtyMilli: 5000 });
  await delivery.addOne(salt.id);
  await shop.use(createProducts).remove(salt.id);
  assert.equal(await delivery.receive(), 1);
  const { tracked, stockMilli } = await shownProduct(shop, oil.id);
  assert.deepEqual([tracked, stockMilli], [true, 5000]);
});

test('a draft whose only product was deleted does not block the next delivery', async () => {
  const { shop, oil, salt, delivery, orders } = await openStoreroom();
  await delivery.addOne(salt.id);
  await shop.use(createProducts).remove(salt.id);
  await delivery.startFromOrder(await orders.start([{ productId: oil.id, qtyMilli: 6000 }]));
  assert.equal(await delivery.receive(), 1);
});
