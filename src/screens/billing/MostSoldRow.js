import { StyleSheet } from 'react-native';
import { ProductCard } from '../../components/billing/ProductCard.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Row } from '../../components/common/Layout.js';
import { ScrollView } from '../../components/common/primitives';
import { useMostSold } from '../../hooks/billing/useMostSold.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, space } from '../../styles/theme.js';

const LENGTH = 8;

export function MostSoldRow({ actions, onOpenGrid }) {
  const { t } = useTranslation();
  const { products, inCart } = useMostSold(LENGTH);
  return (
    <Row gap="none" style={styles.row}>
      <IconButton icon="grid-outline" tone="primary" label={t('billing.allProducts')} onPress={onOpenGrid} />
      <ScrollView
        horizontal
        tabIndex={0}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      >
        {products.map((product) => (
          <ProductCard
            compact
            key={product.id}
            product={product}
            inCartMilli={inCart.get(product.id)}
            onPress={actions.addProduct}
          />
        ))}
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: space.xs,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  cards: { gap: space.sm, paddingRight: space.md },
});
