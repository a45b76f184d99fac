import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { openBlindCounter } from '../../../test/support/blindCounter.js';
import { BLIND_PRODUCTS, blindSale, keysOf, SAVED_BILLS } from '../../../test/support/blindSales.js';
import { openNodeDatabase } from '../../../test/support/nodeDatabase.js';
import { createCustomers } from '../khata/customers.js';

const [SUGAR, SOAP] = BLIND_PRODUCTS.map(({ barcode }) => `${barcode}\n`);

const open = (options) => openBlindCounter({ products: BLIND_PRODUCTS, ...options });

async function passTurns(count) {
  for (let turn = 0; turn < count; turn += 1) await setImmediate();
}

test('blind sales give exactly the bills that were meant, however keys and the database interleave', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(blindSale, { minLength: 4, maxLength: 10 }),
      fc.infiniteStream(fc.constantFrom(0, 0, 0, 1, 3, 40)),
      async (sales, delays) => {
        const database = openNodeDatabase();
        const slow =
          (name) =>
          (...args) =>
            passTurns(delays.next().value).then(() => database[name](...args));
        const { press, store, state, dialog } = await open({
          database: { ...database, run: slow('run'), all: slow('all') },
        });
        for (const { keys, gapMs } of sales) {
          for (const key of keysOf(keys)) {
            press(`{${key}}`, gapMs, gapMs);
            await passTurns(delays.next().value);
          }
        }
        await press('');
        assert.deepEqual(
          await store.all(SAVED_BILLS),
          sales.map(({ bill }) => bill),
        );
        assert.deepEqual([state().stage, dialog()], ['done', null]);
      },
    ),
    { seed: 15, numRuns: 25 },
  ));

test('on Payment eight digits are a scan at any speed, and a shorter number is cash', async () => {
  for (const gapMs of [5, 45, 60, 300]) {
    const { press, state, lines } = await open();
    await press(`${SUGAR}\n50`);
    await press('89012344\n', gapMs);
    assert.deepEqual(
      [state().stage, lines(), state().cart.payment.cashPaise],
      ['cart', ['1 Sugar 1kg', '1 Poha 500 g'], '50'],
    );
    await press('\n');
    await press('2000\n', gapMs);
    assert.equal(state().doneBill.changePaise, 1922_00);
  }
});

test('a code with no Enter after it is not taken as cash by the Confirm button', async () => {
  const { press, state, lines, actions } = await open();
  for (const mode of ['{F1}', '{F4}']) {
    await press(`${SUGAR}\n${mode}89012344`);
    await actions.confirm();
    assert.equal(state().stage, 'payment');
    await press('\n');
  }
  assert.deepEqual([lines(), state().cart.payment.cashPaise], [['2 Sugar 1kg', '2 Poha 500 g'], '']);
});

test('a saved code that could be the cash is asked about, and no blind Enter answers', async () => {
  const { press, state, lines, dialog } = await open();
  await press(`${SUGAR}\n101\n\n`, 30);
  assert.equal(dialog().name, 'moneyOrItem');
  await press('{ArrowDown}{ArrowDown}\n');
  assert.deepEqual([lines(), state().cart.payment.cashPaise], [['1 Sugar 1kg', '1 Egg'], '']);
  await press(`\n101\n${SOAP}{ArrowDown}\n`);
  assert.deepEqual(lines(), ['1 Neem Soap']);
});

test("a saved code that can't be the cash is an item", async () => {
  const { press, lines } = await open();
  await press(`ZXKB\nZXKB\n\n101\n\n{F2}101\n\n{F1}ZXKB\n`, 60);
  assert.deepEqual(lines(), ['2 Egg', '3 Broom 2000']);
});

test("a UPI reference typed by hand is not a scan, but a product's code there is", async () => {
  const { press, state } = await open();
  await press(`${SUGAR}\n{F2}${SOAP}\n612345678901\n`);
  assert.partialDeepStrictEqual(state().doneBill, { paidUpiPaise: 8300, upiRef: '612345678901' });
});

test('a code with a pause anywhere in it is read whole, wherever the counter stands', async () => {
  const { press, state, lines, dialog, addCustomer, actions } = await open();
  await addCustomer({ name: 'Ramesh', creditLimitPaise: 100 });
  const places = ['', '\n', '\n{F2}', '\n{F3}', '\n{F3}ramesh\n', '\n{F3}ramesh\n\n', '\n{F4}'];
  for (const place of places) {
    for (let at = 1; at < SUGAR.length - 1; at += 1) {
      await press(SOAP + place);
      await press(SUGAR.slice(0, at), 10);
      await press(`${SUGAR.slice(at)}\n`, 10);
      if (dialog()?.name === 'overLimit') await press('{Escape}');
      assert.deepEqual(
        [state().stage, dialog(), lines(), state().cart.payment.cashPaise, state().cart.payment.upiRef],
        ['cart', null, ['1 Neem Soap', '1 Sugar 1kg'], '', ''],
        JSON.stringify([place, at]),
      );
      await actions.clear();
    }
  }
  await press('890');
  await press('1058000290\n');
  assert.equal(dialog().barcode, '8901058000290');
});

test('a saved code with letters is read whole, though the part after a pause looks like a scan', async () => {
  const { press, lines } = await open({ products: [{ name: 'Mop', salePricePaise: 100, barcode: 'A-101' }] });
  await press('A');
  await press('-101\n', 10);
  assert.deepEqual(lines(), ['1 Mop']);
});

test('what was typed before a tap is no scan at the next Enter', async () => {
  const { press, state, actions, addCustomer, dialog, lines } = await open();
  const gita = await addCustomer({ name: 'Gita', phone: '+919000000002' });
  await press(`${SUGAR}\n{F3}9000000002`);
  await actions.chooseCustomer(gita.id);
  await press('\n');
  assert.deepEqual([dialog(), state().doneBill?.buyer.name], [null, 'Gita']);

  await press(`${SUGAR}\n101`);
  await actions.confirm();
  await press('\n');
  assert.deepEqual([state().stage, lines()], ['cart', []]);
});

test('a reference or a phone is no scan for having a pause before its last eight digits', async () => {
  const { press, state, addCustomer } = await open();
  await addCustomer({ name: 'Gita', phone: '+919000000002' });
  for (const keys of [`${SUGAR}\n{F2}{F7}90`, '00000002\n', '6123', '45678901\n']) await press(keys);
  assert.partialDeepStrictEqual(state().doneBill, { upiRef: '612345678901', buyer: { name: 'Gita' } });
});

test('a saved code of any length is an item in the customer list, and waits during a question', async () => {
  const products = [...BLIND_PRODUCTS, { name: 'Tissue', salePricePaise: 100, barcode: '042100005264' }];
  const { press, lines, addCustomer } = await open({ products });
  await addCustomer({ name: 'Ramesh', creditLimitPaise: 100 });
  await press(`${SUGAR}\n{F3}042100005264\n\n101\n\nramesh\n\n101\tZXKB\n{Escape}`, 60);
  assert.deepEqual(lines(), ['1 Sugar 1kg', '1 Tissue', '2 Egg', '1 Broom 2000']);
});

test('scanners may end with Enter, Tab, CR LF or both, on a Hindi layout too', async () => {
  const { press, lines, state } = await open();
  for (const ending of ['\n', '\t', '\n\n', '\t\n', '\n{Ctrl+j}', '\n{ArrowDown}']) {
    for (const code of ['101', '८९०१२३४४', '\u090e\u0901\u0916\u0934']) await press(code + ending, 8);
  }
  assert.deepEqual([state().stage, lines()], ['cart', ['6 Egg', '6 Poha 500 g', '6 Broom 2000']]);
});

test('the mode, the customer and the amounts outlast a forgotten item, a hold and a restart', async () => {
  const database = openNodeDatabase();
  const first = await open({ database });
  await first.addCustomer({ name: 'Ramesh' });
  await first.press(`${SUGAR}\n{F3}ramesh\n{Escape}${SOAP}\n\n`);
  assert.equal(first.state().doneBill.creditPaise, 8300);
  await first.press(`${SUGAR}\n{F4}20\t25{F7}ramesh\n${SOAP}{F8}`);
  await first.actions.resume(first.state().held[0].id);
  await first.store.read(() => {});

  const { press, state } = await openBlindCounter({ database });
  await press('\n\n');
  assert.partialDeepStrictEqual(state().doneBill, {
    paidCashPaise: 2000,
    paidUpiPaise: 2500,
    creditPaise: 3800,
  });
  await press(`${SUGAR}\n\n`);
  assert.partialDeepStrictEqual(state().doneBill, { paidCashPaise: 4800, customerId: null });
});

test('Enter in the customer picker takes only a customer who was named beyond doubt', async () => {
  const { press, state, dialog, addCustomer, actions } = await open();
  for (const name of ['Ramesh Kumar', 'Anila', 'Sunil Shah', 'Sunil Rao']) await addCustomer({ name });
  await addCustomer({ name: 'Gita', phone: '+919000000002' });
  await press(`${SUGAR}\n{F3}`);
  const meanings = {
    Rajesh: 'newCustomer',
    Rames: 'newCustomer',
    Anil: 'newCustomer',
    'Ramesh Kumari': 'newCustomer',
    9000000003: 'newCustomer',
    Sunil: undefined,
    ramesh: 'Ramesh Kumar',
    'rao sunil': 'Sunil Rao',
    'Anil{ArrowDown}': 'Anila',
    9000000002: 'Gita',
  };
  for (const [typed, meant] of Object.entries(meanings)) {
    await press(`${typed}\n`);
    assert.equal(dialog()?.name ?? state().customer?.name, meant, typed);
    await actions.answer();
    await actions.chooseCustomer(null);
  }
});

test('a scan during the credit question waits for the answer, and is never lost', async () => {
  const { press, lines, addCustomer, actions, store } = await open();
  await addCustomer({ name: 'Ramesh', creditLimitPaise: 100 });
  await press(`${SUGAR}\n{F3}ramesh\n\n${SOAP}{Escape}`);
  assert.deepEqual(lines(), ['1 Sugar 1kg', '1 Neem Soap']);
  await press(`\n\n${SUGAR}`);
  await actions.answer(true);
  assert.deepEqual(lines(), ['1 Sugar 1kg']);
  assert.partialDeepStrictEqual(await store.rows('bills'), [{ creditPaise: 8300 }]);
});

test("after a failed save the next customer's keys do not join that bill", async () => {
  const database = openNodeDatabase();
  const { press, lines, dialog, state } = await open({ database });
  await press(`${SUGAR}\n`);
  await database.exec('PRAGMA query_only = ON');
  await press(`\n${SOAP}\n\n`, 30);
  await press(`${SOAP}\n\n`, 30);
  assert.partialDeepStrictEqual(dialog(), { name: 'notSaved', hasLostKeys: true });
  await database.exec('PRAGMA query_only = OFF');
  await press('{Escape}');
  assert.deepEqual(lines(), ['1 Sugar 1kg']);
  await press('\n');
  assert.partialDeepStrictEqual(state().doneBill, { totalPaise: 4800, billNo: 'A1-000001' });
});

test('the change goes toward old dues, but never more than is owed', async () => {
  const { press, state, use } = await openBlindCounter({
    products: [{ name: 'Ghee', salePricePaise: 320_00 }],
  });
  const customers = use(createCustomers);
  const { id } = await customers.save({ name: 'Ramesh', openingBalancePaise: 250_00 });
  const outcomes = [];
  for (let sale = 0; sale < 3; sale += 1) {
    await press('ghee\n\n{F7}ramesh\n500{F9}\n');
    const { paidCashPaise, duesPaidPaise, changePaise } = state().doneBill;
    outcomes.push([paidCashPaise, duesPaidPaise, changePaise, (await customers.get(id)).balancePaise]);
  }
  assert.deepEqual(outcomes, [
    [320_00, 180_00, 0, 70_00],
    [320_00, 70_00, 110_00, 0],
    [320_00, 0, 180_00, 0],
  ]);
});

test('old dues may be paid on top of a UPI payment', async () => {
  const { press, state, use, store } = await open();
  await use(createCustomers).save({ name: 'Ramesh', openingBalancePaise: 250_00 });
  await press(`${SUGAR}\n{F2}{F7}ramesh\n{F9}\n`);
  assert.partialDeepStrictEqual(state().doneBill, { paidUpiPaise: 4800, duesPaidPaise: 250_00 });
  assert.partialDeepStrictEqual(await store.rows('ledgerEntries', "WHERE type = 'payment'"), [
    { amountPaise: -250_00, mode: 'upi' },
  ]);
});
