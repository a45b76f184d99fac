import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Pill } from '../../components/common/Pill.js';
import { Text } from '../../components/common/Text.js';
import { stockPillProps } from '../../components/stock/stockLevels.js';
import { formatRupeesShort } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { tones } from '../../styles/theme.js';
import { quantityText } from '../../utils/quantityText.js';
import { ProductCardRow } from './ProductCardRow.js';

export const ProductRow = memo(function ProductRow({ product, highlighted, onPress }) {
  const { t } = useTranslation();
  const subtitle = (
    <Text variant="caption" tone="neutral" numberOfLines={1}>
      <Text variant="label" tone="primary">
        {formatRupeesShort(product.salePricePaise)}
      </Text>
      {product.brand ? ` · ${product.brand}` : ''}
    </Text>
  );
  return (
    <ProductCardRow
      product={product}
      subtitle={subtitle}
      onPress={() => onPress(product)}
      style={highlighted && styles.highlighted}
    >
      {product.tracked && <Text variant="strong">{quantityText(t, product.stockMilli, product.unit)}</Text>}
      <Pill {...stockPillProps(t, product)} />
    </ProductCardRow>
  );
});

const styles = StyleSheet.create({
  highlighted: { backgroundColor: tones.primary.tint },
});
