import { joinBytes } from '../../joinBytes.js';
import { stackImages } from '../paper/bitmap.js';
import { layOutPaper } from '../paper/layOutPaper.js';
import { LF, OPEN_DRAWER, PARTIAL_CUT, RESET, STRIPE_DOTS, feedDots, textMode } from './commands.js';
import { rasterParts, stripeOf, stripeParts } from './encodeImage.js';

// The tear bar and the cutter lie this far past the print head.
const TEAR_OFF_DOTS = 112;
const CUT_OFF_DOTS = 160;

// Some 80 mm printers have a head of 42 columns, not 48.
export const paperDotsFor = ({ paperWidth, narrowHead }) =>
  paperWidth === 58 ? 384 : narrowHead ? 504 : 576;

// Stripes have a fixed height, so lines sent one by one would be unevenly spaced.
function withNeighboursStacked(lines) {
  const groups = [];
  lines.forEach((line, at) => {
    if (line.kind === 'image' && lines[at - 1]?.kind === 'image') groups[groups.length - 1].push(line);
    else groups.push([line]);
  });
  return groups.map((group) => (group.length > 1 ? stackImages(group) : group[0]));
}

const asciiOf = (text) => Array.from(text, (letter) => letter.charCodeAt(0));

function lineParts(lines, { olderImages }) {
  const parts = [];
  let mode = textMode({});
  const setMode = (next) => {
    if (String(next) !== String(mode)) parts.push((mode = next));
  };
  const feed = (dots) => dots > 0 && parts.push(feedDots(dots));

  for (const line of olderImages ? withNeighboursStacked(lines) : lines) {
    if (line.kind === 'text') {
      setMode(textMode(line));
      parts.push(
        ...line.parts.flatMap((part) => (typeof part === 'string' ? [asciiOf(part)] : stripeOf(part))),
        [LF],
      );
      continue;
    }
    const { bitmap, gapAbove, gapBelow } = line;
    // The last stripe is padded with blank rows, which count towards the gap.
    const paddingDots = olderImages ? (STRIPE_DOTS - (bitmap.height % STRIPE_DOTS)) % STRIPE_DOTS : 0;
    setMode(textMode({}));
    feed(gapAbove);
    parts.push(...(olderImages ? stripeParts(bitmap) : rasterParts(bitmap)));
    feed(gapBelow - paddingDots);
  }
  return parts;
}

// `typeface` may be left out when needsTypeface() says so.
export function encodeSlip(slip, options) {
  const { cut = false, openDrawer = false, copies = 1 } = options;
  const { lines, missing } = layOutPaper(slip, { ...options, paperDots: paperDotsFor(options) });
  const ending = cut ? [feedDots(CUT_OFF_DOTS), PARTIAL_CUT] : [feedDots(TEAR_OFF_DOTS)];
  const copy = joinBytes([RESET, ...lineParts(lines, options), ...ending]);
  const drawer = openDrawer ? [RESET, OPEN_DRAWER] : [];
  return { bytes: joinBytes([...drawer, ...Array(copies).fill(copy)]), missing };
}
