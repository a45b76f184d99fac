import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ProductCard } from '../../components/billing/ProductCard.js';
import { Chips } from '../../components/common/Chips.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Row } from '../../components/common/Layout.js';
import { quantitiesByProduct } from '../../core/billing/cart.js';
import { useCounterState } from '../../hooks/billing/useCounter.js';
import { useCatalogue } from '../../hooks/common/useCatalogue.js';
import { colors, space } from '../../styles/theme.js';
import { CounterExtras } from './CounterExtras.js';
import { EmptyShop } from './EmptyShop.js';
import { ProductGrid } from './ProductGrid.js';

const ROW_LENGTH = 8;
const GRID_PAGE = 60;

// The most-sold products: one row, which opens into the category chips and the grid.
export function ProductShelf({ wide, open, actions, onOpen }) {
  const { t } = useTranslation();
  const { catalogue, state } = useCatalogue();
  const { cart } = useCounterState();
  const [{ categoryId, limit }, setView] = useState({ categoryId: null, limit: GRID_PAGE });
  const inCart = useMemo(() => quantitiesByProduct(cart), [cart]);
  const products = useMemo(
    () => state && (open ? catalogue.mostSold(limit, categoryId) : catalogue.mostSold(ROW_LENGTH)),
    [catalogue, state, open, limit, categoryId],
  );
  const chips = useMemo(() => {
    const categories = state && open ? catalogue.categories() : [];
    const options = categories.map(({ id, name }) => ({ value: id, label: name }));
    return (
      <Chips
        scroll
        label={t('billing.categories')}
        options={[{ value: null, label: t('billing.mostSold') }, ...options]}
        value={categoryId}
        onChange={(id) => setView({ categoryId: id, limit: GRID_PAGE })}
        style={styles.chips}
      />
    );
  }, [t, catalogue, state, open, categoryId]);

  if (!open) {
    return (
      <Row gap="none" style={[styles.strip, styles.row]}>
        <IconButton
          icon="grid-outline"
          tone="primary"
          label={t('billing.allProducts')}
          onPress={() => onOpen(true)}
        />
        <ScrollView
          horizontal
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
  const isEmptyShop = state.loaded && state.count === 0;
  return (
    <>
      <Row gap="none" style={styles.strip}>
        {!wide && <CounterExtras actions={actions} onShowCart={() => onOpen(false)} />}
        {!isEmptyShop && <Row grow>{chips}</Row>}
      </Row>
      {isEmptyShop ? (
        <EmptyShop />
      ) : (
        <ProductGrid
          key={categoryId}
          wide={wide}
          products={products}
          inCart={inCart}
          onPress={actions.addProduct}
          onEnd={() => products.length === limit && setView({ categoryId, limit: limit + GRID_PAGE })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { borderBottomWidth: 1, borderBottomColor: colors.hairline, backgroundColor: colors.surface },
  row: { paddingLeft: space.xs, paddingBottom: space.xs },
  cards: { gap: space.sm, paddingRight: space.md },
  chips: { paddingHorizontal: space.md },
});
