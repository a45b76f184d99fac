import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fitName } from './fitName.js';

test('a name that fits is whole, with its size picked out', () => {
  assert.deepEqual(fitName('Sugar 1kg', 30), ['Sugar ', '1kg', '']);
  assert.deepEqual(fitName('Lux 4 x 100 g (Rose)', 30), ['Lux ', '4 x 100 g', ' (Rose)']);
  assert.deepEqual(fitName('सरसों तेल 1.5 लीटर', 30), ['सरसों तेल ', '1.5 लीटर', '']);
  assert.deepEqual(fitName('Maggi 2 Minute Noodles', 30), ['Maggi 2 Minute Noodles', '', '']);
});

test('a long name loses words, and never its size', () => {
  const fit = (name) => fitName(name, 28).join('').trim();
  assert.equal(fit('Natureland Organics Almond - Promotes Weight Loss 250 g'), 'Natureland Organics… 250 g');
  assert.equal(fit('Surf Excel 500 g Easy Wash Detergent Powder'), 'Surf Excel 500 g Easy Wash…');
  assert.equal(fit('x'.repeat(100)), `${'x'.repeat(28)}…`);
});
