import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chips } from '../../components/common/Chips.js';
import { formatCount } from '../../core/money/format.js';
import { useLowStockCount } from '../../hooks/stock/useLowStockCount.js';
import { useOrders } from '../../hooks/stock/useOrders.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { Screen } from '../common/Screen.js';
import { LowStockItems } from './LowStockItems.js';
import { MissingLevels } from './MissingLevels.js';
import { OpenOrders } from './OpenOrders.js';

const VIEWS = { items: LowStockItems, orders: OpenOrders, levels: MissingLevels };

export function LowStockScreen({ navigation }) {
  const { t } = useTranslation();
  const [view, setView] = useState('items');
  const counts = { items: useLowStockCount(), orders: useOrders().query.data?.length };
  const options = Object.keys(VIEWS).map((value) => ({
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
      <Shown
        onOpenProduct={openProduct}
        onOpenOrder={({ id }) => navigation.navigate('StockOrder', { orderId: id })}
        onShowLevels={() => setView('levels')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.lg, paddingTop: space.xs },
});
