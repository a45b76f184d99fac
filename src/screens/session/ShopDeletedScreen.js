import { useEffect, useMemo, useState } from 'react';
import { Button } from '../../components/common/Button.js';
import { Loading } from '../../components/common/Loading.js';
import { Notice } from '../../components/sync/Notice.js';
import { unsentRows } from '../../core/sync/unsentRows.js';
import { useAttempt } from '../../hooks/common/useAttempt.js';
import { useConfirm } from '../../hooks/common/useConfirm.js';
import { useExports } from '../../hooks/imports/useExports.js';
import { useSession } from '../../hooks/session/useSession.js';
import { useUnsentWork } from '../../hooks/session/useUnsentWork.js';
import { useTranslation } from '../../locales/useTranslation.js';

const WIPE = { keepCopy: false, ended: 'deleted' };

// The account was deleted elsewhere. This copy goes too, once any unsent work has been offered.
export function ShopDeletedScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const confirm = useConfirm();
  const { saveCsv, busy } = useExports();
  const [isSaved, setSaved] = useState(false);
  const { attempt } = useAttempt();
  const { query, savePhotos } = useUnsentWork();
  const work = query.data;
  const rows = useMemo(() => work && unsentRows(work, t), [work, t]);
  const hasNothing = rows?.length === 0 && work.photos.length === 0;

  useEffect(() => {
    if (hasNothing) session.leave(WIPE);
  }, [hasNothing, session]);

  async function save() {
    if (await saveCsv('unsent-work', rows)) setSaved(true);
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

  if (!work || hasNothing) return <Loading query={query} />;
  return (
    <Notice
      icon="trash"
      tone="danger"
      title={t('session.deletedTitle')}
      message={t('session.deletedMessage')}
    >
      {rows.length > 0 && (
        <Button icon="download-outline" label={t('session.saveUnsent')} busy={busy} onPress={save} />
      )}
      {work.photos.length > 0 && (
        <Button
          kind="tinted"
          icon="image-outline"
          label={t('session.savePhotos')}
          onPress={() => attempt(savePhotos)}
        />
      )}
      <Button kind="outlined" tone="danger" label={t('session.removeCopy')} onPress={() => void remove()} />
    </Notice>
  );
}
