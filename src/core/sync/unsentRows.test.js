import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createI18n } from '../../locales/createI18n.js';
import { fieldsOf, SYNCED_TABLES } from './tables.js';
import { unsentBillRows, unsentRows } from './unsentRows.js';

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

test('in Hindi no table or field keeps its English name, and the PIN is left out', () => {
  const words = {
    type: 'write_off',
    reason: 'damage',
    kind: 'return',
    title: 'creditNote',
    mode: 'cash',
    unit: 'kg',
  };
  const others = Object.keys(SYNCED_TABLES)
    .filter((table) => !['bills', 'billLines', 'printStates'].includes(table))
    .map((table) => [
      table,
      { ...Object.fromEntries(fieldsOf(table).map(({ name }) => [name, 1])), ...words, pinHash: 'secret' },
    ]);
  const rows = unsentRows({ bills: [], others, drafts: {}, names: new Map() }, createI18n('hi').t);
  assert.equal(rows.length, others.length + 1);
  assert.deepEqual(rows.join().match(/\w*[a-z]\w*/g), null);
});
