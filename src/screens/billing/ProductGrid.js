import chunk from 'lodash/chunk.js';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { ProductCard } from '../../components/billing/ProductCard.js';
import { View } from '../../components/common/primitives';
import { useMostSold } from '../../hooks/billing/useMostSold.js';
import { size, space } from '../../styles/theme.js';
import { ProductPicture } from '../products/ProductPicture.js';

const CARD_WIDTH = 136;
const FEWEST_COLUMNS = 3;
const PAGE = 60;

export function ProductGrid({ wide, categoryId, onPress }) {
  const [limit, setLimit] = useState(PAGE);
  const { products, inCart } = useMostSold(limit, categoryId);
  const width = useWindowDimensions().width - (wide ? size.cart : 0);
  const columns = Math.max(FEWEST_COLUMNS, Math.floor(width / CARD_WIDTH));
  const rows = useMemo(() => chunk(products, columns), [products, columns]);
  const renderRow = ({ item }) => (
    <View style={styles.row}>
      {item.map((product, at) => (
        <View key={at} style={[styles.cell, { width: `${100 / columns}%` }]}>
          <ProductCard
            product={product}
            inCartMilli={inCart.get(product.id)}
            Picture={ProductPicture}
            onPress={onPress}
          />
        </View>
      ))}
    </View>
  );
  return (
    <FlatList
      tabIndex={0}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(_, at) => String(at)}
      initialNumToRender={5}
      maxToRenderPerBatch={2}
      windowSize={3}
      keyboardShouldPersistTaps="always"
      onEndReached={() => products.length === limit && setLimit(limit + PAGE)}
      contentContainerStyle={styles.grid}
    />
  );
}

const styles = StyleSheet.create({
  grid: { padding: space.sm },
  row: { flexDirection: 'row' },
  cell: { padding: space.xs },
});
