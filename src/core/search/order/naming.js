import { packSizeOf } from '../text/sizes.js';
import { isDevanagari, wordMap, wordSet } from '../text/tokens.js';
import {
  areOneName,
  holdsGoods,
  namesGoods,
  roleOf,
  soundAlikes,
  thingsNamed,
  usualKindOf,
} from '../vocabulary/meanings.js';
import { groceryVocabulary, ROLE } from '../vocabulary/vocabulary.js';
import { isLink } from './amounts.js';
import { POINTS } from './points.js';

export const CANDIDATES = 40;
const SAME_THING_MARGIN = 12;
const LONG_WORD = 7;
const SIZE_STEP = 2;
const USUAL_KIND_LEAD = 6;
const MOST_LEFT_OUT = 2;
const NEAREST_PER_WORD = 3;
// The `fit` of a word that sounds the same as the shop's, and of one with a single slip in it.
const SOUND_FIT = -11;
const SLIP_FIT = -24;
// The least for a match that was found only by looking further afield.
const STRETCHED_FIT = -18;
// The `soundDistance` of one sound heard as a like one, such as "l" for "r".
const ONE_LIKE_SOUND = 5;
const MOST_MENDED_WORDS = 3;

const SIZE_WORDS = wordMap([
  [-1, 'small chhota chota chhoti choti chhote chote छोटा छोटी छोटे स्मॉल'],
  [1, 'big large bada badi bade बड़ा बड़ी बड़े लार्ज'],
]);
// Things of the vocabulary that ask for a grade, which a shop with one grade need not name.
const GRADES = wordSet('thick thin best new old cheap costly ripe soft cold big small');

const isGrade = (word) =>
  roleOf(word) === ROLE.packaging || thingsNamed(word).some(({ names }) => GRADES.has(names[0][0]));

const isSure = (matches) => matches.length > 0 && !matches[0].isDoubtful;

const isClose = (matches) => isSure(matches) && matches[0].fit > SOUND_FIT && !matches[0].isOtherThing;

// "dal" alone is toor dal, unless this shop's sales say otherwise.
function withUsualKind(words, matches, shop) {
  const kind = !matches[0]?.learnedWord && usualKindOf(words);
  const usual = kind
    ? shop.rank(kind, CANDIDATES).filter((match) => match.fit >= SOUND_FIT && !match.isOtherThing)
    : [];
  if (usual.length === 0 || matches.length === 0) return matches;
  const topUnsold = (list) => Math.max(...list.map(({ score, popularity }) => score - popularity));
  const lift = topUnsold(matches) + USUAL_KIND_LEAD - topUnsold(usual);
  const lifted = usual.map((match) => ({ ...match, score: match.score + lift, fit: matches[0].fit }));
  return [...lifted, ...matches].sort((one, other) => other.score - one.score);
}

// "chhota Colgate" is the smallest of what Colgate is known for.
function bySize(matches, direction) {
  const areSized = matches.every(({ record }) => packSizeOf(record.name));
  const sizeOf = ({ record }) => (areSized ? packSizeOf(record.name).each : (record.salePricePaise ?? 0));
  const [first] = matches;
  return matches
    .filter(({ score, isUsual }) => score >= first.score - SAME_THING_MARGIN && (isUsual || !first.isUsual))
    .filter(({ isOtherKind }) => !isOtherKind || first.isOtherKind)
    .sort((one, other) => direction * (sizeOf(other) - sizeOf(one)))
    .map((match, place) => ({ ...match, score: -place * SIZE_STEP, learnedWord: undefined }));
}

// "तूअलदाल" ends in a word that is known.
function splitKnownEnding(word) {
  for (let cut = 3; cut <= word.length - 3; cut++) {
    if (groceryVocabulary().get(word.slice(cut))?.role > ROLE.ingredient)
      return [word.slice(0, cut), word.slice(cut)];
  }
  return [word];
}

// The name with its sounds, or one word's, taken for everyday goods that the shop stocks.
function asMisheard(words, find) {
  const parts = words.length === 1 ? splitKnownEnding(words[0]) : words;
  const guesses = [
    ...soundAlikes(words.join('')),
    ...parts.flatMap((word, at) =>
      parts.length === 1 || thingsNamed(word).length > 0 || namesGoods(word) || isLink(word)
        ? []
        : soundAlikes(word).map((alike) => ({
            ...alike,
            words: [...parts.slice(0, at), ...alike.words, ...parts.slice(at + 1)],
          })),
    ),
  ].sort((one, other) => one.distance - other.distance);
  for (const guess of guesses) {
    const matches = [find(guess.words), asUngraded(guess.words, find)?.matches ?? []].find(isClose);
    if (!matches) continue;
    const hasRival = guesses.some(
      (other) =>
        other.distance <= guess.distance + ONE_LIKE_SOUND &&
        other.thing !== guess.thing &&
        isClose(find(other.words)),
    );
    const isDoubtful = guess.distance > ONE_LIKE_SOUND || (hasRival && parts.length === 1);
    return { matches, words: guess.words, score: POINTS.misheard - guess.distance, isDoubtful };
  }
  return null;
}

// The name without a grade, or without the "dal" after a pulse that the shop names alone.
function asUngraded(words, find) {
  const isSpare = (word, at) =>
    isGrade(word) || (at > 0 && thingsNamed(word)[0]?.isForm && thingsNamed(words[at - 1])[0]?.isPulse);
  if (!words.some(isSpare)) return null;
  const kept = words.filter((word, at) => !isSpare(word, at) && !isLink(word));
  const matches = find(kept);
  if (!isSure(matches)) return null;
  const direction = words.map((word) => SIZE_WORDS.get(word)).find(Boolean);
  return {
    matches: direction ? bySize(matches, direction) : matches,
    words: kept,
    score: POINTS.gradeLeftOut,
    isDoubtful: !words.some(isGrade),
  };
}

// The name without the words that the shop doesn't know, or else without all that name no goods.
function asShortened(words, find) {
  for (const isKept of [(word) => namesGoods(word) || isClose(find([word])), namesGoods]) {
    const kept = words.filter((word) => !isLink(word) && isKept(word));
    const leftOut = words.filter((word) => !isLink(word)).length - kept.length;
    const matches = leftOut > 0 && leftOut <= MOST_LEFT_OUT && holdsGoods(kept) ? find(kept) : [];
    if (isSure(matches))
      return { matches, score: POINTS.wordLeftOut + POINTS.unknownWord * leftOut, isDoubtful: true };
  }
  return null;
}

/**
 * The products that a name may stand for, as `{ matches, score }`. When the name had to be changed to find any,
 * `score` is below 0, `words` are those searched for, and `isDoubtful` says that the change was a large one.
 */
export function findNamed(words, shop) {
  const find = (kept) =>
    kept.length > 0 ? withUsualKind(kept, shop.rank(kept.join(' '), CANDIDATES), shop) : [];
  const whole = { matches: find(words), score: 0 };
  const [first] = whole.matches;
  if (isClose(whole.matches) || (first?.isPrefix && !isDevanagari(words.at(-1)) && !words.some(isGrade)))
    return whole;
  // A "cold drink" is not any drink that is cold.
  if (words.length > 1 && isSure(whole.matches) && areOneName(...words)) return whole;

  const mayBeMisheard =
    words.length <= MOST_MENDED_WORDS &&
    words.some((word) => !isLink(word) && !namesGoods(word) && thingsNamed(word).length === 0);
  const worth = ({ matches, score }) => score + matches[0].fit;
  const [best] = [first && whole, asUngraded(words, find), mayBeMisheard && asMisheard(words, find)]
    .filter(Boolean)
    .sort((one, other) => worth(other) - worth(one));
  // A far guess at one word is no better than doing without it.
  const isFar = !best || (best === whole && isLooseMatch(words, first));
  const shortened = isFar && words.length > 1 ? asShortened(words, find) : null;
  if (shortened && (!best || first.missesHead || worth(shortened) > worth(best))) return shortened;
  return best ?? { matches: [], score: unknownScore(words) };
}

/** The points for a name that the shop has nothing for. */
export const unknownScore = (words) =>
  POINTS.unknownItem +
  POINTS.unknownWord * words.length +
  (areOneName(...words) ? 0 : POINTS.unknownWithGoods * Math.max(0, words.filter(namesGoods).length - 1));

/** For a name that nothing fits, products that fit one of its words, the last word first. */
export const nearestTo = (words, shop) =>
  words
    .filter(namesGoods)
    .reverse()
    .flatMap((word) => shop.rank(word, NEAREST_PER_WORD).map(({ record }) => record));

/** Whether words that name no goods were found only in the middle of a name, as most any short or guessed word can be. */
export const isChanceMatch = (words, match) =>
  match.isMidName && !holdsGoods(words) && (words.join('').length < LONG_WORD || match.fit <= SOUND_FIT);

/**
 * Whether a match is too loose to bill unasked. A search forgives more, since the owner then picks from a list.
 * One slip turns a short word into another word: गोद is as near to गोंद as to Good.
 */
export function isLooseMatch(words, match, mayBeUnfinished) {
  if (match.learnedWord) return false;
  if (match.isDoubtful || match.isOtherThing || isChanceMatch(words, match)) return true;
  // "Indian apple" is not Organic India Apple Vinegar.
  if (match.missesHead && roleOf(words.at(-1)) === ROLE.ingredient && !holdsGoods(words.slice(0, -1)))
    return true;
  // Nor is "cooker" Cooker Cake Mix, or "jamun" Gulab Jamun.
  const [thing] = thingsNamed(words.join(''));
  const isMadeOfIt = match.isMade && match.isOtherKind && thing?.role <= ROLE.ingredient;
  if (thing && !thing.isBrand && (isMadeOfIt || (match.missesHead && !match.endsName))) return true;
  if (match.isStretched && match.fit < STRETCHED_FIT) return true;
  if (words.length > 1) return match.fit < SLIP_FIT + SOUND_FIT * (words.length - 1);
  const [word] = words;
  if (match.isPrefix) return !mayBeUnfinished || namesGoods(word);
  if (namesGoods(word)) return match.fit < SOUND_FIT;
  if (word.length <= 4) return match.fit <= SOUND_FIT;
  // A recogniser makes no slips of the finger.
  return match.fit < (isDevanagari(word) ? SOUND_FIT - ONE_LIKE_SOUND : SLIP_FIT);
}
