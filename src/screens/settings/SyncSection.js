import { useState } from 'react';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Icon } from '../../components/common/Icon.js';
import { Column, Row } from '../../components/common/Layout.js';
import { Loading } from '../../components/common/Loading.js';
import { Text } from '../../components/common/Text.js';
import { FailedChanges } from '../../components/sync/FailedChanges.js';
import { momentText } from '../../core/calendar/dateText.js';
import { useToast } from '../../hooks/common/useToast.js';
import { useSession, useSessionState } from '../../hooks/session/useSession.js';
import { useSyncDetails } from '../../hooks/sync/useSyncDetails.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { problemText, serverProblemText } from '../../utils/serverProblemText.js';
import { Section } from './Section.js';

function summaryOf(pendingCount, problem) {
  if (pendingCount > 0) return { key: 'sync.waiting', icon: 'cloud-upload', tone: 'warning' };
  if (problem) return { key: 'sync.notReached', icon: 'cloud-offline', tone: 'neutral' };
  return { key: 'sync.upToDate', icon: 'cloud-done', tone: 'success' };
}

function Fact({ label, value, testID }) {
  return (
    <Row>
      <Text grow tone="neutral">
        {label}
      </Text>
      <Text variant="strong" testID={testID}>
        {value}
      </Text>
    </Row>
  );
}

export function SyncSection() {
  const { t } = useTranslation();
  const toast = useToast();
  const session = useSession();
  const { ended } = useSessionState();
  const sync = useSyncDetails();
  // Only a sync that the owner asked for spins the button, or it would flicker at every interval.
  const [isAsked, setAsked] = useState(false);
  if (!sync.query.data) return <Loading query={sync.query} />;
  const { pendingCount, syncedAt, failed } = sync.query.data;
  const summary = summaryOf(pendingCount, sync.problem);

  async function syncNow() {
    setAsked(true);
    const error = await sync.syncNow();
    setAsked(false);
    if (error) toast.show(serverProblemText(t, error), { tone: 'danger' });
  }

  return (
    <Section title={t('sync.title')}>
      <Column>
        <Row role="status">
          <Icon name={summary.icon} tone={summary.tone} />
          <Text grow variant="strong" tone={summary.tone}>
            {t(summary.key)}
          </Text>
        </Row>
        <Column gap="xs">
          <Fact
            label={t('sync.pending')}
            value={t('sync.count', { value: pendingCount })}
            testID="pending-count"
          />
          <Fact label={t('sync.lastSynced')} value={syncedAt ? momentText(t, syncedAt) : t('sync.never')} />
        </Column>
        {sync.problem && <Banner tone="warning" message={problemText(t, sync.problem)} />}
        {failed.length > 0 && (
          <FailedChanges changes={failed} onRetry={() => sync.retryFailed().catch(toast.fail)} />
        )}
        {ended ? (
          <Button label={t('account.signInAgain')} onPress={session.acceptEnd} />
        ) : (
          <Button kind="tinted" icon="sync" label={t('sync.now')} busy={isAsked} onPress={syncNow} />
        )}
      </Column>
    </Section>
  );
}
