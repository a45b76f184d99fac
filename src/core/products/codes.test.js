import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { barcodeKey, hasCheckDigit } from '../search/barcode.js';
import { lookupKeys, matchScan } from './codes.js';
import { findScaleLabel, learnScaleLabel } from './scaleLabel.js';
import { readScan } from './scannedCode.js';

const withCheck = (digits) => [...'0123456789'].map((last) => digits + last).find(hasCheckDigit);
const product = (id, fields) => ({ id, unit: 'pcs', barcodes: [], packs: [], scaleItems: [], ...fields });

function scan(text, products, layouts = []) {
  const withKey = (key) => products.filter((each) => lookupKeys(each).has(key));
  return matchScan(text, withKey, layouts).map(({ product: { id }, ...rest }) => ({ id, ...rest }));
}

test('a GTIN is one code however it is spelt', () => {
  const spellings = [
    ['04252614', '4252614', '042100005264', '42100005264', '0042100005264', '00042100005264'],
    ['01234531', '012300000451'],
    ['01234543', '012340000053'],
    ['01234565', '012345000065'],
    ['42563008123', '042563008123', '0042563008123'],
    ['96385074', '0000096385074'],
  ];
  for (const codes of spellings) assert.equal(new Set(codes.map(barcodeKey)).size, 1, codes[0]);
});

test("a shop's own numbers stay apart", () => {
  for (const first of [1_200_000, 10_000_000]) {
    const keys = Array.from({ length: 20_000 }, (_, at) => barcodeKey(String(first + at)));
    assert.equal(new Set(keys).size, keys.length);
  }
  assert.notEqual(barcodeKey('0123'), barcodeKey('123'));
});

test('GS1 codes and links are read by their GTIN', () => {
  const scans = [
    '0108901030865275',
    ']C101089010308652751727013110AB12',
    ']d210AB12\x1d0108901030865275',
    '(01)08901030865275(17)270131(10)AB12',
    ']Q1https://id.gs1.org/01/08901030865275/10/AB12?17=270131',
    'HTTPS://BRAND.EXAMPLE/P/01/8901030865275',
    ']E08901030865275',
  ];
  for (const text of scans) assert.deepEqual(readScan(text), { code: '8901030865275' }, text);
  assert.deepEqual(readScan('0108901030865270'), { code: '0108901030865270' });
});

test("the quantity in a GS1 code counts only in the product's own measure", () => {
  const quantityOf = (unit, rest) =>
    scan(`0108901030865275${rest}`, [product('a', { unit, barcodes: ['8901030865275'] })])[0].qtyMilli;
  assert.deepEqual(
    ['kg', 'g', 'l', 'pcs'].map((unit) => quantityOf(unit, '3103001250')),
    [1250, 1250_000, undefined, undefined],
  );
  assert.deepEqual(
    ['10AB\x1d3102000125', '10AB3102000125'].map((rest) => quantityOf('kg', rest)),
    [1250, 1250],
  );
  assert.deepEqual([quantityOf('l', '3153000500'), quantityOf('pcs', '3006')], [500, 6000]);
});

test("a scale's layout is learned from one label", () => {
  const cases = [
    ['2100123012503', { grams: 1250, amountPaise: 6000 }, '21iiiiivvvvvc', 'grams'],
    [withCheck('220012306000'), { grams: 1250, amountPaise: 6000 }, '22iiiiivvvvvc', 'paise'],
    [withCheck('200012300060'), { amountPaise: 6000 }, '20iiiiivvvvvc', 'rupees'],
    [withCheck('200123125000'), { amountPaise: 125000 }, '20iiiivvvvvvc', 'paise'],
    ['w0012301250', { grams: 1250 }, 'Wiiiiivvvvv', 'grams'],
    ['W00123001250', { grams: 1250 }, 'Wiiiiivvvvvv', 'grams'],
  ];
  for (const [code, printed, pattern, measure] of cases) {
    assert.partialDeepStrictEqual(learnScaleLabel(code, printed), {
      item: '123',
      layout: { pattern, measure },
    });
  }
  assert.throws(() => learnScaleLabel('2100123012503', { grams: 250 }), { key: 'products.scale.notInLabel' });
});

test('any usual label teaches the layout that reads every other', () => {
  const label = fc.tuple(fc.integer({ min: 1, max: 99_999 }), fc.integer({ min: 1, max: 99_999 }));
  const codeOf = (numbers) =>
    withCheck(`21${numbers.map((number) => String(number).padStart(5, '0')).join('')}`);
  const readsBack = fc.property(label, label, (first, [item, grams]) => {
    const { layout } = learnScaleLabel(codeOf(first), { grams: first[1] });
    assert.deepEqual(findScaleLabel(codeOf([item, grams]), [layout]), { layout, item: String(item), grams });
  });
  fc.assert(readsBack, { seed: 15, numRuns: 500 });
});

test('a label finds its item, but never beats a saved barcode or passes with a misread digit', () => {
  const layouts = [learnScaleLabel('2100123012503', { grams: 1250 }).layout];
  const products = [
    product('dal', { unit: 'kg', barcodes: ['00123'] }),
    product('pen', { barcodes: ['123'] }),
  ];
  assert.deepEqual(scan('2100123012503', products, layouts), [{ id: 'dal', qtyMilli: 1250 }]);
  assert.deepEqual(scan('2100123012504', products, layouts), []);
  assert.deepEqual(
    scan('2100123012503', [...products, product('own', { barcodes: ['2100123012503'] })], layouts),
    [{ id: 'own' }],
  );
});
