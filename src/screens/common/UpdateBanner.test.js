import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppUpdateContext, AppUpdateProvider } from '../../context/AppUpdateProvider.js';
import { createI18n } from '../../locales/createI18n.js';
import { TranslationProvider } from '../../locales/useTranslation.js';
import { UpdateBanner } from './UpdateBanner.js';

const banner = (language) => (
  <TranslationProvider i18n={createI18n(language)}>
    <UpdateBanner />
  </TranslationProvider>
);

test('Android has no update to offer', async () => {
  await render(<AppUpdateProvider>{banner('en')}</AppUpdateProvider>);
  expect(screen.queryByRole('button')).toBeNull();
});

test('a waiting version installs only when the owner asks', async () => {
  const install = jest.fn();
  await render(<AppUpdateContext value={{ install }}>{banner('hi')}</AppUpdateContext>);
  expect(install).not.toHaveBeenCalled();

  await fireEvent.press(screen.getByRole('button', { name: 'अपडेट करें' }));
  expect(install).toHaveBeenCalledTimes(1);
});
