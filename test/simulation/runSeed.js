import assert from 'node:assert/strict';
import { withTemporaryFolder } from '../../scripts/support/temporaryFolder.js';
import { createAccountApi } from '../../src/services/api/accountApi.js';
import { openLocalShop } from '../../src/services/session/localShops.js';
import { pushOutbox } from '../../src/services/sync/push.js';
import { createSyncEngine } from '../../src/services/sync/syncEngine.js';
import { checkBillsAreWhole, checkOutboxIsEmptyOrFailed, checkSameRows } from './checks.js';
import * as events from './events.js';
import { createRandom } from './random.js';
import { checkEveryArea, WORK, WORK_WEIGHTS } from './shopWork.js';
import { importProducts } from './work/catalogue.js';
import { sellLongBills } from './work/sales.js';
import { createWorld, hasShop, isExpected } from './world.js';

const EVENTS = { ...events };
const STEPS = 120;
const IMPORT_ROWS = 5_000;
const GST_SHOP = { gstRegistered: true, gstin: '27AAPFU0939F1ZV' };
const STEP_WEIGHTS = {
  work: 50,
  sync: 32,
  passTime: 4,
  jumpClock: 2,
  deliverLateRequest: 4,
  retryFailed: 2,
  restart: 2,
  leave: 1,
};

// The slow and rare events go by the seed's number, so that any run of 100 seeds has them all.
const planOf = (seed) => ({
  restores: seed % 4 === 0,
  startsAlone: seed % 3 === 2,
  copiesByFile: seed % 9 === 2,
  deletes: seed % 5 === 0,
  longBills: seed % 100 === 48,
  imports: seed % 100 === 7,
});

// Takes a device as far towards Billing as the network allows, as its screens would. True if it is there.
async function reachBilling(world, device) {
  if (device.state.ended === 'expired' && device.state.status === 'open') {
    // Faults alone never end a session. Only a restore does.
    assert.ok(world.wasRestored, 'a device was signed out for no reason');
    await device.session.acceptEnd();
  }
  assert.notEqual(device.state.ended, 'deleted', 'a device believes that the shop was deleted');
  const [localShop] = device.session.saved().localShops;
  if (device.state.status === 'signedOut')
    await (localShop ? openLocalShop(device.session, localShop) : device.signIn());
  if (localShop && (world.isCalm || world.random.chance(0.1))) await events.signInLate(world, device);
  if (!(await hasShop(device))) await events.sync(world, device);
  return hasShop(device);
}

async function step(world) {
  const { random } = world;
  const device = random.pick(world.devices);
  const kind = random.weighted(STEP_WEIGHTS);
  const work = WORK[random.weighted(WORK_WEIGHTS)];
  world.nowMs += random.pick([0, 1, 20_000]);
  try {
    if (!(await reachBilling(world, device))) return;
    if ((kind === 'sync' || (kind === 'work' && !work.readsBack)) && random.chance(0.12)) {
      device.disk.failAfter(random.below(kind === 'sync' ? 40 : 14), random.pick(['crash', 'full']));
    }
    await (kind === 'work' ? work.run(world, device.shop, device) : EVENTS[kind](world, device));
  } catch (error) {
    if (!isExpected(error)) throw error;
    if (['crash', 'full'].includes(error.message)) world.saw(error.message === 'full' ? 'fullDisk' : 'crash');
  } finally {
    if (device.disk.recover(device.databases.values())) await device.restart();
  }
  if (world.bug) throw world.bug;
  if (kind === 'sync' && device.state.services) await checkBillsAreWhole(world, device.shop);
}

async function syncEveryDevice(world) {
  for (const device of world.devices) {
    if (device.state.status === 'open') await device.sync();
    await reachBilling(world, device);
    await events.sync(world, device);
  }
}

// With the same draws they choose the same bill, which chance alone seldom does.
async function cancelOnTwoDevices(world) {
  for (const { shop } of world.devices.slice(1)) {
    await WORK.cancel.run({ ...world, random: createRandom(world.seed, 'cancel') }, shop).catch((error) => {
      if (!isExpected(error)) throw error;
    });
  }
}

async function settle(world) {
  world.isCalm = true;
  await syncEveryDevice(world);
  for (const device of world.devices) {
    // What a pull brings can queue work of its own, which the next push sends.
    await pushOutbox({ store: device.shop.store, api: device.shop.use(createAccountApi) });
    await checkOutboxIsEmptyOrFailed(device.shop, await device.shop.use(createSyncEngine).readFailed());
    await events.retryFailed(world, device);
  }
  await cancelOnTwoDevices(world);
  await syncEveryDevice(world);
  // Some late requests stay in the air, for the deletion to meet.
  while (world.lateRequests.length > 2) await events.deliverLateRequest(world);
  // Twice, since a pull can lead to a repair that the others must get.
  for (const device of [...world.devices, ...world.devices]) await events.sync(world, device);
  for (const device of world.devices) {
    assert.equal(await device.pending(), 0, 'an outbox is not empty after Retry');
    await checkBillsAreWhole(world, device.shop);
    await checkEveryArea(world, device.shop);
  }
  await checkSameRows(world.devices.map((device) => device.shop));
}

async function play(world, plan) {
  const { random, devices } = world;
  await (plan.startsAlone ? openLocalShop(devices[0].session) : devices[0].signIn());
  await devices[0].setUpShop(random.chance(0.5) ? GST_SHOP : {});
  for (const work of ['addProduct', 'addCustomer']) await WORK[work].run(world, devices[0].shop);
  if (plan.copiesByFile) await events.copyByBackupFile(world, devices[0], devices[1]);
  if (random.chance(0.8) && !plan.startsAlone) await events.sync(world, devices[0]);

  const backUpAt = random.below(STEPS / 2);
  const restoreAt = backUpAt + 1 + random.below(STEPS / 2 - 1);
  if (plan.imports) {
    world.saw('largeImport');
    await importProducts(world, devices[0].shop, IMPORT_ROWS);
  }
  if (plan.longBills && (await reachBilling(world, devices[0]))) {
    await sellLongBills(world, devices[0]);
    // While it is calm, or a rejected bill would be left out of the resend and make it shorter.
    await devices[0].sync();
  }
  world.isCalm = false;
  for (let at = 0; at < STEPS; at += 1) {
    if (plan.restores && at === backUpAt) await events.backUpServer(world);
    if (plan.restores && at === restoreAt) {
      world.wasRestored = true;
      await events.restoreServer(world);
    }
    await step(world);
  }
  await settle(world);
  if (plan.deletes) await events.deleteWithStaleDevice(world, WORK.sell.run);
}

// Rejects with the first broken promise. `saw(name)` hears of each fault that the seed went through.
export function runSeed(seed, saw = () => {}) {
  const plan = planOf(seed);
  async function run(folder) {
    const world = await createWorld(seed, { folder, saw });
    await play(world, plan).finally(world.close);
  }
  return plan.restores ? withTemporaryFolder(run) : run();
}
