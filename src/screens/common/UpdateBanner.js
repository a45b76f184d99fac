import { Banner } from '../../components/common/Banner.js';
import { useAppUpdate } from '../../hooks/common/useAppUpdate.js';
import { useTranslation } from '../../locales/useTranslation.js';

// Updating restarts the app, so this belongs only where no bill is in hand.
export function UpdateBanner({ style }) {
  const { t } = useTranslation();
  const update = useAppUpdate();
  if (!update) return null;
  const action = { label: t('appUpdate.install'), onPress: update.install };
  return <Banner message={t('appUpdate.ready')} action={action} style={style} />;
}
