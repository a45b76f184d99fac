import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buy } from '../../../test/support/stockShop.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { addDays, DAY_MS, formatDay } from '../../core/calendar/businessDay.js';
import { parseExpiry } from '../../core/purchases/expiry.js';
import { createAdjustments } from './adjustments.js';
import { createExpiring } from './expiring.js';

async function openDairy(stockMilli) {
  const shop = await openTestShop();
  const curd = await shop.addProduct({ name: 'Curd', salePricePaise: 3000, stockMilli });
  return {
    shop,
    curd,
    receive: (quantity, expiryDay) => buy(shop, [[curd, quantity, 20, { expiryDay }]]),
    sell: (quantity) => shop.sell([{ product: curd, qtyMilli: quantity * 1000 }]),
    listed: async () =>
      (await shop.use(createExpiring).list()).map((lot) => [
        lot.expiryDay,
        lot.qtyMilli / 1000,
        lot.valuePaise,
      ]),
  };
}

test('the earliest date sells first, and a lot is listed with its value from 30 days before', async () => {
  const { shop, receive, sell, listed } = await openDairy(0);
  await receive(10, '2027-02-06');
  await receive(10, '2027-01-20');
  await sell(4);
  assert.deepEqual(await listed(), [['2027-01-20', 6, 12_000]]);
  await sell(7);
  assert.deepEqual(await listed(), []);
  shop.clock.advance(DAY_MS);
  assert.deepEqual(await listed(), [['2027-02-06', 9, 18_000]]);
});

test('goods with no date take their turn, a write-off takes the dated ones, and a lot that is gone stays gone', async () => {
  const { shop, curd, receive, sell, listed } = await openDairy(5000);
  await receive(10, '2027-01-20');
  await receive(8, null);
  await shop.use(createAdjustments).adjust({ productId: curd.id, deltaMilli: -3000, reason: 'damage' });
  assert.deepEqual(await listed(), [['2027-01-20', 7, 14_000]]);
  shop.clock.advance(1000);
  await sell(6);
  assert.deepEqual(await listed(), [['2027-01-20', 6, 12_000]]);
  await sell(6);
  await receive(20, null);
  assert.deepEqual(await listed(), []);
});

test('an expiry is read as packs and bills print it, and nonsense is refused', () => {
  for (const text of [
    '3.27',
    '03/2027',
    '0327',
    '032027',
    'Mar-27',
    'MARCH 2027',
    '2027-03',
    '३१.३.२७',
    '31-Mar-2027',
  ]) {
    assert.equal(parseExpiry(text), '2027-03-31', text);
  }
  for (const text of ['31.2.27', '13.27', '10/03', '27', 'soon', '0.3.27', '1.1.1999', '03/15/2027']) {
    assert.throws(() => parseExpiry(text), { key: 'purchases.badExpiry' }, text);
  }
  const anyDay = fc.nat(7000).map((days) => addDays('2021-01-01', days));
  const forms = (day) => [
    day,
    formatDay(day),
    formatDay(day).replace(/\//g, ''),
    formatDay(day).replace(/\/(20(?=\d\d$))?/g, ''),
  ];
  fc.assert(
    fc.property(anyDay, (day) => forms(day).every((text) => parseExpiry(text) === day)),
    { seed: 6, numRuns: 500 },
  );
});
