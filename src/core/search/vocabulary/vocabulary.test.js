import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createProductSearch } from '../productSearch.js';
import { fold } from '../text/tokens.js';
import { BRANDS } from './brands.js';
import * as descriptions from './descriptions.js';
import * as foods from './foods.js';
import * as goods from './goods.js';
import * as otherTrades from './otherTrades.js';
import * as produce from './produce.js';
import * as staples from './staples.js';

const LINES = [{ BRANDS }, descriptions, foods, goods, otherTrades, produce, staples]
  .flatMap(Object.values)
  .flatMap((list) => list.trim().split('\n'));

test('each line is names parted by commas, each name in one script', () => {
  const wellFormed = /^(?:[a-z\d]+(?: [a-z\d]+)*|[\u0900-\u097f]+(?: [\u0900-\u097f]+)*)$/;
  const names = LINES.flatMap((line) => fold(line).split(/, | > /));
  assert.deepEqual(
    names.filter((name) => !wellFormed.test(name)),
    [],
  );
});

test('each name of a thing finds a product that bears its first name', () => {
  const lost = LINES.flatMap((line) => {
    const [first, ...others] = line.split(' > ')[0].split(', ');
    const index = createProductSearch([{ id: 1, name: first }]);
    return others.filter((name) => index.search(name).length === 0);
  });
  assert.deepEqual(lost, []);
});
