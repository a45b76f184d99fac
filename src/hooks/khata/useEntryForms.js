import { repaymentRules, udharRules } from '../../core/khata/entryRules.js';
import { formatRupees } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createKhata } from '../../services/khata/khata.js';
import { useForm } from '../common/useForm.js';
import { useService } from '../common/useService.js';
import { useToast } from '../common/useToast.js';
import { useScanGuard } from '../scanner/useScanGuard.js';

function useEntryForm({ rules, save, savedKey }, customerId, onSaved) {
  const { t } = useTranslation();
  const toast = useToast();
  useScanGuard();
  return useForm({
    rules,
    async onSave(values) {
      await save(customerId, values);
      toast.show(t(savedKey, { amount: formatRupees(values.amountPaise) }), { tone: 'success' });
      onSaved();
    },
  });
}

export function useRepaymentForm(customerId, onSaved) {
  const save = useService(createKhata).receivePayment;
  return useEntryForm({ rules: repaymentRules, save, savedKey: 'khata.received' }, customerId, onSaved);
}

export function useUdharForm(customerId, onSaved) {
  const save = useService(createKhata).giveUdhar;
  return useEntryForm({ rules: udharRules, save, savedKey: 'khata.given' }, customerId, onSaved);
}

export function useReversalForm(entryId, onSaved) {
  const { t } = useTranslation();
  const toast = useToast();
  const khata = useService(createKhata);
  return useForm({
    rules: {},
    async onSave() {
      await khata.reverse(entryId);
      toast.show(t('khata.reversed'));
      onSaved();
    },
  });
}
