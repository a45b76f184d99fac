import { toAsciiDigits } from '../money/parse.js';

// Joiners (U+200C and U+200D) stay, because they shape Hindi letters.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

// Most cells are tidy English already, and one test is quicker than three passes.
const MAYBE_UNTIDY = /[^ -~]| {2}|^ | $/;

export const tidy = (text) =>
  MAYBE_UNTIDY.test(text) ? text.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim() : text;

// Two names are the same whatever their case and spacing.
export const nameKey = (name) => tidy(name).normalize('NFC').toLowerCase();

const SIZE_WORDS = new Map(
  [
    ['g gm gms gr grm gram grams ग्राम', 'g', 1],
    ['kg kgs kilo किलो किग्रा', 'g', 1000],
    ['ml मिली', 'ml', 1],
    ['l lt ltr ltrs litre litres liter liters लीटर', 'ml', 1000],
    ['pc pcs piece pieces nos', 'pcs', 1],
  ].flatMap(([words, unit, factor]) => words.split(' ').map((word) => [word, { unit, factor }])),
);
const SIZE = new RegExp(
  `([\\d./]*\\d) ?(${[...SIZE_WORDS.keys()].join('|')})(?![a-wyz\\u0900-\\u0963])`,
  'g',
);

const WORD_FOR = { '&': ' and ', '₹': ' rs ', '*': ' x ', '×': ' x ' };

// 0.5 Ltr is 500ml.
function plainSize(written, number, word) {
  const { unit, factor } = SIZE_WORDS.get(word);
  const [, mark, digits] = /^([./]?)(\d+(?:\.\d{1,3})?)$/.exec(number) ?? [];
  return digits ? `${mark}${Math.round(digits * factor * 1000) / 1000}${unit}` : `${number} ${factor}${unit}`;
}

// A name's words and numbers, with none of the marks between them. Those that change its meaning stay: 1.5, A+, 1/2.
export const looseWords = (name) =>
  toAsciiDigits(nameKey(name))
    .replace(/['’`\u093c\u200c\u200d]/g, '')
    .replace(/[&₹*×]/g, (mark) => WORD_FOR[mark])
    .replace(/(^|\s)\.(?=\d)/g, ' 0.')
    .replace(SIZE, plainSize)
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
