import { toByteArray } from 'base64-js';
import sum from 'lodash/sum.js';
import { qrGrid } from '../codeDrawing.js';
import { centred, rewordRow, tableAsPairs, wordsOf } from '../slip.js';
import { createBitmap, inkRun, runsIn, trimBitmap } from './bitmap.js';
import { CELL_DOTS, imagePen, insetFor, printerCanSpell, printerPen } from './pens.js';
import { wrap } from './wrap.js';

const QR_TARGET_DOTS = 232;
const QR_MIN_MODULE_DOTS = 4;
const QR_QUIET_MODULES = 4;
const BARS = { heightDots: 64, mostModuleDots: 3, gapDots: 6 };
const PICTURE_GAP_DOTS = 8;
const INDENT_DOTS = 2 * CELL_DOTS;
const DASH = { everyDots: 12, lengthDots: 8, gapDots: 10 };

// `drawsWhole` keeps our letters at their full size, where an inset would shrink them to the printer's line.
function penFor(texts, style, paper, drawsWhole = false) {
  const spelt = texts.every(printerCanSpell);
  const inset = !spelt && !drawsWhole && paper.insetWords && insetFor(texts, { style, ...paper });
  if (paper.asImage || !(spelt || inset)) return imagePen({ style, ...paper });
  const widePen = printerPen({ style, wide: true, inset });
  const fitsWide = style === 'large' && widePen.measure(texts.join(' ')) <= paper.paperDots;
  return fitsWide ? widePen : printerPen({ style, inset });
}

function textLines({ text, align, style, indent }, paper) {
  const isName = style === 'large' || (style === 'strong' && align === 'left');
  const pen = penFor([text], style, paper, isName);
  const left = indent ? INDENT_DOTS : 0;
  const spareDots = (line) => paper.paperDots - left - pen.measure(line);
  return wrap(text, (line) => spareDots(line) >= 0).map((line) =>
    pen.write([{ text: line, x: align === 'center' ? Math.floor(spareDots(line) / 2) : left }]),
  );
}

// The value shares the label's last line if there is room, and takes its own line if not.
function pairLines({ label, value, style, indent }, paper) {
  const pen = penFor([label, value], style, paper);
  const left = indent ? INDENT_DOTS : 0;
  const rightAligned = (text) => ({ text, x: paper.paperDots - pen.measure(text) });
  const labels = wrap(label, (line) => left + pen.measure(line) <= paper.paperDots);
  const values = wrap(value, (line) => pen.measure(line) <= paper.paperDots).map(rightAligned);
  const lines = labels.map((text) => [{ text, x: left }]);
  if (left + pen.measure(labels[labels.length - 1]) + CELL_DOTS <= values[0].x) {
    lines[lines.length - 1].push(values.shift());
  }
  return [...lines, ...values.map((piece) => [piece])].map(pen.write);
}

function tableLines(row, paper) {
  const rows = [row.header, ...row.rows].map((cells) => ({ cells, pen: penFor(cells, 'plain', paper) }));
  const widths = row.header.map((_, at) =>
    Math.max(...rows.map(({ cells, pen }) => Math.ceil(pen.measure(cells[at]) / CELL_DOTS))),
  );
  const spareCells = Math.floor(paper.paperDots / CELL_DOTS) - sum(widths);
  const gaps = Math.max(1, widths.length - 1);
  if (spareCells < gaps) return tableAsPairs(row).flatMap((part) => linesOf(part, paper));

  const edges = widths.map((_, at) => sum(widths.slice(0, at + 1)) + Math.floor((spareCells * at) / gaps));
  return rows.map(({ cells, pen }) =>
    pen.write(
      cells.map((text, at) => ({ text, x: at === 0 ? 0 : edges[at] * CELL_DOTS - pen.measure(text) })),
    ),
  );
}

function ruleLines(_, { paperDots, asImage }) {
  if (!asImage)
    return [printerPen({ style: 'plain' }).write([{ text: '-'.repeat(paperDots / CELL_DOTS), x: 0 }])];
  const bitmap = createBitmap(paperDots, 2);
  for (let x = 2; x < paperDots; x += DASH.everyDots)
    [0, 1].forEach((y) => inkRun(bitmap, x, y, DASH.lengthDots));
  return [{ kind: 'image', bitmap, gapAbove: DASH.gapDots, gapBelow: DASH.gapDots }];
}

// A centred picture of `runs` on a grid `size` wide, each square of which is `across` by `down` dots.
function gridImage({ size, rows, runs }, { across, down, gapDots }, { paperDots }) {
  const left = Math.floor((paperDots - size * across) / 2);
  const canvas = createBitmap(paperDots, rows * down);
  for (const { x, y, length } of runs) {
    for (let row = y * down; row < (y + 1) * down; row++)
      inkRun(canvas, left + x * across, row, length * across);
  }
  return { kind: 'image', bitmap: trimBitmap(canvas).bitmap, gapAbove: gapDots, gapBelow: gapDots };
}

// Codes are images, because most 58 mm printers lack the QR command, and they differ over Code 128.
function qrLines({ content, caption }, paper) {
  const { size, runs } = qrGrid(content);
  const side = Math.max(QR_MIN_MODULE_DOTS, Math.floor(QR_TARGET_DOTS / size));
  const square = { across: side, down: side, gapDots: QR_QUIET_MODULES * side };
  return [gridImage({ size, rows: size, runs }, square, paper), ...textLines(centred(caption), paper)];
}

// The paper's unprinted edges are the quiet zone.
function barsLines({ size, runs, caption }, paper) {
  const across = Math.min(BARS.mostModuleDots, Math.floor(paper.paperDots / size));
  const bar = { across, down: BARS.heightDots, gapDots: BARS.gapDots };
  return [gridImage({ size, rows: 1, runs }, bar, paper), ...textLines(centred(caption), paper)];
}

function pictureLines({ dots: { rowBytes, height, base64 } }, paper) {
  const runs = runsIn({ rowBytes, height, bits: toByteArray(base64) });
  const dot = { across: 1, down: 1, gapDots: PICTURE_GAP_DOTS };
  return [gridImage({ size: rowBytes * 8, rows: height, runs }, dot, paper)];
}

const LAYOUTS = {
  text: textLines,
  pair: pairLines,
  table: tableLines,
  rule: ruleLines,
  qr: qrLines,
  bars: barsLines,
  picture: pictureLines,
};

const linesOf = (row, paper) => LAYOUTS[row.kind](row, paper);

export const needsTypeface = (slip, { asImage }) => asImage || !slip.flatMap(wordsOf).every(printerCanSpell);

// Lines of text for the printer's own font, and images for all that it can't spell.
// Letters that our fonts lack too are left as "…" and listed in `missing`, so that the owner can be told.
export function layOutPaper(slip, { paperDots, asImage, insetWords, typeface }) {
  const missing = new Set();
  function withoutMissing(text) {
    if (printerCanSpell(text)) return text;
    const letters = Array.from(text.normalize('NFC'), (letter) => {
      if (typeface.has(letter)) return letter;
      missing.add(letter);
      return '…';
    });
    return letters.join('').replace(/…+/g, '…');
  }
  const paper = { paperDots, asImage, insetWords, typeface };
  const lines = slip.flatMap((row) => linesOf(rewordRow(row, withoutMissing), paper));
  return { lines, missing: [...missing] };
}
