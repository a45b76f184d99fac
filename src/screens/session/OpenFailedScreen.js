import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Notice } from '../../components/sync/Notice.js';
import { InputError } from '../../core/InputError.js';
import { useSession, useSessionState } from '../../hooks/session/useSession.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { errorText } from '../../utils/errorText.js';

export function OpenFailedScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const { error } = useSessionState();
  return (
    <Notice
      icon="alert-circle"
      tone="danger"
      title={t('session.failedTitle')}
      message={t(error instanceof InputError ? 'session.nothingDeleted' : 'session.failedMessage')}
    >
      <Banner tone="danger" message={errorText(t, error, 'errors.loadFailed')} />
      <Button label={t('common.retry')} onPress={() => session.start()} />
    </Notice>
  );
}
