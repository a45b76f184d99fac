import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Column } from '../../components/common/Layout.js';
import { CardList } from '../../components/stock/CardList.js';
import { useCatalogue } from '../../hooks/common/useCatalogue.js';
import { useToast } from '../../hooks/common/useToast.js';
import { useProductScanner } from '../../hooks/products/useProductScanner.js';
import { useKeyRouter } from '../../hooks/scanner/useKeys.js';
import { useListKeys } from '../../hooks/scanner/useListKeys.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { ScreenSearchBox } from '../common/ScreenSearchBox.js';
import { CameraScanner } from '../scanner/CameraScanner.js';
import { CatalogueLoading } from './CatalogueLoading.js';
import { ProductRow } from './ProductRow.js';

const MOST_SHOWN = 12;

// A search box and scanner over a list, which the matches cover while something is typed.
// While `paused` by a dialog the camera rests, and a keyboard scanner has `makeWay` finish the dialog first.
export function ProductFinder({ onPick, onScan = onPick, paused, makeWay = () => !paused, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { catalogue, state } = useCatalogue();
  const [query, setQuery] = useState('');
  const [scanning, setScanning] = useState(false);
  const matches = useMemo(
    () => (state.count > 0 ? catalogue.search(query, MOST_SHOWN) : []),
    [catalogue, state, query],
  );

  // The search stays, so that the new product is there to pick on the way back.
  function addProduct(prefill) {
    setQuery(prefill.barcode ?? prefill.name);
    navigation.navigate('ProductForm', prefill);
  }

  const clearAnd =
    (action) =>
    (...found) => {
      setQuery('');
      action(...found);
    };
  const pick = clearAnd(onPick);
  const lookUp = useProductScanner({
    makeWay,
    onFound: clearAnd(onScan),
    onShared: setQuery,
    onUnknown: clearAnd((barcode) =>
      toast.show(t('stock.unknownBarcode', { barcode }), {
        tone: 'warning',
        action: { label: t('common.add'), onPress: () => addProduct({ barcode }) },
      }),
    ),
  });

  const name = query.trim();
  const highlighted = useListKeys(name ? matches : [], pick, { text: name, dialogs: 0 });
  const hasKeyboard = useKeyRouter().keyboard.isPhysical;
  if (!state.loaded) return <CatalogueLoading />;

  const noMatch = (
    <EmptyState
      icon="search-outline"
      message={t('products.noMatch')}
      action={{ label: t('products.addNamed', { name }), onPress: () => addProduct({ name }) }}
    />
  );
  return (
    <>
      <Column gap="sm" style={styles.top}>
        <ScreenSearchBox
          label={t('stock.findProduct')}
          value={query}
          onChange={setQuery}
          onSubmitEditing={() => matches[0] && pick(matches[0])}
          right={
            <IconButton
              icon="barcode-outline"
              tone="primary"
              label={t('products.scan')}
              onPress={() => setScanning(!scanning)}
            />
          }
        />
        {scanning && <CameraScanner paused={paused} onCode={lookUp} onClose={() => setScanning(false)} />}
      </Column>
      {name ? (
        <CardList
          key="matches"
          data={matches}
          renderItem={({ item }) => (
            <ProductRow product={item} highlighted={hasKeyboard && item === highlighted} onPress={pick} />
          )}
          ListEmptyComponent={noMatch}
        />
      ) : (
        children
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
});
