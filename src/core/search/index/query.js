import { MEASURE_WORDS, toTerms } from '../text/sizes.js';
import { isDigits, isMark, wordSet } from '../text/tokens.js';
import { addReading, createHits } from './hits.js';
import { JOINED } from './places.js';

const MOST_TERMS = 10;
const MOST_TERM_LENGTH = 30;
const MOST_JOINED_TERMS = 3;

// People say these around a name. They count when the name has them too.
const LINKING_WORDS = wordSet(`
  ka ki ke wala wali wale vala vali vale waala waali and n of the x rs
  का की के वाला वाली वाले एंड एण्ड ऐंड एन
  packet packets pack pouch bottle dabba loose khula khuli पैकेट पैक पाउच बोतल डिब्बा खुला खुली लूज`);

// "1 ki" is on its way to "1 kilo".
const isUnfinishedUnit = (terms, at) =>
  at === terms.length - 1 &&
  isDigits(terms[at - 1]) &&
  [...MEASURE_WORDS.keys()].some((unit) => unit.startsWith(terms[at]));

function isOptional(terms, at) {
  // A shop that lacks the size asked for still has the product. A leading number is a name, as in "7 Up".
  if (isDigits(terms[at])) return at > 0 || !/^[\d.]+$/.test(terms[at]);
  return LINKING_WORDS.has(terms[at]) || isUnfinishedUnit(terms, at);
}

export const queryTerms = (text) =>
  toTerms(text)
    .filter((term) => !isMark(term))
    .slice(0, MOST_TERMS)
    .map((term) => term.slice(0, MOST_TERM_LENGTH));

/** The hits of each term, with `isNumber`, and `isOptional` where a record may lack it. */
export function matchTerms(terms, reader, slotCount, insists) {
  const matched = terms.map((term, at) => {
    const hits = { ...createHits(slotCount), isNumber: isDigits(term), isOptional: isOptional(terms, at) };
    addReading(hits, reader.read(term, { isLast: at === terms.length - 1, insists }));
    return hits;
  });
  for (let from = 0; from < terms.length; from++) {
    for (let to = from + 2; to <= Math.min(terms.length, from + MOST_JOINED_TERMS); to++) {
      if (matched[from].isNumber || matched[to - 1].isNumber) break;
      const reading = reader.readJoined(terms.slice(from, to).join(''), insists);
      for (let at = from; at < to; at++) addReading(matched[at], reading, JOINED);
    }
  }
  if (matched.every((hits) => hits.isOptional)) matched[0].isOptional = false;
  return matched;
}
