import sumBy from 'lodash/sumBy.js';

import { isAmong } from './headings.js';

// Tally's stock summary puts each group's subtotal on a row above its items, and marks it only by its type and
// indent. So a group is known by adding up the rows under it.

const MOST_IN_GROUP = 2000;

// In thousandths, or null for a blank.
function figureOf(text = '') {
  const digits = /\d[\d,]*(\.\d+)?/.exec(text)?.[0].replace(/,/g, '');
  return digits ? Math.round(digits * 1000) * (/^\(?-/.test(text) ? -1 : 1) : null;
}

// For each row, { end, count }: the rows after it, up to `end`, that add up to it. Groups may hold groups.
function findSums(figures, units) {
  const sums = [];
  function sumAfter(at, nextOf) {
    let total = 0;
    for (let next = at + 1, count = 1; next < figures.length && count <= MOST_IN_GROUP; count += 1) {
      if (units && units[next] !== units[at]) return null;
      total += figures[next];
      next = nextOf(next);
      if (total === figures[at]) return { end: next, count };
    }
    return null;
  }
  for (let at = figures.length - 2; at >= 0; at -= 1) {
    if (!figures[at]) continue;
    const flat = sumAfter(at, (next) => next + 1);
    const nested = units && flat?.count > 1 ? null : sumAfter(at, (next) => sums[next]?.end ?? next + 1);
    sums[at] = nested?.end > at + 2 ? { ...nested, holdsGroups: true } : flat;
  }
  return sums;
}

// Values seldom add up by chance. Quantities often do, so those count only where Tally puts groups: first.
function groupsOf(figures, { units, takesSingles }) {
  const hasValues = !units;
  const sums = findSums(figures, units);
  const groups = [];
  let isInBlankGroup = false;
  for (let at = 0; at < figures.length - 1;) {
    const sum = sums[at];
    if (figures[at] === null && !hasValues) {
      // A group of mixed units shows no quantity.
      groups.push({ at: at++, end: figures.length });
      isInBlankGroup = true;
    } else if (sum && (sum.end > at + 2 || takesSingles)) {
      groups.push({ at, end: sum.end });
      at = sum.holdsGroups ? at + 1 : sum.end;
    } else if (hasValues || isInBlankGroup || groups.some(({ end }) => end > at)) at += 1;
    else break;
  }
  return groups;
}

/** The subtotal `lines`, and `groupOf`, the name of the group that each other row is in, by its row number. */
export function findTallyGroups({ headings, lines, totalLines }, columns) {
  const valueAt = headings.findIndex(
    (heading, at) => at > columns.stock && isAmong('value, amount', heading),
  );
  const hasValues = valueAt >= 0;
  const figureIn = (line) => figureOf(line?.cells[hasValues ? valueAt : columns.stock]);
  const figures = lines.map(figureIn);
  const units = !hasValues && lines.map(({ cells }) => cells[columns.stock]?.replace(/[\d\s.,()-]/g, ''));

  // Two equal rows are a group of one only if the grand total says so, or else if there are other groups.
  const [sure, all] = [false, true].map((takesSingles) => groupsOf(figures, { units, takesSingles }));
  const blank = sure.filter(({ at }) => figures[at] === null);
  const fitsTotal = (groups) =>
    sumBy(figures) - sumBy(groups, ({ at }) => figures[at]) === figureIn(totalLines.at(-1));
  const groups = [blank, sure, all].find(fitsTotal) ?? (sure.length > blank.length ? all : sure);

  const groupOf = new Map();
  for (const { at, end } of groups) {
    for (const { row } of lines.slice(at + 1, Math.min(end, at + MOST_IN_GROUP)))
      groupOf.set(row, lines[at].cells[columns.name]);
  }
  return { lines: new Set(groups.map(({ at }) => lines[at])), groupOf };
}
