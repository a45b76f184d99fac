// Holds every later migration to the files that earlier releases wrote. Never rewrite those files.
// Their keys and tokens guard only this made-up data.
import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { it } from 'node:test';
import Database from 'better-sqlite3';
import { restore } from '../../server/backup/restore.js';
import { openDatabase, sqliteFileIn } from '../../server/database/openDatabase.js';
import { schemaOf } from '../support/schemaOf.js';
import { assertRefused, bodyOf } from './support/apiClient.js';
import { describeOnEachEngine, tempFolder } from './support/engines.js';
import { customer } from './support/rows.js';
import { openGoogleServer } from './support/testServer.js';

const RELEASES = join(import.meta.dirname, 'releases');

async function assertShopIsWhole(device, { held, mark, tables, photo }) {
  assert.deepEqual([device.held, device.account.hasShop], [held, true]);
  assert.deepEqual(bodyOf(await device.pull({ mark })).tables, tables);
  assert.equal((await device.call('GET', '/media/photo')).bytes.toString('base64'), photo);

  const added = customer('added');
  bodyOf(await device.push([[added]], { mark }));
  assert.deepEqual(bodyOf(await device.pull({ since: mark })).tables, { customers: [added.payload] });
}

async function migratedSchema(dataDir) {
  await (await openDatabase({ dataDir })).close();
  const sqlite = new Database(sqliteFileIn(dataDir));
  const schema = schemaOf(sqlite);
  sqlite.close();
  return schema;
}

for (const version of readdirSync(RELEASES)) {
  const folder = join(RELEASES, version);
  const { writtenAt, byLink, byGoogle, deletedRefreshToken } = JSON.parse(
    readFileSync(join(folder, 'contents.json')),
  );

  async function openWhole(t, storage) {
    const server = await openGoogleServer(t, { ...storage, clock: () => writtenAt });
    await assertShopIsWhole(await server.owner(byLink.held), byLink);
    await assertShopIsWhole(await server.user('google-user', byGoogle.held), byGoogle);
    assertRefused(await server.refresh(deletedRefreshToken), 410, 'account_deleted');
    return server;
  }

  it(`opens the database of release ${version} whole, with its sessions and device codes`, async (t) => {
    const copy = tempFolder(t);
    cpSync(folder, copy, { recursive: true });
    const server = await openWhole(t, { dataDir: join(copy, 'data') });

    bodyOf(await server.call('GET', '/account', { token: byLink.token }));
    bodyOf(await server.refresh(byGoogle.refreshToken));
    assert.equal((await server.owner()).deviceCode, 'A2');
  });

  // It fails if a released migration is edited.
  it(`gives the database of release ${version} the schema of a new one`, async (t) => {
    const copy = tempFolder(t);
    cpSync(join(folder, 'data'), copy, { recursive: true });
    assert.deepEqual(await migratedSchema(copy), await migratedSchema(tempFolder(t)));
  });

  describeOnEachEngine(`the backup of release ${version}`, (newStorage) => {
    it('restores whole', async (t) => {
      const storage = await newStorage(t);
      await restore(storage, join(folder, 'shops.backup'), { keyFile: join(folder, 'data.key') });
      await openWhole(t, storage);
    });
  });
}
