import { AmountRow } from '../../components/common/AmountRow.js';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Chip } from '../../components/common/Chips.js';
import { Dialog } from '../../components/common/Dialog.js';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormFailure, FormField } from '../../components/common/FormField.js';
import { Row } from '../../components/common/Layout.js';
import { Text } from '../../components/common/Text.js';
import { BalanceBadge } from '../../components/khata/BalanceBadge.js';
import { MoneyModeField } from '../../components/khata/MoneyModeField.js';
import { momentText } from '../../core/calendar/dateText.js';
import { overLimitPaise } from '../../core/billing/payment.js';
import { canReverse } from '../../core/khata/entries.js';
import { typedAmountPaise } from '../../core/khata/entryRules.js';
import { entryText } from '../../core/khata/khataText.js';
import { formatRupees, formatRupeesShort, plainAmount } from '../../core/money/format.js';
import { useFormValue } from '../../hooks/common/useForm.js';
import { useRepaymentForm, useReversalForm, useUdharForm } from '../../hooks/khata/useEntryForms.js';
import { useTranslation } from '../../locales/useTranslation.js';

function BalanceAfter({ balancePaise }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Text grow tone="neutral">
        {t('khata.afterThis')}
      </Text>
      <BalanceBadge balancePaise={balancePaise} />
    </Row>
  );
}

export function RepaymentDialog({ customer, onClose }) {
  const { t } = useTranslation();
  const form = useRepaymentForm(customer.id, onClose);
  const typedPaise = typedAmountPaise(useFormValue(form, 'amountPaise'));
  const { balancePaise } = customer;
  const save = <Button grow tone="success" label={t('common.save')} busy={form.busy} onPress={form.submit} />;
  return (
    <Dialog title={t('khata.receive')} actions={save} onClose={onClose}>
      <FormField form={form} name="amountPaise" kind="amount" label={t('common.amount')} autoFocus />
      {balancePaise > 0 && (
        <Row>
          <Chip
            label={t('khata.fullAmount', { amount: formatRupeesShort(balancePaise) })}
            onPress={() => form.set('amountPaise', plainAmount(balancePaise))}
          />
        </Row>
      )}
      <FormField form={form} name="mode" as={MoneyModeField} />
      <FormField form={form} name="note" label={t('common.note')} />
      <BalanceAfter balancePaise={balancePaise - typedPaise} />
      <FormFailure form={form} />
    </Dialog>
  );
}

export function UdharDialog({ customer, onClose }) {
  const { t } = useTranslation();
  const form = useUdharForm(customer.id, onClose);
  const typedPaise = typedAmountPaise(useFormValue(form, 'amountPaise'));
  const overPaise = overLimitPaise(customer, typedPaise);
  return (
    <FormDialog form={form} title={t('khata.give')} onClose={onClose}>
      <FormField
        form={form}
        name="amountPaise"
        kind="amount"
        label={t('common.amount')}
        hint={t('khata.giveHint')}
        autoFocus
      />
      {overPaise > 0 && (
        <Banner tone="warning" message={t('khata.overLimit', { amount: formatRupees(overPaise) })} />
      )}
      <FormField form={form} name="note" label={t('common.note')} />
      <BalanceAfter balancePaise={customer.balancePaise + typedPaise} />
    </FormDialog>
  );
}

export function EntryDialog({ entry, onClose }) {
  const { t } = useTranslation();
  const form = useReversalForm(entry.id, onClose);
  const reversible = canReverse(entry);
  const actions = reversible && (
    <Button
      grow
      kind="tinted"
      tone="danger"
      icon="arrow-undo-outline"
      label={t('khata.reverse')}
      busy={form.busy}
      onPress={form.submit}
    />
  );
  return (
    <Dialog title={entryText(t, entry)} actions={actions} onClose={onClose}>
      <AmountRow
        variant="strong"
        label={momentText(t, entry.createdAt)}
        paise={Math.abs(entry.amountPaise)}
      />
      {entry.note ? <Text>{entry.note}</Text> : null}
      {reversible || entry.reversed ? (
        <Text variant="caption" tone="muted">
          {t(reversible ? 'khata.reverseHint' : 'khata.wasReversed')}
        </Text>
      ) : null}
      <FormFailure form={form} />
    </Dialog>
  );
}
