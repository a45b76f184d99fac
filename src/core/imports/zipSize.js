import { checkUnpackedSize } from './limits.js';

const END_OF_DIRECTORY = 0x06054b50;
const DEFLATED = 8;

// Each file's packed bytes, up to the end of the zip, and the size that it claims. Damage throws a RangeError.
function zipEntries(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const short = (at) => view.getUint16(at, true);
  const long = (at) => view.getUint32(at, true);

  let end = bytes.length - 4;
  while (long(end) !== END_OF_DIRECTORY) end -= 1;

  let entry = long(end + 16);
  return Array.from({ length: short(end + 8) }, () => {
    const header = long(entry + 42);
    const claimedSize = long(entry + 24);
    entry += 46 + short(entry + 28) + short(entry + 30) + short(entry + 32);
    const data = bytes.subarray(header + 30 + short(header + 26) + short(header + 28));
    return { data, claimedSize, deflated: short(header + 8) === DEFLATED };
  });
}

// A zip may understate its sizes, so what passes on its word is then unpacked and counted, and nothing is kept.
export async function checkZipSize(bytes) {
  const entries = zipEntries(bytes);
  checkUnpackedSize(entries.reduce((sum, { claimedSize }) => sum + claimedSize, 0));

  const { Inflate } = await import('pako/lib/inflate.js');
  let size = 0;
  for (const { data } of entries.filter(({ deflated }) => deflated)) {
    const inflate = new Inflate({ raw: true });
    inflate.onData = (piece) => checkUnpackedSize((size += piece.length));
    if (!inflate.push(data, true)) throw new RangeError(inflate.msg);
  }
}
