import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { GST_RATES_BP } from '../gst/rates.js';
import { priceBill } from './priceBill.js';

const at = (unitPricePaise, percent, more) => ({
  unitPricePaise,
  qtyMilli: 1000,
  gstRateBp: percent * 100,
  priceIncludesGst: true,
  ...more,
});
const tobacco = { taxedOnMrp: true, mrpPaise: 10000 };
const onTop = { priceIncludesGst: false };

// name, lines, discount, tax mode, then taxable, CGST, IGST, round-off and total
const WORKED_CASES = [
  ['48 at 5%', [at(4800, 5)], 0, 'intra', [4571, 114, 0, 1, 4800]],
  ['48 at 5%, another state', [at(4800, 5)], 0, 'inter', [4571, 0, 229, 0, 4800]],
  ['100 at 18%', [at(10000, 18)], 0, 'intra', [8475, 763, 0, -1, 10000]],
  ['11.50 at 5%', [at(1150, 5)], 0, 'intra', [1095, 27, 0, 51, 1200]],
  ['100 + 18%, less 50', [at(10000, 18, onTop)], 5000, 'intra', [5000, 450, 0, 0, 5900]],
  ['100 + 18%, no GST charged', [at(10000, 18, onTop)], 0, 'none', [10000, 0, 0, 0, 10000]],
  ['48 at 5%, no GST charged', [at(4800, 5)], 0, 'none', [4800, 0, 0, 0, 4800]],
  [
    'three rates, less 30',
    [at(10500, 5), at(11800, 18), at(7700, 0)],
    3000,
    'intra',
    [24930, 1035, 0, 0, 27000],
  ],
  ['1,300 given away', [at(130000, 18)], 130000, 'intra', [0, 0, 0, 0, 0]],
  ['0.750 kg at 133', [at(13300, 0, { qtyMilli: 750 })], 0, 'intra', [9975, 0, 0, 25, 10000]],
  [
    '99 with 9 off it and 2 × 48, less 6',
    [at(9900, 18, { lineDiscountPaise: 900 }), at(4800, 5, { qtyMilli: 2000 })],
    600,
    'intra',
    [16229, 885, 0, 1, 18000],
  ],
  ['tobacco under its MRP', [at(9500, 40, tobacco)], 0, 'intra', [6642, 1429, 0, 0, 9500]],
  ['tobacco, another state', [at(9500, 40, tobacco)], 0, 'inter', [6643, 0, 2857, 0, 9500]],
  [
    'tobacco with a discount, whose tax stands',
    [at(9500, 40, tobacco)],
    500,
    'intra',
    [6142, 1429, 0, 0, 9000],
  ],
  ['tobacco, no GST charged', [at(9500, 40, tobacco)], 0, 'none', [9500, 0, 0, 0, 9500]],
  ['2 × 40 at 40%', [at(4000, 40, { qtyMilli: 2000 })], 0, 'intra', [5714, 1143, 0, 0, 8000]],
  [
    '₹20 of a price without GST',
    [at(40000, 5, { ...onTop, amountPaise: 2000 })],
    0,
    'intra',
    [1905, 48, 0, -1, 2000],
  ],
];

for (const [name, lines, discountPaise, taxMode, expected] of WORKED_CASES) {
  test(`prices ${name}`, () => {
    const bill = priceBill({ lines, discountPaise, taxMode });
    assert.deepEqual(
      [bill.taxablePaise, bill.cgstPaise, bill.igstPaise, bill.roundOffPaise, bill.totalPaise],
      expected,
    );
    assert.equal(bill.sgstPaise, bill.cgstPaise);
  });
}

const linesOf = (lines, more) => priceBill({ lines, taxMode: 'intra', ...more }).lines;

test('a line sold by value gets its quantity from the price with GST, and at least 0.001', () => {
  const lines = linesOf([
    at(40000, 5, { ...onTop, amountPaise: 2000 }),
    at(90_000_00, 0, { amountPaise: 100 }),
  ]);
  assert.deepEqual(
    lines.map((line) => line.qtyMilli),
    [48, 1],
  );
});

test("a discount's spare paise go to the largest remainders, the earlier line first", () => {
  const shares = (prices, discountPaise) =>
    linesOf(
      prices.map((price) => at(price, 0)),
      { discountPaise },
    ).map((line) => line.discountPaise);
  assert.deepEqual(shares([100, 100, 100], 2), [1, 1, 0]);
  assert.deepEqual(shares([100, 200, 400], 3), [0, 1, 2]);
  assert.deepEqual(shares([99_99_999_99, 77_77_777_77], 1_77_77_777_75), [99_99_999_98, 77_77_777_77]);
});

test("a line's own discount comes off first, and the bill's percentage is of what is left", () => {
  const lines = linesOf([at(10000, 0, { lineDiscountBp: 5000 }), at(5000, 0, { lineDiscountPaise: 9999 })], {
    discountBp: 1000,
  });
  assert.deepEqual(
    lines.map((line) => [line.lineDiscountPaise, line.discountPaise]),
    [
      [5000, 5500],
      [5000, 5000],
    ],
  );
});

test('a discount that takes tobacco below its tax is refused', () => {
  assert.equal(linesOf([at(9500, 40, tobacco)], { discountPaise: 6642 })[0].taxablePaise, 0);
  assert.throws(() => linesOf([at(9500, 40, tobacco)], { discountPaise: 6643 }), {
    key: 'billing.refused.belowTax',
  });
});

test('anything but a whole number is refused', () => {
  for (const bad of [{ unitPricePaise: 48.5 }, { qtyMilli: '1000' }, { gstRateBp: null }, { qtyMilli: -1 }]) {
    assert.throws(() => linesOf([at(4800, 5, bad)]), /must/);
  }
  assert.throws(() => linesOf([at(4800, 5)], { discountPaise: 0.5 }), /integer/);
  assert.throws(() => linesOf([], { taxMode: 'gst' }), /taxMode/);
});

test('the parts of any bill add up', () => {
  const line = fc.record({
    unitPricePaise: fc.nat(1_00_000_00),
    qtyMilli: fc.integer({ min: 1, max: 500_000 }),
    gstRateBp: fc.constantFrom(...GST_RATES_BP),
    priceIncludesGst: fc.boolean(),
    amountPaise: fc.option(fc.nat(5000_00), { freq: 2 }),
  });
  const input = fc.record({
    lines: fc.array(line, { maxLength: 12 }),
    discountPaise: fc.nat(),
    taxMode: fc.constantFrom('intra', 'inter', 'none'),
  });
  fc.assert(
    fc.property(input, (given) => {
      const bill = priceBill(given);
      const sum = (field) => bill.lines.reduce((total, priced) => total + priced[field], 0);
      const taxPaise = bill.cgstPaise + bill.sgstPaise + bill.igstPaise;
      assert.equal(bill.taxablePaise + taxPaise + bill.roundOffPaise, bill.totalPaise);
      assert.equal(bill.totalPaise, Math.round(sum('payablePaise') / 100) * 100);
      assert.equal(sum('discountPaise'), Math.min(given.discountPaise, sum('amountPaise')));
      if (given.taxMode === 'none') assert.equal(taxPaise, 0);
      for (const priced of bill.lines) {
        const fairShare = (bill.discountPaise * priced.amountPaise) / (bill.subtotalPaise || 1);
        assert.ok(Math.abs(priced.discountPaise - fairShare) < 1.001);
        assert.ok(
          Math.abs(
            priced.taxablePaise +
              priced.cgstPaise +
              priced.sgstPaise +
              priced.igstPaise -
              priced.payablePaise,
          ) <= 1,
        );
      }
    }),
    { seed: 3, numRuns: 1000 },
  );
});
