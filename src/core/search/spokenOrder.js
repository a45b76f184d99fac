import { amountsAt, QUARTERS } from './order/amounts.js';
import { correctAmounts, withoutRetracted } from './order/corrections.js';
import { readItem } from './order/item.js';
import { isSoftBreak, RETRACTION, toClauses } from './order/phrasing.js';
import { isWeighedOut, quantityFor } from './order/quantity.js';
import { startsNumber } from './text/numbers.js';
import { MEASURE_WORDS, readMeasure } from './text/sizes.js';
import { groceryVocabulary, ROLE } from './vocabulary/vocabulary.js';

const MOST_NAME_WORDS = 8;
const MOST_BRAND_WORDS = 3;
const LEAST_FIT_OF_NAME = -10;

// No amount, one, or two in a row, as in "do packet 500 gram wala".
function amountRuns(amounts, at) {
  const runs = [{ run: [], end: at }];
  for (const first of amounts[at] ?? []) {
    runs.push({ run: [first], end: first.end });
    for (const second of amounts[first.end] ?? []) runs.push({ run: [first, second], end: second.end });
  }
  return runs;
}

// Each way to read an item that starts at a token: amounts, then a name, then amounts.
function itemsAt({ tokens, amounts, isInsideNumber }, start, rank) {
  const readings = [];
  for (const { run: before, end: nameStart } of amountRuns(amounts, start)) {
    if (isSoftBreak(tokens[nameStart])) continue;
    for (
      let nameEnd = nameStart + 1;
      nameEnd <= Math.min(tokens.length, nameStart + MOST_NAME_WORDS);
      nameEnd++
    ) {
      if (isInsideNumber[nameEnd] || isSoftBreak(tokens[nameEnd - 1])) continue;
      const words = tokens.slice(nameStart, nameEnd);
      // A size alone names nothing, though many a product has it.
      if (words.every((word) => MEASURE_WORDS.has(word)) || readMeasure(words, 0)?.end === words.length)
        continue;
      for (const { run: after, end } of amountRuns(amounts, nameEnd)) {
        const reading = readItem({ words, before, after, tokens }, rank);
        if (reading) readings.push({ ...reading, end, opens: before.length > 0, closes: after.length > 0 });
      }
    }
  }
  return readings;
}

const mayBeInBrand = (word) =>
  !startsNumber(word) && !isSoftBreak(word) && !(groceryVocabulary().get(word)?.role > ROLE.description);

// A quantity may part a brand from its product: "Amul ke do packet butter". It never joins two things, as in
// "aloo do kilo pyaz".
function brandFirstItemsAt({ tokens, amounts, isInsideNumber }, start, rank) {
  const readings = [];
  for (
    let brandEnd = start + 1;
    brandEnd < tokens.length && brandEnd <= start + MOST_BRAND_WORDS;
    brandEnd++
  ) {
    if (!mayBeInBrand(tokens[brandEnd - 1])) break;
    for (const { run, end: restStart } of amountRuns(amounts, brandEnd).slice(1)) {
      for (let end = restStart + 1; end <= Math.min(tokens.length, restStart + MOST_BRAND_WORDS); end++) {
        if (startsNumber(tokens[end - 1]) || isSoftBreak(tokens[end - 1])) break;
        if (isInsideNumber[end]) continue;
        const words = [...tokens.slice(start, brandEnd), ...tokens.slice(restStart, end)];
        const reading = readItem({ words, before: [], after: run, tokens }, rank);
        if (reading?.item.product) readings.push({ ...reading, end, opens: false, closes: false });
      }
    }
  }
  return readings;
}

// Two names run together are two items only when each is a product's whole name. Otherwise a "Patanjali
// biscuit" that the shop lacks would become something by Patanjali and somebody else's biscuit.
const mayFollow = (one, next) => one.closes || next.opens || (one.isWholeName && next.isWholeName);

// Where a number word starts or ends a quantity is plain only from the catalogue, so every way to cut the
// clause into items is scored, from its end backwards.
function readClause(tokens, rank) {
  const amounts = tokens.map((_, at) => amountsAt(tokens, at));
  const isInsideNumber = [];
  amounts.forEach((here, at) => {
    if (isInsideNumber[at] || !startsNumber(tokens[at]) || here.length === 0) return;
    const shortest = Math.min(...here.map(({ end }) => end));
    for (let inside = at + 1; inside < shortest; inside++) isInsideNumber[inside] = true;
  });

  const plansAt = [];
  for (let start = tokens.length - 1; start >= 0; start--) {
    if (isSoftBreak(tokens[start])) {
      const ending = { first: {}, items: [], score: 0 };
      const plans = start === tokens.length - 1 ? [ending] : plansAt[start + 1];
      plansAt[start] = plans.map((plan) => ({ ...plan, first: { opens: true } }));
      continue;
    }
    const readings = isInsideNumber[start]
      ? []
      : [itemsAt, brandFirstItemsAt].flatMap((read) =>
          read({ tokens, amounts, isInsideNumber }, start, rank),
        );
    plansAt[start] = readings
      .flatMap((first) => {
        const rest =
          first.end === tokens.length
            ? { items: [], score: 0 }
            : plansAt[first.end].find((plan) => mayFollow(first, plan.first));
        return rest ? { first, items: [first.item, ...rest.items], score: first.score + rest.score } : [];
      })
      .sort((one, other) => other.score - one.score);
  }
  return plansAt[0]?.[0] ?? { items: [], score: 0 };
}

const isLoneAmount = (clause) =>
  startsNumber(clause[0]) &&
  !QUARTERS.has(clause.at(-1)) &&
  amountsAt(clause, 0).some(({ end }) => end === clause.length);

// A pause may fall between a name and its quantity: "cheeni, do kilo", or "ek lux, do kilo, cheeni".
function joinLoneAmounts(clauses) {
  const joined = [];
  let awaitsName = false;
  clauses.forEach((clause, at) => {
    const last = joined.at(-1);
    const next = clauses[at + 1];
    const isAmount = isLoneAmount(clause);
    const isNameNext = next && next[0] !== RETRACTION && !next.some(startsNumber);
    const opensItem = isAmount && isNameNext && (!last || startsNumber(last[0]));
    if (last && (awaitsName || (isAmount && !opensItem))) last.push(...clause);
    else joined.push([...clause]);
    awaitsName = opensItem;
  });
  return joined;
}

// An item that was said with no amount takes this one, weighed out if its pack doesn't suit.
function withAmount(item, asked) {
  if (!item.product || Object.keys(item.asked).length > 0) return item;
  const needsWeighing = asked.measure && quantityFor(item.product, asked).isGuess;
  const product = (needsWeighing && item.choices.find(isWeighedOut)) || item.product;
  const { qtyMilli, amountPaise, isGuess } = quantityFor(product, asked);
  return { ...item, product, asked, qtyMilli, amountPaise, isGuess };
}

// "aloo aur pyaz do do kilo"
function shareAmountOfEach(items) {
  const { asked } = items.find((item) => Object.values(item.asked).some(({ isEach }) => isEach)) ?? {};
  return asked ? items.map((item) => withAmount(item, asked)) : items;
}

function areWordsOfName(word, next, rank) {
  if (!next || startsNumber(next)) return false;
  const [match] = rank(`${word} ${next}`, 1);
  return match?.fit >= LEAST_FIT_OF_NAME && match.termsInOrder !== 0;
}

/** The items of an order, with a `score` that is higher the better the words fit the catalogue. */
export function readOrder(text, { rank }) {
  const clauses = correctAmounts(toClauses(text, (word, next) => areWordsOfName(word, next, rank)));
  const plans = joinLoneAmounts(clauses).map((clause) => {
    const retracts = clause[0] === RETRACTION;
    return { ...readClause(retracts ? clause.slice(1) : clause, rank), retracts };
  });
  return {
    items: shareAmountOfEach(withoutRetracted(plans, withAmount)),
    score: plans.reduce((sum, { score }) => sum + score, 0),
  };
}

/**
 * Reads an order, spoken or typed, in Hindi, Hinglish or English: "do packet Maggi aur aadha kilo cheeni".
 * Gives its items in the order said, each with:
 * - `product`, or null when nothing fits, and other `choices`,
 * - `qtyMilli` in the product's unit, with `amountPaise` when asked for by value,
 * - `isDoubtful` when the product is only the nearest that the shop has,
 * - `isGuess` when the product doesn't come in the amount asked for, or that amount is unclear,
 * - the `name` that was said, and the amounts `asked`, for `quantityFor` to apply to another product.
 */
export const parseSpokenOrder = (text, productSearch) => readOrder(text, productSearch).items;
