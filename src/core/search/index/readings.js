import { englishWordFor, startsNumber, valueOfWord } from '../text/numbers.js';
import { MEASURE_WORDS, sizeOfTerm } from '../text/sizes.js';
import { toSpoken } from '../text/sounds.js';
import { isDevanagari, isDigits } from '../text/tokens.js';
import { ROLE, shareMeaning } from '../vocabulary/vocabulary.js';
import { doubtAbout } from './doubt.js';
import { createJoinedReader } from './joinedReadings.js';
import { atLeast, bestOf, collect, lessIfBySound, QUALITY } from './quality.js';
import { createTranslator } from './translation.js';

const COST = {
  typoOfPrefix: 8,
  soundOfFragment: 14,
  otherBase: 8,
  unfinishedNumber: 10,
};
const LONGEST_FRAGMENT = 4;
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

  // A few letters that begin one of the shop's words are that, sooner than a word that they sound like:
  // "bal" is Balaji before it is baal.
  const isFragment = (text) =>
    text.length <= LONGEST_FRAGMENT &&
    !isDevanagari(text) &&
    cached(`fragment ${text}`, () => collect((offer) => lexicon.findLonger({ text }, offer)).size > 0);
  const asFragment = ({ text }, offer) =>
    text.length < LONGEST_FRAGMENT && isFragment(text) ? lessIfBySound(COST.soundOfFragment, offer) : offer;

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
    if (insists && typed.text.length > 4 && !listed.isSeldomStocked)
      lexicon.findNearSounds(typed, atLeast(QUALITY.nearSpelling, offerIfAlike), true);
  }

  function findOtherWord(typed, offer, { mayGuess, insists, hasContext }) {
    lexicon.findSame(typed, asFragment(typed, offer));
    let guessCost = 0; // An unfinished word is likelier than a mistyped one.
    lexicon.findLonger(typed, (word, quality) => {
      if (word.postings.length > 0) guessCost = COST.typoOfPrefix;
      offer(word, quality);
    });
    lexicon.findLongerBySound(typed, offer, insists && typed.text.length > 5);
    if (!mayGuess) return;
    lexicon.findEndings(typed, offer);
    if (isHeld(typed.text) && !insists) return;
    const offerGuess = (word, quality) => offer(word, quality - guessCost + commonness(word));
    const slack = hasContext && typed.text.length > 2 && !isHeld(typed.text) ? SLACK_IN_CONTEXT : 0;
    lexicon.findNearSounds(typed, offerGuess, true, slack);
    lexicon.findTypos(typed, offerGuess, slack);
    if (insists) lexicon.findWithMoreVowels(typed, offerGuess);
  }

  function findNames(typed, offer, { mayGuess, insists }, bestInShop) {
    const vocabulary = getVocabulary();
    if (typed.text.length < 3) return;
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

  const readWord = (text, effort) =>
    cached(`word ${effort.mayGuess} ${effort.insists} ${effort.hasContext} ${text}`, () => {
      const typed = toSpoken(text);
      const listed = getVocabulary().get(text);
      const words = collect((offer) => {
        if (listed) findListedWord(typed, listed, offer, effort.insists);
        else findOtherWord(typed, offer, effort);
        if (valueOfWord(text)) findNumber(String(valueOfWord(text)), offer, false);
      });
      const names = collect((offer) =>
        listed ? offer(listed, QUALITY.exact) : findNames(typed, offer, effort, bestOf(words)),
      );
      const reading = { words, phrases: [] };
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

  // "parleg" is "parle" and then "g". Short pieces are everywhere, so they must be side by side in the name.
  function splitsOf(text, insists, before = []) {
    const phrases = [];
    for (let cut = 1; cut < text.length; cut++) {
      if (INSIDE_SYLLABLE.test(text[cut])) continue;
      const parts = [...before, wholeWordsFor(text.slice(0, cut))];
      if (parts.at(-1).size === 0) continue;
      const after = text.slice(cut);
      for (const rest of new Set([after, after.replace(LEADING_AND, '')])) {
        const mayGuess = isDevanagari(rest) || (cut > 2 && rest.length > 3);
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
      // An order tries its "teen" and "kilo" as parts of names, and they are no slips.
      const mayGuess = !startsNumber(text) && !MEASURE_WORDS.has(text);
      const { words, phrases } = readWord(text, { mayGuess, insists, hasContext });
      const listed = getVocabulary().get(text);
      const maySplit =
        mayGuess &&
        !listed?.isSeldomStocked &&
        text.length > (isHeld(text) || listed || (isFragment(text) && !insists) ? 5 : 2);
      return { words, phrases: maySplit ? [...phrases, ...splitsOf(text, insists)] : phrases };
    });
  }

  // Not where it is part of another thing's name: "meetha soda" is not soda, nor "milk powder" milk.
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

  return {
    read,
    doubt,
    ...createJoinedReader({ lexicon, getVocabulary, cached, translate, splitsOf }),
    isPackaging: (text) => getVocabulary().get(text)?.role === ROLE.packaging,
    isQuality,
    forget: () => cache.clear(),
  };
}
