import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { useNewCustomerForm } from '../../hooks/payment/useNewCustomerForm.js';
import { useTranslation } from '../../locales/useTranslation.js';

export function NewCustomerDialog({ typed, onClose }) {
  const { t } = useTranslation();
  const form = useNewCustomerForm(typed);
  return (
    <FormDialog form={form} title={t('payment.newCustomer')} onClose={onClose}>
      <FormField autoFocus form={form} name="name" label={t('common.name')} autoCapitalize="words" />
      <FormField form={form} name="phone" kind="phone" label={t('common.phone')} />
      <FormField form={form} name="creditLimitPaise" kind="amount" label={t('payment.creditLimit')} />
    </FormDialog>
  );
}
