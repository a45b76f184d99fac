import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { space } from '../../styles/theme.js';
import { errorText } from '../../utils/errorText.js';
import { EmptyState } from './EmptyState.js';

// What stands in for data that has not come: a spinner, or the `query`'s failure and a way to try again.
export function Loading({ query }) {
  const { t } = useTranslation();
  if (!query?.error) return <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />;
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
