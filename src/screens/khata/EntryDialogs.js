import { AmountRow } from '../../components/common/AmountRow.js';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Chip } from '../../components/common/Chips.js';
import { ChipsField } from '../../components/common/ChipsField.js';
import { Dialog } from '../../components/common/Dialog.js';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormFailure, FormField } from '../../components/common/FormField.js';
import { Column, Row } from '../../components/common/Layout.js';
import { Loading } from '../../components/common/Loading.js';
import { Text } from '../../components/common/Text.js';
import { DateField } from '../../components/dates/DateField.js';
import { BalanceRow } from '../../components/khata/BalanceBadge.js';
import { MoneyModeField } from '../../components/khata/MoneyModeField.js';
import { overLimitPaise } from '../../core/billing/payment.js';
import { dayText } from '../../core/calendar/dateText.js';
import { balanceSide } from '../../core/khata/balance.js';
import { ENTRY_KINDS, entryKind } from '../../core/khata/entries.js';
import { typedAmountPaise } from '../../core/khata/entryRules.js';
import { entryText } from '../../core/khata/khataText.js';
import { formatRupees, formatRupeesShort, plainAmount } from '../../core/money/format.js';
import { useFormValue } from '../../hooks/common/useForm.js';
import { useDateField } from '../../hooks/dates/useDateField.js';
import {
  useCorrectionForm,
  useEntryForm,
  useEntryRemoval,
  useReceipt,
} from '../../hooks/khata/useEntryForms.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { SlipPreview } from '../printing/BillPreview.js';
import { SlipActions } from '../printing/SlipActions.js';
import { CustomerField } from './CustomerChooser.js';

function EntryFields({ form, kind }) {
  const { t } = useTranslation();
  const dateField = useDateField();
  return (
    <>
      {ENTRY_KINDS[kind].movesMoney && <FormField form={form} name="mode" as={MoneyModeField} />}
      <FormField form={form} name="day" as={DateField} label={t('common.date')} {...dateField} />
      <FormField form={form} name="note" label={t('common.note')} />
    </>
  );
}

export function NewEntryDialog({ kind, customer, onOpen, onClose }) {
  const { t } = useTranslation();
  const onReceipt = (entryId) => onOpen(ReceiptDialog, { entryId });
  const form = useEntryForm({ kind, customerId: customer.id, onSaved: onClose, onReceipt });
  const { sign } = ENTRY_KINDS[kind];
  const changePaise = sign * typedAmountPaise(useFormValue(form, 'amountPaise'));
  // What would bring the khata to zero.
  const fullPaise = kind === 'udhar' ? 0 : -sign * customer.balancePaise;
  const overPaise = sign > 0 ? overLimitPaise(customer, changePaise) : 0;
  const isPayment = kind === 'payment';
  const save = (
    <Button
      grow
      tone={isPayment ? 'success' : 'primary'}
      label={t('common.save')}
      busy={form.busy}
      onPress={form.submit}
    />
  );
  return (
    <Dialog title={t(`khata.add.${kind}`)} actions={save} onClose={onClose}>
      <FormField
        autoFocus
        form={form}
        name="amountPaise"
        kind="amount"
        label={t('common.amount')}
        hint={!isPayment && t(`khata.hints.${kind}`)}
      />
      {fullPaise > 0 && (
        <Row>
          <Chip
            label={t('khata.fullAmount', { amount: formatRupeesShort(fullPaise) })}
            onPress={() => form.set('amountPaise', plainAmount(fullPaise))}
          />
        </Row>
      )}
      <BalanceRow label={t('khata.afterThis')} balancePaise={customer.balancePaise + changePaise} />
      {overPaise > 0 && (
        <Banner tone="warning" message={t('khata.overLimit', { amount: formatRupees(overPaise) })} />
      )}
      <EntryFields form={form} kind={kind} />
      <FormFailure form={form} />
    </Dialog>
  );
}

function CorrectionDialog({ entry, customer, onClose }) {
  const { t } = useTranslation();
  const form = useCorrectionForm(entry, customer.id, onClose);
  const kind = entryKind(entry);
  const sides = [1, -1].map((value) => ({ value, label: t(`customers.openingSides.${balanceSide(value)}`) }));
  return (
    <FormDialog form={form} title={t('khata.correctTitle', { entry: entryText(t, entry) })} onClose={onClose}>
      <FormField autoFocus form={form} name="amountPaise" kind="amount" label={t('common.amount')} />
      {kind === 'opening' && (
        <FormField
          form={form}
          name="sign"
          as={ChipsField}
          label={t('customers.openingSide')}
          options={sides}
        />
      )}
      <EntryFields form={form} kind={kind} />
      {kind !== 'opening' && <FormField form={form} name="customerId" as={CustomerField} />}
    </FormDialog>
  );
}

function ReceiptDialog({ entryId, customer, onClose }) {
  const { t } = useTranslation();
  const { query, slip } = useReceipt(customer, entryId);
  const actions = slip && (
    <Column grow>
      <SlipActions title={`${t('khata.receipt')}, ${customer.name}`} slip={slip} phone={customer.phone} />
    </Column>
  );
  return (
    <Dialog title={t('khata.receipt')} actions={actions} onClose={onClose}>
      {slip ? <SlipPreview slip={slip} /> : <Loading query={query} />}
    </Dialog>
  );
}

export function EntryDialog({ entry, onOpen, onClose }) {
  const { t } = useTranslation();
  const { remove, restore } = useEntryRemoval(entry, onClose);
  const stands = entry.amountPaise !== 0;
  const actions = stands ? (
    <>
      <Button grow kind="outlined" tone="danger" label={t('common.remove')} onPress={remove} />
      <Button
        grow
        icon="create-outline"
        label={t('khata.correct')}
        onPress={() => onOpen(CorrectionDialog, { entry })}
      />
    </>
  ) : (
    entry.correctedAt !== null && <Button grow kind="tinted" label={t('khata.restore')} onPress={restore} />
  );
  return (
    <Dialog title={entryText(t, entry)} actions={actions} onClose={onClose}>
      <AmountRow
        variant="price"
        label={dayText(t, entry.day)}
        paise={Math.abs(entry.amountPaise || entry.firstPaise)}
      />
      {entry.note ? <Text>{entry.note}</Text> : null}
      {!stands && <Text tone="muted">{t('khata.entryRemoved')}</Text>}
      {stands && ENTRY_KINDS[entryKind(entry)].movesMoney && (
        <Button
          kind="tinted"
          icon="receipt-outline"
          label={t('khata.receipt')}
          onPress={() => onOpen(ReceiptDialog, { entryId: entry.id })}
        />
      )}
    </Dialog>
  );
}
