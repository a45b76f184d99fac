import * as en from './en/index.js';
import * as hi from './hi/index.js';
import { i18nOf } from './i18nOf.js';

export const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिन्दी' },
];

export const ALL_TEXTS = { en, hi };

export const createI18n = (language) => i18nOf(ALL_TEXTS, language);
