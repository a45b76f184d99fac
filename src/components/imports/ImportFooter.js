import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { radius, space } from '../../styles/theme.js';
import { Button } from '../common/Button.js';
import { Text } from '../common/Text.js';

export function ImportFooter({ kind, plan, work, progress, onImport }) {
  const { t } = useTranslation();
  const count = plan.counts.added + plan.counts.changed;
  const waitsForRate = count > 0 && plan.needsRate;
  const leftOut =
    count > 0 && plan.errors.length > 0 && t('imports.errorsLeftOut', { count: plan.errors.length });
  const note = waitsForRate ? t('imports.rateNeeded') : leftOut;
  return (
    <>
      {work === 'saving' && (
        <View style={styles.track}>
          <ProgressBar
            accessibilityLabel={t('imports.saving')}
            animatedValue={progress}
            style={styles.track}
          />
        </View>
      )}
      {note && work !== 'saving' ? (
        <Text center variant="caption" tone="danger">
          {note}
        </Text>
      ) : null}
      <Button
        label={count > 0 ? t(`imports.${kind}.import`, { count }) : t('imports.nothingToImport')}
        disabled={count === 0 || waitsForRate}
        busy={Boolean(work)}
        onPress={onImport}
      />
    </>
  );
}

const styles = StyleSheet.create({
  track: { height: space.sm, borderRadius: radius.round },
});
