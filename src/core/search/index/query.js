import { MEASURE_WORDS, sizeOfTerm, toTerms } from '../text/sizes.js';
import { isDigits, isMark, wordSet } from '../text/tokens.js';
import { addReading, createHits } from './hits.js';
import { JOINED } from './places.js';

const MOST_TERMS = 24;
const MOST_TERM_LENGTH = 30;
const MOST_JOINED_TERMS = 4;

const LINKING_WORDS = wordSet(`
  ka ki ke wala wali wale vala vali vale waala waali and n of the x rs का की के वाला वाली वाले वला एंड एण्ड ऐंड एन`);

// What a record loses by lacking a term that it may do without.
const COST_OF_MISSING = { linkingWord: 2, packaging: 14, unfinishedWord: 17, number: 30 };

// "1 ki" is on its way to "1 kilo".
export const isUnfinishedUnit = (terms, at) =>
  at === terms.length - 1 &&
  isDigits(terms[at - 1]) &&
  [...MEASURE_WORDS.keys()].some((unit) => unit.startsWith(terms[at]));

// Null for a term that a record must have.
function costOfMissing(terms, at, reader) {
  const term = terms[at];
  // A shop that lacks the size asked for still has the product. A leading number is a name, as in "7 Up".
  if (isDigits(term)) return at > 0 || sizeOfTerm(term) ? COST_OF_MISSING.number : null;
  if (isUnfinishedUnit(terms, at)) return COST_OF_MISSING.linkingWord;
  // "everest ka" may be on its way to "everest kashmiri".
  if (LINKING_WORDS.has(term))
    return COST_OF_MISSING[at === terms.length - 1 ? 'unfinishedWord' : 'linkingWord'];
  return reader.isPackaging(term) ? COST_OF_MISSING.packaging : null;
}

// "sarson ka tel" is also "sarson tel".
function joinedForms(terms) {
  const isInner = (at) => at > 0 && at < terms.length - 1;
  return new Set([
    terms.join(''),
    terms.filter((term, at) => !isInner(at) || !LINKING_WORDS.has(term)).join(''),
  ]);
}

export const queryTerms = (text) =>
  toTerms(text)
    .filter((term) => !isMark(term))
    .slice(0, MOST_TERMS)
    .map((term) => term.slice(0, MOST_TERM_LENGTH));

/** The hits of each term, with the `costOfMissing` it, which is null when a record must have it. */
export function matchTerms(terms, reader, slotCount, insists) {
  const costs = terms.map((_, at) => costOfMissing(terms, at, reader));
  const hasContext = insists && costs.filter((cost) => cost === null).length > 1;
  const matched = terms.map((term, at) => {
    const hits = { ...createHits(slotCount), costOfMissing: costs[at] };
    addReading(hits, reader.read(term, { isLast: at === terms.length - 1, insists, hasContext }));
    return hits;
  });
  for (let from = 0; from < terms.length; from++) {
    for (let to = from + 2; to <= Math.min(terms.length, from + MOST_JOINED_TERMS); to++) {
      if (isDigits(terms[from]) || isDigits(terms[to - 1])) break;
      for (const text of joinedForms(terms.slice(from, to))) {
        const reading = reader.readJoined(text, insists);
        for (let at = from; at < to; at++) addReading(matched[at], reading, JOINED);
      }
    }
  }
  if (matched.every((hits) => hits.costOfMissing !== null)) matched[0].costOfMissing = null;
  return matched;
}
