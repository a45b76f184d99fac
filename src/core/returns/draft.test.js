import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addRow, readRows, rowWithNoBill, stepped } from './draft.js';

const GST_SHOP = { gstRegistered: true, composition: false };
const product = {
  id: 'soap',
  name: 'Soap',
  unit: 'pcs',
  salePricePaise: 10000,
  gstRateBp: 1800,
  priceIncludesGst: false,
};

test('goods with no bill are offered with their GST, and a scanned pack counts its pieces', () => {
  const piece = rowWithNoBill('a', { product }, GST_SHOP);
  const box = rowWithNoBill('b', { product, pack: { factorMilli: 4000, salePricePaise: 36000 } }, GST_SHOP);
  assert.deepEqual(
    [piece, box, piece].reduce(addRow, []).map(({ quantity, price }) => [quantity, price]),
    [
      ['2', '118'],
      ['4', '106.20'],
    ],
  );
});

test('bad typing is refused by the name of its row', () => {
  const row = rowWithNoBill('a', { product }, GST_SHOP);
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
