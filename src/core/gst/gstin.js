import { InputError } from '../InputError.js';
import { stateByCode } from './states.js';

const FORM = /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z][A-Z][0-9A-Z]$/;

// Luhn's check in base 36.
function checkCharacter(body) {
  const sum = [...body].reduce((total, character, at) => {
    const weighted = parseInt(character, 36) * (at % 2 === 0 ? 1 : 2);
    return total + Math.floor(weighted / 36) + (weighted % 36);
  }, 0);
  return ((36 - (sum % 36)) % 36).toString(36).toUpperCase();
}

export function parseGstin(text, stateCode) {
  const gstin = text.replace(/\s/g, '').toUpperCase();
  const code = gstin.slice(0, 2);
  if (!FORM.test(gstin) || !stateByCode(code)) throw new InputError('errors.gstinForm');
  if (checkCharacter(gstin.slice(0, 14)) !== gstin[14]) throw new InputError('errors.gstinCheck');
  if (stateCode && code !== stateCode) throw new InputError('errors.gstinState', { code, stateCode });
  return gstin;
}
