import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTestShop } from '../../../test/support/testShop.js';
import { reversalOf } from '../../core/khata/entries.js';
import { createBillCorrections } from '../bills/billCorrections.js';
import { createBillList } from '../bills/billList.js';
import { createReports } from '../reports/reports.js';
import { createCustomers } from './customers.js';
import { createKhata } from './khata.js';

async function open() {
  const shop = await openTestShop();
  const khata = shop.use(createKhata);
  const { id } = await shop.addCustomer({ name: 'Ramesh' });
  const product = await shop.addProduct({ name: 'Atta', salePricePaise: 30000 });
  return {
    ...shop,
    id,
    khata,
    buy: (mode) => shop.sell([{ product }], { customerId: id, payment: { mode } }),
    pay: (amountPaise) => khata.receivePayment(id, { amountPaise, mode: 'upi' }),
    figuresOn: (day) => shop.use(createReports).report({ from: day, to: day }),
    balances: async (limit = 50) =>
      (await khata.latestEntries(id, limit)).map((entry) => entry.balanceAfterPaise).reverse(),
  };
}

test('a bill of 300 on credit and 100 repaid leave balances of 300 and 200', async () => {
  const { buy, pay, balances } = await open();
  await buy('credit');
  await pay(10000);
  assert.deepEqual(await balances(), [30000, 20000]);
  assert.deepEqual(await balances(1), [20000]);
});

test('cancelling a partly repaid bill leaves an advance', async () => {
  const { buy, pay, balances, use, clock } = await open();
  const bill = await buy('credit');
  await pay(10000);
  clock.advance(1000);
  await use(createBillCorrections).cancel(bill.id);
  assert.deepEqual(await balances(), [0, -10000]);
});

const [TODAY, TOMORROW] = ['2027-01-06', '2027-01-07'];

test('4000 typed for a cash payment of 400, and put right the next day, is 400 that day and 0 today', async () => {
  const { khata, id, clock, figuresOn } = await open();
  const payment = await khata.receivePayment(id, { amountPaise: 400000, mode: 'cash' });
  clock.set(`${TOMORROW}T10:00+05:30`);
  await khata.correct(payment.id, { amountPaise: -40000 });
  assert.deepEqual(
    [(await figuresOn(TODAY)).netCashPaise, (await figuresOn(TOMORROW)).netCashPaise],
    [40000, 0],
  );
  const lines = await khata.latestEntries(id, 50);
  assert.deepEqual(
    lines.map((line) => [line.amountPaise, line.firstPaise]),
    [[-40000, -400000]],
  );
});

test('a forgotten payment counts on its own day, which cannot be in the future', async () => {
  const { khata, id, buy, balances, figuresOn } = await open();
  await buy('credit');
  await khata.receivePayment(id, { amountPaise: 5000, mode: 'cash', day: '2027-01-04' });
  assert.deepEqual(await balances(), [-5000, 25000]);
  assert.equal((await figuresOn('2027-01-04')).netCashPaise, 5000);
  await assert.rejects(khata.receivePayment(id, { amountPaise: 1, day: TOMORROW }), {
    key: 'khata.futureDay',
  });
});

test('handing back an advance of 300 lowers the cash, and is no credit given', async () => {
  const { khata, id, pay, balances, figuresOn, clock } = await open();
  await pay(30000);
  clock.advance(1000);
  await khata.payOut(id, { amountPaise: 30000, mode: 'cash' });
  const { netCashPaise, creditGivenPaise } = await figuresOn(TODAY);
  assert.deepEqual([netCashPaise, creditGivenPaise, await balances()], [-30000, 0, [-30000, 0]]);
});

test('a write-off is a loss that moves no money, and is never more than the dues', async () => {
  const { khata, id, buy, balances, figuresOn } = await open();
  await buy('credit');
  const entry = await khata.writeOff(id, { amountPaise: 300, mode: 'cash' });
  const { netCashPaise, collected, losses } = await figuresOn(TODAY);
  assert.deepEqual([netCashPaise, collected.totalPaise, losses.totalPaise], [0, 0, 300]);
  const tooLarge = (amount) => ({ key: 'khata.writeOffTooLarge', values: { amount } });
  await assert.rejects(khata.writeOff(id, { amountPaise: 29701 }), tooLarge('₹297.00'));
  await assert.rejects(khata.correct(entry.id, { amountPaise: -30001 }), tooLarge('₹300.00'));
  assert.deepEqual(await balances(), [30000, 29700]);
});

test('a statement starts from the opening balance, and leaves out what was undone', async () => {
  const { khata, use, store, clock } = await open();
  const { id } = await use(createCustomers).save({ name: 'Sunita', openingBalancePaise: 75000 });
  const pay = (amountPaise) => khata.receivePayment(id, { amountPaise, mode: 'cash' });
  await khata.remove((await khata.giveUdhar(id, { amountPaise: 105000 })).id);
  await khata.correct((await pay(400000)).id, { amountPaise: -40000 });
  await pay(30000);
  // As release 1.0 undid a mistake.
  const mistake = await pay(100000);
  await store.write((tx) => tx.save('ledgerEntries', [reversalOf(mistake, clock.now())]));
  const { period, entries, ...totals } = await khata.statement(id, { from: '2027-01-01', to: '2027-01-31' });
  assert.deepEqual(totals, { openingPaise: 75000, upPaise: 0, downPaise: 70000, closingPaise: 5000 });
  assert.equal(entries.length, 2);
});

test('dues are as old as the oldest credit that payments have not cleared', async () => {
  const { khata, id, pay, use } = await open();
  for (const day of ['2026-11-01', '2026-12-01', TODAY])
    await khata.giveUdhar(id, { amountPaise: 1000, day });
  const after = async (paise) => (await pay(paise)) && (await use(createCustomers).dueSince())[id];
  assert.equal(await after(999), '2026-11-01');
  assert.equal(await after(1), '2026-12-01');
  assert.equal(await after(2000), undefined);
});

test("a bill's entry cannot be removed from the khata", async () => {
  const { khata, id, buy } = await open();
  const bill = await buy('credit');
  const [entry] = await khata.latestEntries(id, 1);
  assert.equal(entry.billNo, bill.billNo);
  await assert.rejects(khata.remove(entry.id), { key: 'khata.cannotCorrect' });
});

test('the purchase history holds cash bills too, newest first', async () => {
  const { use, id, buy, clock } = await open();
  const onCredit = await buy('credit');
  clock.advance(1000);
  const inCash = await buy('cash');
  assert.deepEqual(
    (await use(createBillList).ofCustomer(id, 50)).map((bill) => [bill.id, bill.items]),
    [
      [inCash.id, 'Atta'],
      [onCredit.id, 'Atta'],
    ],
  );
});

test("a statement opens with the balance before its first day, by India's midnight", async () => {
  const { khata, id, buy, pay, clock } = await open();
  clock.set('2026-11-30T23:59:59+05:30');
  await buy('credit');
  clock.set('2026-12-01T00:00:00+05:30');
  await pay(10000);
  clock.set('2026-12-31T23:59:59+05:30');
  await khata.giveUdhar(id, { amountPaise: 2500 });
  clock.set('2027-01-01T00:00:00+05:30');
  await pay(7000);
  const { period, entries, ...totals } = await khata.statement(id, { from: '2026-12-01', to: '2026-12-31' });
  assert.deepEqual(totals, { openingPaise: 30000, upPaise: 2500, downPaise: 10000, closingPaise: 22500 });
  assert.deepEqual(
    entries.map((entry) => entry.balanceAfterPaise),
    [20000, 22500],
  );
});
