import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BLE_CHANNELS, looksLikePrinter, rankPrinters } from './printers.js';

test('printers are known by name, class or service', () => {
  for (const name of [
    'BlueTooth Printer',
    'MPT-II',
    'MTP-3',
    'RPP02N',
    'PT-210',
    'POS58',
    'XP-P323B',
    'SR588',
  ]) {
    assert.ok(looksLikePrinter({ name }), name);
  }
  for (const name of ['Airdopes 141', 'Redmi Note 12', 'Car Audio', 'Composer']) {
    assert.ok(!looksLikePrinter({ name }), name);
  }
  assert.ok(looksLikePrinter({ name: 'X', imaging: true }));
  assert.ok(looksLikePrinter({ name: 'X', services: [BLE_CHANNELS[0].service] }));
});

test('likely printers come first, and Classic before BLE', () => {
  const found = [
    { id: 'ble:tv', name: 'TV' },
    { id: 'classic:buds', name: 'Buds', paired: true },
    { id: 'ble:new', name: 'MPT-II' },
    { id: 'classic:new', name: 'MPT-II' },
    { id: 'classic:old', name: 'RPP02N', paired: true },
  ];
  assert.deepEqual(
    rankPrinters(found).map(({ id }) => id),
    ['classic:old', 'classic:new', 'ble:new', 'classic:buds', 'ble:tv'],
  );
});
