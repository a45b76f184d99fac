import assert from 'node:assert/strict';
import { test } from 'node:test';
import { read, utils } from 'xlsx';
import { exportedShop } from '../../../test/support/exportedShop.js';
import { openTwoShops } from '../../../test/support/twoShops.js';
import { closeRules, countOf, valuesOf } from '../../core/drawer/drawerRules.js';
import { drawerSections } from '../../core/drawer/drawerSections.js';
import { readForm, showForm } from '../../core/forms/rules.js';
import { slipText } from '../../core/receipt/slipText.js';
import { daySlip } from '../../core/reports/summarySlip.js';
import { createI18n } from '../../locales/createI18n.js';
import { createBillCorrections } from '../bills/billCorrections.js';
import { createExpenses } from '../expenses/expenses.js';
import { createKhata } from '../khata/khata.js';
import { createReturns } from '../returns/returns.js';
import { createDrawer } from './drawer.js';

const [DAY, NEXT_DAY] = ['2027-01-06', '2027-01-07'];
const { t } = createI18n('en');

async function open() {
  const { shops, clock, sync } = await openTwoShops();
  const [shop] = shops;
  const product = await shop.addProduct({ name: 'Oil', salePricePaise: 10000 });
  const { id: customerId } = await shop.addCustomer({ name: 'Ramesh' });
  const [drawer, otherDrawer] = shops.map((each) => each.use(createDrawer));
  const sell = (count, payment) => {
    clock.advance(60_000);
    return shop.sell([{ product, qtyMilli: count * 1000 }], { customerId, payment });
  };
  const slip = async () =>
    slipText(
      daySlip(
        t,
        { name: 'Shop' },
        { title: '', day: DAY, sections: drawerSections(t, await drawer.read(DAY)) },
      ),
    );
  return { shop, clock, sync, drawer, otherDrawer, customerId, sell, slip, khata: shop.use(createKhata) };
}

test('expected cash counts all that passed through the drawer, and nothing else', async () => {
  const { shop, drawer, khata, customerId, sell } = await open();
  await drawer.setFloat(DAY, 50000);
  const bill = await sell(3);
  await sell(5, { mode: 'split', cashPaise: 10000, upiPaise: 15000 });
  await shop.use(createBillCorrections).cancel((await sell(7)).id);
  for (const mode of ['cash', 'upi']) {
    const items = [{ lineId: bill.lines[0].id, qtyMilli: 1000 }];
    await shop.use(createReturns).save({ billId: bill.id, items, mode, clearsDues: false });
    await khata.receivePayment(customerId, { amountPaise: 4050, mode });
    await khata.payOut(customerId, { amountPaise: 700, mode });
    await khata.add('supplier', { type: 'supplier_payment', amountPaise: -9000, mode });
    await shop.use(createExpenses).save({ day: DAY, category: 'tea', amountPaise: 2000, mode });
  }
  await drawer.move(DAY, { amountPaise: 20000 });
  await drawer.move(DAY, { amountPaise: -30000, note: 'Bank' });
  await drawer.move(NEXT_DAY, { amountPaise: 100 });
  const day = await drawer.read(DAY);
  assert.equal(day.expectedPaise, 50000 + 40000 + 4050 + 20000 - 10000 - 2000 - 9000 - 700 - 30000);
  assert.deepEqual(
    drawerSections(t, day)[0].rows.map(({ paise }) => paise),
    [50000, 40000, 4050, 20000, -10000, -2000, -9000, -700, -30000, 62350],
  );
});

test('a close keeps its count, gives the next float, and shows a later change beside it', async () => {
  const { drawer, sell, slip } = await open();
  await sell(12);
  const typed = {
    ...showForm(closeRules),
    byNote: true,
    countedPaise: 'x',
    notes500: '2',
    notes50: '३',
    coinsPaise: '30.50',
  };
  const { values, errors } = readForm(closeRules, typed);
  assert.deepEqual(errors, {});
  await assert.rejects(drawer.close(DAY, { ...countOf(values), keptPaise: 118051 }), { field: 'keptPaise' });
  const close = await drawer.close(DAY, { ...countOf(values), keptPaise: 18050 });
  assert.deepEqual(countOf(valuesOf(close)), countOf(values));
  await sell(1);
  assert.match(
    await slip(),
    /Expected cash.*1,300\.00.*at the close.*1,200\.00.*1,180\.50.*₹500 × 2, ₹50 × 3.*Short.*-₹19\.50.*since the close.*100\.00.*-₹119\.50/s,
  );
  assert.equal((await drawer.read('2027-01-09')).expectedPaise, 18050);
  await drawer.setFloat(NEXT_DAY, 0);
  assert.equal((await drawer.read(NEXT_DAY)).expectedPaise, 0);
});

test('UPI receipts are listed as the bank saw them', async () => {
  const { shop, drawer, khata, clock, customerId, sell, slip } = await open();
  const bills = shop.use(createBillCorrections);
  await sell(9, { mode: 'credit' });
  await sell(1, { mode: 'upi', upiRef: '600112345678', withDues: true });
  await sell(5, { mode: 'split', cashPaise: 10000, upiPaise: 15000 });
  await bills.changePayment((await sell(2)).id, { mode: 'upi', upiRef: 'late' });
  await bills.changePayment((await sell(3, { mode: 'upi' })).id, { mode: 'cash' });
  await bills.cancel((await sell(4, { mode: 'upi' })).id);
  clock.set(`${NEXT_DAY}T09:00+05:30`);
  await khata.receivePayment(customerId, { amountPaise: 700, mode: 'upi', day: DAY });
  const { upiReceipts } = await drawer.read(DAY);
  assert.deepEqual(
    upiReceipts.map(({ amountPaise, reference, receivedAt }) => [
      amountPaise,
      reference,
      receivedAt !== null,
    ]),
    [
      [100000, '600112345678', true],
      [15000, null, true],
      [20000, 'late', true],
      [700, null, false],
    ],
  );
  assert.match(await slip(), /10:02 AM · A1-000002.*1,000\.00.*Ref: 600112345678/s);
});

test('on two offline devices the later close wins whole, and a move undone on both is undone once', async () => {
  const { shop, drawer, otherDrawer, clock, sync } = await open();
  const mistake = await drawer.move(DAY, { amountPaise: -99900 });
  await drawer.move(DAY, { amountPaise: 5000, note: '=Change' });
  await sync();
  for (const each of [drawer, otherDrawer]) await each.undoMove(mistake);
  await drawer.close(DAY, { countedPaise: 5000, keptPaise: 1000, noteCounts: { 50: 1 } });
  clock.advance(60_000);
  await otherDrawer.setFloat(DAY, 2000);
  const later = await otherDrawer.close(DAY, { countedPaise: 6900 });
  await sync();
  for (const each of [drawer, otherDrawer]) {
    const { close, expectedPaise } = await each.read(DAY);
    assert.deepEqual([close, expectedPaise], [later, 7000]);
  }

  const { Sheets } = read((await exportedShop(shop, t)).bytes);
  const cells = (title, from) =>
    utils
      .sheet_to_json(Sheets[title], { header: 1 })
      .slice(1)
      .map((row) => row.slice(from));
  assert.deepEqual(cells('Cash drawer', 1), [
    ['Opening cash', 20],
    ['Money put in', 50, '=Change'],
  ]);
  assert.deepEqual(cells('Day closes', 2), [[70, 69, -1, 69]]);
});
