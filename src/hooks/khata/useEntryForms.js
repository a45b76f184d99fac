import { ENTRY_KINDS } from '../../core/khata/entries.js';
import { correctionRules, entryRules } from '../../core/khata/entryRules.js';
import { receiptSlip } from '../../core/khata/khataSlips.js';
import { formatRupees } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { KHATA_TOPICS } from '../../services/khata/balances.js';
import { createKhata } from '../../services/khata/khata.js';
import { useAttempt } from '../common/useAttempt.js';
import { useForm } from '../common/useForm.js';
import { useService } from '../common/useService.js';
import { useShop } from '../common/useShop.js';
import { useStoreQuery } from '../common/useStoreQuery.js';
import { useToast } from '../common/useToast.js';
import { useToday } from '../common/useToday.js';
import { useLetterhead } from '../printing/useLetterhead.js';
import { useScanGuard } from '../scanner/useScanGuard.js';

// Adds a line of one of ENTRY_KINDS. `onReceipt` gets the id of one that moved money.
export function useEntryForm({ kind, customerId, onSaved, onReceipt }) {
  const { t } = useTranslation();
  const khata = useService(createKhata);
  const toast = useToast();
  const add = {
    payment: khata.receivePayment,
    udhar: khata.giveUdhar,
    paidOut: khata.payOut,
    writeOff: khata.writeOff,
  }[kind];
  useScanGuard();
  return useForm({
    rules: entryRules,
    initial: { day: useToday() },
    // A form left open past midnight still means today.
    async onSave(values, { day }) {
      const { id } = await add(customerId, { ...values, day });
      const action = ENTRY_KINDS[kind].movesMoney && {
        label: t('khata.receipt'),
        onPress: () => onReceipt(id),
      };
      toast.show(t(`khata.saved.${kind}`, { amount: formatRupees(values.amountPaise) }), {
        tone: 'success',
        action,
      });
      onSaved();
    },
  });
}

export function useCorrectionForm(entry, customerId, onSaved) {
  const { t } = useTranslation();
  const khata = useService(createKhata);
  const toast = useToast();
  useScanGuard();
  return useForm({
    rules: correctionRules,
    initial: {
      ...entry,
      customerId,
      amountPaise: Math.abs(entry.amountPaise),
      sign: Math.sign(entry.amountPaise),
    },
    async onSave({ sign, amountPaise }, edited) {
      if (Object.keys(edited).length > 0) {
        const amount = ('sign' in edited || 'amountPaise' in edited) && { amountPaise: sign * amountPaise };
        await khata.correct(entry.id, { ...edited, ...amount });
        toast.show(t('khata.corrected'), { tone: 'success' });
      }
      onSaved();
    },
  });
}

export function useEntryRemoval(entry, onDone) {
  const { t } = useTranslation();
  const khata = useService(createKhata);
  const toast = useToast();
  const { attempt } = useAttempt();
  const putBack = () =>
    attempt(() => khata.correct(entry.id, { amountPaise: entry.amountPaise || entry.firstPaise }));

  async function remove() {
    if (!(await attempt(() => khata.remove(entry.id)))) return;
    toast.show(t('khata.entryRemoved'), { action: { label: t('common.undo'), onPress: putBack } });
    onDone();
  }

  return { remove, restore: async () => (await putBack()) && onDone() };
}

// The slip for a payment or for money paid out, once it has been read.
export function useReceipt(customer, entryId) {
  const { t } = useTranslation();
  const khata = useService(createKhata);
  const shop = useShop();
  const { logo } = useLetterhead();
  const today = useToday();
  const query = useStoreQuery({
    key: ['entry', entryId],
    watch: KHATA_TOPICS,
    read: () => khata.line(entryId),
  });
  return { query, slip: query.data && receiptSlip(t, { shop, logo, customer, entry: query.data, today }) };
}
