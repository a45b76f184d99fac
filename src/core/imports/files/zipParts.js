import { joinBytes } from '../../joinBytes.js';
import { checkUnpackedSize } from '../limits.js';

const END_OF_DIRECTORY = 0x06054b50;
const DEFLATED = 8;

// Deflate packs at most a thousand bytes into one, so a step can't overshoot the limit by much.
const STEP_BYTES = 8192;

// Each file's packed bytes, by its path in small letters. Damage throws a RangeError.
function listEntries(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const short = (at) => view.getUint16(at, true);
  const long = (at) => view.getUint32(at, true);

  let end = bytes.length - 4;
  while (long(end) !== END_OF_DIRECTORY) end -= 1;

  const entries = new Map();
  for (let entry = long(end + 16), left = short(end + 8); left > 0; left -= 1) {
    const path = new TextDecoder().decode(bytes.subarray(entry + 46, entry + 46 + short(entry + 28)));
    const header = long(entry + 42);
    const start = header + 30 + short(header + 26) + short(header + 28);
    entries.set(path.toLowerCase().replaceAll('\\', '/'), {
      data: bytes.subarray(start, start + long(entry + 20)),
      deflated: short(entry + 10) === DEFLATED,
    });
    entry += 46 + short(entry + 28) + short(entry + 30) + short(entry + 32);
  }
  return entries;
}

// Gives `textOf(path)`, which is empty for a missing file. A zip may understate its sizes, which the library's
// own unzip believes, so each file is counted as it unpacks.
export function openZipParts(bytes, { Inflate }) {
  const entries = listEntries(bytes);

  function inflate(data) {
    const pieces = [];
    let size = 0;
    const stream = new Inflate((piece) => {
      checkUnpackedSize((size += piece.length));
      pieces.push(piece);
    });
    for (let at = 0; at < data.length; at += STEP_BYTES) {
      stream.push(data.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= data.length);
    }
    return joinBytes(pieces);
  }

  return function textOf(path = '') {
    const entry = entries.get(path.toLowerCase());
    return entry ? new TextDecoder().decode(entry.deflated ? inflate(entry.data) : entry.data) : '';
  };
}
