import { useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Chips } from '../../components/common/Chips.js';
import { Row } from '../../components/common/Layout.js';
import { TextField } from '../../components/common/TextField.js';
import { UpiQr } from '../../components/payment/UpiQr.js';
import { likelyNotesPaise, toCollectPaise } from '../../core/billing/payment.js';
import { formatRupeesShort, plainAmount } from '../../core/money/format.js';
import { fieldId } from '../../hooks/billing/useCounter.js';
import { useKeyRouter } from '../../hooks/scanner/useKeys.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { errorText } from '../../utils/errorText.js';

const LABELS = { cashPaise: 'payment.received', upiPaise: 'payment.upiShare', upiRef: 'payment.upiRef' };

// The screen's focus follows the counter's. Keys may have got there first, and must not be selected and lost.
function PaymentField({ payment, name, ...props }) {
  const { t } = useTranslation();
  const { isPhysical } = useKeyRouter().keyboard;
  const { isOpen, typed, focus, error } = payment;
  const input = useRef(null);
  const isCurrent = focus.field === name;
  useLayoutEffect(() => {
    if (!isOpen || !isCurrent || !isPhysical) return;
    input.current.focus();
    if (focus.isFresh) input.current.select();
  }, [isOpen, isCurrent, isPhysical, focus]);
  return (
    <TextField
      ref={input}
      id={fieldId(name)}
      kind={name === 'upiRef' ? 'code' : 'amount'}
      label={t(LABELS[name])}
      value={typed[name]}
      error={error?.field === name ? errorText(t, error) : undefined}
      selectTextOnFocus={!isCurrent || focus.isFresh}
      onChange={(text) => payment.type(name, text)}
      onFocus={() => isCurrent || payment.focusOn(name)}
      {...props}
    />
  );
}

export function PaymentFields({ payment, actions, onAddUpiId }) {
  const { t } = useTranslation();
  const { typed, shop, shares, totalPaise } = payment;
  const field = { payment, onSubmitEditing: actions.enter };
  const upiPaise = shares && toCollectPaise('upi', shares, typed.paidBefore);
  const notes = likelyNotesPaise(totalPaise).map((paise) => ({
    value: plainAmount(paise),
    label: formatRupeesShort(paise),
  }));

  return (
    <>
      {typed.mode === 'cash' && (
        <>
          <PaymentField {...field} name="cashPaise" placeholder={plainAmount(totalPaise)} />
          <Chips
            label={t('payment.notes')}
            options={[{ value: '', label: t('payment.exact') }, ...notes]}
            value={typed.cashPaise}
            onChange={(text) => actions.fill('cashPaise', text)}
          />
        </>
      )}
      {typed.mode === 'split' && (
        <Row gap="md" style={styles.pair}>
          <PaymentField {...field} grow name="cashPaise" />
          <PaymentField {...field} grow name="upiPaise" />
        </Row>
      )}
      {upiPaise > 0 && (
        <UpiQr compact={typed.mode === 'split'} shop={shop} amountPaise={upiPaise} onAddUpiId={onAddUpiId}>
          <PaymentField {...field} name="upiRef" />
        </UpiQr>
      )}
      {upiPaise <= 0 && shares?.paidUpiPaise > 0 && <PaymentField {...field} name="upiRef" />}
      {typed.mode === 'split' && shares?.creditPaise > 0 && (
        <Row>
          <Chip
            label={t('payment.restByUpi')}
            onPress={() => actions.fill('upiPaise', plainAmount(shares.paidUpiPaise + shares.creditPaise))}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
});
