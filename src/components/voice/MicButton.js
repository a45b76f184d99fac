import { useTranslation } from '../../locales/useTranslation.js';
import { IconButton } from '../common/IconButton.js';

export function MicButton({ voice }) {
  const { t } = useTranslation();
  if (voice.isDenied) return null;
  return voice.isActive ? (
    <IconButton tinted tone="danger" icon="stop-circle" label={t('voice.stop')} onPress={voice.stop} />
  ) : (
    <IconButton tinted tone="primary" icon="mic-outline" label={t('voice.start')} onPress={voice.start} />
  );
}
