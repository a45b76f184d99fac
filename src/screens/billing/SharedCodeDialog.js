import { SuggestionRow } from '../../components/billing/SuggestionRow.js';
import { Dialog } from '../../components/common/Dialog.js';
import { Card } from '../../components/common/Layout.js';
import { Text } from '../../components/common/Text.js';
import { useListKeys } from '../../hooks/scanner/useListKeys.js';
import { useTranslation } from '../../locales/useTranslation.js';

export function SharedCodeDialog({ code, products, onAdd, onClose }) {
  const { t } = useTranslation();
  const pick = (product) => onAdd({ product });
  const highlighted = useListKeys(products, pick);
  return (
    <Dialog title={t('billing.whichProduct')} onClose={onClose}>
      <Text tone="neutral">{t('billing.sharedCode', { code })}</Text>
      <Card flush>
        {products.map((product) => (
          <SuggestionRow
            key={product.id}
            product={product}
            highlighted={product === highlighted}
            onPress={pick}
          />
        ))}
      </Card>
    </Dialog>
  );
}
