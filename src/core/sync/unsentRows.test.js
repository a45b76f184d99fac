import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unsentBillRows } from './unsentRows.js';

test('every line has its bill’s number, and only the first has its figures', () => {
  const bill = {
    billNo: 'A1-000007',
    day: '2027-01-06',
    status: 'active',
    buyer: { name: 'Asha', phone: null },
    totalPaise: 7300,
    paidCashPaise: 2000,
    paidUpiPaise: 0,
    creditPaise: 5300,
    lines: [
      { name: 'Sugar', qtyMilli: 1000, payablePaise: 4800 },
      { name: 'Dal', qtyMilli: 250, payablePaise: 2550 },
    ],
  };
  const [headings, first, second] = unsentBillRows([bill], (key) => key.split('.')[1]);
  const billNo = { code: 'A1-000007' };
  assert.equal(headings.length, first.length);
  assert.deepEqual(first, [billNo, '2027-01-06', 'active', 'Asha', null, 73, 20, 0, 53, 'Sugar', 1, 48]);
  assert.deepEqual(second, [billNo, ...Array(8).fill(null), 'Dal', 0.25, 25.5]);
});
