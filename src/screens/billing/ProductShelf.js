import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chips } from '../../components/common/Chips.js';
import { Row } from '../../components/common/Layout.js';
import { useCatalogue } from '../../hooks/common/useCatalogue.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, space } from '../../styles/theme.js';
import { laterPart } from '../common/laterPart';
import { CatalogueLoading } from '../products/CatalogueLoading.js';
import { CounterExtras } from './CounterExtras.js';
import { ProductGrid } from './ProductGrid.js';
import { WeighBar } from './WeighBar.js';

const EmptyShop = laterPart('EmptyShop');

// The category chips and the grid, the most sold first.
export const ProductShelf = memo(function ProductShelf({ wide, actions, onShowCart }) {
  const { t } = useTranslation();
  const { catalogue, state } = useCatalogue();
  const [chosenId, setChosenId] = useState(null);
  const categories = catalogue.categories().map(({ id, name }) => ({ value: id, label: name }));
  // A category goes with its last product.
  const categoryId = categories.some(({ value }) => value === chosenId) ? chosenId : null;
  const noProducts = state.loaded ? <EmptyShop /> : <CatalogueLoading />;
  return (
    <>
      <Row gap="none" style={styles.strip}>
        {!wide && <CounterExtras actions={actions} onShowCart={onShowCart} />}
        {state.count > 0 && (
          <Row grow>
            <Chips
              scroll
              label={t('billing.categories')}
              options={[{ value: null, label: t('billing.mostSold') }, ...categories]}
              value={categoryId}
              onChange={setChosenId}
              style={styles.chips}
            />
          </Row>
        )}
      </Row>
      {state.count > 0 ? (
        <ProductGrid key={categoryId} wide={wide} categoryId={categoryId} onPress={actions.addProduct} />
      ) : (
        noProducts
      )}
      {!wide && <WeighBar actions={actions} />}
    </>
  );
});

const styles = StyleSheet.create({
  strip: { borderBottomWidth: 1, borderBottomColor: colors.hairline, backgroundColor: colors.surface },
  chips: { paddingHorizontal: space.md },
});
