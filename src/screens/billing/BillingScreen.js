import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { KeyLegend } from '../../components/billing/KeyLegend.js';
import { Layer } from '../../components/billing/Layer.js';
import { View } from '../../components/common/primitives';
import {
  useActiveLineHasPacks,
  useCounterActions,
  useCounterState,
  useIsGridOpen,
  useIsWhole,
  useStage,
  WHILE_SELLING,
} from '../../hooks/billing/useCounter.js';
import { useOpenCounter } from '../../hooks/billing/useOpenCounter.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { useShop } from '../../hooks/common/useShop.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, painting, size, space } from '../../styles/theme.js';
import { laterPart } from '../common/laterPart';
import { Screen } from '../common/Screen.js';
import { BillingStatus } from './BillingStatus.js';
import { CartPanel } from './CartPanel.js';
import { MostSoldRow } from './MostSoldRow.js';
import { PayBar } from './PayBar.js';
import { ProductShelf } from './ProductShelf.js';
import { SearchPanel } from './SearchPanel.js';

function Legend() {
  const { t } = useTranslation();
  const hasPacks = useActiveLineHasPacks();
  const keys = {
    '↑ ↓': 'choose',
    Enter: 'add',
    '+ −': 'quantity',
    F2: 'change',
    Del: 'remove',
    'Ctrl+Z': 'undo',
    'Alt+1…9': 'screens',
    ...(hasPacks && { F3: 'pack' }),
  };
  return <KeyLegend entries={Object.entries(keys).map(([key, name]) => [key, t(`billing.keys.${name}`)])} />;
}

const CounterDialog = laterPart('CounterDialog');
const UnprintedBills = laterPart('UnprintedBills');
const MostSold = memo(MostSoldRow);

// On a phone the grid and the cart share one space. The grid is drawn first, and the cart made ready afterwards.
function GridOrCart({ actions }) {
  const isGridOpen = useIsGridOpen();
  const hasCart = useIsWhole() || !isGridOpen;
  return (
    <>
      <Layer shown={isGridOpen}>
        <ProductShelf wide={false} actions={actions} onShowCart={actions.showCart} />
      </Layer>
      {hasCart && (
        <Layer shown={!isGridOpen}>
          <MostSold actions={actions} onOpenGrid={actions.showGrid} />
          <CartPanel wide={false} actions={actions} />
        </Layer>
      )}
    </>
  );
}

const PhoneCounter = ({ actions }) => (
  <>
    <UnprintedBills style={styles.banner} />
    <SearchPanel wide={false} actions={actions}>
      <GridOrCart actions={actions} />
    </SearchPanel>
    <PayBar wide={false} actions={actions} />
  </>
);

// Payment takes the cart's side, and the cart moves over the catalogue, so its lines stay in view.
function WideCounter({ actions }) {
  const isPaying = useCounterState(WHILE_SELLING, ({ stage }) => stage === 'payment');
  const catalogue = useMemo(
    () => (
      <>
        <UnprintedBills style={styles.banner} />
        <SearchPanel wide actions={actions}>
          <ProductShelf wide actions={actions} />
        </SearchPanel>
        <Legend />
      </>
    ),
    [actions],
  );
  return (
    <View style={styles.stage}>
      <Layer shown={!isPaying} style={styles.main}>
        {catalogue}
      </Layer>
      <Layer shown style={[styles.cart, isPaying ? styles.main : styles.side]}>
        <CartPanel wide showsKeys={!isPaying} actions={actions} />
        {!isPaying && <PayBar wide actions={actions} />}
      </Layer>
    </View>
  );
}

// Payment and Bill Done are drawn over the whole window, by screens/payment/Checkout.js.
function UnderCheckout({ wide, children }) {
  const stage = useStage();
  useOpenCounter();
  return (
    <View
      aria-hidden={stage === 'done' || (stage === 'payment' && !wide)}
      style={[styles.stage, stage === 'done' && styles.covered]}
    >
      {children}
    </View>
  );
}

// Each part follows the cart or the search text by itself, so a key or a tap redraws only what it changes.
export function BillingScreen() {
  const shop = useShop();
  const wide = useIsWide();
  const actions = useCounterActions();
  return (
    <>
      <UnderCheckout wide={wide}>
        <Screen title={shop.name} actions={<BillingStatus />} width="full" scroll={false}>
          {wide ? <WideCounter actions={actions} /> : <PhoneCounter actions={actions} />}
        </Screen>
      </UnderCheckout>
      <CounterDialog actions={actions} />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, position: 'relative', contain: 'strict' },
  banner: { margin: space.sm },
  covered: painting.covered,
  main: { right: size.cart },
  side: { left: 'auto', width: size.cart, borderLeftWidth: 1, borderLeftColor: colors.hairline },
  cart: { backgroundColor: colors.surface },
});
