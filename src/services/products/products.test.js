import assert from 'node:assert/strict';
import { test } from 'node:test';
import { exchangeRows, shownProduct, stockOf } from '../../../test/support/stockShop.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { newProduct } from '../../core/products/product.js';
import { sampleProducts } from '../../core/products/sampleProducts.js';
import { createBillCorrections } from '../bills/billCorrections.js';
import { createCatalogue } from './catalogue.js';
import { createBulkChanges } from './bulkChanges.js';
import { createCategories } from './categories.js';
import { savePrices } from './prices.js';
import { createProductMerges } from './productMerges.js';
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
  assert.partialDeepStrictEqual(await shop.use(createBillCorrections).get(bill.id), bill);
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

const scanned = async (shop, code) =>
  (await shop.use(createCatalogue).readCode(code)).map(({ product, pack }) => pack?.name ?? product.name);

test('codes and packs given on two devices all stay, and so does a barcode that an old app sends later', async () => {
  const shop = await openTestShop();
  const products = shop.use(createProducts);
  const released = newProduct({ ...SUGAR, id: 'sugar', barcode: 'FIRST', updatedAt: 1, updatedBy: 'C3' }, 1);
  await shop.store.write((tx) => tx.merge('products', [released]));
  const product = await shownProduct(shop, 'sugar');
  const other = await openTestShop({ deviceCode: 'B2', clock: shop.clock });
  await exchangeRows(shop, other);

  await other
    .use(createProducts)
    .update(product.id, { packs: [{ name: 'Bag', factorMilli: 25_000, barcodes: ['BAG'] }] });
  await other.use(createProducts).addCode(product.id, ']d201089010308652751727013110AB12');
  await exchangeRows(shop, other);
  // This form was opened before those arrived.
  await products.update(
    product.id,
    { moreBarcodes: ['HERE'], packs: [{ name: 'Box', factorMilli: 5000 }] },
    product,
  );
  await shop.store.write((tx) =>
    tx.merge('products', [
      { ...released, barcode: 'OLD', updatedAt: released.updatedAt + 99, updatedBy: 'C3' },
    ]),
  );
  await exchangeRows(shop, other);

  for (const device of [shop, other]) {
    const { barcodes, packs } = await shownProduct(device, product.id);
    assert.deepEqual([...barcodes].sort(), ['8901030865275', 'HERE', 'OLD']);
    assert.deepEqual(
      packs.map(({ name, salePricePaise }) => [name, salePricePaise]),
      [
        ['Box', 24000],
        ['Bag', 120000],
      ],
    );
    assert.deepEqual(await scanned(device, 'bag'), ['Bag']);
  }
});

test('a code can move from the product to its pack, and goes with the pack', async () => {
  const { shop, products, product } = await openShopWith({
    barcode: 'ONE',
    moreBarcodes: ['TWO'],
    mrpPaise: 5000,
  });
  const box = { name: 'Box', factorMilli: 10_000, barcodes: ['TWO'] };
  await assert.rejects(products.update(product.id, { packs: [box] }), { key: 'products.barcodeTwice' });
  const moved = { barcode: null, moreBarcodes: [] };
  await assert.rejects(products.update(product.id, { ...moved, packs: [{ ...box, ownPricePaise: 50001 }] }), {
    key: 'products.packs.aboveMrp',
  });
  await products.update(product.id, { ...moved, packs: [box] });
  assert.deepEqual([await scanned(shop, 'ONE'), await scanned(shop, 'TWO')], [[], ['Box']]);
  await products.update(product.id, { packs: [] });
  assert.deepEqual(await scanned(shop, 'TWO'), []);
});

async function openWithOldStock() {
  const opened = await openShopWith({ mrpPaise: 5000, stockMilli: 3000 });
  const { shop, products, product } = opened;
  shop.clock.advance(1000);
  const newPrices = { id: product.id, salePricePaise: 5500, mrpPaise: 5500, keepsOldPrice: true };
  await shop.store.write((tx) => savePrices(tx, [newPrices], { nowMs: shop.clock.now() }));
  const renewed = await products.update(product.id, { stockMilli: 13_000 });
  const oldLeft = async () => (await shownProduct(shop, product.id)).oldPrice?.leftMilli;
  return { ...opened, renewed, oldLeft };
}

test('the old price goes when its stock is sold, and is back if that bill is cancelled', async () => {
  const { shop, products, product, renewed, oldLeft } = await openWithOldStock();
  assert.deepEqual(renewed.oldPrice, { mrpPaise: 5000, salePricePaise: 4800, leftMilli: 3000 });
  await shop.sell([{ product: renewed, qtyMilli: 4000 }]);
  await shop.sell([{ product, qtyMilli: 1000 }]);
  assert.equal(await oldLeft(), 2000);
  const pair = { id: 'pair', name: 'Pair', factorMilli: 2000, salePricePaise: 9600, mrpPaise: 10000 };
  const bill = await shop.sell([{ product, pack: pair }]);
  assert.equal(await oldLeft(), undefined);
  await shop.use(createBillCorrections).cancel(bill.id);
  assert.equal(await oldLeft(), 2000);
  assert.equal((await products.update(product.id, { oldPrice: null })).oldPrice, null);
});

test('once the shelf has been empty, new stock does not bring the old price back', async () => {
  const { shop, products, renewed, oldLeft } = await openWithOldStock();
  await shop.sell([{ product: renewed, qtyMilli: 13_000 }]);
  await products.update(renewed.id, { stockMilli: 20_000 });
  assert.equal(await oldLeft(), undefined);
});

test('kg cannot become g once there are moves, and a typed cost is a move', async () => {
  const { shop, products, product } = await openShopWith({ unit: 'kg', stockMilli: 7250, costPaise: 4000 });
  await assert.rejects(products.update(product.id, { unit: 'g' }), {
    key: 'products.unitIsFixed.kg',
  });
  const unused = await products.add({ name: 'Kesar', salePricePaise: 100, unit: 'kg' });
  assert.equal((await products.update(unused.id, { unit: 'g' })).unit, 'g');

  assert.equal((await products.update(product.id, { costPaise: 4200 })).costPaise, 4200);
  assert.deepEqual(
    (await shop.store.rows('stockMoves', "WHERE reason = 'cost'")).map((move) => move.valuePaise),
    [4200],
  );
});

test('merged products join their stock, codes and packs, also those that arrive later, and part again', async () => {
  const box = (code) => ({ name: 'Box', factorMilli: 6000, barcodes: [code] });
  const { shop, products, product } = await openShopWith({
    barcode: 'KEPT',
    stockMilli: 10_000,
    packs: [box('BOX1')],
  });
  const twin = await products.add({
    name: 'Cheeni',
    salePricePaise: 4700,
    barcode: 'TWIN',
    stockMilli: 5000,
    packs: [box('BOX2')],
  });
  const other = await openTestShop({ deviceCode: 'B2', clock: shop.clock });
  await exchangeRows(shop, other);

  await shop.use(createProductMerges).merge({ goneId: twin.id, keptId: product.id });
  await other.sell([{ product: twin, qtyMilli: 2000 }]);
  await other.use(createProducts).addCode(twin.id, 'LATE');
  await exchangeRows(shop, other);
  for (const device of [shop, other]) {
    const { id, stockMilli, salesCount, barcodes, packs } = await shownProduct(device, twin.id);
    assert.deepEqual(
      [id, stockMilli, salesCount, [...barcodes].sort()],
      [product.id, 13_000, 1, ['KEPT', 'LATE', 'TWIN']],
    );
    assert.deepEqual(
      packs.map((pack) => pack.barcodes),
      [['BOX1', 'BOX2']],
    );
    assert.deepEqual(
      [device.use(createCatalogue).all().length, await scanned(device, 'TWIN')],
      [1, ['Sugar 1kg']],
    );
  }

  await products.update(product.id, { moreBarcodes: ['LATE'] });
  assert.deepEqual(await scanned(shop, 'TWIN'), []);
  await shop.use(createProductMerges).undo(twin.id);
  assert.deepEqual(
    [await stockOf(shop, product.id), await stockOf(shop, twin.id), await scanned(shop, 'LATE')],
    [10_000, 3000, ['Cheeni']],
  );

  const loose = await products.add({ name: 'Sugar', salePricePaise: 4400, unit: 'kg' });
  await assert.rejects(shop.use(createProductMerges).merge({ goneId: loose.id, keptId: product.id }), {
    key: 'products.merge.otherUnit',
  });
});

test('a twin outlives a merge into one that another device deleted, but not a deletion after the merge', async () => {
  const { shop, products, product } = await openShopWith({ stockMilli: 10_000 });
  const twin = await products.add({ name: 'Cheeni', salePricePaise: 4700, stockMilli: 5000 });
  const third = await products.add({ name: 'Shakkar', salePricePaise: 4700, stockMilli: 1000 });
  const other = await openTestShop({ deviceCode: 'B2', clock: shop.clock });
  async function expectOnSale(expected) {
    await exchangeRows(shop, other);
    for (const catalogue of [shop.use(createCatalogue), other.use(createCatalogue)]) {
      await catalogue.settled();
      assert.deepEqual(
        catalogue
          .all()
          .map(({ name, stockMilli }) => `${name} ${stockMilli}`)
          .sort(),
        expected,
      );
    }
  }
  await expectOnSale(['Cheeni 5000', 'Shakkar 1000', 'Sugar 1kg 10000']);

  await shop.use(createProductMerges).merge({ goneId: twin.id, keptId: product.id });
  await other.use(createProducts).remove(product.id);
  await expectOnSale(['Cheeni 5000', 'Shakkar 1000']);

  await shop.use(createProductMerges).merge({ goneId: third.id, keptId: twin.id });
  await products.remove(twin.id);
  await expectOnSale([]);
});

test('a category is renamed, merged and deleted, and each can be undone', async () => {
  const { shop, products, product } = await openShopWith({ category: 'Staples' });
  const categories = shop.use(createCategories);
  const catalogue = shop.use(createCatalogue);
  const filed = () => catalogue.settled().then(() => catalogue.all().map(({ category }) => category));
  await categories.rename({ id: product.categoryId, name: 'Staples' }, 'Ration');
  assert.equal((await products.add({ ...SUGAR, category: 'ration' })).categoryId, product.categoryId);
  const later = await products.add({ ...SUGAR, category: 'Staples' });
  assert.deepEqual(await filed(), ['Ration', 'Ration', 'Staples']);

  const part = await categories.merge(later.categoryId, product.categoryId);
  assert.deepEqual(await filed(), ['Ration', 'Ration', 'Ration']);
  const restore = await categories.remove(product.categoryId);
  assert.deepEqual([await filed(), catalogue.categories()], [[null, null, null], []]);
  await restore();
  await part();
  assert.deepEqual(await filed(), ['Ration', 'Ration', 'Staples']);
});

test('a change to many prices passes over any that it would take above the MRP, and can be undone', async () => {
  const { shop, products } = await openShopWith({ mrpPaise: 4900 });
  await products.add({ name: 'Tea', salePricePaise: 12550 });
  const jam = await products.add({ name: 'Jam', salePricePaise: 7000 });
  const catalogue = shop.use(createCatalogue);
  const prices = () => catalogue.all().map(({ salePricePaise }) => salePricePaise);
  const change = { field: 'salePricePaise', direction: 1, by: 'percent', step: 500, wholeRupees: true };
  const { count, undo } = await shop.use(createBulkChanges).apply(
    catalogue.all().map(({ id }) => id),
    change,
  );
  assert.deepEqual([count, prices()], [2, [4800, 13200, 7400]]);
  await products.update(jam.id, { salePricePaise: 7500 });
  await undo();
  assert.deepEqual(prices(), [4800, 12550, 7500]);
});
