import assert from 'node:assert/strict';
import { test } from 'node:test';
import { networks } from '../../../test/fakes/standInServer.js';
import { openSyncedShop } from '../../../test/support/syncedShops.js';
import { createTestClock } from '../../../test/support/testShop.js';
import { DAY_MS } from '../../core/calendar/businessDay.js';
import { createBillCorrections } from '../bills/billCorrections.js';
import { createShelfCount } from '../stock/shelfCount.js';
import { readStock } from '../stock/stockMoves.js';
import { createClockWatch } from './clockWatch.js';

const HOUR_MS = DAY_MS / 24;
const YEAR_MS = 365 * DAY_MS;

async function openTill(t) {
  const trueClock = createTestClock();
  const shop = await openSyncedShop(t, { clock: trueClock.now });
  const clock = { errorMs: 0, now: () => trueClock.now() + clock.errorMs };
  const till = await shop.addDevice({ clock, learnsTime: true });
  await till.sync();
  const watch = till.shop.use(createClockWatch);
  function sell() {
    trueClock.advance(1000);
    return shop.sellSugar(till);
  }
  return { ...shop, trueClock, clock, till, watch, sell, doubt: async () => (await watch.check())?.kind };
}

for (const errorMs of [YEAR_MS, -YEAR_MS]) {
  test(`a clock a year ${errorMs > 0 ? 'ahead' : 'behind'} is told once and corrected, until it is set`, async (t) => {
    const { clock, till, watch, sell, doubt } = await openTill(t);
    assert.equal(await doubt(), undefined);
    clock.errorMs = errorMs;
    assert.equal(await doubt(), errorMs > 0 ? 'longAfter' : 'beforeLastSync');
    await till.sync();
    assert.equal(await doubt(), 'wrong');
    watch.accept(await watch.check());
    assert.deepEqual([(await sell()).day, await doubt()], ['2027-01-06', undefined]);

    clock.errorMs = 0;
    assert.deepEqual([await doubt(), (await sell()).day], [undefined, '2027-01-06']);
  });
}

test('a clock before the last bill is told, and one misdated bill is not asked about for ever', async (t) => {
  const { clock, trueClock, sell, doubt } = await openTill(t);
  clock.errorMs = YEAR_MS;
  await sell();
  clock.errorMs = 0;
  assert.equal(await doubt(), 'beforeLastBill');
  await sell();
  trueClock.advance(DAY_MS);
  assert.equal(await doubt(), undefined);
});

test('the owner can overrule a server whose own clock is wrong', async (t) => {
  const { clock, trueClock, till, watch, sell, doubt } = await openTill(t);
  trueClock.advance(-2 * DAY_MS);
  clock.errorMs = 2 * DAY_MS;
  await till.sync();
  watch.trustDevice();
  await till.sync();
  assert.deepEqual([await doubt(), (await sell()).day], [undefined, '2027-01-06']);
});

async function openFastTill(t) {
  const opened = await openTill(t);
  opened.clock.errorMs = HOUR_MS;
  await opened.till.sync();
  opened.watch.accept(await opened.watch.check());
  return opened;
}

test('a clock that is set right offline stays right', async (t) => {
  const { clock, trueClock, sell } = await openFastTill(t);
  clock.errorMs = 0;
  await sell();
  trueClock.advance(2 * HOUR_MS);
  assert.equal((await sell()).createdAt, trueClock.now());
});

test('a clock that is set right long after the last sync is asked about again', async (t) => {
  const { clock, trueClock, watch, sell, doubt } = await openFastTill(t);
  trueClock.advance(2 * HOUR_MS);
  await sell();
  assert.equal(await doubt(), undefined);
  clock.errorMs = 0;
  assert.equal(await doubt(), 'wrong');
  watch.trustDevice();
  assert.deepEqual([await doubt(), (await sell()).createdAt], [undefined, trueClock.now()]);
});

test('a slow reply does not move the time', async (t) => {
  const { trueClock, till } = await openTill(t);
  till.network = (request, deliver) => deliver(request).finally(() => trueClock.advance(170_000));
  await till.sync();
  assert.equal(till.shop.clock.now(), trueClock.now());
});

test('a shelf counted with the clock a year ahead leaves stock, dates and stamps right', async (t) => {
  const { clock, trueClock, till, device, sugar, sell } = await openTill(t);
  clock.errorMs = YEAR_MS;
  await till.shop.use(createShelfCount).record(sugar.id, 7000);
  await till.shop.use(createShelfCount).apply();
  clock.errorMs = 0;
  await sell();
  await till.sync();
  await device.sync();
  for (const { store } of [till.shop, device.shop]) {
    assert.equal((await readStock(store, [sugar.id])).get(sugar.id).stockMilli, 6000);
    const latest = await store.first('SELECT max(max(createdAt, updatedAt)) AS at FROM stockMoves');
    assert.equal(latest.at, trueClock.now());
  }
});

test('a bill that is cancelled before its re-dated move has arrived still puts its stock back', async (t) => {
  const { clock, till, device, sugar, sell } = await openTill(t);
  clock.errorMs = 2 * DAY_MS;
  const bill = await sell();
  clock.errorMs = 0;
  await till.sync();

  let pulls = 0;
  device.network = (request, deliver) =>
    ++pulls > 1
      ? networks.dropRequest()
      : deliver({ ...request, url: request.url.replace(/limit=\d+/, 'limit=1') });
  await device.sync();
  assert.equal(await device.shop.store.row('stockMoves', bill.lines[0].id), null);
  device.clock.advance(2 * DAY_MS);
  await device.shop.use(createBillCorrections).cancel(bill.id);

  device.network = networks.perfect;
  for (const each of [device, till]) {
    await each.sync();
    assert.equal((await readStock(each.shop.store, [sugar.id])).get(sugar.id).stockMilli, 10_000);
  }
});
