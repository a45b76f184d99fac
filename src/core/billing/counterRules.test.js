import assert from 'node:assert/strict';
import { test } from 'node:test';
import { InputError } from '../InputError.js';
import { lineRules } from './counterRules.js';

const qtyOf = (text, line) => lineRules(false, line).qtyMilli.read(text, { soldBy: 'quantity' });

test("a line's quantity may be typed in any unit of its kind", () => {
  for (const text of ['750g', '750 gm', '0.75', '.75', '0.75kg', '७५० ग्राम'])
    assert.equal(qtyOf(text, { unit: 'kg' }), 750, text);
  assert.equal(qtyOf('1.5kg', { unit: 'g' }), 1_500_000);
  assert.equal(qtyOf('200ml', { unit: 'l' }), 200);
});

test('a quantity that the line cannot hold is refused', () => {
  for (const text of ['750ml', '0g', '-750g', '0.5g', '750g rice', '99999999kg']) {
    assert.throws(() => qtyOf(text, { unit: 'kg' }), InputError, text);
  }
  assert.throws(() => qtyOf('750g', { unit: 'pcs' }), InputError);
  assert.throws(() => qtyOf('750g', { unit: 'kg', packId: 'bag' }), InputError);
});
