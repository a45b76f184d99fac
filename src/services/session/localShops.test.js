import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeFiles } from '../../../test/fakes/files.js';
import { networks, startStandInServer } from '../../../test/fakes/standInServer.js';
import { WORK, WORK_WEIGHTS, checkEveryArea } from '../../../test/simulation/shopWork.js';
import { createWorld, isExpected } from '../../../test/simulation/world.js';
import { nodeCipher as cipher } from '../../../test/support/nodeCipher.js';
import { openSyncedDevice } from '../../../test/support/syncedDevice.js';
import { drawOwnCode } from '../../core/session/ownDeviceCode.js';
import { SYNCED_TABLES } from '../../core/sync/tables.js';
import { readBalancePaise } from '../khata/balances.js';
import { createImages } from '../media/images.js';
import { createLetterhead } from '../printing/letterhead.js';
import { createShelfCount } from '../stock/shelfCount.js';
import { deleteAllData, signOut } from './accountActions.js';
import { restoreBackupFile, saveBackupFile } from './backupFile.js';
import { readBackupState } from './backupReminder.js';
import { canJoin, joinAccount, openAccountInstead, openLocalShop } from './localShops.js';

const DAY_MS = 86_400_000;
const PASSWORD = 'ज़रूरी 1234';
const PHOTO = Buffer.from('ffd8ffe0aa', 'hex').toString('base64');

const billNumbers = async ({ shop }) => (await shop.store.rows('bills')).map(({ billNo }) => billNo).sort();
const join = async (device) => joinAccount(device.session, await device.signIn());

const contentsOf = ({ shop }, more = []) =>
  Promise.all([
    ...Object.keys(SYNCED_TABLES).map((table) => shop.store.rows(table, 'ORDER BY id')),
    ...more.map((table) => shop.store.all(`SELECT * FROM ${table} ORDER BY 1`)),
  ]);

async function setUp(t) {
  const server = await startStandInServer();
  t.after(server.close);
  const device = await openSyncedDevice(server);
  device.network = () => assert.fail('A shop with no account calls no server');
  await openLocalShop(device.session);
  await device.setUpShop();
  const imageId = await device.shop.use(createImages).save({ base64: PHOTO, thumbnailBase64: PHOTO });
  const sugar = await device.shop.addProduct({
    name: 'Sugar',
    salePricePaise: 4800,
    stockMilli: 10_000,
    imageId,
  });
  const asha = await device.shop.addCustomer({ name: 'आशा' });
  const sell = (seller) =>
    seller.shop.sell([{ product: sugar }], { customerId: asha.id, payment: { mode: 'credit' } });
  await sell(device);
  device.network = networks.perfect;
  return { device, sugar, asha, sell, newDevice: () => openSyncedDevice(server) };
}

async function backUp({ shop }, options) {
  const files = createFakeFiles();
  await saveBackupFile(shop, { files, cipher, password: PASSWORD, ...options });
  return files.saved[0].bytes;
}

async function restore({ session }, bytes, password = PASSWORD) {
  const files = createFakeFiles();
  files.offer('shop.shopbackup', bytes);
  await restoreBackupFile(session, { file: await files.pick(), cipher, password });
}

test('signing in later uploads everything, and changes no bill number', async (t) => {
  const { device, sugar, sell, newDevice } = await setUp(t);
  await device.restart();
  const { deviceCode } = device.shop.device;
  await join(device);
  await device.restart();
  await sell(device);
  assert.equal(await device.sync(), null);
  assert.equal(await device.pending(), 0);

  const other = await newDevice();
  await other.signIn();
  await other.sync();
  assert.deepEqual(await contentsOf(other), await contentsOf(device));
  assert.deepEqual(await billNumbers(other), [`${deviceCode}-000001`, `${deviceCode}-000002`]);
  assert.ok((await other.shop.use(createImages).uri(sugar.imageId, { thumbnail: true })).endsWith(PHOTO));

  await sell(device);
  await signOut(device.session);
  await device.signIn();
  assert.equal((await sell(device)).billNo, `${deviceCode}-000004`);
});

test("every area's work, and the letterhead, come through a backup file and a late sign-in", async (t) => {
  const world = await createWorld(1, { saw() {} });
  t.after(world.close);
  const [first, restored, added] = world.devices;
  for (const { clock } of world.devices) clock.errorMs = 0;
  await openLocalShop(first.session);
  await first.setUpShop();
  const letterhead = { fssai: '11521999000123', logo: { width: 8, height: 1 } };
  await first.shop.use(createLetterhead).save(letterhead);
  const names = Array.from({ length: 120 }, () => world.random.weighted(WORK_WEIGHTS));
  for (const name of ['addProduct', 'addCustomer', ...names]) {
    world.nowMs += 600_000;
    try {
      await WORK[name].run(world, first.shop, first);
    } catch (error) {
      if (!isExpected(error)) throw error;
    }
  }
  await restore(restored, await backUp(first));
  assert.deepEqual(await contentsOf(restored, ['images']), await contentsOf(first, ['images']));

  for (const device of [restored, added, first]) {
    await (device === added ? device.signIn() : join(device));
    assert.equal(await device.sync(), null);
    await checkEveryArea(world, device.shop);
    const { fssai, logo } = await device.shop.use(createLetterhead).read();
    assert.deepEqual({ fssai, logo }, letterhead);
    assert.deepEqual(await contentsOf(device), await contentsOf(restored));
  }
});

test('a shop set up in an account that another has since joined is set apart, and harms neither', async (t) => {
  const { device, newDevice } = await setUp(t);
  const late = await newDevice();
  await late.signIn();
  await join(device);
  await device.sync();
  const before = await contentsOf(device);
  late.clock.advance(DAY_MS);
  await late.setUpShop({ name: 'Laxmi Stores' });
  await late.shop.sell([{ product: await late.shop.addProduct({ name: 'Tea', salePricePaise: 1000 }) }]);

  assert.equal((await late.sync())?.code, 'other_shop');
  await late.restart();
  assert.deepEqual(late.state, { status: 'signedOut', ended: 'otherShop' });
  await late.signIn();
  await late.sync();
  assert.deepEqual(await contentsOf(late), before);

  await deleteAllData(late.session);
  const [copy] = late.session.saved().localShops;
  await openLocalShop(late.session, copy);
  await join(late);
  await late.sync();
  const other = await newDevice();
  await other.signIn();
  await other.sync();
  assert.deepEqual([copy.name, await billNumbers(other)], ['Laxmi Stores', ['A1-000001']]);
  assert.deepEqual(await contentsOf(other), await contentsOf(late));
});

test('a claim whose reply was lost gives no way into a shop that was set up afterwards', async (t) => {
  const { device, newDevice } = await setUp(t);
  const arrival = await device.signIn();
  device.network = networks.dropReply;
  await assert.rejects(joinAccount(device.session, arrival), { code: 'unreachable' });
  device.network = networks.perfect;
  const other = await newDevice();
  await other.signIn();
  await other.setUpShop({ name: 'Laxmi Stores' });
  await other.sync();
  await assert.rejects(join(device), { code: 'other_shop' });
});

test('a restored shop that joined, but was beaten to the first push, sends none of its bills', async (t) => {
  const { device, sell, newDevice } = await setUp(t);
  const [restored, other] = [await newDevice(), await newDevice()];
  await restore(restored, await backUp(device));
  await sell(restored);
  const before = await contentsOf(restored);
  await join(restored);
  await other.signIn();
  await other.setUpShop({ name: 'Laxmi Stores' });
  for (const each of [other, restored, other]) await each.sync();
  assert.deepEqual(await billNumbers(other), []);
  await restored.session.acceptEnd();
  await openLocalShop(restored.session, restored.session.saved().localShops[0]);
  assert.deepEqual(await contentsOf(restored), before);
});

test('another shop is never mixed in, and can still be opened', async (t) => {
  const { device, newDevice } = await setUp(t);
  const before = await contentsOf(device);
  const other = await newDevice();
  await other.signIn();
  await other.setUpShop({ name: 'Laxmi Stores' });
  await other.sync();

  const arrival = await device.signIn();
  assert.deepEqual([arrival.account.shopName, canJoin(arrival, device.shop.device)], ['Laxmi Stores', false]);
  await assert.rejects(joinAccount(device.session, arrival), { code: 'other_shop' });
  await openAccountInstead(device.session, arrival);
  await device.sync();
  assert.deepEqual(await billNumbers(device), []);

  await deleteAllData(device.session);
  const [copy] = device.session.saved().localShops;
  assert.equal(copy.name, 'Ganesh Kirana');
  await openLocalShop(device.session, copy);
  assert.deepEqual(await contentsOf(device), before);
  await deleteAllData(device.session);
  assert.equal(device.databases.size, 0);
});

test('a backup file gives the same shop with a new code, and the two copies merge in one account', async (t) => {
  const { device, sugar, asha, sell, newDevice } = await setUp(t);
  await device.shop.use(createShelfCount).record(sugar.id, 7000);
  const restored = await newDevice();
  await restore(restored, await backUp(device), PASSWORD.normalize('NFD').replace('\u091c\u093c', '\u095b'));
  const local = ['images', 'shelfCount', 'productStock'];
  assert.deepEqual(await contentsOf(restored, local), await contentsOf(device, local));
  assert.notEqual(restored.shop.device.deviceCode, device.shop.device.deviceCode);

  await sell(restored);
  await join(restored);
  await restored.sync();
  const third = await newDevice();
  await third.signIn();
  await third.sync();
  assert.deepEqual(await contentsOf(third), await contentsOf(restored));

  await sell(device);
  await join(device);
  for (const each of [device, restored]) assert.equal(await each.sync(), null);
  assert.deepEqual(await contentsOf(restored), await contentsOf(device));
  assert.equal(new Set(await billNumbers(device)).size, 3);
  assert.equal(await readBalancePaise(device.shop.store, asha.id), 14_400);
});

test("a restored copy takes in the unsent work of the account's own copy on that device", async (t) => {
  const { device, sell, newDevice } = await setUp(t);
  const bytes = await backUp(device);
  await join(device);
  await sell(device);
  await signOut(device.session);
  await restore(device, bytes);
  await join(device);
  await device.sync();

  const other = await newDevice();
  await other.signIn();
  await other.sync();
  assert.deepEqual([(await billNumbers(other)).length, device.databases.size], [2, 1]);
});

test('a wrong password or a damaged file changes nothing, and a good one overwrites nothing', async (t) => {
  const { device, sell } = await setUp(t);
  const bytes = await backUp(device);
  await sell(device);
  await signOut(device.session);
  const before = structuredClone(device.session.saved());
  const flipped = (at) => Buffer.from(bytes).fill(bytes[at] ^ 1, at, at + 1);
  const firstPartEnd = 41 + bytes.readUInt32BE(37);

  const attempts = [
    ['wrongPassword', bytes, 'another password'],
    ['notABackup', Buffer.alloc(0)],
    ['notABackup', Buffer.from('name,price\n'.repeat(9))],
    ['newer', flipped(19)],
    ['damaged', flipped(37)],
    ['damaged', flipped(bytes.length - 1)],
    ['damaged', bytes.subarray(0, -1)],
    ['damaged', bytes.subarray(0, firstPartEnd)],
    ['damaged', Buffer.concat([bytes, bytes.subarray(firstPartEnd)])],
  ];
  for (const [key, ...given] of attempts) {
    await assert.rejects(restore(device, ...given), { key: `backupFile.${key}` });
    assert.deepEqual([device.session.saved(), device.databases.size], [before, 1]);
  }

  await restore(device, bytes);
  assert.equal((await billNumbers(device)).length, 1);
  await signOut(device.session);
  await openLocalShop(device.session, before.localShops[0]);
  assert.equal((await billNumbers(device)).length, 2);
});

test('a backup is due once work has been in none for a week', async (t) => {
  const { device, sell } = await setUp(t);
  async function isDueAfter(days) {
    device.clock.advance(days * DAY_MS);
    return (await readBackupState(device.shop)).isDue;
  }
  assert.deepEqual([await isDueAfter(6), await isDueAfter(1)], [false, true]);
  await backUp(device, { askIfKept: async () => false });
  assert.equal(await isDueAfter(0), true);
  await restore(device, await backUp(device));
  assert.equal(await isDueAfter(30), false);
  await signOut(device.session);
  await openLocalShop(device.session, device.session.saved().localShops[1]);
  assert.equal(await isDueAfter(0), false);
  await sell(device);
  assert.deepEqual([await isDueAfter(6), await isDueAfter(1)], [false, true]);
});

test('a drawn code is unlike any that is taken', () => {
  const draws = [0, 0, 0, 0, 0, 0.99];
  assert.equal(
    drawOwnCode(() => draws.shift(), ['1AA']),
    '1A9',
  );
});
