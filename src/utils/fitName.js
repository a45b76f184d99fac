const UNITS = [
  'kgs?|gms?|grams?|g|mg|ml|ltrs?|litres?|liters?|l|pcs?|cm|mm|m|w',
  'किलो|ग्राम|लीटर|मिली|नग',
].join('|');
const NUMBER = '[\\d०-९]+(?:\\.\\d+)?';
const LAST_SIZE = new RegExp(`^(.*[\\s(,-])(${NUMBER} ?(?:${UNITS})(?: ?x ?\\d+)?)([\\s),.].*)?$`, 'i');
const LAST_MULTIPACK = new RegExp(`^(.*[\\s(,-])(\\d+ ?x ?${NUMBER} ?(?:${UNITS}))([\\s),.].*)?$`, 'i');

// Cut between words, so that no Devanagari letter loses its marks.
function shorten(text, most) {
  if (text.trimEnd().length <= most) return text;
  const end = text.lastIndexOf(' ', most);
  return `${text.slice(0, end < 0 ? most : end).replace(/[\s,(&/-]+$/, '')}… `;
}

// A name as [before, size, after], in about `most` characters. The pack size is what tells two products apart,
// so it is never the part that is left out.
export function fitName(name, most) {
  const [, before = name, size = '', after = ''] = LAST_MULTIPACK.exec(name) ?? LAST_SIZE.exec(name) ?? [];
  if (name.length <= most) return [before, size, after];
  const start = shorten(before, most - size.length);
  return [start, size, shorten(after, Math.max(0, most - size.length - start.length)).trimEnd()];
}
