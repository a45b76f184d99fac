// A run of JSON parts under a password. The file is a signature, a salt, and then each part: its length, and the
// part deflated and sealed with AES-256-GCM. A part holds its own place, so none can be moved or left out unseen.
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { InputError } from '../../core/InputError.js';
import { joinBytes } from '../../core/joinBytes.js';

const KIND = 'retail-shop-backup/';
const SIGNATURE = `${KIND}1\n`;
const SALT_BYTES = 16;
const HEADER_BYTES = SIGNATURE.length + SALT_BYTES;
const LENGTH_BYTES = 4;
const MAX_PART_BYTES = 64 * 1024 * 1024;
// 32 MB, which is as much as a cheap phone can work through in JavaScript while its owner waits.
// The screen gets a turn after each `asyncTick` milliseconds.
const SCRYPT = { N: 2 ** 15, r: 8, p: 1, dkLen: 32, asyncTick: 100 };

// Two keyboards can spell one Hindi letter in two ways.
const keyOf = ({ password, onKeyProgress }, salt) =>
  scryptAsync(password.normalize('NFKC'), salt, { ...SCRYPT, onProgress: onKeyProgress });

export const damaged = () => new InputError('backupFile.damaged');

// `write(bytes)` adds to the file. Gives a function that adds a part.
export async function beginSealedFile({ cipher, ...secret }, write) {
  const { deflateSync, strToU8 } = await import('fflate');
  const salt = cipher.randomBytes(SALT_BYTES);
  const { seal } = await cipher.withKey(await keyOf(secret, salt));
  await write(joinBytes([strToU8(SIGNATURE), salt]));
  let place = 0;
  return async (part, { isPacked = false } = {}) => {
    const json = strToU8(JSON.stringify({ place: place++, part }));
    const sealed = await seal(deflateSync(json, { level: isPacked ? 0 : 1 }));
    const length = new Uint8Array(LENGTH_BYTES);
    new DataView(length.buffer).setUint32(0, sealed.length);
    await write(joinBytes([length, sealed]));
  };
}

// `file` is a picked one: { size, readRange(start, length) }. Rejects unless it is of our kind.
export async function readSalt(file) {
  const header = file.size < HEADER_BYTES ? [] : await file.readRange(0, HEADER_BYTES);
  const signature = String.fromCharCode(...header.slice(0, SIGNATURE.length));
  if (signature === SIGNATURE) return header.slice(SIGNATURE.length);
  throw new InputError(signature.startsWith(KIND) ? 'backupFile.newer' : 'backupFile.notABackup');
}

export async function* readSealedFile({ cipher, ...secret }, file) {
  const { inflateSync, strFromU8 } = await import('fflate');
  const { open } = await cipher.withKey(await keyOf(secret, await readSalt(file)));
  let offset = HEADER_BYTES;

  function take(length) {
    if (length > MAX_PART_BYTES || offset + length > file.size) throw damaged();
    offset += length;
    return file.readRange(offset - length, length);
  }

  for (let expected = 0; offset < file.size; expected++) {
    const length = await take(LENGTH_BYTES);
    const sealed = await take(new DataView(length.buffer, length.byteOffset).getUint32(0));
    const packed = await open(sealed).catch(() => {
      throw expected === 0 ? new InputError('backupFile.wrongPassword', {}, 'password') : damaged();
    });
    const { place, part } = JSON.parse(strFromU8(inflateSync(packed)));
    if (place !== expected) throw damaged();
    yield part;
  }
}
