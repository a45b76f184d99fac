import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readForm, showForm } from '../forms/rules.js';
import { shopRules } from './shopRules.js';

function read(field, typed) {
  const { values, errors } = readForm(shopRules, {
    ...showForm(shopRules, { name: 'Shop', stateCode: '27' }),
    [field]: typed,
  });
  assert.deepEqual(
    Object.keys(errors).filter((name) => name !== field),
    [],
  );
  return errors[field]?.key ?? values[field];
}

const CASES = {
  gstin: {
    '27aapfu 0939f1zv': '27AAPFU0939F1ZV',
    '27AAPFU0939F1Z0': 'errors.gstinCheck',
    '22AAAAA0000A1Z5': 'errors.gstinCheck',
    '29AAGCB7383J1Z4': 'errors.gstinState',
    '27AAPFU': 'errors.gstinForm',
  },
  phone: {
    9198765432: '+919198765432',
    '+91 98765-43210': '+919876543210',
    '09876543210': '+919876543210',
    '९८७६५४३२१०': '+919876543210',
    '+977 9812345678': '+9779812345678',
    '+91 98765 4321': 'errors.badPhone',
    '98765abcde': 'errors.badPhone',
    '  ': null,
  },
  billPrefix: { 'ram/1': 'RAM/1', राम: 'shop.badPrefix', GANESH: 'shop.badPrefix' },
  upiId: { 'ram.k-1@okbank': 'ram.k-1@okbank', 'ram@bank&am=1': 'shop.badUpiId' },
  name: { ' ': 'shop.nameRequired' },
};

for (const [field, cases] of Object.entries(CASES)) {
  test(`reads the shop's ${field}`, () => {
    for (const [typed, expected] of Object.entries(cases)) assert.equal(read(field, typed), expected, typed);
  });
}
