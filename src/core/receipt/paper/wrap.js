// A conjunct with its vowel signs, or any other letter with its marks: never split between lines.
// In the first class are the signs that join consonants. Tamil's joins none.
const SYLLABLES =
  /(?:\p{L}\p{M}?[\u094d\u09cd\u0a4d\u0acd\u0b4d\u0c4d\u0ccd\u0d4d][\u200c\u200d]?){0,4}.[\p{M}\u200c\u200d]{0,6}/gu;

function fill(pieces, joiner, fits) {
  const lines = [];
  for (const piece of pieces) {
    const last = lines.length - 1;
    if (last >= 0 && fits(lines[last] + joiner + piece)) lines[last] += joiner + piece;
    else lines.push(piece);
  }
  return lines;
}

// Breaks at spaces, and inside a word only when the word is wider than the paper.
export function wrap(text, fits) {
  if (fits(text)) return [text];
  const words = text
    .split(' ')
    .flatMap((word) => (fits(word) ? [word] : fill(word.match(SYLLABLES), '', fits)));
  return fill(words, ' ', fits);
}
