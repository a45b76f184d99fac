import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { quickItemRules } from '../../core/billing/counterRules.js';
import { chargesGst } from '../../core/gst/rates.js';
import { useCartActions } from '../../hooks/billing/useCounter.js';
import { useCounterForm } from '../../hooks/billing/useCounterForm.js';
import { useShop } from '../../hooks/common/useShop.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { TaxFields } from './TaxFields.js';

export function QuickItemDialog({ itemName, onClose }) {
  const { t } = useTranslation();
  const gstCharged = chargesGst(useShop());
  const { addFromDialog } = useCartActions();
  const form = useCounterForm({
    rules: quickItemRules(gstCharged),
    initial: { name: itemName, qtyMilli: 1000 },
    onSave: ({ name, qtyMilli, ...price }) =>
      addFromDialog({ product: { ...price, name: name ?? t('billing.quickItemName') }, qtyMilli }),
  });
  return (
    <FormDialog form={form} title={t('billing.quickItem')} saveLabel={t('common.add')} onClose={onClose}>
      <FormField autoFocus form={form} name="salePricePaise" kind="amount" label={t('billing.price')} />
      {gstCharged && <TaxFields form={form} />}
      <FormField
        form={form}
        name="name"
        label={t('common.name')}
        placeholder={t('billing.quickItemName')}
        hint={t('billing.quickItemHint')}
      />
      <FormField form={form} name="qtyMilli" kind="number" label={t('common.quantity')} />
    </FormDialog>
  );
}
