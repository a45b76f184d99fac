import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslation } from '../../locales/useTranslation.js';
import { space, tones } from '../../styles/theme.js';
import { errorText } from '../../utils/errorText.js';
import { EmptyState } from './EmptyState.js';

// What stands in for data that has not come: a spinner, or the `query`'s failure and a way to try again.
// The spinner is not Paper's, which animates in JavaScript on the web and slows the very read it waits for.
export function Loading({ query }) {
  const { t } = useTranslation();
  if (!query?.error)
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={tones.primary.main}
        style={styles.spinner}
      />
    );
  return (
    <EmptyState
      icon="alert-circle-outline"
      message={errorText(t, query.error, 'errors.loadFailed')}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: space.xxl },
});
