import { EmptyState } from '../../components/common/EmptyState.js';
import { useProduct } from '../../hooks/products/useProduct.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { Screen } from '../common/Screen.js';
import { CatalogueLoading } from './CatalogueLoading.js';

// A screen about one product, which a reload may open before it has loaded or after it was deleted.
export function WithProduct({ productId, title, children }) {
  const { t } = useTranslation();
  const { product, loaded } = useProduct(productId);
  if (product) return children(product);
  return (
    <Screen title={title}>
      {loaded ? <EmptyState icon="cube-outline" message={t('products.missing')} /> : <CatalogueLoading />}
    </Screen>
  );
}
