import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countByStock, namesInUse, narrowed, rowsByCategory } from './productList.js';

const tracked = (stockMilli, lowStockMilli = null) => ({ tracked: true, stockMilli, lowStockMilli });

const PRODUCTS = [
  { name: 'Tea', category: null, tracked: false, stockMilli: 0, lowStockMilli: 5000 },
  { name: 'toor', category: 'dal', brand: 'Tata', ...tracked(3000, 3000) },
  { name: 'Salt', category: 'Spices', brand: 'Tata', ...tracked(-1000) },
  { name: 'Urad', category: 'dal', brand: 'desi', ...tracked(0, 0) },
  { name: 'Moong', category: 'dal', ...tracked(3001, 3000) },
];

const shown = (rows) => rows.map((row) => (row.isHeading ? `${row.category}: ${row.count}` : row.name));

test('products are under their categories in order, with the uncategorised last', () => {
  const all = ['dal: 3', 'Moong', 'toor', 'Urad', 'Spices: 1', 'Salt', 'null: 1', 'Tea'];
  for (const limit of [3, 5, 100])
    assert.deepEqual(shown(rowsByCategory(PRODUCTS, limit)), all.slice(0, limit));
});

test('an untracked product is in no stock filter, and one with no level is never low', () => {
  assert.deepEqual(countByStock(PRODUCTS), { all: 5, low: 2, out: 2, negative: 1 });
});

test('a category and a brand narrow the list together', () => {
  assert.deepEqual(namesInUse(PRODUCTS, 'brand'), ['desi', 'Tata']);
  assert.deepEqual(shown(narrowed(PRODUCTS, { category: 'dal', brand: 'Tata' })), ['toor']);
});
