import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, size, space, tones } from '../../styles/theme.js';
import { View } from '../common/primitives';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { priceText } from './priceText.js';
import { ProductName } from '../common/ProductName.js';
import { StockLeft } from './StockLeft.js';

export const SUGGESTION_HEIGHT = size.target + space.xs;
const NAME_LENGTH = 120;

// `highlighted` is the one that Enter adds.
export const SuggestionRow = memo(function SuggestionRow({ product, highlighted, onPress }) {
  const { t } = useTranslation();
  const price = (
    <Text variant="strong" tone="primary">
      {priceText(t, product.salePricePaise, product.unit)}
    </Text>
  );
  return (
    <Touchable
      testID="suggestion"
      onPress={() => onPress(product)}
      style={[styles.row, highlighted && styles.highlighted]}
    >
      <ProductName grow name={product.name} most={NAME_LENGTH} />
      {product.tracked ? (
        <View style={styles.figures}>
          {price}
          <StockLeft product={product} />
        </View>
      ) : (
        price
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: SUGGESTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 2,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    outlineOffset: -2,
  },
  figures: { alignItems: 'flex-end' },
  highlighted: { backgroundColor: tones.primary.tint },
});
