// Two owners use one device, and each leaves an unsent bill on it. Asha's copy is the earlier one.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startGoogleIssuer } from '../../../test/fakes/googleIssuer.js';
import { startStandInServer } from '../../../test/fakes/standInServer.js';
import { openSyncedDevice } from '../../../test/support/syncedDevice.js';
import { readUnsentBills } from '../sync/unsentBills.js';
import { deleteAllData, signOut } from './accountActions.js';

const unsentItems = async ({ shop }) =>
  (await readUnsentBills(shop.store)).map(({ lines: [line] }) => line.name);

async function openSharedDevice(t) {
  const issuer = await startGoogleIssuer();
  t.after(issuer.close);
  async function startServer() {
    const server = await startStandInServer({ google: issuer.settings });
    t.after(server.close);
    return server;
  }
  const server = await startServer();
  const device = await openSyncedDevice(server);

  async function signInAs(sub, { session, serverUrl } = device) {
    const nonce = await session.signInApi().nonce();
    await session.signInWithGoogle(serverUrl, await issuer.idToken({ sub, nonce }));
  }

  for (const owner of ['asha', 'ravi']) {
    await signInAs(owner);
    assert.deepEqual(await device.shop.store.rows('bills'), [], 'A copy is closed to another owner');
    await device.setUpShop();
    const product = await device.shop.addProduct({ name: `Sugar of ${owner}`, salePricePaise: 4800 });
    await device.sync();
    await device.shop.sell([{ product }]);
    await signOut(device.session);
  }
  return { server, device, signInAs, startServer };
}

test('each owner finds their own unsent bill and device code', async (t) => {
  const { device, signInAs } = await openSharedDevice(t);
  for (const owner of ['asha', 'ravi']) {
    await signInAs(owner);
    assert.deepEqual(await unsentItems(device), [`Sugar of ${owner}`]);
    assert.equal(device.shop.device.deviceCode, 'A1');
    assert.equal(await device.sync(), null);
    await signOut(device.session);
  }
});

test('the earlier owner learns of their deletion, and only their copy goes', async (t) => {
  const { server, device, signInAs } = await openSharedDevice(t);
  const other = await openSyncedDevice(server);
  await signInAs('asha', other);
  await deleteAllData(other.session);

  await signInAs('ravi');
  assert.equal(device.state.status, 'open');
  await signOut(device.session);

  await signInAs('asha');
  assert.equal(device.state.status, 'deleted');
  assert.deepEqual(await unsentItems(device), ['Sugar of asha']);
  const { accountId } = device.shop.device;
  await device.session.leave({ keepCopy: false });
  assert.deepEqual([device.state.status, device.state.hasShop], ['open', false]);
  assert.equal(device.databases.has(`shop-${accountId}.db`), false);
  await signOut(device.session);

  await signInAs('ravi');
  assert.deepEqual(await unsentItems(device), ['Sugar of ravi']);
});

test("a server that lost both shops gets the earlier owner's back from the device", async (t) => {
  const { device, signInAs, startServer } = await openSharedDevice(t);
  const emptyServer = await startServer();
  device.network = (request) => emptyServer.deliver(request);

  await signInAs('asha');
  assert.deepEqual(await unsentItems(device), ['Sugar of asha']);
  assert.equal(await device.sync(), null);

  const other = await openSyncedDevice(emptyServer);
  await signInAs('asha', other);
  await other.sync();
  assert.equal((await other.shop.store.rows('bills')).length, 1);
});
