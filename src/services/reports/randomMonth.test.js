import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { openTestShop } from '../../../test/support/testShop.js';
import { periodOf, shiftPeriod } from '../../core/calendar/periods.js';
import { createBillCorrections } from '../bills/billCorrections.js';
import { createExpenses } from '../expenses/expenses.js';
import { createCustomers } from '../khata/customers.js';
import { createKhata } from '../khata/khata.js';
import { createReports } from './reports.js';

const MONTH = periodOf('month', '2027-03-01');
const CUSTOMERS = [{ name: 'Ramesh' }, { name: 'Sunita', stateCode: '29' }, { name: 'Imran' }];
const PRODUCTS = Array.from({ length: 14 }, (_, at) => ({
  name: `Product ${at}`,
  salePricePaise: 1150 + at * 3737,
  costPaise: at % 4 === 3 ? null : 901 + at * 3333,
  gstRateBp: [0, 500, 1800, 4000, 1200][at % 5],
  priceIncludesGst: at % 3 > 0,
}));

const paise = (max) => fc.integer({ min: 1, max });
const action = (kind, fields) =>
  fc.record({
    kind: fc.constant(kind),
    // From two days before the month to two days after it.
    minute: fc.noBias(fc.integer({ min: -2 * 1440, max: 33 * 1440 })),
    who: fc.nat(CUSTOMERS.length - 1),
    amountPaise: paise(90_000),
    mode: fc.constantFrom('cash', 'upi'),
    undone: fc.constantFrom(false, false, false, true),
    ...fields,
  });
const sale = action('sale', {
  items: fc.array(fc.tuple(fc.nat(PRODUCTS.length - 1), fc.integer({ min: 250, max: 9000 })), {
    minLength: 1,
    maxLength: 4,
  }),
  discountBp: fc.constantFrom(null, null, 333, 1000, 10000),
  mode: fc.constantFrom('cash', 'upi', 'credit', 'split'),
});
const expense = action('expense', { category: fc.constantFrom('rent', 'tea') });
const month = fc.array(fc.oneof(sale, sale, sale, action('payment'), action('udhar'), expense), {
  minLength: 60,
  maxLength: 120,
});

// Does each action through the services, and notes in plain lists those that were not undone.
async function play(shop, actions) {
  const products = await shop.addProducts(PRODUCTS);
  const customers = await Promise.all(CUSTOMERS.map(shop.addCustomer));
  const [bills, khata, expenses] = [createBillCorrections, createKhata, createExpenses].map(shop.use);
  const kept = { sale: [], payment: [], udhar: [], expense: [] };
  for (const step of actions) {
    shop.clock.set(Date.parse('2027-03-01T00:00:00+05:30') + step.minute * 60_000);
    const day = new Date(shop.clock.now()).toLocaleDateString('en-CA', { timeZone: 'Asia/Kolkata' });
    const customerId = customers[step.who].id;
    const { kind, mode, amountPaise, discountBp } = step;
    const items = step.items?.map(([at, qtyMilli]) => ({ product: products[at], qtyMilli }));
    const payment = mode === 'split' ? { mode, cashPaise: amountPaise % 9000 } : { mode };
    const [act, undo] = {
      sale: [() => shop.sell(items, { customerId, discountBp, payment }), bills.cancel],
      payment: [() => khata.receivePayment(customerId, step), khata.remove],
      udhar: [() => khata.giveUdhar(customerId, step), khata.remove],
      expense: [() => expenses.save({ day, category: step.category, mode, amountPaise }), expenses.remove],
    }[kind];
    const row = await act();
    if (step.undone) await undo(row.id);
    else kept[kind].push(kind === 'sale' ? { ...row, day } : { day, customerId, mode, amountPaise });
  }
  return kept;
}

const add = (rows, of) => rows.reduce((sum, row) => sum + (typeof of === 'string' ? row[of] : of(row)), 0);
const inMode = (rows, mode) => add(rows, (row) => (row.mode === mode ? row.amountPaise : 0));

function assertReport(report, kept) {
  const { from, to } = report.period;
  const [bills, payments, udhar, expenses] = Object.values(kept).map((rows) =>
    rows.filter(({ day }) => day >= from && day <= to),
  );
  const lines = bills.flatMap((bill) => bill.lines);
  const { sales, gst, profit, topSellers } = report;
  assert.deepEqual(sales, {
    billCount: bills.length,
    totalPaise: add(bills, 'totalPaise'),
    cashPaise: add(bills, 'paidCashPaise'),
    upiPaise: add(bills, 'paidUpiPaise'),
    creditPaise: add(bills, 'creditPaise'),
    discountPaise: add(bills, 'discountPaise'),
    roundOffPaise: add(bills, 'roundOffPaise'),
    netPaise: add(bills, 'totalPaise'),
  });
  assert.equal(sales.cashPaise + sales.upiPaise + sales.creditPaise, sales.totalPaise);
  assert.equal(gst.taxablePaise + gst.taxPaise + sales.roundOffPaise, sales.totalPaise);
  for (const rate of gst.rates) {
    const atRate = lines.filter((line) => line.gstRateBp === rate.gstRateBp);
    for (const field of ['taxablePaise', 'cgstPaise', 'sgstPaise', 'igstPaise']) {
      assert.equal(rate[field], add(atRate, field));
    }
  }
  const costed = lines.filter((line) => line.unitCostPaise !== null);
  const gross = add(
    costed,
    (line) => line.taxablePaise - Math.round((line.unitCostPaise * line.qtyMilli) / 1000),
  );
  assert.deepEqual(
    [profit.grossPaise, profit.netPaise, profit.uncostedPaise],
    [gross, gross - add(expenses, 'amountPaise'), add(lines, 'taxablePaise') - add(costed, 'taxablePaise')],
  );
  assert.equal(report.collected.totalPaise, add(payments, 'amountPaise'));
  assert.equal(report.creditGivenPaise, add(bills, 'creditPaise') + add(udhar, 'amountPaise'));
  assert.equal(report.netCashPaise, sales.cashPaise + inMode(payments, 'cash') - inMode(expenses, 'cash'));
  const sold = Object.values(Object.groupBy(lines, (line) => line.productId));
  const topTen = (field) =>
    sold
      .map((rows) => add(rows, field))
      .sort((a, b) => b - a)
      .slice(0, 10);
  assert.deepEqual(
    topSellers.quantity.map((row) => row.qtyMilli),
    topTen('qtyMilli'),
  );
  assert.deepEqual(
    topSellers.revenue.map((row) => row.revenuePaise),
    topTen('payablePaise'),
  );
}

async function assertBalances(shop, kept) {
  const ledgers = [];
  for (const { id, balancePaise } of await shop.use(createCustomers).list()) {
    const theirs = (rows, field) => add(rows, (row) => (row.customerId === id ? row[field] : 0));
    const owed = theirs(kept.sale, 'creditPaise') + theirs(kept.udhar, 'amountPaise');
    assert.equal(balancePaise, owed - theirs(kept.payment, 'amountPaise'));
    const entries = await shop.use(createKhata).latestEntries(id, 1000);
    assert.equal(add(entries, 'amountPaise'), balancePaise);
    ledgers.push(entries);
  }
  return ledgers;
}

async function assertShop(shop, kept) {
  const days = [periodOf('day', MONTH.from)];
  while (days.at(-1).to < MONTH.to) days.push(shiftPeriod(days.at(-1), 1));
  const periods = [MONTH, periodOf('week', '2027-03-17'), periodOf('week', '2027-03-31'), ...days];
  const { report: figuresOf, topSellers } = shop.use(createReports);
  const reports = await Promise.all(
    periods.map(async (period) => ({ ...(await figuresOf(period)), topSellers: await topSellers(period) })),
  );
  for (const report of reports) assertReport(report, kept);
  for (const figure of [(r) => r.sales.totalPaise, (r) => r.gst.taxPaise, (r) => r.profit.netPaise]) {
    assert.equal(add(reports.slice(-days.length), figure), figure(reports[0]));
  }
  return { reports, ledgers: await assertBalances(shop, kept) };
}

test('every figure of a random month equals its own tally, in whatever order the rows were synced', () =>
  fc.assert(
    fc.asyncProperty(month, fc.gen(), async (actions, generate) => {
      const counter = await openTestShop({ shop: { gstRegistered: true } });
      const kept = await play(counter, actions);
      const figures = await assertShop(counter, kept);

      // The outbox holds every version of every row, so a cancel can arrive before its own sale.
      const sent = await counter.store.all('SELECT tableName, payload FROM outbox');
      const other = await openTestShop({ shop: null, deviceCode: 'B2' });
      await other.store.write(async (tx) => {
        for (const { tableName, payload } of generate(fc.shuffledSubarray, sent, {
          minLength: sent.length,
        })) {
          await tx.merge(tableName, [JSON.parse(payload)]);
        }
      });
      assert.deepEqual(await assertShop(other, kept), figures);
    }),
    { seed: 8, numRuns: 15, endOnFailure: true },
  ));
