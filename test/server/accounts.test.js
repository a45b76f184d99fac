import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused, bodyOf } from './support/apiClient.js';
import { describeOnEachEngine } from './support/engines.js';
import { customer, jpeg, outboxRow } from './support/rows.js';
import { movableClock, openGoogleServer, openStorage } from './support/testServer.js';

const OWNER_ROUTES = [
  ['POST', '/auth/sign-out'],
  ['POST', '/auth/sign-out-others'],
  ['POST', '/auth/attach-google'],
  ['POST', '/sync/push'],
  ['GET', '/sync/pull'],
  ['POST', '/media?id=photo'],
  ['GET', '/media/photo'],
  ['GET', '/account'],
  ['DELETE', '/account'],
];

async function fillShop(device, name, updatedAt) {
  bodyOf(await device.push([[customer('same-id', { name, updatedAt })]]));
  bodyOf(await device.upload('photo', jpeg(name)));
}

async function assertHoldsOnly(device, name) {
  assert.deepEqual(
    (await device.rows('customers')).map((row) => row.name),
    [name],
  );
  assert.deepEqual((await device.call('GET', '/media/photo')).bytes, jpeg(name));
}

describeOnEachEngine('accounts', (newStorage) => {
  it('answers 401 on every route without a good token', async (t) => {
    const server = await openGoogleServer(t, await newStorage(t));
    await fillShop(await server.user('asha'), 'Asha', 1);
    for (const [method, url] of OWNER_ROUTES) {
      for (const token of [undefined, 'made-up'])
        assertRefused(await server.call(method, url, { token }), 401, 'unauthorized');
    }
  });

  it("keeps two owners' rows and images apart, even under the same ids", async (t) => {
    const server = await openGoogleServer(t, await newStorage(t));
    const [asha, bala, chitra] = await Promise.all(
      ['asha', 'bala', 'chitra'].map((name) => server.user(name)),
    );
    await fillShop(asha, 'Asha', 5);
    assert.deepEqual(bodyOf(await bala.pull()).tables, {});
    assertRefused(await bala.call('GET', '/media/photo'), 404, 'not_found');

    await fillShop(bala, 'Bala', 9);
    await fillShop(chitra, 'Chitra', 1);
    await assertHoldsOnly(asha, 'Asha');
    await assertHoldsOnly(bala, 'Bala');
    await assertHoldsOnly(chitra, 'Chitra');
  });

  it('takes the owner from the token, whatever the request claims', async (t) => {
    const server = await openGoogleServer(t, await newStorage(t));
    const [asha, bala] = [await server.user('asha'), await server.user('bala')];
    await fillShop(asha, 'Asha', 1);
    const { cursor } = bodyOf(await asha.pull());
    const accountId = asha.account.id;

    assertRefused(await bala.push([[customer('c2')]], { accountId }), 403, 'wrong_account');
    assertRefused(await bala.pull({ accountId }), 403, 'wrong_account');
    assertRefused(await bala.pull({ since: cursor }), 409, 'server_restored');
    assert.equal(bodyOf(await bala.push([[outboxRow('shops', accountId)]])).groups[0].accepted, false);
    bodyOf(await bala.push([[customer('c3', { accountId, shopId: accountId })]]));
    assert.equal((await server.user('bala', asha.held)).account.id, bala.account.id);
    bodyOf(await bala.call('DELETE', `/account?accountId=${accountId}`));

    await assertHoldsOnly(asha, 'Asha');
    assert.deepEqual(bodyOf(await asha.call('GET', '/account')), asha.account);
  });

  it('answers 410 to every token of a deleted account, however old', async (t) => {
    const clock = movableClock();
    const server = await openGoogleServer(t, { ...(await newStorage(t)), clock });
    const [counter, stale] = [await server.user('asha'), await server.user('asha')];
    bodyOf(await counter.call('DELETE', '/account'));
    clock.advanceMinutes(1_000_000);
    assert.notEqual((await server.user('asha', stale.held)).account.id, stale.account.id);

    for (const [method, url] of OWNER_ROUTES)
      assertRefused(await stale.call(method, url), 410, 'account_deleted');
    assertRefused(await server.refresh(stale.refreshToken), 410, 'account_deleted');
  });

  it('tells its owner, and nobody else on that device, that a held account was deleted', async (t) => {
    const server = await openGoogleServer(t, await newStorage(t));
    const { held, call } = await server.user('asha');
    assert.equal((await server.user('asha', held)).heldAccountDeleted, false);
    bodyOf(await call('DELETE', '/account'));
    assert.equal((await server.user('bala', held)).heldAccountDeleted, false);
    assert.equal((await server.user('asha', held)).heldAccountDeleted, true);
  });

  it('leaves no rows, images, key or identity, even with writes in flight', async (t) => {
    const storage = await newStorage(t);
    const device = await (await openGoogleServer(t, storage)).user('asha');
    await fillShop(device, 'Asha', 1);
    const writes = (ids) => ids.flatMap((id) => [device.push([[customer(id)]]), device.upload(id, jpeg(id))]);
    const replies = await Promise.all([
      ...writes(['a', 'b']),
      device.call('DELETE', '/account'),
      ...writes(['c', 'd']),
    ]);
    assert.deepEqual(
      replies.filter(({ status }) => ![200, 204, 410].includes(status)),
      [],
    );

    const db = await openStorage(t, storage);
    for (const table of ['syncedRows', 'images', 'commits']) {
      assert.deepEqual(await db.selectFrom(table).selectAll().execute(), []);
    }
    const accounts = await db.selectFrom('accounts').select(['identity', 'wrappedKey']).execute();
    assert.deepEqual(accounts, [{ identity: null, wrappedKey: null }]);
  });
});
