import { joinBytes } from '../joinBytes.js';

// A zip whose files are packed as their text arrives, so that only the packed bytes are ever held.
export async function openZip() {
  const { strToU8, Zip, ZipDeflate } = await import('fflate');
  const pieces = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    pieces.push(piece);
  });
  return {
    openFile(path) {
      const file = new ZipDeflate(path, { level: 3 });
      zip.add(file);
      return { write: (text) => file.push(strToU8(text)), end: (text) => file.push(strToU8(text), true) };
    },
    finish() {
      zip.end();
      return joinBytes(pieces);
    },
  };
}
