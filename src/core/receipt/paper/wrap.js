// A conjunct with its vowel signs, or any other letter with its marks: never split between lines.
const SYLLABLES =
  /(?:[\u0915-\u0939\u0958-\u095f]\u093c?\u094d[\u200c\u200d]?){0,4}.[\u0300-\u036f\u0900-\u0903\u093a-\u093c\u093e-\u094f\u0951-\u0957\u0962\u0963]{0,6}/gu;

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
