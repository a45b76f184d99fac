import { InputError } from '../InputError.js';
import { formatQty, formatRupees } from './format.js';

export const MAX_PAISE = 99_99_99_999_99;
export const MAX_QTY_MILLI = 9_99_999_999;

// Commas must group digits the Indian or the Western way: "12,50" may mean 12.50, and is refused.
const NUMBER = /^([+-]?)(\d*|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/;
const RUPEE_MARKS = /^([+-]?)\s*(?:₹|rs\.?|inr|रु\.?|रू\.?)\s*|\s*(?:\/-|\/=|₹|rs\.?|inr|रु\.?)$/gi;

export const toAsciiDigits = (text) => text.replace(/[०-९]/g, (digit) => digit.charCodeAt(0) - 0x966);

// Reads the digits themselves, because a float turns 1.005 into 1.00499….
function parseDecimal(text, places, badKey, { signed = false } = {}) {
  const [, sign, whole, fraction = ''] = NUMBER.exec(toAsciiDigits(text).trim()) ?? [];
  if (!whole && !fraction) throw new InputError(badKey);
  if (/[1-9]/.test(fraction.slice(places))) throw new InputError('errors.tooManyDecimals', { places });
  const size = Number(whole.replace(/,/g, '') + fraction.padEnd(places, '0').slice(0, places));
  if (sign !== '-' || size === 0) return size;
  if (!signed) throw new InputError('errors.negative');
  return -size;
}

export function parsePaise(text, options) {
  const bare = text.trim().replace(RUPEE_MARKS, (mark, sign = '') => sign);
  const paise = parseDecimal(bare, 2, 'errors.badAmount', options);
  if (Math.abs(paise) > MAX_PAISE) throw new InputError('errors.tooLarge', { most: formatRupees(MAX_PAISE) });
  return paise;
}

export function parseQtyMilli(text, options) {
  const qtyMilli = parseDecimal(text, 3, 'errors.badQuantity', options);
  if (Math.abs(qtyMilli) > MAX_QTY_MILLI) {
    throw new InputError('errors.tooLarge', { most: formatQty(MAX_QTY_MILLI) });
  }
  return qtyMilli;
}

export function parsePercentBp(text) {
  const rateBp = parseDecimal(text.replace(/%\s*$/, ''), 2, 'errors.badPercent');
  if (rateBp > 10000) throw new InputError('errors.badPercent');
  return rateBp;
}
