import { createInstance } from 'i18next';
import { formatCount } from '../core/money/format.js';
import * as en from './en/index.js';
import * as hi from './hi/index.js';

export const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिन्दी' },
];

export function createI18n(language = 'en') {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: { en: { translation: { ...en } }, hi: { translation: { ...hi } } },
    // React and the html tag escape what they show.
    interpolation: { escapeValue: false },
  });
  // {{count, grouped}} gives 1,00,000.
  i18n.services.formatter.add('grouped', formatCount);
  return i18n;
}
