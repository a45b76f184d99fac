import { useNavigation } from '@react-navigation/native';
import { joined, rateText } from '../../components/purchases/purchaseWords.js';
import { CardRow } from '../../components/stock/CardList.js';
import { dayText } from '../../core/calendar/dateText.js';
import { useLastSupply } from '../../hooks/purchases/useSuppliers.js';
import { useTranslation } from '../../locales/useTranslation.js';

// Who last brought a product, and at what price.
export function ProductSupply({ product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { supplier, paid } = useLastSupply(product);
  if (!supplier && !paid) return null;
  const open = () =>
    paid
      ? navigation.navigate('PurchaseDetail', { purchaseId: paid.purchaseId })
      : navigation.navigate('SupplierDetail', { supplierId: supplier.id });
  return (
    <CardRow
      chevron
      icon="reader-outline"
      title={supplier ? t('purchases.lastFrom', { name: supplier.name }) : t('purchases.lastBought')}
      subtitle={paid && joined(rateText(t, paid, product.unit), dayText(t, paid.day))}
      onPress={open}
    />
  );
}
