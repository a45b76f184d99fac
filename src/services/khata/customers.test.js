import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTestShop } from '../../../test/support/testShop.js';
import { openTwoShops } from '../../../test/support/twoShops.js';
import { readForm, showForm } from '../../core/forms/rules.js';
import { customerRules } from '../../core/khata/customerRules.js';
import { reversalOf } from '../../core/khata/entries.js';
import { createBillList } from '../bills/billList.js';
import { createCustomers } from './customers.js';
import { createKhata } from './khata.js';

const PHONE = '+919876543210';

async function open() {
  const shop = await openTestShop();
  return { ...shop, customers: shop.use(createCustomers), khata: shop.use(createKhata) };
}

const readTyped = (typed) =>
  readForm(customerRules, { ...showForm(customerRules), name: 'Ramesh', ...typed });

test('the form reads an advance as a balance below zero', () => {
  assert.equal(readTyped({ openingBalancePaise: '1,250.50' }).values.openingBalancePaise, 125050);
  const advance = readTyped({ openingBalancePaise: '200', openingSide: 'advance' });
  assert.equal(advance.values.openingBalancePaise, -20000);
});

test('the form takes the state from a GSTIN, and refuses one from another state', () => {
  assert.equal(readTyped({ gstin: ' 27aapfu0939f1zv' }).values.stateCode, '27');
  assert.equal(
    readTyped({ gstin: '27AAPFU0939F1ZV', stateCode: '29' }).errors.gstin.key,
    'errors.gstinState',
  );
  assert.equal(readTyped({}).values.stateCode, null);
});

test('a customer is listed by name with their opening balance', async () => {
  const { customers } = await open();
  await customers.save({ name: 'sunita', openingBalancePaise: -5000 });
  await customers.save({ name: 'Zoya' });
  await customers.save({ name: 'Ramesh', openingBalancePaise: 30000 });
  assert.deepEqual(
    (await customers.list()).map(({ name, balancePaise }) => [name, balancePaise]),
    [
      ['Ramesh', 30000],
      ['sunita', -5000],
      ['Zoya', 0],
    ],
  );
});

test('a repeated phone number points to the customer who has it', async () => {
  const { customers } = await open();
  const ramesh = await customers.save({ name: 'Ramesh', phone: PHONE });
  await assert.rejects(customers.save({ name: 'Suresh', phone: PHONE }), {
    key: 'customers.phoneTaken',
    field: 'phone',
    values: { name: 'Ramesh', customerId: ramesh.id },
  });
  await customers.remove(ramesh.id);
  assert.equal((await customers.save({ name: 'Suresh', phone: PHONE })).phone, PHONE);
});

test('two customers that sync gave one number can still be edited', async () => {
  const { customers, addCustomer } = await open();
  await addCustomer({ name: 'Ramesh', phone: PHONE });
  const { id } = await addCustomer({ name: 'Ramesh K', phone: PHONE });
  assert.equal((await customers.save({ id, name: 'Ramesh Kumar', phone: PHONE })).name, 'Ramesh Kumar');
});

test('someone with dues or an advance cannot be deleted', async () => {
  const { customers } = await open();
  for (const openingBalancePaise of [100, -100]) {
    const { id } = await customers.save({ name: 'Ramesh', openingBalancePaise });
    await assert.rejects(customers.remove(id), { key: 'customers.hasBalance' });
  }
  assert.equal((await customers.list()).length, 2);
});

test('a deleted customer returns to the list when credit given elsewhere arrives', async () => {
  const { customers, khata } = await open();
  const { id } = await customers.save({ name: 'Ramesh' });
  await customers.remove(id);
  assert.deepEqual(await customers.list(), []);
  await khata.giveUdhar(id, { amountPaise: 5000 });
  assert.equal((await customers.list())[0].balancePaise, 5000);
});

test('an opening balance is set once, and again only after it is removed', async () => {
  const { customers, khata, clock } = await open();
  const { id } = await customers.save({ name: 'Ramesh', openingBalancePaise: 500000 });
  await assert.rejects(customers.save({ id, openingBalancePaise: 50000 }), {
    key: 'customers.openingExists',
  });
  await khata.remove((await khata.latestEntries(id, 1))[0].id);
  clock.advance(1000);
  await customers.save({ id, openingBalancePaise: 50000 });
  const entries = await khata.latestEntries(id, 10);
  assert.deepEqual(
    entries.map((entry) => entry.balanceAfterPaise),
    [50000],
  );
});

const listed = async (shop) =>
  (await shop.use(createCustomers).list()).map((one) => [one.name, one.balancePaise]);

test('two offline devices that each correct an opening balance from 750 to 570 end at 570', async () => {
  const correct = (shop, { id }) => shop.use(createKhata).correct(id, { amountPaise: 57000 });
  const enter = (shop, { customerId }) =>
    shop.use(createCustomers).save({ id: customerId, openingBalancePaise: 57000 });
  const enterAgain = (shop, entry) =>
    shop
      .use(createKhata)
      .remove(entry.id)
      .then(() => enter(shop, entry));
  for (const ways of [
    [correct, correct],
    [enterAgain, enterAgain],
    [correct, enterAgain],
    [enter, enter],
  ]) {
    const { shops, sync, clock } = await openTwoShops();
    await shops[0].use(createCustomers).save({ name: 'Ramesh', openingBalancePaise: 75000 });
    const [entry] = await shops[0].store.rows('ledgerEntries');
    // Release 1.0 undid an entry with its opposite.
    if (ways[0] === enter)
      await shops[0].store.write((tx) => tx.save('ledgerEntries', [reversalOf(entry, clock.now())]));
    await sync();
    for (const [at, way] of ways.entries()) await way(shops[at], entry);
    await sync();
    for (const shop of shops) assert.deepEqual(await listed(shop), [['Ramesh', 57000]]);
  }
});

test('merged customers share one khata and history, late rows too, and an undo parts them exactly', async () => {
  const { shops, sync } = await openTwoShops();
  const [here, away] = shops;
  const customers = here.use(createCustomers);
  const kept = await customers.save({ name: 'Ramesh', openingBalancePaise: 10000 });
  const gone = await customers.save({ name: 'Ramesh K', phone: PHONE, openingBalancePaise: 2000 });
  await sync();
  await customers.merge({ goneId: gone.id, keptId: kept.id });
  const late = await away.sell([{ product: { name: 'Tea', salePricePaise: 300 } }], {
    customerId: gone.id,
    payment: { mode: 'credit' },
  });
  await sync();
  for (const shop of shops) assert.deepEqual(await listed(shop), [['Ramesh', 12300]]);
  assert.partialDeepStrictEqual(await customers.get(gone.id), { id: kept.id, phone: PHONE });
  assert.equal((await here.use(createKhata).latestEntries(kept.id, 10)).length, 3);
  assert.equal((await here.use(createBillList).ofCustomer(kept.id, 10))[0].id, late.id);

  await customers.undoMerge(gone.id);
  await sync();
  for (const shop of shops)
    assert.deepEqual(await listed(shop), [
      ['Ramesh', 10000],
      ['Ramesh K', 2300],
    ]);

  await customers.merge({ goneId: gone.id, keptId: kept.id });
  await away.use(createCustomers).merge({ goneId: kept.id, keptId: gone.id });
  await sync();
  assert.deepEqual(await listed(here), await listed(away));
  assert.deepEqual(
    (await listed(here)).map(([, paise]) => paise),
    [12300],
  );
});
