import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useEffect, useState } from 'react';
import { createI18n } from '../locales/createI18n.js';
import { TranslationProvider } from '../locales/useTranslation.js';
import { openDeviceSettings } from '../services/settings/deviceSettings.js';
import { createObservable } from '../utils/observable.js';

// { settings, i18n, question }: what outlives any one shop or account.
export const DeviceContext = createContext(null);

async function openDevice() {
  const settings = await openDeviceSettings(AsyncStorage);
  const i18n = createI18n(settings.get('language'));
  settings.subscribe(({ language }) => {
    if (language && language !== i18n.language) i18n.changeLanguage(language);
  });
  return { settings, i18n, question: createObservable(null) };
}

export function DeviceProvider({ children }) {
  const [device, setDevice] = useState(null);
  useEffect(() => void openDevice().then(setDevice), []);
  if (!device) return null;
  return (
    <DeviceContext value={device}>
      <TranslationProvider i18n={device.i18n}>{children}</TranslationProvider>
    </DeviceContext>
  );
}
