import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslation } from '../../locales/useTranslation.js';
import { tones } from '../../styles/theme.js';
import { errorText } from '../../utils/errorText.js';
import { EmptyState } from './EmptyState.js';
import { View } from './primitives';

// Most reads end sooner, and a spinner would only flash and slow them.
const SPINNER_DELAY_MS = 250;

// Not Paper's spinner, which animates in JavaScript on the web.
function Waiting() {
  const { t } = useTranslation();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.waiting}>
      {isSlow && <ActivityIndicator aria-hidden size="large" color={tones.primary.main} />}
    </View>
  );
}

// What stands in for data that has not come: a spinner, or the `query`'s failure and a way to try again.
export function Loading({ query }) {
  const { t } = useTranslation();
  if (!query?.error) return <Waiting />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      message={errorText(t, query.error, 'errors.loadFailed')}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}

const styles = StyleSheet.create({
  waiting: { minHeight: 100, justifyContent: 'center' },
});
