import { englishWordFor, startsNumber, valueOfWord } from '../text/numbers.js';
import { MEASURE_WORDS, sizeOfTerm } from '../text/sizes.js';
import { toSpoken } from '../text/sounds.js';
import { isDevanagari, isDigits } from '../text/tokens.js';
import { ROLE, shareMeaning, wellKnownBrands } from '../vocabulary/vocabulary.js';
import { doubtAbout } from './doubt.js';
import { createJoinedReader } from './joinedReadings.js';
import { atLeast, bestOf, collect, keepBest, lessIfBySound, QUALITY } from './quality.js';
import { createTranslator } from './translation.js';

const COST = {
  typoOfPrefix: 8,
  soundOfFragment: 14,
  otherBase: 8,
  unfinishedNumber: 10,
};
const BRAND_LEAD = 6;
const LONGEST_FRAGMENT = 4;
const BEST_GUESS_BESIDE_PREFIX = QUALITY.soundPrefix - 3;
const ONE_VOWEL_OFF = QUALITY.nearSound - 5;
// No Hindi word ends in a half letter, as शैम् does.
const HALF_LETTER = /\u094d$/;
// A guess may stray further when other words must match the same product.
const SLACK_IN_CONTEXT = 3;
const ROMAN_NUMERALS = { 2: 'ii', 3: 'iii' };
const MOST_CACHED = 1000;
const MOST_JOINED_WORDS = 3;
const INSIDE_SYLLABLE = /^[\u0900-\u0903\u093c-\u094d]/;
const DOUBLED_NUMBER = /^(\d\d)\1$/; // "5050" for "50-50"
const BENT = /^(.+)(?:e|on)$/;
const LEADING_AND = /^(?:and|n|एंड)(?=...)/;

// A slip is likelier to be for a word that many products have.
const commonness = ({ postings }) => Math.min(2, Math.floor(Math.log2(postings.length || 1) / 2));

/**
 * Finds what a typed term may stand for among the words of one shop. A reading is `words`, a map from a word to
 * its quality, and `phrases`, each `{ parts, quality, mustAdjoin }` with one such map for each part.
 * `insists` looks further afield, for a query that found nothing.
 */
export function createReader(lexicon, getVocabulary) {
  const cache = new Map();

  function cached(key, work) {
    if (cache.size > MOST_CACHED) cache.clear();
    if (!cache.has(key)) cache.set(key, work());
    return cache.get(key);
  }

  const translate = createTranslator(lexicon, getVocabulary, cached);
  const isHeld = (text) => lexicon.get(text)?.postings.length > 0;

  const beginsShopWord = (text) =>
    cached(`begins ${text}`, () => collect((offer) => lexicon.findLonger({ text }, offer)).size > 0);
  const isFragment = (text) => text.length <= LONGEST_FRAGMENT && !isDevanagari(text) && beginsShopWord(text);

  // Letters that begin one of the shop's words are that word, sooner than one that they sound like: "bal" is Balaji
  // before baal, and "card" cardamom before curd. Another spelling of a whole word keeps its place: "magi" is Maggi.
  function asFragment({ text, sounds }, offer) {
    if (isDevanagari(text) || !beginsShopWord(text)) return offer;
    const offerLess = lessIfBySound(COST.soundOfFragment, offer);
    const isRespelt = (word) => text.length >= LONGEST_FRAGMENT && word.sounds[0] === sounds[0];
    return (word, quality) => (isRespelt(word) ? offer : offerLess)(word, quality);
  }

  // A bare number may be part of a name or a size in any unit, and the last one typed may be unfinished.
  function findNumber(text, offer, isLast) {
    const offerText = (form, quality) => isHeld(form) && offer(lexicon.get(form), quality);
    offerText(text, QUALITY.exact);
    const size = sizeOfTerm(text);
    if (size)
      return offerText(size.amount + (size.base === 'g' ? 'ml' : 'g'), QUALITY.exact - COST.otherBase);
    for (const amount of [Number(text), Math.round(text * 1000)]) {
      for (const base of ['g', 'ml']) offerText(amount + base, QUALITY.plural);
    }
    offerText(DOUBLED_NUMBER.exec(text)?.[1], QUALITY.sameSound);
    offerText(englishWordFor(Number(text)), QUALITY.sameSound); // "5 Star" may be "Five Star"
    offerText(ROMAN_NUMERALS[text], QUALITY.plural);
    if (isLast) lexicon.findLonger({ text }, (word, quality) => offer(word, quality - COST.unfinishedNumber));
  }

  // A word with a meaning of its own is never taken for another that has one: चीनी is not चना.
  function findListedWord(typed, listed, offer, insists) {
    function offerIfAlike(word, quality) {
      if (quality >= QUALITY.plural || (word.meaning && shareMeaning(listed, word.meaning)))
        offer(word, quality);
      else if (!word.meaning) offer(word, Math.min(quality, QUALITY.sameSound));
    }
    lexicon.findSame(
      typed,
      listed.isSeldomStocked ? atLeast(QUALITY.otherScript, offerIfAlike) : asFragment(typed, offerIfAlike),
    );
    lexicon.findLonger(typed, offer);
    lexicon.findEndings(typed, offer);
    if (insists && isDevanagari(typed.text) && !listed.isSeldomStocked)
      lexicon.findOpenings(
        typed.text,
        (word, quality) => quality >= QUALITY.soundPrefix && !word.meaning && offer(word, quality),
      );
    if (insists && typed.text.length > 4 && !listed.isSeldomStocked)
      lexicon.findNearSounds(typed, atLeast(QUALITY.nearSpelling, offerIfAlike), true);
  }

  // `beginsName` says that the text begins the vocabulary's name for something in the shop.
  function findOtherWord(typed, offer, { mayGuess, insists, hasContext }, beginsName) {
    const isHindi = isDevanagari(typed.text);
    const isCutShort = HALF_LETTER.test(typed.text);
    lexicon.findSame(
      typed,
      isCutShort ? (word) => offer(word, QUALITY.nearSoundPrefix) : asFragment(typed, offer),
    );
    // An unfinished word is likelier than a mistyped one, so guesses stay below any word that the text begins.
    let guessCost = 0;
    let bestGuess = beginsName || isCutShort ? BEST_GUESS_BESIDE_PREFIX : QUALITY.exact;
    lexicon.findLonger(typed, (word, quality) => {
      if (word.postings.length > 0) [guessCost, bestGuess] = [COST.typoOfPrefix, BEST_GUESS_BESIDE_PREFIX];
      offer(word, quality);
    });
    const begun = new Set();
    if (isHindi) {
      lexicon.findOpenings(typed.text, (word, quality) => {
        if (quality >= QUALITY.soundPrefix && word.postings.length > 0) begun.add(word);
        // A name that is spelt as typed comes before one that only starts with the same sounds.
        offer(word, beginsName && quality === QUALITY.soundPrefix ? QUALITY.nearSoundPrefix : quality);
      });
    } else lexicon.findLongerBySound(typed, offer, insists && typed.text.length > 5);
    if (!mayGuess) return;
    lexicon.findEndings(typed, offer);
    if (isHeld(typed.text) && !insists) return;
    function offerGuess(word, quality) {
      // A whole word that differs by one vowel is as likely as the start of a longer one: ओरियो is Oreo, not Orion.
      const yields = begun.size > 0 && !begun.has(word) && quality < ONE_VOWEL_OFF;
      offer(
        word,
        Math.min(yields ? BEST_GUESS_BESIDE_PREFIX : bestGuess, quality - guessCost + commonness(word)),
      );
    }
    const slack = hasContext && typed.text.length > 2 && !isHeld(typed.text) ? SLACK_IN_CONTEXT : 0;
    lexicon.findNearSounds(typed, offerGuess, true, slack);
    lexicon.findTypos(typed, offerGuess, slack);
    if (insists) lexicon.findWithMoreVowels(typed, offerGuess);
  }

  function findNames(typed, offer, { mayGuess, insists }, bestInShop) {
    const vocabulary = getVocabulary();
    if (typed.text.length < 3 || HALF_LETTER.test(typed.text)) return;
    // A fragment is not said as an English word would be: "sug" is not saag.
    const [said, cost] = isFragment(typed.text)
      ? [{ ...typed, sounds: typed.sounds.slice(0, 1) }, COST.soundOfFragment]
      : [typed, 0];
    vocabulary.findSame(said, (name, quality) => offer(name, quality - cost));
    if (isHeld(typed.text) && !insists) return;
    // Hindi bends a word before "ka": "chehre ki cream", "danton ka brush".
    const stem = typed.text.length > 4 && BENT.exec(typed.text)?.[1];
    const unbent =
      stem && (vocabulary.get(`${stem}a`) ?? (typed.text.endsWith('on') && vocabulary.get(stem)));
    if (unbent) offer(unbent, QUALITY.sameSound);
    vocabulary.findLonger(typed, (name, quality) => name.words.length === 1 && offer(name, quality));
    if (!mayGuess || (bestInShop >= QUALITY.typo && !insists)) return;
    vocabulary.findNearSounds(typed, offer, false);
    vocabulary.findTypos(typed, atLeast(QUALITY.twoTypos, offer));
  }

  // साबु is on its way to साबुन, and so finds soap. A few Latin letters are likelier to begin one of the shop's own words.
  function readAsBeginning(text, listed, insists) {
    const reading = { words: new Map(), phrases: [] };
    const isHindi = isDevanagari(text);
    const isLongEnough = isHindi ? text.length > 1 : text.length >= LONGEST_FRAGMENT && !beginsShopWord(text);
    if (!isLongEnough || (listed && !(insists && isHindi))) return reading;
    const names = collect((offer) => getVocabulary().findLonger({ text }, offer));
    // A name of several words counts once its first word is behind: "kalimi", but not "kal".
    for (const name of names.keys())
      if (name.words.length > 1 && text.length <= name.words[0].length) names.delete(name);
    translate(reading, names, false, true);
    return reading;
  }

  const readWord = (text, effort) =>
    cached(`word ${effort.mayGuess} ${effort.insists} ${effort.hasContext} ${text}`, () => {
      const typed = toSpoken(text);
      const listed = getVocabulary().get(text);
      const begun = readAsBeginning(text, listed, effort.insists);
      const beginsName = begun.words.size + begun.phrases.length > 0;
      const words = collect((offer) => {
        if (listed) findListedWord(typed, listed, offer, effort.insists);
        else findOtherWord(typed, offer, effort, beginsName);
        if (valueOfWord(text)) findNumber(String(valueOfWord(text)), offer, false);
      });
      const names = collect((offer) =>
        listed ? offer(listed, QUALITY.exact) : findNames(typed, offer, effort, bestOf(words)),
      );
      for (const [word, quality] of begun.words) keepBest(words, word, quality);
      const reading = { words, phrases: begun.phrases, beginsName };
      translate(reading, names, effort.insists);
      return reading;
    });

  const wholeWordsFor = (text) =>
    cached(`whole ${text}`, () =>
      collect((offer) => {
        if (isDevanagari(text) || text.length > 3) lexicon.findSame(toSpoken(text), offer);
        else if (isHeld(text)) offer(lexicon.get(text), QUALITY.exact);
      }),
    );

  // The shop's words that are this word, in any spelling or as a numeral.
  function spellingsOf(text) {
    const number = isDigits(text) ? text : valueOfWord(text);
    if (!number) return wholeWordsFor(text);
    const forms = [String(number), englishWordFor(Number(number)), ROMAN_NUMERALS[number]];
    return new Map(forms.filter(isHeld).map((form) => [lexicon.get(form), QUALITY.exact]));
  }

  // "parleg" is "parle" and then "g". Short pieces are everywhere, so they must be side by side in the name.
  function splitsOf(text, insists, before = []) {
    const phrases = [];
    // A word that is already known is cut only into words spelt as the shop spells them.
    const isKnown = !insists && !isDevanagari(text) && (isHeld(text) || getVocabulary().get(text));
    for (let cut = 1; cut < text.length; cut++) {
      if (INSIDE_SYLLABLE.test(text[cut]) || (isKnown && !isHeld(text.slice(0, cut)))) continue;
      const parts = [...before, wholeWordsFor(text.slice(0, cut))];
      if (parts.at(-1).size === 0) continue;
      const after = text.slice(cut);
      for (const rest of new Set([after, after.replace(LEADING_AND, '')])) {
        const mayGuess = isDevanagari(rest) || (!isKnown && cut > 2 && rest.length > 3);
        const last = readWord(rest, { mayGuess, insists: false }).words;
        const mustAdjoin = cut < (insists ? 3 : 4) || rest.length < 3;
        if (last.size > 0) phrases.push({ parts: [...parts, last], quality: QUALITY.respaced, mustAdjoin });
        if (cut > 1 && parts.length + 1 < MOST_JOINED_WORDS) phrases.push(...splitsOf(rest, insists, parts));
      }
    }
    return phrases;
  }

  function read(text, { isLast, insists, hasContext }) {
    if (isDigits(text)) return { words: collect((offer) => findNumber(text, offer, isLast)), phrases: [] };
    return cached(`term ${insists} ${hasContext} ${text}`, () => {
      // Number words and units are never taken for typos of a product's word.
      const mayGuess = !startsNumber(text) && !MEASURE_WORDS.has(text);
      const { words, phrases, beginsName } = readWord(text, { mayGuess, insists, hasContext });
      const listed = getVocabulary().get(text);
      const maySplit =
        mayGuess &&
        (insists || !beginsName) &&
        !listed?.isSeldomStocked &&
        text.length > (isHeld(text) || listed || (isFragment(text) && !insists) ? 5 : 2);
      return { words, phrases: maySplit ? [...phrases, ...splitsOf(text, insists)] : phrases };
    });
  }

  // Whether a term only describes, and so may be left out. It may not when it is part of a thing's name:
  // "meetha soda" is not soda, nor "milk powder" milk.
  function isQuality(terms, at) {
    const { get } = getVocabulary();
    const isPaired = (first) =>
      first >= 0 && first + 1 < terms.length && get(terms[first] + terms[first + 1]);
    return get(terms[at])?.things.some((thing) => thing.isQuality) && !isPaired(at - 1) && !isPaired(at);
  }

  function doubt(text, reading, isAlone) {
    reading.doubts ??= {};
    reading.doubts[isAlone] ??= doubtAbout(text, reading.words, {
      vocabulary: getVocabulary(),
      isHeld,
      isAlone,
    });
    return reading.doubts[isAlone];
  }

  // The shop's words that half-typed Devanagari may be on its way to, the likeliest first.
  const completionsOf = (text) =>
    cached(`completions ${text}`, () => {
      const worth = ([word, quality]) =>
        quality + commonness(word) + (wellKnownBrands().get(word.text) ? BRAND_LEAD : 0);
      return [...collect((offer) => lexicon.findOpenings(text, offer))]
        .filter((found) => worth(found) >= QUALITY.soundPrefix)
        .sort((one, other) => worth(other) - worth(one))
        .map(([word]) => word.text);
    });

  return {
    completionsOf,
    read,
    doubt,
    spellingsOf,
    ...createJoinedReader({ lexicon, getVocabulary, cached, translate, splitsOf }),
    isPackaging: (text) => getVocabulary().get(text)?.role === ROLE.packaging,
    isQuality,
    forget: () => cache.clear(),
  };
}
