import { forEachDot } from '../paper/bitmap.js';
import {
  DEFAULT_LINE_SPACING,
  DLE,
  LF,
  MAX_BAND_BYTES,
  STRIPE_DOTS,
  lineSpacing,
  rasterHeader,
  stripeHeader,
} from './commands.js';

// A band prints only once it has all come, so short ones keep the paper moving.
const MAX_BAND_ROWS = 48;
const REAL_TIME_CODES = [0x04, 0x05, 0x14];

// Printers obey real-time commands even inside an image, and one of them opens the drawer.
// One more dot beside the first makes those bytes a picture again.
function defused(dots) {
  for (let at = dots.indexOf(DLE); at >= 0; at = dots.indexOf(DLE, at + 1)) {
    if (REAL_TIME_CODES.includes(dots[at + 1])) dots[at] |= DLE >> 1;
  }
  return dots;
}

// GS v 0
export function rasterParts({ rowBytes, height, bits }) {
  const parts = [];
  const bandRows = Math.min(MAX_BAND_ROWS, Math.floor(MAX_BAND_BYTES / rowBytes));
  for (let top = 0; top < height; top += bandRows) {
    const rows = Math.min(bandRows, height - top);
    parts.push(rasterHeader(rowBytes, rows), defused(bits.slice(top * rowBytes, (top + rows) * rowBytes)));
  }
  return parts;
}

// ESC *: a picture 24 dots tall, sent column by column. It joins the line being built, as a letter does.
export function stripeOf(bitmap) {
  const { rowBytes, widthDots = rowBytes * 8 } = bitmap;
  const columns = new Uint8Array(rowBytes * STRIPE_DOTS);
  forEachDot(bitmap, (x, y) => (columns[x * 3 + (y >> 3)] |= 0x80 >> (y & 7)));
  return [stripeHeader(widthDots), defused(columns.subarray(0, widthDots * 3))];
}

// A whole image in stripes, for older printers.
export function stripeParts({ rowBytes, height, bits }) {
  const parts = [lineSpacing(STRIPE_DOTS)];
  for (let top = 0; top < height; top += STRIPE_DOTS) {
    parts.push(
      ...stripeOf({ rowBytes, bits: bits.subarray(top * rowBytes, (top + STRIPE_DOTS) * rowBytes) }),
      [LF],
    );
  }
  return [...parts, DEFAULT_LINE_SPACING];
}
