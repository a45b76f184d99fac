// A pen measures text in dots and turns pieces of it, [{ text, x }], into one line of paper.
import sumBy from 'lodash/sumBy.js';
import { createBitmap, inkRun, trimBitmap } from './bitmap.js';

// The printer's own font has cells 12 dots wide and 24 tall.
export const CELL_DOTS = 12;
const CELL_HEIGHT = 24;

// No code page has Devanagari or ₹, and printers agree on nothing beyond ASCII. A sign with a plain twin, such as
// the apostrophe of a phone's keyboard, is no reason to send a whole line as a picture.
const PLAIN_TWINS = {
  '₹': 'Rs.',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
  '−': '-',
  '·': '-',
  '×': 'x',
};
const SIGNS = Object.keys(PLAIN_TWINS).join('');
const ANY_SIGN = new RegExp(`[${SIGNS}]`, 'g');
const SPELLABLE = new RegExp(`^[ -~${SIGNS}]*$`);

const inAscii = (text) => text.replace(ANY_SIGN, (sign) => PLAIN_TWINS[sign]);

export const printerCanSpell = (text) => SPELLABLE.test(text);

const boldDotsOf = (style) => (style === 'plain' ? 0 : 1);

function inkGlyphs(canvas, glyphs, { left, baseline, style }) {
  const boldDots = boldDotsOf(style);
  for (const glyph of glyphs) {
    for (const { x, y, length } of glyph.runs) {
      inkRun(canvas, left + glyph.x + x, baseline + glyph.y + y, length + boldDots);
    }
  }
}

// Neighbouring words that the printer can spell, or can't, as [{ text, drawn }]. A run keeps the space after it.
function runsOf(text) {
  const runs = [];
  for (const word of text.match(/\S+ ?/g) ?? []) {
    const drawn = !printerCanSpell(word);
    if (runs[runs.length - 1]?.drawn === drawn) runs[runs.length - 1].text += word;
    else runs.push({ text: word, drawn });
  }
  return runs;
}

// The largest first. Only words with marks both above and below need the smallest.
const INSET_SIZES = { plain: [23, 22, 21, 20], strong: [23, 22, 21, 20], large: [27, 26, 24, 22] };
const CELL_BASELINE = 19;

// How to draw the words of `texts` that the printer can't spell within the height of its own letters, if they fit.
export function insetFor(texts, { style, typeface }) {
  const words = texts.flatMap(runsOf).filter(({ drawn }) => drawn);
  for (const size of INSET_SIZES[style]) {
    let [above, below] = [0, 0];
    for (const { runs, y } of words.flatMap(({ text }) => typeface.draw(text, size))) {
      if (runs.length === 0) continue;
      above = Math.max(above, -y - runs[0].y);
      below = Math.max(below, y + runs[runs.length - 1].y + 1);
    }
    if (above + below > CELL_HEIGHT) continue;
    return { typeface, size, baseline: Math.max(above, Math.min(CELL_BASELINE, CELL_HEIGHT - below)) };
  }
  return null;
}

// The printer's own letters. With an `inset`, other words stand among them as small pictures of whole cells,
// which takes a quarter of the bytes of a picture of the line. They need ESC *, which some printers garble.
export function printerPen({ style, wide = false, inset }) {
  const cellDots = wide ? 2 * CELL_DOTS : CELL_DOTS;
  const split = (text) => (inset ? runsOf(text) : [{ text }]);
  const cellsOf = ({ text, drawn }) =>
    drawn
      ? Math.max(1, Math.ceil((inset.typeface.measure(text, inset.size) + boldDotsOf(style)) / cellDots))
      : inAscii(text).length;

  function pictureOf(run) {
    const canvas = createBitmap(cellsOf(run) * cellDots, CELL_HEIGHT);
    inkGlyphs(canvas, inset.typeface.draw(run.text, inset.size), {
      left: 0,
      baseline: inset.baseline,
      style,
    });
    return { ...canvas, widthDots: cellsOf(run) * cellDots };
  }

  function write(pieces) {
    const parts = [];
    let column = 0;
    for (const { text, x } of pieces) {
      const gap = Math.max(0, Math.floor(x / cellDots) - column);
      const runs = split(text);
      parts.push(' '.repeat(gap), ...runs.map((run) => (run.drawn ? pictureOf(run) : inAscii(run.text))));
      column += gap + sumBy(runs, cellsOf);
    }
    return { kind: 'text', parts, bold: style !== 'plain', tall: style === 'large', wide };
  }

  return { measure: (text) => sumBy(split(text), cellsOf) * cellDots, write };
}

const SIZE_DOTS = { plain: 25, strong: 25, large: 36 };
// In ems: the usual reach of a line from its baseline, and the farthest that stacked marks go.
// The printer's own letters start at the very top of their line, so ours leave room under them.
const LINE = { above: 0.88, below: 0.4 };
const REACH = { above: 1.4, below: 1 };
const MIN_GAP_DOTS = 2;

// A picture of the whole line.
export function imagePen({ style, typeface, paperDots }) {
  const size = SIZE_DOTS[style];
  const toDots = (ems) => Math.round(ems * size);
  const baseline = toDots(REACH.above);

  function write(pieces) {
    const canvas = createBitmap(paperDots, baseline + toDots(REACH.below));
    for (const { text, x } of pieces)
      inkGlyphs(canvas, typeface.draw(text, size), { left: x, baseline, style });
    const { top, bitmap } = trimBitmap(canvas);
    return {
      kind: 'image',
      bitmap,
      gapAbove: Math.max(MIN_GAP_DOTS, top - baseline + toDots(LINE.above)),
      gapBelow: Math.max(MIN_GAP_DOTS, baseline + toDots(LINE.below) - top - bitmap.height),
    };
  }

  return { measure: (text) => typeface.measure(text, size) + boldDotsOf(style), write };
}
