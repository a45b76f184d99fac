import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runSeed } from './runSeed.js';

const QUICK_SEEDS = 25;

const EVERY_FAULT = `busyServer captivePortal clockJump crash deletionWithStaleDevice doubleCancel doubleTap
  doubledRequest editDuringCall fullDisk largeImport lateRequest lostRefreshReply lostReply lostRequest midnight
  rejectedGroup saleAndCancelInOnePush saleToDeletedCustomer sameBarcodeTwice serverRestore signOut
  signOutWithPending strayStatus tooLarge`.split(/\s+/);

test('a quick batch of seeds meets every fault and loses nothing', async (t) => {
  const seen = new Set();
  for (let seed = 1; seed <= QUICK_SEEDS; seed += 1) {
    await t.test(`seed ${seed}`, () => runSeed(seed, (fault) => seen.add(fault)));
  }
  assert.deepEqual([...seen].sort(), EVERY_FAULT);
});

// A resend once split a bill from its stock moves (288), and left out a rejected bill's cancellation (808).
test('seeds that once failed', async () => {
  for (const seed of [288, 808]) await runSeed(seed);
});

test('a seed plays out the same way every time', async () => {
  const [first, second] = [[], []];
  for (const faults of [first, second]) await runSeed(4, (fault) => faults.push(fault));
  assert.deepEqual(second, first);
});
