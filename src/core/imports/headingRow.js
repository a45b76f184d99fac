import findLast from 'lodash/findLast.js';
import maxBy from 'lodash/maxBy.js';

import { wordKey } from './text.js';

export const countHeadings = (cells, fieldOf) => new Set(cells.map(fieldOf).filter(Boolean)).size;

const DATED = /\d[-/. ]([a-z]{3,9}|\d\d?)[-/. ]\d\d/i;

const isNumber = (cell) => /^[\d.,+ ]+$/.test(cell);

// "Tea, 10, unit" is a product. In a tie, "Item, Price" beats a title such as "Name, Ganesh Kirana, GST, 27…".
function headingScore({ cells }, fieldOf) {
  const count = countHeadings(cells, fieldOf);
  if (count > 1) return count + cells.filter(fieldOf).length / (cells.filter(Boolean).length + 1);
  return cells.some(isNumber) && !cells.some((cell) => fieldOf(cell) === 'name') ? 0 : count;
}

// The last row of headings, or -1 for a list that starts with none at all.
function findHeadingLine(top, fieldOf) {
  const best = maxBy(top, (line) => headingScore(line, fieldOf));
  if (headingScore(best, fieldOf) === 0) {
    const widest = maxBy(top, ({ cells }) => cells.filter(Boolean).length);
    return widest.cells.some(isNumber) ? -1 : top.indexOf(widest);
  }
  // Under "Particulars", Tally may put the period, then "Closing Balance", and only then "Quantity".
  const nameAt = best.cells.findIndex((cell) => fieldOf(cell) === 'name');
  const isMore = ({ cells }) => !cells[nameAt] && cells.every((cell) => !/\d/.test(cell) || DATED.test(cell));
  let last = top.indexOf(best);
  for (let at = last + 1; at < top.length && isMore(top[at]); at += 1) {
    if (countHeadings(top[at].cells, fieldOf) > 0) last = at;
    if (nameAt < 0) break;
  }
  return last;
}

// Headings may span rows, as Tally's do. A blank one is looked for above. One that recurs, as Rate does under
// both Purchase and Sale, takes the name of its group: "Rate (Purchase)".
export function findHeadings(top, fieldOf) {
  const headingAt = findHeadingLine(top, fieldOf);
  const written = top[headingAt]?.cells ?? [];
  const above = top.slice(0, Math.max(headingAt, 0));
  const groups = above[above.length - 1]?.cells ?? [];
  const keys = written.map(wordKey);

  function headingOf(at) {
    if (!written[at]) return above.map(({ cells }) => cells[at] ?? '').find(fieldOf) ?? '';
    const recurs = keys.indexOf(keys[at]) !== keys.lastIndexOf(keys[at]);
    const group = recurs && findLast(groups.slice(1, at + 1), Boolean);
    return group ? `${written[at]} (${group})` : written[at];
  }

  const width = Math.max(...top.slice(above.length).map(({ cells }) => cells.length));
  return { headingAt, written, headings: Array.from({ length: width }, (_, at) => headingOf(at)) };
}
