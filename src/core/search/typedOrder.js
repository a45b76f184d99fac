import { isUnfinishedUnit, queryTerms } from './index/query.js';
import { mayHoldAmount } from './order/amounts.js';
import { talkPhrases } from './order/phrasing.js';
import { POINTS } from './order/points.js';
import { isWeighedOut } from './order/quantity.js';
import { readOrder } from './spokenOrder.js';
import { isDigits, isMark, tokenise } from './text/tokens.js';

// A recogniser lists its likeliest transcript first, so a later one must fit the catalogue clearly better.
const POINTS_PER_PLACE = 3;
const NAMES_TO_COMPARE = 5;
const MOST_SUGGESTIONS = 100;
const LONGEST_NAME = 24;
// Below this, "cheeni 2 ki" is on its way to "kilo".
const LEAST_RUPEES = 10;

// Whether the text is only a name, perhaps with a size being typed: "colgate 10" on its way to "colgate 100".
// This spares most keys the cost of reading an order.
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

function isBetterAsSearch({ product, qtyMilli, amountPaise, asked, isDoubtful, unread }, match) {
  if (Object.keys(asked).length === 0 && (!product || isDoubtful || unread)) return true;
  // A search would fail on the "chhota" of "chhota Colgate", which an order understands.
  if (!product || !match || (match.isDoubtful && !isDoubtful)) return false;
  if (asked.count || asked.rate || amountPaise) return false;
  return isWeighedOut(product) ? !asked.measure : qtyMilli === 1000;
}

const partsItems = (token) =>
  ',;+।\n'.includes(token) || (token !== 'plus' && talkPhrases().get(token) === 'conjunction');

/** What `readOrder` gives for the text in a search box, if it holds a quantity or several items. Null for a plain search. */
export function readTypedOrder(text, productSearch, habits) {
  const tokens = tokenise(text);
  if (tokens.length < 2 || tokens.every((token) => isDigits(token) || isMark(token))) return null;
  const matches = tokens.length > LONGEST_NAME ? [] : productSearch.rank(text, NAMES_TO_COMPARE);
  if (matches.some((each) => each.learnedWord || isPartOfName(text, each))) return null;
  const [match] = matches;
  const isOneName = match && !match.isDoubtful && !tokens.slice(1, -1).some(partsItems);
  if (isOneName && isNameAndSize(text, match, productSearch)) return null;
  const order = readOrder(text, productSearch, habits);
  const { items, customerName, passedOver } = order;
  if (order.isCorrected || (customerName && items.length > 0)) return order;
  // "Ramesh ke khate mein", with the goods still to come.
  if (customerName) return match ? null : order;
  // With no amount, unknown words are likelier to be a new product's name than talk.
  // So is a last short one: "dove sa".
  const mayBeNewName = (passedOver.length > 0 || tokens.at(-1).length < 3) && !tokens.some(mayHoldAmount);
  return items.length > 1 || (items.length === 1 && !mayBeNewName && !isBetterAsSearch(items[0], match))
    ? order
    : null;
}

/** Whether `first`, the first product found for a text, is only the nearest that the shop has. */
export function isOnlyNear(text, first, productSearch) {
  const [match] = productSearch.rank(text, 1);
  // A barcode with letters in it may also look a little like a name.
  return Boolean(match?.isDoubtful) && match.record === first;
}

/** Whether taking `product` for a text shows what its words mean. Half a word, or the product offered first, does not. */
export function teachesMeaning(text, product, productSearch) {
  const [first] = productSearch.rank(text, 1);
  if (!first || (first.record.id === product.id && !first.isDoubtful) || tokenise(text).some(mayHoldAmount))
    return false;
  const match = productSearch.rank(text, MOST_SUGGESTIONS).find(({ record }) => record.id === product.id);
  return Boolean(match) && !match.isPrefix;
}

/** Of the transcripts that a recogniser offers, likeliest first, the one that makes most sense in this shop. */
export function bestTranscript(transcripts, productSearch) {
  const scores = transcripts.map((text, place) => {
    const { items, score, isCorrected } = readOrder(text, productSearch);
    // An item's own cost is given back, or the transcript with fewest items would always win.
    const worth = score - POINTS.item * items.length - place * POINTS_PER_PLACE;
    return items.length === 0 && !isCorrected ? -Infinity : worth;
  });
  return transcripts[scores.indexOf(Math.max(...scores))];
}
