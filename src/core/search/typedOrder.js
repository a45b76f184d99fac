import { isUnfinishedUnit, queryTerms } from './index/query.js';
import { mayHoldAmount } from './order/amounts.js';
import { toClauses } from './order/phrasing.js';
import { isWeighedOut } from './order/quantity.js';
import { readOrder } from './spokenOrder.js';
import { isDigits, tokenise } from './text/tokens.js';

// A recogniser lists its likeliest transcript first, so a later one must fit the catalogue clearly better.
const POINTS_PER_PLACE = 3;

// Most keys end here, without the cost of reading an order. "colgate 10" may be on its way to "colgate 100".
function isNameAndSize(text, { record, hasLastTerm }) {
  const terms = queryTerms(text);
  if (isUnfinishedUnit(terms, terms.length - 1)) return !terms.slice(0, -2).some(mayHoldAmount);
  if (terms.slice(0, -1).some(mayHoldAmount)) return false;
  const last = terms.at(-1);
  return !mayHoldAmount(last) || (isDigits(last) && hasLastTerm && !isWeighedOut(record));
}

function isBetterAsSearch({ product, qtyMilli, amountPaise, asked }, match) {
  if (!product) return Object.keys(asked).length === 0;
  if (!match) return false;

  if (asked.count || amountPaise) return false;
  return isWeighedOut(product) ? !asked.measure : qtyMilli === 1000;
}

/** The items of the text in a search box when it holds a quantity or several items, or null for a plain search. */
export function readTypedOrder(text, productSearch) {
  const clauses = toClauses(text);
  const tokens = clauses.flat();
  if (tokenise(text).length < 2 || tokens.every(isDigits)) return null;
  const [match] = productSearch.rank(text, 1);
  if (match && clauses.length === 1 && isNameAndSize(text, match)) return null;
  const { items } = readOrder(text, productSearch);
  if (items.length === 0 || (items.length === 1 && isBetterAsSearch(items[0], match))) return null;
  return items;
}

/** Of the transcripts that a recogniser offers, likeliest first, the one that makes most sense in this shop. */
export function bestTranscript(transcripts, productSearch) {
  const scores = transcripts.map((text, place) => {
    const { items, score } = readOrder(text, productSearch);
    return items.length === 0 ? -Infinity : score / items.length - place * POINTS_PER_PLACE;
  });
  return transcripts[scores.indexOf(Math.max(...scores))];
}
