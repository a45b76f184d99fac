// A pen measures text in dots and turns pieces of it, [{ text, x }], into one line of paper.
import { createBitmap, inkRun, trimBitmap } from './bitmap.js';

// The printer's own font has cells 12 dots wide.
export const CELL_DOTS = 12;

const withRs = (text) => text.replace(/₹/g, 'Rs.');

// No code page has Devanagari or ₹, and printers agree on nothing beyond ASCII.
export const printerCanSpell = (text) => /^[ -~₹]*$/.test(text);

export function printerPen({ style, wide = false }) {
  const cellDots = wide ? 2 * CELL_DOTS : CELL_DOTS;
  return {
    measure: (text) => withRs(text).length * cellDots,
    write: (pieces) => ({
      kind: 'text',
      text: pieces.reduce((line, { text, x }) => line.padEnd(Math.floor(x / cellDots)) + withRs(text), ''),
      bold: style !== 'plain',
      tall: style === 'large',
      wide,
    }),
  };
}

const SIZE_DOTS = { plain: 25, strong: 25, large: 36 };
// In ems: the usual reach of a line from its baseline, and the farthest that stacked marks go.
const LINE = { above: 0.98, below: 0.28 };
const REACH = { above: 1.4, below: 0.8 };
const MIN_GAP_DOTS = 2;

export function imagePen({ style, typeface, paperDots }) {
  const size = SIZE_DOTS[style];
  const boldDots = style === 'plain' ? 0 : 1;
  const toDots = (ems) => Math.round(ems * size);
  const baseline = toDots(REACH.above);

  function write(pieces) {
    const canvas = createBitmap(paperDots, baseline + toDots(REACH.below));
    for (const piece of pieces) {
      for (const glyph of typeface.draw(piece.text, size)) {
        for (const { x, y, length } of glyph.runs) {
          inkRun(canvas, piece.x + glyph.x + x, baseline + glyph.y + y, length + boldDots);
        }
      }
    }
    const { top, bitmap } = trimBitmap(canvas);
    return {
      kind: 'image',
      bitmap,
      gapAbove: Math.max(MIN_GAP_DOTS, top - baseline + toDots(LINE.above)),
      gapBelow: Math.max(MIN_GAP_DOTS, baseline + toDots(LINE.below) - top - bitmap.height),
    };
  }

  return { measure: (text) => typeface.measure(text, size) + boldDots, write };
}
