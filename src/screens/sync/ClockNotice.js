import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/common/Button.js';
import { Row } from '../../components/common/Layout.js';
import { Text } from '../../components/common/Text.js';
import { useClockDoubt } from '../../hooks/sync/useClockCheck.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space, tones } from '../../styles/theme.js';

// Under every screen, since counts, payments and expenses are dated too.
export function ClockNotice() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const doubt = useClockDoubt();
  if (!doubt) return null;
  return (
    <Row role="status" style={[styles.strip, { paddingBottom: space.sm + bottom }]}>
      <Text variant="caption" tone="warning" style={styles.message}>
        {doubt.message}
      </Text>
      <Row>
        {doubt.trustDevice && (
          <Button
            small
            kind="plain"
            tone="warning"
            label={t('clock.deviceIsRight')}
            onPress={doubt.trustDevice}
          />
        )}
        <Button
          small
          kind="outlined"
          tone="warning"
          label={t(doubt.trustDevice ? 'common.ok' : 'clock.deviceIsRight')}
          onPress={doubt.accept}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingTop: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: tones.warning.tint,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
