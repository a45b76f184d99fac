import { mayHoldAmount } from './order/amounts.js';
import { toClauses } from './order/phrasing.js';
import { isWeighedOut } from './order/quantity.js';
import { readOrder } from './spokenOrder.js';
import { isDigits, tokenise } from './text/tokens.js';

// A recogniser lists its likeliest transcript first, so a later one must fit the catalogue clearly better.
const POINTS_PER_PLACE = 3;
// Below this, a number in the text matched nothing in the product's name.
const NUMBER_MATCHED_FIT = -25;

function isBetterAsSearch({ product, qtyMilli, amountPaise, asked }, tokens, match) {
  if (!product) return Object.keys(asked).length === 0;
  if (!match) return false;
  // "colgate 10" may be on its way to "colgate 100".
  if (asked.count?.isBare && isDigits(tokens.at(-1)) && match.fit > NUMBER_MATCHED_FIT) return true;
  if (asked.count || amountPaise) return false;
  return isWeighedOut(product) ? !asked.measure : qtyMilli === 1000;
}

/** The items of the text in a search box when it holds a quantity or several items, or null for a plain search. */
export function readTypedOrder(text, productSearch) {
  const clauses = toClauses(text);
  const tokens = clauses.flat();
  if (tokenise(text).length < 2 || tokens.every(isDigits)) return null;
  const [match] = productSearch.rank(text, 1);
  if (match && clauses.length === 1 && !tokens.some(mayHoldAmount)) return null;
  const { items } = readOrder(text, productSearch);
  if (items.length === 0 || (items.length === 1 && isBetterAsSearch(items[0], tokens, match))) return null;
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
