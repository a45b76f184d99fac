import { useTranslation } from '../../locales/useTranslation.js';
import { Banner } from '../common/Banner.js';
import { Column } from '../common/Layout.js';
import { Text } from '../common/Text.js';

const MOST_SHOWN = 20;

export function FailedChanges({ changes, onRetry }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Banner
        tone="danger"
        message={t('sync.failedTitle', { count: changes.length })}
        action={{ label: t('sync.retry'), onPress: onRetry }}
      />
      {changes.slice(0, MOST_SHOWN).map(({ id, table, name, lastError }) => (
        <Column key={id} gap="none">
          <Text variant="label" numberOfLines={1}>
            {[t([`syncedThings.${table}`, 'syncedThings.other']), name].filter(Boolean).join(': ')}
          </Text>
          <Text variant="caption" tone="neutral">
            {lastError === 'too_large' ? t('serverProblems.too_large') : lastError}
          </Text>
        </Column>
      ))}
    </Column>
  );
}
