import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { openNodeDatabase } from '../../../test/support/nodeDatabase.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { SYNCED_TABLES } from '../../core/sync/tables.js';
import { readStock } from '../stock/stockMoves.js';
import { migrate } from './migrate.js';
import { MIGRATIONS } from './migrations/index.js';

const category = (fields) => ({
  id: 'c',
  name: 'Dal',
  deleted: false,
  updatedAt: 5,
  updatedBy: 'B1',
  ...fields,
});
const pull = (store, table, rows) => store.write((tx) => tx.merge(table, rows));

test('the migrated tables have the fields of the data model', async () => {
  const { store } = await openTestShop();
  for (const [table, fields] of Object.entries(SYNCED_TABLES)) {
    const columns = await store.all('SELECT name FROM pragma_table_info(?)', [table]);
    assert.deepEqual(columns.map(({ name }) => name).sort(), [...Object.keys(fields), 'extra'].sort());
  }
});

test('migrations run once, undo themselves on failure, and refuse a newer database', async () => {
  const database = openNodeDatabase();
  const first = 'CREATE TABLE a (x);';
  await migrate(database, [first]);
  await assert.rejects(migrate(database, [first, 'CREATE TABLE b (x); NONSENSE;']), /syntax/);
  await migrate(database, [first, 'CREATE TABLE b (x);']);
  await assert.rejects(migrate(database, [first]), { key: 'errors.newerDatabase' });
});

test('overlapping writes take turns, and a failed one leaves nothing', async () => {
  const { store } = await openTestShop({ shop: null });
  const failing = store.write(async (tx) => {
    await tx.save('categories', [category({ id: 'lost' })]);
    throw new Error('stop');
  });
  const passing = store.write((tx) => tx.save('categories', [category({ id: 'kept' })]));
  await assert.rejects(failing, /stop/);
  const [kept] = await passing;
  assert.deepEqual(await store.rows('categories'), [kept]);
  const outbox = await store.all('SELECT rowId, payload FROM outbox');
  assert.deepEqual(
    outbox.map(({ rowId, payload }) => [rowId, JSON.parse(payload)]),
    [['kept', kept]],
  );
});

test('reads overlap each other, and never a write', async () => {
  const { store } = await openTestShop({ shop: null });
  const count = async (reader) => (await reader.rows('categories')).length;
  const pause = Promise.withResolvers();
  const slow = store.read((reader) => pause.promise.then(() => count(reader)));
  assert.equal(await count(store), 0);
  const writing = store.write((tx) => tx.save('categories', [category()]));
  const later = count(store);
  setImmediate(pause.resolve);
  assert.deepEqual([await slow, await later, (await writing).length], [0, 1, 1]);
});

test('a save of several statements is one group, and a bad last row undoes it all', async () => {
  const { store } = await openTestShop({ shop: null });
  const rows = Array.from({ length: 2500 }, (_, at) => category({ id: `c${at}` }));
  const save = (last) => store.write((tx) => tx.save('categories', [...rows, last]));
  await assert.rejects(save({ id: 'nameless' }), /name must be text/);
  assert.deepEqual(await store.rows('categories'), []);

  const saved = await save({ id: 'c0', name: 'Pulses' });
  assert.deepEqual([saved.length, saved[0].name], [2500, 'Pulses']);
  assert.deepEqual(await store.rows('categories'), saved);
  const outbox = await store.all('SELECT groupId, payload FROM outbox ORDER BY id');
  assert.equal(new Set(outbox.map(({ groupId }) => groupId)).size, 1);
  assert.deepEqual(
    outbox.map(({ payload }) => JSON.parse(payload)),
    saved,
  );
});

test('an edit beats the row that it edits, and keeps the fields of a newer app', async () => {
  const { store, clock } = await openTestShop({ shop: null });
  const future = clock.now() + 1_000_000;
  await pull(store, 'categories', [category({ updatedAt: future, colour: { hue: 7 } })]);
  await store.write((tx) => tx.save('categories', [{ id: 'c', name: 'Pulses', notAField: 1 }]));
  const expected = category({
    name: 'Pulses',
    updatedAt: future + 1,
    updatedBy: 'A1',
    colour: { hue: 7 },
    stamps: { '*': [1, future, 'B1'], name: [2, future + 1, 'A1'] },
  });
  assert.deepEqual(await store.row('categories', 'c'), expected);
  assert.deepEqual(JSON.parse((await store.first('SELECT payload FROM outbox')).payload), expected);
});

test('pulled rows follow the merge rule, in tables known or not, and skip the outbox', async () => {
  const { store } = await openTestShop({ shop: null });
  const winner = category({ name: 'Winner', updatedBy: 'C1' });
  for (const table of ['categories', 'aNewerTable']) {
    await pull(store, table, [category(), winner, category({ name: 'Older', updatedAt: 4 })]);
    await pull(store, table, [{ ...winner, name: 'Equal stamp' }]);
  }
  assert.deepEqual(await store.rows('categories'), [winner]);
  assert.deepEqual(JSON.parse((await store.first('SELECT payload FROM unknownRows')).payload), winner);
  assert.deepEqual(await store.all('SELECT * FROM outbox'), []);
});

test('any text comes back as it was typed', async () => {
  const { store } = await openTestShop({ shop: null });
  const names = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('007', "'); --", '{"a":1}', 'null'));
  await fc.assert(
    fc.asyncProperty(names, async (name) => {
      await store.write((tx) => tx.save('categories', [category({ name })]));
      assert.equal((await store.row('categories', 'c')).name, name);
    }),
    { seed: 1 },
  );
});

test('stock is the latest count plus later moves, in whatever order the moves arrive', async () => {
  const move = fc.record({
    id: fc.constantFrom(...'abcdefghijkl'),
    createdAt: fc.nat(8),
    deltaMilli: fc.integer({ min: -5000, max: 5000 }),
    countedMilli: fc.option(fc.nat(9000), { freq: 2 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(move, { minLength: 1, maxLength: 20 }), async (moves) => {
      const { store, addProduct } = await openTestShop({ shop: null });
      await addProduct({ id: 'p', name: 'Dal', salePricePaise: 100 });
      for (const [updatedAt, fields] of moves.entries()) {
        const row = { ...fields, productId: 'p', reason: 'correction', updatedAt, updatedBy: 'B1' };
        await pull(store, 'stockMoves', [row]);
      }
      const expected = [...new Map(moves.map((row) => [row.id, row])).values()]
        .sort((a, b) => a.createdAt - b.createdAt || a.id.localeCompare(b.id))
        .reduce((stock, row) => row.countedMilli ?? stock + row.deltaMilli, 0);
      assert.equal((await readStock(store, ['p'])).get('p').stockMilli, expected);
    }),
    { seed: 2, numRuns: 150 },
  );
});

test('an upgrade takes in the rows and fields that were pulled before they had tables', async () => {
  const database = openNodeDatabase();
  await migrate(database, MIGRATIONS.slice(0, 6));
  const stamp = { updatedAt: 5, updatedBy: 'B1' };
  const merge = {
    id: 'm',
    ...stamp,
    tableName: 'customers',
    goneId: 'a',
    keptId: 'b',
    mergedAt: 5,
    undone: false,
  };
  for (const table of ['merges', 'coupons'])
    await database.run("INSERT INTO unknownRows VALUES (?, 'm', 5, 'B1', ?)", [table, JSON.stringify(merge)]);
  await database.run("INSERT INTO shops (id, updatedAt, updatedBy, extra) VALUES ('s', 5, 'B1', ?)", [
    JSON.stringify({ language: 'hi', paperWidth: 80, motto: 'Fresh' }),
  ]);

  const { store } = await openTestShop({ database, shop: null });
  assert.partialDeepStrictEqual(await store.row('shops', 's'), {
    language: 'hi',
    paperWidth: 80,
    motto: 'Fresh',
  });
  assert.deepEqual(await store.all('SELECT id, keptId FROM mergedRecords'), [{ id: 'a', keptId: 'b' }]);
  assert.deepEqual(await store.all('SELECT tableName FROM unknownRows'), [{ tableName: 'coupons' }]);
  assert.deepEqual(await store.all('SELECT id FROM outbox'), []);
});
