import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openNodeDatabase } from '../../../test/support/nodeDatabase.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { addLine, cartLine, emptyCart } from '../../core/billing/cart.js';
import { readBill } from '../bills/readBill.js';
import { readBalancePaise } from '../khata/balances.js';
import { createShopProfile } from '../shop/shopProfile.js';
import { readStock } from '../stock/stockMoves.js';
import { createBills, OPEN_CART } from './bills.js';

const SUGAR = { name: 'Sugar 1kg', salePricePaise: 4800, gstRateBp: 500, stockMilli: 10_000 };

async function openCounter(options) {
  const shop = await openTestShop({ shop: { gstRegistered: true, billPrefix: 'RAM' }, ...options });
  const product = await shop.addProduct(SUGAR);
  const stockMilli = async () => (await readStock(shop.store, [product.id])).get(product.id).stockMilli;
  const cart = addLine(emptyCart('bill-1'), cartLine('line-1', { product }));
  return { ...shop, product, stockMilli, cart, bills: shop.use(createBills) };
}

const everything = (database) =>
  database.sqlite
    .prepare("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .all()
    .map(({ name }) => database.sqlite.prepare(`SELECT * FROM ${name}`).all());

test('a sale saves the bill, its stock move and its credit as one outbox group', async () => {
  const { store, sell, product, addCustomer, stockMilli } = await openCounter();
  const customer = await addCustomer({ name: 'Ramesh' });
  const bill = await sell([{ product, qtyMilli: 2000 }], {
    customerId: customer.id,
    payment: { mode: 'split', cashPaise: 2000, upiPaise: 3000, upiRef: '4711' },
  });
  assert.equal(bill.billNo, 'RAM-A1-000001');
  assert.deepEqual([bill.paidCashPaise, bill.paidUpiPaise, bill.creditPaise], [2000, 3000, 4600]);
  assert.partialDeepStrictEqual(await readBill(store, bill.id), bill);
  assert.equal(await stockMilli(), 8000);
  assert.equal(await readBalancePaise(store, customer.id), 4600);
  const group = await store.all(
    'SELECT tableName FROM outbox WHERE groupId = (SELECT groupId FROM outbox WHERE rowId = ?)',
    [bill.id],
  );
  assert.deepEqual(
    group.map((row) => row.tableName),
    ['bills', 'billLines', 'stockMoves', 'ledgerEntries'],
  );
});

test('a bill of 70 paid with 100 gives 30 back and counts 70 as cash', async () => {
  const { sell } = await openCounter();
  const tea = { name: 'Tea', salePricePaise: 7000, gstRateBp: 0 };
  const bill = await sell([{ product: tea }], { payment: { mode: 'cash', cashPaise: 10000 } });
  assert.deepEqual([bill.paidCashPaise, bill.changePaise], [7000, 3000]);
});

test('a double tap saves one bill', async () => {
  const { bills, cart, store, stockMilli } = await openCounter();
  const [one, other] = await Promise.all([1, 2].map(() => bills.confirm(cart, { mode: 'cash' })));
  assert.deepEqual(one, other);
  assert.equal((await store.rows('bills')).length, 1);
  assert.equal(await stockMilli(), 9000);
});

test('a failure at any statement saves nothing, and keeps the cart and the bill number', async () => {
  const database = openNodeDatabase();
  let runsLeft = Infinity;
  const run = (...args) =>
    runsLeft-- === 0 ? Promise.reject(new Error('disk full')) : database.run(...args);
  const { bills, cart, store } = await openCounter({ database: { ...database, run } });
  await store.write((tx) => tx.setLocal(OPEN_CART, cart));
  const before = everything(database);
  for (let failAt = 0; failAt < 6; failAt += 1) {
    runsLeft = failAt;
    await assert.rejects(bills.confirm(cart, { mode: 'cash' }), /disk full/);
    assert.deepEqual(everything(database), before);
  }
  runsLeft = Infinity;
  assert.equal((await bills.confirm(cart, { mode: 'cash' })).billNo, 'RAM-A1-000001');
  assert.equal(await store.getLocal(OPEN_CART), null);
});

test('editing the shop or the product leaves an old bill as it was', async () => {
  const { sell, product, store, use } = await openCounter();
  const bill = await sell([{ product }]);
  await use(createShopProfile).save({ name: 'New name', gstRegistered: false });
  await store.write((tx) => tx.save('products', [{ id: product.id, name: 'Other', deleted: true }]));
  assert.partialDeepStrictEqual(await readBill(store, bill.id), bill);
  assert.deepEqual([bill.seller.name, bill.lines[0].name], ['Ganesh Kirana', 'Sugar 1kg']);
});

test('23:59 and 00:01 in India are different days', async () => {
  const { sell, product, clock } = await openCounter();
  clock.set('2027-01-06T23:59:00+05:30');
  const late = await sell([{ product }]);
  clock.set('2027-01-07T00:01:00+05:30');
  const early = await sell([{ product }]);
  assert.deepEqual([late.day, early.day], ['2027-01-06', '2027-01-07']);
});

test('an untracked product makes no stock move', async () => {
  const { sell, addProduct, store } = await openCounter();
  const product = await addProduct({ name: 'Photocopy', salePricePaise: 200, gstRateBp: 1800 });
  await sell([{ product }]);
  assert.deepEqual(await store.rows('stockMoves', 'WHERE productId = ?', [product.id]), []);
});
