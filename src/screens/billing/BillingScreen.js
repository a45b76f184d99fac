import { Activity, startTransition, useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyLegend } from '../../components/billing/KeyLegend.js';
import { View } from '../../components/common/primitives';
import { useCartActions } from '../../hooks/billing/useCartActions.js';
import { useCartKeys } from '../../hooks/billing/useCartKeys.js';
import { useCounter } from '../../hooks/billing/useCounter.js';
import { useCounterDialog } from '../../hooks/billing/useCounterDialog.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { useShop } from '../../hooks/common/useShop.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, size } from '../../styles/theme.js';
import { Screen } from '../common/Screen.js';
import { BillingStatus } from './BillingStatus.js';
import { CartPanel } from './CartPanel.js';
import { CounterDialog } from './CounterDialog.js';
import { MostSoldRow } from './MostSoldRow.js';
import { PayBar } from './PayBar.js';
import { ProductShelf } from './ProductShelf.js';
import { SearchPanel } from './SearchPanel.js';

// On a phone the grid and the cart share one space. The grid is open at the start of a bill and stays open
// while cards are tapped, so that they never move under a finger. Any other way of adding shows the cart.
function useGridOpen() {
  const counter = useCounter();
  const [open, setOpen] = useState(true);
  useEffect(() => {
    let cartId;
    function follow({ cart, loaded }) {
      if (!loaded) return;
      // Not urgent: after Confirm, Bill Done is drawn first.
      if (cart.lines.length === 0) startTransition(() => setOpen(true));
      else if (cart.id !== cartId) setOpen(false);
      cartId = cart.id;
    }
    follow(counter.state.get());
    return counter.state.subscribe(follow);
  }, [counter]);
  return [open, setOpen];
}

function Legend() {
  const { t } = useTranslation();
  const keys = {
    '↑ ↓': 'choose',
    Enter: 'add',
    '+ −': 'quantity',
    F2: 'change',
    Del: 'remove',
    'Ctrl+Z': 'undo',
  };
  return <KeyLegend entries={Object.entries(keys).map(([key, name]) => [key, t(`billing.keys.${name}`)])} />;
}

// Each part follows the cart or the search text by itself, so a key or a tap redraws only what it changes.
export function BillingScreen() {
  const shop = useShop();
  const wide = useIsWide();
  const { dialog, open, close } = useCounterDialog();
  const actions = useCartActions(open);
  const [gridOpen, setGridOpen] = useGridOpen();
  const showCart = useCallback(() => setGridOpen(false), [setGridOpen]);
  useCartKeys(actions);

  const cart = <CartPanel wide={wide} actions={actions} />;
  const payBar = <PayBar wide={wide} actions={actions} onShowCart={showCart} />;
  return (
    <Screen title={shop.name} actions={<BillingStatus />} width="full" scroll={false}>
      <View style={styles.columns}>
        <View style={styles.fill}>
          <SearchPanel wide={wide} actions={actions} covered={dialog !== null} onFound={showCart}>
            <Activity mode={wide || gridOpen ? 'visible' : 'hidden'}>
              <ProductShelf wide={wide} actions={actions} onShowCart={showCart} />
            </Activity>
            {!wide && (
              <Activity mode={gridOpen ? 'hidden' : 'visible'}>
                <MostSoldRow actions={actions} onOpenGrid={() => setGridOpen(true)} />
                {cart}
              </Activity>
            )}
          </SearchPanel>
          {wide ? <Legend /> : payBar}
        </View>
        {wide && (
          <View style={styles.sidebar}>
            {cart}
            {payBar}
          </View>
        )}
      </View>
      {dialog && <CounterDialog {...dialog} actions={actions} onAdded={showCart} onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  sidebar: {
    width: size.cart,
    borderLeftWidth: 1,
    borderLeftColor: colors.hairline,
    backgroundColor: colors.surface,
  },
});
