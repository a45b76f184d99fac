import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTwoShops } from '../../../test/support/twoShops.js';
import { readPayment } from '../../core/billing/counterRules.js';
import { toCollectPaise } from '../../core/billing/payment.js';
import { typedPaymentOf } from '../../core/bills/corrections.js';
import { fieldsOf } from '../../core/sync/tables.js';
import { readBalancePaise } from '../khata/balances.js';
import { createKhata } from '../khata/khata.js';
import { createReports } from '../reports/reports.js';
import { readStock } from '../stock/stockMoves.js';
import { createBillCorrections } from './billCorrections.js';

async function open() {
  const { shops, clock, sync } = await openTwoShops({ gstRegistered: true });
  const [shop] = shops;
  const product = await shop.addProduct({
    name: 'Rice',
    salePricePaise: 105000,
    gstRateBp: 500,
    stockMilli: 5000,
  });
  const [wrong, right] = [
    await shop.addCustomer({ name: 'Ramesh' }),
    await shop.addCustomer({ name: 'Rakesh' }),
  ];
  return {
    ...{ shop, shops, clock, sync, product, wrong, right },
    bills: shop.use(createBillCorrections),
    sell: (payment, customerId = wrong.id) => shop.sell([{ product }], { customerId, payment }),
    balances: (on = shop) => Promise.all([wrong, right].map(({ id }) => readBalancePaise(on.store, id))),
    async moneyOn(day) {
      const { netCashPaise, netUpiPaise } = await shop.use(createReports).summary({ from: day, to: day });
      return [netCashPaise, netUpiPaise];
    },
  };
}

test('a credit bill on the wrong customer moves to the right khata the next day, and no cash moves', async () => {
  const { bills, sell, clock, right, balances, moneyOn } = await open();
  const { id } = await sell({ mode: 'credit' });
  clock.set('2027-01-07T10:00+05:30');
  await assert.rejects(bills.cancel(id), { key: 'bills.tooLateToCancel' });
  await bills.changePayment(id, { mode: 'credit', customerId: right.id });
  assert.deepEqual(
    [await balances(), await moneyOn('2027-01-07')],
    [
      [0, 105000],
      [0, 0],
    ],
  );
  assert.equal((await bills.get(id)).buyer.name, 'Rakesh');

  await bills.changePayment(id, { mode: 'split', cashPaise: 5000, upiPaise: 60000 });
  assert.deepEqual(
    [await balances(), await moneyOn('2027-01-06')],
    [
      [0, 40000],
      [5000, 60000],
    ],
  );
});

test('old dues paid with a bill follow it to the right customer', async () => {
  const { shop, bills, sell, wrong, right, balances } = await open();
  await shop.use(createKhata).giveUdhar(wrong.id, { amountPaise: 20000 });
  const { id } = await sell({ mode: 'cash', cashPaise: 110000, withDues: true });
  await bills.changePayment(id, { mode: 'cash', customerId: right.id });
  assert.deepEqual(await balances(), [20000, -5000]);
});

test('a change keeps a buyer with a GSTIN and the place of supply, and refuses what does not add up', async () => {
  const { shop, bills, sell, right } = await open();
  const firm = await shop.addCustomer({ name: 'Firm', gstin: '27AAPFU0939F1ZV', stateCode: '27' });
  const far = await shop.addCustomer({ name: 'Far', stateCode: '29' });
  const [toFirm, toFar] = [await sell({ mode: 'cash' }, firm.id), await sell({ mode: 'cash' }, far.id)];
  const refuses = (bill, change, key) => assert.rejects(bills.changePayment(bill.id, change), { key });
  await refuses(toFirm, { mode: 'cash', customerId: right.id }, 'bills.keepsBuyer');
  await refuses(toFar, { mode: 'cash', customerId: null }, 'bills.needsBuyer');
  await refuses(toFar, { mode: 'credit', customerId: null }, 'bills.creditNeedsCustomer');
  await refuses(toFar, { mode: 'split', cashPaise: 105001 }, 'bills.overTotal');
  await bills.changePayment(toFar.id, { mode: 'upi', customerId: right.id });
  const { buyer, igstPaise } = await bills.get(toFar.id);
  assert.deepEqual([buyer.name, buyer.stateCode, igstPaise], ['Rakesh', '29', 5000]);
});

test('a cancel restores stock once, and voids a payment that another device changed meanwhile', async () => {
  const { shops, bills, sell, sync, clock, product, right, balances, moneyOn } = await open();
  const { id, day } = await sell({ mode: 'credit' });
  await sync();
  await bills.cancel(id);
  await bills.cancel(id);
  clock.advance(1000);
  await shops[1]
    .use(createBillCorrections)
    .changePayment(id, { mode: 'split', cashPaise: 500, customerId: right.id });
  await sync();
  for (const shop of shops) {
    assert.deepEqual(await balances(shop), [0, 0]);
    assert.equal((await readStock(shop.store, [product.id])).get(product.id).stockMilli, 5000);
  }
  assert.deepEqual(await moneyOn(day), [0, 0]);
});

test('a bill as it was paid has every field of a bill', async () => {
  const { shop } = await open();
  const columns = (await shop.store.all('PRAGMA table_info(billsAsPaid)')).map(({ name }) => name);
  assert.deepEqual(
    fieldsOf('bills').filter(({ name }) => !columns.includes(name)),
    [],
  );
});

test('the bill that corrects a paid one asks only for the difference', async () => {
  const { sell } = await open();
  const typed = typedPaymentOf(await sell({ mode: 'upi' }));
  function cashAndUpi(totalPaise, changes) {
    const { shares } = readPayment({ ...typed, ...changes }, totalPaise, { balancePaise: 5000 });
    return ['cash', 'upi'].map((mode) => toCollectPaise(mode, shares, typed.paidBefore));
  }
  assert.deepEqual(cashAndUpi(111000), [0, 6000]);
  assert.deepEqual(cashAndUpi(111000, { withDues: true }), [0, 11000]);
  assert.deepEqual(cashAndUpi(100000), [0, -5000]);
  assert.deepEqual(cashAndUpi(111000, { mode: 'split', upiPaise: '1050', cashPaise: '100' }), [6000, 0]);
});
