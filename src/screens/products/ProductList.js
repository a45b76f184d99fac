import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState.js';
import { View } from '../../components/common/primitives';
import { Text } from '../../components/common/Text.js';
import { StockTools } from '../../components/stock/StockTools.js';
import { formatCount } from '../../core/money/format.js';
import { useCatalogue } from '../../hooks/common/useCatalogue.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { useUnfinishedWork } from '../../hooks/stock/useUnfinishedWork.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { RecordList } from '../common/RecordList.js';
import { BulkActions } from './BulkActions.js';
import { ProductDetail } from './ProductDetailScreen.js';
import { NO_FILTER } from './ProductFilters.js';
import { ProductRow } from './ProductRow.js';
import { useProductColumns } from './useProductColumns.js';

export function Tools({ inline }) {
  const navigation = useNavigation();
  return <StockTools inline={inline} unfinished={useUnfinishedWork()} onOpen={navigation.navigate} />;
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

// The choice outlasts a search, so that products can be gathered by several.
function PickedActions({ picked, onPick }) {
  const { catalogue, state } = useCatalogue();
  const products = useMemo(
    () => (state.loaded ? [...new Set([...picked].map(catalogue.get))].filter(Boolean) : []),
    [catalogue, state, picked],
  );
  return <BulkActions products={products} onClear={() => onPick(new Set())} />;
}

// Memoised, so that neither a key press nor opening another screen waits for its rows.
export const ProductList = memo(function ProductList({ rows, filter, picked, onPick, onFilter, onEnd }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const open = useCallback(({ id }) => navigation.navigate('ProductDetail', { productId: id }), [navigation]);
  return (
    <View testID="product-list" style={styles.list}>
      <RecordList
        label={t('tabs.Products')}
        rows={rows}
        columns={useProductColumns()}
        renderCard={(row) => (
          <View style={styles.card}>
            {row.isHeading ? <CategoryHeading row={row} /> : <ProductRow product={row} onPress={open} />}
          </View>
        )}
        renderDetail={(product) => <ProductDetail product={product} navigation={navigation} />}
        onOpen={({ id }) => navigation.navigate('ProductForm', { productId: id })}
        onEndReached={onEnd}
        header={
          isWide ? null : <View style={[styles.card, styles.top]}>{filter.query ? null : <Tools />}</View>
        }
        empty={<NoMatch filter={filter} onFilter={onFilter} />}
        picked={picked}
        onPick={onPick}
        pickedActions={<PickedActions picked={picked} onPick={onPick} />}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  list: { flex: 1 },
  card: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  top: { paddingTop: space.xs },
  heading: { paddingTop: space.xs },
});
