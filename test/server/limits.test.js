import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { sql } from 'kysely';
import { createApp } from '../../server/createApp.js';
import { serverSettings } from '../../server/settings.js';
import { checkJsonLimits } from '../../server/sync/jsonLimits.js';
import { MAX_PUSH_ROWS, TIME_HEADER, VERSION_HEADER } from '../../src/core/sync/protocol.js';
import { assertRefused, bodyOf } from './support/apiClient.js';
import { cleanUp, describeOnEachEngine, sqlite } from './support/engines.js';
import { customer, idsOf, jpeg, manyRows, outboxRow } from './support/rows.js';
import { movableClock, openGoogleServer, openServer } from './support/testServer.js';

const numbered = (count, prefix) =>
  Object.fromEntries(Array.from({ length: count }, (_, at) => [prefix + at, 1]));

it("takes an older app's push, refuses its pull, and stamps every reply", async (t) => {
  const clock = movableClock();
  const server = await openServer(t, { inMemory: true, clock });
  const device = await server.owner();
  const pushAs = (version, id) =>
    device.call('POST', '/sync/push', {
      version,
      json: { accountId: device.account.id, groups: [{ id, rows: [customer(id)] }] },
    });

  const replies = [
    await pushAs(null, 'old'),
    await pushAs(3, 'new'),
    await device.call('GET', '/sync/pull', { version: null }),
  ];
  assertRefused(replies[1], 501, 'server_too_old');
  assertRefused(replies[2], 426, 'app_too_old');
  assert.deepEqual(idsOf(await device.rows('customers')), ['old']);
  for (const { headers } of [...replies, await server.call('GET', '/account'), await device.pull()]) {
    assert.deepEqual([headers[VERSION_HEADER], headers[TIME_HEADER]].map(Number), [2, clock()]);
  }

  await device.call('DELETE', '/account');
  assertRefused(await device.call('GET', '/sync/pull', { version: null }), 410, 'account_deleted');
});

it('refuses, unparsed, a push that would be costly to parse', async (t) => {
  const device = await (await openServer(t)).owner();
  // Each is cut short, so the parser would answer 400.
  const bodies = [
    '{},'.repeat(300_000),
    '1,'.repeat(1_100_000),
    '['.repeat(20),
    JSON.stringify(numbered(60_000, 'k')),
  ];
  for (const body of bodies) {
    const request = { bytes: `{"groups":[${body}`, headers: { 'content-type': 'application/json' } };
    assertRefused(await device.call('POST', '/sync/push', request), 413, 'too_large');
  }
  bodyOf(await device.push([[customer('c1')]]));
});

it('counts nothing that is inside a text', () => {
  const text = fc.string({ unit: fc.constantFrom('[', '{', '"', '\\', 'क'), minLength: 60, maxLength: 90 });
  const nested = (depth, inner) => (depth === 0 ? inner : { [inner]: nested(depth - 1, inner) });
  const check = (value) => checkJsonLimits(Buffer.from(JSON.stringify(value)));
  const property = fc.property(text, (inner) => {
    check(nested(16, inner));
    assert.throws(() => check(nested(17, inner)), /nesting/);
  });
  fc.assert(property, { seed: 12 });
});

it('rejects a row that is too large by itself, and one that would grow so by merging', async (t) => {
  const device = await (await openServer(t)).owner();
  const rows = [
    { name: 'x'.repeat(5_001) },
    { more: ['x'.repeat(600_000)] },
    numbered(100, 'a'),
    numbered(60, 'a'),
  ];
  const { groups } = bodyOf(await device.push(rows.map((fields, at) => [customer(`c${at}`, fields)])));
  assert.deepEqual(
    groups.map(({ accepted }) => accepted),
    [false, false, false, true],
  );
  assert.equal(groups[0].problem, 'customers.name must be at most 5000 characters');
  assertRefused(await device.push([[customer('c3', numbered(60, 'b'))]]), 413, 'too_large');
});

it('takes the largest group of bill lines that protocol 1 allowed', async (t) => {
  const device = await (await openServer(t)).owner();
  const fields = { name: 'आ'.repeat(200), productId: 'p', hsn: '1701', mrpPaise: 1, unitCostPaise: 1 };
  const lines = manyRows('billLines', MAX_PUSH_ROWS).map(({ rowId }) =>
    outboxRow('billLines', rowId, fields),
  );
  assert.equal(bodyOf(await device.push([lines])).groups[0].accepted, true);
});

describeOnEachEngine('a full account', (newStorage) => {
  it('gets 507 and loses nothing, hinders no other, and goes on when the limit is raised', async (t) => {
    const storage = await newStorage(t);
    const server = await openGoogleServer(t, { ...storage, accountLimitMb: 1 });
    const device = await server.user('asha');
    const [first, late] = [manyRows('customers', 10), manyRows('categories', 200)];
    bodyOf(await device.push([first]));
    bodyOf(await device.upload('large', jpeg('x'.repeat(1_030_000))));

    assertRefused(await device.push([late]), 507, 'account_full');
    assertRefused(await device.upload('more', jpeg('x'.repeat(50_000))), 507, 'account_full');
    bodyOf(await device.push([first]));
    assert.deepEqual(Object.keys(bodyOf(await device.pull()).tables), ['customers']);
    bodyOf(await (await server.user('bala')).push([late]));
    bodyOf(await (await openServer(t, { ...storage, accountLimitMb: 2 })).deviceOf(device).push([late]));
    assert.equal((await server.call('GET', '/health')).status, 200);
  });
});

it('is unhealthy while the disk is nearly full, or a write fails for lack of room', async (t) => {
  let free = 1e6;
  const clock = movableClock();
  const { app, context } = await createApp(
    serverSettings({ ...(await sqlite(t)), clock, freeBytes: () => free }),
  );
  cleanUp(t, () => app.close());
  async function status() {
    clock.advanceMinutes(1);
    return (await app.inject('/health')).statusCode;
  }

  assert.equal(await status(), 503);
  free = 1e9;
  await sql`pragma max_page_count = 1`.execute(context.db);
  assert.equal(await status(), 503);
  await sql`pragma max_page_count = 1000000`.execute(context.db);
  assert.equal(await status(), 200);
});
