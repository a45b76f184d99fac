import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { PAYMENT_MODES } from '../../core/billing/payment.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, MODE_TONES, radius, space, tones } from '../../styles/theme.js';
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

const modeKey = (mode) => `F${PAYMENT_MODES.indexOf(mode) + 1}`;

export const ModeTiles = memo(function ModeTiles({ value, onChange, showKeys }) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('payment.mode')}>
      {PAYMENT_MODES.map((mode) => {
        const tone = mode === value ? MODE_TONES[mode] : 'neutral';
        return (
          <Touchable
            key={mode}
            role="radio"
            label={t(`modes.${mode}`)}
            aria-checked={mode === value}
            onPress={() => onChange(mode)}
            style={[styles.tile, mode === value && chosen[mode]]}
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
});

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
});

const chosen = StyleSheet.create(
  Object.fromEntries(
    Object.entries(MODE_TONES).map(([mode, tone]) => [
      mode,
      {
        borderColor: tones[tone].text,
        backgroundColor: tones[tone].tint,
        boxShadow: `inset 0 0 0 1px ${tones[tone].text}`,
      },
    ]),
  ),
);
