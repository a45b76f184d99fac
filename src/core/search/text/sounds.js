// A word's sound is a spelling that its variants share: चीनी, chini and cheeni are all "Cini".
// Each rule runs once over many words joined by spaces, which is several times faster than word by word.

import { remembering } from './remember.js';

const pairUp = (letters, spellings) =>
  Object.fromEntries(spellings.split(' ').map((spelling, at) => [letters[at], spelling]));

const CONSONANTS = pairUp(
  'कखगघङचछजझञटठडढणतथदधनपफबभमयरलळवशषसह',
  'k k g g n ch ch j j n t t d d n t t d d n p f b b m y r l l v s s s h',
);
const VOWEL_SIGNS = pairUp('ािीुूृेैोौॉॅ्', 'a i i u u ri e e o o o e ');
const OTHERS = pairUp('अआइईउऊऋएऐओऔऑऍंः', 'a a i i u u ri e e o o o e n h');
const SYLLABLE = /([क-ह])\u093c?([\u093e-\u094d])?|[\u0900-\u097f]/g;
const BEFORE_FULL_SYLLABLE = /([^ \u094d][क-मर-ह])(?=[क-ह](?:[\u093e-\u094c]|[क-ह]\u094d))/g;

// A consonant with no vowel sign carries an "a", except at the end of a word or of its first part: नमकपारे.
const romanise = (words) =>
  words.replace(BEFORE_FULL_SYLLABLE, '$1\u094d').replace(SYLLABLE, (syllable, consonant, sign, at, text) => {
    if (!consonant) return OTHERS[syllable] ?? '';
    const isLast = (text[at + syllable.length] ?? ' ') === ' ';
    return (CONSONANTS[consonant] ?? '') + (sign ? (VOWEL_SIGNS[sign] ?? '') : isLast ? '' : 'a');
  });

const HINGLISH_RULES = [
  [/c+h+/g, 'C'],
  [/ph/g, 'f'],
  [/([bdgjkrstvw])h/g, '$1'],
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
  [/z/g, 'j'],
  [/w/g, 'v'],
  [/ee|y(?![aeiou])/g, 'i'],
  [/oo/g, 'u'],
  [/([a-zC])\1/g, '$1'],
  [/[ae]i/g, 'e'],
  [/[ao]u/g, 'o'],
  [/iy|y(?=[aeiou])\B/g, 'i'],
  [/n(?=[bp])/g, 'm'],
  // Hindi swallows this "a": अदरक is said "adrak".
  [/([aeiou]n?[^aeiou ])a(?=[^aeiou ][aeiou])/g, '$1'],
];

// English spelling, respelt as a Hindi speaker would write what they hear: "tide" is "taid" (टाइड).
const ENGLISH_RULES = [
  [/\bkn/g, 'n'],
  [/\bmc/g, 'mak'],
  [/\bwho/g, 'ho'],
  [/s[ct]le\b/g, 'sle'],
  [/([cgksvz]|sh)ed\b/g, '$1e'],
  [/augh(?!t)/g, 'af'],
  [/igh/g, 'I'],
  [/\b([^aeiou ])ie\b/g, '$1I'],
  [/ohn/g, 'on'],
  [/alm/g, 'am'],
  [/al(?=ls?\b|t)/g, 'ol'],
  [/[ts]ion/g, 'san'],
  [/tu(?=[rn][ae])/g, 'chu'],
  [/tch/g, 'ch'],
  [/sch/g, 'sh'],
  [/ther/g, 'der'],
  [/c(?=[eiy])/g, 's'],
  [/d?g(?=e\b|es\b|e[lnr]|i[cn]|y\b)/g, 'j'],
  [/qu/g, 'kv'],
  [/(\b|[^aeiou ])a(?=[^aeiou ]es?\b)/g, '$1E'],
  [/(\b|[^aeiou ])[iy](?=[^aeiou ]es?\b)/g, '$1I'],
  [/u(?=[^aeiou ]es?\b)/g, 'oo'],
  [/\b([^aeiou ]+)y\b/g, '$1I'],
  [/([^aeiouEI ])le(?=s?\b)/g, '$1al'],
  [/([aeiouEI][^aeiou ]+)e(?=s?\b)/g, '$1'],
  [/(\b|[^aeiou ])u(?=[^aeiou ](?:[^aeiou]|$))/g, '$1a'],
  [/([^aeiou ])[eio]r(?=s?\b)|([^aeiou ])[ei]r(?=[^aeiour ])/g, '$1$2ar'],
  [/ea|ie|ey\b/g, 'i'],
  [/oa|ow\b|aw(?![aeiou])|uo/g, 'o'],
  [/ew|ui|ue\b/g, 'u'],
  [/ow/g, 'au'],
  [/[EI]/g, 'e'],
  // The other way round: English keeps a last "a" that Hindi drops, as in हिमालय and मंत्र.
  [/(य|्र)(?= |$)/g, '$1ा'],
  // Hindi spells out the "y" in "cube", and has no letter of its own for the "a" in "wax" and "active".
  [/्य(?=[ुू])/g, ''],
  [/ै/g, 'ा'],
  [/(^| )[एऐ]/g, '$1अ'],
];

const LETTER_NAMES = pairUp(
  'abcdefghijklmnopqrstuvwxyz',
  'e bi si di i ef ji ech ai je ke el em en o pi kyu ar es ti yu vi dablyu eks vai jed',
);
const INITIALS = /^(?:[a-z]{1,3}|[b-df-hj-np-tv-z]{4})$/;

const apply = (rules, text) => rules.reduce((result, [from, to]) => result.replace(from, to), text);

/** The sound of each word, read as Hindi in either script. */
export const hindiSounds = (words) => apply(HINGLISH_RULES, romanise(words.join(' '))).split(' ');

/** Every way that each word may be said: as Hindi and as English. */
export function allSounds(words) {
  const asHindi = hindiSounds(words);
  const respelt = apply(ENGLISH_RULES, words.join(' '));
  const asEnglish = respelt === words.join(' ') ? asHindi : hindiSounds([respelt]);
  return words.map((word, at) => {
    const sounds = asEnglish[at] === asHindi[at] ? [asHindi[at]] : [asHindi[at], asEnglish[at]];
    // Nobody says the last letter of "Johnson's".
    if (word.length > 5 && word.endsWith('s')) sounds.push(asEnglish[at].replace(/s$/, ''));
    return sounds;
  });
}

export const toSpoken = remembering((text) => ({ text, sounds: allSounds([text])[0] }), 2000);

/**
 * How a word may start, if this half-typed Devanagari is its beginning. The vowel after the last letter is not known
 * yet, and it decides whether an earlier "a" is said: कोलग alone is "kolag", but it begins "kolget".
 */
export function openingSounds(text) {
  const goingOn = /[क-ह\u093c\u094d\u093e]$/.test(text)
    ? allSounds([text.replace(/[\u094d\u093e]?$/, 'ी')])[0]
    : [];
  const beforeLips = text.endsWith('ं') ? toSpoken(text.replace(/ं$/, 'म')).sounds : [];
  const sounds = [...toSpoken(text).sounds, ...beforeLips, ...goingOn.map((sound) => sound.slice(0, -1))];
  // A typed "ा" is dropped only where Latin spelling may hide it, after the first syllable.
  return [...new Set(sounds)].filter((sound) => sound && (!text.endsWith('ा') || /[aeiou]/.test(sound)));
}

/** The sound of a short word said letter by letter, as "MDH" is एमडीएच, or null. */
export const soundOfInitials = (word) =>
  INITIALS.test(word) ? hindiSounds([word.replace(/./g, (letter) => LETTER_NAMES[letter])])[0] : null;
