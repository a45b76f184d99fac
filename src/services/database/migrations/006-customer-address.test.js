import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openNodeDatabase } from '../../../../test/support/nodeDatabase.js';
import { tables } from './001-tables.js';
import { customerAddress } from './006-customer-address.js';

test('an address that arrived before the update moves to its column, and other new fields stay', () => {
  const { sqlite } = openNodeDatabase();
  sqlite.exec(tables);
  sqlite.exec(`INSERT INTO customers (id, updatedAt, updatedBy, extra) VALUES
    ('a', 1, 'A2', '{"address":"9 Mill Road"}'), ('b', 1, 'A2', '{"address":null,"later":1}'), ('c', 1, 'A1', NULL)`);
  sqlite.exec(customerAddress);
  assert.deepEqual(sqlite.prepare('SELECT address, extra FROM customers ORDER BY id').raw().all(), [
    ['9 Mill Road', null],
    [null, '{"later":1}'],
    [null, null],
  ]);
});
