import { toSpoken } from '../text/sounds.js';
import { ROLE, shareMeaning } from '../vocabulary/vocabulary.js';
import { bestOf, collect, keepBest, QUALITY } from './quality.js';

const COST = { translation: 3, translatedPhrase: 1, kind: 8, guessedName: 9 };
const SHORTEST_MISSPELT = 7;

/** Extends a reading with the shop's words for the same things: "cheeni" gains "Sugar" and "शक्कर". */
export function createTranslator(lexicon, getVocabulary, cached) {
  // The shop's spellings of a word from the vocabulary. One that sounds the same but means something else is
  // left out, or "jaggery" would find "Good Day" by way of "gud".
  const spellingsOf = (text, insists) =>
    cached(`spellings ${insists} ${text}`, () =>
      collect((offer) => {
        const listed = getVocabulary().get(text);
        const spoken = listed ?? toSpoken(text);
        lexicon.findSame(spoken, (word, quality) => {
          if (listed?.isSeldomStocked && quality < QUALITY.otherScript) return;
          const isAlike = listed?.things.length === 1 && word.meaning && shareMeaning(listed, word.meaning);
          // The singular of a thing may be a mere description: "greens" must not find all that is green.
          const onlyDescribes = listed?.role > ROLE.description && word.meaning?.role === ROLE.description;
          if (quality >= (onlyDescribes ? QUALITY.exact : QUALITY.plural) || isAlike)
            offer(word, QUALITY.exact);
        });
        if (!insists || listed?.isSeldomStocked || text.length < SHORTEST_MISSPELT) return;
        // The shop's own list may be misspelt: "Pumkin".
        lexicon.findTypos(
          spoken,
          (word, quality) => quality === QUALITY.typo && !word.meaning && offer(word, quality),
        );
      }),
    );

  function addName(reading, words, quality, insists) {
    for (const [word, spelling] of spellingsOf(words.join(''), insists)) {
      keepBest(reading.words, word, quality - (QUALITY.exact - spelling));
    }
    if (words.length === 1) return;
    const parts = [];
    for (const word of words) {
      const spellings = spellingsOf(word, insists);
      if (spellings.size === 0) return;
      parts.push(spellings);
    }
    reading.phrases.push({ parts, quality, mustAdjoin: false });
  }

  /** `names` maps the vocabulary's entries to how well each matched what was typed. `areBegun` trusts an unfinished one. */
  return function translate(reading, names, insists, areBegun = false) {
    const best = bestOf(names);
    const isGuess = best < QUALITY.sameSound && !areBegun;
    const things = new Set();
    for (const [name, quality] of names) {
      if (
        quality < best - 2 ||
        ((isGuess || (areBegun && !name.things[0].isBrand)) && name.role <= ROLE.description)
      )
        continue;
      name.things.forEach((thing) => things.add(thing));
    }
    const quality = isGuess ? best - COST.guessedName : best;
    // The cost is charged once for each typed word, so it is lower for a name of several words.
    const isPhrase = !isGuess && !areBegun && [...names.keys()].every(({ words }) => words.length > 1);
    const cost = isPhrase ? COST.translatedPhrase : COST.translation;
    for (const thing of things) {
      for (const words of thing.names) addName(reading, words, quality - cost, insists);
      if (!isGuess) for (const words of thing.kinds) addName(reading, words, quality - COST.kind, insists);
    }
  };
}
