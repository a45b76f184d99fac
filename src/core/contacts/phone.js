import { InputError } from '../InputError.js';
import { toAsciiDigits } from '../money/parse.js';

// Counts from the end, because 9198765432 is itself a ten-digit mobile.
const INDIAN = /^(?:\+910?|0091|091|91|0)?([1-9]\d{9})$/;
const ABROAD = /^\+(?!91)[1-9]\d{7,14}$/;

export const PHONE_MARKS = /[\s().\u2010-\u2015\u202a-\u202e-]/g;

export function parsePhone(text) {
  const bare = toAsciiDigits(text).replace(PHONE_MARKS, '');
  const indian = INDIAN.exec(bare);
  if (indian) return `+91${indian[1]}`;
  if (ABROAD.test(bare)) return bare;
  throw new InputError('errors.badPhone');
}

export const formatPhone = (phone) => phone.replace(/^\+91(\d{5})(\d{5})$/, '$1 $2');
