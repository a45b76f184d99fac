import { queryTerms } from '../index/query.js';
import { startsNumber } from '../text/numbers.js';
import { packSizeOf, sizeOfTerm } from '../text/sizes.js';
import { isDigits, wordMap } from '../text/tokens.js';
import { groceryVocabulary, ROLE } from '../vocabulary/vocabulary.js';
import { isGive } from './phrasing.js';
import { isWeighedOut, quantityFor } from './quantity.js';

const MOST_CHOICES = 6;
const CANDIDATES = 40;
const LARGEST_BARE_COUNT = 24;
const SAME_THING_MARGIN = 12;

const SIZE_WORDS = wordMap([
  [-1, 'small chhota chota chhoti choti chhote chote छोटा छोटी छोटे स्मॉल'],
  [1, 'big large bada badi bade बड़ा बड़ी बड़े लार्ज'],
]);

// An order takes the reading whose items score most.
const POINTS = {
  item: -6,
  noAmount: -5,
  secondAmount: -2,
  amountAfterName: -1,
  amountOfEach: -3,
  range: -2,
  flavoursOnly: -16,
  strayNumber: -14,
  numberedName: 7,
  bareSize: 3,
  sizeInName: -3,
  unknownItem: -45,
  unknownWord: -6,
};

/** Sorts an item's amounts by kind, or gives null when they can't belong to one item. */
function sortAmounts(amounts) {
  const asked = {};
  for (const amount of amounts) {
    const held = asked[amount.kind];
    if (!held) asked[amount.kind] = amount;
    else if (amount.kind !== 'measure' || asked.size || held.namesVariant === amount.namesVariant)
      return null;
    else [asked.size, asked.measure] = held.namesVariant ? [held, amount] : [amount, held];
  }
  return (asked.size && asked.count) || (asked.money && asked.measure && (asked.count || asked.size))
    ? null
    : asked;
}

// "ek kilo cheeni do" ends in "give", and "Bisleri 5 litre wali do" and "Colgate 100 gram do" in "two".
function withoutGive({ before, after, tokens }, [match]) {
  const last = after.at(-1);
  const others = [...before, ...after.slice(0, -1)];
  const mayBeGive = last?.isBare && last.end === tokens.length && isGive(tokens[last.start]);
  const isPackSize = (amount) =>
    amount.kind === 'measure' &&
    after.includes(amount) &&
    isDigits(tokens[amount.start]) &&
    match &&
    !isWeighedOut(match.record);
  return mayBeGive && others.some((amount) => !amount.namesVariant && !isPackSize(amount))
    ? others
    : [...before, ...after];
}

// "5 Star" and "Seven Up" hold a number, and show it by matching word for word. "Colgate 100" ends in a size.
function scoreNumbersInName(name, { termsInOrder }) {
  const terms = queryTerms(name);
  const followsInName = (at) => (termsInOrder & (1 << at)) !== 0;
  const points = terms.map((term, at) => {
    const isLast = at === terms.length - 1;
    if (!startsNumber(term)) return 0;
    if (sizeOfTerm(term)) return POINTS.sizeInName;
    if (followsInName(at + 1)) return POINTS.numberedName;
    if (at > 0 && isLast && term > LARGEST_BARE_COUNT) return POINTS.bareSize;
    if (followsInName(at)) return isLast ? POINTS.strayNumber / 2 : 0;
    return POINTS.strayNumber;
  });
  return points.reduce((sum, each) => sum + each, 0);
}

const isLargeBareCount = (amount) => amount.isBare && amount.value > LARGEST_BARE_COUNT;

function scoreAmounts(amounts, after) {
  if (amounts.length === 0) return POINTS.noAmount;
  if (amounts.some(isLargeBareCount)) return POINTS.strayNumber;
  if (amounts.some(({ isEach }) => isEach)) return POINTS.amountOfEach * amounts.length;
  const range = amounts.some(({ isRange }) => isRange) ? POINTS.range : 0;
  return range + (amounts.length - 1) * POINTS.secondAmount + (after.length > 0 ? POINTS.amountAfterName : 0);
}

function isProduce(words) {
  const names = words.map(
    (word) => groceryVocabulary().get(word) ?? groceryVocabulary().get(word.slice(0, -1)),
  );
  return (
    names.every((name) => name?.role <= ROLE.ingredient) && names.some(({ things }) => things[0].isProduce)
  );
}

// "chhota Colgate" is the smallest one, unless the word is part of a name, as in "chhoti elaichi".
function findMatches(words, rank) {
  const matches = rank(words.join(' '), CANDIDATES);
  const direction = words.map((word) => SIZE_WORDS.get(word)).find(Boolean);
  if (!direction || (matches.length > 0 && !matches[0].isDoubtful)) return matches;
  const sizeOf = ({ record }) => record.salePricePaise ?? packSizeOf(record.name)?.amount ?? 0;
  const all = rank(words.filter((word) => !SIZE_WORDS.has(word)).join(' '), CANDIDATES);
  return all
    .filter(({ score, isUsual }) => score >= all[0].score - SAME_THING_MARGIN && (isUsual || !all[0].isUsual))
    .sort((one, other) => direction * (sizeOf(other) - sizeOf(one)))
    .map((match, place) => ({ ...match, score: -place }));
}

/**
 * Reads one item from its name's `words` and the amounts said `before` and `after` them.
 * Gives `{ item, score, isWholeName }`, or null when the amounts can't belong together.
 */
export function readItem(parts, rank) {
  const { words, after } = parts;
  const matches = findMatches(words, rank);
  const amounts = withoutGive(parts, matches);
  const asked = sortAmounts(amounts);
  if (!asked) return null;
  if (asked.count && !asked.count.ofPacks && isProduce(words))
    asked.count = { ...asked.count, ofProduce: true };

  const name = words.join(' ');
  const score = POINTS.item + scoreAmounts(amounts, after);
  const choices = matches
    .map((match) => ({ match, ...quantityFor(match.record, asked) }))
    .sort((one, other) => other.match.score - other.misfit - (one.match.score - one.misfit));
  if (choices.length === 0) {
    const strays = words.filter(startsNumber).length * 2 * POINTS.strayNumber;
    return {
      item: {
        name,
        asked,
        product: null,
        qtyMilli: quantityFor({ name: '', unit: 'kg' }, asked).qtyMilli,
        choices,
      },
      score: score + POINTS.unknownItem + words.length * POINTS.unknownWord + strays,
      isWholeName: false,
    };
  }

  const [{ match, misfit, ...quantity }] = choices;
  // A large bare number after a packet's name is a size that this shop lacks, not a count: "Colgate 150".
  if (after.some(isLargeBareCount) && !isWeighedOut(match.record)) return null;
  const products = choices.slice(0, MOST_CHOICES).map((choice) => choice.match.record);
  // "aloo pyaz" is two things sooner than "Potato Crackers, Cream and Onion".
  const shape = words.length > 1 && match.isFlavoursOnly ? POINTS.flavoursOnly : 0;
  return {
    item: {
      name,
      asked,
      product: match.record,
      ...quantity,
      isDoubtful: match.isDoubtful,
      choices: products,
    },
    score: score + shape + match.fit - misfit / 2 + scoreNumbersInName(name, match),
    isWholeName: match.isWholeName,
  };
}
