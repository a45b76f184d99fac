import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_PAISE, MAX_QTY_MILLI } from '../money/parse.js';
import { reviewCount } from './countReview.js';
import { valueAtCost } from './valuation.js';

test('a cost of 0 is free, while a blank or absurd one is unknown', () => {
  const values = [0, 13_300, null].map((costPaise) => valueAtCost({ costPaise }, 750));
  assert.deepEqual(values, [0, 9975, null]);
  assert.equal(valueAtCost({ costPaise: MAX_PAISE }, MAX_QTY_MILLI), null);
});

test('a review keeps shortages and extras apart, dearest first', () => {
  const lines = [
    { differenceMilli: 0, valuePaise: 0 },
    { differenceMilli: 2000, valuePaise: 1000 },
    { differenceMilli: -1000, valuePaise: null },
    { differenceMilli: -3000, valuePaise: -4500 },
  ];
  assert.deepEqual(reviewCount(lines), {
    different: [lines[3], lines[1], lines[2]],
    matchCount: 1,
    shortPaise: -4500,
    extraPaise: 1000,
    valuePaise: -3500,
    unknownCount: 1,
  });
});
