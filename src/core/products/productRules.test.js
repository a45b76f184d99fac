import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readForm, showForm } from '../forms/rules.js';
import { productFormValues, productRules } from './productRules.js';

const SOAP = {
  name: 'Soap',
  unit: 'pcs',
  salePricePaise: 3600,
  gstRateBp: 1800,
  priceIncludesGst: true,
  tracked: true,
  stockMilli: -2000,
};

function read(typedFields, gstCharged = true) {
  const rules = productRules(gstCharged);
  return readForm(rules, { ...showForm(rules, SOAP), ...typedFields });
}

const errorKeys = (...args) => Object.values(read(...args).errors).map(({ key }) => key);

test('a cost typed with GST is stored without it, only where GST is charged', () => {
  const cost = { costPaise: '118', costIncludesGst: true };
  assert.deepEqual([read(cost).values.costPaise, read(cost, false).values.costPaise], [10_000, 11_800]);
  assert.equal(read({ ...cost, costPaise: '' }).values.costPaise, null);
});

test('a rate must be chosen only where GST is charged', () => {
  assert.deepEqual(errorKeys({ gstRateBp: null }), ['products.rateRequired']);
  assert.deepEqual([errorKeys({ gstRateBp: 0 }), errorKeys({ gstRateBp: null }, false)], [[], []]);
});

test('bad codes and a level with no stock are named', () => {
  assert.deepEqual(errorKeys({ barcode: 'चीनी', hsn: '123', stockMilli: '', lowStockMilli: '3' }), [
    'products.badBarcode',
    'products.badHsn',
    'products.levelNeedsStock',
  ]);
  const { barcode, hsn } = read({ barcode: ' ०८९०१ ', hsn: '3401 11.90' }).values;
  assert.deepEqual([barcode, hsn], ['08901', '34011190']);
});

test('an untracked product shows no stock', () => {
  assert.equal(productFormValues({ ...SOAP, tracked: false }).stockMilli, null);
});
