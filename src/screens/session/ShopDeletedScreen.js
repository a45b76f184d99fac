import { useEffect, useState } from 'react';
import { Button } from '../../components/common/Button.js';
import { Loading } from '../../components/common/Loading.js';
import { Notice } from '../../components/sync/Notice.js';
import { unsentBillRows } from '../../core/sync/unsentBillRows.js';
import { useConfirm } from '../../hooks/common/useConfirm.js';
import { useExports } from '../../hooks/imports/useExports.js';
import { useSession } from '../../hooks/session/useSession.js';
import { useUnsentBills } from '../../hooks/session/useUnsentBills.js';
import { useTranslation } from '../../locales/useTranslation.js';

const WIPE = { keepCopy: false, ended: 'deleted' };

// The account was deleted elsewhere. This copy goes too, once any unsent bills have been offered.
export function ShopDeletedScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const confirm = useConfirm();
  const { saveCsv, busy } = useExports();
  const [isSaved, setSaved] = useState(false);
  const query = useUnsentBills();
  const bills = query.data;
  const hasNoBills = bills?.length === 0;

  useEffect(() => {
    if (hasNoBills) session.leave(WIPE);
  }, [hasNoBills, session]);

  async function save() {
    if (await saveCsv('unsent-bills', unsentBillRows(bills, t))) setSaved(true);
  }

  async function remove() {
    const question = {
      title: t('session.removeUnsavedTitle'),
      message: t('session.removeUnsavedMessage'),
      confirmLabel: t('common.remove'),
      tone: 'danger',
    };
    if (isSaved || (await confirm(question))) await session.leave(WIPE);
  }

  if (!bills || hasNoBills) return <Loading query={query} />;
  return (
    <Notice
      icon="trash"
      tone="danger"
      title={t('session.deletedTitle')}
      message={t('session.deletedMessage', { count: bills.length })}
    >
      <Button icon="download-outline" label={t('session.saveUnsent')} busy={busy} onPress={save} />
      <Button kind="outlined" tone="danger" label={t('session.removeCopy')} onPress={() => void remove()} />
    </Notice>
  );
}
