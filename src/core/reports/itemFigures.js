import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import { scale, sumOf } from '../money/integers.js';

const SUMMED = ['revenuePaise', 'taxablePaise', 'costedPaise', 'costPaise'];

// As in the gross profit, sales of unknown cost stay out of the margin. It is null if all of them do.
function withMargin(sums) {
  const { taxablePaise, costedPaise, costPaise } = sums;
  const isKnown = costedPaise !== 0 || costPaise !== 0 || taxablePaise === 0;
  const marginPaise = isKnown ? costedPaise - costPaise : null;
  return {
    ...sums,
    marginPaise,
    marginBp: costedPaise > 0 ? scale(marginPaise, 1000, costedPaise) * 10 : null,
    isPartlyCosted: isKnown && costedPaise !== taxablePaise,
  };
}

const summed = (rows) => Object.fromEntries(SUMMED.map((field) => [field, sumOf(rows, field)]));
const largestFirst = (rows) => orderBy(rows.map(withMargin), ['revenuePaise', 'id'], ['desc', 'asc']);

// `sums` has a row for each item and unit. The category whose name is null holds the items that have none.
export function itemFigures(sums) {
  const categories = Object.entries(groupBy(sums, ({ category }) => `category ${category ?? ''}`));
  return {
    items: largestFirst(sums.map((row) => ({ ...row, id: `${row.item} ${row.unit}` }))),
    categories: largestFirst(
      categories.map(([id, rows]) => ({ id, name: rows[0].category, ...summed(rows) })),
    ),
    total: withMargin(summed(sums)),
  };
}
