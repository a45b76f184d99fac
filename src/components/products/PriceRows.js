import { StyleSheet } from 'react-native';
import { formatRupeesShort } from '../../core/money/format.js';
import { packPrice } from '../../core/products/packs.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { size } from '../../styles/theme.js';
import { quantityText } from '../../utils/quantityText.js';
import { IconButton } from '../common/IconButton.js';
import { Row } from '../common/Layout.js';
import { ListRow } from '../common/ListRow.js';
import { Text } from '../common/Text.js';

// A row inside a card that has its own padding.
export const InnerRow = ({ style, ...props }) => <ListRow {...props} style={[styles.inner, style]} />;

export function PackRow({ pack, product, onPress }) {
  const { t } = useTranslation();
  return (
    <InnerRow
      title={pack.name}
      subtitle={[quantityText(t, pack.factorMilli, product.unit), ...pack.barcodes].join(' · ')}
      right={
        <Text variant="strong" tone="primary">
          {formatRupeesShort(packPrice(pack, product).salePricePaise)}
        </Text>
      }
      chevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}

export function OldPriceRow({ product: { oldPrice, unit }, onPress, onDrop }) {
  const { t } = useTranslation();
  const [price, mrp] = [oldPrice.salePricePaise, oldPrice.mrpPaise].map(formatRupeesShort);
  const quantity = oldPrice.leftMilli != null && quantityText(t, oldPrice.leftMilli, unit);
  return (
    <Row gap="none">
      <InnerRow
        title={t('products.oldPrice.summary', { price, mrp })}
        subtitle={quantity ? t('products.oldPrice.left', { quantity }) : null}
        onPress={onPress}
        style={styles.grow}
      />
      <IconButton icon="trash-outline" tone="danger" label={t('products.oldPrice.drop')} onPress={onDrop} />
    </Row>
  );
}

const styles = StyleSheet.create({
  inner: { minHeight: size.target, paddingHorizontal: 0, borderBottomWidth: 0 },
  grow: { flex: 1 },
});
