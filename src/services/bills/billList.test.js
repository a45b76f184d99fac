import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTestShop } from '../../../test/support/testShop.js';
import { createCustomers } from '../khata/customers.js';
import { createBillCorrections } from './billCorrections.js';
import { createBillList } from './billList.js';

async function open() {
  const shop = await openTestShop({ shop: { billPrefix: 'GK' } });
  const tea = await shop.addProduct({ name: 'Tea', salePricePaise: 1000 });
  return {
    ...shop,
    tea,
    sellTea(options, qtyMilli = 1000) {
      shop.clock.advance(1000);
      return shop.sell([{ product: tea, qtyMilli }], options);
    },
    find: async (filter) =>
      (await shop.use(createBillList).list({ limit: 10, ...filter })).map(({ id }) => id),
  };
}

test('a bill is found by its number, customer or reference, however they are typed', async () => {
  const { sellTea, find, use } = await open();
  const customers = use(createCustomers);
  const { id: customerId } = await customers.save({ name: 'Ramesh Kumar' });
  const other = await customers.save({ name: 'Sunita Devi', phone: '+918111111111' });
  for (let made = 0; made < 3; made += 1) await sellTea({ customerId: other.id });
  const bill = await sellTea({ customerId, payment: { mode: 'upi', upiRef: '4455 6677' } });
  assert.deepEqual(await find({ text: '9000000002' }), []);
  await customers.save({ id: customerId, name: 'Pappu', phone: '+919000000002' });
  const phones = ['90000 00002', '09000000002', '90000-00002', '+91 90000', '090000', '९०००००'];
  const names = ['kumar ramesh', 'रमेश', 'pappu'];
  const numbers = ['A1-4', 'a1 4', '4', '000004', 'GK-A1-000004', '44556677', '4455 66', '6677'];
  for (const text of [...phones, ...names, ...numbers])
    assert.deepEqual(await find({ text }), [bill.id], text);
  for (const text of ['B2-4', '%', `'; --`, '?1']) assert.deepEqual(await find({ text }), [], text);
});

test('a changed bill is listed under its new mode, reference and customer', async () => {
  const { sellTea, find, use, addCustomer } = await open();
  const [wrong, right] = [await addCustomer({ name: 'Imran' }), await addCustomer({ name: 'Sunita' })];
  const { id, day } = await sellTea({ customerId: wrong.id });
  await use(createBillCorrections).changePayment(id, { mode: 'upi', upiRef: '998877', customerId: right.id });
  const inMode = (mode) => ({ from: day, to: day, mode });
  for (const filter of [{ text: 'sunita' }, { text: '998877' }, inMode('upi')])
    assert.deepEqual(await find(filter), [id]);
  for (const filter of [{ text: 'imran' }, inMode('cash')]) assert.deepEqual(await find(filter), []);
});

test("a page of a customer's bills is full, whatever was moved away, filtered or sorted", async () => {
  const { sellTea, find, use, addCustomer } = await open();
  const [imran, sunita] = [await addCustomer({ name: 'Imran' }), await addCustomer({ name: 'Sunita' })];
  const ids = [];
  for (const mode of ['upi', ...Array(6).fill('cash')]) {
    ids.push((await sellTea({ customerId: imran.id, payment: { mode } })).id);
  }
  for (const id of ids.slice(5)) {
    await use(createBillCorrections).changePayment(id, { mode: 'cash', customerId: sunita.id });
  }
  const page = (more) => find({ text: 'imran', limit: 2, ...more });
  assert.deepEqual(await page(), [ids[4], ids[3]]);
  assert.deepEqual(await page({ mode: 'upi' }), [ids[0]]);
  assert.deepEqual(await page({ sort: { key: 'createdAt', descending: false } }), [ids[0], ids[1]]);
});

test('the bills with an item come newest first, and a sort covers more than one page', async () => {
  const { sellTea, sell, find, tea } = await open();
  const large = await sellTea({}, 9000);
  await sell([{ product: { name: 'Bag', salePricePaise: 500 } }]);
  const small = await sellTea();
  assert.deepEqual(await find({ productIds: [tea.id] }), [small.id, large.id]);
  const sort = { key: 'totalPaise', descending: true };
  assert.deepEqual(await find({ from: large.day, to: large.day, sort, limit: 1 }), [large.id]);
});

test('no way of finding a bill reads through the bills', async () => {
  const { store, tea, addCustomer } = await open();
  const { id: customerId } = await addCustomer({ name: 'Ramesh' });
  const steps = [];
  async function all(sql, params) {
    steps.push(...(await store.all(`EXPLAIN QUERY PLAN ${sql}`, params)).map(({ detail }) => detail));
    return store.all(sql, params);
  }
  const { list } = createBillList({ store: { ...store, all } });
  const period = { from: '2027-01-01', to: '2027-01-31' };
  for (const filter of [
    { text: 'A1-4455' },
    { text: 'ramesh' },
    { productIds: [tea.id] },
    { customerId },
    period,
  ]) {
    await list({ ...filter, limit: 50 });
  }
  assert.ok(steps.some((step) => step.includes('billsByRunning')));
  assert.deepEqual(
    steps.filter((step) => /^SCAN (bill|returns)/.test(step)),
    [],
  );
});
