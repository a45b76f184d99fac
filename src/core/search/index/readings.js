import { valueOfWord } from '../text/numbers.js';
import { sizeOfTerm } from '../text/sizes.js';
import { allSounds } from '../text/sounds.js';
import { isDevanagari, isDigits } from '../text/tokens.js';
import { getVocabulary, shareMeaning } from '../vocabulary/vocabulary.js';
import { QUALITY } from './lexicon.js';

const COST = { translation: 3, kind: 8, split: 4, otherBase: 8, prefixOfKnownWord: 6 };
const MOST_CACHED = 500;
const MOST_JOINED_WORDS = 3;

const toSpoken = (text) => ({ text, sounds: allSounds([text])[0] });

function collect(find) {
  const found = new Map();
  find((entry, quality) => {
    if (entry.postings?.length !== 0 && !(found.get(entry) >= quality)) found.set(entry, quality);
  });
  return found;
}

function bestOf(found) {
  let best = 0;
  for (const quality of found.values()) if (quality > best) best = quality;
  return best;
}

/**
 * Finds what a typed term may stand for among the words of one shop. A reading is `words`, a map from a word to
 * its quality, and `phrases`, each `{ parts, quality, mustAdjoin }` with one such map for each part.
 */
export function createReader(lexicon) {
  const cache = new Map();

  function cached(key, work) {
    if (cache.size > MOST_CACHED) cache.clear();
    if (!cache.has(key)) cache.set(key, work());
    return cache.get(key);
  }

  // The shop's spellings of a word from the vocabulary. One that sounds the same but means something else is
  // left out, or "jaggery" would find "Good Day" by way of "gud".
  const spellingsOf = (text) =>
    cached(`=${text}`, () => {
      const listed = getVocabulary().get(text);
      return collect((offer) =>
        lexicon.findSame(listed ?? toSpoken(text), (word, quality) => {
          const isAlike = listed && word.meaning && shareMeaning(listed, word.meaning);
          if (quality >= QUALITY.plural || isAlike) offer(word, QUALITY.exact);
        }),
      );
    });

  function addPhrase(reading, words, quality) {
    const joined = spellingsOf(words.join(''));
    for (const word of joined.keys())
      if (!(reading.words.get(word) >= quality)) reading.words.set(word, quality);
    if (words.length === 1) return;
    const parts = words.map(spellingsOf);
    if (parts.every((part) => part.size > 0)) reading.phrases.push({ parts, quality, mustAdjoin: false });
  }

  function translate(reading, names) {
    const things = new Map();
    const best = bestOf(names);
    for (const [name, quality] of names) {
      if (quality >= best - 2) name.things.forEach((thing) => things.set(thing, quality));
    }
    for (const [thing, quality] of things) {
      for (const words of thing.names) addPhrase(reading, words, quality - COST.translation);
      if (quality > QUALITY.prefix)
        for (const words of thing.kinds) addPhrase(reading, words, quality - COST.kind);
    }
  }

  // "parleg" is "parle" and then "g".
  function addSplits(reading, text, depth = 1, before = []) {
    for (let cut = 1; cut < text.length; cut++) {
      const start = text.slice(0, cut);
      const rest = text.slice(cut);
      if (/^[\u0900-\u0903\u093c-\u094d]/.test(rest)) continue; // inside a syllable
      const left = cached(`<${start}`, () =>
        collect((offer) => {
          if (isDevanagari(start) || cut > 3) lexicon.findSame(toSpoken(start), offer);
          else if (lexicon.get(start)) offer(lexicon.get(start), QUALITY.exact);
        }),
      );
      if (left.size === 0) continue;
      const right = readWord(rest, { mayGuess: cut > 2 && rest.length > 3, maySplit: false }).words;
      const mustAdjoin = cut < 3 || rest.length < 3;
      const parts = [...before, left, right];
      if (right.size > 0) reading.phrases.push({ parts, quality: QUALITY.exact - COST.split, mustAdjoin });
      if (cut > 1 && depth + 1 < MOST_JOINED_WORDS) addSplits(reading, rest, depth + 1, [...before, left]);
    }
  }

  function readWord(text, { mayGuess, maySplit = true, insists = false }) {
    return cached(`${+mayGuess}${+maySplit}${+insists}${text}`, () => {
      const vocabulary = getVocabulary();
      const typed = toSpoken(text);
      const listed = vocabulary.get(text);
      const isHeld = lexicon.get(text)?.postings.length > 0;
      const isPartial = !listed && !isHeld;
      const words = collect((offer) => {
        // A word with a meaning of its own is never taken for another that has one: चीनी is not चना.
        const offerIfAlike = (word, quality) => {
          const isOther = listed && word.meaning && !shareMeaning(listed, word.meaning);
          if (quality >= QUALITY.plural || !isOther) offer(word, quality);
        };
        lexicon.findSame(typed, offerIfAlike);
        lexicon.findLonger(typed, (word, quality) =>
          offer(word, quality - (listed ? COST.prefixOfKnownWord : 0)),
        );
        if (!listed) lexicon.findLongerBySound(typed, offer, insists && text.length > 3);
        if (valueOfWord(text))
          readNumber(String(valueOfWord(text)), false).words.forEach((q, word) => offer(word, q));
        if (!mayGuess) return;
        lexicon.findEndings(typed, offer);
        if (listed && !insists) return;
        if (isPartial || insists) lexicon.findNearSounds(typed, listed ? offerIfClose(offerIfAlike) : offer);
        if (!listed && (isPartial || insists)) lexicon.findTypos(typed, offer);
      });
      const reading = { words, phrases: [] };
      const names = collect((offer) => {
        if (listed) return offer(listed, QUALITY.exact);
        if (text.length < 3) return;
        vocabulary.findSame(typed, offer);
        if (isHeld && !insists) return;
        vocabulary.findLonger(typed, (name, quality) => name.words.length === 1 && offer(name, quality));
        if (!mayGuess || (bestOf(words) >= QUALITY.prefix && !insists)) return;
        vocabulary.findNearSounds(typed, offer);
        vocabulary.findTypos(typed, offer);
      });
      translate(reading, names);
      if (maySplit && text.length > 2 && (!isHeld || text.length > 4)) addSplits(reading, text);
      return reading;
    });
  }

  const offerIfClose = (offer) => (word, quality) => quality > QUALITY.prefix && offer(word, quality);

  // Several typed words as one: "good day" for "Goodday", or "kali mirch" for "Black Pepper".
  const readJoined = (text, mayGuess) =>
    cached(`+${+mayGuess}${text}`, () => {
      const typed = toSpoken(text);
      const findIn = (source) =>
        collect((offer) => {
          source.findSame(typed, offer);
          if (text.length > 4) source.findLonger(typed, offer);
          if (!mayGuess || text.length < 5) return;
          source.findNearSounds(typed, offerIfClose(offer));
          source.findTypos(typed, (word, quality) => quality === QUALITY.typo && offer(word, quality));
        });
      const reading = { words: findIn(lexicon), phrases: [] };
      translate(reading, findIn(getVocabulary()));
      return reading;
    });

  // A bare number may be part of a name or a size in any unit, and the last one typed may be unfinished.
  function readNumber(text, isLast) {
    const size = sizeOfTerm(text);
    const words = collect((offer) => {
      const offerText = (form, quality) => lexicon.get(form) && offer(lexicon.get(form), quality);
      offerText(text, QUALITY.exact);
      if (size)
        return offerText(size.amount + (size.base === 'g' ? 'ml' : 'g'), QUALITY.exact - COST.otherBase);
      for (const amount of [Number(text), Math.round(text * 1000)]) {
        for (const base of ['g', 'ml']) offerText(amount + base, QUALITY.plural);
      }
      if (isLast) lexicon.findLonger({ text }, offer);
    });
    return { words, phrases: [] };
  }

  return {
    /** `insists` looks further, for a query that found nothing. */
    read: (text, { isLast, insists }) =>
      isDigits(text) ? readNumber(text, isLast) : readWord(text, { mayGuess: true, insists }),
    readJoined,
    forget: () => cache.clear(),
  };
}
