import { useDeferredValue, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { IconButton } from '../../components/common/IconButton.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { useProductList } from '../../hooks/products/useProductList.js';
import { useProductScanner } from '../../hooks/products/useProductScanner.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { EmptyShop } from '../billing/EmptyShop.js';
import { Screen } from '../common/Screen.js';
import { CatalogueLoading } from './CatalogueLoading.js';
import { NO_FILTER, ProductFilters } from './ProductFilters.js';
import { ProductList, Tools } from './ProductList.js';
import { ProductsMenu } from './ProductsMenu.js';

// Narrower than this, the stock tools fill the header.
const WIDTH_FOR_LABEL = 1200;

export function ProductsScreen({ navigation }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(NO_FILTER);
  const [picked, setPicked] = useState(() => new Set());
  const isWide = useIsWide();
  const shownFilter = useDeferredValue(filter);
  const { view, rows, counts, loaded, isEmptyShop, showMore } = useProductList(shownFilter, {
    isTable: isWide,
  });
  const hasRoom = useWindowDimensions().width >= WIDTH_FOR_LABEL;
  const addProps = {
    icon: 'add',
    label: t('products.add'),
    onPress: () => navigation.navigate('ProductForm'),
  };

  // A scan that began outside the search box has left its code there.
  function openScanned(screen, params) {
    setFilter((held) => ({ ...held, query: '' }));
    navigation.navigate(screen, params);
  }

  const lookUp = useProductScanner({
    onFound: ({ id }) => openScanned('ProductDetail', { productId: id }),
    onUnknown: (barcode) => openScanned('ProductForm', { barcode }),
    onShared: (query) => setFilter({ ...NO_FILTER, query }),
  });

  const actions = (
    <>
      {isWide && !isEmptyShop && <Tools inline />}
      {!isEmptyShop &&
        (hasRoom ? (
          <Button small {...addProps} style={styles.add} />
        ) : (
          <IconButton tinted tone="primary" {...addProps} style={styles.add} />
        ))}
      <ProductsMenu />
    </>
  );
  return (
    <Screen title={t('tabs.Products')} actions={actions} width={isWide ? 'full' : 'list'} scroll={false}>
      {!loaded && <CatalogueLoading />}
      {isEmptyShop && <EmptyShop />}
      {loaded && !isEmptyShop && (
        <>
          <ProductFilters filter={filter} counts={counts} onChange={setFilter} onCode={lookUp} />
          <ProductList
            key={view}
            rows={rows}
            filter={shownFilter}
            picked={picked}
            onPick={setPicked}
            onFilter={setFilter}
            onEnd={showMore}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  add: { marginLeft: space.sm },
});
