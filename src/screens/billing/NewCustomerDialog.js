import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { chargesGst } from '../../core/gst/rates.js';
import { useShop } from '../../hooks/common/useShop.js';
import { useNewCustomerForm } from '../../hooks/payment/useNewCustomerForm.js';
import { useTranslation } from '../../locales/useTranslation.js';

export function NewCustomerDialog({ typed, onClose }) {
  const { t } = useTranslation();
  const form = useNewCustomerForm(typed);
  const gstCharged = chargesGst(useShop());
  return (
    <FormDialog form={form} title={t('payment.newCustomer')} onClose={onClose}>
      <FormField autoFocus form={form} name="name" label={t('common.name')} autoCapitalize="words" />
      <FormField form={form} name="phone" kind="phone" label={t('common.phone')} />
      <FormField form={form} name="creditLimitPaise" kind="amount" label={t('payment.creditLimit')} />
      {gstCharged && <FormField form={form} name="gstin" kind="code" label={t('payment.buyerGstin')} />}
    </FormDialog>
  );
}
