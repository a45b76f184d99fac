import { PNG } from 'pngjs';

// `colourAt(x, y)` gives [red, green, blue, opacity].
export function pngOf(width, height, colourAt) {
  const png = new PNG({ width, height });
  for (let at = 0; at < width * height; at++)
    png.data.set(colourAt(at % width, Math.floor(at / width)), at * 4);
  return PNG.sync.write(png);
}
