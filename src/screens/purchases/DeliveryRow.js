import { StyleSheet } from 'react-native';
import { Column } from '../../components/common/Layout.js';
import { Text } from '../../components/common/Text.js';
import { MarginNote } from '../../components/purchases/MarginNote.js';
import { boughtText, joined } from '../../components/purchases/purchaseWords.js';
import { cardStyles } from '../../components/stock/CardList.js';
import { QuantityChange } from '../../components/stock/QuantityChange.js';
import { dayText } from '../../core/calendar/dateText.js';
import { formatQty, formatRupeesShort } from '../../core/money/format.js';
import { receivedMilli } from '../../core/purchases/packs.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, space } from '../../styles/theme.js';
import { quantityText } from '../../utils/quantityText.js';
import { ProductCardRow } from '../products/ProductCardRow.js';

const Caption = ({ children, tone = 'neutral' }) =>
  children ? (
    <Text variant="caption" tone={tone}>
      {children}
    </Text>
  ) : null;

// The free goods, discount and expiry of a line, as far as it has them.
export const extrasText = (t, line, unit) =>
  joined(
    line.freeMilli > 0 && t('purchases.free', { quantity: quantityText(t, line.freeMilli, unit) }),
    line.discountPaise > 0 && t('purchases.off', { amount: formatRupeesShort(line.discountPaise) }),
    line.expiryDay && t('purchases.expires', { day: dayText(t, line.expiryDay) }),
  );

// In a correction the stock has these goods already, so it is not shown.
export function DeliveryRow({ line, isCorrection, onPress, onPrice }) {
  const { t } = useTranslation();
  const { product, prices, margin } = line;
  const beforeMilli = product.tracked ? product.stockMilli : 0;
  const newPrices = ['salePricePaise', 'mrpPaise']
    .filter((name) => name in prices)
    .map(
      (name) => `${t(`products.${name}`)} ${prices[name] === null ? '–' : formatRupeesShort(prices[name])}`,
    );
  const subtitle = (
    <>
      <Caption>
        {!isCorrection &&
          t('stock.delivery.stockAfter', {
            before: formatQty(beforeMilli),
            after: quantityText(t, beforeMilli + receivedMilli(line), product.unit),
          })}
      </Caption>
      <Caption>
        {joined(line.pack && boughtText(t, line, product.unit), extrasText(t, line, product.unit))}
      </Caption>
      <Caption tone="primary">{joined(...newPrices)}</Caption>
    </>
  );
  return (
    <Column gap="none" style={cardStyles.card}>
      <ProductCardRow product={product} subtitle={subtitle} style={styles.row} onPress={onPress}>
        <QuantityChange changeMilli={receivedMilli(line)} />
        <Caption>
          {line.valuePaise !== null && formatRupeesShort(line.amountPaise - line.discountPaise)}
        </Caption>
      </ProductCardRow>
      {(margin?.hasRisen || margin?.isLoss) && (
        <MarginNote margin={margin} name={product.name} style={styles.margin} onAccept={onPrice} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { borderWidth: 0, boxShadow: 'none' },
  margin: {
    marginHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
