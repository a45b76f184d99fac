import { IconButton } from '../../components/common/IconButton.js';
import { useConfirm } from '../../hooks/common/useConfirm.js';
import { useAttempt } from '../../hooks/common/useAttempt.js';
import { useTranslation } from '../../locales/useTranslation.js';

// Throws a draft away after asking. `section` names its wording in the locales.
export function DiscardButton({ section, onDiscard }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { attempt } = useAttempt();

  async function discard() {
    const agreed = await confirm({
      title: t(`${section}.discardTitle`),
      message: t(`${section}.discardMessage`),
      confirmLabel: t('common.delete'),
      tone: 'danger',
    });
    if (agreed) attempt(onDiscard);
  }

  return <IconButton icon="trash-outline" tone="danger" label={t(`${section}.discard`)} onPress={discard} />;
}
