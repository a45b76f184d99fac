import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTwoShops } from '../../../test/support/twoShops.js';
import { cartLine, emptyCart } from '../../core/billing/cart.js';
import { clashOf } from '../../core/returns/returned.js';
import { createBillCorrections } from '../bills/billCorrections.js';
import { createBillList } from '../bills/billList.js';
import { readBalancePaise } from '../khata/balances.js';
import { createKhata } from '../khata/khata.js';
import { createReports } from '../reports/reports.js';
import { readStock } from '../stock/stockMoves.js';
import { createReturns } from './returns.js';

const [SOLD_ON, NEXT_DAY] = ['2027-01-06', '2027-01-07'];

async function open(profile = { gstRegistered: true, billPrefix: 'GANES' }) {
  const { shops, clock, sync } = await openTwoShops(profile);
  const [shop] = shops;
  const oil = await shop.addProduct({
    name: 'Oil',
    salePricePaise: 10000,
    costPaise: 6000,
    gstRateBp: 1800,
    stockMilli: 50_000,
  });
  const { id: customerId } = await shop.addCustomer({ name: 'Ramesh' });
  return {
    ...{ shop, shops, sync, oil, customerId },
    goTo: (day) => clock.set(`${day}T11:00+05:30`),
    sellThree: (options) =>
      shop.sell([{ product: oil, qtyMilli: 3000 }], { discountPaise: 1000, ...options }),
    takeBack: (bill, qtyMilli, { on = shop, damaged, ...more } = {}) =>
      on
        .use(createReturns)
        .save({ billId: bill.id, items: [{ lineId: bill.lines[0].id, qtyMilli, damaged }], ...more }),
    cartOf: (product) => ({ ...emptyCart(shop.newId()), lines: [cartLine(shop.newId(), { product })] }),
    reportOn: (day) => shop.use(createReports).report({ from: day, to: day }),
    stock: async (on = shop) => (await readStock(on.store, [oil.id])).get(oil.id).stockMilli,
    balance: () => readBalancePaise(shop.store, customerId),
  };
}

test('a return lowers the sales, cash, tax and profit of its own day, and raises the stock', async () => {
  const { sellThree, takeBack, goTo, reportOn, stock } = await open();
  const bill = await sellThree();
  const before = await reportOn(SOLD_ON);
  goTo(NEXT_DAY);
  const { title, returnNo, billNo } = await takeBack(bill, 1000);
  assert.deepEqual([title, returnNo, billNo], ['creditNote', 'GANE-R/A1-000001', bill.billNo]);
  const { sales, netCashPaise, gst, profit } = await reportOn(NEXT_DAY);
  assert.deepEqual(
    [sales.netPaise, netCashPaise, gst.taxPaise, profit.grossPaise],
    [-9700, -9700, -1474, -2192],
  );
  assert.deepEqual(await reportOn(SOLD_ON), before);
  assert.equal(await stock(), 48_000);
});

test('damaged goods stay out of stock and keep their cost, which is counted once', async () => {
  const { sellThree, takeBack, reportOn, stock } = await open();
  await takeBack(await sellThree(), 3000, { damaged: true });
  const { profit } = await reportOn(SOLD_ON);
  assert.deepEqual([await stock(), profit.grossPaise, profit.afterLossesPaise], [47_000, -18000, -18000]);
});

test('more than was sold is refused, a double tap saves once, and the bill can no longer be cancelled', async () => {
  const { shop, sellThree, takeBack } = await open();
  const bill = await sellThree();
  const first = await takeBack(bill, 2000);
  assert.equal((await takeBack(bill, 2000, { id: first.id })).returnNo, first.returnNo);
  await assert.rejects(takeBack(bill, 2000), { key: 'returns.tooMany', values: { name: 'Oil', most: '1' } });
  await assert.rejects(takeBack(bill, 0), { key: 'returns.nothingChosen' });
  await assert.rejects(takeBack(bill, 1000, { mode: 'khata' }), { key: 'returns.khataNeedsCustomer' });
  await assert.rejects(shop.use(createBillCorrections).cancel(bill.id), { key: 'bills.hasReturn' });
  assert.match((await takeBack(bill, 1000)).returnNo, /000002$/);
});

test('a refund first clears what the customer owes now', async () => {
  const { shop, sellThree, takeBack, customerId, balance } = await open();
  const bill = await sellThree({ customerId, payment: { mode: 'credit' } });
  await shop.use(createKhata).receivePayment(customerId, { amountPaise: 25000, mode: 'cash' });
  const { khataPaise, refundUpiPaise } = await takeBack(bill, 1000, { mode: 'upi' });
  assert.deepEqual([khataPaise, refundUpiPaise, await balance()], [4000, 5700, 0]);
});

test('a return follows its bill to the right customer', async () => {
  const { shop, sellThree, takeBack, customerId, balance } = await open();
  const wrong = await shop.addCustomer({ name: 'Rakesh' });
  const bill = await sellThree({ customerId: wrong.id, payment: { mode: 'credit' } });
  const { id } = await takeBack(bill, 1000);
  await shop.use(createBillCorrections).changePayment(bill.id, { mode: 'credit', customerId });
  assert.deepEqual([await balance(), await readBalancePaise(shop.store, wrong.id)], [19300, 0]);
  const historyOf = async (id) => (await shop.use(createBillList).ofCustomer(id, 10)).length;
  assert.deepEqual([await historyOf(customerId), await historyOf(wrong.id)], [2, 0]);
  const { buyer, previousBalancePaise } = await shop.use(createReturns).get(id);
  assert.deepEqual([buyer.name, previousBalancePaise], ['Ramesh', null]);
});

test('a return keeps its own customer unless its bill gains or loses one', async () => {
  const { shop, sellThree, takeBack, customerId } = await open();
  const afterChange = async (bill) => {
    const saved = await takeBack(bill, 1000, { customerId });
    await shop.use(createBillCorrections).changePayment(bill.id, { mode: 'upi', customerId: null });
    return { saved, read: await shop.use(createReturns).get(saved.id) };
  };
  const { saved, read } = await afterChange(await sellThree());
  assert.partialDeepStrictEqual(read, saved);
  assert.equal((await afterChange(await sellThree({ customerId }))).read.buyer, null);
});

test('a bag with no bill is refunded at its own price, and goes back to stock in grams', async () => {
  const { shop } = await open();
  const product = await shop.addProduct({ name: 'Rice', unit: 'g', salePricePaise: 5, stockMilli: 0 });
  const pack = { id: 'bag', name: 'bag', factorMilli: 25_000_000, salePricePaise: 111000 };
  const { totalPaise } = await shop.use(createReturns).save({ items: [cartLine('a', { product, pack })] });
  const { stockMilli } = (await readStock(shop.store, [product.id])).get(product.id);
  assert.deepEqual([totalPaise, stockMilli], [111000, 25_000_000]);
});

test('tobacco gives back the tax on its MRP, and the note holds the value that it came from', async () => {
  const { shop, takeBack } = await open();
  const product = { name: 'Cigarettes', hsn: '2402', gstRateBp: 4000, salePricePaise: 9500, mrpPaise: 10000 };
  const { lines } = await takeBack(await shop.sell([{ product, qtyMilli: 2000 }]), 1000);
  assert.partialDeepStrictEqual(lines, [{ cgstPaise: 1429, payablePaise: 9500, mrpValuePaise: 7142 }]);
});

test('one piece comes back from a box, at its share of the price and the cost', async () => {
  const { shop, oil, takeBack, stock } = await open({});
  const pack = { id: 'box', name: 'box', factorMilli: 12_000, salePricePaise: 108000, mrpPaise: null };
  const { title, totalPaise, lines } = await takeBack(await shop.sell([{ product: oil, pack }]), 1000);
  assert.deepEqual(
    [title, totalPaise, lines[0].costPaise, await stock()],
    ['returnSlip', 9000, 6000, 39_000],
  );
});

test('an exchange saves both documents in full, and only the difference changes hands', async () => {
  const { sellThree, takeBack, cartOf, goTo, reportOn } = await open();
  const bill = await sellThree();
  goTo(NEXT_DAY);
  const ghee = { name: 'Ghee', salePricePaise: 15000 };
  await assert.rejects(takeBack(bill, 1000, { cart: cartOf(ghee) }), { key: 'billing.refused.rate' });
  await takeBack(bill, 1000, { mode: 'upi', cart: cartOf({ ...ghee, gstRateBp: 500 }) });
  const { sales, returns, netCashPaise, netUpiPaise } = await reportOn(NEXT_DAY);
  assert.deepEqual([sales.totalPaise, returns.totalPaise, netCashPaise, netUpiPaise], [15000, 9700, 0, 5300]);
  await takeBack(bill, 1000, { cart: cartOf({ name: 'Salt', salePricePaise: 2000, gstRateBp: 0 }) });
  assert.equal((await reportOn(NEXT_DAY)).netCashPaise, -7600);
});

test('with no bill, or after 30 November, the money goes back and the tax does not', async () => {
  const { shop, oil, sellThree, takeBack, cartOf, goTo, reportOn } = await open();
  const bill = await sellThree();
  goTo('2027-11-30');
  assert.equal((await takeBack(bill, 1000)).cgstPaise, 737);
  goTo('2027-12-01');
  const late = await takeBack(bill, 2000);
  const loose = await shop.use(createReturns).save({ items: cartOf(oil).lines });
  assert.deepEqual([late.title, late.totalPaise, loose.returnNo], ['returnSlip', 19300, 'GANE-N/A1-000001']);
  const { gst } = await reportOn('2027-12-01');
  assert.deepEqual([gst.rates, gst.taxPaise, gst.outsidePaise], [[], 0, 29333]);
});

for (const clash of ['twice', 'cancelled']) {
  test(`two offline devices that both paid out (${clash}) show a clash, which a void ends on any day`, async () => {
    const { shop, shops, sync, sellThree, takeBack, goTo, stock } = await open();
    const returns = shop.use(createReturns);
    const [bill, sound] = [await sellThree(), await sellThree()];
    await sync();
    const made = await takeBack(bill, 2000);
    const parts = [await takeBack(sound, 1000), await takeBack(sound, 1000, { on: shops[1] })];
    if (clash === 'twice') await takeBack(bill, 3000, { on: shops[1] });
    else await shops[1].use(createBillCorrections).cancel(bill.id);
    await sync();
    parts.push(await takeBack(sound, 1000));
    assert.deepEqual(
      parts.map((part) => part.totalPaise),
      [9700, 9700, 9600],
    );
    assert.deepEqual(await returns.clashes(), [{ billId: bill.id, billNo: bill.billNo }]);
    assert.equal(clashOf(await shop.use(createBillCorrections).get(bill.id)), clash);

    goTo(NEXT_DAY);
    await assert.rejects(returns.makeVoid(parts[0].id), { key: 'returns.tooLateToVoid' });
    await returns.makeVoid(made.id);
    await sync();
    assert.deepEqual([await shops[1].use(createReturns).clashes(), await stock(shops[1])], [[], 50_000]);
  });
}
