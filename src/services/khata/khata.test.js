import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTestShop } from '../../../test/support/testShop.js';
import { createBills } from '../billing/bills.js';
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
  await use(createBills).cancel(bill.id);
  assert.deepEqual(await balances(), [30000, 20000, -10000]);
});

test('a mistyped payment is reversed once, in its own mode, and stays on the ledger', async () => {
  const { khata, id, pay, use } = await open();
  const payment = await pay(500000);
  await khata.reverse(payment.id);
  const [reversal, original] = await khata.latestEntries(id, 50);
  assert.deepEqual([reversal.type, reversal.mode, reversal.amountPaise], ['payment', 'upi', 500000]);
  assert.deepEqual([original.amountPaise, original.reversed], [-500000, true]);
  await assert.rejects(khata.reverse(payment.id), { key: 'khata.cannotReverse' });
  await assert.rejects(khata.reverse(reversal.id), { key: 'khata.cannotReverse' });
  assert.equal((await use(createCustomers).get(id)).balancePaise, 0);
});

test("a bill's entry cannot be reversed from the ledger", async () => {
  const { khata, id, buy } = await open();
  const bill = await buy('credit');
  const [entry] = await khata.latestEntries(id, 1);
  assert.equal(entry.billNo, bill.billNo);
  await assert.rejects(khata.reverse(entry.id), { key: 'khata.cannotReverse' });
});

test('the purchase history holds cash bills too, newest first', async () => {
  const { khata, id, buy, clock } = await open();
  const onCredit = await buy('credit');
  clock.advance(1000);
  const inCash = await buy('cash');
  assert.deepEqual(
    (await khata.latestBills(id, 50)).map((bill) => [bill.id, bill.items]),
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
