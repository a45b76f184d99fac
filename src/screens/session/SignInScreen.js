import { StyleSheet } from 'react-native';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Card, Column } from '../../components/common/Layout.js';
import { Loading } from '../../components/common/Loading.js';
import { View } from '../../components/common/primitives';
import { Text } from '../../components/common/Text.js';
import { Notice } from '../../components/sync/Notice.js';
import { useSignIn } from '../../hooks/session/useSignIn.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { serverProblemText } from '../../utils/serverProblemText.js';
import { LanguageChips } from '../common/LanguageChips.js';
import { OwnerLinkForm } from './OwnerLinkForm.js';
import { ServerForm } from './ServerForm.js';

function failureText(t, { failure, methods }) {
  if (failure.code !== 'sign_in_failed') return `${t('signIn.failed')}\n${serverProblemText(t, failure)}`;
  return methods?.ownerLink ? `${t('signIn.failed')}\n${t('signIn.oldLink')}` : t('signIn.failed');
}

function Methods({ signIn }) {
  const { t } = useTranslation();
  const { methods, methodsError, busy } = signIn;
  if (methodsError) {
    const retry = { label: t('common.retry'), onPress: signIn.askAgain };
    return <Banner tone="danger" message={serverProblemText(t, methodsError)} action={retry} />;
  }
  if (!methods) return <Loading />;
  if (!methods.google && !methods.ownerLink) return <Banner tone="warning" message={t('signIn.noMethod')} />;
  return (
    <>
      {methods.google && (
        <Button icon="logo-google" label={t('signIn.withGoogle')} busy={busy} onPress={signIn.withGoogle} />
      )}
      {methods.ownerLink && <OwnerLinkForm signIn={signIn} />}
    </>
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const signIn = useSignIn();
  return (
    <Notice icon="storefront" title={t('common.appName')} message={t('signIn.tagline')}>
      <View style={styles.centre}>
        <LanguageChips />
      </View>
      {signIn.ended && <Banner message={t(`signIn.${signIn.ended}`)} />}
      {signIn.failure && <Banner tone="danger" message={failureText(t, signIn)} />}
      <Card>
        <Column gap="lg">
          {signIn.canChooseServer && <ServerForm signIn={signIn} />}
          {signIn.serverUrl ? <Methods signIn={signIn} /> : null}
        </Column>
      </Card>
      {signIn.methods?.ownerLink && !signIn.methods.google && (
        <Text center variant="caption" tone="neutral">
          {t('signIn.noGoogle')}
        </Text>
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({ centre: { alignSelf: 'center' } });
