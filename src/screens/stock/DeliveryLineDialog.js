import { Button } from '../../components/common/Button.js';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { useDeliveryLineForm } from '../../hooks/stock/useDeliveryLineForm.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { quantityText, unitText } from '../../utils/quantityText.js';
import { CostFields, PriceFields } from '../products/PriceFields.js';

export function DeliveryLineDialog({ ref, product, line, onRemove, onClose }) {
  const { t } = useTranslation();
  const { form, gstCharged } = useDeliveryLineForm({ ref, product, line, onSaved: onClose });
  const stock = t('stock.inStock', { quantity: quantityText(t, product.stockMilli, product.unit) });
  return (
    <FormDialog
      form={form}
      title={product.name}
      saveLabel={t(line ? 'common.done' : 'common.add')}
      action={
        line && <Button grow kind="tinted" tone="danger" label={t('common.remove')} onPress={onRemove} />
      }
      onClose={onClose}
    >
      <FormField
        autoFocus
        form={form}
        name="qtyMilli"
        kind="number"
        label={t('stock.delivery.received')}
        suffix={unitText(t, product.unit)}
        hint={product.tracked ? stock : t('stock.startsTracking')}
      />
      <CostFields form={form} unit={product.unit} gstCharged={gstCharged} />
      <PriceFields form={form} />
    </FormDialog>
  );
}
