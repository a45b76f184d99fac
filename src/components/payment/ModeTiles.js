import { StyleSheet } from 'react-native';
import { PAYMENT_MODES } from '../../core/billing/payment.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, radius, space, tones } from '../../styles/theme.js';
import { Icon } from '../common/Icon.js';
import { KeyHint } from '../common/KeyHint.js';
import { Row } from '../common/Layout.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';

const MODE_ICONS = {
  cash: 'cash-outline',
  upi: 'qr-code-outline',
  credit: 'book-outline',
  split: 'pie-chart-outline',
};

export const modeKey = (mode) => `F${PAYMENT_MODES.indexOf(mode) + 1}`;

export function ModeTiles({ value, onChange, showKeys }) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('payment.mode')}>
      {PAYMENT_MODES.map((mode) => {
        const tone = mode === value ? 'primary' : 'neutral';
        return (
          <Touchable
            key={mode}
            role="radio"
            label={t(`modes.${mode}`)}
            aria-checked={mode === value}
            onPress={() => onChange(mode)}
            style={[styles.tile, mode === value && styles.chosen]}
          >
            <Row gap="xs">
              <Icon name={MODE_ICONS[mode]} tone={tone} />
              {showKeys && <KeyHint keys={modeKey(mode)} />}
            </Row>
            <Text variant="label" tone={tone}>
              {t(`modes.${mode}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  chosen: { borderColor: tones.primary.main, backgroundColor: tones.primary.tint },
});
