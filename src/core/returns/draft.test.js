import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addRow, lineOfMatch, readRows, rowWithNoBill, stepped } from './draft.js';

const GST_SHOP = { gstRegistered: true, composition: false };
const product = {
  id: 'soap',
  name: 'Soap',
  unit: 'pcs',
  salePricePaise: 10000,
  gstRateBp: 1800,
  priceIncludesGst: false,
};

const noBillRow = (match) => rowWithNoBill(lineOfMatch('a', match, GST_SHOP), GST_SHOP);

test('goods with no bill are offered with their GST, by the piece or the pack', () => {
  const piece = noBillRow({ product });
  const box = noBillRow({ product, pack: { id: 'box', factorMilli: 4000, salePricePaise: 36000 } });
  assert.deepEqual(
    [piece, box, piece].reduce(addRow, []).map(({ quantity, price }) => `${quantity} x ${price}`),
    ['2 x 118', '1 x 424.80'],
  );
});

test("a scale's price is a weight of loose goods, and the price of one counted piece", () => {
  const labelled = (unit) => noBillRow({ product: { ...product, unit }, amountPaise: 5900 });
  assert.partialDeepStrictEqual(labelled('kg'), { quantity: '0.5', price: '118' });
  assert.partialDeepStrictEqual(labelled('pcs'), { quantity: '1', price: '59' });
});

test('bad typing is refused by the name of its row', () => {
  const row = noBillRow({ product });
  const refuses = (typed, key) =>
    assert.throws(() => readRows([{ ...row, ...typed }]), { key, values: { name: 'Soap' } });
  refuses({ quantity: '0.5' }, 'returns.wholeOnly');
  for (const quantity of ['-1', '2x', '1e9']) refuses({ quantity }, 'returns.badQuantity');
  for (const price of ['', '-5', '12abc']) refuses({ price }, 'returns.needsPrice');
  assert.equal(readRows([{ ...row, quantity: '२' }])[0].qtyMilli, 2000);
});

test('a step stops at what is left, and at nothing', () => {
  const row = { quantity: '0.5', mostMilli: 750 };
  assert.deepEqual([stepped(row, 1000), stepped(row, -1000)], ['0.75', '']);
});
