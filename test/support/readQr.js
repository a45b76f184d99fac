import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Left to itself, the reader would fetch its WebAssembly from a CDN.
const wasmBinary = readFileSync(fileURLToPath(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')));
prepareZXingModule({ overrides: { wasmBinary } });

const reading = (formats) => async (png) =>
  (await readBarcodes(new Uint8Array(png), { formats })).map(({ text }) => text);

export const readQrCodes = reading(['QRCode']);
export const readProductCodes = reading(['EAN13', 'EAN8', 'UPCA', 'UPCE', 'Code128']);
