import { toAsciiDigits } from '../money/parse.js';

// Joiners (U+200C and U+200D) stay, because they shape Hindi letters.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

// Most cells are tidy English already, and one test is quicker than three passes.
const MAYBE_UNTIDY = /[^ -~]| {2}|^ | $/;

export const tidy = (text) =>
  MAYBE_UNTIDY.test(text) ? text.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim() : text;

// Two names are the same whatever their case and spacing.
export const nameKey = (name) => tidy(name).normalize('NFC').toLowerCase();

const SIZE_WORDS = {
  gm: 'g',
  gms: 'g',
  gram: 'g',
  grams: 'g',
  kgs: 'kg',
  lt: 'l',
  ltr: 'l',
  litre: 'l',
  liter: 'l',
};
const SIZE_WORD = new RegExp(`(\\d) ?(${Object.keys(SIZE_WORDS).join('|')})\\b`, 'g');

// A name's words and numbers, with none of the marks between them. Those that change its meaning stay: 1.5, A+, 1/2.
export const looseWords = (name) =>
  toAsciiDigits(nameKey(name))
    .replace(/['’`\u200c\u200d]/g, '')
    .replace(SIZE_WORD, (_, digit, word) => digit + SIZE_WORDS[word])
    .match(/\d+(?:[./]\d+)*|[^\d\s\-–_.,:;/()[\]"]+/g) ?? [nameKey(name)];

// The same for "Parle G 100 gm" and "Parle-G 100g", but not for "Vim 1 5kg" and "Vim 15kg".
export const looseNameKey = (name) =>
  looseWords(name).reduce((key, word) => key + (/^\d/.test(word) && /\d$/.test(key) ? ' ' : '') + word, '');

// Only letters and digits count in a heading or a keyword. The nukta is written as often as it is left out.
export const wordKey = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9\u0900-\u093b\u093d-\u0963]/g, '');

// From { meaning: 'one spelling, another spelling' }, a function that gives a spelling's meaning.
export function keywords(spellingsByMeaning) {
  const meanings = new Map(
    Object.entries(spellingsByMeaning).flatMap(([meaning, spellings]) =>
      spellings.split(',').map((spelling) => [wordKey(spelling), meaning]),
    ),
  );
  return (text) => meanings.get(wordKey(text));
}
