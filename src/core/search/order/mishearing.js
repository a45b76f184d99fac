import once from 'lodash/once.js';
import { soundDistance, typoDistance } from '../text/distance.js';
import { NUMBER_WORDS, startsNumber } from '../text/numbers.js';
import { MEASURE_WORDS } from '../text/sizes.js';
import { hindiSounds } from '../text/sounds.js';
import { isDevanagari, isDigits, isMark, wordMap } from '../text/tokens.js';
import { namesGoods } from '../vocabulary/meanings.js';
import { groceryVocabulary } from '../vocabulary/vocabulary.js';
import { isLink, isUnit, PACKETS } from './amounts.js';

const NEAR = 5;
const RUPEE_LIKE = /^(?:r[uo]+p|र[ुू]प).{1,4}$/;
const SHORTEST_GUESSED = 4;
// These are typed and never said, so they slip by a key and not by a sound.
const SHORT_UNITS = ['kg', 'kgs', 'gms', 'ltr', 'pkt', 'pcs'];

// Real words, which are numbers when a unit follows: "to kg onion".
const HOMOPHONES = wordMap([
  ['one', 'won'],
  ['two', 'to too tu'],
  ['three', 'tree'],
  ['four', 'for फॉर'],
  ['eight', 'ate'],
  ['do', 'तो'],
  ['teen', 'tin'],
  ['saat', 'sath साथ'],
  ['sau', 'so'],
]);

const withSounds = (words) => hindiSounds(words).map((sound, at) => ({ sound, word: words[at] }));
const numbers = once(() => withSounds([...NUMBER_WORDS]));
const units = once(() =>
  withSounds('kilo gram litre litar packet paikit darjan rupaye rupee rupiya'.split(' ')),
);

function nearest(token, candidates, furthest = NEAR) {
  const [said] = hindiSounds([token]);
  let best = null;
  let most = said.length < SHORTEST_GUESSED - 1 ? 0 : furthest;
  for (const { sound, word } of candidates) {
    if (sound[0] !== said[0] || (sound !== said && sound.length < SHORTEST_GUESSED)) continue;
    const distance = soundDistance(said, sound, most);
    if (distance > most) continue;
    best = { word, distance };
    most = distance - 1;
  }
  return best;
}

// "दसवाला", "एक्किलो", "kgaloo"
function unglue(token, isKnown) {
  for (let cut = token.length - 2; cut >= 2; cut--) {
    const first = token.slice(0, token[cut - 1] === '\u094d' ? cut - 1 : cut);
    if (!startsNumber(first) && !MEASURE_WORDS.has(first)) continue;
    const rest = token.slice(cut);
    const endsAmount = isUnit(rest) || startsNumber(rest) || (isLink(rest) && rest.length > 2);
    if (endsAmount ? startsNumber(first) : rest.length > 2 && isKnown(rest)) return [first, rest];
  }
  return token;
}

// A recogniser may cut a name where its end is a word too: "कन की", "सर सो". Search joins other halves by itself.
function rejoin(tokens) {
  const joined = [];
  tokens.forEach((token, at) => {
    const first = joined.at(-1);
    const mayBeEnd = isDevanagari(token) && (isLink(token) || startsNumber(token)) && !isUnit(tokens[at + 1]);
    const whole = mayBeEnd && [first + token, `${first}${token}ं`].find(groceryVocabulary().get);
    if (whole && namesGoods(whole) && !namesGoods(first) && !startsNumber(first)) joined.splice(-1, 1, whole);
    else joined.push(token);
  });
  return joined;
}

/**
 * Mends numbers and units that were misheard, misspelt or run together. A word that `isKnown` is left alone,
 * and one that `soundsKnown` is not cut: एक्सेल is not एक सेल.
 * Gives `{ text, isUnsure }` for each token, where `isUnsure` marks a number that only sounds near.
 */
export function mendAmounts(heard, isKnown, soundsKnown) {
  const isStrange = (token) => !isMark(token) && !startsNumber(token) && !isUnit(token) && !isKnown(token);
  const tokens = rejoin(heard).flatMap((token) =>
    isStrange(token) && !soundsKnown(token) ? unglue(token, isKnown) : token,
  );
  return tokens.map((text, at) => {
    const next = tokens[at + 1];
    const isBeforeUnit = (MEASURE_WORDS.has(next) && next.length > 1) || PACKETS.has(next);
    if (isBeforeUnit && HOMOPHONES.has(text)) return { text: HOMOPHONES.get(text) };
    if (!isStrange(text)) return { text };
    // Little but a number comes before "rupaye".
    const furthest = RUPEE_LIKE.test(next) ? 2 * NEAR : NEAR;
    const number = (isUnit(next) || furthest > NEAR) && next.length > 1 && nearest(text, numbers(), furthest);
    if (number) return { text: number.word, isUnsure: number.distance > 0 };
    if (RUPEE_LIKE.test(text) && (startsNumber(tokens[at - 1]) || MEASURE_WORDS.has(next)))
      return { text: 'rupaye' };
    const unit = startsNumber(tokens[at - 1]) && nearest(text, units());
    if (unit) return { text: unit.word };
    const isSlipFor = (short) => short[0] === text[0] && typoDistance(text, short, 1).whole <= 1;
    return {
      text: (isDigits(tokens[at - 1]) && !/[aeiou]/.test(text) && SHORT_UNITS.find(isSlipFor)) || text,
    };
  });
}
