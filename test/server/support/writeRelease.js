// Writes test/server/releases/<version>: a small database, its key, and what it must still give when a
// later release opens it. Run it once for a release that changes what is stored:
//   node test/server/support/writeRelease.js
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { backUp } from '../../../server/backup/backup.js';
import { SYNCED_TABLES } from '../../../src/core/sync/tables.js';
import { bodyOf } from './apiClient.js';
import { customer, jpeg, outboxRow } from './rows.js';
import { movableClock, openGoogleServer, openServer } from './testServer.js';

const { version } = JSON.parse(readFileSync(new URL('../../../package.json', import.meta.url)));
const folder = join(import.meta.dirname, '..', 'releases', version);

async function fillShop(device, name) {
  const idIn = (table) => (table === 'shops' ? device.account.id : `${table}-1`);
  await device.push([Object.keys(SYNCED_TABLES).map((table) => outboxRow(table, idIn(table)))]);
  await device.push([[customer('customers-1', { name, updatedAt: 2 }), outboxRow('newerTable', 'n1')]]);
  await device.upload('photo', jpeg(name));
  const { tables, mark } = bodyOf(await device.pull());
  const { held, token, refreshToken } = device;
  return { held, token, refreshToken, mark, tables, photo: jpeg(name).toString('base64') };
}

// As a test, for the sake of the helpers' clean-up.
test(`write the files of release ${version}`, async (t) => {
  mkdirSync(folder);
  const clock = movableClock();
  const options = { dataDir: join(folder, 'data'), clock };

  const personal = await openServer(t, options);
  const byLink = await fillShop(await personal.owner(), 'रमेश');
  await personal.close();

  const shared = await openGoogleServer(t, options);
  const byGoogle = await fillShop(await shared.user('google-user'), 'Sunita');
  const deleted = await shared.user('deleted-user');
  bodyOf(await deleted.call('DELETE', '/account'));
  await shared.close();

  await backUp(options, join(folder, 'shops.backup'));
  const contents = { writtenAt: clock(), byLink, byGoogle, deletedRefreshToken: deleted.refreshToken };
  writeFileSync(join(folder, 'contents.json'), JSON.stringify(contents, null, 2));
});
