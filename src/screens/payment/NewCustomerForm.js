import { Button } from '../../components/common/Button.js';
import { FormFailure, FormField } from '../../components/common/FormField.js';
import { Row } from '../../components/common/Layout.js';
import { SheetBody } from '../../components/payment/SheetBody.js';
import { useNewCustomerForm } from '../../hooks/payment/useNewCustomerForm.js';
import { useTranslation } from '../../locales/useTranslation.js';

// In the sheet itself: on the web, a dialog over the sheet would lose its focus to it.
export function NewCustomerForm({ typed, onSaved, onClose }) {
  const { t } = useTranslation();
  const form = useNewCustomerForm(typed, onSaved);
  const foot = (
    <>
      <FormFailure form={form} />
      <Row>
        <Button grow kind="outlined" tone="neutral" label={t('common.cancel')} onPress={onClose} />
        <Button grow label={t('common.save')} busy={form.busy} onPress={form.submit} />
      </Row>
    </>
  );
  return (
    <SheetBody foot={foot}>
      <FormField autoFocus form={form} name="name" label={t('common.name')} autoCapitalize="words" />
      <FormField form={form} name="phone" kind="phone" label={t('common.phone')} />
      <FormField form={form} name="creditLimitPaise" kind="amount" label={t('payment.creditLimit')} />
    </SheetBody>
  );
}
