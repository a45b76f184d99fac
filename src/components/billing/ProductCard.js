import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatQty } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, radius, size, space, TEXT_SCALE, tones, type } from '../../styles/theme.js';
import { Pill } from '../common/Pill.js';
import { View } from '../common/primitives';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { priceText } from './priceText.js';
import { ProductName } from '../common/ProductName.js';
import { StockLeft } from './StockLeft.js';

const COMPACT_NAME_LENGTH = 22;

// `compact` is the one-line form for the most-sold row. Tab skips the cards: a keyboard uses the search box.
export const ProductCard = memo(function ProductCard({ product, inCartMilli, onPress, ...look }) {
  const { compact, nameLength = COMPACT_NAME_LENGTH, Picture } = look;
  const { t } = useTranslation();
  const price = priceText(t, product.salePricePaise, product.unit);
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
      {Picture && product.imageId ? (
        <View style={styles.photo}>
          <Picture product={product} size={size.target} />
        </View>
      ) : null}
      <ProductName
        name={product.name}
        most={nameLength}
        variant={compact ? 'small' : 'name'}
        style={!compact && styles.name}
      />
      <Text variant="label" tone="primary" style={compact && styles.besideCount}>
        {price}
      </Text>
      {!compact && <StockLeft product={product} />}
      {inCart && (
        <Pill solid tone="danger" label={inCart} style={compact ? styles.countInside : styles.count} />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    position: 'relative',
    alignItems: 'flex-start',
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  full: { flexGrow: 1, paddingVertical: 6, gap: 2 },
  compact: { minWidth: 112, minHeight: size.target, justifyContent: 'center' },
  inCart: { borderColor: tones.primary.main, backgroundColor: tones.primary.tint },
  photo: { height: size.target, marginTop: 2 },
  name: { flexGrow: 1, alignSelf: 'stretch', minHeight: type.name.lineHeight * 2 },
  count: { position: 'absolute', top: -space.sm, right: -space.xs },
  besideCount: { marginRight: space.xl * TEXT_SCALE },
  countInside: { position: 'absolute', bottom: space.xs, right: space.xs },
});
