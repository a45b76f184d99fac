import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { FormFailure } from '../../components/common/FormField.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Column, Row } from '../../components/common/Layout.js';
import { ScrollView } from '../../components/common/primitives';
import { Text } from '../../components/common/Text.js';
import { modeKey, ModeTiles } from '../../components/payment/ModeTiles.js';
import { PAYMENT_MODES } from '../../core/billing/payment.js';
import { formatRupees } from '../../core/money/format.js';
import { useTypeAhead } from '../../hooks/billing/useTypeAhead.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { usePayment } from '../../hooks/payment/usePayment.js';
import { runShortcut, useKeyRouter, useKeys } from '../../hooks/scanner/useKeys.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, space } from '../../styles/theme.js';
import { ChosenCustomer } from './ChosenCustomer.js';
import { CustomerPicker } from './CustomerPicker.js';
import { PaymentFields, PaymentOutcome } from './PaymentFields.js';

export function PaymentForm({ cart, onPaid, onAddUpiId, onClose }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { isPhysical } = useKeyRouter().keyboard;
  const payment = usePayment({ cart, onPaid });
  const { form, typed, customer, shares } = payment;
  const typeAhead = useTypeAhead();
  const [pickerOpen, setPickerOpen] = useState(false);
  const picking = cart.customerId === null && (pickerOpen || typed.mode === 'credit');

  function setMode(mode) {
    form.reset({ ...typed, mode });
    setPickerOpen(false);
  }

  function chooseCustomer(id) {
    payment.setCustomer(id);
    form.reset(typed);
    setPickerOpen(false);
  }

  function openPicker() {
    payment.setCustomer(null);
    setPickerOpen(true);
  }

  function confirm() {
    if (shares?.creditPaise > 0 && cart.customerId === null) setPickerOpen(true);
    form.submit();
  }

  useKeys(
    (press) => {
      // A quick hand starts on the next bill while this one is being saved.
      if (form.isSaving() && !picking) return typeAhead(press);
      const modes = Object.fromEntries(PAYMENT_MODES.map((mode) => [modeKey(mode), () => setMode(mode)]));
      return runShortcut(
        { ...modes, F7: openPicker, Enter: !press.inField && !press.onControl && confirm },
        press,
      );
    },
    { dialogs: 1 },
  );

  return (
    <Column grow gap="sm">
      <Row style={styles.top}>
        <Text grow role="heading" aria-level={2} variant="section">
          {t('payment.title')}
        </Text>
        <Text testID="payment-total" variant="title" tone="primary">
          {formatRupees(payment.totalPaise)}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.body}>
        <ModeTiles value={typed.mode} onChange={setMode} showKeys={wide} />
        {picking ? (
          <CustomerPicker autoFocus={isPhysical} onChoose={chooseCustomer} onNothingTyped={confirm} />
        ) : (
          <>
            <PaymentFields
              key={typed.mode}
              payment={payment}
              autoFocus={isPhysical}
              onConfirm={confirm}
              onAddUpiId={onAddUpiId}
            />
            <ChosenCustomer
              customer={customer}
              creditPaise={shares?.creditPaise}
              keys={wide && 'F7'}
              onPick={openPicker}
              onRemove={() => chooseCustomer(null)}
            />
          </>
        )}
      </ScrollView>
      <Column gap="sm" style={styles.foot}>
        <PaymentOutcome mode={typed.mode} shares={shares} />
        {payment.limitWarning && <Banner tone="warning" message={payment.limitWarning} />}
        <FormFailure form={form} />
        <Button
          tone="success"
          icon="checkmark-circle"
          label={t('payment.confirm')}
          keys={wide && 'Enter'}
          onPress={confirm}
        />
      </Column>
    </Column>
  );
}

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
