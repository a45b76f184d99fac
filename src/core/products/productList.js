import groupBy from 'lodash/groupBy.js';
import { isLowStock } from '../stock/level.js';

export const STOCK_FILTERS = {
  all: () => true,
  low: isLowStock,
  out: ({ tracked, stockMilli }) => tracked && stockMilli <= 0,
  negative: ({ tracked, stockMilli }) => tracked && stockMilli < 0,
};

// Plain comparison, because Intl takes seconds over 50,000 names on a cheap phone.
function alphabetically(items, nameOf) {
  return items
    .map((item) => ({ item, key: nameOf(item).toLowerCase() }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);
}

export const byName = (products) => alphabetically(products, ({ name }) => name);

// The categories, brands or units in use, in order.
export function namesInUse(products, field) {
  const names = new Set();
  for (const product of products) if (product[field]) names.add(product[field]);
  return alphabetically([...names], String);
}

// `category` and `brand` are names, or null for any.
export const narrowed = (products, { category, brand }) =>
  category || brand
    ? products.filter(
        (product) => (!category || product.category === category) && (!brand || product.brand === brand),
      )
    : products;

export function countByStock(products) {
  const counts = {};
  for (const [name, matches] of Object.entries(STOCK_FILTERS)) {
    counts[name] = products.reduce((count, product) => count + Number(matches(product)), 0);
  }
  return counts;
}

// Each category's { category, count } followed by its products, and those with no category last.
// It stops at `limit` rows, so that only the categories in view are sorted.
export function rowsByCategory(products, limit) {
  const groups = Object.values(groupBy(products, (product) => `in ${product.category ?? ''}`));
  const ordered = alphabetically(groups, ([{ category }]) => category ?? '\uffff');
  const rows = [];
  for (const group of ordered) {
    if (rows.length >= limit) break;
    const { category } = group[0];
    rows.push({ id: `category ${category}`, isHeading: true, category, count: group.length });
    for (const product of byName(group).slice(0, limit - rows.length)) {
      rows.push(product);
    }
  }
  return rows;
}
