import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { it } from 'node:test';
import { backUp } from '../../server/backup/backup.js';
import { restore } from '../../server/backup/restore.js';
import { assertRefused, bodyOf } from './support/apiClient.js';
import { describeOnEachEngine, tempFolder } from './support/engines.js';
import { movableClock, openGoogleServer } from './support/testServer.js';

const statusesOf = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();

describeOnEachEngine('adding a device', (newStorage) => {
  async function setUp(t) {
    const options = { ...(await newStorage(t)), clock: movableClock() };
    const server = await openGoogleServer(t, options);
    const maker = await server.user('asha');
    const { secret } = bodyOf(await maker.call('POST', '/auth/device-link'));
    return { t, options, server, maker, secret, follow: () => server.post('/auth/link', { secret }) };
  }

  it("signs in to the maker's shop, with a new code", async (t) => {
    const { options, server, maker, secret } = await setUp(t);
    assertRefused(await server.call('GET', '/account', { token: secret }), 401, 'unauthorized');
    options.clock.advanceMinutes(9);
    assert.deepEqual((await server.signInByLink(secret)).held, {
      accountId: maker.account.id,
      deviceCode: 'A2',
    });
  });

  it('works once, even in a race', async (t) => {
    const { follow } = await setUp(t);
    assert.deepEqual(await statusesOf([follow(), follow(), follow()]), [200, 401, 401]);
  });

  const ENDINGS = {
    'ten minutes': ({ options }) => options.clock.advanceMinutes(10),
    'a newer link': ({ maker }) => maker.call('POST', '/auth/device-link'),
    "its maker's signing out": ({ maker }) => maker.call('POST', '/auth/sign-out'),
    'signing out other devices': ({ maker }) => maker.call('POST', '/auth/sign-out-others'),
    deletion: ({ maker }) => maker.call('DELETE', '/account'),
    async 'a restore'({ t, options }) {
      const file = join(tempFolder(t), 'shops.backup');
      await backUp(options, file);
      await restore(options, file);
    },
  };
  for (const [ending, end] of Object.entries(ENDINGS)) {
    it(`stops after ${ending}`, async (t) => {
      const parts = await setUp(t);
      await end(parts);
      assertRefused(await parts.follow(), 401, 'sign_in_failed');
    });
  }

  it('gives an empty account to one of two shops that were begun with none', async (t) => {
    const { maker } = await setUp(t);
    const claim = (originId) => maker.call('POST', '/account/origin', { json: { originId } });
    const origins = [randomUUID(), randomUUID()];
    assert.deepEqual(await statusesOf([...origins, ...origins].map(claim)), [200, 200, 409, 409]);
  });
});
