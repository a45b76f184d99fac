import { StyleSheet } from 'react-native';
import { Layer } from '../../components/billing/Layer.js';
import { Loading } from '../../components/common/Loading.js';
import { useStage } from '../../hooks/billing/useCounter.js';
import { useLaterCode } from '../../hooks/common/useLaterCode.js';
import { colors } from '../../styles/theme.js';
import { laterPart } from '../common/laterPart';

const Checkout = laterPart('Checkout');

const Waiting = ({ later }) =>
  useStage() !== 'cart' && (
    <Layer shown style={styles.waiting}>
      <Loading query={later} />
    </Layer>
  );

// Billing is drawn first. A Pay that comes before the later code does waits for it, or says why it has not come.
export function LaterCheckout() {
  const later = useLaterCode();
  return later.code ? <Checkout /> : <Waiting later={later} />;
}

const styles = StyleSheet.create({
  waiting: { justifyContent: 'center', backgroundColor: colors.page },
});
