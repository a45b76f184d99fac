import { hasAtMostBits, letterBits, soundDistance, typoDistance } from '../text/distance.js';
import { isDevanagari } from '../text/tokens.js';
import { QUALITY } from './quality.js';

const VOWEL_BITS = letterBits('aeiouh');
const ALIKE_AT_START = ['aeiou', 'jg', 'kC', 'sC', 'vb', 'fp'];
const NONE = [];
// मोमबत्तियां, अंडों, बोतलें, दीये
const HINDI_PLURAL = /(?:ियां|ियों|ों|ें|े|iyaa?n|iyon)$/;
const HINDI_SINGULARS = ['', 'ी', 'ा', 'i'];
const VOWELS = /[aeiou]/g;

const consonantBits = (sound) => letterBits(sound) & ~VOWEL_BITS;
const mostTypos = (length) => (length < 4 ? 0 : length < 8 ? 1 : 2);
// By the length of a sound. Another script is a looser guide to spelling than the same one.
const mostAcrossScripts = (length) => [0, 0, 0, 3, 5, 7, 9, 11][length] ?? 13;
const mostInOneScript = (length) => [0, 0, 0, 0, 0, 3, 5, 7][length] ?? 9;

function file(shelves, key, entry) {
  const shelf = shelves.get(key);
  if (!shelf) shelves.set(key, [entry]);
  else if (shelf[shelf.length - 1] !== entry) shelf.push(entry);
}

function otherNumbers(text) {
  if (text.length < 3) return NONE;
  if (HINDI_PLURAL.test(text)) return HINDI_SINGULARS.map((ending) => text.replace(HINDI_PLURAL, ending));
  const singulars = text.endsWith('s') ? [text.slice(0, -1), text.replace(/es$/, '')] : NONE;
  return [`${text}s`, `${text}es`, text.replace(/y$/, 'ies'), text.replace(/ies$/, 'y'), ...singulars];
}

/**
 * A set of words, each `{ text, sounds }`, and the ways to look one up. A lookup takes a word of the same shape
 * and calls `offer(entry, quality)` for each find.
 */
export function createLexicon() {
  const entries = [];
  const byText = new Map();
  const bySound = new Map();
  const byFirstLetter = new Map();
  const byFirstSound = new Map();

  function add(entry) {
    entry.letters = letterBits(entry.text);
    entry.isHindi = isDevanagari(entry.text);
    entries.push(entry);
    byText.set(entry.text, entry);
    file(byFirstLetter, entry.text[0], entry);
    for (const sound of entry.sounds) {
      file(bySound, sound, entry);
      file(byFirstSound, sound[0], entry);
    }
  }

  function findSame({ text, sounds }, offer) {
    for (const form of [text, ...otherNumbers(text)]) {
      if (byText.has(form)) offer(byText.get(form), form === text ? QUALITY.exact : QUALITY.plural);
    }
    for (const sound of sounds) {
      for (const entry of bySound.get(sound) ?? NONE) {
        if (isDevanagari(text) || entry.isHindi) offer(entry, QUALITY.otherScript);
        else if (text.length > 2) offer(entry, QUALITY.sameSound);
      }
    }
  }

  function findLonger({ text }, offer) {
    const letters = letterBits(text);
    for (const entry of byFirstLetter.get(text[0]) ?? NONE) {
      if ((letters & ~entry.letters) === 0 && entry.text.startsWith(text)) offer(entry, QUALITY.prefix);
    }
  }

  function findLongerBySound({ text, sounds }, offer, inAnyScript) {
    const isHindi = isDevanagari(text);
    for (const sound of isHindi ? sounds : [sounds[0]]) {
      for (const entry of (sound && byFirstSound.get(sound[0])) || NONE) {
        if (!inAnyScript && isHindi === entry.isHindi) continue;
        if (entry.sounds[0].startsWith(sound) || entry.sounds[1]?.startsWith(sound)) {
          offer(entry, QUALITY.soundPrefix);
        }
      }
    }
  }

  function findNearSounds({ text, sounds }, offer, isLooseAcrossScripts, slack = 0) {
    const isHindi = isDevanagari(text);
    const ceiling = isHindi ? QUALITY.nearSound : QUALITY.nearSpelling;
    for (const sound of sounds) {
      const strictly = mostInOneScript(sound.length) + slack;
      const loosely = isLooseAcrossScripts ? mostAcrossScripts(sound.length) + slack : strictly;
      if (loosely === 0) continue;
      const consonants = consonantBits(sound);
      const starts = new Set(sound[0] + ALIKE_AT_START.filter((alike) => alike.includes(sound[0])).join(''));
      for (const start of starts) {
        for (const entry of byFirstSound.get(start) ?? NONE) {
          const most = entry.isHindi === isHindi ? strictly : loosely;
          if (most === 0) continue;
          const entryConsonants = (entry.consonants ??= entry.sounds.map(consonantBits));
          for (let at = 0; at < entryConsonants.length; at++) {
            if (!hasAtMostBits(entryConsonants[at] ^ consonants, 2)) continue;
            if (Math.abs(entry.sounds[at].length - sound.length) > 2) continue;
            const distance = soundDistance(sound, entry.sounds[at], most);
            if (distance <= most) offer(entry, Math.min(ceiling, QUALITY.nearSound - distance * 1.5));
          }
        }
      }
    }
  }

  function findTypos({ text }, offer, slack = 0) {
    const most = mostTypos(text.length + slack);
    if (most === 0) return;
    const letters = letterBits(text);
    // A short word with another first letter is another word: "wine" is no slip for "pine".
    for (const entry of text.length < 6 ? (byFirstLetter.get(text[0]) ?? NONE) : entries) {
      let missing = letters & ~entry.letters;
      missing &= missing - 1;
      if (most === 2) missing &= missing - 1;
      if (missing !== 0 || entry.text.length < text.length - most) continue;
      const startsAlike = entry.text[0] === text[0];
      if (
        !startsAlike &&
        entry.text[1] !== text[0] &&
        entry.text[1] !== text[1] &&
        entry.text[0] !== text[1]
      ) {
        continue;
      }
      const { whole, start } = typoDistance(text, entry.text, most);
      if (whole <= 1) offer(entry, QUALITY.typo);
      else if (whole <= most && startsAlike) offer(entry, QUALITY.twoTypos);
      else if (start <= 1 && startsAlike && text.length > 5) offer(entry, QUALITY.typoInPrefix);
    }
  }

  // "evrst" for "everest"
  function findWithMoreVowels({ text }, offer) {
    const consonants = text.replace(VOWELS, '');
    if (consonants.length < 4 || text.length > consonants.length + 1) return;
    const letters = letterBits(text);
    for (const entry of byFirstLetter.get(text[0]) ?? NONE) {
      if ((letters & ~entry.letters) !== 0 || entry.text.length <= text.length) continue;
      if (entry.text.replace(VOWELS, '') === consonants) offer(entry, QUALITY.twoTypos);
    }
  }

  // "wash" in "handwash"
  function findEndings({ text }, offer) {
    if (text.length < 4) return;
    const letters = letterBits(text);
    for (const entry of entries) {
      if ((letters & ~entry.letters) !== 0 || entry.text.length < text.length + 3) continue;
      if (entry.text.endsWith(text) && byText.has(entry.text.slice(0, -text.length)))
        offer(entry, QUALITY.ending);
    }
  }

  return {
    add,
    get: (text) => byText.get(text),
    withSound: (sound) => bySound.get(sound) ?? NONE,
    findSame,
    findLonger,
    findLongerBySound,
    findNearSounds,
    findTypos,
    findWithMoreVowels,
    findEndings,
  };
}
