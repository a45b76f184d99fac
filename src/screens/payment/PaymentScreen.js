import { memo, useEffect, useState } from 'react';
import { Sheet } from '../../components/payment/Sheet.js';
import { useCounter, useCounterState } from '../../hooks/billing/useCounter.js';
import { useBackToBilling } from '../../hooks/billing/useBackToBilling.js';
import { useIsShown } from '../../hooks/common/useIsShown.js';
import { useWhileShown } from '../../hooks/common/useWhileShown.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { ScannerInput } from '../scanner/ScannerInput.js';
import { PaymentForm } from './PaymentForm.js';

const PaymentSheet = memo(function PaymentSheet({ cart, mode, navigation, onClose }) {
  const { t } = useTranslation();

  // A scan or Escape may close the sheet while the bill is being saved, and `replace` would then take the tabs.
  function showBill({ id: billId }) {
    if (navigation.isFocused()) navigation.replace('BillDone', { billId });
    else navigation.navigate('BillDone', { billId });
  }

  // The sheet is drawn anew on the way back, and must not have turned to Cash.
  function addUpiId(chosenMode) {
    navigation.setParams({ mode: chosenMode });
    navigation.navigate('ShopProfile');
  }

  return (
    <Sheet label={t('payment.title')} onClose={onClose}>
      <ScannerInput>
        <PaymentForm cart={cart} mode={mode} onPaid={showBill} onAddUpiId={addUpiId} onClose={onClose} />
      </ScannerInput>
    </Sheet>
  );
});

export function PaymentScreen({ route, navigation }) {
  const shown = useIsShown();
  const { cart, loaded } = useCounterState();
  const toBilling = useBackToBilling();
  useWhileShown(useCounter().fixPrices);
  // Confirm empties the counter a moment before Bill Done opens. Until then this shows the cart that was paid.
  const [paying, setPaying] = useState(null);
  if (cart.lines.length > 0 && cart !== paying) setPaying(cart);

  const nothingToPay = loaded && cart.lines.length === 0 && !paying;
  useEffect(() => {
    if (nothingToPay) toBilling();
  }, [nothingToPay, toBilling]);

  if (!paying || !shown) return null;
  return <PaymentSheet cart={paying} mode={route.params?.mode} navigation={navigation} onClose={toBilling} />;
}
