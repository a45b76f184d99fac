import { useState } from 'react';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Text } from '../../components/common/Text.js';
import { momentText } from '../../core/calendar/dateText.js';
import { useConfirm } from '../../hooks/common/useConfirm.js';
import { useToast } from '../../hooks/common/useToast.js';
import { useServerBackups } from '../../hooks/session/useAccount.js';
import { useBackupState } from '../../hooks/session/useBackupState.js';
import { useSaveBackupFile } from '../../hooks/session/useLocalShops.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { PasswordDialog } from '../session/PasswordDialog.js';
import { Section } from './Section.js';

// It says only what the server has just told it.
export function ServerBackupSection() {
  const { t } = useTranslation();
  const { data, error } = useServerBackups();
  const { isOn, hasFailed, madeAt, folder } = data ?? {};
  return (
    <Section title={t('serverBackup.title')}>
      {data ? (
        <Text variant="strong">
          {madeAt ? t('serverBackup.last', { when: momentText(t, madeAt) }) : t('serverBackup.none')}
        </Text>
      ) : (
        <Text tone="neutral">{t(error ? 'serverBackup.unknown' : 'common.loading')}</Text>
      )}
      {madeAt ? (
        <Text variant="caption" tone="neutral">
          {t(folder ? 'serverBackup.inFolder' : 'serverBackup.onServer', { folder })}
        </Text>
      ) : null}
      {isOn === false && <Banner tone="warning" message={t('serverBackup.off')} />}
      {hasFailed && <Banner tone="danger" message={t('serverBackup.failed')} />}
    </Section>
  );
}

export function BackupFileSection() {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const { madeAt, isDue } = useBackupState();
  const saveFile = useSaveBackupFile();
  const [isAsking, setAsking] = useState(false);

  function askIfKept() {
    setAsking(false);
    return confirm({
      title: t('backupFile.keptTitle'),
      message: t('backupFile.keptMessage'),
      confirmLabel: t('backupFile.kept'),
      cancelLabel: t('backupFile.notKept'),
    });
  }

  async function save(options) {
    if (await saveFile({ ...options, askIfKept })) toast.show(t('backupFile.made'));
  }

  return (
    <Section title={t('backupFile.title')}>
      <Banner
        tone={isDue ? 'danger' : 'warning'}
        message={t(isDue ? 'backupFile.dueMessage' : 'localShop.warning')}
      />
      <Text variant="strong">
        {madeAt ? t('backupFile.last', { when: momentText(t, madeAt) }) : t('backupFile.none')}
      </Text>
      <Button icon="archive-outline" label={t('backupFile.make')} onPress={() => setAsking(true)} />
      {isAsking && (
        <PasswordDialog
          isNew
          title={t('backupFile.make')}
          message={t('backupFile.makeMessage')}
          onPassword={save}
          onClose={() => setAsking(false)}
        />
      )}
    </Section>
  );
}
