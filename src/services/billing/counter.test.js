import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openBlindCounter } from '../../../test/support/blindCounter.js';
import { openNodeDatabase } from '../../../test/support/nodeDatabase.js';
import { createCustomers } from '../khata/customers.js';
import { createProducts } from '../products/products.js';
import { OPEN_CART } from './bills.js';
import { MAX_HELD } from './counter.js';

const PRODUCTS = [
  { name: 'Tea', salePricePaise: 9900 },
  { name: 'Salt', salePricePaise: 2000 },
  { name: 'Jeera', salePricePaise: 400_00, unit: 'kg' },
];

const open = (options) => openBlindCounter({ products: PRODUCTS, ...options });
const noticesOf = ({ notices }) =>
  notices.map(({ key, values }) => [key.split('.').at(-1), ...Object.values(values)].join(' '));

test('a product added again joins its line, unless it is sold by value or at another price', async () => {
  const { press, lines, counter, products } = await open();
  await press('jeera\nsalt\njeera\n');
  counter.add([
    { product: products[2], amountPaise: 2000 },
    { product: products[1], unitPricePaise: 1800 },
  ]);
  assert.deepEqual(lines(), ['1 Salt', '2 Jeera', '0.05 Jeera', '1 Salt']);
});

test('a value buys whole pieces, and what it falls short by is a discount', async () => {
  const { counter, state } = await open({ shop: { gstRegistered: true } });
  const packet = { name: 'Packet', salePricePaise: 9900, gstRateBp: 1800 };
  const onTop = { ...packet, salePricePaise: 10000, priceIncludesGst: false };
  counter.add(
    [
      [packet, 9000],
      [packet, 20000],
      [packet, 29000],
      [onTop, 10620],
    ].map(([product, amountPaise]) => ({ product, amountPaise })),
  );
  assert.deepEqual(
    state().priced.lines.map((line) => [line.qtyMilli, line.lineDiscountPaise, line.payablePaise]),
    [
      [1000, 900, 9000],
      [2000, 0, 19800],
      [3000, 700, 29000],
      [1000, 1000, 10620],
    ],
  );
});

test('a discount that a lower quantity has left larger than its line must be settled before paying', async () => {
  const { press, counter, state, dialog } = await open();
  await press('salt\n++');
  counter.changeLine(counter.activeLine().id, { lineDiscountPaise: 2500 });
  await press('--\n');
  assert.partialDeepStrictEqual([state().stage, dialog()], ['cart', { name: 'line', refused: true }]);
});

test('the open cart and held bills come back after a restart, but a sold cart never does', async () => {
  const database = openNodeDatabase();
  const reopen = ({ store }) => store.read(() => {}).then(() => openBlindCounter({ database }));
  const first = await open({ database });
  await first.press('tea\n{F8}salt\n');
  const second = await reopen(first);
  assert.deepEqual(second.lines(), ['1 Salt']);
  // An older copy of the database may hold carts that were sold since.
  assert.notEqual(second.state().held[0].id, first.state().held[0].id);

  const sold = second.state().cart;
  await second.press('\n\n');
  await second.store.write((tx) => tx.setLocal(OPEN_CART, sold));
  const third = await reopen(second);
  assert.deepEqual(third.lines(), []);
  await third.actions.resume(third.state().held[0].id);
  await third.press('\n\n');
  assert.equal(third.state().doneBill.totalPaise, 9900);
  assert.deepEqual((await reopen(third)).state().held, []);
});

test('a cart that cannot be stored says so', async () => {
  const database = openNodeDatabase();
  const { counter, press, store } = await open({ database });
  await database.exec('PRAGMA query_only = ON');
  await press('tea\n');
  await store.read(() => {});
  assert.match(counter.saveFailure.get().message, /readonly/);
});

test("undo takes back the last change, and never reaches the next customer's bill", async () => {
  const { counter, press, actions, state, lines } = await open();
  await press('tea\nsalt\n');
  counter.setDiscount({ discountPaise: 500 });
  actions.clear();
  await press('jeera\n{Ctrl+z}');
  assert.deepEqual([lines(), state().cart.discountPaise], [[], 0]);
  await press('{Ctrl+z}');
  assert.deepEqual([lines(), state().cart.discountPaise], [['1 Tea', '1 Salt'], 500]);
  await press('++{Ctrl+z}');
  assert.deepEqual(lines(), ['1 Tea', '2 Salt']);
  await press('{Delete}\n\n{Ctrl+z}');
  assert.deepEqual(lines(), []);
});

test('the cart tells of a price edit, which spares a price set for this bill and waits for Payment to close', async () => {
  const { counter, press, state, use, products } = await open();
  await press('tea\nsalt\n');
  counter.changeLine(counter.activeLine().id, { unitPricePaise: 900, ownPrice: true });
  await press('\n');
  for (const { id } of products) await use(createProducts).update(id, { salePricePaise: 1200 });
  assert.equal(state().priced.totalPaise, 10800);
  await press('{Escape}');
  assert.deepEqual([state().priced.totalPaise, noticesOf(state())], [2100, ['repriced Tea ₹99 ₹12']]);
});

test('a resumed bill tells of a new price, a deleted product and a deleted customer', async () => {
  const { press, actions, state, use, products, addCustomer } = await open();
  const customer = await addCustomer({ name: 'Ramesh' });
  await press('tea\nsalt\n\n{F3}ramesh\n{F8}');
  await use(createProducts).update(products[0].id, { salePricePaise: 10500 });
  await use(createProducts).remove(products[1].id);
  await use(createCustomers).remove(customer.id);
  await actions.resume(state().held[0].id);
  assert.deepEqual(noticesOf(state()), ['repriced Tea ₹99 ₹105', 'productGone Salt', 'customerGone Ramesh']);
  await press('\n\n');
  assert.deepEqual([state().stage, state().cart.customerId], ['payment', null]);
});

test('past a limit the change is refused and the cart stays as it was', async () => {
  const { counter, press, lines } = await open();
  await press(`${'tea\n{F8}'.repeat(MAX_HELD)}salt\n`);
  assert.throws(counter.hold, { key: 'billing.tooManyHeld' });
  const gold = { product: { name: 'Gold', salePricePaise: 99_99_99_999_00 }, qtyMilli: 999_999_000 };
  assert.throws(() => counter.add([gold]), { key: 'billing.billTooLarge' });
  assert.deepEqual(lines(), ['1 Salt']);
});

test('a pack is chosen, scanned or switched to, and takes its pieces out of stock', async () => {
  const { press, lines, state, use, catalogue } = await open();
  const packs = [
    { name: 'Strip', factorMilli: 10_000, ownPricePaise: 1800 },
    { name: 'Box', factorMilli: 100_000, barcodes: ['89012344'] },
  ];
  const { id } = await use(createProducts).add({
    name: 'Shampoo',
    salePricePaise: 200,
    costPaise: 150,
    stockMilli: 500_000,
    packs,
  });
  await press('shampoo\n{F2}89012344\nshampoo\n\n{F3}shampoo\n\n');
  assert.deepEqual(lines(), ['1 Strip', '1 Box', '1 Strip', '1 Shampoo']);
  await press('\n\n');
  await catalogue.settled();
  assert.equal(state().doneBill.totalPaise, 238_00);
  assert.partialDeepStrictEqual(state().doneBill.lines[0], { packFactorMilli: 10_000, unitCostPaise: 1500 });
  assert.equal(catalogue.get(id).stockMilli, 379_000);
});

test('a product with two MRPs takes one more key, and each is a line of its own', async () => {
  const { press, state, use } = await open();
  const products = use(createProducts);
  const oldPrice = { salePricePaise: 3400, mrpPaise: 3500 };
  const { id } = await products.add({ name: 'Soap', barcode: '89012344', ...oldPrice, stockMilli: 5000 });
  await products.update(id, { salePricePaise: 3900, mrpPaise: 4000, oldPrice });
  await press('89012344\n\n89012344\n{F2}89012344\n{F1}\n\n');
  assert.deepEqual(
    state().doneBill.lines.map((line) => [line.qtyMilli, line.unitPricePaise, line.mrpPaise]),
    [
      [1000, 3900, 4000],
      [2000, 3400, 3500],
    ],
  );
});

test('the HSN decides that tobacco is taxed on its MRP, and Pay asks for what is missing', async () => {
  const at40 = { salePricePaise: 9500, mrpPaise: 10000, gstRateBp: 4000 };
  const { press, state, dialog } = await open({
    shop: { gstRegistered: true },
    products: [
      { ...at40, name: 'Cigarette', hsn: '240220' },
      { ...at40, name: 'Gutka', taxBasis: 'mrp' },
      { ...at40, name: 'Cola', hsn: '2202', taxBasis: 'mrp' },
      { ...at40, name: 'Bidi', hsn: '2403', gstRateBp: 1800 },
      { ...at40, name: 'Unknown' },
      { ...at40, name: 'Zarda', hsn: '2403', mrpPaise: null },
    ],
  });
  await press('cigarette\ngutka\ncola\nbidi\n\n\n');
  assert.deepEqual(
    state().doneBill.lines.map((line) => line.cgstPaise + line.sgstPaise),
    [2858, 2858, 2714, 1450],
  );
  for (const name of ['Unknown', 'Zarda']) {
    await press(`${name}\n\n`);
    assert.equal(dialog().line.name, name);
    await press('{Escape}{Delete}');
  }
});

test("Bill again is at today's prices, keeps the open cart on hold, and can also repeat a bill as it was", async () => {
  const { press, actions, state, lines, use, products, sell, addCustomer } = await open();
  const [tea, salt] = products;
  const { id: customerId } = await addCustomer({ name: 'Ramesh' });
  const items = [
    { product: tea, qtyMilli: 2000, lineDiscountPaise: 800 },
    { product: salt },
    { product: { name: 'Bag', salePricePaise: 500 } },
  ];
  const bill = await sell(items, { customerId, discountPaise: 500, note: 'Flat 4' });
  await use(createProducts).update(tea.id, { salePricePaise: 110_00 });
  await use(createProducts).remove(salt.id);
  await press('jeera\n');
  await actions.billAgain(bill.id);
  assert.deepEqual(
    [lines(), noticesOf(state()), state().held.length],
    [['2 Tea', '1 Bag'], ['leftOut Salt'], 1],
  );
  await press('\n\n');
  assert.partialDeepStrictEqual(state().doneBill, { totalPaise: 225_00, customerId, note: 'Flat 4' });
  await actions.billAgain(bill.id, { asBilled: true });
  assert.deepEqual([state().stage, state().priced.totalPaise], ['cart', bill.totalPaise]);
});
