import { toSpoken } from '../text/sounds.js';
import { wellKnownBrands } from '../vocabulary/vocabulary.js';
import { bestOf, collect, QUALITY } from './quality.js';

const USUAL = { leastSure: QUALITY.typoInPrefix, trustsPrefix: true };

export const NO_DOUBT = { leastSure: 0, trustsPrefix: true };

// How well a well-known brand answers a word, or 0 when the shop's own words answer it as well.
function qualityOfBrand(text, words, { vocabulary, isHeld, isAlone }) {
  if (wellKnownBrands().get(text)) return QUALITY.exact;
  const best = bestOf(words);
  if (text.length < 3 || best >= QUALITY.respaced) return 0;
  const typed = toSpoken(text);
  if (collect((offer) => vocabulary.findSame(typed, offer)).size > 0) return 0;
  const brands = collect((offer) => {
    wellKnownBrands().findSame(typed, offer);
    if (isAlone) wellKnownBrands().findNearSounds(typed, offer, true);
  });
  const quality = bestOf(brands);
  const isStocked = [...brands].some(([brand, each]) => each === quality && isHeld(brand.text));
  return quality > best && !isStocked ? quality : 0;
}

/**
 * How closely a record must match a term, as `leastSure`, to be more than the nearest thing that the shop has.
 * `words` are the shop's words for the term. `trustsPrefix` excuses a word that the term only begins.
 */
export function doubtAbout(text, words, shop) {
  const { vocabulary, isAlone } = shop;
  const asBrand = qualityOfBrand(text, words, shop);
  if (asBrand === 0) return USUAL;
  const isWholeBrand = asBrand === QUALITY.exact || asBrand === QUALITY.otherScript;
  // "chik" may be on its way to chikki, and "tata" to TataSalt, but a lone "nirma" is not Nirmal.
  const isWord = (rest) => rest.length > 2 && vocabulary.get(rest);
  const goesOn = (word) =>
    word.text.startsWith(text) && (word.meaning || isWord(word.text.slice(text.length)));
  return {
    leastSure: Math.min(asBrand, QUALITY.respaced),
    trustsPrefix: !isAlone || !isWholeBrand || [...words.keys()].some(goesOn),
  };
}
