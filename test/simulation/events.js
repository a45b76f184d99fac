// What can befall a device or the server between two pieces of the owner's work.
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { backUp } from '../../server/backup/backup.js';
import { restore } from '../../server/backup/restore.js';
import { businessDay } from '../../src/core/calendar/businessDay.js';
import { deleteAllData, signOut } from '../../src/services/session/accountActions.js';
import { restoreBackupFile, saveBackupFile } from '../../src/services/session/backupFile.js';
import { joinAccount } from '../../src/services/session/localShops.js';
import { createSyncEngine } from '../../src/services/sync/syncEngine.js';
import { readUnsentBills } from '../../src/services/sync/unsentBills.js';
import { createFakeFiles } from '../fakes/files.js';
import { nodeCipher } from '../support/nodeCipher.js';
import { anyClockError, HOUR_MS } from './world.js';

export async function sync(_, device) {
  const error = await device.sync();
  if (error) throw error;
  device.clock.isCorrected = true;
}

export function passTime(world) {
  const day = businessDay(world.nowMs);
  world.nowMs += world.random.pick([HOUR_MS / 4, HOUR_MS / 2, 1.1 * HOUR_MS]);
  if (businessDay(world.nowMs) !== day) world.saw('midnight');
}

export function jumpClock(world, device) {
  world.saw('clockJump');
  device.clock.errorMs = anyClockError(world);
  device.clock.isCorrected = false;
}

export async function deliverLateRequest({ random, lateRequests, server }) {
  const [request] = lateRequests.splice(random.below(lateRequests.length), 1);
  if (request) await server.deliver(request);
}

export const retryFailed = (_, device) => device.shop.use(createSyncEngine).retryFailed();

export const restart = (_, device) => device.restart();

// A restore can lose rows whose every copy was signed out of existence, so those seeds keep their copies.
export async function leave(world, device) {
  if (world.folder) return;
  world.saw((await device.pending()) > 0 ? 'signOutWithPending' : 'signOut');
  await signOut(device.session);
}

export async function copyByBackupFile(world, from, to) {
  world.saw('backupFile');
  const files = createFakeFiles();
  const sealing = { cipher: nodeCipher, password: 'a password' };
  await saveBackupFile(from.shop, { ...sealing, files });
  files.offer(files.saved[0].name, files.saved[0].bytes);
  await restoreBackupFile(to.session, { ...sealing, file: await files.pick() });
}

export async function signInLate(world, device) {
  await joinAccount(device.session, await device.signIn());
  world.saw('lateSignIn');
}

export async function backUpServer(world) {
  world.backupFile = join(world.folder, 'backup.db');
  await backUp(world.storage, world.backupFile);
}

export function restoreServer(world) {
  world.saw('serverRestore');
  return world.server.restart(() => restore(world.storage, world.backupFile));
}

// One device deletes everything while another holds an unsent bill. Nothing may bring the shop back.
export async function deleteWithStaleDevice(world, sell) {
  world.saw('deletionWithStaleDevice');
  const [deleting, stale, idle] = world.devices;
  const oldId = stale.shop.device.accountId;
  const before = new Set(world.tally.bills.keys());
  await sell(world, stale.shop, stale);
  const unsentIds = [...world.tally.bills.keys()].filter((id) => !before.has(id));

  await deleteAllData(deleting.session);
  assert.equal(deleting.databases.size, 0, 'the deleting device kept its copy');
  await deleting.signIn();
  assert.notEqual(deleting.shop.device.accountId, oldId, 'a deleted account came back');

  if (world.random.chance(0.5)) world.nowMs += 2 * HOUR_MS;
  if (world.backupFile) await restoreServer(world);
  for (const device of [stale, idle]) {
    await device.sync();
    assert.equal(device.state.ended, 'deleted', 'a device was not told of the deletion');
    await device.session.acceptEnd();
    const offered = (await readUnsentBills(device.shop.store)).map((bill) => bill.id);
    assert.deepEqual(offered, device === stale ? unsentIds : [], 'the unsent bills were not offered');
    await device.session.leave({ keepCopy: false });
    assert.equal(device.databases.size, 0, 'a stale device kept its copy');
  }
  while (world.lateRequests.length > 0) await deliverLateRequest(world);

  await stale.signIn();
  await sync(world, stale);
  const left = await stale.shop.store.all(
    'SELECT id FROM shops UNION SELECT id FROM products UNION SELECT id FROM bills',
  );
  assert.deepEqual(left, [], 'deleted rows came back');
}
