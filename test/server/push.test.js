import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { MAX_PUSH_BYTES, MAX_PUSH_ROWS } from '../../src/core/sync/protocol.js';
import { assertRefused, bodyOf } from './support/apiClient.js';
import { describeOnEachEngine } from './support/engines.js';
import { customer, idsOf, manyRows, outboxRow } from './support/rows.js';
import { openServer } from './support/testServer.js';

const resultsOf = (reply) => bodyOf(reply).groups.map(({ results }) => results);

describeOnEachEngine('pushing', (newStorage) => {
  const newDevice = async (t) => (await openServer(t, await newStorage(t))).owner();

  it('lets the greater time and then the greater device win, and a retry change nothing', async (t) => {
    const device = await newDevice(t);
    const version = (updatedAt, updatedBy) => [
      [customer('c1', { updatedAt, updatedBy, name: `${updatedAt}${updatedBy}` })],
    ];

    const { mark } = bodyOf(await device.push(version(1_800_000_000_000, 'A2')));
    const retry = await device.push(version(1_800_000_000_000, 'A2'));
    assert.deepEqual([resultsOf(retry), retry.body.mark], [[['unchanged']], mark]);
    assert.deepEqual(resultsOf(await device.push(version(5, 'Z9'))), [['unchanged']]);
    assert.deepEqual(resultsOf(await device.push(version(1_800_000_000_000, 'A1'))), [['unchanged']]);
    assert.deepEqual(resultsOf(await device.push(version(1_800_000_000_000, 'A3'))), [['applied']]);
    assert.deepEqual(
      (await device.rows('customers')).map(({ name }) => name),
      ['1800000000000A3'],
    );
  });

  it('ends with the newest version, however the versions are ordered and batched', async (t) => {
    const device = await newDevice(t);
    const stamp = fc.record({
      updatedAt: fc.integer({ min: 1, max: 4 }),
      updatedBy: fc.constantFrom('A1', 'A2', 'B1'),
    });
    const some = (item) => fc.array(item, { minLength: 1, maxLength: 3 });
    let run = 0;
    const property = fc.asyncProperty(some(some(some(stamp))), async (pushes) => {
      const id = `c${run++}`;
      for (const groups of pushes)
        bodyOf(await device.push(groups.map((group) => group.map((s) => customer(id, s)))));
      const textOf = ({ updatedAt, updatedBy }) => `${updatedAt}${updatedBy}`;
      const held = (await device.rows('customers')).filter((row) => row.id === id);
      assert.deepEqual(held.map(textOf), pushes.flat(2).map(textOf).sort().slice(-1));
    });
    await fc.assert(property, { seed: 7, numRuns: 40 });
  });

  it('rejects a group whole for one bad row, and takes the groups around it', async (t) => {
    const device = await newDevice(t);
    const bad = [customer('c2'), outboxRow('bills', 'b1', { totalPaise: 48.5 })];
    const { groups } = bodyOf(await device.push([[customer('c1')], bad, [customer('c3')]]));
    assert.deepEqual(groups, [
      { id: 0, accepted: true, results: ['applied'] },
      {
        id: 1,
        accepted: false,
        results: ['skipped', 'invalid'],
        problem: 'bills.totalPaise must be integer',
      },
      { id: 2, accepted: true, results: ['applied'] },
    ]);
    assert.deepEqual(idsOf(await device.rows('customers')), ['c1', 'c3']);
  });

  it('rejects every kind of bad shape by itself, and stores none', async (t) => {
    const device = await newDevice(t);
    const badRows = [
      null,
      'text',
      { ...customer('c1'), payload: null },
      { ...customer('c1'), payload: [] },
      { ...customer('c1'), op: 'drop' },
      { ...customer('c1'), rowId: 'c2' },
      { ...customer('c1'), table: '__proto__' },
      { ...customer('c1'), table: 'a"b' },
      { ...customer('c1'), table: ['customers'] },
      customer(''),
      customer('c\0'),
      customer('c'.repeat(129)),
      customer('c1', { updatedBy: '\0' }),
      customer('c1', { updatedAt: 2 ** 53 }),
      outboxRow('shops', 'a-second-shop'),
    ];
    assert.deepEqual(
      resultsOf(await device.push(badRows.map((row) => [row]))),
      badRows.map(() => ['invalid']),
    );
    assert.deepEqual(bodyOf(await device.pull()).tables, {});
  });

  it("gives back a newer app's tables and fields, and any text, as they were", async (t) => {
    const device = await newDevice(t);
    const known = customer('c1', { name: 'राम "\0\ud800\' 😀', loyalty: { points_earned: [1, null] } });
    const unknown = outboxRow('constructor', 'c1', { anything: true });
    bodyOf(await device.push([[known, { ...unknown, op: 'delete' }]]));
    assert.deepEqual(bodyOf(await device.pull()).tables, {
      customers: [known.payload],
      constructor: [unknown.payload],
    });
  });

  it('takes a 5,000-row import with long Hindi names as one group', async (t) => {
    const device = await newDevice(t);
    const name = 'आटा '.repeat(50);
    const products = manyRows('products', 5000).map(({ rowId }) =>
      outboxRow('products', rowId, { name, otherNames: name }),
    );
    const group = [...manyRows('categories', 5000), ...products, ...manyRows('stockMoves', 5000)];
    assert.deepEqual(resultsOf(await device.push([group])), [Array(15_000).fill('applied')]);

    const [{ tables }] = await device.pages();
    assert.deepEqual(
      [tables.categories.length, tables.products.length, tables.stockMoves.length],
      [5000, 5000, 5000],
    );
  });

  it("moves a device's cursor past its own push only when it had missed nothing", async (t) => {
    const device = await newDevice(t);
    const own = bodyOf(await device.push([[customer('c1')]], { since: null }));
    assert.deepEqual(bodyOf(await device.pull({ since: own.cursor })).tables, {});

    await device.push([[customer('from-elsewhere')]]);
    const behind = bodyOf(await device.push([[customer('c2')]], { since: own.cursor }));
    const { tables } = bodyOf(await device.pull({ since: behind.cursor }));
    assert.deepEqual(idsOf(tables.customers), ['c2', 'from-elsewhere']);
  });

  it('stores nothing from a device whose mark or cursor it does not know', async (t) => {
    const device = await newDevice(t);
    await device.push([[customer('c1')]]);
    for (const unknown of ['1.other', '2.later', '99999999999999999999.x', 'text']) {
      for (const fields of [{ mark: unknown }, { since: unknown }]) {
        assertRefused(await device.push([[customer('c2')]], fields), 409, 'server_restored');
        assertRefused(await device.pull(fields), 409, 'server_restored');
      }
    }
    assert.deepEqual(idsOf(await device.rows('customers')), ['c1']);
  });
});

it('answers 413 to too many rows or bytes, and 400 to a malformed push', async (t) => {
  const device = await (await openServer(t)).owner();
  assertRefused(
    await device.push([manyRows('categories', MAX_PUSH_ROWS), [customer('c1')]]),
    413,
    'too_large',
  );
  assertRefused(
    await device.push([[customer('c1', { name: 'x'.repeat(MAX_PUSH_BYTES) })]]),
    413,
    'too_large',
  );
  assertRefused(await device.push([], { groups: [{ id: 1 }] }), 400, 'bad_request');
  const cutShort = { bytes: '{"groups":[', headers: { 'content-type': 'application/json' } };
  assertRefused(await device.call('POST', '/sync/push', cutShort), 400, 'bad_request');
  assert.deepEqual(bodyOf(await device.pull()).tables, {});
});
