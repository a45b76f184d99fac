import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { openNodeDatabase } from '../../../test/support/nodeDatabase.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { createCatalogue } from '../products/catalogue.js';
import { createProducts } from '../products/products.js';
import { OPEN_CART } from './bills.js';
import { createCounter, MAX_HELD } from './counter.js';

const CASH = { mode: 'cash' };

async function openCounter(database = openNodeDatabase()) {
  const shop = await openTestShop({ database });
  const counter = shop.use(createCounter);
  await counter.ready();
  const cart = () => counter.state.get().cart;
  const names = () => cart().lines.map((line) => `${line.qtyMilli / 1000} ${line.name}`);
  const add = (name, more) => counter.add([{ product: { id: name, name, salePricePaise: 1000 }, ...more }]);
  // The same database, as after a restart.
  const reopen = () => shop.store.read(() => {}).then(() => openCounter(database));
  return { ...shop, counter, cart, names, add, reopen };
}

test('a product added again joins its line, unless it is sold by value', async () => {
  const { add, names } = await openCounter();
  for (const name of ['Tea', 'Salt', 'Tea']) await add(name);
  await add('Tea', { amountPaise: 500 });
  assert.deepEqual(names(), ['1 Salt', '2 Tea', '1 Tea']);
});

test('the open cart and held bills come back after a restart, but a sold cart never does', async () => {
  const first = await openCounter();
  await first.add('Tea');
  first.counter.hold();
  await first.add('Salt');
  const second = await first.reopen();
  assert.deepEqual(second.names(), ['1 Salt']);

  const sold = second.cart();
  await second.counter.confirm(sold, CASH);
  await second.store.write((tx) => tx.setLocal(OPEN_CART, sold));
  const third = await second.reopen();
  assert.deepEqual(third.names(), []);
  third.counter.resume(third.counter.state.get().held[0].id);
  assert.deepEqual(third.names(), ['1 Tea']);
});

test('an item scanned while a bill is being saved starts the next bill', async () => {
  const { counter, add, cart, names } = await openCounter();
  await add('Tea');
  const [bill] = await Promise.all([counter.confirm(cart(), CASH), add('Salt')]);
  assert.deepEqual([bill.lines.length, names()], [1, ['1 Salt']]);
});

test('an item scanned while credit is being approved waits for the answer, and is never lost', async () => {
  const { counter, add, cart, names } = await openCounter();
  const confirmWhileScanning = (answer, name) =>
    Promise.all([counter.confirm(cart(), CASH, () => setImmediate(answer)), add(name)]);
  await add('Tea');
  const [refused] = await confirmWhileScanning(false, 'Salt');
  assert.deepEqual([refused, names()], [null, ['1 Tea', '1 Salt']]);
  const [bill] = await confirmWhileScanning(true, 'Soap');
  assert.deepEqual([bill.lines.length, names()], [2, ['1 Soap']]);
});

test('a bill put on hold while it is being saved does not stay on hold', async () => {
  const { counter, add, cart } = await openCounter();
  await add('Tea');
  const saving = counter.confirm(cart(), CASH);
  counter.hold();
  await saving;
  assert.deepEqual(counter.state.get().held, []);
});

test('a failed save keeps the cart, and a cart that cannot be stored says so', async () => {
  const database = openNodeDatabase();
  const { counter, add, cart, names } = await openCounter(database);
  await database.exec('PRAGMA query_only = ON');
  await add('Tea');
  await assert.rejects(counter.confirm(cart(), CASH), /readonly/);
  assert.deepEqual(names(), ['1 Tea']);
  assert.match(counter.saveFailure.get().message, /readonly/);
  await database.exec('PRAGMA query_only = OFF');
  assert.equal((await counter.confirm(cart(), CASH)).totalPaise, 1000);
});

test("undo brings back lines and their discount, but never onto the next customer's bill", async () => {
  const { counter, add, cart, names } = await openCounter();
  for (const name of ['Tea', 'Salt']) await add(name);
  counter.setDiscount({ discountPaise: 500 });
  counter.remove(cart().lines.map((line) => line.id));
  assert.equal(cart().discountPaise, 0);
  counter.undo();
  assert.deepEqual([names(), cart().discountPaise], [['1 Tea', '1 Salt'], 500]);

  counter.remove([cart().lines[0].id]);
  await counter.confirm(cart(), CASH);
  counter.undo();
  assert.deepEqual(names(), []);
});

test('the cart follows a price edit, except where the price was set for this bill', async () => {
  const { counter, cart, use, addProducts } = await openCounter();
  const products = await addProducts(['Tea', 'Salt'].map((name) => ({ name, salePricePaise: 1000 })));
  await counter.add(products.map((product) => ({ product })));
  counter.changeLine(cart().lines[1].id, { unitPricePaise: 900, ownPrice: true });
  for (const { id } of products) await use(createProducts).update(id, { salePricePaise: 1200 });
  await use(createCatalogue).settled();
  assert.deepEqual(
    cart().lines.map((line) => line.unitPricePaise),
    [1200, 900],
  );
});

test('past a limit the change is refused and the cart stays as it was', async () => {
  const { counter, add, names } = await openCounter();
  for (let held = 0; held < MAX_HELD; held += 1) await add('Tea').then(counter.hold);
  await add('Salt');
  assert.throws(counter.hold, { key: 'billing.tooManyHeld' });
  const gold = { product: { name: 'Gold', salePricePaise: 99_99_99_999_00 }, qtyMilli: 999_999_000 };
  await assert.rejects(counter.add([gold]), { key: 'billing.billTooLarge' });
  assert.deepEqual(names(), ['1 Salt']);
});
