import { StyleSheet } from 'react-native';
import { AmountRow } from '../../components/common/AmountRow.js';
import { Chip, Chips } from '../../components/common/Chips.js';
import { FormField } from '../../components/common/FormField.js';
import { Row } from '../../components/common/Layout.js';
import { UpiQr } from '../../components/payment/UpiQr.js';
import { likelyNotesPaise } from '../../core/billing/payment.js';
import { formatRupeesShort, plainAmount } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';

export function PaymentFields({ payment, autoFocus, onConfirm, onAddUpiId }) {
  const { t } = useTranslation();
  const { form, typed, shop, shares, totalPaise } = payment;
  const field = (name, label) => ({ form, name, label: t(`payment.${label}`), onSubmitEditing: onConfirm });
  const notes = likelyNotesPaise(totalPaise).map((paise) => ({
    value: plainAmount(paise),
    label: formatRupeesShort(paise),
  }));

  return (
    <>
      {typed.mode === 'cash' && (
        <>
          <FormField
            {...field('cashPaise', 'received')}
            autoFocus={autoFocus}
            kind="amount"
            placeholder={plainAmount(totalPaise)}
          />
          <Chips
            label={t('payment.notes')}
            options={[{ value: '', label: t('payment.exact') }, ...notes]}
            value={typed.cashPaise}
            onChange={(text) => form.set('cashPaise', text)}
          />
        </>
      )}
      {typed.mode === 'split' && (
        <Row gap="md" style={styles.pair}>
          <FormField {...field('cashPaise', 'received')} grow autoFocus={autoFocus} kind="amount" />
          <FormField {...field('upiPaise', 'upiShare')} grow kind="amount" />
        </Row>
      )}
      {typed.mode === 'split' && shares?.creditPaise > 0 && (
        <Row>
          <Chip
            label={t('payment.restByUpi')}
            onPress={() => form.set('upiPaise', plainAmount(shares.paidUpiPaise + shares.creditPaise))}
          />
        </Row>
      )}
      {shares?.paidUpiPaise > 0 && (
        <>
          <UpiQr shop={shop} amountPaise={shares.paidUpiPaise} onAddUpiId={onAddUpiId} />
          <FormField
            {...field('upiRef', 'upiRef')}
            autoFocus={autoFocus && typed.mode === 'upi'}
            kind="code"
          />
        </>
      )}
    </>
  );
}

// What the owner must act on, kept beside Confirm where the keyboard can't hide it.
export function PaymentOutcome({ mode, shares, customer }) {
  const { t } = useTranslation();
  if (!shares) return null;
  // In a split, the QR pushes the customer's own row out of sight.
  const onCredit = [t('payment.onCredit'), mode === 'split' && customer?.name].filter(Boolean).join(' · ');
  return (
    <>
      {shares.creditPaise > 0 && (
        <AmountRow variant="price" tone="danger" label={onCredit} paise={shares.creditPaise} />
      )}
      {(mode === 'cash' || shares.changePaise > 0) && (
        <AmountRow
          testID="change-due"
          variant="title"
          tone="success"
          label={t('payment.change')}
          paise={shares.changePaise}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
});
