import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateCatalogue } from '../../../test/support/generatedCatalogue.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { createCatalogue } from './catalogue.js';

const names = (products) => products.map(({ name }) => name);
const edit = (shop, table, patch) => shop.store.write((tx) => tx.save(table, [patch]));

async function openBigShop() {
  const shop = await openTestShop();
  const generated = generateCatalogue(2000).map(({ name, salePricePaise }) => ({ name, salePricePaise }));
  const products = await shop.addProducts([
    ...generated,
    { name: 'Zebra Pen', salePricePaise: 1000, barcode: '049000028911' },
    { name: 'Yak Cheese', salePricePaise: 1000 },
  ]);
  return { shop, products };
}

// A catalogue that reads from the database only as often as `allow` has let it.
function openPaced({ store }) {
  const waiting = [];
  let allowed = 0;
  const first = (...query) =>
    allowed-- > 0
      ? store.first(...query)
      : new Promise((go) => waiting.push(() => go(store.first(...query))));
  async function allow(reads) {
    allowed = reads - waiting.length;
    waiting.splice(0).forEach((go) => go());
    await new Promise((resolve) => setImmediate(resolve));
  }
  return { catalogue: createCatalogue({ store: { ...store, first } }), allow };
}

const scanned = async (catalogue, code) => (await catalogue.readCode(code)).map(({ product }) => product);

test('best sellers can be sold before the rest has loaded', async () => {
  const { shop, products } = await openBigShop();
  await shop.sell([{ product: products.at(-1) }]);
  const { catalogue, allow } = openPaced(shop);
  await allow(1);
  assert.deepEqual(catalogue.state.get(), { loaded: false, count: 40, error: null });
  assert.deepEqual(names(catalogue.mostSold(2)), ['Yak Cheese', products[0].name]);
  await allow(Infinity);
  assert.deepEqual(catalogue.state.get(), { loaded: true, count: 2002, error: null });
});

test('only the first page is read until the app is idle, and it can be searched', async () => {
  const { shop, products } = await openBigShop();
  const idle = Promise.withResolvers();
  const catalogue = createCatalogue({ store: shop.store, whenIdle: () => idle.promise });
  await catalogue.started();
  await new Promise((resolve) => setImmediate(resolve));
  assert.deepEqual([catalogue.all().length, catalogue.search(products[0].name)[0].id], [40, products[0].id]);
  idle.resolve();
  await catalogue.settled();
  assert.equal(catalogue.all().length, 2002);
});

test('what is searched for while loading jumps the queue', async () => {
  const { catalogue, allow } = openPaced((await openBigShop()).shop);
  assert.deepEqual(catalogue.search('zeb'), []);
  await allow(3);
  assert.deepEqual([names(catalogue.search('zeb')), catalogue.state.get().loaded], [['Zebra Pen'], false]);
});

test('a barcode is known before its product has loaded', async () => {
  const { catalogue, allow } = openPaced((await openBigShop()).shop);
  const scanning = scanned(catalogue, '0049000028911');
  await allow(2);
  assert.deepEqual([names(await scanning), catalogue.state.get().loaded], [['Zebra Pen'], false]);
});

test('changes made while loading are not undone by it', async () => {
  const { shop, products } = await openBigShop();
  const { catalogue, allow } = openPaced(shop);
  await allow(2);
  await edit(shop, 'products', { id: products[0].id, deleted: true });
  await edit(shop, 'products', { id: products.at(-2).id, deleted: true });
  await edit(shop, 'products', { id: products.at(-1).id, name: 'Camel Milk' });
  await allow(Infinity);
  assert.deepEqual([catalogue.all().length, catalogue.get(products[0].id)], [2000, undefined]);
  assert.deepEqual(
    ['zebra pen', 'yak', 'camel'].map((text) => names(catalogue.search(text))),
    [[], [], ['Camel Milk']],
  );
});

test('an empty shop shows the first of a long list before the last is read', async () => {
  const shop = await openTestShop();
  const { catalogue, allow } = openPaced(shop);
  await allow(1);
  await shop.addProducts(generateCatalogue(1000).map(({ name }) => ({ name, salePricePaise: 100 })));
  await allow(1);
  assert.equal(catalogue.state.get().count, 400);
});

test('a sale changes stock and order, and leaves other products as the same objects', async () => {
  const shop = await openTestShop();
  const catalogue = shop.use(createCatalogue);
  const [tata, other] = await shop.addProducts([
    { name: 'Tata Salt', salePricePaise: 2800 },
    { name: 'Catch Salt', salePricePaise: 3000, stockMilli: 5000 },
  ]);
  await catalogue.settled();
  const before = catalogue.get(tata.id);
  assert.partialDeepStrictEqual(before, {
    name: 'Tata Salt',
    tracked: false,
    category: null,
    stockMilli: 0,
    salesCount: 0,
    oldPrice: null,
  });

  await shop.sell([{ product: other, qtyMilli: 2000 }]);
  await catalogue.settled();
  assert.equal(catalogue.get(tata.id), before);
  assert.equal(catalogue.search('namak')[0].stockMilli, 3000);
  assert.deepEqual(names(catalogue.mostSold(5)), ['Catch Salt', 'Tata Salt']);
});

test('a new barcode and a renamed category take effect', async () => {
  const shop = await openTestShop();
  const catalogue = shop.use(createCatalogue);
  await edit(shop, 'categories', { id: 'c', name: 'Drinks', deleted: false });
  const { id } = await shop.addProduct({
    name: 'Fizz',
    salePricePaise: 2000,
    barcode: 'ab12',
    categoryId: 'c',
  });
  await catalogue.settled();
  await edit(shop, 'categories', { id: 'c', name: 'Chilled' });
  await catalogue.settled();
  assert.deepEqual(catalogue.categories(), [{ id: 'c', name: 'Chilled', count: 1 }]);
  assert.deepEqual(names(catalogue.search('chilled')), ['Fizz']);

  await edit(shop, 'products', { id, barcode: 'CD34', categoryId: null });
  assert.deepEqual(
    [await scanned(catalogue, 'AB12'), names(await scanned(catalogue, 'cd34'))],
    [[], ['Fizz']],
  );
  assert.deepEqual([catalogue.categories(), catalogue.mostSold(5, 'c')], [[], []]);
});

test('a failed read shows in the state, and is tried again', async () => {
  const shop = await openTestShop();
  await shop.addProduct({ name: 'Sugar', salePricePaise: 4800 });
  let isBroken = true;
  const first = (...query) => (isBroken ? Promise.reject(new Error('disk')) : shop.store.first(...query));
  const catalogue = createCatalogue({ store: { ...shop.store, first } });
  await assert.rejects(catalogue.settled(), /disk/);
  assert.equal(catalogue.state.get().error.message, 'disk');
  isBroken = false;
  await catalogue.settled();
  assert.deepEqual(catalogue.state.get(), { loaded: true, count: 1, error: null });
});
