import { useEffect } from 'react';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Notice } from '../../components/sync/Notice.js';
import { Progress } from '../../components/common/Progress.js';
import { useServices } from '../../hooks/common/useService.js';
import { useSession, useSessionState } from '../../hooks/session/useSession.js';
import { useSignOut } from '../../hooks/session/useSignOut.js';
import { useFilling } from '../../hooks/sync/useFilling.js';
import { useSyncRunner } from '../../hooks/sync/useSyncRunner.js';
import { useSyncState } from '../../hooks/sync/useSyncState.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { problemText } from '../../utils/serverProblemText.js';
import { ShopSetupScreen } from '../shop/ShopSetupScreen.js';

// For an owner who chose the wrong Google account, or can't reach the server.
function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const { isLocal } = useServices().device;
  return (
    <Button small kind="plain" label={t(isLocal ? 'common.cancel' : 'account.signOut')} onPress={signOut} />
  );
}

function FirstSync() {
  const { t } = useTranslation();
  const filling = useFilling();
  const { problem, busy, syncNow } = useSyncState();
  return (
    <Notice icon="cloud-download" title={t('sync.firstTitle')} message={t('sync.firstMessage')}>
      <Progress label={t('sync.firstTitle')} share={filling?.share ?? 0} />
      {problem && (
        <>
          <Banner tone="danger" message={problemText(t, problem)} />
          <Button label={t('common.retry')} busy={busy} onPress={syncNow} />
          <SignOutButton />
        </>
      )}
    </Notice>
  );
}

// Sync runs during Shop Setup too, in case another device sets the shop up first.
export function NoShopScreen() {
  const session = useSession();
  const { hasShop, ended } = useSessionState();
  useSyncRunner();
  useEffect(() => {
    if (ended) session.acceptEnd();
  }, [ended, session]);
  return hasShop ? <FirstSync /> : <ShopSetupScreen actions={<SignOutButton />} />;
}
