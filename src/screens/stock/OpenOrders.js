import { EmptyState } from '../../components/common/EmptyState.js';
import { Loading } from '../../components/common/Loading.js';
import { Pill } from '../../components/common/Pill.js';
import { CardList, CardRow } from '../../components/stock/CardList.js';
import { ListAction } from '../../components/stock/ListAction.js';
import { momentText } from '../../core/calendar/dateText.js';
import { useAttempt } from '../../hooks/common/useAttempt.js';
import { useOrders } from '../../hooks/stock/useOrders.js';
import { useTranslation } from '../../locales/useTranslation.js';

export function OpenOrders({ onOpenOrder }) {
  const { t } = useTranslation();
  const { orders, query } = useOrders();
  const { attempt, busy } = useAttempt();
  if (!query.data) return <Loading query={query} />;

  const startEmpty = () => attempt(async () => onOpenOrder(await orders.start([])));
  const renderOrder = ({ item: order }) => (
    <CardRow
      chevron
      icon="cart-outline"
      title={order.supplier ?? t('stock.order.title')}
      subtitle={`${t('stock.items', { count: order.lines.length })} · ${momentText(t, order.createdAt)}`}
      right={order.draft && <Pill tone="warning" label={t('stock.order.draft')} />}
      onPress={() => onOpenOrder(order)}
    />
  );
  return (
    <>
      <CardList
        data={query.data}
        renderItem={renderOrder}
        ListEmptyComponent={<EmptyState icon="cart-outline" message={t('stock.order.none')} />}
      />
      <ListAction kind="tinted" icon="add" label={t('stock.order.new')} busy={busy} onPress={startEmpty} />
    </>
  );
}
