import { Chips } from '../../components/common/Chips.js';
import { useDeviceSettings } from '../../hooks/common/useDeviceSettings.js';
import { LANGUAGES } from '../../locales/createI18n.js';
import { useTranslation } from '../../locales/useTranslation.js';

export function LanguageChips() {
  const { t, i18n } = useTranslation();
  const settings = useDeviceSettings();
  return (
    <Chips
      label={t('common.language')}
      options={LANGUAGES}
      value={i18n.language}
      onChange={(language) => settings.set({ language })}
    />
  );
}
