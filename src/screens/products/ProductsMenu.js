import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Dialog } from '../../components/common/Dialog.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Card } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { useExports } from '../../hooks/imports/useExports.js';
import { useSampleCatalogue } from '../../hooks/products/useSampleCatalogue.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { ScaleSetupDialog } from './codes/ScaleSetupDialog.js';

export function ProductsMenu() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [setsScale, setSetsScale] = useState(false);
  const closeScale = () => setSetsScale(false);
  const { exportProducts } = useExports();
  const samples = useSampleCatalogue();

  const closeAnd = (action) => () => {
    setOpen(false);
    action();
  };

  return (
    <>
      <IconButton icon="ellipsis-vertical" label={t('products.more')} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title={t('tabs.Products')} onClose={() => setOpen(false)}>
          <Card flush>
            <ListRow
              icon="document-attach-outline"
              title={t('products.import')}
              onPress={closeAnd(() => navigation.navigate('ImportProducts'))}
            />
            <ListRow icon="share-outline" title={t('products.export')} onPress={closeAnd(exportProducts)} />
            <ListRow
              icon="pricetags-outline"
              title={t('products.categories.title')}
              onPress={closeAnd(() => navigation.navigate('Categories'))}
            />
            <ListRow
              icon="scale-outline"
              title={t('products.scale.title')}
              onPress={closeAnd(() => setSetsScale(true))}
            />
            {samples.present && (
              <ListRow
                icon="trash-outline"
                tone="danger"
                title={t('products.removeSamples')}
                onPress={closeAnd(samples.remove)}
              />
            )}
          </Card>
        </Dialog>
      )}
      {setsScale && <ScaleSetupDialog onGiven={closeScale} onClose={closeScale} />}
    </>
  );
}
