import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const WIDTH = 640;
const HEIGHT = 480;
const MODULE_PIXELS = 4;
const [WHITE, BLACK, NO_COLOUR] = [235, 16, 128];

async function barsOf({ code, format }) {
  const wasmBinary = await readFile(
    createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm'),
  );
  prepareZXingModule({ overrides: { wasmBinary } });
  const { symbol } = await writeBarcode(code, { format });
  return [...symbol.data.subarray(0, symbol.width)].map((shade) => shade === 0);
}

function frameOf(bars, height = HEIGHT) {
  const row = Buffer.alloc(WIDTH, WHITE);
  const left = (WIDTH - bars.length * MODULE_PIXELS) / 2;
  bars.forEach(
    (dark, at) => dark && row.fill(BLACK, left + at * MODULE_PIXELS, left + (at + 1) * MODULE_PIXELS),
  );
  const wall = Buffer.alloc(WIDTH * (HEIGHT - height), WHITE);
  return [
    Buffer.from('FRAME\n'),
    ...Array(height).fill(row),
    wall,
    Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR),
  ];
}

/**
 * Writes a film for Chromium's fake camera, and gives the browser's arguments. It repeats for ever.
 * Each scene is `{ code, format, seconds }`, or a blank wall when it has no code.
 * With a `height`, the code is only in that many rows at the top of the frame.
 */
export async function filmBarcodes(file, scenes) {
  const parts = [Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F2:1 Ip A1:1 C420jpeg\n`)];
  for (const scene of scenes) {
    const frame = frameOf(scene.code ? await barsOf(scene) : [], scene.height);
    for (let count = 0; count < scene.seconds * 2; count += 1) parts.push(...frame);
  }
  await writeFile(file, Buffer.concat(parts));
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`];
}
