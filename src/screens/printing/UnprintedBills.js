import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Icon } from '../../components/common/Icon.js';
import { Column, Row } from '../../components/common/Layout.js';
import { Text } from '../../components/common/Text.js';
import { Touchable } from '../../components/common/Touchable.js';
import { useUnprinted } from '../../hooks/printing/useUnprinted.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { radius, space, tones } from '../../styles/theme.js';

// For Billing. It takes no room while every bill has printed.
export function UnprintedBills({ style }) {
  const { t } = useTranslation();
  const { list, reason, printAll, explain } = useUnprinted();
  if (list.length === 0) return null;
  return (
    <Row role="status" gap="none" testID="unprinted" style={[styles.strip, style]}>
      <Touchable onPress={explain} style={styles.why}>
        <Icon name="print" size={20} tone="warning" />
        <Column grow gap="none">
          <Text variant="label" tone="warning">
            {t('printing.unprinted.count', { count: list.length })}
          </Text>
          <Text variant="small" tone="warning" numberOfLines={1}>
            {t(reason ? `printing.failures.${reason}` : 'printing.unprinted.seeWhich')}
          </Text>
        </Column>
      </Touchable>
      <Button small kind="plain" tone="warning" label={t('printing.unprinted.print')} onPress={printAll} />
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingRight: space.xs,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: tones.warning.border,
    backgroundColor: tones.warning.tint,
  },
  why: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
  },
});
