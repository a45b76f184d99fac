import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { checked, required, typed } from '../forms/rules.js';
import { InputError } from '../InputError.js';
import { toAsciiDigits } from '../money/parse.js';

// No cost could protect so few digits from someone who has the database, so this is what a cheap phone does at once.
const SCRYPT = { N: 2 ** 10, r: 8, p: 1, dkLen: 32 };
const SALT_BYTES = 16;

const hashWith = async (salt, secret) => `${salt}:${bytesToHex(await scryptAsync(secret, salt, SCRYPT))}`;

export const hashSecret = (secret, randomBytes) => hashWith(bytesToHex(randomBytes(SALT_BYTES)), secret);

export const isSecretOf = async (hash, secret) => hash === (await hashWith(hash.split(':')[0], secret));

// 32 characters, without those that look alike on paper.
const CODE_LETTERS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_LENGTH = 12;

export const newRecoveryCode = (randomBytes) =>
  Array.from(randomBytes(CODE_LENGTH), (byte) => CODE_LETTERS[byte % CODE_LETTERS.length]).join('');

export const formatRecoveryCode = (code) => code.match(/.{4}/g).join('-');

const FREE_TRIES = 5;
const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 15 * 60_000;

export const waitAfter = (wrongCount) =>
  wrongCount < FREE_TRIES ? 0 : Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (wrongCount - FREE_TRIES));

const pin = required(
  typed((text) => {
    const digits = toAsciiDigits(text);
    if (!/^\d{4,6}$/.test(digits)) throw new InputError('lock.pinForm');
    return digits;
  }),
  'lock.pinForm',
);

export const secretRules = {
  pin,
  recoveryCode: required(typed((text) => toAsciiDigits(text).toUpperCase().replace(/[\s-]/g, ''))),
  newPin: pin,
  again: checked(pin, (value, form) => {
    if (value !== toAsciiDigits(form.newPin.trim())) throw new InputError('lock.differs');
  }),
};
