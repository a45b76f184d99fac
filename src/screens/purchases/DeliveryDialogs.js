import { AmountRow } from '../../components/common/AmountRow.js';
import { Button } from '../../components/common/Button.js';
import { Dialog } from '../../components/common/Dialog.js';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { SwitchField } from '../../components/common/SwitchField.js';
import { Text } from '../../components/common/Text.js';
import { DateField } from '../../components/dates/DateField.js';
import { PayModeField } from '../../components/purchases/PayModeField.js';
import { readForm } from '../../core/forms/rules.js';
import { InputError } from '../../core/InputError.js';
import { sumOf } from '../../core/money/integers.js';
import { paidRules, supplierBillRules } from '../../core/purchases/purchaseRules.js';
import { useForm, useFormValue } from '../../hooks/common/useForm.js';
import { useDateField } from '../../hooks/dates/useDateField.js';
import { useTranslation } from '../../locales/useTranslation.js';

export function BillDetailsDialog({ draft, delivery, onClose }) {
  const { t } = useTranslation();
  const dates = useDateField();
  const form = useForm({
    rules: supplierBillRules,
    initial: {
      ...draft,
      billDay: draft.billDay ?? draft.day,
      hasGst: !draft.untaxed,
      billDiscountPaise: draft.billDiscountPaise || null,
    },
    async onSave({ hasGst, billDiscountPaise }, edited) {
      const mostPaise =
        sumOf(draft.lines, 'amountPaise') - sumOf(draft.lines, 'discountPaise') + draft.billDiscountPaise;
      if (billDiscountPaise > mostPaise)
        throw new InputError('purchases.discountTooLarge', {}, 'billDiscountPaise');
      await delivery.setBill({ ...edited, untaxed: !hasGst });
      onClose();
    },
  });
  return (
    <FormDialog form={form} title={t('stock.delivery.bill')} onClose={onClose}>
      <FormField form={form} name="billNo" kind="code" label={t('purchases.billNo')} />
      <FormField form={form} name="day" as={DateField} {...dates} label={t('purchases.cameOn')} />
      <FormField form={form} name="billDay" as={DateField} {...dates} label={t('purchases.billDay')} />
      {draft.gstCharged && (
        <FormField form={form} name="hasGst" as={SwitchField} label={t('stock.delivery.hasGst')} />
      )}
      <FormField
        form={form}
        name="billDiscountPaise"
        kind="amount"
        label={t('stock.delivery.billDiscount')}
      />
      <FormField
        form={form}
        name="billTotalPaise"
        kind="amount"
        label={t('stock.delivery.billTotal')}
        hint={t('stock.delivery.billTotalHint')}
      />
      <FormField form={form} name="note" label={t('common.note')} />
    </FormDialog>
  );
}

export function CountedDialog({ names, busy, onAnswer, onClose }) {
  const { t } = useTranslation();
  return (
    <Dialog title={t('stock.delivery.countedTitle')} onClose={onClose}>
      <Text>{t('stock.delivery.counted', { names })}</Text>
      <Button busy={busy} label={t('stock.delivery.countedNo')} onPress={() => onAnswer(false)} />
      <Button
        busy={busy}
        kind="tinted"
        label={t('stock.delivery.countedYes')}
        onPress={() => onAnswer(true)}
      />
    </Dialog>
  );
}

export function PaidDialog({ draft, onSave, onClose }) {
  const { t } = useTranslation();
  const { supplier, totalPaise, paidMode, paidPaise, corrected } = draft;
  const form = useForm({
    rules: paidRules,
    initial: {
      paidMode: paidMode ?? (supplier || corrected ? null : 'cash'),
      paidPaise: paidPaise || totalPaise,
    },
    onSave,
  });
  const { values } = readForm(paidRules, useFormValue(form));
  return (
    <FormDialog
      form={form}
      title={supplier?.name ?? t('purchases.payment')}
      saveLabel={t('common.save')}
      onClose={onClose}
    >
      <AmountRow variant="price" label={t('common.total')} paise={totalPaise} />
      <FormField
        form={form}
        name="paidMode"
        as={PayModeField}
        label={t('purchases.paidBy')}
        noneLabel={t('purchases.later')}
      />
      {values.paidMode && (
        <FormField form={form} name="paidPaise" kind="amount" label={t('purchases.amountPaid')} />
      )}
      {supplier && <AmountRow label={t('purchases.onKhata')} paise={totalPaise - (values.paidPaise ?? 0)} />}
    </FormDialog>
  );
}
