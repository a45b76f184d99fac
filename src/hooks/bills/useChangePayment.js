import { changeablePaise, changeRules, paymentOf } from '../../core/bills/corrections.js';
import { readForm } from '../../core/forms/rules.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createBillCorrections } from '../../services/bills/billCorrections.js';
import { useForm, useFormValue } from '../common/useForm.js';
import { useService } from '../common/useService.js';
import { useToast } from '../common/useToast.js';
import { useScanGuard } from '../scanner/useScanGuard.js';

// `restPaise` is what a split, as typed, leaves on credit.
export function useChangePayment(bill, onSaved) {
  const { t } = useTranslation();
  const bills = useService(createBillCorrections);
  const toast = useToast();
  useScanGuard();
  const form = useForm({
    rules: changeRules,
    initial: paymentOf(bill),
    async onSave(values, edited) {
      if (Object.keys(edited).length > 0) {
        await bills.changePayment(bill.id, values);
        toast.show(t('bills.changed'), { tone: 'success' });
      }
      onSaved();
    },
  });
  const { values } = readForm(changeRules, useFormValue(form));
  const paidPaise = (values.cashPaise ?? 0) + (values.upiPaise ?? 0);
  return { form, mode: values.mode, restPaise: Math.max(0, changeablePaise(bill) - paidPaise) };
}
