import { isUnfinishedUnit, queryTerms } from './index/query.js';
import { mayHoldAmount } from './order/amounts.js';
import { toClauses } from './order/phrasing.js';
import { isWeighedOut } from './order/quantity.js';
import { parseSpokenOrder, readOrder } from './spokenOrder.js';
import { isDigits, isMark, tokenise } from './text/tokens.js';

// A recogniser lists its likeliest transcript first, so a later one must fit the catalogue clearly better.
const POINTS_PER_PLACE = 3;
const NAMES_TO_COMPARE = 5;
// Below this, "cheeni 2 ki" is on its way to "kilo".
const LEAST_RUPEES = 10;

// Most keys end here, without the cost of reading an order. "colgate 10" may be on its way to "colgate 100".
function isNameAndSize(text, { record, hasLastTerm }, productSearch) {
  const terms = queryTerms(text);
  const last = terms.at(-1);
  const isUnfinished = isUnfinishedUnit(terms, terms.length - 1);
  const name = terms.slice(0, isUnfinished ? -2 : -1);
  if (name.some(mayHoldAmount)) return false;
  // After a loose good a number is an amount, whatever packs it would also fit: "cheeni 2", "cheeni 50 ki".
  const isLoose = () => productSearch.rank(name.join(' '), 1).some((match) => isWeighedOut(match.record));
  if (isUnfinished) return !(last === 'ki' && terms.at(-2) >= LEAST_RUPEES && isLoose());
  if (!mayHoldAmount(last)) return true;
  return isDigits(last) && hasLastTerm && name.at(-1) !== 'x' && !isWeighedOut(record) && !isLoose();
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

function isBetterAsSearch({ product, qtyMilli, amountPaise, asked, isDoubtful }, match) {
  if (!product) return Object.keys(asked).length === 0;
  // A search takes the "chhota" of "chhota Colgate" for a word that it can't find.
  if (!match || (match.isDoubtful && !isDoubtful)) return false;
  if (asked.count || amountPaise) return false;
  return isWeighedOut(product) ? !asked.measure : qtyMilli === 1000;
}

/** The items of the text in a search box when it holds a quantity or several items, or null for a plain search. */
export function readTypedOrder(text, productSearch) {
  const clauses = toClauses(text);
  if (tokenise(text).length < 2 || clauses.flat().every(isDigits)) return null;
  const matches = productSearch.rank(text, NAMES_TO_COMPARE);
  if (matches.some((each) => isPartOfName(text, each))) return null;
  const [match] = matches;
  if (match && !match.isDoubtful && clauses.length === 1 && isNameAndSize(text, match, productSearch))
    return null;
  const items = parseSpokenOrder(text, productSearch);
  if (items.length === 0 || (items.length === 1 && isBetterAsSearch(items[0], match))) return null;
  return items;
}

/** Whether `first`, the first product found for a text, is only the nearest that the shop has. */
export function isOnlyNear(text, first, productSearch) {
  const [match] = productSearch.rank(text, 1);
  // A barcode with letters in it may also look a little like a name.
  return Boolean(match?.isDoubtful) && match.record === first;
}

/** Of the transcripts that a recogniser offers, likeliest first, the one that makes most sense in this shop. */
export function bestTranscript(transcripts, productSearch) {
  const scores = transcripts.map((text, place) => {
    const { items, score } = readOrder(text, productSearch);
    return items.length === 0 ? -Infinity : score / items.length - place * POINTS_PER_PLACE;
  });
  return transcripts[scores.indexOf(Math.max(...scores))];
}
