import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Column } from '../../components/common/Layout.js';
import { Loading } from '../../components/common/Loading.js';
import { Pill } from '../../components/common/Pill.js';
import { Text } from '../../components/common/Text.js';
import { CardList, CardRow } from '../../components/stock/CardList.js';
import { ListAction } from '../../components/stock/ListAction.js';
import { businessDay } from '../../core/calendar/businessDay.js';
import { dayText } from '../../core/calendar/dateText.js';
import { useAttempt } from '../../hooks/common/useAttempt.js';
import { useOrders, useStartOrder } from '../../hooks/purchases/useOrders.js';
import { useTranslation } from '../../locales/useTranslation.js';

export function OrderStatus({ order: { sentAt, lines } }) {
  const { t } = useTranslation();
  if (!sentAt) return <Pill tone="warning" label={t('stock.order.draft')} />;
  if (lines.every(({ leftMilli }) => leftMilli === 0))
    return <Pill tone="success" label={t('stock.order.allCame')} />;
  const hasBegun = lines.some(({ qtyMilli, leftMilli }) => leftMilli < qtyMilli);
  return <Pill tone="primary" label={t(hasBegun ? 'stock.order.partCame' : 'stock.order.sent')} />;
}

function OrderRow({ order, onPress }) {
  const { t } = useTranslation();
  return (
    <CardRow
      chevron
      title={order.supplier?.name ?? t('stock.order.title')}
      subtitle={`${t('stock.items', { count: order.lines.length })} · ${dayText(t, businessDay(order.sentAt ?? order.createdAt))}`}
      right={<OrderStatus order={order} />}
      onPress={onPress}
    />
  );
}

// For a delivery with no lines yet: one tap fills it from an order that was sent. With no such order, the children show.
export function AwaitedOrders({ delivery, children }) {
  const { t } = useTranslation();
  const { attempt } = useAttempt();
  const awaited = useOrders().data?.filter(
    ({ sentAt, lines }) => sentAt && lines.some(({ leftMilli }) => leftMilli > 0),
  );
  if (!awaited?.length) return children;
  return (
    <Column gap="sm">
      <Text tone="neutral">{t('stock.order.whichCame')}</Text>
      {awaited.map((order) => (
        <OrderRow
          key={order.id}
          order={order}
          onPress={() => attempt(() => delivery.startFromOrder(order.id))}
        />
      ))}
    </Column>
  );
}

export function OpenOrders() {
  const { t } = useTranslation();
  const query = useOrders();
  const navigation = useNavigation();
  const { start, busy } = useStartOrder();
  if (!query.data) return <Loading query={query} />;

  const startEmpty = () => start({ lines: [] });
  const renderOrder = ({ item: order }) => (
    <OrderRow order={order} onPress={() => navigation.navigate('StockOrder', { orderId: order.id })} />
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
