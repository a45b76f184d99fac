import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatQty, formatRupees, formatRupeesShort, plainAmount, plainQty } from './format.js';
import { scale } from './integers.js';
import { MAX_PAISE, MAX_QTY_MILLI, parsePaise, parsePercentBp, parseQtyMilli } from './parse.js';

test('amounts are read as people write them', () => {
  const cases = {
    '1,05,450.50': 10545050,
    '105,450.5': 10545050,
    '₹ 48': 4800,
    'Rs. 48/-': 4800,
    '४८': 4800,
    '.5': 50,
    '1.10': 110,
    '19.990': 1999,
  };
  for (const [text, paise] of Object.entries(cases)) assert.equal(parsePaise(text), paise, text);
  assert.equal(parsePaise('-₹20', { signed: true }), -2000);
  assert.equal(parsePercentBp('2.5 %'), 250);
});

test('what is not plainly an amount is refused, with its cause', () => {
  const causes = {
    badAmount: ['12abc', '', '.', '12,50', '1e3', '1 2', '1.2.3'],
    tooManyDecimals: ['1.005'],
    negative: ['-5'],
    tooLarge: ['8901030865275'],
  };
  for (const [cause, texts] of Object.entries(causes)) {
    for (const text of texts) assert.throws(() => parsePaise(text), { key: `errors.${cause}` }, text);
  }
});

test('figures are grouped the Indian way', () => {
  assert.deepEqual([0, -1, 99900, 1_00_000_00, 1_00_00_000_00].map(formatRupees), [
    '₹0.00',
    '-₹0.01',
    '₹999.00',
    '₹1,00,000.00',
    '₹1,00,00,000.00',
  ]);
  assert.deepEqual([10000, 10050].map(formatRupeesShort), ['₹100', '₹100.50']);
  assert.deepEqual([0, 50, 10_000, -1_250_500].map(formatQty), ['0', '0.05', '10', '-1,250.5']);
});

test('whatever is shown reads back the same', () => {
  const within = (most) => fc.integer({ min: -most, max: most });
  fc.assert(
    fc.property(within(MAX_PAISE), within(MAX_QTY_MILLI), (paise, qtyMilli) => {
      for (const show of [formatRupees, formatRupeesShort, plainAmount])
        assert.equal(parsePaise(show(paise), { signed: true }), paise);
      for (const show of [formatQty, plainQty])
        assert.equal(parseQtyMilli(show(qtyMilli), { signed: true }), qtyMilli);
    }),
    { seed: 5, numRuns: 1000 },
  );
});

test('scaling is exact past 2^53, and halves round up', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_PAISE }),
      fc.nat(50_000_000),
      fc.integer({ min: 1000, max: 20000 }),
      (value, multiplier, divisor) => {
        const exact = (2n * BigInt(value) * BigInt(multiplier) + BigInt(divisor)) / (2n * BigInt(divisor));
        assert.equal(scale(value, multiplier, divisor), Number(exact));
      },
    ),
    { seed: 6, numRuns: 1000 },
  );
  assert.deepEqual([scale(5, 1, 10), scale(-5, 1, 10), scale(-4, 1, 10)], [1, -1, 0]);
});
