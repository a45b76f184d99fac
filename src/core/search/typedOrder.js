import { isUnfinishedUnit, queryTerms } from './index/query.js';
import { mayHoldAmount } from './order/amounts.js';
import { toClauses } from './order/phrasing.js';
import { isWeighedOut } from './order/quantity.js';
import { parseSpokenOrder, readOrder } from './spokenOrder.js';
import { isDigits, isMark, tokenise } from './text/tokens.js';

// A recogniser lists its likeliest transcript first, so a later one must fit the catalogue clearly better.
const POINTS_PER_PLACE = 3;
const NAMES_TO_COMPARE = 5;

// Most keys end here, without the cost of reading an order. "colgate 10" may be on its way to "colgate 100".
function isNameAndSize(text, { record, hasLastTerm }) {
  const terms = queryTerms(text);
  if (isUnfinishedUnit(terms, terms.length - 1)) return !terms.slice(0, -2).some(mayHoldAmount);
  if (terms.slice(0, -1).some(mayHoldAmount)) return false;
  const last = terms.at(-1);
  return !mayHoldAmount(last) || (isDigits(last) && hasLastTerm && !isWeighedOut(record));
}

// A name may hold commas and numbers of its own: "Crème, Dark Brown 20 g", "SPF 15 Day Cream".
function isPartOfName(text, { record }) {
  const typed = tokenise(text);
  const name = tokenise(record.name);
  // "2 minute maggi" is an order, wherever "2 Minute" comes in a name.
  const isAt = (place) => place === 0 || (place > 0 && !mayHoldAmount(typed[0]));
  return [name, name.filter((token) => !isMark(token))].some((tokens) =>
    isAt(` ${tokens.join(' ')}`.indexOf(` ${typed.join(' ')}`)),
  );
}

function isBetterAsSearch({ product, qtyMilli, amountPaise, asked }, match) {
  if (!product) return Object.keys(asked).length === 0;
  if (!match) return false;

  if (asked.count || amountPaise) return false;
  return isWeighedOut(product) ? !asked.measure : qtyMilli === 1000;
}

function readItems(text, clauses, matches, productSearch) {
  if (tokenise(text).length < 2) return null;
  if (matches.some((each) => isPartOfName(text, each))) return null;
  const [match] = matches;
  if (match && clauses.length === 1 && isNameAndSize(text, match)) return null;
  const items = parseSpokenOrder(text, productSearch);
  if (items.length === 0 || (items.length === 1 && isBetterAsSearch(items[0], match))) return null;
  return items;
}

// A barcode with letters in it may also look a little like a name.
function asDoubtfulItem(text, matches, productSearch) {
  const choices = matches.map(({ record }) => record);
  if (!matches[0]?.isDoubtful || productSearch.search(text, 1)[0] !== choices[0]) return null;
  return [{ name: text, asked: {}, product: choices[0], isDoubtful: true, choices }];
}

/**
 * The items of the text in a search box when it needs checking, or null for a plain search. It needs checking
 * when it holds a quantity or several items, or when the shop has only something near it.
 */
export function readTypedOrder(text, productSearch) {
  const clauses = toClauses(text);
  if (clauses.flat().every(isDigits)) return null;
  const matches = productSearch.rank(text, NAMES_TO_COMPARE);
  return readItems(text, clauses, matches, productSearch) ?? asDoubtfulItem(text, matches, productSearch);
}

/** Of the transcripts that a recogniser offers, likeliest first, the one that makes most sense in this shop. */
export function bestTranscript(transcripts, productSearch) {
  const scores = transcripts.map((text, place) => {
    const { items, score } = readOrder(text, productSearch);
    return items.length === 0 ? -Infinity : score / items.length - place * POINTS_PER_PLACE;
  });
  return transcripts[scores.indexOf(Math.max(...scores))];
}
