import { fromByteArray, toByteArray } from 'base64-js';
import UPNG from 'upng-js';
import { InputError } from '../InputError.js';
import { createBitmap, inkRun } from './paper/bitmap.js';

// The picker shrinks a picture to this before we read it.
export const LOGO_PIXELS = 480;

// 36 by 18 mm on A4, and 32 by 14 mm on a roll, where every row of dots delays the bill.
const ON_PAGE = { width: 360, height: 180 };
const ON_ROLL = { width: 256, height: 112 };
// Tones beyond these are paper and solid ink, so that a photographed logo gets no specks.
const WHITE = 232;
const BLACK = 72;

const toneAt = ({ rgba }, at) => 0.299 * rgba[at * 4] + 0.587 * rgba[at * 4 + 1] + 0.114 * rgba[at * 4 + 2];

function readOnWhite(pngBase64) {
  const png = UPNG.decode(toByteArray(pngBase64).buffer);
  const rgba = new Uint8Array(UPNG.toRGBA8(png)[0]);
  for (let at = 0; at < rgba.length; at += 4) {
    const opacity = rgba[at + 3] / 255;
    for (let part = at; part < at + 3; part++) rgba[part] = 255 - (255 - rgba[part]) * opacity;
  }
  return { width: png.width, height: png.height, rgba };
}

function inkedBox(image) {
  let [left, top, right, bottom] = [image.width, image.height, 0, 0];
  for (let y = 0; y < image.height; y++) {
    for (let x = 0; x < image.width; x++) {
      if (toneAt(image, y * image.width + x) >= WHITE) continue;
      left = Math.min(left, x);
      top = Math.min(top, y);
      right = Math.max(right, x + 1);
      bottom = y + 1;
    }
  }
  if (right === 0) throw new InputError('printing.logo.blank');
  return { left, top, width: right - left, height: bottom - top };
}

// Each new pixel is the mean of those that it covers.
function fitted(image, box, most) {
  const step = Math.max(1, box.width / most.width, box.height / most.height);
  const [width, height] = [box.width, box.height].map((side) => Math.max(1, Math.round(side / step)));
  const columnOf = (x) => box.left + Math.floor((x * box.width) / width);
  const rowOf = (y) => box.top + Math.floor((y * box.height) / height);
  const rgba = new Uint8Array(width * height * 4).fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const [left, right, top, bottom] = [columnOf(x), columnOf(x + 1), rowOf(y), rowOf(y + 1)];
      for (let part = 0; part < 3; part++) {
        let sum = 0;
        for (let row = top; row < bottom; row++) {
          for (let column = left; column < right; column++)
            sum += image.rgba[(row * image.width + column) * 4 + part];
        }
        rgba[(y * width + x) * 4 + part] = Math.round(sum / ((right - left) * (bottom - top)));
      }
    }
  }
  return { width, height, rgba };
}

// Atkinson's dither passes on only six eighths of the error, which keeps edges crisp where hot dots spread.
const NEIGHBOURS = [
  [1, 0],
  [2, 0],
  [-1, 1],
  [0, 1],
  [1, 1],
  [0, 2],
];

function dithered(image) {
  const { width, height } = image;
  const bitmap = createBitmap(width, height);
  const errors = new Float32Array(width * (height + 2));
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const at = y * width + x;
      const dark = Math.min(1, Math.max(0, (WHITE - toneAt(image, at)) / (WHITE - BLACK))) + errors[at];
      const inked = dark >= 0.5;
      if (inked) inkRun(bitmap, x, y, 1);
      for (const [right, down] of NEIGHBOURS) {
        if (x + right >= 0 && x + right < width) errors[at + down * width + right] += (dark - inked) / 8;
      }
    }
  }
  return bitmap;
}

// From a PNG, with its blank margins cut: `png` in colour for pages, and `dots` for a thermal printer.
export function makeLogo(pngBase64) {
  const image = readOnWhite(pngBase64);
  const box = inkedBox(image);
  const onPage = fitted(image, box, ON_PAGE);
  const { rowBytes, height, bits } = dithered(fitted(image, box, ON_ROLL));
  return {
    png: fromByteArray(new Uint8Array(UPNG.encode([onPage.rgba.buffer], onPage.width, onPage.height, 0))),
    dots: { rowBytes, height, base64: fromByteArray(bits) },
  };
}
