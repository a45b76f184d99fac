import { toAsciiDigits } from '../../money/parse.js';

const NEEDS_FOLDING = /[^ -&(-~]/;
const FRACTIONS = { '½': ' 1/2 ', '¼': ' 1/4 ', '¾': ' 3/4 ' };
// Accents, apostrophes and joiners. The nukta goes too, except in ड़ and ढ़, where it tells गुड़ from गुड.
const UNSPOKEN = /([डढ]\u093c)|[\u0300-\u036f\u093c\u200b-\u200d'’`]/g;
// `\p{L}` would cut a word at each vowel sign, so any other script is matched by range.
const TOKEN = /[a-z]+|\d+(?:\.\d+)?|[\u0370-\u0963\u0971-\u1fff]+|[(&,/₹+;।\n]| - /g;

/** One spelling for text that reads the same: lower case, ASCII digits, one encoding of each letter. */
export function fold(text) {
  const lower = text.toLowerCase();
  if (!NEEDS_FOLDING.test(lower)) return lower;
  return toAsciiDigits(lower)
    .normalize('NFD')
    .replace(UNSPOKEN, '$1')
    .replace(/ँ/g, 'ं')
    .replace(/[½¼¾]/g, (fraction) => FRACTIONS[fraction]);
}

/** Words, numbers and the marks that part them. */
export function tokenise(text) {
  let folded = fold(text);
  // ".5 kg" must not become 5 kg, nor "1,000 g" 1 and 000 g.
  if (folded.includes('.')) folded = folded.replace(/(^|\s)\.(?=\d)/g, (_, space) => `${space}0.`);
  if (folded.includes(',000')) folded = folded.replace(/(\d),000/g, (_, digit) => `${digit}000`);
  return folded.match(TOKEN) ?? [];
}

export const isDigits = (token) => token >= '0' && token < ':';

export const isDevanagari = (token) => token >= '\u0900' && token < '\u0980';

export const isMark = (token) => token < '0' || token === ';' || token === '।' || token === '₹';

export const wordSet = (words) => new Set(fold(words).trim().split(/\s+/));

/** Turns `[[value, 'its words'], …]` into a map from each word to its value. */
export const wordMap = (pairs) =>
  new Map(pairs.flatMap(([value, words]) => [...wordSet(words)].map((word) => [word, value])));
