import { checked, required, text } from '../forms/rules.js';
import { InputError } from '../InputError.js';

const LEAST_PASSWORD_LENGTH = 8;

// Like any text it is trimmed, since a phone's keyboard adds a space after a word.
const password = required(text(200));

export const openingRules = { password };

export const sealingRules = {
  password: checked(password, (value) => {
    if (value.length < LEAST_PASSWORD_LENGTH)
      throw new InputError('backupFile.tooShort', { least: LEAST_PASSWORD_LENGTH });
  }),
  again: checked(password, (value, form) => {
    if (value !== form.password.trim()) throw new InputError('backupFile.mismatch');
  }),
};
