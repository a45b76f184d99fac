// The session, store and sync code of commit ae4bcf3, unchanged from `git archive`, against today's server.
import assert from 'node:assert/strict';
import { mkdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { unzipSync } from 'fflate';
import { inProject } from '../../scripts/support/project.js';
import { SYNCED_TABLES } from '../../src/core/sync/tables.js';
import { createShopProfile } from '../../src/services/shop/shopProfile.js';
import { readStock } from '../../src/services/stock/stockMoves.js';
import { tempFolder } from '../server/support/engines.js';
import { openNodeDatabase } from '../support/nodeDatabase.js';
import { THIS_APP } from '../support/syncedDevice.js';
import { openSyncedShop } from '../support/syncedShops.js';

async function loadOlderApp(t) {
  const folder = tempFolder(t);
  const files = unzipSync(readFileSync(new URL('releases/1.0.0-ae4bcf3/client.zip', import.meta.url)));
  for (const [path, contents] of Object.entries({ ...files, 'package.json': '{"type":"module"}' })) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    if (!path.endsWith('/')) writeFileSync(join(folder, path), contents);
  }
  symlinkSync(inProject('node_modules'), join(folder, 'node_modules'), 'junction');
  const paths = ['session/session', 'openShopServices', 'billing/bills', 'sync/syncEngine', 'sync/resend']
    .map((name) => `src/services/${name}.js`)
    .concat('test/support/testShop.js');
  return Object.assign(
    {},
    ...(await Promise.all(paths.map((path) => import(pathToFileURL(join(folder, path)))))),
  );
}

// An older device that holds the shop and one product, as it would have pulled them from an older server.
async function openMixedShop(t) {
  const { device, addDevice, sugar, sellSugar } = await openSyncedShop(t);
  const app = await loadOlderApp(t);
  const older = await addDevice({ app, openDatabase: () => openNodeDatabase() });
  const { store } = older.shop;
  const shop = await device.shop.use(createShopProfile).read();
  await store.write((tx) => Promise.all([tx.save('shops', [shop]), tx.save('products', [sugar])]));
  await store.write((tx) => tx.run('DELETE FROM outbox'));

  async function update() {
    older.app = THIS_APP;
    await older.restart();
    assert.equal(await older.sync(), null);
    await device.sync();
  }
  return {
    app,
    device,
    older,
    sugar,
    sellSugar,
    update,
    syncOlder: older.shop.use(app.createSyncEngine).sync,
  };
}

test('an older app’s unsent work arrives, and after it updates it has everything', async (t) => {
  const { app, device, older, sugar, sellSugar, syncOlder, update } = await openMixedShop(t);
  const edit = ({ shop }, fields) =>
    shop.store.write((tx) => tx.save('products', [{ id: sugar.id, ...fields }]));
  await edit(device, { salePricePaise: 5000 });
  await sellSugar();
  await device.sync();

  older.clock.advance(60_000);
  await edit(older, { salePricePaise: 4900 });
  await sellSugar(older);
  await older.shop.use(app.createBills).cancel((await sellSugar(older)).id);
  // Its pull gets 426, which it shows as a network problem.
  assert.equal((await syncOlder()).code, 'bad_reply');
  assert.deepEqual(await older.shop.store.all('SELECT * FROM outbox'), []);

  await device.sync();
  const bills = await device.shop.store.all('SELECT billNo, status FROM bills ORDER BY billNo');
  assert.deepEqual(bills.map(Object.values), [
    ['A1-000001', 'active'],
    ['A2-000001', 'active'],
    ['A2-000002', 'cancelled'],
  ]);

  await update();
  for (const table of Object.keys(SYNCED_TABLES)) {
    const [mine, theirs] = await Promise.all(
      [older, device].map(({ shop }) => shop.store.rows(table, 'ORDER BY id')),
    );
    assert.deepEqual(mine, theirs, table);
  }
  assert.equal((await older.shop.store.row('products', sugar.id)).salePricePaise, 5000);
  assert.equal((await readStock(older.shop.store, [sugar.id])).get(sugar.id).stockMilli, 8000);
  assert.equal((await sellSugar(older)).billNo, 'A2-000003');
});

test('200 bills of 70 lines, which the older app queued as one group, arrive after it updates', async (t) => {
  const { app, device, older, syncOlder, update } = await openMixedShop(t);
  const { store, addProducts, sell } = older.shop;
  const products = await addProducts(
    Array.from({ length: 70 }, (_, at) => ({ name: `Item ${at}`, salePricePaise: 100, stockMilli: 500_000 })),
  );
  for (let bill = 0; bill < 200; bill += 1) await sell(products.map((product) => ({ product })));
  // As if they had been sent to a server that was then restored.
  await store.write((tx) => tx.run('DELETE FROM outbox'));
  await app.beginResend(store);
  await syncOlder();
  assert.deepEqual(await store.all('SELECT failed, count(*) AS rows FROM outbox'), [
    { failed: 1, rows: 28_200 },
  ]);

  await update();
  assert.equal(await older.pending(), 0);
  assert.deepEqual(await device.shop.store.first('SELECT count(*) AS lines FROM billLines'), {
    lines: 14_000,
  });
  const { id } = products[69];
  assert.equal((await readStock(device.shop.store, [id])).get(id).stockMilli, 300_000);
});
