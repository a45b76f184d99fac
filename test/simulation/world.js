// One seed's server, three devices and tally.
import { join } from 'node:path';
import { v7 } from 'uuid';
import { InputError } from '../../src/core/InputError.js';
import { ApiError } from '../../src/services/api/ApiError.js';
import { startStandInServer } from '../fakes/standInServer.js';
import { openSyncedDevice } from '../support/syncedDevice.js';
import { createFaultyDisk, DiskFault } from './faultyDisk.js';
import { createFaultyNetwork } from './faultyNetwork.js';
import { createRandom } from './random.js';
import { WORK } from './shopWork.js';
import { createTally } from './tally.js';

export const HOUR_MS = 3_600_000;
const DEVICE_COUNT = 3;
// Late in the evening, so that most seeds pass midnight.
const START_MS = Date.parse('2027-03-31T22:00:00+05:30');
const CLOCK_ERRORS_MS = [0, 0, 0, 90_000, -HOUR_MS, 5 * HOUR_MS, -400 * 24 * HOUR_MS, 400 * 24 * HOUR_MS];

export const anyClockError = ({ random, hasWrongClocks }) =>
  hasWrongClocks ? random.pick(CLOCK_ERRORS_MS) : 0;

// What the app shows as a message. Anything else is a bug.
export const isExpected = (error) => [InputError, ApiError, DiskFault].some((kind) => error instanceof kind);

async function addDevice(world, number) {
  const ids = createRandom(world.seed, `ids ${number}`);
  const disk = createFaultyDisk();
  const clock = { errorMs: anyClockError(world), now: () => world.nowMs + clock.errorMs };
  const device = await openSyncedDevice(world.server, {
    clock,
    learnsTime: true,
    newId: () => v7({ msecs: clock.now(), random: ids.bytes(16) }),
    random: createRandom(world.seed, `codes ${number}`).next,
    wrapDatabase: disk.wrap,
  });
  device.disk = disk;
  device.network = createFaultyNetwork(world, device);
  return device;
}

function holdsSaleAndCancel(groups) {
  const billIds = groups.flatMap(({ rows }) =>
    rows.filter((row) => row.table === 'bills').map((row) => row.rowId),
  );
  return new Set(billIds).size < billIds.length;
}

export const hasShop = async (device) => (await device.shop.store.rows('shops')).length > 0;

// With a `folder`, the server is on disk, and so can be backed up and restored.
export async function createWorld(seed, { folder, saw }) {
  const random = createRandom(seed, 'world');
  const world = {
    seed,
    random,
    saw,
    folder,
    storage: folder && { dataDir: join(folder, 'data'), random: createRandom(seed, 'server').next },
    nowMs: START_MS,
    isCalm: true,
    hasWrongClocks: random.chance(0.6),
    faultiness: random.pick([0.3, 1, 1, 3]),
    tally: createTally(),
    lateRequests: [],
    removedCustomers: new Set(),
    redatedIds: new Set(),
    barcodeUses: 0,
    devices: [],

    watchPush({ groups }) {
      if (holdsSaleAndCancel(groups)) saw('saleAndCancelInOnePush');
      for (const { payload } of groups.flatMap(({ rows }) => rows))
        if (payload.stamps?.createdAt) world.redatedIds.add(payload.id);
    },

    async editOn(device) {
      const work = WORK[random.pick(['editField', 'editField', 'cancel', 'sell'])];
      const run = () => work.run(world, device.shop, device);
      try {
        // Until its shop has come, a device shows no screen that edits.
        if (!(await device.disk.sparing(() => hasShop(device)))) return;
        await (work.readsBack ? device.disk.sparing(run) : run());
      } catch (error) {
        // Thrown from inside the network, it would pass for a lost reply.
        if (!isExpected(error)) world.bug = error;
      }
    },

    async close() {
      for (const device of world.devices) await device.close();
      await world.server.close();
    },
  };
  world.server = await startStandInServer({ ...world.storage, clock: () => world.nowMs });
  for (let number = 0; number < DEVICE_COUNT; number += 1) world.devices.push(await addDevice(world, number));
  return world;
}
