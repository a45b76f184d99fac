import { hasAtMostBits } from '../text/distance.js';
import { QUALITY } from './quality.js';
import { FIELDS, JOINED, placesOf } from './places.js';

const NAME = placesOf(FIELDS.name);
const OTHER_NAMES = placesOf(FIELDS.otherNames);
const BRAND = placesOf(FIELDS.brand);
const OUTSIDE_CATEGORY = ~placesOf(FIELDS.category) & ~JOINED;

// On the scale of a word's quality. Popularity adds up to 11, so it orders equal matches and never lifts a
// flavour above the plain thing.
const POINTS = {
  wholeName: 5,
  firstWord: 2,
  inOrder: 2,
  headAsPhrase: 3,
  head: 1,
  usual: 0.5, // until it has sold, and sales can decide
  eachWord: -0.02,

  otherThingNamed: -3,
  partOfHead: -8,
  categoryOnly: -16,
  flavourOnly: -16,
  sameWordTwice: -20,
};

// A match this far below the best one is noise beside it.
const NOISE_MARGIN = 23;

const ROUGH_FIT = -12;

function scoreShape({ head, flavours, afterHead, content }, places) {
  if (places & OTHER_NAMES) return POINTS.wholeName + POINTS.firstWord + POINTS.head;
  let score = places & 1 ? POINTS.firstWord : 0;
  if ((content & ~places) === 0) return score + POINTS.wholeName + POINTS.head;
  if ((head & places) === 0) return flavours & places ? score + POINTS.flavourOnly : score;
  score += head & ~places ? POINTS.partOfHead : POINTS.head;
  // "chai masala" is Tea Masala sooner than Masala Chai.
  if (places & JOINED && head & (head - 1) && (head & ~places) === 0) score += POINTS.headAsPhrase;
  return (flavours | afterHead) & ~places ? score + POINTS.otherThingNamed : score;
}

const PREFIXES = new Set([
  QUALITY.prefix,
  QUALITY.longSoundPrefix,
  QUALITY.translatedPrefix,
  QUALITY.soundPrefix,
  QUALITY.nearSoundPrefix,
]);
const isPrefix = (quality) => PREFIXES.has(quality);

const isDoubtful = (terms, slot) =>
  terms.some(
    ({ qualities, leastSure, trustsPrefix }) =>
      qualities[slot] < leastSure && !(trustsPrefix && isPrefix(qualities[slot])),
  );

function keepIfAmongBest(best, match, limit) {
  let at = Math.min(best.length, limit - 1);
  for (; at > 0 && best[at - 1].score < match.score; at--) best[at] = best[at - 1];
  best[at] = match;
}

function describeMatch({ slot, score, fit, places }, terms, document) {
  const { record, popularity, isUsual, isMade, head, flavours, content } = document;
  const isWholeName = (content & ~places) === 0 || (places & OTHER_NAMES) !== 0;
  const isFlavoursOnly = !isWholeName && (places & OUTSIDE_CATEGORY & ~flavours) === 0;
  const isOtherThing = isFlavoursOnly && (isMade || (places & OUTSIDE_CATEGORY) === 0);
  const lastQuality = terms[terms.length - 1].qualities[slot];
  return {
    record,
    score,
    fit,
    popularity,
    isUsual,
    isMade,
    isFlavoursOnly,
    isOtherThing,
    isOtherKind: isOtherThing || (!isWholeName && (head & places) !== 0 && (head & ~places) !== 0),
    isDoubtful: fit < 0 && isDoubtful(terms, slot),
    missesHead: isMade && !isWholeName && (places & (1 | head | BRAND)) === 0,
    endsName: (content & places) > (content & ~places),
    namesMore: (flavours & ~places) !== 0,
    isMidName: !isWholeName && (places & (1 | head | BRAND)) === 0,
    isPrefix: isPrefix(lastQuality),
    hasLastTerm: lastQuality > 0,
  };
}

/**
 * The records that match every needed term, best first. Each match has its `record`, and:
 * - `fit`, which is 0 when each term is matched exactly, and falls with each guess,
 * - `score`, which adds the shape of the name and the record's `popularity`,
 * - `isOtherThing` for Lemon Soap found by "lemon", and `isOtherKind` for that or for Rock Salt found by "salt",
 * - `isMidName` when it was found by neither its first word, its brand nor what it is, and `missesHead` when it is also
 *   made from other things, which it `namesMore` of if some were not asked for,
 * - `endsName` when the name's last word, sizes and packaging apart, was asked for,
 * - `isDoubtful` when it is only the nearest that the shop has.
 */
export function rankMatches(terms, documents, limit) {
  const needed = terms.filter((hits) => hits.costOfMissing === null);
  const { slots } = needed.reduce((fewest, hits) =>
    hits.slots.length < fewest.slots.length ? hits : fewest,
  );
  const sortsAtEnd = limit > 100;
  const best = [];
  let lowestKept = -Infinity;
  let bestFit = -Infinity;

  candidates: for (let candidate = 0; candidate < slots.length; candidate++) {
    const slot = slots[candidate];
    let fit = 0;
    let score = 0;
    let allPlaces = 0;
    let previous = 0;
    for (let at = 0; at < terms.length; at++) {
      const { qualities, costOfMissing } = terms[at];
      const cost = QUALITY.exact - qualities[slot];
      if (costOfMissing !== null && cost > costOfMissing) {
        fit -= costOfMissing;
        continue;
      }
      if (cost === QUALITY.exact) continue candidates;
      const places = terms[at].places[slot];
      fit -= cost;
      if ((places & OUTSIDE_CATEGORY) === 0) {
        if (qualities[slot] < QUALITY.prefix && terms.length > 1) continue candidates;
        score += POINTS.categoryOnly;
      }
      // Shifting by one bit moves a place on by one word, so this asks whether the terms are side by side.
      if ((previous << 1) & places || previous & places & JOINED) {
        score += POINTS.inOrder;
      } else if (
        (places & ~allPlaces) === 0 &&
        (places & (places - 1)) === 0 &&
        hasAtMostBits(allPlaces & NAME, at)
      ) {
        // This term's only match is a word that an earlier term can't do without.
        fit += POINTS.sameWordTwice;
      }
      allPlaces |= places;
      previous = places;
    }
    if (fit > bestFit) bestFit = fit;
    const document = documents[slot];
    score += fit + (document.popularity || (document.isUsual ? POINTS.usual : 0));
    score += document.length * POINTS.eachWord;
    // With several unfinished words, which words match says more than what the product is.
    score += scoreShape(document, allPlaces) * (terms.length > 1 && fit < ROUGH_FIT ? 0.4 : 1);
    if (score <= lowestKept) continue;

    const match = { slot, score, fit, places: allPlaces };
    if (sortsAtEnd) best.push(match);
    else keepIfAmongBest(best, match, limit);
    if (!sortsAtEnd && best.length === limit) lowestKept = best[limit - 1].score;
  }

  if (sortsAtEnd) best.sort((one, other) => other.score - one.score);
  return best
    .filter(({ fit }) => fit >= bestFit - NOISE_MARGIN)
    .slice(0, limit)
    .map((match) => describeMatch(match, terms, documents[match.slot]));
}
