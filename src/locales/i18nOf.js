import { createInstance } from 'i18next';
import { formatCount } from '../core/money/format.js';

// `texts` is { en, hi }.
export function addTexts(i18n, texts) {
  for (const [language, groups] of Object.entries(texts)) {
    i18n.addResourceBundle(language, 'translation', { ...groups }, false, false, { skipCopy: true });
  }
}

export function i18nOf(texts, language) {
  const i18n = createInstance();
  i18n.init({
    lng: language ?? 'en',
    fallbackLng: 'en',
    initAsync: false,
    resources: {},
    // React and the html tag escape what they show.
    interpolation: { escapeValue: false },
  });
  addTexts(i18n, texts);
  // {{count, grouped}} gives 1,00,000.
  i18n.services.formatter.add('grouped', formatCount);
  return i18n;
}
