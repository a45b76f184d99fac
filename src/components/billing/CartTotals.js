import { StyleSheet } from 'react-native';
import { formatPercent, formatRupees } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { View } from '../common/primitives';
import { Text } from '../common/Text.js';

// The parts of the total, two to a row. `taxName` is SGST or UTGST.
export function CartTotals({ priced, discountBp, taxMode, taxName }) {
  const { t } = useTranslation();
  // With discounts on lines too, the sum is no longer that percentage.
  const isPercent = discountBp && priced.lines.every((line) => !line.lineDiscountPaise);
  const parts = [
    [t('billing.subtotal'), priced.subtotalPaise],
    [`${t('billing.discount')}${isPercent ? ` ${formatPercent(discountBp)}` : ''}`, -priced.discountPaise],
    taxMode === 'intra' && ['CGST', priced.cgstPaise],
    taxMode === 'intra' && [taxName, priced.sgstPaise],
    taxMode === 'inter' && ['IGST', priced.igstPaise],
    taxMode !== 'none' && [t('billing.taxable'), priced.taxablePaise],
    [t('billing.roundOff'), priced.roundOffPaise],
  ].filter(Boolean);
  return (
    <View testID="cart-totals" style={styles.grid}>
      {parts.map(([label, paise]) => (
        <View key={label} style={styles.part}>
          <Text variant="caption" tone="neutral">
            {label}
          </Text>
          <Text variant="caption">{formatRupees(paise)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  part: { width: '47%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
