import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { openTestShop } from '../../../test/support/testShop.js';
import { ApiError } from '../api/ApiError.js';
import { createSyncEngine } from './syncEngine.js';
import { createSyncSchedule } from './syncSchedule.js';

// A started schedule on fake timers, whose rounds are only noted.
async function startSchedule(t) {
  const shop = await openTestShop();
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
  const rig = { shop, rounds: [], error: null };
  const engine = { sync: async () => rig.rounds.push(Date.now()) && rig.error };
  rig.schedule = createSyncSchedule({
    store: shop.store,
    use: (factory) => (factory === createSyncEngine ? engine : { sync: async () => null }),
    watchComeback: (listener) => (rig.comeBack = listener) && (() => {}),
  });
  rig.pass = async (ms) => {
    for (let passed = 0; passed < ms; passed += 100) {
      t.mock.timers.tick(100);
      await settle();
    }
  };
  rig.schedule.start(100);
  return rig;
}

test('it syncs at intervals, and once soon after a burst of writes', async (t) => {
  const { shop, rounds, pass } = await startSchedule(t);
  await pass(16_000);
  await shop.addCustomer({ name: 'Asha' });
  await shop.addCustomer({ name: 'Ravi' });
  await pass(2000);
  assert.deepEqual(rounds, [100, 15_100, 16_600]);
});

test('a change to the cart alone starts no sync', async (t) => {
  const { shop, rounds, pass } = await startSchedule(t);
  await pass(1000);
  await shop.store.write((tx) => tx.setLocal('openCart', { lines: [] }));
  await pass(2000);
  assert.deepEqual(rounds, [100]);
});

test('the delay doubles with each failure, and reconnecting cuts it short', async (t) => {
  const rig = await startSchedule(t);
  rig.error = new ApiError('unreachable');
  await rig.pass(20_000);
  rig.error = null;
  rig.comeBack();
  await rig.pass(100);
  assert.deepEqual(rig.rounds, [100, 2100, 6100, 14_100, 20_100]);
});

test('it waits as long as a 429 asks, and does nothing once stopped', async (t) => {
  const rig = await startSchedule(t);
  rig.error = new ApiError('too_many_requests', 30_000);
  await rig.pass(31_000);
  rig.schedule.stop();
  await rig.pass(60_000);
  assert.deepEqual(rig.rounds, [100, 30_100]);
});
