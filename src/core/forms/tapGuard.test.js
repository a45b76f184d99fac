import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTapGuard } from './tapGuard.js';

const FIRST = { control: 'pay', x: 300, y: 560, timeMs: 1000 };

function isStrayAfterPay(changes) {
  const isStray = createTapGuard();
  assert.equal(isStray(FIRST), false);
  return isStray({ control: 'confirm', x: 303, y: 565, timeMs: 1150, ...changes });
}

test('the second half of a double tap is stray when another control has come under the finger', () => {
  assert.equal(isStrayAfterPay({}), true);
  assert.equal(isStrayAfterPay({ count: 2, timeMs: 1450 }), true);
});

test('a tap counts on the same control, elsewhere, later, or from a key', () => {
  for (const changes of [{ control: 'pay' }, { x: 200 }, { timeMs: 1400 }, { count: 1 }, { x: undefined }]) {
    assert.equal(isStrayAfterPay(changes), false, JSON.stringify(changes));
  }
});
