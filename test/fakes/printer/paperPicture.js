import { PNG } from 'pngjs';

const MARGIN_DOTS = 24;
const LETTER = { sizeDots: 22, baseline: 19, inkDots: 10, cellDots: 12 };

// A real printer has a font of its own. Ours stands in, each letter squeezed into its cell.
function drawText({ text, bold, tall, wide, y: top }, typeface, ink) {
  const [scaleX, scaleY] = [wide ? 2 : 1, tall ? 2 : 1];
  [...text].forEach((letter, column) => {
    const [{ runs }] = typeface.draw(letter, LETTER.sizeDots);
    const left = Math.min(...runs.map(({ x }) => x));
    const width = Math.max(...runs.map(({ x, length }) => x + length)) - left;
    const squeeze = Math.min(1, LETTER.inkDots / width);
    const start = column * LETTER.cellDots + Math.floor((LETTER.inkDots + 1 - width * squeeze) / 2);
    for (const { x, y, length } of runs) {
      const from = start + Math.round((x - left) * squeeze);
      const to = from + Math.max(1, Math.round(length * squeeze)) + (bold ? 1 : 0);
      for (let dot = from * scaleX; dot < to * scaleX; dot++) {
        for (let row = 0; row < scaleY; row++) ink(dot, top + (LETTER.baseline + y) * scaleY + row);
      }
    }
  });
}

function drawImage({ width, height, isInked, left = 0, y: top }, ink) {
  for (let y = 0; y < height; y++) for (let x = 0; x < width; x++) if (isInked(x, y)) ink(left + x, top + y);
}

// One pixel to a dot.
export function paperPicture(roll, typeface) {
  const png = new PNG({ width: roll.widthDots + 2 * MARGIN_DOTS, height: roll.lengthDots + MARGIN_DOTS });
  png.data.fill(255);
  function ink(x, y) {
    const at = ((y + MARGIN_DOTS) * png.width + x + MARGIN_DOTS) * 4;
    png.data.fill(0, at, at + 3);
  }
  for (const mark of roll.marks) {
    if ('text' in mark) drawText(mark, typeface, ink);
    else drawImage(mark, ink);
  }
  return PNG.sync.write(png);
}
