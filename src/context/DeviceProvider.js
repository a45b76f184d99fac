import { createContext, useState } from 'react';
import { FIRST_TEXTS } from '../locales/firstTexts';
import { i18nOf } from '../locales/i18nOf.js';
import { TranslationProvider } from '../locales/useTranslation.js';
import { createObservable } from '../utils/observable.js';

// { settings, i18n, question }: what outlives any one shop or account.
export const DeviceContext = createContext(null);

function createDevice(settings) {
  const i18n = i18nOf(FIRST_TEXTS, settings.get('language'));
  settings.subscribe(({ language }) => {
    if (language && language !== i18n.language) i18n.changeLanguage(language);
  });
  return { settings, i18n, question: createObservable(null) };
}

export function DeviceProvider({ settings, children }) {
  const [device] = useState(() => createDevice(settings));
  return (
    <DeviceContext value={device}>
      <TranslationProvider i18n={device.i18n}>{children}</TranslationProvider>
    </DeviceContext>
  );
}
