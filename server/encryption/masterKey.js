import { createHmac } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { lockServer } from '../database/locks.js';
import { SetupError } from '../errors.js';
import { KEY_BYTES, newKey } from './sealing.js';

// What a database stores to recognise its key, without revealing it.
const keyCheckOf = (key) => createHmac('sha256', key).update('master key check').digest();

export function writeKeyFile(file, key) {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  writeFileSync(file, `${key.toString('base64')}\n`, { flag: 'wx', mode: 0o600, flush: true });
}

const decodeKeyFile = (file) => Buffer.from(readFileSync(file, 'utf8').trim(), 'base64');

export const keyFileHolds = (file, key) => existsSync(file) && decodeKeyFile(file).equals(key);

function readKeyFile(file) {
  const key = decodeKeyFile(file);
  if (key.length !== KEY_BYTES) {
    throw new SetupError(`${file} is not a master key, which is ${KEY_BYTES} bytes in base64.`);
  }
  return key;
}

// The key in `file`, provided that it is the one that the data was encrypted under.
export function readMatchingKey(file, keyCheck, advice) {
  if (!existsSync(file)) {
    throw new SetupError(
      `The master key ${file} is missing, and the data can't be read without it. ${advice}`,
    );
  }
  const key = readKeyFile(file);
  if (!keyCheckOf(key).equals(keyCheck)) {
    throw new SetupError(
      `The master key ${file} is not the one that this data was encrypted with. ${advice}`,
    );
  }
  return key;
}

export const readServerKey = (file, keyCheck) =>
  readMatchingKey(file, keyCheck, 'Put the right key there, or set MASTER_KEY_FILE to where it is.');

// Only a database that has never had a key is given one.
export function loadMasterKey(db, { inMemory, masterKeyFile }) {
  if (inMemory) return { masterKey: newKey(), isNewKey: false };
  return db.transaction().execute(async (tx) => {
    const { keyCheck } = await lockServer(tx);
    if (keyCheck) return { masterKey: readServerKey(masterKeyFile, keyCheck), isNewKey: false };

    const isNewKey = !existsSync(masterKeyFile);
    if (isNewKey) writeKeyFile(masterKeyFile, newKey());
    const masterKey = readKeyFile(masterKeyFile);
    await tx
      .updateTable('server')
      .set({ keyCheck: keyCheckOf(masterKey) })
      .execute();
    return { masterKey, isNewKey };
  });
}
