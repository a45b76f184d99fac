import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { it } from 'node:test';
import { backUp } from '../../server/backup/backup.js';
import { restore } from '../../server/backup/restore.js';
import { assertRefused, bodyOf } from './support/apiClient.js';
import { describeOnEachEngine, sqlite, tempFolder } from './support/engines.js';
import { customer, idsOf, jpeg, manyRows } from './support/rows.js';
import { runMain } from './support/serverProcess.js';
import { openGoogleServer, openServer } from './support/testServer.js';

describeOnEachEngine('backup and restore', (newStorage) => {
  async function setUp(t, open = openGoogleServer) {
    const storage = await newStorage(t);
    const file = join(tempFolder(t), 'shops.backup');
    return { storage, file, server: await open(t, storage) };
  }

  it('moves every row and image to a new machine, by the commands and with the key', async (t) => {
    const { storage, file, server } = await setUp(t, openServer);
    const device = await server.owner();
    await device.push([manyRows('products', 2500), [customer('c1', { name: 'Ramesh' })]]);
    for (let index = 0; index < 25; index++) await device.upload(`photo-${index}`, jpeg(`photo ${index}`));
    const keyFile = join(tempFolder(t), 'shops.key');
    assert.match((await runMain(t, storage, ['backup', file, '--key', keyFile])).stdout, /Backed up 1 shop/);
    assert.deepEqual(readdirSync(dirname(file)), ['shops.backup']);
    assert.equal(readFileSync(file).includes('Ramesh'), false);

    const newMachine = await newStorage(t);
    const withoutKey = await runMain(t, newMachine, ['restore', file]);
    assert.equal(withoutKey.code, 1);
    assert.match(withoutKey.stderr, /is missing.*--key/);
    assert.match(
      (await runMain(t, newMachine, ['restore', file, '--key', keyFile])).stdout,
      /Restored 1 shop/,
    );

    const moved = await (await openServer(t, newMachine)).owner();
    assert.deepEqual(idsOf(await moved.rows('products')), idsOf(await device.rows('products')));
    for (let index = 0; index < 25; index++) {
      assert.deepEqual((await moved.call('GET', `/media/photo-${index}`)).bytes, jpeg(`photo ${index}`));
    }
  });

  it("replaces a server's shop only when told to, and sets its key aside", async (t) => {
    const source = await sqlite(t);
    await (await (await openServer(t, source)).owner()).push([[customer('backed-up')]]);
    const { storage, file, server } = await setUp(t, openServer);
    await (await server.owner()).push([[customer('replaced')]]);
    await server.close();
    await backUp(source, file);
    const oldKey = readFileSync(`${storage.dataDir}.key`);
    const args = ['restore', file, '--key', `${source.dataDir}.key`];

    assert.match((await runMain(t, storage, args)).stderr, /add --replace/);
    assert.equal((await runMain(t, storage, [...args, '--replace'])).code, 0);

    const device = await (await openServer(t, storage)).owner();
    assert.deepEqual(idsOf(await device.rows('customers')), ['backed-up']);
    const folder = dirname(storage.dataDir);
    const setAside = readdirSync(folder).find((name) => name.startsWith('data.key.replaced-'));
    assert.deepEqual(readFileSync(join(folder, setAside)), oldKey);
  });

  it('ends sessions, skips device codes, and makes a device that is ahead push again', async (t) => {
    const { storage, file, server } = await setUp(t);
    const before = await server.user('asha');
    await before.push([[customer('c1')]]);
    await backUp(storage, file);
    const { mark } = bodyOf(await before.push([[customer('c2')]]));
    await server.user('asha');
    await restore({ ...storage, random: () => 0 }, file);

    assertRefused(await before.pull(), 401, 'unauthorized');
    assertRefused(await server.refresh(before.refreshToken), 401, 'unauthorized');
    const newcomer = await server.user('asha');
    assert.equal(newcomer.deviceCode, 'F8');
    // This takes the lost commit's number, so only the mark's tag can show the difference.
    await newcomer.push([[customer('c3')]]);

    const after = await server.user('asha', before.held);
    assert.deepEqual(after.held, before.held);
    assertRefused(await after.pull({ mark }), 409, 'server_restored');
    bodyOf(await after.push([[customer('c1'), customer('c2')]]));
    assert.deepEqual(idsOf(await after.rows('customers')), ['c1', 'c2', 'c3']);
  });

  it('gives different device codes after each restore of one backup onto an empty server', async (t) => {
    const { storage, file, server } = await setUp(t, openServer);
    await server.owner();
    await backUp(storage, file);
    const codes = new Set();
    for (let round = 0; round < 4; round++) {
      const empty = await newStorage(t);
      await restore(empty, file, { keyFile: `${storage.dataDir}.key` });
      codes.add((await (await openServer(t, empty)).owner()).deviceCode);
    }
    // The jumps are truly random here, so one pair in 5,000 is alike.
    assert.ok(codes.size >= 3, [...codes].join());
  });

  it('tells a device of a restore that lost only an image', async (t) => {
    const { storage, file, server } = await setUp(t);
    const device = await server.user('asha');
    await backUp(storage, file);
    await device.upload('photo', jpeg('late'));
    const { mark } = bodyOf(await device.pull());
    await restore(storage, file);
    assertRefused(await (await server.user('asha', device.held)).pull({ mark }), 409, 'server_restored');
  });

  it('deletes again the accounts that were deleted after the backup', async (t) => {
    const { storage, file, server } = await setUp(t);
    const inBackup = await server.user('asha');
    await inBackup.push([[customer('c1')]]);
    await backUp(storage, file);
    const neverBackedUp = await server.user('bala');
    for (const device of [inBackup, neverBackedUp]) bodyOf(await device.call('DELETE', '/account'));
    assert.deepEqual(await restore(storage, file), { shops: 0 });

    for (const [name, device] of Object.entries({ asha: inBackup, bala: neverBackedUp })) {
      assertRefused(await server.refresh(device.refreshToken), 410, 'account_deleted');
      const again = await server.user(name, device.held);
      assert.notEqual(again.account.id, device.account.id);
      assert.deepEqual(await again.rows('customers'), []);
    }
  });

  it('keeps the id of an owner who joined after the backup, on any device', async (t) => {
    const { storage, file, server } = await setUp(t);
    await backUp(storage, file);
    const joined = await server.user('asha');
    await restore(storage, file);

    const newPhone = await server.user('asha');
    assert.equal(newPhone.account.id, joined.account.id);
    assert.notEqual(newPhone.deviceCode, joined.deviceCode);
    assert.equal((await newPhone.push([[customer('c1')]])).status, 200);
  });

  it('does not bring back an owner link that Google has replaced', async (t) => {
    const { storage, file, server: personal } = await setUp(t, openServer);
    await personal.owner();
    await backUp(storage, file);
    const server = await openGoogleServer(t, storage);
    const owner = await server.owner();
    const idToken = await server.issuer.idToken({ sub: 'asha', nonce: await server.nonce() });
    bodyOf(await owner.call('POST', '/auth/attach-google', { json: { idToken } }));
    await restore(storage, file);

    assert.equal((await server.user('asha')).account.id, owner.account.id);
    assert.equal((await openServer(t, storage)).ownerSecret, null);
  });

  it('changes nothing when the file is missing, damaged or no backup', async (t) => {
    const { storage, file, server } = await setUp(t, openServer);
    const device = await server.owner();
    await device.push([manyRows('customers', 500)]);
    await assert.rejects(restore(storage, file), /There is no backup/);
    await backUp(storage, file);
    await assert.rejects(backUp(storage, file), /already exists/);

    const whole = readFileSync(file);
    for (const content of ['', 'name,price\n'.repeat(100), whole.subarray(0, whole.length / 2)]) {
      writeFileSync(file, content);
      const { code, stderr } = await runMain(t, storage, ['restore', file, '--replace']);
      assert.equal(code, 1);
      assert.match(stderr, /^.*shops\.backup.*\n$/);
    }
    assert.equal((await device.rows('customers')).length, 500);
  });

  it('refuses to back up a place that no server has used', async (t) => {
    const file = join(tempFolder(t), 'shops.backup');
    await assert.rejects(backUp(await newStorage(t), file), /nothing to back up/);
    assert.equal(existsSync(file), false);
  });
});
