import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused, bodyOf } from './support/apiClient.js';
import { describeOnEachEngine } from './support/engines.js';
import { movableClock, openGoogleServer, openServer } from './support/testServer.js';

const MINUTES_IN_A_YEAR = 365 * 24 * 60;

const statusWith = async (server, token) => (await server.call('GET', '/account', { token })).status;

describeOnEachEngine('sessions', (newStorage) => {
  it('ends a token after an hour, and a refresh token after a year', async (t) => {
    const clock = movableClock();
    const server = await openServer(t, { ...(await newStorage(t)), clock });
    const device = await server.owner();

    clock.advanceMinutes(59);
    assert.equal(await statusWith(server, device.token), 200);
    clock.advanceMinutes(1);
    assert.equal(await statusWith(server, device.token), 401);

    const renewed = bodyOf(await server.refresh(device.refreshToken));
    assert.equal(await statusWith(server, renewed.token), 200);
    clock.advanceMinutes(MINUTES_IN_A_YEAR);
    assertRefused(await server.refresh(renewed.refreshToken), 401, 'unauthorized');
  });

  it('takes neither kind of token for the other', async (t) => {
    const server = await openServer(t, await newStorage(t));
    const { token, refreshToken } = await server.owner();
    assert.equal(await statusWith(server, refreshToken), 401);
    assertRefused(await server.refresh(token), 401, 'unauthorized');
  });

  it('keeps a refresh token good until a successor is used', async (t) => {
    const server = await openServer(t, await newStorage(t));
    const { refreshToken: first } = await server.owner();
    const successor = async (token) => bodyOf(await server.refresh(token)).refreshToken;

    const lostReply = await successor(first);
    const received = await successor(first);
    const lateCopy = await successor(first);
    const next = await successor(received);

    for (const ended of [first, lostReply, lateCopy])
      assertRefused(await server.refresh(ended), 401, 'unauthorized');
    assert.equal((await server.refresh(next)).status, 200);
  });

  it('signs out one device, with the tokens that it refreshed, and no other', async (t) => {
    const server = await openServer(t, await newStorage(t));
    const [leaving, staying] = [await server.owner(), await server.owner()];
    const renewed = bodyOf(await server.refresh(leaving.refreshToken));
    bodyOf(await leaving.call('POST', '/auth/sign-out'));

    for (const { token, refreshToken } of [leaving, renewed]) {
      assert.equal(await statusWith(server, token), 401);
      assertRefused(await server.refresh(refreshToken), 401, 'unauthorized');
    }
    assert.equal(await statusWith(server, staying.token), 200);
  });

  it("cuts off a lost phone, even one that is refreshing, and not another owner's", async (t) => {
    const server = await openGoogleServer(t, await newStorage(t));
    const [counter, lost, stranger] = [
      await server.user('asha'),
      await server.user('asha'),
      await server.user('bala'),
    ];

    const refreshes = Array.from({ length: 8 }, () => server.refresh(lost.refreshToken));
    bodyOf(await counter.call('POST', '/auth/sign-out-others'));
    const renewed = (await Promise.all(refreshes)).filter(({ status }) => status === 200).map(bodyOf);

    for (const { token, refreshToken } of [lost, ...renewed]) {
      assert.equal(await statusWith(server, token), 401);
      assertRefused(await server.refresh(refreshToken), 401, 'unauthorized');
    }
    assert.equal(await statusWith(server, counter.token), 200);
    assert.equal(await statusWith(server, stranger.token), 200);
  });
});

it('takes an empty body however a client labels it', async (t) => {
  const device = await (await openServer(t)).owner();
  for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
    const { status } = await device.call('POST', '/auth/sign-out-others', {
      headers: { 'content-type': type },
    });
    assert.equal(status, 204);
  }
});
