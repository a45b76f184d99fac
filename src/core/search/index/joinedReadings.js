import { toSpoken } from '../text/sounds.js';
import { isDevanagari } from '../text/tokens.js';
import { atLeast, collect, lessIfBySound, QUALITY } from './quality.js';

// The starts of two words often sound like a third by chance: "moon chi" is not "Munchy".
const COST_IF_BY_SOUND = 14;

const isPhrase = (entry) => entry.words?.length > 1;

/** Reads several typed words, run together, as one. */
export function createJoinedReader({ lexicon, getVocabulary, cached, translate, splitsOf }) {
  function findIn(source, typed, insists) {
    return collect((offer) => {
      // A name that is spaced as it was typed leads.
      const offerRespaced = lessIfBySound(COST_IF_BY_SOUND, (entry, quality) =>
        offer(entry, Math.min(quality, QUALITY.plural)),
      );
      source.findSame(typed, (entry, quality) => (isPhrase(entry) ? offer : offerRespaced)(entry, quality));
      if (typed.text.length < 5) return;
      source.findLonger(typed, offer);
      if (!insists) return;
      source.findNearSounds(typed, atLeast(QUALITY.nearSpelling, offer), source === lexicon);
      source.findTypos(typed, atLeast(QUALITY.typo, offer));
    });
  }

  // "good day" for "Goodday", or "kali mirch" for "Black Pepper".
  const readJoined = (text, insists) =>
    cached(`joined ${insists} ${text}`, () => {
      const typed = toSpoken(text);
      // A recogniser may cut words in the wrong place: "पार लेजी".
      const phrases = insists && isDevanagari(text) ? splitsOf(text, false) : [];
      const reading = { words: findIn(lexicon, typed, insists), phrases };
      translate(reading, findIn(getVocabulary(), typed, insists), insists);
      return reading;
    });

  // Only as one of the vocabulary's names of several words, so that "aam ka achar" is not amchur.
  const readPhrase = (text, insists) =>
    cached(`phrase ${insists} ${text}`, () => {
      const names = [...findIn(getVocabulary(), toSpoken(text), insists)].filter(([name]) => isPhrase(name));
      const reading = { words: new Map(), phrases: [] };
      translate(reading, new Map(names), insists);
      return reading;
    });

  return { readJoined, readPhrase };
}
