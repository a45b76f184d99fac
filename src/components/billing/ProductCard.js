import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatQty } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, radius, shadow, size, space, tones, type } from '../../styles/theme.js';
import { Pill } from '../common/Pill.js';
import { View } from '../common/primitives';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { priceText } from './priceText.js';
import { StockLeft } from './StockLeft.js';

// Characters. A longer price is drawn smaller, and never cut.
const LONG_PRICE = 9;

// `compact` is the one-line form for the most-sold row. Tab skips the cards: a keyboard uses the search box.
export const ProductCard = memo(function ProductCard({ product, inCartMilli, compact, Picture, onPress }) {
  const { t } = useTranslation();
  const price = priceText(t, product.salePricePaise, product.unit);
  const priceVariant = compact ? 'label' : 'strong';
  const inCart = inCartMilli ? formatQty(inCartMilli) : null;
  return (
    <Touchable
      testID={compact ? 'most-sold-card' : 'product-card'}
      label={[product.name, price, inCart && t('billing.inCart', { quantity: inCart })]
        .filter(Boolean)
        .join(', ')}
      tabIndex={-1}
      onPress={() => onPress(product)}
      style={[styles.card, compact ? styles.compact : styles.full, inCart && styles.inCart]}
    >
      {!compact && <Picture product={product} size={32} />}
      <Text variant="small" center={!compact} numberOfLines={compact ? 1 : 2} style={!compact && styles.name}>
        {product.name}
      </Text>
      <View style={!compact && styles.foot}>
        <Text center={!compact} variant={price.length > LONG_PRICE ? 'small' : priceVariant} tone="primary">
          {price}
        </Text>
        {!compact && <StockLeft product={product} />}
      </View>
      {inCart && (
        <Pill solid tone="danger" label={inCart} style={[styles.count, compact && styles.countLow]} />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    position: 'relative',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    ...shadow.faint,
  },
  full: { flex: 1, alignItems: 'center', padding: 6, gap: 2 },
  compact: { width: 128, minHeight: size.target, justifyContent: 'center', paddingHorizontal: space.sm },
  inCart: { borderColor: tones.primary.border, backgroundColor: tones.primary.tint },
  name: { minHeight: type.small.lineHeight * 2 },
  foot: { alignItems: 'center', maxWidth: '100%' },
  count: { position: 'absolute', top: space.xs, right: space.xs },
  countLow: { top: 24 },
});
