import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { GstRateField } from '../../components/common/GstRateField.js';
import { quickItemRules } from '../../core/billing/counterRules.js';
import { chargesGst } from '../../core/gst/rates.js';
import { useForm } from '../../hooks/common/useForm.js';
import { useShop } from '../../hooks/common/useShop.js';
import { useTranslation } from '../../locales/useTranslation.js';

export function QuickItemDialog({ itemName, onAdd, onClose }) {
  const { t } = useTranslation();
  const gstCharged = chargesGst(useShop());
  const form = useForm({
    rules: quickItemRules(gstCharged),
    initial: { name: itemName, qtyMilli: 1000 },
    onSave: ({ name, qtyMilli, ...price }) =>
      onAdd({ product: { ...price, name: name ?? t('billing.quickItemName') }, qtyMilli }),
  });
  return (
    <FormDialog form={form} title={t('billing.quickItem')} saveLabel={t('common.add')} onClose={onClose}>
      <FormField autoFocus form={form} name="salePricePaise" kind="amount" label={t('billing.price')} />
      {gstCharged && <FormField form={form} name="gstRateBp" as={GstRateField} />}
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
