import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Text } from '../../components/common/Text.js';
import { CardList } from '../../components/stock/CardList.js';
import { StockTools } from '../../components/stock/StockTools.js';
import { formatCount } from '../../core/money/format.js';
import { useUnfinishedWork } from '../../hooks/stock/useUnfinishedWork.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { NO_FILTER } from './ProductFilters.js';
import { ProductRow } from './ProductRow.js';

function Tools() {
  const navigation = useNavigation();
  return <StockTools unfinished={useUnfinishedWork()} onOpen={navigation.navigate} />;
}

function CategoryHeading({ row: { category, count } }) {
  const { t } = useTranslation();
  return (
    <Text role="heading" aria-level={2} variant="label" tone="neutral" style={styles.heading}>
      {`${category ?? t('products.noCategory')} · ${formatCount(count)}`}
    </Text>
  );
}

function NoMatch({ filter, onFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = filter.query.trim();
  const canAdd = name && filter.stock === 'all' && !filter.category && !filter.brand;
  const action = canAdd
    ? { label: t('products.addNamed', { name }), onPress: () => navigation.navigate('ProductForm', { name }) }
    : { label: t('products.clearFilters'), onPress: () => onFilter(NO_FILTER) };
  return <EmptyState icon="search-outline" message={t('products.noMatch')} action={action} />;
}

// Memoised, so that neither a key press nor opening another screen waits for its rows.
export const ProductList = memo(function ProductList({ rows, filter, onFilter, onEnd }) {
  const navigation = useNavigation();
  const open = useCallback(({ id }) => navigation.navigate('ProductDetail', { productId: id }), [navigation]);
  return (
    <CardList
      testID="product-list"
      data={rows}
      renderItem={({ item }) =>
        item.isHeading ? <CategoryHeading row={item} /> : <ProductRow product={item} onPress={open} />
      }
      onEndReached={onEnd}
      ListHeaderComponent={filter.query ? null : Tools}
      ListEmptyComponent={<NoMatch filter={filter} onFilter={onFilter} />}
    />
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: space.xs },
});
