import assert from 'node:assert/strict';
import { test } from 'node:test';
import { twinIds } from './twins.js';

test('twins share a phone number, or a name with no number', () => {
  const customers = [
    ['Ramesh', '+919000000001'],
    ['रमेश', '+919000000001'],
    ['Ramesh', '+919000000002'],
    ['Sunita', null],
    ['sunita', null],
    ['Imran', null],
  ].map(([name, phone], id) => ({ id, name, phone }));
  assert.deepEqual([...twinIds(customers)], [0, 1, 3, 4]);
});
