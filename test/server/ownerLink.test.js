import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused, bodyOf } from './support/apiClient.js';
import { describeOnEachEngine } from './support/engines.js';
import { customer, idsOf, outboxRow } from './support/rows.js';
import { openGoogleServer, openServer } from './support/testServer.js';

const attach = async (server, device, sub) =>
  device.call('POST', '/auth/attach-google', {
    json: { idToken: await server.issuer.idToken({ sub, nonce: await server.nonce() }) },
  });

describeOnEachEngine('the owner link', (newStorage) => {
  // A shop begun by link, on a server where Google has since been set up.
  async function shopAwaitingGoogle(t) {
    const storage = await newStorage(t);
    const personal = await openServer(t, storage);
    await (await personal.owner()).push([[customer('c1')]]);
    await personal.close();
    const server = await openGoogleServer(t, storage);
    return { storage, server, owner: await server.owner() };
  }

  it('gives every device the one account and a code of its own, even when they race', async (t) => {
    const server = await openServer(t, await newStorage(t));
    const devices = await Promise.all([1, 2, 3, 4].map(() => server.owner()));
    assert.equal(new Set(devices.map(({ account }) => account.id)).size, 1);
    assert.deepEqual(devices.map(({ deviceCode }) => deviceCode).sort(), ['A1', 'A2', 'A3', 'A4']);
  });

  it('tells a second device that the shop is set up', async (t) => {
    const server = await openServer(t, await newStorage(t));
    const first = await server.owner();
    assert.deepEqual(first.account, {
      id: first.account.id,
      hasShop: false,
      signIn: 'link',
      shopName: null,
      originId: null,
    });
    await first.push([[outboxRow('shops', first.account.id)]]);
    assert.equal((await server.owner()).account.hasShop, true);
  });

  it('lets a device that signs in again keep its code', async (t) => {
    const server = await openServer(t, await newStorage(t));
    const first = await server.owner();
    await server.owner();
    assert.equal((await server.owner(first.held)).deviceCode, 'A1');
    assert.equal((await server.owner()).deviceCode, 'A3');
  });

  it('has a new 128-bit secret at each start, and refuses any other', async (t) => {
    const storage = await newStorage(t);
    const before = await openServer(t, storage);
    const device = await before.owner();
    await before.close();
    const server = await openServer(t, storage);

    assert.equal(Buffer.from(server.ownerSecret, 'base64url').length, 16);
    for (const secret of [before.ownerSecret, '', 'null']) {
      assertRefused(await server.post('/auth/link', { secret }), 401, 'sign_in_failed');
    }
    assertRefused(await server.post('/auth/link', { secret: null }), 400, 'bad_request');
    assert.equal((await server.owner()).account.id, device.account.id);
    assert.equal((await server.deviceOf(device).pull()).status, 200);
  });

  it('leads to a fresh shop after all data is deleted', async (t) => {
    const server = await openServer(t, await newStorage(t));
    const old = await server.owner();
    await old.push([[outboxRow('shops', old.account.id), outboxRow('products', 'p1')]]);
    bodyOf(await old.call('DELETE', '/account'));

    const fresh = await server.owner(old.held);
    assert.notEqual(fresh.account.id, old.account.id);
    assert.equal(fresh.account.hasShop, false);
    assert.equal(fresh.heldAccountDeleted, true);
    assert.deepEqual(bodyOf(await fresh.pull()).tables, {});
  });

  it('is off on a server that began with Google, even once the client id is removed', async (t) => {
    const storage = await newStorage(t);
    const shared = await openGoogleServer(t, storage);
    assert.equal(shared.ownerSecret, null);
    await shared.user('asha');
    await shared.close();

    const server = await openServer(t, storage);
    assert.equal(server.ownerSecret, null);
    assert.deepEqual(bodyOf(await server.call('GET', '/auth/methods')), { ownerLink: false, google: null });
    assertRefused(await server.post('/auth/link', { secret: '' }), 401, 'sign_in_failed');
  });

  it('works until a Google account is attached, and never after', async (t) => {
    const { storage, server, owner } = await shopAwaitingGoogle(t);
    assert.equal(bodyOf(await attach(server, owner, 'asha')).signIn, 'google');
    assert.equal((await attach(server, owner, 'asha')).status, 200);

    assertRefused(await server.post('/auth/link', { secret: server.ownerSecret }), 401, 'sign_in_failed');
    assert.deepEqual(idsOf(await (await server.user('asha')).rows('customers')), ['c1']);
    assert.deepEqual(idsOf(await owner.rows('customers')), ['c1']);
    await server.close();
    assert.equal((await openServer(t, storage)).ownerSecret, null);
  });

  it('tells the attached Google user, and nobody else, that a held shop was deleted', async (t) => {
    const { server, owner } = await shopAwaitingGoogle(t);
    bodyOf(await attach(server, owner, 'asha'));
    bodyOf(await owner.call('DELETE', '/account'));

    assert.equal((await server.user('bala', owner.held)).heldAccountDeleted, false);
    const fresh = await server.user('asha', owner.held);
    assert.equal(fresh.heldAccountDeleted, true);
    assert.notEqual(fresh.account.id, owner.account.id);
  });

  it("won't attach a Google account that has a shop, or replace an attached one", async (t) => {
    const { server, owner } = await shopAwaitingGoogle(t);
    const other = await server.user('bala');
    assertRefused(await attach(server, owner, 'bala'), 409, 'google_in_use');
    assertRefused(await attach(server, other, 'chitra'), 409, 'google_in_use');
    assert.equal((await server.owner(other.held)).account.id, owner.account.id);
  });
});
