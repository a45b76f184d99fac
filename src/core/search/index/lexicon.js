import { hasAtMostBits, letterBits, soundDistance, typoDistance } from '../text/distance.js';
import { openingSounds } from '../text/sounds.js';
import { isDevanagari } from '../text/tokens.js';
import { QUALITY } from './quality.js';

const VOWEL_BITS = letterBits('aeiouh');
const ALIKE_AT_START = ['aeiou', 'jg', 'kC', 'sC', 'vb', 'fp'];
const NONE = [];
// मोमबत्तियां, अंडों, बोतलें, दीये, एग्स
const HINDI_PLURAL = /(?:ियां|ियों|ों|ें|े|्स|iyaa?n|iyon)$/;
const HINDI_SINGULARS = ['', 'ी', 'ा', 'i'];
// Writers and recognisers often leave this dot out: गोद for गोंद.
const NASAL = 'ं';
const VOWELS = /[aeiou]/g;

const consonantBits = (sound) => letterBits(sound) & ~VOWEL_BITS;
const mostTypos = (length) => (length < 4 ? 0 : length < 8 ? 1 : 2);
// The greatest `soundDistance` allowed, by the length of the sound. It is wider between scripts than within one.
const mostAcrossScripts = (length) => [0, 0, 0, 3, 5, 7, 9, 11][length] ?? 13;
const mostInOneScript = (length) => [0, 0, 0, 0, 0, 3, 5, 7][length] ?? 9;

function file(shelves, key, entry) {
  const shelf = shelves.get(key);
  if (!shelf) shelves.set(key, [entry]);
  else if (shelf[shelf.length - 1] !== entry) shelf.push(entry);
}

function singularsAndPlurals(text) {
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
  const byTextWithoutNasal = new Map();
  const byFirstLetter = new Map();
  const byFirstLetters = new Map();
  const byLastLetters = new Map();
  const byFirstSound = new Map();

  function add(entry) {
    entry.letters = letterBits(entry.text);
    entry.isHindi = isDevanagari(entry.text);
    entries.push(entry);
    byText.set(entry.text, entry);
    if (entry.isHindi && entry.text.includes(NASAL))
      file(byTextWithoutNasal, entry.text.replaceAll(NASAL, ''), entry);
    file(byFirstLetter, entry.text[0], entry);
    file(byFirstLetters, entry.text.slice(0, 2), entry);
    if (entry.text.length > 6) file(byLastLetters, entry.text.slice(-2), entry);
    for (const sound of entry.sounds) {
      file(bySound, sound, entry);
      file(byFirstSound, sound[0], entry);
    }
  }

  function findSame({ text, sounds }, offer) {
    for (const form of [text, ...singularsAndPlurals(text)]) {
      if (byText.has(form)) offer(byText.get(form), form === text ? QUALITY.exact : QUALITY.plural);
    }
    for (const entry of byTextWithoutNasal.get(text) ?? NONE) offer(entry, QUALITY.sameSound);
    for (const sound of sounds) {
      for (const entry of bySound.get(sound) ?? NONE) {
        if (isDevanagari(text) || entry.isHindi) offer(entry, QUALITY.otherScript);
        else if (text.length > 2) offer(entry, QUALITY.sameSound);
      }
    }
  }

  function findLonger({ text }, offer) {
    const letters = letterBits(text);
    const shelf = text.length > 1 ? byFirstLetters.get(text.slice(0, 2)) : byFirstLetter.get(text);
    for (const entry of shelf ?? NONE) {
      if ((letters & ~entry.letters) === 0 && entry.text.startsWith(text)) offer(entry, QUALITY.prefix);
    }
  }

  // Half-typed Latin, against Devanagari words, or against all with `inAnyScript`.
  function findLongerBySound({ sounds: [sound] }, offer, inAnyScript) {
    for (const entry of (sound && byFirstSound.get(sound[0])) || NONE) {
      if (!inAnyScript && !entry.isHindi) continue;
      if (entry.sounds[0].startsWith(sound) || entry.sounds[1]?.startsWith(sound))
        offer(entry, QUALITY.soundPrefix);
    }
  }

  // Half-typed Devanagari, against words in any script. English spelling is a loose guide to vowels, so they may differ.
  function findOpenings(text, offer) {
    for (const sound of openingSounds(text)) {
      const most = mostAcrossScripts(sound.length);
      const consonants = consonantBits(sound);
      for (const entry of byFirstSound.get(sound[0]) ?? NONE) {
        const entryConsonants = (entry.consonants ??= entry.sounds.map(consonantBits));
        for (let at = 0; at < entryConsonants.length; at++) {
          if ((consonants & ~entryConsonants[at]) !== 0) continue;
          if (entry.sounds[at].startsWith(sound))
            offer(entry, sound.length > 3 ? QUALITY.longSoundPrefix : QUALITY.soundPrefix);
          else if (most > 0 && soundDistance(sound, entry.sounds[at], most, true) <= most)
            offer(entry, QUALITY.nearSoundPrefix);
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
      // Each typo can bring in one letter that the word lacks. `missing &= missing - 1` forgives one such letter.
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
    for (const entry of byLastLetters.get(text.slice(-2)) ?? NONE) {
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
    findOpenings,
    findNearSounds,
    findTypos,
    findWithMoreVowels,
    findEndings,
  };
}
