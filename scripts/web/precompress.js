import { globSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

// Brotli's highest quality saves a few more percent, but takes twenty times as long.
const ENCODINGS = [
  ['br', promisify(brotliCompress), { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }],
  ['gz', promisify(gzip), { level: 9 }],
];

/** Writes the compressed copies that the server sends in a file's place. */
export async function precompress(folder) {
  const files = globSync('**/*.{js,css,wasm,ttf}', { cwd: folder }).map((file) => join(folder, file));
  const copies = files.flatMap((file) =>
    ENCODINGS.map(async ([extension, compress, options]) =>
      writeFile(`${file}.${extension}`, await compress(await readFile(file), options)),
    ),
  );
  await Promise.all(copies);
}
