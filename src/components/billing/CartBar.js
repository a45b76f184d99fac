import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatRupees } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, IS_DARK, radius, shadow, size, space } from '../../styles/theme.js';
import { Button } from '../common/Button.js';
import { Row } from '../common/Layout.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';

const PayButton = memo(function PayButton(props) {
  const { t } = useTranslation();
  return (
    <Button
      kind={IS_DARK ? 'solid' : 'outlined'}
      tone="success"
      label={t('billing.pay')}
      style={styles.pay}
      {...props}
    />
  );
});

export function CartBar({ count, gstPaise, totalPaise, keys, onPress, onPay }) {
  const { t } = useTranslation();
  const total = formatRupees(totalPaise);
  return (
    <Row style={styles.bar}>
      <Touchable onPress={onPress} style={styles.figures}>
        <Text variant="small" tone="onSolid">
          {t('billing.items', { count })}
          {gstPaise > 0 && ` · GST ${formatRupees(gstPaise)}`}
        </Text>
        <Text
          testID="cart-total"
          aria-live="polite"
          variant={total.length > 10 ? 'strong' : 'title'}
          tone="onSolid"
        >
          {total}
        </Text>
      </Touchable>
      <PayButton keys={keys} onPress={onPay} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    margin: space.sm,
    paddingVertical: 6,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: radius.chip,
    backgroundColor: colors.charcoal,
    ...shadow.raised,
  },
  figures: { flex: 1, minHeight: size.target + space.xs, justifyContent: 'center' },
  pay: { minWidth: 112, borderColor: 'transparent' },
});
