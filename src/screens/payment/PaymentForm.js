import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AmountRow } from '../../components/common/AmountRow.js';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Column, Row } from '../../components/common/Layout.js';
import { ScrollView } from '../../components/common/primitives';
import { Text } from '../../components/common/Text.js';
import { ModeTiles } from '../../components/payment/ModeTiles.js';
import { overLimitPaise, toCollectPaise } from '../../core/billing/payment.js';
import { formatRupees, formatRupeesShort } from '../../core/money/format.js';
import { movementText } from '../../core/returns/movement.js';
import { useCounterActions } from '../../hooks/billing/useCounter.js';
import { usePayment } from '../../hooks/payment/usePayment.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, space } from '../../styles/theme.js';
import { errorText } from '../../utils/errorText.js';
import { overLimitText } from '../billing/CounterQuestion.js';
import { Notices } from '../billing/Notices.js';
import { ChosenCustomer } from './ChosenCustomer.js';
import { CustomerPicker } from './CustomerPicker.js';
import { PaymentFields } from './PaymentFields.js';

// The bill that this one corrects was paid for, so only the difference changes hands.
function Difference({ shares, paidBefore }) {
  const { t } = useTranslation();
  const paidPaise = paidBefore.cash + paidBefore.upi;
  if (paidPaise === 0) return null;
  const moves = ['cash', 'upi'].flatMap((mode) => {
    const paise = toCollectPaise(mode, shares, paidBefore);
    return paise === 0
      ? []
      : movementText(t, { way: paise > 0 ? 'collect' : 'refund', mode, paise: Math.abs(paise) });
  });
  const paid = t('bills.alreadyPaid', { amount: formatRupees(paidPaise) });
  return <Banner tone="warning" message={[paid, ...moves].join('\n')} />;
}

// What the owner must act on, kept beside Confirm where the keyboard can't hide it.
function Outcome({ payment: { typed, shares, customer, payableDuesPaise }, wide, actions }) {
  const { t } = useTranslation();
  // In a split, the QR pushes the customer's own row out of sight.
  const onCredit = [t('payment.onCredit'), typed.mode === 'split' && customer?.name]
    .filter(Boolean)
    .join(' · ');
  const overPaise = customer ? overLimitPaise(customer, shares.creditPaise) : 0;
  return (
    <>
      {payableDuesPaise > 0 && (
        <Button
          small
          role="checkbox"
          aria-checked={typed.withDues}
          kind={typed.withDues ? 'tinted' : 'outlined'}
          tone="warning"
          icon={typed.withDues ? 'checkbox' : 'square-outline'}
          label={t(typed.mode === 'upi' ? 'payment.addDues' : 'payment.toDues', {
            amount: formatRupeesShort(payableDuesPaise),
          })}
          keys={wide && 'F9'}
          onPress={actions.toggleDues}
        />
      )}
      {shares.creditPaise > 0 && (
        <AmountRow variant="price" tone="warning" label={onCredit} paise={shares.creditPaise} />
      )}
      {typed.paidBefore && <Difference shares={shares} paidBefore={typed.paidBefore} />}
      {((typed.mode === 'cash' && !typed.paidBefore) || shares.changePaise > 0) && (
        <AmountRow
          testID="change-due"
          variant="title"
          tone="success"
          label={t('payment.change')}
          paise={shares.changePaise}
        />
      )}
      {overPaise > 0 && <Banner tone="warning" message={overLimitText(t, customer, overPaise)} />}
    </>
  );
}

export const PaymentForm = memo(function PaymentForm({ wide }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useCounterActions();
  const payment = usePayment();
  const { typed, customer, shares, picking, error } = payment;
  return (
    <>
      <Row style={styles.top}>
        <Text grow role="heading" aria-level={2} variant="section">
          {t('payment.title')}
        </Text>
        <Text testID="payment-total" variant="title" tone="primary">
          {formatRupees(payment.totalPaise)}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={actions.closePayment} />
      </Row>
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.body}>
        {payment.isOpen && <Notices notices={payment.notices} />}
        {/* Above a phone's keyboard there is room for these or for the customers found. */}
        {(wide || !picking?.text) && (
          <ModeTiles value={typed.mode} onChange={actions.setMode} showKeys={wide} />
        )}
        {picking && payment.isOpen ? (
          <CustomerPicker {...picking} actions={actions} />
        ) : (
          <>
            <PaymentFields
              payment={payment}
              actions={actions}
              onAddUpiId={() => navigation.navigate('ShopProfile')}
            />
            <ChosenCustomer
              customer={customer}
              khataPaise={shares ? shares.creditPaise - shares.duesPaidPaise : 0}
              keys={wide && 'F7'}
              actions={actions}
            />
          </>
        )}
      </ScrollView>
      <Column gap="sm" style={styles.foot}>
        {shares && <Outcome payment={payment} wide={wide} actions={actions} />}
        {error && !error.field && <Banner tone="danger" message={errorText(t, error)} />}
        <Button
          tone="success"
          icon="checkmark-circle"
          label={t('payment.confirm')}
          keys={wide && 'Enter'}
          onPress={actions.confirm}
        />
      </Column>
    </>
  );
});

const styles = StyleSheet.create({
  top: { paddingLeft: space.lg, paddingRight: space.xs },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
  foot: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
