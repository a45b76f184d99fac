import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { it } from 'node:test';
import { assertRefused, bodyOf } from './support/apiClient.js';
import { describeOnEachEngine, sqlite } from './support/engines.js';
import { customer, jpeg } from './support/rows.js';
import { openGoogleServer, openServer, openStorage } from './support/testServer.js';

const filesIn = (folder) =>
  Buffer.concat(readdirSync(folder).map((name) => readFileSync(join(folder, name))));

// SQLite's files, or every value in PostgreSQL's tables.
async function storedBytes(t, storage) {
  if (!storage.databaseUrl) return filesIn(storage.dataDir);
  const db = await openStorage(t, storage);
  const tables = await db.introspection.getTables();
  const rows = await Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().execute()));
  const values = rows.flat().flatMap(Object.values);
  return Buffer.concat(values.map((value) => (Buffer.isBuffer(value) ? value : Buffer.from(String(value)))));
}

describeOnEachEngine('encryption at rest', (newStorage) => {
  it('stores no name, number, image, Google id or token in the clear', async (t) => {
    const storage = await newStorage(t);
    const server = await openGoogleServer(t, storage);
    const device = await server.user('google-user-1234');
    await device.push([[customer('row-id-is-plain', { name: 'Ramesh रमेश', phone: '+919876543210' })]]);
    await device.upload('photo', jpeg('pixels of a photo'));

    const stored = await storedBytes(t, storage);
    assert.ok(stored.includes('row-id-is-plain'));
    const secrets = [
      'Ramesh',
      'रमेश',
      '9876543210',
      'pixels',
      'google-user-1234',
      device.token,
      device.refreshToken,
    ];
    assert.deepEqual(
      secrets.filter((secret) => stored.includes(secret)),
      [],
    );
  });

  it("won't open a value that was moved to another row, table or account", async (t) => {
    const storage = await newStorage(t);
    const server = await openGoogleServer(t, { ...storage, logLevel: 'silent' });
    const [asha, bala] = [await server.user('asha'), await server.user('bala')];
    await asha.push([[customer('c1')]]);
    await bala.push([[customer('c2')]]);
    const db = await openStorage(t, storage);
    const place = { accountNo: 1, tableName: 'customers', rowId: 'c1' };
    const move = (from, to) =>
      db
        .updateTable('syncedRows')
        .set(to)
        .where((eb) => eb.and(from))
        .execute();

    for (const [reader, change] of [
      [asha, { rowId: 'c9' }],
      [asha, { tableName: 'products' }],
      [bala, { accountNo: 2 }],
    ]) {
      await move(place, change);
      assertRefused(await reader.pull(), 500, 'server_error');
      await move({ ...place, ...change }, place);
      bodyOf(await reader.pull());
    }
  });

  it('stops at a missing, wrong or damaged master key, and never makes a new one', async (t) => {
    const storage = await newStorage(t);
    const keyFile = `${storage.dataDir}.key`;
    const first = await openServer(t, storage);
    await (await first.owner()).push([[customer('c1')]]);
    await first.close();
    const key = readFileSync(keyFile);

    rmSync(keyFile);
    await assert.rejects(openServer(t, storage), /master key .*data\.key is missing/);
    assert.equal(existsSync(keyFile), false);
    writeFileSync(keyFile, Buffer.alloc(32, 1).toString('base64'));
    await assert.rejects(openServer(t, storage), /not the one that this data was encrypted with/);
    writeFileSync(keyFile, 'password');
    await assert.rejects(openServer(t, storage), /is not a master key/);

    writeFileSync(keyFile, key);
    assert.equal((await (await (await openServer(t, storage)).owner()).rows('customers')).length, 1);
  });
});

it("wipes a deleted account's key and rows from SQLite's files at once", async (t) => {
  const storage = await sqlite(t);
  const device = await (await openServer(t, storage)).owner();
  await device.push([[customer('row-to-forget')]]);
  const db = await openStorage(t, storage);
  const { wrappedKey } = await db.selectFrom('accounts').select('wrappedKey').executeTakeFirst();
  const traces = () => [wrappedKey, 'row-to-forget'].map((trace) => filesIn(storage.dataDir).includes(trace));

  assert.deepEqual(traces(), [true, true]);
  bodyOf(await device.call('DELETE', '/account'));
  assert.deepEqual(traces(), [false, false]);
});

it(
  'keeps the key and the data from other users of the machine',
  { skip: process.platform === 'win32' },
  async (t) => {
    const storage = await sqlite(t);
    await openServer(t, storage);
    assert.equal(statSync(`${storage.dataDir}.key`).mode & 0o777, 0o600);
    assert.equal(statSync(storage.dataDir).mode & 0o777, 0o700);
  },
);
