import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Layer } from '../../components/billing/Layer.js';
import { useBackGesture } from '../../components/common/useBackGesture.js';
import { Sheet } from '../../components/payment/Sheet.js';
import { useCounterInput, useStage } from '../../hooks/billing/useCounter.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { useObservable } from '../../hooks/common/useObservable.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, size, space } from '../../styles/theme.js';
import { CrashBoundary } from '../common/CrashBoundary.js';
import { BillDone } from './BillDone.js';
import { PaymentForm } from './PaymentForm.js';

// Android leaves the focus in a hidden field. With no keyboard up, that may be the one that hears the scanner.
const lowerKeyboard = () => void (Keyboard.isVisible() && Keyboard.dismiss());

function GoesBack({ onBack }) {
  useBackGesture(onBack);
  useEffect(() => {
    if (Platform.OS === 'web') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
  return null;
}

// Each layer has its own boundary, since a crash in one that is out of sight must not take Billing away.
const Payment = (props) => (
  <CrashBoundary onRecover={useCounterInput().actions.closePayment}>
    <PaymentForm {...props} />
  </CrashBoundary>
);

function Layers({ actions }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const stage = useStage();
  const { top, bottom } = useSafeAreaInsets();
  const isPaying = stage === 'payment';
  useEffect(() => (isPaying ? lowerKeyboard : undefined), [isPaying]);
  return (
    <>
      {wide ? (
        <Layer
          shown={isPaying}
          role="region"
          aria-label={t('payment.title')}
          style={[styles.side, { paddingTop: top + space.xs, paddingBottom: bottom }]}
        >
          <Payment wide />
        </Layer>
      ) : (
        <Sheet
          isOpen={isPaying}
          label={t('payment.title')}
          Content={Payment}
          onClose={actions.closePayment}
        />
      )}
      <Layer shown={stage === 'done'} style={wide && styles.besideRail}>
        <CrashBoundary onRecover={actions.newBill}>
          <BillDone wide={wide} />
        </CrashBoundary>
      </Layer>
      {stage !== 'cart' && <GoesBack onBack={isPaying ? actions.closePayment : actions.newBill} />}
    </>
  );
}

// Payment and Bill Done, over the whole window. They are built once, when Billing is shown, and wait out of sight.
export function Checkout() {
  const { actions, isShown } = useCounterInput();
  return useObservable(isShown) && <Layers actions={actions} />;
}

const styles = StyleSheet.create({
  side: {
    left: 'auto',
    width: size.cart,
    borderLeftWidth: 1,
    borderLeftColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  besideRail: { left: size.rail },
});
