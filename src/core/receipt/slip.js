// A slip is an array of rows, in no particular medium. The preview, the thermal printer, the PDF and
// WhatsApp each draw the same rows.

// Controls would reach a printer as commands, and direction marks would reorder an amount on screen.
const UNPRINTABLE = /[\u0000-\u001f\u007f-\u009f\u2028\u2029\u202a-\u202e\u2066-\u2069]/g;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060\ufe0e\ufe0f\ufeff]/g;

export const clean = (words) =>
  String(words).replace(UNPRINTABLE, ' ').replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();

// `style` is plain, strong or large. An indented row belongs to the row above it.
export const text = (words, { align = 'left', style = 'plain', indent = false } = {}) => ({
  kind: 'text',
  text: clean(words),
  align,
  style,
  indent,
});

export const centred = (words, style = 'plain') => text(words, { align: 'center', style });

export const heading = (words) => centred(words, 'large');

// The label wraps; the value stays whole on the right.
export const pair = (label, value, { style = 'plain', indent = false } = {}) => ({
  kind: 'pair',
  label: clean(label),
  value: clean(value),
  style,
  indent,
});

// The first column names each row, and the others hold figures.
export const table = (header, rows) => ({
  kind: 'table',
  header: header.map(clean),
  rows: rows.map((cells) => cells.map(clean)),
});

export const rule = () => ({ kind: 'rule' });

export const qr = (content, caption) => ({ kind: 'qr', content, caption: clean(caption) });

// `modules` has a 1 for each narrowest bar and a 0 for each narrowest gap.
export const bars = (modules, caption) => ({
  kind: 'bars',
  size: modules.length,
  runs: Array.from(modules.matchAll(/1+/g), (bar) => ({ x: bar.index, y: 0, length: bar[0].length })),
  caption: clean(caption),
});

// Takes what makeLogo() gives.
export const picture = ({ png, dots }) => ({ kind: 'picture', uri: `data:image/png;base64,${png}`, dots });

// A row for each line of what the owner typed.
export const linesOf = (words, toRow) => (words ?? '').split('\n').map((line) => line.trim() && toRow(line));

// Takes rows and lists of rows, and drops what a false condition left: slip(a, shown && b, list.map(c)).
export const slip = (...parts) => parts.flat(Infinity).filter(Boolean);

// For a medium with no room for columns.
export const tableAsPairs = ({ header, rows }) =>
  rows.flatMap(([name, ...figures]) => [
    text(`${header[0]} ${name}`),
    ...figures.map((figure, at) => pair(header[at + 1], figure, { indent: true })),
  ]);

// The same row with `change` applied to each piece of its text.
export function rewordRow(row, change) {
  if (row.kind === 'text') return { ...row, text: change(row.text) };
  if (row.kind === 'pair') return { ...row, label: change(row.label), value: change(row.value) };
  if ('caption' in row) return { ...row, caption: change(row.caption) };
  if (row.kind !== 'table') return row;
  return { ...row, header: row.header.map(change), rows: row.rows.map((cells) => cells.map(change)) };
}

export function wordsOf(row) {
  const words = [];
  rewordRow(row, (piece) => words.push(piece));
  return words;
}
