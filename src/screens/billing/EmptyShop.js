import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { ScrollView } from '../../components/common/primitives';
import { useSampleCatalogue } from '../../hooks/products/useSampleCatalogue.js';
import { useTranslation } from '../../locales/useTranslation.js';

export function EmptyShop() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const samples = useSampleCatalogue();
  return (
    <ScrollView>
      <EmptyState
        icon="storefront-outline"
        message={t('billing.noProducts')}
        action={{ label: t('billing.addProduct'), onPress: () => navigation.navigate('ProductForm') }}
      >
        <Button
          kind="outlined"
          label={t('billing.importProducts')}
          onPress={() => navigation.navigate('ImportProducts')}
        />
        <Button kind="plain" label={t('products.addSamples')} busy={samples.busy} onPress={samples.add} />
      </EmptyState>
    </ScrollView>
  );
}
