import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatQty } from '../../core/money/format.js';
import { inWholePacks } from '../../core/purchases/packs.js';
import { isLowStock } from '../../core/stock/level.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { quantityText } from '../../utils/quantityText.js';
import { IconButton } from '../common/IconButton.js';
import { Row } from '../common/Layout.js';
import { Pill } from '../common/Pill.js';
import { ProductName } from '../common/ProductName.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { boughtText, joined } from '../purchases/purchaseWords.js';
import { cardStyles } from './CardList.js';
import { stockPillProps } from './stockLevels.js';

const URGENT_DAYS = 2;

// These give the props of a Pill and a Text. As components, each would cost every row another useTranslation.
function urgencyOf(t, { product, daysLeft }) {
  if (product.stockMilli <= 0 || daysLeft === null) return stockPillProps(t, product);
  const label = daysLeft === 0 ? t('stock.low.endsToday') : t('stock.low.daysLeft', { count: daysLeft });
  return { label, tone: daysLeft <= URGENT_DAYS ? 'danger' : 'warning' };
}

function adviceOf(t, { product, supply, orderMilli, onOrderMilli }) {
  if (orderMilli === null)
    return { variant: 'caption', tone: 'muted', children: t('stock.low.tooLittleHistory') };
  const words = joined(
    onOrderMilli > 0 && t('stock.low.onOrder', { quantity: quantityText(t, onOrderMilli, product.unit) }),
    orderMilli > 0 &&
      t('stock.low.suggestion', {
        quantity: boughtText(t, inWholePacks(orderMilli, supply?.pack), product.unit),
      }),
  );
  return { variant: 'label', tone: orderMilli > 0 ? 'primary' : 'success', children: words };
}

export const LowStockRow = memo(function LowStockRow({ item, selected, onToggle, onOpen }) {
  const { t } = useTranslation();
  const { product } = item;
  return (
    <Row gap="none" style={cardStyles.card}>
      <IconButton
        role="checkbox"
        aria-checked={selected}
        icon={selected ? 'checkbox' : 'square-outline'}
        tone={selected ? 'primary' : 'muted'}
        label={t('stock.low.select', { name: product.name })}
        onPress={() => onToggle(product.id)}
      />
      <Touchable onPress={() => onOpen(product)} style={styles.words}>
        <Row>
          <ProductName grow name={product.name} most={60} />
          <Pill {...urgencyOf(t, item)} />
        </Row>
        <Text variant="caption" tone="neutral">
          {t(isLowStock(product) ? 'stock.low.stockAndLevel' : 'stock.low.runsOutFirst', {
            quantity: quantityText(t, product.stockMilli, product.unit),
            level: formatQty(product.lowStockMilli ?? 0),
          })}
        </Text>
        <Text {...adviceOf(t, item)} />
      </Touchable>
    </Row>
  );
});

const styles = StyleSheet.create({
  words: { flex: 1, paddingVertical: space.sm, paddingRight: space.md },
});
