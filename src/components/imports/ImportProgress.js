import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { radius, space } from '../../styles/theme.js';
import { EmptyState } from '../common/EmptyState.js';

// No spinner: on the web its frames take the time that the import needs.
export function ImportProgress({ progress }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="download-outline" message={t('imports.saving')}>
      <View style={styles.track}>
        <ProgressBar aria-label={t('imports.saving')} animatedValue={progress} style={styles.track} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: space.sm, borderRadius: radius.round },
});
