import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openTestShop } from '../../../test/support/testShop.js';
import { readCustomerFile } from '../../core/imports/customerFile.js';
import { readProductFile } from '../../core/imports/productFile.js';
import { countMove } from '../../core/stock/moves.js';
import { createCatalogue } from '../products/catalogue.js';
import { saveMoves } from '../stock/stockMoves.js';
import { createCustomerImport } from './customerImport.js';
import { createProductImport } from './productImport.js';
import { readCatalogue, readCustomers } from './records.js';

const GST_SHOP = { gstRegistered: true, gstin: '27AAPFU0939F1ZV' };
const ITEMS = 'Name,Barcode,Price,Stock,Category\nSugar,111,48,10,Staples\nSalt,,20,5,staples';
const DUES = 'Name,Phone,Balance\nSunita,9876543210,300\nImran,,-50';

const importProducts = async (shop, text, ...more) =>
  shop.use(createProductImport).run(await readProductFile(Buffer.from(text), 'items.csv'), ...more);
const importCustomers = async (shop, text, choices) =>
  shop.use(createCustomerImport).run(await readCustomerFile(Buffer.from(text), 'dues.csv'), choices);

const live = (shop) => readCatalogue(shop.store);
const shelf = async (shop) => (await live(shop)).map((one) => [one.name, one.salePricePaise, one.stockMilli]);
const named = async (shop, name) => (await live(shop)).find((product) => product.name === name);
const khata = async (shop) =>
  (await readCustomers(shop.store)).filter((one) => !one.deleted).map((one) => [one.name, one.balancePaise]);
const edit = (shop, patch) => shop.store.write((tx) => tx.save('products', [patch]));

async function copyRows(from, to) {
  for (const table of ['categories', 'products', 'stockMoves', 'customers', 'ledgerEntries']) {
    const rows = await from.store.rows(table);
    await to.store.write((tx) => tx.merge(table, rows));
  }
}

test('importing again doubles nothing, undoes no sale and queues nothing', async () => {
  const shop = await openTestShop();
  assert.deepEqual((await importProducts(shop, ITEMS)).counts, { added: 2, changed: 0, unchanged: 0 });
  await shop.sell([{ product: await named(shop, 'Sugar'), qtyMilli: 3000 }]);
  const outbox = await shop.store.all('SELECT * FROM outbox');

  assert.deepEqual((await importProducts(shop, ITEMS)).counts, { added: 0, changed: 0, unchanged: 2 });
  assert.deepEqual(await shelf(shop), [
    ['Salt', 2000, 5000],
    ['Sugar', 4800, 7000],
  ]);
  assert.deepEqual(await shop.store.all('SELECT * FROM outbox'), outbox);
  assert.equal((await shop.store.rows('categories')).length, 1);

  await importProducts(shop, ITEMS, { recount: true });
  assert.equal((await named(shop, 'Sugar')).stockMilli, 10000);
});

test('a barcode matches before a name, and a missing column or blank cell changes nothing', async () => {
  const shop = await openTestShop();
  await shop.addProduct({
    name: 'Sugar',
    barcode: '8901000000019',
    salePricePaise: 4800,
    costPaise: 4000,
    brand: 'Madhur',
  });
  const done = await importProducts(shop, 'Name,Barcode,Price,Cost\nSugar,,44,\nSugar 1kg,8901000000019,50,');
  assert.deepEqual(done.counts, { added: 1, changed: 1, unchanged: 0 });
  const { salePricePaise, costPaise, brand } = await named(shop, 'Sugar 1kg');
  assert.deepEqual([salePricePaise, costPaise, brand], [5000, 4000, 'Madhur']);

  const stockOnly = await importProducts(shop, 'Name,Stock\nsugar,4\nTea,9', { recount: true });
  assert.deepEqual((await shelf(shop))[0], ['Sugar', 4400, 4000]);
  assert.equal(stockOnly.errors[0].key, 'imports.row.missingPrice');
});

test('a list of MRPs prices new products, and leaves the prices of the others', async () => {
  const shop = await openTestShop();
  await importProducts(shop, ITEMS);
  await importProducts(shop, 'Name,MRP\nSalt,25\nTea,90');
  assert.deepEqual(
    (await live(shop)).map((product) => product.salePricePaise),
    [2000, 4800, 9000],
  );
});

test('a row that fits two products, or is priced above the MRP, changes nothing', async () => {
  const shop = await openTestShop();
  await shop.addProducts([
    { name: 'Soap', barcode: '1', salePricePaise: 1000 },
    { name: 'Soap', barcode: '2', salePricePaise: 1000 },
    { name: 'Tea', salePricePaise: 1000, mrpPaise: 1200 },
  ]);
  const done = await importProducts(shop, 'Name,Price\nSoap,15\nTea,15');
  assert.deepEqual(
    done.errors.map(({ key }) => key),
    ['products.aboveMrp'],
  );
  assert.deepEqual(
    done.questions.map(({ candidates }) => candidates.length),
    [2],
  );
  assert.ok((await live(shop)).every((product) => product.salePricePaise === 1000));
});

test('a renamed product is found again, and a deleted one comes back with fresh stock', async () => {
  const shop = await openTestShop();
  await importProducts(shop, ITEMS);
  const sugar = await named(shop, 'Sugar');
  await shop.sell([{ product: sugar, qtyMilli: 3000 }]);
  await edit(shop, { id: sugar.id, deleted: true });
  await edit(shop, { id: (await named(shop, 'Salt')).id, name: 'Namak' });
  await importProducts(shop, ITEMS);
  assert.deepEqual(await shelf(shop), [
    ['Namak', 2000, 5000],
    ['Sugar', 4800, 10000],
  ]);
});

test('a shop that charges GST is asked for the missing rates', async () => {
  const shop = await openTestShop({ shop: GST_SHOP });
  const text = 'Name,Price,Cost,GST\nPen,150,118,\nRice,60,50,0';
  await assert.rejects(importProducts(shop, text), { key: 'imports.rateNeeded' });
  await importProducts(shop, text, { gstRateBp: 1800, costIncludesGst: true });
  assert.deepEqual(
    (await live(shop)).map((product) => [product.gstRateBp, product.costPaise]),
    [
      [1800, 10000],
      [0, 5000],
    ],
  );
  assert.equal((await importProducts(shop, 'Name,Price\nPen,160')).counts.changed, 1);
});

test('a product that arrives between the preview and the import is not doubled', async () => {
  const shop = await openTestShop();
  const reading = await readProductFile(Buffer.from(ITEMS), 'items.csv');
  const importer = shop.use(createProductImport);
  assert.equal((await importer.preview(reading)).counts.added, 2);
  const [, done] = await Promise.all([
    shop.addProduct({ name: 'Salt', salePricePaise: 1 }),
    importer.run(reading),
  ]);
  assert.deepEqual(done.counts, { added: 1, changed: 1, unchanged: 0 });
});

test('a failure part of the way through leaves nothing behind', async () => {
  const shop = await openTestShop();
  const fail = () => assert.fail('disk full');
  await assert.rejects(importProducts(shop, ITEMS, {}, { onProgress: fail }), /disk full/);
  assert.deepEqual(await shelf(shop), []);
});

test('dues open a khata once, also for a customer who came in without any', async () => {
  const shop = await openTestShop();
  await importCustomers(shop, 'Name,Phone\nSunita,9876543210\nImran,');
  const first = await importCustomers(shop, DUES);
  assert.deepEqual([first.counts.changed, first.duesPaise, first.advancePaise], [2, 30000, 5000]);

  const again = await importCustomers(shop, 'Name,Phone,Balance\nSunita,9876543210,900\nimran,9000000001,70');
  assert.deepEqual([again.counts.changed, again.duesPaise, again.balancesLeftOut], [1, 0, 2]);
  assert.deepEqual(await khata(shop), [
    ['Imran', -5000],
    ['Sunita', 30000],
  ]);
});

test('dues for a khata that already has lines are asked about', async () => {
  const shop = await openTestShop();
  const { id: customerId } = await shop.addCustomer({ name: 'Imran' });
  const product = await shop.addProduct({ name: 'Tea', salePricePaise: 1000 });
  await shop.sell([{ product }], { customerId, payment: { mode: 'credit' } });
  const { questions } = await importCustomers(shop, 'Name,Balance\nImran,200');
  assert.deepEqual(await khata(shop), [['Imran', 1000]]);
  await importCustomers(shop, 'Name,Balance\nImran,200', { answers: { [questions[0].id]: 'add' } });
  assert.deepEqual(await khata(shop), [['Imran', 21000]]);
});

test('another name with a saved phone is a question, and never takes that khata or phone', async () => {
  const shop = await openTestShop();
  await importCustomers(shop, 'Name,Phone,Balance\nSunita,9876543210,300');
  const text = 'Name,Phone,Balance\nRavi,9876543210,80';
  const { questions } = await importCustomers(shop, text);
  assert.deepEqual(await khata(shop), [['Sunita', 30000]]);
  const done = await importCustomers(shop, text, { answers: { [questions[0].id]: 'new' } });
  assert.deepEqual(done.codesLeftOut, [2]);
  assert.deepEqual((await importCustomers(shop, text)).counts, { added: 0, changed: 0, unchanged: 1 });
  assert.deepEqual(await khata(shop), [
    ['Ravi', 8000],
    ['Sunita', 30000],
  ]);
});

test('an undo puts products back, but for those edited or first sold since', async () => {
  const shop = await openTestShop();
  const importer = shop.use(createProductImport);
  await importProducts(shop, ITEMS);
  const sugar = await named(shop, 'Sugar');
  const text = `Name,Barcode,Price,Cost,Stock,Category,Also sold as
Sugar,8901000000019,55,40,25,Sweet,Bag = 50
Salt,,25,,,,
Tea,,90,70,4,Drinks,
Jam,,70,,2,,`;
  await importProducts(shop, text, { recount: true }, { fileName: 'second.csv' });
  assert.partialDeepStrictEqual(await importer.last(), { fileName: 'second.csv', count: 4 });
  await shop.sell([{ product: await named(shop, 'Sugar') }, { product: await named(shop, 'Jam') }]);
  await edit(shop, { id: (await named(shop, 'Salt')).id, salePricePaise: 2200 });

  assert.deepEqual(await importer.undo(), { undone: 2, kept: ['Salt', 'Jam'] });
  assert.deepEqual(await shelf(shop), [
    ['Jam', 7000, 1000],
    ['Salt', 2200, 5000],
    ['Sugar', 4800, 9000],
  ]);
  const details = ({ barcodes, packs, costPaise, category }) => ({ barcodes, packs, costPaise, category });
  assert.deepEqual(details(await named(shop, 'Sugar')), details(sugar));
  assert.equal(await importer.last(), null);

  await importProducts(shop, text);
  assert.deepEqual(
    [(await named(shop, 'Tea')).stockMilli, (await named(shop, 'Sugar')).packs.length],
    [4000, 1],
  );
});

test('an undo takes out the dues that came in, and they can come in again', async () => {
  const shop = await openTestShop();
  await shop.addCustomer({ name: 'Sunita' });
  await importCustomers(shop, DUES);
  assert.deepEqual(await shop.use(createCustomerImport).undo(), { undone: 2, kept: [] });
  assert.deepEqual(await khata(shop), [['Sunita', 0]]);
  await importCustomers(shop, DUES);
  assert.deepEqual(await khata(shop), [
    ['Imran', -5000],
    ['Sunita', 30000],
  ]);
});

test('columns, choices and box sizes are remembered for the same headings, but a recount is not', async () => {
  const shop = await openTestShop({ shop: GST_SHOP });
  const importer = shop.use(createProductImport);
  const fileAt = (price) => Buffer.from(`Item,Counter,Cost,GST,Stock (boxes)\nSurf,${price},118,18,2`);
  const { table, columns } = (await importer.open(fileAt(150), 'list.csv')).reading;
  const reading = importer.readRows(table, { ...columns, price: 1 });
  const [{ id }] = (await importer.preview(reading)).questions;
  await importer.run(reading, { costIncludesGst: true, recount: true, answers: { [id]: 6000 } });

  const later = await importer.open(fileAt(160), 'later.csv');
  assert.deepEqual(later.choices, { costIncludesGst: true, answers: { [id]: 6000 } });
  const { items } = await importer.run(later.reading, later.choices);
  assert.deepEqual(items[0].patch, { salePricePaise: 16000 });
  assert.partialDeepStrictEqual(await named(shop, 'Surf'), { costPaise: 10000, stockMilli: 12000 });
  assert.deepEqual((await importer.open(Buffer.from(ITEMS), 'other.csv')).choices, {});
});

test('two devices that import one file offline end with one list, and keep what happened between', async () => {
  const phone = await openTestShop({ deviceCode: 'A1' });
  const laptop = await openTestShop({ deviceCode: 'A2' });
  await importProducts(phone, ITEMS);
  await importCustomers(phone, DUES);
  await phone.sell([{ product: await named(phone, 'Sugar'), qtyMilli: 1000 }]);
  const productId = (await named(phone, 'Salt')).id;
  const count = countMove({ id: 'count', productId, countedMilli: 2000, expectedMilli: 5000 });
  await phone.store.write((tx) => saveMoves(tx, [count], phone.clock.now()));

  laptop.clock.advance(3_600_000);
  await importProducts(laptop, ITEMS);
  await importCustomers(laptop, DUES);
  await copyRows(phone, laptop);
  await copyRows(laptop, phone);

  for (const device of [phone, laptop]) {
    assert.deepEqual(await shelf(device), [
      ['Salt', 2000, 2000],
      ['Sugar', 4800, 9000],
    ]);
    assert.deepEqual(await khata(device), [
      ['Imran', -5000],
      ['Sunita', 30000],
    ]);
  }
});

test('a deleted customer whose dues keep them in the khata is not added again', async () => {
  const shop = await openTestShop();
  await importCustomers(shop, DUES);
  const customers = await readCustomers(shop.store);
  await shop.store.write((tx) =>
    tx.save(
      'customers',
      customers.map(({ id }) => ({ id, deleted: true })),
    ),
  );
  assert.deepEqual((await importCustomers(shop, DUES)).counts, { added: 0, changed: 0, unchanged: 2 });
});

test('a previewed product is found only once it is imported, and a file with no choices recalls none', async () => {
  const shop = await openTestShop();
  const importer = createProductImport({ ...shop, whenIdle: async () => {} });
  const found = () =>
    shop
      .use(createCatalogue)
      .search('chini')
      .map(({ name }) => name);
  const { reading, choices } = await importer.open(Buffer.from(ITEMS), 'items.csv');
  await importer.preview(reading, choices);
  await shop.use(createCatalogue).settled();
  assert.deepEqual(found(), []);
  await importer.run(reading, choices);
  assert.deepEqual(found(), ['Sugar']);
  assert.equal((await importer.open(Buffer.from(ITEMS), 'items.csv')).isRemembered, undefined);
});
