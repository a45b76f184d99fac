import { InputError } from '../core/InputError.js';

// Anything but an InputError is unexpected, so its own words are shown inside `fallbackKey`.
export const errorText = (t, error, fallbackKey = 'errors.saveFailed') =>
  error instanceof InputError ? t(error.key, error.values) : t(fallbackKey, { cause: error.message });
