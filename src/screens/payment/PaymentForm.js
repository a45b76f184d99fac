import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { FormFailure } from '../../components/common/FormField.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Column, Row } from '../../components/common/Layout.js';
import { Text } from '../../components/common/Text.js';
import { modeKey, ModeTiles } from '../../components/payment/ModeTiles.js';
import { SheetBody } from '../../components/payment/SheetBody.js';
import { PAYMENT_MODES } from '../../core/billing/payment.js';
import { formatRupees } from '../../core/money/format.js';
import { useTypeAhead } from '../../hooks/billing/useTypeAhead.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { usePayment } from '../../hooks/payment/usePayment.js';
import { runShortcut, useKeyRouter, useKeys } from '../../hooks/scanner/useKeys.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { ChosenCustomer } from './ChosenCustomer.js';
import { CustomerPicker } from './CustomerPicker.js';
import { NewCustomerForm } from './NewCustomerForm.js';
import { PaymentFields, PaymentOutcome } from './PaymentFields.js';

const NO_SEARCH = { open: false, text: '', adding: false };

export function PaymentForm({ cart, mode, onPaid, onAddUpiId, onClose }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { isPhysical } = useKeyRouter().keyboard;
  const payment = usePayment({ cart, mode, onPaid });
  const { form, typed, customer, shares } = payment;
  const typeAhead = useTypeAhead();
  const [search, setSearch] = useState(NO_SEARCH);
  const picking = cart.customerId === null && (search.open || typed.mode === 'credit');

  function setMode(next) {
    form.reset({ ...typed, mode: next });
    setSearch(NO_SEARCH);
  }

  function chooseCustomer(id) {
    payment.setCustomer(id);
    form.reset(typed);
    setSearch(NO_SEARCH);
  }

  function openPicker() {
    payment.setCustomer(null);
    setSearch({ ...NO_SEARCH, open: true });
  }

  function changeSearch(changes) {
    if (form.failure) form.reset(typed);
    setSearch({ ...search, ...changes });
  }

  function confirm() {
    // The picker covers the amounts, so it closes to show what is wrong with one.
    if (!shares) setSearch(NO_SEARCH);
    else if (shares.creditPaise > 0 && cart.customerId === null) setSearch({ ...search, open: true });
    form.submit();
  }

  // A quick hand starts on the next bill while this one is being saved. Enter then leaves, as a scan does.
  function startNextBill(press) {
    const isTaken = typeAhead(press);
    if (isTaken && press.key === 'Enter') onClose();
    return isTaken;
  }

  useKeys(
    (press) => {
      if (search.adding) return false;
      if (form.isSaving() && !picking) return startNextBill(press);
      const modes = Object.fromEntries(PAYMENT_MODES.map((name) => [modeKey(name), () => setMode(name)]));
      return runShortcut(
        { ...modes, F7: openPicker, Enter: !press.inField && !press.onControl && confirm },
        press,
      );
    },
    { dialogs: 1 },
  );

  const foot = (
    <>
      <PaymentOutcome mode={typed.mode} shares={shares} customer={customer} />
      {payment.limitWarning && <Banner tone="warning" message={payment.limitWarning} />}
      <FormFailure form={form} />
      <Button
        tone="success"
        icon="checkmark-circle"
        label={t('payment.confirm')}
        keys={wide && 'Enter'}
        onPress={confirm}
      />
    </>
  );
  const choices = (
    <SheetBody foot={foot}>
      {/* Above a phone's keyboard there is room for these or for the customers found. */}
      {(wide || !search.text) && <ModeTiles value={typed.mode} onChange={setMode} showKeys={wide} />}
      {picking ? (
        <CustomerPicker
          text={search.text}
          autoFocus={isPhysical}
          onType={(text) => changeSearch({ text })}
          onChoose={chooseCustomer}
          onAdd={() => changeSearch({ adding: true })}
          onNothingTyped={confirm}
        />
      ) : (
        <>
          <PaymentFields
            key={typed.mode}
            payment={payment}
            autoFocus={isPhysical}
            onConfirm={confirm}
            onAddUpiId={() => onAddUpiId(typed.mode)}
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
    </SheetBody>
  );
  return (
    <Column grow gap="sm">
      <Row style={styles.top}>
        <Text grow role="heading" aria-level={2} variant="section">
          {t(search.adding ? 'payment.newCustomer' : 'payment.title')}
        </Text>
        <Text testID="payment-total" variant="title" tone="primary">
          {formatRupees(payment.totalPaise)}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      {search.adding ? (
        <NewCustomerForm
          typed={search.text.trim()}
          onSaved={({ id }) => chooseCustomer(id)}
          onClose={() => changeSearch({ adding: false })}
        />
      ) : (
        choices
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  top: { paddingLeft: space.lg, paddingRight: space.xs },
});
