import { IconButton } from '../../components/common/IconButton.js';
import { useIsLocked, useLock } from '../../hooks/lock/useLock.js';
import { useTranslation } from '../../locales/useTranslation.js';

export function LockButton() {
  const { t } = useTranslation();
  const lock = useLock();
  const isLocked = useIsLocked();
  return isLocked ? (
    <IconButton icon="lock-closed" label={t('lock.unlock')} onPress={() => void lock.approve('unlock')} />
  ) : (
    <IconButton icon="lock-open-outline" tone="warning" label={t('lock.lockNow')} onPress={lock.close} />
  );
}
