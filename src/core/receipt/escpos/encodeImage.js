import { isInked } from '../paper/bitmap.js';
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
  const bandRows = Math.min(255, Math.floor(MAX_BAND_BYTES / rowBytes));
  for (let top = 0; top < height; top += bandRows) {
    const rows = Math.min(bandRows, height - top);
    parts.push(rasterHeader(rowBytes, rows), defused(bits.slice(top * rowBytes, (top + rows) * rowBytes)));
  }
  return parts;
}

// ESC *, for older printers: stripes 24 dots tall, sent column by column.
export function stripeParts(bitmap) {
  const widthDots = bitmap.rowBytes * 8;
  const parts = [lineSpacing(STRIPE_DOTS)];
  for (let top = 0; top < bitmap.height; top += STRIPE_DOTS) {
    const columns = new Uint8Array((widthDots * STRIPE_DOTS) / 8);
    for (let x = 0; x < widthDots; x++) {
      for (let y = 0; y < STRIPE_DOTS; y++) {
        if (isInked(bitmap, x, top + y)) columns[x * 3 + (y >> 3)] |= 0x80 >> (y & 7);
      }
    }
    parts.push(stripeHeader(widthDots), defused(columns), [LF]);
  }
  return [...parts, DEFAULT_LINE_SPACING];
}
