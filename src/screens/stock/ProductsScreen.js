import { useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Text } from '../../components/common/Text.js';
import { CardList } from '../../components/stock/CardList.js';
import { StockTools } from '../../components/stock/StockTools.js';
import { formatCount } from '../../core/money/format.js';
import { useProductList } from '../../hooks/stock/useProductList.js';
import { useProductScanner } from '../../hooks/stock/useProductScanner.js';
import { useSampleCatalogue } from '../../hooks/stock/useSampleCatalogue.js';
import { useUnfinishedWork } from '../../hooks/stock/useUnfinishedWork.js';
import { space } from '../../styles/theme.js';
import { Screen } from '../common/Screen.js';
import { CatalogueLoading } from './CatalogueLoading.js';
import { NO_FILTER, ProductFilters } from './ProductFilters.js';
import { ProductRow } from './ProductRow.js';
import { ProductsMenu } from './ProductsMenu.js';

function CategoryHeading({ category, count }) {
  const { t } = useTranslation();
  return (
    <Text role="heading" aria-level={2} variant="label" tone="neutral" style={styles.heading}>
      {`${category ?? t('products.noCategory')} · ${formatCount(count)}`}
    </Text>
  );
}

function EmptyShop({ onAdd, onImport }) {
  const { t } = useTranslation();
  const samples = useSampleCatalogue();
  return (
    <EmptyState
      icon="cube-outline"
      message={t('products.empty')}
      action={{ label: t('products.add'), onPress: onAdd }}
    >
      <Button kind="tinted" label={t('products.import')} onPress={onImport} />
      <Button kind="plain" label={t('products.addSamples')} busy={samples.busy} onPress={samples.add} />
    </EmptyState>
  );
}

function NoMatch({ filter, onAdd, onClear }) {
  const { t } = useTranslation();
  const name = filter.query.trim();
  const canAdd = name && filter.stock === 'all' && !filter.category && !filter.brand;
  const action = canAdd
    ? { label: t('products.addNamed', { name }), onPress: () => onAdd({ name }) }
    : { label: t('products.clearFilters'), onPress: onClear };
  return <EmptyState icon="search-outline" message={t('products.noMatch')} action={action} />;
}

export function ProductsScreen({ navigation }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(NO_FILTER);
  const list = useProductList(useDeferredValue(filter));
  const unfinished = useUnfinishedWork();
  const open = useCallback(({ id }) => navigation.navigate('ProductDetail', { productId: id }), [navigation]);
  const add = (prefill) => navigation.navigate('ProductForm', prefill);
  const importFile = () => navigation.navigate('ImportProducts');
  const lookUp = useProductScanner({
    onShared: (query) => setFilter({ ...NO_FILTER, query }),
    onFound: open,
    onUnknown: (barcode) => add({ barcode }),
  });

  const renderRow = useCallback(
    ({ item }) =>
      item.isHeading ? <CategoryHeading {...item} /> : <ProductRow product={item} onPress={open} />,
    [open],
  );

  function body() {
    if (!list.loaded) return <CatalogueLoading />;
    if (list.isEmptyShop) return <EmptyShop onAdd={() => add()} onImport={importFile} />;
    return (
      <>
        <ProductFilters filter={filter} counts={list.counts} onChange={setFilter} onCode={lookUp} />
        <CardList
          key={list.view}
          testID="product-list"
          data={list.rows}
          renderItem={renderRow}
          onEndReached={list.showMore}
          ListHeaderComponent={
            filter.query ? null : <StockTools unfinished={unfinished} onOpen={navigation.navigate} />
          }
          ListEmptyComponent={<NoMatch filter={filter} onAdd={add} onClear={() => setFilter(NO_FILTER)} />}
        />
      </>
    );
  }

  const actions = (
    <>
      {!list.isEmptyShop && (
        <IconButton tinted tone="primary" icon="add" label={t('products.add')} onPress={() => add()} />
      )}
      <ProductsMenu onImport={importFile} />
    </>
  );
  return (
    <Screen title={t('tabs.Products')} actions={actions} scroll={false}>
      {body()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.xs },
});
