import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { InputError } from '../InputError.js';
import { billNumber } from './billNumber.js';
import { cartLine, emptyCart } from './cart.js';
import { makeBill } from './makeBill.js';
import { likelyNotesPaise, PAYMENT_MODES, sharePayment } from './payment.js';
import { upiLink } from './upiLink.js';

const REGISTERED = { name: 'Shop', stateCode: '27', gstRegistered: true, composition: false };

function billFor(rates, { shop, customer, payment = { mode: 'cash' }, product } = {}) {
  const lines = rates.map((gstRateBp) =>
    cartLine('line', { product: { name: 'Tea', salePricePaise: 10000, gstRateBp, ...product } }),
  );
  return makeBill({
    cart: { ...emptyCart('bill'), lines },
    shop: { ...REGISTERED, ...shop },
    customer,
    payment,
    nowMs: 0,
  });
}

test('the title follows the shop, the rates and the buyer', () => {
  assert.equal(billFor([500]).title, 'taxInvoice');
  assert.equal(billFor([0]).title, 'billOfSupply');
  assert.equal(billFor([0, 500]).title, 'invoiceCumBillOfSupply');
  assert.equal(billFor([0, 500], { customer: { gstin: '27AAPFU0939F1ZV' } }).title, 'taxInvoice');
  for (const shop of [{ gstRegistered: false }, { composition: true }]) {
    const { title, taxablePaise } = billFor([500], { shop });
    assert.deepEqual([title, taxablePaise], ['billOfSupply', 10000]);
  }
});

test('only a customer in another state is charged IGST', () => {
  const modes = [null, '27', '29'].map((stateCode) => billFor([500], { customer: { stateCode } }).taxMode);
  assert.deepEqual(modes, ['intra', 'intra', 'inter']);
});

test('a bill is refused with no lines, no rate, a price above MRP, or credit for nobody', () => {
  assert.throws(() => billFor([]), { key: 'billing.emptyCart' });
  assert.throws(() => billFor([null]), { key: 'billing.refused.rate' });
  assert.throws(() => billFor([500], { product: { mrpPaise: 10400, priceIncludesGst: false } }), {
    key: 'billing.refused.mrp',
  });
  assert.throws(() => billFor([500], { payment: { mode: 'credit' } }), { key: 'payment.selectCustomer' });
});

test('the shares of any payment equal the total, and no cash goes missing', () => {
  const payment = fc.record({
    mode: fc.constantFrom(...PAYMENT_MODES),
    cashPaise: fc.option(fc.nat(2000)),
    upiPaise: fc.option(fc.nat(2000)),
  });
  fc.assert(
    fc.property(fc.nat(2000), payment, (totalPaise, given) => {
      const isShort = given.mode === 'cash' && given.cashPaise !== null && given.cashPaise < totalPaise;
      if (isShort || (given.mode === 'split' && given.upiPaise > totalPaise)) {
        return assert.throws(() => sharePayment(totalPaise, given), InputError);
      }
      const shares = sharePayment(totalPaise, given);
      assert.ok(Object.values(shares).every((paise) => paise >= 0));
      assert.equal(shares.paidCashPaise + shares.paidUpiPaise + shares.creditPaise, totalPaise);
      if (given.mode === 'split')
        assert.equal(shares.paidCashPaise + shares.changePaise, given.cashPaise ?? 0);
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('likely notes are above the total', () => {
  assert.deepEqual(likelyNotesPaise(7000), [10000, 20000, 50000]);
  assert.deepEqual(likelyNotesPaise(50000), [60000]);
});

test('a bill number never passes 16 characters', () => {
  assert.equal(billNumber('RAM', 'A1', 123), 'RAM-A1-000123');
  assert.equal(billNumber('SHREE', 'AA1', 1_000_000), 'SHRE-AA1-1000000');
});

test("a shop's name can't change the amount in a UPI link", () => {
  const link = upiLink({ upiId: 'ram@bank', payeeName: 'Ram & Sons&am=1', amountPaise: 1_05_450_50 });
  assert.equal(link, 'upi://pay?pa=ram@bank&pn=Ram%20%26%20Sons%26am%3D1&am=105450.50&cu=INR');
});

test('a UPI link keeps only the first words of a long Hindi name', () => {
  const payeeName = 'श्री बालाजी किराना एवं जनरल स्टोर्स';
  const link = new URL(upiLink({ upiId: 'shop@example', payeeName, amountPaise: 4800 }));
  assert.equal(link.searchParams.get('pn'), 'श्री बालाजी किराना एवं');
});
