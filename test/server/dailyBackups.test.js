import assert from 'node:assert/strict';
import { existsSync, globSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { it } from 'node:test';
import { backUp } from '../../server/backup/backup.js';
import { restore } from '../../server/backup/restore.js';
import { assertRefused, bodyOf } from './support/apiClient.js';
import { describeOnEachEngine, sqlite } from './support/engines.js';
import { customer, idsOf } from './support/rows.js';
import { spawnServer } from './support/serverProcess.js';
import { movableClock, openGoogleServer, openServer } from './support/testServer.js';

const DAY_MINUTES = 24 * 60;
const claimsTo = async (device) => bodyOf(await device.call('GET', '/account/backups'));
const backupsIn = (folder) => globSync('*.backup', { cwd: folder }).sort();

describeOnEachEngine('daily backups', (newStorage) => {
  async function setUp(t, more) {
    const clock = movableClock();
    const options = { ...(await newStorage(t)), clock, writeBackup: backUp, ...more };
    const server = await openGoogleServer(t, options);
    const device = await server.user('asha');
    await device.push([[customer('c1')]]);
    return { options, clock, server, device, folder: `${options.dataDir}.backups` };
  }

  it('happen with no setting, and can be restored', async (t) => {
    const storage = await newStorage(t);
    await (await (await openServer(t, storage)).owner()).push([[customer('c1')]]);
    const device = await (await spawnServer(t, storage)).owner();
    await t.waitFor(async () => assert.ok((await claimsTo(device)).madeAt), { timeout: 60_000 });

    const { folder } = await claimsTo(device);
    const empty = await sqlite(t);
    await restore(empty, join(folder, backupsIn(folder)[0]), { keyFile: `${storage.dataDir}.key` });
    assert.deepEqual(idsOf(await (await (await openServer(t, empty)).owner()).rows('customers')), ['c1']);
  });

  it('are made once a day, by one process of several', async (t) => {
    const writeBackup = (...args) => other.backUpIfDue().then(() => backUp(...args));
    const { options, clock, server, folder } = await setUp(t, { writeBackup });
    const other = await openServer(t, { ...options, writeBackup: backUp, clock: () => clock() + 5_000 });
    for (const expected of [1, 1, 2]) {
      await server.backUpIfDue();
      await other.backUpIfDue();
      assert.equal(backupsIn(folder).length, expected);
      clock.advanceMinutes(DAY_MINUTES / 2 + 1);
    }
  });

  it("prune only this database's own, by age, and only after a good one", async (t) => {
    let free = Infinity;
    const { clock, server, folder } = await setUp(t, { freeBytes: () => free });
    await server.backUpIfDue();
    const [oldest] = backupsIn(folder);
    const strangers = ['daily-0123456789ab-2020-01-01T00.00.00Z.backup', 'monday.backup'];
    for (const name of strangers) writeFileSync(join(folder, name), '');
    mkdirSync(join(folder, `${oldest}.unfinished-killed`));
    clock.advanceMinutes(10 * DAY_MINUTES);
    await server.backUpIfDue();
    const before = readdirSync(folder);
    assert.equal(before.length, 4);

    clock.advanceMinutes(10 * DAY_MINUTES);
    free = 100e6;
    await assert.rejects(server.backUpIfDue(), /needs at least 161 MB more room/);
    assert.deepEqual(readdirSync(folder), before);
    assert.equal((await claimsTo(await server.user('asha'))).hasFailed, true);

    clock.advanceMinutes(60);
    free = Infinity;
    await server.backUpIfDue();
    assert.deepEqual(
      before.filter((name) => !existsSync(join(folder, name))),
      [oldest],
    );
    assert.equal((await claimsTo(await server.user('asha'))).hasFailed, false);
  });

  it('give up, leaving nothing, when the disk fills meanwhile', async (t) => {
    const room = [Infinity, Infinity];
    const { server, folder } = await setUp(t, { freeBytes: () => room.pop() ?? 0 });
    await assert.rejects(server.backUpIfDue(), /more room/);
    assert.deepEqual(readdirSync(folder), []);
  });

  it('are claimed only for a shop that is in one, and the folder is told to no stranger', async (t) => {
    const { clock, server, device, folder } = await setUp(t);
    assert.equal((await claimsTo(device)).madeAt, null);
    await server.backUpIfDue();
    assert.deepEqual(await claimsTo(device), { isOn: true, hasFailed: false, madeAt: clock(), folder });
    clock.advanceMinutes(1);
    assert.equal((await claimsTo(await server.user('bala'))).madeAt, null);
    assert.equal((await claimsTo(device)).folder, null);
  });

  it('revive no deleted shop, even when the database is lost', async (t) => {
    const { options, server, device, folder } = await setUp(t);
    await server.user('bala');
    await server.backUpIfDue();
    bodyOf(await device.call('DELETE', '/account'));

    const empty = await newStorage(t);
    const file = join(folder, backupsIn(folder)[0]);
    assert.deepEqual(await restore(empty, file, { keyFile: `${options.dataDir}.key` }), { shops: 1 });
    const restored = await openGoogleServer(t, empty);
    assertRefused(await restored.refresh(device.refreshToken), 410, 'account_deleted');
    assert.deepEqual(await (await restored.user('asha', device.held)).rows('customers'), []);
  });
});
