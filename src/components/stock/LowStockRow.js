import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatQty } from '../../core/money/format.js';
import { space } from '../../styles/theme.js';
import { quantityText } from '../../utils/quantityText.js';
import { IconButton } from '../common/IconButton.js';
import { Row } from '../common/Layout.js';
import { Pill } from '../common/Pill.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { cardStyles } from './CardList.js';
import { StockPill } from './StockPill.js';

const URGENT_DAYS = 2;

function Urgency({ item: { product, daysLeft } }) {
  const { t } = useTranslation();
  if (product.stockMilli <= 0 || daysLeft === null) return <StockPill product={product} />;
  const label = daysLeft === 0 ? t('stock.low.endsToday') : t('stock.low.daysLeft', { count: daysLeft });
  return <Pill label={label} tone={daysLeft <= URGENT_DAYS ? 'danger' : 'warning'} />;
}

function Advice({ item: { product, orderMilli, onOrderMilli } }) {
  const { t } = useTranslation();
  const quantity = quantityText(t, onOrderMilli || orderMilli || 0, product.unit);
  if (onOrderMilli > 0)
    return (
      <Text variant="label" tone="success">
        {t('stock.low.onOrder', { quantity })}
      </Text>
    );
  if (orderMilli !== null)
    return (
      <Text variant="label" tone="primary">
        {t('stock.low.suggestion', { quantity })}
      </Text>
    );
  return (
    <Text variant="caption" tone="muted">
      {t('stock.low.tooLittleHistory')}
    </Text>
  );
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
          <Text grow numberOfLines={2}>
            {product.name}
          </Text>
          <Urgency item={item} />
        </Row>
        <Text variant="caption" tone="neutral">
          {t('stock.low.stockAndLevel', {
            quantity: quantityText(t, product.stockMilli, product.unit),
            level: formatQty(product.lowStockMilli),
          })}
        </Text>
        <Advice item={item} />
      </Touchable>
    </Row>
  );
});

const styles = StyleSheet.create({
  words: { flex: 1, paddingVertical: space.sm, paddingRight: space.md },
});
