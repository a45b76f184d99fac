import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { openNodeDatabase } from '../../../test/support/nodeDatabase.js';
import { buy, correct, exchangeRows, stockOf } from '../../../test/support/stockShop.js';
import { createTestClock, openTestShop } from '../../../test/support/testShop.js';
import { openTwoShops } from '../../../test/support/twoShops.js';
import { readForm } from '../../core/forms/rules.js';
import { formatRecoveryCode, secretRules } from '../../core/lock/secrets.js';
import { SYNCED_TABLES } from '../../core/sync/tables.js';
import { createCounter } from '../billing/counter.js';
import { createCounterInput } from '../billing/counterInput.js';
import { createBillCorrections } from '../bills/billCorrections.js';
import { readBalancePaise } from '../khata/balances.js';
import { createKhata } from '../khata/khata.js';
import { createReturns } from '../returns/returns.js';
import { createInputStream } from '../scanner/inputStream.js';
import { createShopProfile } from '../shop/shopProfile.js';
import { APPROVAL_MS, createLock } from './lock.js';
import { createOwnerPin } from './ownerPin.js';

const PIN = '482916';

const setPin = (shop, values = { newPin: PIN }) => shop.use(createOwnerPin).set(values, randomBytes);
const isLocked = async (shop) => shop.use(createLock).holdsBack(await shop.use(createShopProfile).read());

// `owner.allows` is the answer to each request for the PIN, and `owner.asked` counts them.
async function openLocked() {
  const [database, clock] = [openNodeDatabase(), createTestClock()];
  const shop = await openTestShop({ database, clock });
  const product = await shop.addProduct({ name: 'Oil', salePricePaise: 10000, stockMilli: 50_000 });
  const { id: customerId } = await shop.addCustomer({ name: 'Ramesh', creditLimitPaise: 15000 });
  const code = await setPin(shop);
  const lock = shop.use(createLock);
  lock.close();
  const owner = { allows: false, asked: 0 };
  lock.request.subscribe((request) => {
    if (!request) return;
    owner.asked += 1;
    queueMicrotask(() => {
      owner.couldType = !shop.use(createInputStream).isBusy();
      request.answer(owner.allows);
    });
  });
  return {
    shop,
    product,
    customerId,
    code,
    owner,
    clock,
    restart: () => openTestShop({ shop: null, database, clock }),
  };
}

test('a locked device bills, on credit too, and takes a payment dated today, without asking', async () => {
  const { shop, product, customerId, owner } = await openLocked();
  await shop.sell([{ product }]);
  await shop.sell([{ product }], { customerId, payment: { mode: 'credit' } });
  await shop.use(createKhata).receivePayment(customerId, { amountPaise: 3000, mode: 'cash' });
  assert.equal(await readBalancePaise(shop.store, customerId), 7000);
  assert.equal(owner.asked, 0);
});

test('a count that a wrong clock dated ahead is put right by a sale, with no PIN', async () => {
  const { shop, product, owner, clock } = await openLocked();
  const createdAt = Date.parse('2028-01-06');
  const [opening] = await shop.store.rows('stockMoves');
  const count = { ...opening, id: 'ahead', reason: 'correction', countedMilli: 9000, createdAt };
  await shop.store.write((tx) => tx.merge('stockMoves', [count]));
  await shop.sell([{ product }]);
  assert.ok((await shop.store.row('stockMoves', 'ahead')).createdAt < clock.now() + 1000);
  assert.equal(owner.asked, 0);
});

test('a locked device follows a purchase corrected elsewhere, and notes its paper width, with no PIN', async () => {
  const { shop, product, owner, clock } = await openLocked();
  const phone = await openTestShop({ shop: null, deviceCode: 'B2', clock });
  await exchangeRows(shop, phone);
  await phone.use(createOwnerPin).unlock({ pin: PIN });
  const purchase = await buy(phone, [[product, 10, 80]], { paidMode: 'cash', paidPaise: 80000 });
  await correct(phone, purchase, { 0: { qtyMilli: 20_000, exactRatePaise: 4000 } });
  await exchangeRows(phone, shop);
  await shop.use(createShopProfile).save({ paperWidth: 80 });
  assert.equal(await stockOf(shop, product.id), 70_000);
  assert.equal(owner.asked, 0);
});

test('every other write asks, and leaves nothing behind if the owner says no', async () => {
  const { shop, product, customerId, owner } = await openLocked();
  const bill = await shop.sell([{ product }], { customerId, payment: { mode: 'credit' } });
  const [khata, bills] = [shop.use(createKhata), shop.use(createBillCorrections)];
  const money = { amountPaise: 1000, mode: 'cash' };
  const payment = await khata.receivePayment(customerId, money);
  const partOfBilling = ['billLines', 'printStates', 'learnedWords'];
  const writes = [
    () => khata.receivePayment(customerId, { ...money, day: '2027-01-05' }),
    ...['giveUdhar', 'payOut', 'writeOff'].map((name) => () => khata[name](customerId, money)),
    () => khata.remove(payment.id),
    () => bills.cancel(bill.id),
    () => bills.changePayment(bill.id, { mode: 'upi' }),
    () =>
      shop
        .use(createReturns)
        .save({ billId: bill.id, items: [{ lineId: bill.lines[0].id, qtyMilli: 1000 }] }),
    () => shop.use(createShopProfile).save({ pinHash: null }),
    ...Object.keys(SYNCED_TABLES)
      .filter((table) => !partOfBilling.includes(table))
      .map((table) => () => shop.store.write((tx) => tx.save(table, [{ id: 'any', name: 'Any' }]))),
  ];
  const outbox = () => shop.store.all('SELECT * FROM outbox');
  const before = await outbox();
  for (const write of writes) await assert.rejects(write, { key: 'lock.refused' });
  assert.equal(owner.asked, writes.length);
  assert.deepEqual(await outbox(), before);
});

test('an allowed write happens once, and the device stays locked', async () => {
  const { shop, customerId, owner, clock } = await openLocked();
  owner.allows = true;
  await shop.use(createKhata).giveUdhar(customerId, { amountPaise: 1000 });
  assert.equal(await readBalancePaise(shop.store, customerId), 1000);
  clock.advance(APPROVAL_MS);
  assert.equal(await isLocked(shop), true);
});

test('the cart takes quantities freely, and a typed price or discount only with the PIN', async () => {
  const { shop, product, owner, clock } = await openLocked();
  const counter = shop.use(createCounter);
  await counter.ready();
  const totalAfter = async (change) => {
    change();
    await settle();
    return counter.state.get().priced.totalPaise;
  };
  counter.add([{ product }]);
  const change = (fields) => () => counter.changeLine(counter.activeLine().id, fields);
  assert.equal(await totalAfter(change({ qtyMilli: 2000 })), 20000);
  const typed = [
    change({ unitPricePaise: 0, ownPrice: true }),
    change({ lineDiscountPaise: 500 }),
    change({ lineDiscountBp: 500 }),
    change({ amountPaise: 6000 }),
    () => counter.setDiscount({ discountPaise: 500 }),
    () => counter.setDiscount({ discountBp: 500 }),
    () => counter.add([{ product, unitPricePaise: 9000 }]),
    () => counter.add([{ product: { name: 'Loose', salePricePaise: 500 } }]),
  ];
  for (const each of typed) assert.equal(await totalAfter(each), 20000);
  assert.equal(owner.asked, typed.length);

  owner.allows = true;
  assert.equal(await totalAfter(change({ unitPricePaise: 9000, ownPrice: true })), 18000);
  owner.allows = false;
  clock.advance(APPROVAL_MS);
  assert.equal(await totalAfter(change({ qtyMilli: 3000 })), 27000);
});

test('a bill that is put back as it was keeps its discount, however long the owner takes to allow it', async () => {
  const shop = await openTestShop();
  const product = await shop.addProduct({ name: 'Oil', salePricePaise: 10000 });
  const bill = await shop.sell([{ product }], { discountPaise: 1000 });
  await setPin(shop);
  shop.use(createLock).close();
  await shop.use(createCounterInput).actions.billAgain(bill.id, { asBilled: true });
  shop.use(createLock).request.get().answer(true);
  await settle();
  assert.equal(shop.use(createCounter).state.get().priced.totalPaise, 9000);
});

test('credit above the limit waits for the PIN, which can be typed while the counter waits', async () => {
  const { shop, product, customerId, owner } = await openLocked();
  const { actions } = shop.use(createCounterInput);
  for (const allows of [false, true]) {
    owner.allows = allows;
    await actions.addProduct(product);
    await actions.addProduct(product);
    await actions.pay();
    await actions.chooseCustomer(customerId);
    await actions.setMode('credit');
    await actions.confirm();
    await actions.answer(true);
    assert.equal(await readBalancePaise(shop.store, customerId), allows ? 40000 : 0);
    assert.equal(owner.couldType, true);
  }
});

test('a device starts locked, and the wait after wrong tries grows and outlasts a restart', async () => {
  const { restart, clock } = await openLocked();
  const attempt = async (pin) => {
    const shop = await restart();
    assert.equal(await isLocked(shop), true);
    await shop.use(createOwnerPin).unlock({ pin });
    assert.equal(await isLocked(shop), false);
  };
  for (let wrong = 1; wrong < 5; wrong++) await assert.rejects(attempt('0000'), { key: 'lock.wrong' });
  await assert.rejects(attempt('0000'), { key: 'lock.waitSeconds', values: { count: 30 } });
  clock.advance(29_000);
  await assert.rejects(attempt(PIN), { key: 'lock.waitSeconds', values: { count: 1 } });
  clock.advance(1000);
  await assert.rejects(attempt('0000'), { values: { count: 60 } });
  clock.set('2020-01-01');
  await assert.rejects(attempt(PIN), { values: { count: 60 } });
  clock.advance(60_000);
  await attempt(PIN);
  await assert.rejects(attempt('0000'), { key: 'lock.wrong' });
});

test('the recovery code sets a new PIN once, and neither is stored as typed', async () => {
  const { shop, code } = await openLocked();
  const typed = {
    recoveryCode: formatRecoveryCode(code).toLowerCase(),
    newPin: '७७११३३',
    again: '771133',
    pin: '',
  };
  const { values } = readForm(secretRules, typed);
  const newCode = await setPin(shop, values);
  await assert.rejects(setPin(shop, values), { key: 'lock.wrongCode' });
  const stored = JSON.stringify([
    await shop.store.rows('shops'),
    await shop.store.all('SELECT * FROM localValues'),
  ]);
  assert.doesNotMatch(stored, new RegExp(`\\b(771133|${newCode})\\b`));
  await shop.use(createOwnerPin).turnOff({ pin: '771133' });
  shop.use(createLock).close();
  assert.equal(await isLocked(shop), false);
});

test('the PIN is the shop’s: changing it needs the present one, and locks the other devices', async () => {
  const { shops, clock, sync } = await openTwoShops();
  const [phone, counter] = shops;
  await setPin(phone);
  await sync();
  assert.deepEqual(await Promise.all(shops.map(isLocked)), [false, true]);
  await counter.use(createOwnerPin).unlock({ pin: PIN });
  await assert.rejects(setPin(counter, { newPin: '1111' }), { key: 'lock.wrong' });
  clock.advance(1000);
  await setPin(phone, { pin: PIN, newPin: '2222' });
  await sync();
  assert.deepEqual(await Promise.all(shops.map(isLocked)), [false, true]);
});
