import assert from 'node:assert/strict';
import { test } from 'node:test';
import { networks, onCalls } from '../../../test/fakes/standInServer.js';
import { openSyncedShop } from '../../../test/support/syncedShops.js';
import { FILLING } from './position.js';
import { createSyncEngine } from './syncEngine.js';

const billNumbers = async ({ shop }) =>
  (await shop.store.rows('bills', 'ORDER BY billNo')).map((bill) => bill.billNo);
const manyProducts = (count) =>
  Array.from({ length: count }, (_, at) => ({ name: `Item ${at}`, salePricePaise: 100 }));
const failedOf = ({ shop }) => shop.use(createSyncEngine).readFailed();

test('a bill is one pending change, and reaches another device through a slow network', async (t) => {
  const { device, addDevice, sellSugar } = await openSyncedShop(t);
  device.network = networks.delay(5);
  await sellSugar();
  await sellSugar();
  assert.equal(await device.pending(), 2);
  assert.equal(await device.sync(), null);
  assert.equal(await device.pending(), 0);

  const other = await addDevice();
  await other.sync();
  assert.deepEqual(await billNumbers(other), ['A1-000001', 'A1-000002']);
});

for (const [name, network, code] of [
  ['a lost request', networks.dropRequest, 'unreachable'],
  ['a lost reply', networks.dropReply, 'unreachable'],
  ['a 503', networks.refuse(503, 'server_error'), 'server_error'],
  ['a 429', networks.refuse(429, 'too_many_requests'), 'too_many_requests'],
  ['a captive portal’s 200', networks.captivePortal(200), 'bad_reply'],
  ['a captive portal’s 401', networks.captivePortal(401), 'bad_reply'],
  ['a captive portal’s 410', networks.captivePortal(410), 'bad_reply'],
]) {
  test(`${name} leaves the bill pending, with its attempts and error`, async (t) => {
    const { device, sellSugar } = await openSyncedShop(t);
    await sellSugar();
    device.network = onCalls('/sync/push', network, 2);
    await device.sync();
    assert.equal((await device.sync()).code, code);
    assert.deepEqual(await device.shop.store.all('SELECT DISTINCT attempts, lastError, failed FROM outbox'), [
      { attempts: 2, lastError: code, failed: 0 },
    ]);
    assert.equal(device.state.ended, undefined);
    assert.equal(await device.sync(), null);
    assert.equal(await device.pending(), 0);
  });
}

test('a rejected group is shown by name, blocks nothing, and can be retried', async (t) => {
  const { device, addDevice, sellSugar } = await openSyncedShop(t);
  await sellSugar();
  await sellSugar();
  const spoil = (request, deliver) =>
    deliver({ ...request, payload: request.payload.replace('"totalPaise":4800', '"totalPaise":"48"') });
  device.network = onCalls('/sync/push', spoil, 1);
  assert.equal(await device.sync(), null);
  const [{ table, name, lastError }] = await failedOf(device);
  assert.deepEqual([table, name, lastError], ['bills', 'A1-000001', 'bills.totalPaise must be integer']);

  const other = await addDevice();
  await other.sync();
  assert.deepEqual(await billNumbers(other), ['A1-000002']);

  await device.shop.use(createSyncEngine).retryFailed();
  await device.sync();
  await other.sync();
  assert.deepEqual(await billNumbers(other), ['A1-000001', 'A1-000002']);
});

test('a 413 splits the batch between groups, and fails only a group that is too large alone', async (t) => {
  const { device, sellSugar } = await openSyncedShop(t);
  await sellSugar();
  await device.shop.addProducts(manyProducts(40));
  for (let bill = 0; bill < 6; bill += 1) await sellSugar();
  device.network = (request, deliver) =>
    request.payload?.length > 5000 ? networks.captivePortal(413)() : deliver(request);
  assert.equal(await device.sync(), null);
  assert.equal(await device.pending(), 1);
  assert.deepEqual(
    (await failedOf(device)).map(({ rowCount, lastError }) => [rowCount, lastError]),
    [[40, 'too_large']],
  );
});

test('a long time offline is pushed in batches that end on a whole group', async (t) => {
  const { device, sellSugar } = await openSyncedShop(t);
  for (let bill = 0; bill < 700; bill += 1) await sellSugar();
  const batches = [];
  device.network = onCalls('/sync/push', (request, deliver) => {
    batches.push(JSON.parse(request.payload).groups.map((group) => group.rows.length));
    return deliver(request);
  });
  await device.sync();
  assert.deepEqual(
    batches.map((batch) => batch.length),
    [334, 334, 32],
  );
  assert.ok(batches.flat().every((rowCount) => rowCount === 3));
});

test('a new device gets every product before the shop opens, and the history after', async (t) => {
  const { device, addDevice, sellSugar } = await openSyncedShop(t);
  await sellSugar();
  for (let batch = 0; batch < 3; batch += 1) await device.shop.addProducts(manyProducts(1000));
  await device.sync();

  const other = await addDevice();
  assert.equal(other.state.hasShop, true);
  const { store } = other.shop;
  let atOpening;
  store.subscribe(({ shops }) => {
    if (!shops) return;
    atOpening = store.first(
      'SELECT (SELECT count(*) FROM products) AS products, (SELECT count(*) FROM bills) AS bills',
    );
  });
  await other.sync();
  assert.deepEqual(await atOpening, { products: 3001, bills: 0 });
  assert.deepEqual(await billNumbers(other), ['A1-000001']);
  assert.equal(await store.getLocal(FILLING), null);
});

test('a large page gives way to a Confirm, and is then saved whole', async (t) => {
  const { device, addDevice, sellSugar } = await openSyncedShop(t);
  const commits = [];
  let sale;
  const sellDuringPage = (database) => ({
    ...database,
    run(sql, params) {
      if (params[0]?.includes?.('Item 0')) sale ??= sellSugar(other);
      return database.run(sql, params);
    },
  });
  const other = await addDevice({ wrapDatabase: sellDuringPage });
  await other.sync();
  other.shop.store.subscribe(({ bills, products }) => {
    if (bills || products) commits.push(bills ? 'the bill' : `${products.length} products`);
  });

  await device.shop.addProducts(manyProducts(2000));
  await device.sync();
  await other.sync();
  await sale;
  assert.deepEqual(commits, ['the bill', '2000 products']);
});

test('fields and tables of a newer app survive an edit, and a resend after a restore', async (t) => {
  const { device, addDevice, sugar } = await openSyncedShop(t);
  const coupon = { id: 'c1', updatedAt: 1, updatedBy: 'A1', percent: 5 };
  await device.shop.store.write(async (tx) => {
    tx.queue('products', { ...sugar, updatedAt: sugar.updatedAt + 1, shelf: 'B2' });
    tx.queue('coupons', coupon);
  });
  await device.sync();

  const older = await addDevice();
  await older.sync();
  await older.shop.store.write((tx) => tx.save('products', [{ id: sugar.id, name: 'Cheeni' }]));
  await older.sync();
  const pushed = [];
  const restored = onCalls('/sync/pull', networks.refuse(409, 'server_restored'), 1);
  older.network = (request, deliver) => {
    if (request.payload) pushed.push(...JSON.parse(request.payload).groups.flatMap((group) => group.rows));
    return restored(request, deliver);
  };
  assert.equal(await older.sync(), null);
  const payloadOf = (table) => pushed.find((row) => row.table === table).payload;
  assert.deepEqual(payloadOf('coupons'), coupon);
  assert.deepEqual([payloadOf('products').name, payloadOf('products').shelf], ['Cheeni', 'B2']);
});
