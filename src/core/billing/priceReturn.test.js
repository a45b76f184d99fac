import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sumOf } from '../money/integers.js';
import { priceBill } from './priceBill.js';
import { priceReturn } from './priceReturn.js';

const line = (unitPricePaise, qtyMilli, gstRateBp) => ({ unitPricePaise, qtyMilli, gstRateBp });
const figures = (priced) => [priced.taxablePaise, priced.cgstPaise, priced.roundOffPaise, priced.totalPaise];
const threeAt100 = priceBill({ lines: [line(10000, 3000, 1800)], discountPaise: 1000, taxMode: 'intra' });

test('three pieces come back one at a time for 97, 96 and 97', () => {
  const after = (earlier) =>
    priceReturn({ bill: threeAt100, returnedMilli: [earlier], returningMilli: [1000] });
  assert.deepEqual(figures(after(0)), [8192, 737, 34, 9700]);
  assert.deepEqual(figures(after(1000)), [8192, 738, -68, 9600]);
  assert.deepEqual(figures(after(2000)), [8192, 737, 34, 9700]);
});

test('part of a loose line comes back, and then all the rest', () => {
  const bill = priceBill({ lines: [line(13300, 750, 0), line(4800, 1000, 500)], taxMode: 'intra' });
  const first = priceReturn({ bill, returnedMilli: [0, 0], returningMilli: [250, 0] });
  assert.deepEqual(figures(first), [3325, 0, -25, 3300]);
  const rest = priceReturn({ bill, returnedMilli: [250, 0], returningMilli: [500, 1000] });
  assert.deepEqual(figures(rest), [11221, 114, 51, 11500]);
});

test('one piece comes back from a box of twelve', () => {
  const bill = priceBill({ lines: [{ ...line(12000, 1000, 0), packFactorMilli: 12000 }], taxMode: 'none' });
  assert.equal(priceReturn({ bill, returningMilli: [1000] }).totalPaise, 1000);
  assert.equal(priceReturn({ bill, returnedMilli: [1000], returningMilli: [11000] }).totalPaise, 11000);
});

test('the last return makes up for two that each thought it was the first', () => {
  const first = priceReturn({ bill: threeAt100, returningMilli: [1000] });
  const twice = Object.fromEntries(Object.entries(first.lines[0]).map(([name, value]) => [name, value * 2]));
  const given = { lines: [twice], totalPaise: 19400 };
  const last = priceReturn({ bill: threeAt100, returnedMilli: [2000], returningMilli: [1000], given });
  assert.deepEqual(figures(last), [8192, 738, -68, 9600]);
});

test('more than was sold, a negative quantity and a fraction are refused', () => {
  const back = (qtyMilli) => () =>
    priceReturn({ bill: threeAt100, returnedMilli: [2000], returningMilli: [qtyMilli] });
  assert.throws(back(1001), RangeError);
  assert.throws(back(-1), RangeError);
  assert.throws(back(0.5), TypeError);
});

test('any series of part returns adds up to the bill, and none is negative', () => {
  const anyLine = fc.record({
    unitPricePaise: fc.integer({ min: 0, max: 500000 }),
    qtyMilli: fc.integer({ min: 1, max: 20000 }),
    gstRateBp: fc.constantFrom(0, 500, 1800, 4000),
    priceIncludesGst: fc.boolean(),
    cuts: fc.array(fc.nat(100), { minLength: 3, maxLength: 3 }),
  });
  const anyBill = fc.record({
    lines: fc.array(anyLine, { minLength: 1, maxLength: 5 }),
    discountPaise: fc.nat(20000),
    taxMode: fc.constantFrom('intra', 'inter', 'none'),
  });
  const addsUp = (asked) => {
    const bill = priceBill(asked);
    const backBy = (step) =>
      bill.lines.map(({ qtyMilli, cuts }) => {
        const percent = [0, ...cuts, 100].sort((a, b) => a - b)[step];
        return Math.floor((qtyMilli * percent) / 100);
      });
    const parts = [0, 1, 2, 3].map((step) => {
      const returnedMilli = backBy(step);
      const returningMilli = backBy(step + 1).map((qtyMilli, at) => qtyMilli - returnedMilli[at]);
      return priceReturn({ bill, returnedMilli, returningMilli });
    });
    for (const field of ['taxablePaise', 'cgstPaise', 'sgstPaise', 'igstPaise', 'totalPaise']) {
      assert.equal(sumOf(parts, field), bill[field], field);
      assert.ok(parts.every((part) => part[field] >= 0 && part.discountPaise >= 0));
    }
    assert.equal(sumOf(parts, 'roundOffPaise'), bill.roundOffPaise);
  };
  fc.assert(fc.property(anyBill, addsUp), { seed: 17, numRuns: 1000 });
});
