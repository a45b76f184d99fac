import { useState } from 'react';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Card } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Text } from '../../components/common/Text.js';
import { useServices } from '../../hooks/common/useService.js';
import { useShop } from '../../hooks/common/useShop.js';
import { useArrival } from '../../hooks/session/useLocalShops.js';
import { useSignIn } from '../../hooks/session/useSignIn.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { serverProblemText } from '../../utils/serverProblemText.js';
import { Screen } from '../common/Screen.js';
import { SignInWays } from '../session/SignInWays.js';
import { SettingsScreen } from './SettingsScreen.js';

function Choice({ arrival, onDeclined }) {
  const { t } = useTranslation();
  const { name } = useShop();
  const { canJoin, join, openInstead, decline } = useArrival(arrival);
  const [{ busy, failure }, setProgress] = useState({});
  const { url, email, account } = arrival;

  function goOn() {
    setProgress({ busy: true });
    (canJoin ? join : openInstead)().catch((error) => setProgress({ failure: error }));
  }

  function cancel() {
    decline();
    onDeclined();
  }

  return (
    <>
      <Card flush>
        <ListRow icon="server-outline" title={url} subtitle={t('signIn.server')} />
        <ListRow
          icon="person-outline"
          title={email ?? t('localShop.linksAccount')}
          subtitle={t('account.title')}
        />
        {account.shopName && (
          <ListRow
            icon="storefront-outline"
            title={account.shopName}
            subtitle={t('localShop.accountsShop')}
          />
        )}
      </Card>
      <Banner
        tone={canJoin ? 'primary' : 'warning'}
        message={t(canJoin ? 'localShop.uploadMessage' : 'localShop.otherShopMessage', { name })}
      />
      {failure && failure.code !== 'other_shop' && (
        <Banner tone="danger" message={serverProblemText(t, failure)} />
      )}
      <Button label={t(canJoin ? 'localShop.upload' : 'localShop.openOther')} busy={busy} onPress={goOn} />
      <Button kind="outlined" tone="neutral" label={t('common.cancel')} disabled={busy} onPress={cancel} />
    </>
  );
}

function JoinAccount({ navigation }) {
  const { t } = useTranslation();
  const signIn = useSignIn();
  return (
    <Screen width="form" title={t('localShop.signIn')}>
      {signIn.arrival ? (
        <Choice arrival={signIn.arrival} onDeclined={navigation.goBack} />
      ) : (
        <>
          <Text tone="neutral">{t('localShop.signInMessage')}</Text>
          <SignInWays signIn={signIn} />
        </>
      )}
    </Screen>
  );
}

// A shop that has joined can still come to this address by the browser's Back button.
export const JoinAccountScreen = (props) =>
  useServices().device.isLocal ? <JoinAccount {...props} /> : <SettingsScreen {...props} />;
