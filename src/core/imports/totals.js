import findLast from 'lodash/findLast.js';
import sum from 'lodash/sum.js';

import { looksLikeAmount } from './cells.js';

const TOTAL_WORD =
  '((grand|sub|net|page|g\\.?)[ -]?)?(totals?|कुल|योग|महायोग|जोड़|टोटल)|carried over|(brought|carried) forward';

// Only the words of accounts may follow "Total", or a product such as Total Care would be skipped.
const TOTAL_OF =
  'amount|amt|balance|dues?|outstanding|pending|receivables?|payables?|credit|udhaa?r|baa?ki|stock|qty|' +
  'quantity|value|price|rs\\.?|₹|(\\d+ )?(items?|products|customers|parties)|योग|जोड़|बकाया|बाकी|उधार|राशि|रकम|' +
  'रुपये|मूल्य|सामान|स्टॉक';
const TOTAL = new RegExp(`^(${TOTAL_WORD})( (${TOTAL_OF}))*[ :=-]*(\\(.*\\)|: ?\\d.*)?$`, 'i');
const BEGINS_AS_TOTAL = new RegExp(`^(${TOTAL_WORD}|sum|kul)([ :=-]|$)`, 'i');

const isWord = (cell) => cell !== '' && !/^([-–]|[dc]r\.?)$|[\d०-९]/i.test(cell);
const filledCount = ({ cells }) => cells.filter(Boolean).length;
const hundredthsIn = (cell = '') =>
  looksLikeAmount(cell) ? Math.round(100 * cell.replace(/^rs\.|\/-$|[^\d.-]/gi, '')) : 0;

// A product called Total has a unit or some other word beside it.
const saysTotal = ({ cells }, nameAt) =>
  TOTAL.test(cells[nameAt] || cells.find(Boolean)) &&
  !cells.some((cell) => isWord(cell) && !TOTAL.test(cell));

// However else it is worded, a total gives itself away by adding up a column.
function addsUp({ cells }, nameAt, above) {
  function isSum(cell, at) {
    const amounts = above.map((line) => hundredthsIn(line.cells[at])).filter(Boolean);
    return amounts.length > 1 && hundredthsIn(cell) === sum(amounts);
  }
  return [cells[nameAt], cells.find(Boolean)].some((cell) => BEGINS_AS_TOTAL.test(cell)) && cells.some(isSum);
}

// The total rows, and the "Printed on…" lines under the last of them.
export function findTotals(lines, nameAt) {
  const totals = new Set(lines.filter((line) => saysTotal(line, nameAt)));
  const others = lines.filter((line) => !totals.has(line));
  const last = findLast(others, (line) => filledCount(line) > 1);
  if (last && addsUp(last, nameAt, others.slice(0, others.indexOf(last)))) totals.add(last);

  const lastTotal = findLast(lines, (line) => totals.has(line));
  const below = lastTotal ? lines.slice(lines.indexOf(lastTotal) + 1) : [];
  return below.every((line) => filledCount(line) === 1) ? new Set([...totals, ...below]) : totals;
}
