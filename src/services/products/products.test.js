import assert from 'node:assert/strict';
import { test } from 'node:test';
import { exchangeRows, shownProduct, stockOf } from '../../../test/support/stockShop.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { sampleProducts } from '../../core/products/sampleProducts.js';
import { createBills } from '../billing/bills.js';
import { createCatalogue } from './catalogue.js';
import { createProducts } from './products.js';
import { createSampleCatalogue } from './sampleCatalogue.js';

const SUGAR = { name: 'Sugar 1kg', salePricePaise: 4800, gstRateBp: 500 };

async function openShopWith(fields, options) {
  const shop = await openTestShop(options);
  const products = shop.use(createProducts);
  return { shop, products, product: await products.add({ ...SUGAR, ...fields }) };
}

test('a new product gets its category and its opening stock', async () => {
  const { shop, products, product } = await openShopWith({ category: 'Staples', stockMilli: 12_500 });
  assert.deepEqual([product.category, product.stockMilli, product.tracked], ['Staples', 12_500, true]);
  assert.equal((await shop.store.rows('stockMoves'))[0].reason, 'opening');
  const salt = await products.add({ name: 'Salt', salePricePaise: 2600, category: 'STAPLES' });
  assert.deepEqual([salt.categoryId, salt.category, salt.tracked], [product.categoryId, 'Staples', false]);
});

test("a price edit never undoes another device's sale", async () => {
  const { shop, products, product } = await openShopWith({ stockMilli: 10_000 });
  const other = await openTestShop({ deviceCode: 'B2', clock: shop.clock });
  await exchangeRows(shop, other);
  await other.sell([{ product, qtyMilli: 2000 }]);
  shop.clock.advance(60_000);
  await products.update(product.id, { salePricePaise: 5000 });
  await exchangeRows(shop, other);
  for (const device of [shop, other]) {
    const { stockMilli, salePricePaise } = await shownProduct(device, product.id);
    assert.deepEqual([stockMilli, salePricePaise], [8000, 5000]);
  }
});

test('a higher GST rate is refused when it takes the price above the MRP', async () => {
  const { products, product } = await openShopWith(
    { salePricePaise: 10_000, priceIncludesGst: false, mrpPaise: 10_500 },
    { shop: { gstRegistered: true } },
  );
  await assert.rejects(products.update(product.id, { gstRateBp: 1800 }), { key: 'products.aboveMrp' });
});

test('selling 0.1 kg ten times from 1 kg leaves exactly 0', async () => {
  const { shop, product } = await openShopWith({ unit: 'kg', stockMilli: 1000 });
  for (let sale = 0; sale < 10; sale++) await shop.sell([{ product, qtyMilli: 100 }]);
  assert.equal(await stockOf(shop, product.id), 0);
});

test('an untracked product makes no moves, and starts again from the stock that it is given', async () => {
  const { shop, products, product } = await openShopWith({ stockMilli: 10_000 });
  await products.update(product.id, { stockMilli: null });
  await shop.sell([{ product, qtyMilli: 4000 }]);
  assert.equal((await shop.store.rows('stockMoves')).length, 1);
  assert.equal((await products.update(product.id, { stockMilli: 6000 })).stockMilli, 6000);
});

test('a barcode in use names its product, also with a leading zero, until that is deleted', async () => {
  const { products, product } = await openShopWith({ barcode: '012345678905' });
  const salt = { name: 'Salt', salePricePaise: 2600, barcode: '0012345678905' };
  await assert.rejects(products.add(salt), {
    key: 'products.barcodeTaken',
    values: { name: 'Sugar 1kg', code: '0012345678905' },
    field: 'barcode',
  });
  await products.update(product.id, { barcode: '012345678905' });
  await products.remove(product.id);
  assert.equal((await products.add(salt)).name, 'Salt');
});

test('a price above the MRP is refused, counting GST that is added on top', async () => {
  const { products, product } = await openShopWith({ mrpPaise: 5000 }, { shop: { gstRegistered: true } });
  await assert.rejects(products.update(product.id, { priceIncludesGst: false }), {
    key: 'products.aboveMrp',
    values: { price: '₹50.40', mrp: '₹50', neededMrpPaise: 5040 },
  });
  assert.equal((await products.update(product.id, { salePricePaise: 5000 })).salePricePaise, 5000);
});

test('deleting a product leaves its old bills whole', async () => {
  const { shop, products, product } = await openShopWith({ stockMilli: 5000 });
  const bill = await shop.sell([{ product }]);
  assert.equal(await products.remove(product.id), undefined);
  assert.deepEqual(await shop.use(createBills).get(bill.id), bill);
});

test("the samples go without the shop's own products, and come back with their first stock", async () => {
  const { shop, product } = await openShopWith({});
  const samples = shop.use(createSampleCatalogue);
  const catalogue = shop.use(createCatalogue);
  await samples.add(sampleProducts('hi'));
  const sugar = await shownProduct(shop, 'sample-1');
  assert.deepEqual([catalogue.all().length, sugar.name, sugar.category], [31, 'चीनी 1kg', 'राशन']);
  await shop.sell([{ product: sugar }]);

  await samples.remove();
  await catalogue.settled();
  assert.deepEqual([await samples.isPresent(), catalogue.all().map(({ id }) => id)], [false, [product.id]]);

  await samples.add(sampleProducts('en'));
  assert.deepEqual([await samples.isPresent(), await stockOf(shop, sugar.id)], [true, 40_000]);
});
