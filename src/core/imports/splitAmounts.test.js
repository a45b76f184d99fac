import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readCustomerFile } from './customerFile.js';
import { readProductFile } from './productFile.js';

const bytesOf = (text) => Buffer.from(text.replaceAll(' / ', '\n'));
const readProducts = (text) => readProductFile(bytesOf(text), 'items.csv');
const refused = ({ errors }) => errors.map(({ key, values }) => [key.split('.').pop(), values.whole]);

for (const [sign, text, whole] of [
  ['another short row', 'Name,Price,Stock / Sugar,48 / Cooker,1,250', '1,250'],
  ['the MRP before it', 'Name,MRP,Price,Stock / Salt,28,25,9 / Cooker,1500,1,250', '1,250'],
  ['the MRP that it leaves', 'Name,Price,MRP / Salt,25,28 / Cooker,₹1,250.50', '₹1,250.50'],
  ['a leading zero', 'Name,Price,Stock / Salt,25,9 / Fridge,25,000', '25,000'],
  ['a number among words', 'Name,Price,Category / Salt,25,Masala / Cooker,2,400', '2,400'],
  ['a lakh in three cells', 'Name,Price,Stock,Unit / Salt,25 / TV,70000 / Fridge,1,05,450', '1,05,450'],
]) {
  test(`a price cut at its comma is given away by ${sign}`, async () => {
    assert.deepEqual(refused(await readProducts(text)), [['splitAmount', whole]]);
  });
}

test('dues cut at their comma are refused too', async () => {
  const reading = await readCustomerFile(bytesOf('Name,Balance,Note / Sunita,300 / Imran,2,500'), 'a.csv');
  assert.deepEqual(refused(reading), [['splitAmount', '2,500']]);
});

const toffees = Array.from({ length: 12 }, (_, at) => `Toffee ${at},1,250`).join(' / ');

for (const [why, text] of [
  ['the whole number would be far above the other prices', 'Name,Price,Stock / Sugar,48 / Rice,55,100'],
  ['the row would have no price otherwise', 'Name,Stock,Price,Unit / Sugar,9,48,kg / Rice,5,120'],
  ['the owner has written 1.00', 'Name,Price,Stock / Sugar,48 / Toffee,1.00,250'],
  ['semicolons separate them', 'Name;Price;Stock / Sugar;48 / Toffee;1;250'],
  ['a long file has no short row', `Name,Price,Stock / ${toffees}`],
]) {
  test(`two cells are two cells when ${why}`, async () => {
    const { errors, notices } = await readProducts(text);
    assert.deepEqual([errors, notices], [[], []]);
  });
}

test('where nothing tells, the preview says how it was read', async () => {
  const { rows, notices } = await readProducts('Name,Price,Stock / Sugar,48,10 / Toffee,1,250');
  assert.deepEqual([rows[1].salePricePaise, rows[1].stockMilli], [100, 250_000]);
  assert.deepEqual(notices, [{ key: 'imports.notice.twoCells', values: { numbers: '1,250' } }]);
});
