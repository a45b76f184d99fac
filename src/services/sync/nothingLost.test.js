import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { networks, onCalls, startStandInServer } from '../../../test/fakes/standInServer.js';
import { openNodeDatabase } from '../../../test/support/nodeDatabase.js';
import { buy, stockOf } from '../../../test/support/stockShop.js';
import { openSyncedDevice } from '../../../test/support/syncedDevice.js';
import { openSyncedShop } from '../../../test/support/syncedShops.js';
import { createLetterhead } from '../printing/letterhead.js';
import { createCatalogue } from '../products/catalogue.js';
import { createProducts } from '../products/products.js';
import { createReturns } from '../returns/returns.js';
import { joinAccount, openLocalShop } from '../session/localShops.js';
import { createShopChoices } from '../shop/shopChoices.js';
import { createShopProfile } from '../shop/shopProfile.js';
import { mergeRecords, undoMerge } from './merges.js';

async function openTwoDevices(t) {
  const shop = await openSyncedShop(t);
  const other = await shop.addDevice();
  await other.sync();
  other.clock.advance(1000);
  const devices = [shop.device, other];
  async function syncBoth() {
    for (const device of [...devices, shop.device]) assert.equal(await device.sync(), null);
    return devices.map((device) => device.shop.store);
  }
  return { ...shop, other, syncBoth };
}

test('offline edits to different fields both last, and an edit revives nothing', async (t) => {
  const { device, other, sugar, syncBoth } = await openTwoDevices(t);
  const edit = ({ shop }, fields) =>
    shop.store.write((tx) => tx.save('products', [{ id: sugar.id, ...fields }]));
  await edit(device, { salePricePaise: 5200, deleted: true });
  await edit(other, { lowStockMilli: 3000 });
  const { id } = await device.shop.use(createShopProfile).save({ upiId: 'ganesh@upi' });
  await other.shop.use(createShopProfile).save({ footer: 'Come again' });
  for (const store of await syncBoth()) {
    assert.partialDeepStrictEqual(await store.row('products', sugar.id), {
      salePricePaise: 5200,
      lowStockMilli: 3000,
      deleted: true,
    });
    assert.partialDeepStrictEqual(await store.row('shops', id), {
      upiId: 'ganesh@upi',
      footer: 'Come again',
    });
  }
});

test('two devices that merge in opposite directions agree, and one undoing parts the two', async (t) => {
  const { device, other, syncBoth } = await openTwoDevices(t);
  const merge = ({ shop }, goneId, keptId) =>
    shop.store.write((tx) => mergeRecords(tx, 'customers', { goneId, keptId }, shop.clock.now()));
  const merged = (store) => store.all('SELECT id, keptId FROM mergedRecords');
  await merge(device, 'a', 'b');
  await merge(other, 'b', 'a');
  for (const store of await syncBoth()) assert.deepEqual(await merged(store), [{ id: 'b', keptId: 'a' }]);
  await device.shop.store.write((tx) => undoMerge(tx, 'b'));
  for (const store of await syncBoth()) assert.deepEqual(await merged(store), []);
});

test('after a restore, long bills go again a slice at a time, and count as pending until all have gone', async (t) => {
  const { device } = await openSyncedShop(t);
  const { store, addProducts, sell } = device.shop;
  const products = await addProducts(
    Array.from({ length: 70 }, (_, at) => ({ name: `Item ${at}`, salePricePaise: 100, stockMilli: 1000 })),
  );
  for (let bill = 0; bill < 40; bill += 1) await sell(products.map((product) => ({ product })));
  await device.sync();

  const sent = [];
  const restored = onCalls('/sync/pull', networks.refuse(409, 'server_restored'), 1);
  device.network = async (request, deliver) => {
    const { lines } = await store.first("SELECT count(*) AS lines FROM outbox WHERE tableName = 'billLines'");
    if (lines > 0) sent.push([lines, await device.pending()]);
    return restored(request, deliver);
  };
  assert.equal(await device.sync(), null);
  assert.deepEqual(sent, [
    [1050, 2],
    [1050, 2],
    [700, 2],
  ]);
  assert.equal(await device.pending(), 0);
});

test('a change too large for one push goes in slices, and so do many long purchases', async (t) => {
  const { device, other } = await openTwoDevices(t);
  const { shop } = device;
  const products = await shop.addProducts(
    Array.from({ length: 5001 }, (_, at) => ({ name: `Item ${at}`, salePricePaise: 900 })),
  );
  const lines = products.slice(0, 40).map((product) => [product, 1, 5]);
  const purchase = await shop.store.row('purchases', (await buy(shop, lines)).id);
  const pulled = Array.from({ length: 200 }, (_, at) => ({ ...purchase, id: `p${at}`, firstId: `p${at}` }));
  await shop.store.write((tx) => tx.merge('purchases', pulled));

  // A lower limit than the server's own, so that a small shop reaches it.
  device.network = (request, deliver) =>
    request.payload?.length > 2_000_000 ? networks.refuse(413)() : deliver(request);
  assert.deepEqual([await device.sync(), await device.pending()], [null, 0]);
  await other.sync();
  const counts = await other.shop.store.first(
    'SELECT count(*) AS products, (SELECT count(*) FROM purchases) AS purchases FROM products',
  );
  assert.deepEqual(counts, { products: 5002, purchases: 201 });
});

test('goods taken back before their product has arrived go back into stock', async (t) => {
  const { device, other } = await openTwoDevices(t);
  const product = await device.shop.addProduct({ name: 'Soap', salePricePaise: 3000, stockMilli: 5000 });
  const bill = await device.shop.sell([{ product }]);
  await device.sync();
  // An edit moves the product to a later page than its bill.
  await device.shop.use(createProducts).update(product.id, { name: 'Neem soap' });
  await device.sync();

  let pulls = 0;
  other.network = (request, deliver) =>
    ++pulls > 1
      ? networks.dropRequest()
      : deliver({ ...request, url: request.url.replace(/limit=\d+/, 'limit=1') });
  await other.sync();
  assert.equal(await other.shop.store.row('products', product.id), null);
  const items = [{ lineId: bill.lines[0].id, qtyMilli: 1000 }];
  await other.shop.use(createReturns).save({ billId: bill.id, items });

  other.network = networks.perfect;
  await other.sync();
  assert.equal(await stockOf(other.shop, product.id), 5000);
});

for (const withSettings of [false, true]) {
  const what = withSettings ? 'all of a device’s storage, and it syncs' : 'a database, even offline';
  test(`no bill number repeats after putting back an older copy of ${what}`, async (t) => {
    const { device, sellSugar } = await openSyncedShop(t);
    await sellSugar();
    const [[name, database]] = device.databases;
    const copy = database.sqlite.serialize();
    const settings = JSON.parse(await device.storage.getItem('deviceSettings'));
    await sellSugar();
    await sellSugar();
    await device.sync();

    device.databases.set(name, openNodeDatabase(copy));
    if (withSettings) await device.settings.set(settings);
    await device.restart();
    if (withSettings) await device.sync();
    assert.equal((await sellSugar()).billNo, 'A1-000004');
  });
}

test('a full account keeps its work pending, says so, and still gets the other devices’', async (t) => {
  const { device, other, sellSugar } = await openTwoDevices(t);
  await sellSugar(other);
  await other.sync();
  await sellSugar();
  device.network = onCalls('/sync/push', networks.refuse(507, 'account_full'), 1);
  assert.equal((await device.sync()).code, 'account_full');
  assert.deepEqual([(await device.shop.store.rows('bills')).length, await device.pending()], [2, 1]);
  assert.deepEqual([await device.sync(), await device.pending()], [null, 0]);
});

test('a new device starts with the shop’s language and paper, and may then choose its own', async (t) => {
  const { device, addDevice } = await openSyncedShop(t);
  const choicesOf = ({ settings }) => [settings.get('language'), settings.get('paperWidth')];
  async function choose(chooser, choices) {
    await chooser.shop.use(createShopChoices).ready();
    await chooser.settings.set(choices);
    await nextTurn();
    await chooser.sync();
    await nextTurn();
  }
  await choose(device, { language: 'hi', paperWidth: 80 });
  const other = await addDevice();
  await choose(other, {});
  assert.deepEqual(choicesOf(other), ['hi', 80]);

  await choose(other, { language: 'en' });
  await choose(device, {});
  assert.deepEqual([device, other].map(choicesOf), [
    ['hi', 80],
    ['en', 80],
  ]);
});

test('before its history comes, a new device knows every code and pack, and lists no merged twin', async (t) => {
  const { device, addDevice, sugar } = await openSyncedShop(t);
  const { store, use, clock } = device.shop;
  const packs = [{ name: 'Sack', factorMilli: 50_000, barcodes: ['SACK1'] }];
  await use(createProducts).update(sugar.id, { packs });
  const twin = await use(createProducts).add({ name: 'Cheeni', salePricePaise: 100, barcode: 'TWIN1' });
  await store.write((tx) => mergeRecords(tx, 'products', { goneId: twin.id, keptId: sugar.id }, clock.now()));
  await device.sync();

  const other = await addDevice();
  other.network = (request, deliver) =>
    request.url.includes('tables=') ? deliver(request) : networks.dropReply(request, deliver);
  assert.equal((await other.sync()).code, 'unreachable');
  const catalogue = other.shop.use(createCatalogue);
  for (const code of ['SACK1', 'TWIN1']) {
    const holders = await catalogue.holdersOf(code);
    assert.deepEqual(
      holders.map(({ id }) => id),
      [sugar.id],
    );
  }
});

test('a shop begun with no account keeps its letterhead when it signs in', async (t) => {
  const server = await startStandInServer();
  t.after(server.close);
  const device = await openSyncedDevice(server);
  await openLocalShop(device.session);
  await device.setUpShop();
  await device.shop.use(createLetterhead).save({ fssai: '11521998000123' });
  await joinAccount(device.session, await device.signIn());
  assert.equal((await device.shop.use(createLetterhead).read()).fssai, '11521998000123');
});
