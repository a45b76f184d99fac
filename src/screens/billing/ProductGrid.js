import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ProductCard } from '../../components/billing/ProductCard.js';
import { ScrollView, View } from '../../components/common/primitives';
import { Text } from '../../components/common/Text.js';
import { useMostSold } from '../../hooks/billing/useMostSold.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { size, space, TEXT_SCALE } from '../../styles/theme.js';
import { ProductPicture } from '../products/ProductPicture.js';

const CARD_WIDTH = { phone: 110, wide: 150 };
const LEAST_CARD_HEIGHT = 84;
// The header, search box, chips and tabs.
const AROUND_HEIGHT = 200;
// A name of three lines takes about this much of a card's width for each character.
const POINTS_PER_LETTER = 4;
// Nobody scrolls further to find a product, and every card drawn slows each change to the cart.
const MOST_CARDS = 300;

// Draws a screenful of cards, and more as they are scrolled to.
export function ProductGrid({ wide, categoryId, onPress }) {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const width = (window.width - (wide ? size.cart + size.rail : 0) - space.lg) / TEXT_SCALE;
  const columns = Math.max(2, Math.floor(width / CARD_WIDTH[wide ? 'wide' : 'phone']));
  const rows = Math.max(1, Math.ceil((window.height - AROUND_HEIGHT) / LEAST_CARD_HEIGHT));
  const [screens, setScreens] = useState(1);
  const limit = Math.min(screens * rows * columns, MOST_CARDS);
  const { products, inCart } = useMostSold(limit, categoryId);
  const cell = useMemo(
    () => ({ width: `${Math.floor(10000 / columns) / 100}%`, padding: space.xs }),
    [columns],
  );

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="always"
      onNearEnd={() => products.length === limit && setScreens(screens + 1)}
      contentContainerStyle={styles.grid}
    >
      {products.map((product, at) => (
        <View key={at} style={cell}>
          <ProductCard
            product={product}
            inCartMilli={inCart.get(product.id)}
            nameLength={Math.round(width / columns / POINTS_PER_LETTER)}
            Picture={ProductPicture}
            onPress={onPress}
          />
        </View>
      ))}
      {products.length === MOST_CARDS && (
        <Text center variant="caption" tone="muted" style={styles.rest}>
          {t('common.searchForMore')}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: space.sm },
  rest: { width: '100%', padding: space.lg },
});
