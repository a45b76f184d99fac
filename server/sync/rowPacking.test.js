import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newWrappedKey } from '../encryption/accountKeys.js';
import { newKey } from '../encryption/sealing.js';
import { openRowPacking } from './rowPacking.js';

test('rows are stored without their field names until the layouts are full, and all open whole', () => {
  const masterKey = newKey();
  const account = { id: 'a', wrappedKey: newWrappedKey(masterKey, 'a') };
  const rows = Array.from({ length: 200 }, (_, at) => ({
    id: `r${at}`,
    [`${'n'.repeat(100)}${at}`]: [at],
    note: null,
  }));
  const packing = openRowPacking(masterKey, account);
  const sealed = rows.map((row) => packing.seal('notes', row));
  assert.deepEqual(
    [0, 99, 100].map((at) => sealed[at].length < 50),
    [true, true, false],
  );

  const reopened = openRowPacking(masterKey, { ...account, ...packing.changes() });
  assert.deepEqual(
    sealed.map((bytes, at) => reopened.open('notes', `r${at}`, bytes)),
    rows,
  );
  reopened.seal('notes', rows[1]);
  assert.equal(reopened.changes(), null);
});
