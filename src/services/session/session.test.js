import assert from 'node:assert/strict';
import { test } from 'node:test';
import { networks, onCalls } from '../../../test/fakes/standInServer.js';
import { openSyncedShop } from '../../../test/support/syncedShops.js';
import { unsentRows } from '../../core/sync/unsentRows.js';
import { createI18n } from '../../locales/createI18n.js';
import { createAccountApi } from '../api/accountApi.js';
import { createCounter } from '../billing/counter.js';
import { createShelfCount } from '../stock/shelfCount.js';
import { readUnsentBills } from '../sync/unsentBills.js';
import { readUnsentWork } from '../sync/unsentWork.js';
import { deleteAllData, dropDeletedCopies, signOut, weighSignOut } from './accountActions.js';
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

test('unsent work of any table is offered after a deletion, and not only bills', async (t) => {
  const { device, addDevice } = await openSyncedShop(t);
  const asha = await device.shop.addCustomer({ name: 'Asha' });
  await device.sync();
  const common = { day: '2027-01-06', createdAt: 1, mode: 'cash' };
  await device.shop.store.write(async (tx) => {
    await tx.save('ledgerEntries', [
      { ...common, id: 'paid', customerId: asha.id, type: 'payment', amountPaise: -10_050 },
    ]);
    await tx.save('expenses', [
      { ...common, id: 'rent', category: 'Rent', amountPaise: 500_000, deleted: false },
    ]);
  });
  await deleteAllData((await addDevice()).session);
  await device.sync();
  await device.session.acceptEnd();
  assert.deepEqual(unsentRows(await readUnsentWork(device.shop.store), createI18n('en').t).slice(1), [
    [
      'Khata entry',
      '2027-01-06',
      'Asha',
      -100.5,
      'Party: Asha; Kind: Payment; Amount: -100.5; Paid by: Cash',
    ],
    ['Expense', '2027-01-06', 'Rent', 5000, 'Category: Rent; Amount: 5000; Paid by: Cash'],
  ]);
});

test('devices with no session learn of a deletion, and nothing else wipes them', async (t) => {
  const { device, addDevice, sellSugar } = await openSyncedShop(t);
  const others = [await addDevice(), await addDevice(), await addDevice()];
  const [cutOff, leftOffline, leftWithBill] = others;
  for (const other of others) await other.sync();
  await sellSugar(leftWithBill);
  await signOut(leftWithBill.session);
  leftOffline.network = networks.dropRequest;
  await signOut(leftOffline.session);
  await device.shop.use(createAccountApi).signOutOthers();
  await cutOff.sync();
  await cutOff.restart();

  async function statesOver(network) {
    for (const other of others) await dropDeletedCopies(Object.assign(other, { network }).session);
    return others.map(({ state, databases }) => `${state.status} ${databases.size}`);
  }
  assert.deepEqual(await statesOver(networks.perfect), Array(3).fill('signedOut 1'));
  assert.deepEqual(await statesOver(networks.captivePortal(410)), Array(3).fill('signedOut 1'));
  await deleteAllData(device.session);
  assert.deepEqual(await statesOver(networks.perfect), ['deleted 1', 'signedOut 0', 'signedOut 1']);
});

test('signing out names each kind of unfinished work, and keeps it', async (t) => {
  const { device, sugar } = await openSyncedShop(t);
  const counter = device.shop.use(createCounter);
  await counter.ready();
  await counter.add([{ product: sugar }]);
  counter.hold();
  await counter.add([{ product: sugar }]);
  const lines = [{ productId: sugar.id, qtyMilli: 5000 }];
  await device.shop.store.write(async (tx) => {
    await tx.setLocal('openOrders', [{ id: 'order', draft: true, lines }]);
    await tx.setLocal('openDelivery', { lines });
  });
  await device.shop.use(createShelfCount).record(sugar.id, 7000);
  await device.sync();
  const drafts = ['openCart', 'heldCarts', 'openOrders', 'openDelivery', 'shelfCount'];
  assert.deepEqual(await weighSignOut(device.shop), { isUnconfirmed: false, pendingCount: 0, drafts });

  await signOut(device.session);
  await device.signIn();
  device.network = networks.dropRequest;
  assert.deepEqual(await weighSignOut(device.shop), { isUnconfirmed: true, pendingCount: 0, drafts });
});
