import { MEASURE_WORDS, sizeOfTerm, toTerms } from '../text/sizes.js';
import { isDigits, isMark, wordSet } from '../text/tokens.js';
import { NO_DOUBT } from './doubt.js';
import { addReading, createHits } from './hits.js';
import { bestOf, QUALITY } from './quality.js';
import { JOINED } from './places.js';

const MOST_TERMS = 24;
const MOST_TERM_LENGTH = 30;
const MOST_JOINED_TERMS = 4;

// With the verbs that say what a thing is for: "machhar bhagane wali coil".
const LINKING_WORDS = wordSet(`
  ka ki ke wala wali wale vala vali vale waala waali and n of the x rs का की के वाला वाली वाले वला एंड एण्ड ऐंड एन
  karne lagane bhagane banane dhone khane peene pine jalane liye hua hui hue me mein
  milane chhidakne lapetne हुआ हुई हुए में मिलाने छिड़कने लपेटने करने लगाने भगाने बनाने धोने खाने पीने जलाने लिए`);

const OF = wordSet('ka ki ke wala wali wale का की के वाला वाली वाले');

// What a record loses by lacking a term that it may do without.
const COST_OF_MISSING = { linkingWord: 2, packaging: 14, unfinishedWord: 17, quality: 26, number: 30 };

// "1 ki" is on its way to "1 kilo".
export const isUnfinishedUnit = (terms, at) =>
  at === terms.length - 1 &&
  isDigits(terms[at - 1]) &&
  [...MEASURE_WORDS.keys()].some((unit) => unit.startsWith(terms[at]));

// Null for a term that a record must have.
function costOfMissing(terms, at, reader, insists) {
  const term = terms[at];
  // A shop that lacks the size asked for still has the product. A leading number is a name, as in "7 Up".
  if (isDigits(term)) return at > 0 || sizeOfTerm(term) ? COST_OF_MISSING.number : null;
  if (isUnfinishedUnit(terms, at)) return COST_OF_MISSING.linkingWord;
  // "everest ka" may be on its way to "everest kashmiri".
  if (LINKING_WORDS.has(term))
    return COST_OF_MISSING[at === terms.length - 1 ? 'unfinishedWord' : 'linkingWord'];
  if (reader.isPackaging(term)) return COST_OF_MISSING.packaging;
  const isFinished = terms.at(-1).length > 2;
  return insists && isFinished && reader.isQuality(terms, at) ? COST_OF_MISSING.quality : null;
}

const isTelling = (cost) => cost === null || cost === COST_OF_MISSING.quality;

// "sarson ka tel" is also "sarson tel".
function formsWithoutLinks(terms) {
  const isInner = (at) => at > 0 && at < terms.length - 1;
  return [OF, LINKING_WORDS]
    .map((links) => terms.filter((term, at) => !isInner(at) || !links.has(term)))
    .filter((kept) => kept.length < terms.length)
    .map((kept) => kept.join(''));
}

export const queryTerms = (text) =>
  toTerms(text)
    .filter((term) => !isMark(term))
    .slice(0, MOST_TERMS)
    .map((term) => term.slice(0, MOST_TERM_LENGTH));

/** One spelling for a word or phrase that the shop has given a meaning. */
export const wordKey = (text) => queryTerms(text).join(' ');

// A lone "d" is as much the start of Dove as the D of Glucon-D, so what sells decides.
const asBeginning = ({ words }) => ({
  words: new Map([...words].map(([word, quality]) => [word, Math.min(quality, QUALITY.prefix)])),
  phrases: [],
});

const isEmpty = ({ words, phrases }) => words.size === 0 && phrases.length === 0;

/**
 * The hits of each term, with the `costOfMissing` it, which is null when a record must have it.
 * Gives null when such a term stands for nothing in this shop.
 */
export function matchTerms(terms, reader, slotCount, insists) {
  const costs = terms.map((_, at) => costOfMissing(terms, at, reader, insists));
  const isAlone = costs.filter(isTelling).length <= 1;
  const hasContext = insists && !isAlone;
  const readings = terms.map((term, at) =>
    reader.read(term, { isLast: at === terms.length - 1, insists, hasContext }),
  );
  if (terms.length === 1 && terms[0].length === 1) readings[0] = asBeginning(readings[0]);
  const joinedReadings = terms.map(() => []);
  for (let from = 0; from < terms.length; from++) {
    for (let to = from + 2; to <= Math.min(terms.length, from + MOST_JOINED_TERMS); to++) {
      if (isDigits(terms[from]) || isDigits(terms[to - 1])) break;
      // Words that each make sense are not a garbled third: "काला हिट" is not Kulith.
      const mayGuess =
        insists && readings.slice(from, to).some(({ words }) => bestOf(words) < QUALITY.sameSound);
      const run = terms.slice(from, to);
      const together = [
        reader.readJoined(run.join(''), mayGuess),
        ...formsWithoutLinks(run).map((text) => reader.readPhrase(text, insists)),
      ];
      for (const reading of together) {
        if (!isEmpty(reading)) for (let at = from; at < to; at++) joinedReadings[at].push(reading);
      }
    }
  }
  if (!costs.includes(null)) costs[0] = null;
  // Most runs of words that an order tries end here, before any record is looked at.
  const isHopeless = (cost, at) => cost === null && isEmpty(readings[at]) && joinedReadings[at].length === 0;
  if (costs.some(isHopeless)) return null;
  return readings.map((reading, at) => {
    const hits = {
      ...createHits(slotCount),
      costOfMissing: costs[at],
      ...(isTelling(costs[at]) ? reader.doubt(terms[at], reading, isAlone) : NO_DOUBT),
    };
    addReading(hits, reading);
    for (const joined of joinedReadings[at]) addReading(hits, joined, JOINED);
    return hits;
  });
}
