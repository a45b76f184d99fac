import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTestShop } from '../../../test/support/testShop.js';
import { periodOf } from '../../core/calendar/periods.js';
import { createBillCorrections } from '../bills/billCorrections.js';
import { createExpenses } from '../expenses/expenses.js';
import { createCustomers } from '../khata/customers.js';
import { createKhata } from '../khata/khata.js';
import { mergeRecords } from '../sync/merges.js';
import { createReports } from './reports.js';
import { createSales } from './sales.js';

const TODAY = '2027-01-06';

async function open(profile = { gstRegistered: true }) {
  const shop = await openTestShop({ shop: profile });
  return {
    ...shop,
    report: (kind = 'day', day = TODAY) => shop.use(createReports).report(periodOf(kind, day)),
    topSellers: () => shop.use(createReports).topSellers(periodOf('day', TODAY)),
    spend: (fields) =>
      shop.use(createExpenses).save({ day: TODAY, category: 'rent', mode: 'cash', ...fields }),
  };
}

const item = (name, salePricePaise, more) => ({ name, salePricePaise, gstRateBp: 0, ...more });

test('sales of 10,000 that cost 7,000, with 1,000 of expenses, make 3,000 gross and 2,000 net', async () => {
  const { sell, spend, report } = await open();
  const product = item('Rice', 100000, { costPaise: 70000, gstRateBp: 500, priceIncludesGst: false });
  await sell([{ product, qtyMilli: 10_000 }]);
  await spend({ amountPaise: 100000 });
  const { profit, sales } = await report('month');
  assert.deepEqual([profit.grossPaise, profit.netPaise, sales.totalPaise], [300000, 200000, 1050000]);
});

test('a discount comes out of the profit, and GST is no part of it', async () => {
  const { sell, report } = await open();
  const product = item('Tea', 10500, { gstRateBp: 500, costPaise: 8000 });
  await sell([{ product, qtyMilli: 2000 }], { discountPaise: 2100 });
  assert.equal((await report()).profit.grossPaise, 2000);
});

test('a line with no cost stays out of the profit, but a cost of zero counts', async () => {
  const { sell, report } = await open();
  await sell([{ product: item('Unknown', 5000) }, { product: item('Free sample', 1000, { costPaise: 0 }) }]);
  const { profit } = await report();
  assert.deepEqual([profit.uncostedPaise, profit.grossPaise], [5000, 1000]);
});

test('the profit is not known while sales with no cost may cover a loss', async () => {
  const { sell, spend, report } = await open();
  const profits = async () => {
    const { profit } = await report();
    return [profit.grossPaise, profit.netPaise];
  };
  await sell([{ product: item('Unknown', 6000) }]);
  await spend({ amountPaise: 1000 });
  assert.deepEqual(await profits(), [null, null]);
  await sell([{ product: item('Salt', 1000, { costPaise: 800 }) }]);
  assert.deepEqual(await profits(), [200, null]);
  await spend({ amountPaise: 100000 });
  assert.deepEqual(await profits(), [200, -100800]);
});

test('sales and margin go by item and by category, with merged products as one', async () => {
  const { sell, addProducts, store, use, clock } = await open();
  await store.write((tx) => tx.save('categories', [{ id: 'drinks', name: 'Drinks', deleted: false }]));
  const [tea, twin, soda] = await addProducts([
    item('Tea', 10500, { gstRateBp: 500, costPaise: 8000, categoryId: 'drinks' }),
    item('Tee', 10500, { gstRateBp: 500, costPaise: 7000 }),
    item('Soda', 2000, { categoryId: 'drinks' }),
  ]);
  await sell([tea, twin, soda, item('Bag', 500)].map((product) => ({ product })));
  await store.write((tx) => mergeRecords(tx, 'products', { goneId: twin.id, keptId: tea.id }, clock.now()));
  const { items, categories } = await use(createReports).itemSales(periodOf('year', TODAY));
  const shown = (row) => [row.name, row.revenuePaise, row.marginPaise, row.marginBp, row.isPartlyCosted];
  assert.deepEqual(items.map(shown), [
    ['Tea', 21000, 5000, 2500, false],
    ['Soda', 2000, null, null, false],
    ['Bag', 500, null, null, false],
  ]);
  assert.deepEqual(categories.map(shown), [
    ['Drinks', 23000, 5000, 2500, true],
    [null, 500, null, null, false],
  ]);
});

test('a cancelled bill leaves every figure', async () => {
  const { sell, report, use, addCustomer } = await open();
  const empty = await report();
  const { id: customerId } = await addCustomer({ name: 'Ramesh' });
  const bill = await sell([{ product: item('Atta', 30000) }], { customerId, payment: { mode: 'credit' } });
  assert.equal((await report()).creditGivenPaise, 30000);
  await use(createBillCorrections).cancel(bill.id);
  assert.deepEqual(await report(), empty);
});

test('repayments are collections, udhar is credit given, and an opening balance is neither', async () => {
  const { sell, spend, report, use } = await open();
  const { id } = await use(createCustomers).save({ name: 'Ramesh', openingBalancePaise: 90000 });
  const khata = use(createKhata);
  await sell([{ product: item('Atta', 30000) }], { payment: { mode: 'cash', cashPaise: 50000 } });
  await khata.receivePayment(id, { amountPaise: 10000, mode: 'cash' });
  await khata.receivePayment(id, { amountPaise: 4000, mode: 'upi' });
  await khata.remove((await khata.receivePayment(id, { amountPaise: 777700, mode: 'cash' })).id);
  await khata.giveUdhar(id, { amountPaise: 2500 });
  await spend({ amountPaise: 6000 });
  await spend({ amountPaise: 1000, mode: 'upi' });
  const day = await report();
  assert.deepEqual(day.collected, { cashPaise: 10000, upiPaise: 4000, totalPaise: 14000 });
  assert.deepEqual(
    [day.sales.totalPaise, day.creditGivenPaise, day.netCashPaise, day.netUpiPaise],
    [30000, 2500, 34000, 3000],
  );
});

test('an edited expense moves with its date, and a deleted one goes', async () => {
  const { spend, report, use } = await open();
  const { id } = await spend({ amountPaise: 6000 });
  await spend({ id, amountPaise: 7000, day: '2026-12-31' });
  assert.equal((await report('month')).expenses.totalPaise, 0);
  assert.equal((await report('month', '2026-12-01')).profit.netPaise, -7000);
  await use(createExpenses).remove(id);
  assert.equal((await report('month', '2026-12-01')).expenses.totalPaise, 0);
});

test('top sellers are ten, by quantity or by revenue, and grams rank as parts of a kilo', async () => {
  const { sell, topSellers } = await open();
  const many = Array.from({ length: 12 }, (_, at) => ({
    product: item(`Item ${at + 1}`, 100),
    qtyMilli: (at + 1) * 1000,
  }));
  await sell([...many, { product: item('Saffron', 500, { unit: 'g' }), qtyMilli: 500_000 }]);
  const { quantity, revenue } = await topSellers();
  assert.deepEqual(
    quantity.map(({ name }) => name),
    [12, 11, 10, 9, 8, 7, 6, 5, 4, 3].map((number) => `Item ${number}`),
  );
  assert.deepEqual([revenue.length, revenue[0].name, revenue[0].revenuePaise], [10, 'Saffron', 250000]);
});

test('a renamed product ranks once, under its present name', async () => {
  const { sell, topSellers, addProducts, store } = await open();
  const [product] = await addProducts([item('Suger', 4800)]);
  await sell([{ product }]);
  await store.write((tx) => tx.save('products', [{ id: product.id, name: 'Sugar' }]));
  await sell([{ product: { ...product, name: 'Sugar' } }]);
  assert.deepEqual(
    (await topSellers()).quantity.map(({ name, qtyMilli }) => [name, qtyMilli]),
    [['Sugar', 2000]],
  );
});

test("the header, Dashboard, summary and report agree on a day that ends at India's midnight", async () => {
  const { sell, report, use, clock } = await open();
  clock.set('2027-01-05T23:59:59+05:30');
  await sell([{ product: item('Late', 1000) }]);
  clock.set('2027-01-06T00:00:00+05:30');
  await sell([{ product: item('Early', 2000) }]);
  const dashboard = await use(createReports).dashboard(TODAY);
  assert.deepEqual(
    dashboard.days.map(({ totalPaise }) => totalPaise),
    [0, 0, 0, 0, 0, 1000, 2000],
  );
  const { losses, ...money } = await use(createReports).summary(periodOf('day', TODAY));
  assert.deepEqual(dashboard.today, money);
  assert.deepEqual(dashboard.today.sales, (await report()).sales);
  assert.deepEqual(dashboard.today.sales, await use(createSales).onDay(TODAY));
});
