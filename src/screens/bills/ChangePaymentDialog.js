import { StyleSheet } from 'react-native';
import { AmountRow } from '../../components/common/AmountRow.js';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { Row } from '../../components/common/Layout.js';
import { Segments } from '../../components/common/Segments.js';
import { Text } from '../../components/common/Text.js';
import { PAYMENT_MODES } from '../../core/billing/payment.js';
import { changeablePaise } from '../../core/bills/corrections.js';
import { dayText } from '../../core/calendar/dateText.js';
import { useChangePayment } from '../../hooks/bills/useChangePayment.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { CustomerField } from '../khata/CustomerChooser.js';

export function ChangePaymentDialog({ bill, onClose }) {
  const { t } = useTranslation();
  const { form, mode, restPaise } = useChangePayment(bill, onClose);
  const keepsBuyer = Boolean(bill.buyer?.gstin);
  const modes = PAYMENT_MODES.map((value) => ({ value, label: t(`modes.${value}`) }));
  return (
    <FormDialog form={form} title={t('bills.change')} onClose={onClose}>
      <AmountRow variant="price" label={bill.billNo} paise={changeablePaise(bill)} />
      <FormField form={form} name="mode" as={Segments} label={t('bills.paidBy')} options={modes} />
      {mode === 'split' && (
        <>
          <Row style={styles.parts}>
            <FormField grow form={form} name="cashPaise" kind="amount" label={t('bills.cashPart')} />
            <FormField grow form={form} name="upiPaise" kind="amount" label={t('bills.upiPart')} />
          </Row>
          <AmountRow label={t('bills.onCredit')} paise={restPaise} />
        </>
      )}
      {['upi', 'split'].includes(mode) && (
        <FormField form={form} name="upiRef" kind="code" label={t('bills.upiRef')} />
      )}
      <FormField
        optional
        form={form}
        name="customerId"
        as={CustomerField}
        locked={keepsBuyer}
        hint={keepsBuyer && t('bills.keepsBuyer')}
      />
      <Text variant="caption" tone="muted">
        {`${t('bills.changeDay', { day: dayText(t, bill.day) })} ${t('bills.changeHint')}`}
      </Text>
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  parts: { alignItems: 'flex-start' },
});
