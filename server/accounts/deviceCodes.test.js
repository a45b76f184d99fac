import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEVICE_CODE_PATTERN, deviceCodeOf, deviceNoOf } from './deviceCodes.js';

test('codes run from A1 to Z9, and then grow a letter', () => {
  const codes = [1, 9, 10, 73, 216, 217, 5400, 5401].map(deviceCodeOf);
  assert.deepEqual(codes, ['A1', 'A9', 'B1', 'J1', 'Z9', 'AA1', 'ZZ9', 'AAA1']);
});

test('no two devices share a code', () => {
  for (let deviceNo = 1; deviceNo <= 6000; deviceNo++) {
    assert.match(deviceCodeOf(deviceNo), new RegExp(DEVICE_CODE_PATTERN));
    assert.equal(deviceNoOf(deviceCodeOf(deviceNo)), deviceNo);
  }
});
