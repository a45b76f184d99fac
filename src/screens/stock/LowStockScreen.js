import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chips } from '../../components/common/Chips.js';
import { formatCount } from '../../core/money/format.js';
import { useOrders } from '../../hooks/purchases/useOrders.js';
import { useLowStockCount } from '../../hooks/stock/useLowStockCount.js';
import { useExpiring, useLowStockItems } from '../../hooks/stock/useStockFigures.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { Screen } from '../common/Screen.js';
import { OpenOrders } from '../purchases/OpenOrders.js';
import { ExpiringLots } from './ExpiringLots.js';
import { LowStockItems } from './LowStockItems.js';
import { MissingLevels } from './MissingLevels.js';

const VIEWS = { items: LowStockItems, orders: OpenOrders, expiring: ExpiringLots, levels: MissingLevels };

export function LowStockScreen({ navigation }) {
  const { t } = useTranslation();
  const [chosen, setView] = useState(null);
  const lowCount = useLowStockCount();
  const counts = {
    items: useLowStockItems().data?.length ?? lowCount,
    orders: useOrders().data?.length,
    expiring: useExpiring().data?.length,
  };
  // A notice opens this screen, and may have been about expiry alone.
  const view = chosen ?? (counts.items === 0 && counts.expiring > 0 ? 'expiring' : 'items');
  const views = Object.keys(VIEWS).filter(
    (name) => name !== 'expiring' || counts.expiring > 0 || view === name,
  );
  const options = views.map((value) => ({
    value,
    label: `${t(`stock.low.tabs.${value}`)}${counts[value] ? ` ${formatCount(counts[value])}` : ''}`,
  }));
  const openProduct = useCallback(
    ({ id }) => navigation.navigate('ProductDetail', { productId: id }),
    [navigation],
  );
  const Shown = VIEWS[view];
  return (
    <Screen title={t('stock.low.title')} width="form" scroll={false}>
      <Chips
        scroll
        label={t('stock.low.title')}
        options={options}
        value={view}
        onChange={setView}
        style={styles.tabs}
      />
      <Shown onOpenProduct={openProduct} onShowLevels={() => setView('levels')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.lg, paddingTop: space.xs },
});
