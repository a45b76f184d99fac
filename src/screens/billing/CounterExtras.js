import { StyleSheet } from 'react-native';
import { Chip } from '../../components/common/Chips.js';
import { Row } from '../../components/common/Layout.js';
import { NEVER, useCounterState } from '../../hooks/billing/useCounter.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';

// What a phone needs from the cart while the grid hides it.
export function CounterExtras({ actions, onShowCart }) {
  const { t } = useTranslation();
  const count = useCounterState(NEVER, ({ cart }) => cart.lines.length);
  const held = useCounterState(NEVER, (state) => state.held);
  return (
    <Row style={styles.extras}>
      {count > 0 && (
        <Chip icon="cart-outline" label={t('billing.cartCount', { count })} onPress={onShowCart} />
      )}
      {count === 0 && held.length > 0 && (
        <Chip
          icon="pause"
          label={t('billing.heldCount', { count: held.length })}
          onPress={() => actions.open('held')}
        />
      )}
      {count === 0 && (
        <Chip icon="add" label={t('billing.quickItem')} onPress={() => actions.open('quickItem')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  extras: { paddingLeft: space.md },
});
