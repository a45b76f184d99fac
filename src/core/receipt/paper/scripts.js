// Unicode gives each of these a block of 128 letters, in this order. Devanagari's font also has Latin and ₹.
export const SCRIPTS = [
  'devanagari',
  'bengali',
  'gurmukhi',
  'gujarati',
  'oriya',
  'tamil',
  'telugu',
  'kannada',
  'malayalam',
];
export const [BASE_SCRIPT] = SCRIPTS;

const FIRST_LETTER = 0x900;
const BLOCK_LETTERS = 0x80;

export const scriptOf = (letter) =>
  SCRIPTS[Math.floor((letter.charCodeAt(0) - FIRST_LETTER) / BLOCK_LETTERS)] ?? BASE_SCRIPT;

// As a character class, which a regular expression and SQLite's GLOB read alike.
export function lettersOf(script) {
  const first = FIRST_LETTER + SCRIPTS.indexOf(script) * BLOCK_LETTERS;
  return `[${String.fromCharCode(first)}-${String.fromCharCode(first + BLOCK_LETTERS - 1)}]`;
}

export const OTHER_LETTERS = '[\u0980-\u0d7f]';
const OTHERS = new RegExp(OTHER_LETTERS, 'g');

// The scripts of `text` that need a font of their own.
export const otherScriptsIn = (text) => [...new Set((text.match(OTHERS) ?? []).map(scriptOf))];
