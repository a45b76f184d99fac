import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ListRow } from '../../components/common/ListRow.js';
import { Text } from '../../components/common/Text.js';
import { useConfirm } from '../../hooks/common/useConfirm.js';
import { useServices } from '../../hooks/common/useService.js';
import { useToast } from '../../hooks/common/useToast.js';
import { useAccount } from '../../hooks/session/useAccount.js';
import { useSignOut } from '../../hooks/session/useSignOut.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { serverProblemText } from '../../utils/serverProblemText.js';
import { AddDeviceDialog } from './AddDeviceDialog.js';
import { DeleteAllDialog } from './DeleteAllDialog.js';
import { Section } from './Section.js';

function signOutQuestion(t, { isUnconfirmed, pendingCount, drafts }) {
  const warnings = [
    isUnconfirmed && t('account.signOutOffline'),
    pendingCount > 0 && t('account.signOutPending', { count: pendingCount }),
    drafts.length > 0 &&
      t('account.signOutDrafts', { drafts: drafts.map((name) => t(`drafts.${name}`)).join(', ') }),
  ].filter(Boolean);
  const words =
    warnings.length > 0
      ? { message: warnings.join('\n\n'), tone: 'warning' }
      : { message: t('account.signOutMessage') };
  return { ...words, title: t('account.signOutTitle'), confirmLabel: t('account.signOut') };
}

function SignedInRows({ account }) {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const leaveShop = useSignOut();
  const [busy, setBusy] = useState(false);
  const [isAdding, setAdding] = useState(false);
  const stopAdding = useCallback(() => setAdding(false), []);

  const pressing = (action) => ({
    disabled: busy,
    async onPress() {
      setBusy(true);
      await action().catch((error) => toast.show(serverProblemText(t, error), { tone: 'danger' }));
      setBusy(false);
    },
  });

  async function attachGoogle() {
    if (await account.attachGoogle()) toast.show(t('account.attached'));
  }

  async function signOutOthers() {
    const title = t('account.signOutOthers');
    const message = t('account.signOutOthersMessage');
    if (!(await confirm({ title, message, confirmLabel: t('account.signOut') }))) return;
    await account.signOutOthers();
    toast.show(t('account.othersSignedOut'));
  }

  async function signOut() {
    if (await confirm(signOutQuestion(t, await account.weighSignOut()))) await leaveShop();
  }

  return (
    <>
      <ListRow
        icon="qr-code-outline"
        title={t('addDevice.title')}
        subtitle={t('addDevice.hint')}
        onPress={() => setAdding(true)}
      />
      {account.canAttachGoogle && (
        <ListRow
          icon="logo-google"
          title={t('account.attachGoogle')}
          subtitle={t('account.attachGoogleHint')}
          {...pressing(attachGoogle)}
        />
      )}
      <ListRow
        icon="phone-portrait-outline"
        title={t('account.signOutOthers')}
        subtitle={t('account.signOutOthersHint')}
        {...pressing(signOutOthers)}
      />
      <ListRow icon="log-out-outline" title={t('account.signOut')} {...pressing(signOut)} />
      {isAdding && <AddDeviceDialog onClose={stopAdding} />}
    </>
  );
}

function NoAccountRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const closeShop = useSignOut();
  return (
    <>
      <ListRow
        chevron
        icon="cloud-upload-outline"
        title={t('localShop.signIn')}
        subtitle={t('localShop.signInHint')}
        onPress={() => navigation.navigate('JoinAccount')}
      />
      <ListRow
        icon="swap-horizontal"
        title={t('localShop.close')}
        subtitle={t('localShop.closeHint')}
        onPress={() => closeShop().catch(toast.fail)}
      />
    </>
  );
}

export function AccountSection() {
  const { t } = useTranslation();
  const account = useAccount();
  const { isLocal, deviceCode } = useServices().device;
  const [isDeleting, setDeleting] = useState(false);
  return (
    <>
      <Section flush title={t('account.title')}>
        {isLocal ? <NoAccountRows /> : <SignedInRows account={account} />}
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('account.delete')}
          onPress={() => setDeleting(true)}
        />
      </Section>
      <Text center variant="caption" tone="neutral">
        {t('account.device', { deviceCode })}
      </Text>
      {isDeleting && (
        <DeleteAllDialog
          isLocal={isLocal}
          onDelete={account.deleteAllData}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}
