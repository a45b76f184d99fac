import { joinBytes } from '../joinBytes.js';

const PIECE_BYTES = 256 * 1024;

// A zip whose files are packed as their text arrives, and handed to `write(bytes)` a piece at a time.
export async function openZip(write) {
  const { strToU8, Zip, ZipDeflate } = await import('fflate');
  const waiting = [];
  let waitingBytes = 0;
  const zip = new Zip((error, bytes, isLast) => {
    if (error) throw error;
    waiting.push(bytes);
    waitingBytes += bytes.length;
    if (waitingBytes < PIECE_BYTES && !isLast) return;
    waitingBytes = 0;
    write(joinBytes(waiting.splice(0)));
  });
  return {
    openFile(path) {
      const file = new ZipDeflate(path, { level: 3 });
      zip.add(file);
      return { write: (text) => file.push(strToU8(text)), end: (text) => file.push(strToU8(text), true) };
    },
    finish: () => zip.end(),
  };
}
