import xor from 'lodash/xor.js';
import { useCallback, useState } from 'react';
import { Banner } from '../../components/common/Banner.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Loading } from '../../components/common/Loading.js';
import { CardList } from '../../components/stock/CardList.js';
import { ListAction } from '../../components/stock/ListAction.js';
import { LowStockRow } from '../../components/stock/LowStockRow.js';
import { linesToOrder } from '../../core/stock/reorder.js';
import { useAttempt } from '../../hooks/common/useAttempt.js';
import { useNoticePermission } from '../../hooks/stock/useNoticePermission.js';
import { useOrders } from '../../hooks/stock/useOrders.js';
import { useLowStockItems } from '../../hooks/stock/useStockFigures.js';
import { useTranslation } from '../../locales/useTranslation.js';

function NoticesBanner() {
  const { t } = useTranslation();
  const { permission, ask } = useNoticePermission();
  if (permission === 'denied') return <Banner tone="neutral" message={t('stock.low.noticesOff')} />;
  if (permission !== 'unasked') return null;
  return (
    <Banner
      message={t('stock.low.askNotices')}
      action={{ label: t('stock.low.allowNotices'), onPress: ask }}
    />
  );
}

export function LowStockItems({ onOpenProduct, onOpenOrder, onShowLevels }) {
  const { t } = useTranslation();
  const query = useLowStockItems();
  const { orders } = useOrders();
  const { attempt, busy } = useAttempt();
  const [selectedIds, setSelectedIds] = useState([]);
  const toggle = useCallback((id) => setSelectedIds((ids) => xor(ids, [id])), []);
  if (!query.data) return <Loading query={query} />;

  const lines = linesToOrder(query.data, selectedIds);
  const startOrder = () =>
    attempt(async () => {
      onOpenOrder(await orders.start(lines));
      setSelectedIds([]);
    });
  const empty = (
    <EmptyState
      icon="checkmark-circle-outline"
      message={t('stock.low.empty')}
      action={{ label: t('stock.low.seeLevels'), kind: 'tinted', onPress: onShowLevels }}
    />
  );
  return (
    <>
      <CardList
        testID="low-stock-list"
        initialNumToRender={7}
        data={query.data}
        extraData={selectedIds}
        keyExtractor={({ product }) => product.id}
        renderItem={({ item }) => (
          <LowStockRow
            item={item}
            selected={selectedIds.includes(item.product.id)}
            onToggle={toggle}
            onOpen={onOpenProduct}
          />
        )}
        ListHeaderComponent={NoticesBanner}
        ListEmptyComponent={empty}
      />
      {lines.length > 0 && (
        <ListAction
          icon="cart-outline"
          label={t('stock.low.orderAll', { count: lines.length })}
          busy={busy}
          onPress={startOrder}
        />
      )}
    </>
  );
}
