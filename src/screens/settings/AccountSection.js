import { useState } from 'react';
import { ListRow } from '../../components/common/ListRow.js';
import { Text } from '../../components/common/Text.js';
import { useConfirm } from '../../hooks/common/useConfirm.js';
import { useToast } from '../../hooks/common/useToast.js';
import { useAccount } from '../../hooks/session/useAccount.js';
import { useSignOut } from '../../hooks/session/useSignOut.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { serverProblemText } from '../../utils/serverProblemText.js';
import { DeleteAllDialog } from './DeleteAllDialog.js';
import { Section } from './Section.js';

export function AccountSection() {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const account = useAccount();
  const leaveShop = useSignOut();
  const [busy, setBusy] = useState(false);
  const [isDeleting, setDeleting] = useState(false);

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
    const pendingCount = await account.countPending();
    const question =
      pendingCount > 0
        ? { message: t('account.signOutPending', { count: pendingCount }), tone: 'warning' }
        : { message: t('account.signOutMessage') };
    if (
      await confirm({ ...question, title: t('account.signOutTitle'), confirmLabel: t('account.signOut') })
    ) {
      await leaveShop();
    }
  }

  return (
    <>
      <Section flush title={t('account.title')}>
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
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('account.delete')}
          onPress={() => setDeleting(true)}
        />
      </Section>
      <Text center variant="caption" tone="neutral">
        {t('account.device', { deviceCode: account.deviceCode })}
      </Text>
      {isDeleting && <DeleteAllDialog onDelete={account.deleteAllData} onClose={() => setDeleting(false)} />}
    </>
  );
}
