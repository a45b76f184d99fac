// The few ESC/POS commands that cheap printers all know.

export const LF = 0x0a;
export const DLE = 0x10;
export const ESC = 0x1b;
export const FS = 0x1c;
export const GS = 0x1d;

const code = (letter) => letter.charCodeAt(0);
const lowHigh = (number) => [number & 0xff, number >> 8];

// FS . leaves the Chinese mode that many printers start in.
export const RESET = [ESC, code('@'), FS, code('.')];
export const DEFAULT_LINE_SPACING = [ESC, code('2')];
export const PARTIAL_CUT = [GS, code('V'), 1];
export const OPEN_DRAWER = [ESC, code('p'), 0, 25, 250];
export const ASK_PAPER_STATUS = [DLE, 0x04, 4];

export const lineSpacing = (dots) => [ESC, code('3'), dots];
export const feedDots = (dots) => [ESC, code('J'), dots];
export const textMode = ({ bold, tall, wide }) => [
  ESC,
  code('!'),
  (bold && 0x08) | (tall && 0x10) | (wide && 0x20),
];
export const rasterHeader = (rowBytes, height) => [
  GS,
  code('v'),
  code('0'),
  0,
  ...lowHigh(rowBytes),
  ...lowHigh(height),
];
export const stripeHeader = (widthDots) => [ESC, code('*'), 33, ...lowHigh(widthDots)];

export const STRIPE_DOTS = 24;

// No image command carries more, so that it fits a small buffer and so many zeros always finish it.
export const MAX_BAND_BYTES = 1728;

// A printer that lost a job in mid-image would eat the next one as dots. It ignores zeros otherwise.
export const finishBrokenJob = () => new Uint8Array(MAX_BAND_BYTES + rasterHeader(0, 0).length);

// Room to tear between what a broken job left and the next slip, which may be another customer's.
export const GAP_AFTER_BROKEN_JOB = [...RESET, ...feedDots(96)];

// A status byte has bits 1 and 4 set and bits 0 and 7 clear. Flow-control bytes do not.
export const isStatus = (byte) => (byte & 0x93) === 0x12;
export const saysPaperIsOut = (status) => (status & 0x60) !== 0;
