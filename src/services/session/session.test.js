import assert from 'node:assert/strict';
import { test } from 'node:test';
import { networks, onCalls } from '../../../test/fakes/standInServer.js';
import { openSyncedShop } from '../../../test/support/syncedShops.js';
import { createAccountApi } from '../api/accountApi.js';
import { readUnsentBills } from '../sync/unsentBills.js';
import { deleteAllData, signOut } from './accountActions.js';
import { createSession } from './session.js';

const HOUR_MS = 3_600_000;
const rowCount = async ({ shop }, table) => (await shop.store.rows(table)).length;

function recordCalls(device) {
  const calls = [];
  device.network = (request, deliver) => calls.push(request) && deliver(request);
  return calls;
}

test('a restart opens the shop without calling the server', async (t) => {
  const { device } = await openSyncedShop(t);
  const calls = recordCalls(device);
  await device.restart();
  assert.equal(await rowCount(device, 'products'), 1);
  assert.deepEqual(calls, []);
});

test('the refresh token is kept apart from the rest of the session', async (t) => {
  const { device } = await openSyncedShop(t);
  assert.doesNotMatch(await device.storage.getItem('session'), /refreshToken/);
});

test('calls that meet an expired token share one refresh', async (t) => {
  let nowMs = Date.now();
  const { device } = await openSyncedShop(t, { clock: () => nowMs });
  nowMs += 2 * HOUR_MS;
  const calls = recordCalls(device);
  const api = device.shop.use(createAccountApi);
  await Promise.all([api.describe(), api.describe(), api.describe()]);
  assert.equal(calls.filter(({ url }) => url === '/auth/refresh').length, 1);
});

test('a device that was cut off can still sell, and keeps its cart, outbox and code', async (t) => {
  const { device, addDevice, sellSugar } = await openSyncedShop(t);
  await (await addDevice()).shop.use(createAccountApi).signOutOthers();
  await device.sync();
  assert.deepEqual([device.state.status, device.state.ended], ['open', 'expired']);
  await sellSugar();
  await device.shop.store.write((tx) => tx.setLocal('openCart', { id: 'in hand' }));

  await device.restart();
  assert.deepEqual(device.state, { status: 'signedOut', ended: 'expired' });
  await device.signIn();
  assert.deepEqual(await device.shop.store.getLocal('openCart'), { id: 'in hand' });
  assert.equal((await sellSugar()).billNo, 'A1-000002');
  assert.equal(await device.sync(), null);
});

test('signing out with nothing pending revokes the token and removes the copy and its code', async (t) => {
  const { server, device } = await openSyncedShop(t);
  const calls = recordCalls(device);
  await signOut(device.session);
  assert.equal(device.databases.size, 0);
  assert.equal((await server.deliver({ url: '/account', headers: calls[0].headers })).status, 401);
  await device.signIn();
  assert.equal(device.shop.device.deviceCode, 'A2');
});

for (const [trouble, network] of Object.entries({
  'is down': networks.dropRequest,
  'was restored without its rows': onCalls('/sync/', networks.refuse(409, 'server_restored')),
})) {
  test(`signing out keeps the copy when the server ${trouble}, though nothing is pending`, async (t) => {
    const { device } = await openSyncedShop(t);
    device.network = network;
    await signOut(device.session);
    assert.equal(device.state.status, 'signedOut');
    device.network = networks.perfect;
    await device.signIn();
    assert.equal(await rowCount(device, 'products'), 1);
  });
}

test('another server is not told which account this device holds', async (t) => {
  const { server, device, sellSugar } = await openSyncedShop(t);
  await sellSugar();
  await signOut(device.session);
  const calls = recordCalls(device);
  await device.session.signInByLink('https://moved.example', server.ownerSecret());
  assert.deepEqual(Object.keys(JSON.parse(calls[0].payload)), ['secret']);
  assert.equal(await device.pending(), 1, 'the same account at a new address still finds its bill');
});

test('deleting needs the server, and a lost reply can be retried', async (t) => {
  const { device } = await openSyncedShop(t);
  device.network = onCalls('/account', networks.dropReply, 1);
  await assert.rejects(deleteAllData(device.session), { code: 'unreachable' });
  assert.equal(await rowCount(device, 'products'), 1);
  await deleteAllData(device.session);
  assert.equal(device.databases.size, 0);
});

test('a signed-out device learns of a deletion at sign-in, and offers its unsent bill first', async (t) => {
  const { device, addDevice, sellSugar } = await openSyncedShop(t);
  await sellSugar();
  await signOut(device.session);
  await deleteAllData((await addDevice()).session);

  await device.signIn();
  assert.equal(device.state.status, 'deleted');
  const [{ billNo, lines }] = await readUnsentBills(device.shop.store);
  assert.deepEqual([billNo, lines.length], ['A1-000001', 1]);
  await device.session.leave({ keepCopy: false });
  assert.deepEqual([device.state.status, device.state.hasShop, device.databases.size], ['open', false, 1]);
  assert.equal(await rowCount(device, 'products'), 0);
});

test('a database that will not open is reported, and nothing is removed', async (t) => {
  const { device } = await openSyncedShop(t);
  const error = new Error('disk I/O error');
  const deleteDatabase = t.mock.fn();
  const session = createSession({
    storage: device.storage,
    openShop: () => Promise.reject(error),
    deleteDatabase,
  });
  await session.start();
  assert.deepEqual(session.state.get(), { status: 'failed', error });
  assert.equal(deleteDatabase.mock.callCount(), 0);
});
