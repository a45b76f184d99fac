import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runSeed } from './runSeed.js';

const QUICK_SEEDS = 25;

const EVERY_FAULT = `busyServer captivePortal clockJump crash deletionWithStaleDevice doubleCancel doubleTap
  doubledRequest editDuringCall fullDisk largeImport lateRequest lostRefreshReply lostReply lostRequest midnight
  rejectedGroup saleAndCancelInOnePush saleToDeletedCustomer sameBarcodeTwice serverRestore signOut
  signOutWithPending strayStatus tooLarge backupFile lateSignIn shelfCount discountWithGst
  customersMerged`.split(/\s+/);

test('a quick batch of seeds meets every fault and loses nothing', async (t) => {
  const seen = new Set();
  for (let seed = 1; seed <= QUICK_SEEDS; seed += 1) {
    await t.test(`seed ${seed}`, () => runSeed(seed, (fault) => seen.add(fault)));
  }
  assert.deepEqual(
    EVERY_FAULT.filter((fault) => !seen.has(fault)),
    [],
  );
});

test('a seed plays out the same way every time', async () => {
  const [first, second] = [[], []];
  for (const faults of [first, second]) await runSeed(4, (fault) => faults.push(fault));
  assert.deepEqual(second, first);
});
