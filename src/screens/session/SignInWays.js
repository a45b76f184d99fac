import { useState } from 'react';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Card } from '../../components/common/Layout.js';
import { Loading } from '../../components/common/Loading.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { serverProblemText } from '../../utils/serverProblemText.js';
import { OwnerLinkForm } from './OwnerLinkForm.js';
import { ServerForm } from './ServerForm.js';

function failureText(t, { failure, wasByLink }) {
  if (failure.code !== 'sign_in_failed') return `${t('signIn.failed')}\n${serverProblemText(t, failure)}`;
  return wasByLink ? `${t('signIn.failed')}\n${t('signIn.oldLink')}` : t('signIn.failed');
}

function GoogleButton({ signIn }) {
  const { t } = useTranslation();
  const { methods, methodsError, busy } = signIn;
  if (methodsError) {
    const retry = { label: t('common.retry'), onPress: signIn.askAgain };
    return <Banner tone="warning" message={serverProblemText(t, methodsError)} action={retry} />;
  }
  if (!methods) return <Loading />;
  if (!methods.google)
    return methods.ownerLink ? null : <Banner tone="warning" message={t('signIn.noMethod')} />;
  return <Button icon="logo-google" label={t('signIn.withGoogle')} busy={busy} onPress={signIn.withGoogle} />;
}

// Google first, then `children`, and then links. On Android those wait behind a button, since few owners have one.
export function SignInWays({ signIn, children }) {
  const { t } = useTranslation();
  const [isFormAsked, setFormAsked] = useState(!children);
  // A server that can't be reached is told of below `children`, which need none.
  const google = signIn.serverUrl ? <GoogleButton signIn={signIn} /> : null;
  const showsForm = isFormAsked || !signIn.canChooseServer || signIn.methods?.ownerLink;
  return (
    <>
      {signIn.failure && <Banner tone="danger" message={failureText(t, signIn)} />}
      {!signIn.methodsError && google}
      {children}
      {signIn.methodsError && google}
      {showsForm ? (
        <Card>
          {signIn.canChooseServer ? <ServerForm signIn={signIn} /> : <OwnerLinkForm signIn={signIn} />}
        </Card>
      ) : (
        <Button
          kind="outlined"
          icon="qr-code-outline"
          label={t('signIn.withQrOrLink')}
          onPress={() => setFormAsked(true)}
        />
      )}
    </>
  );
}
