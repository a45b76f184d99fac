import { useNavigation } from '@react-navigation/native';
import { createOrders, ORDER_TOPICS } from '../../services/purchases/orders.js';
import { createSupplies } from '../../services/purchases/supplies.js';
import { createReordering } from '../../services/stock/reordering.js';
import { useAttempt } from '../common/useAttempt.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

export const useOrders = () =>
  useStoreQuery({ key: ['orders'], watch: ORDER_TOPICS, read: useService(createOrders).list });

// The query's order has `paid`: by product id, the line on which that last came.
export function useOrder(orderId = null) {
  const orders = useService(createOrders);
  const supplies = useService(createSupplies);
  async function read() {
    const order = await orders.get(orderId);
    const productIds = order?.lines.map(({ productId }) => productId);
    return (
      order && { ...order, paid: Object.fromEntries(await supplies.lastPaid(productIds, order.supplierId)) }
    );
  }
  return { orders, query: useStoreQuery({ key: ['order', orderId], watch: ORDER_TOPICS, read }) };
}

// Each starts an order and opens it: `start` takes its { supplierId, lines }, and `startFor` a supplier's id.
export function useStartOrder() {
  const navigation = useNavigation();
  const orders = useService(createOrders);
  const reordering = useService(createReordering);
  const { attempt, busy } = useAttempt();
  const opening = (start) => (given) =>
    attempt(async () => navigation.navigate('StockOrder', { orderId: (await start(given)).id }));
  return { busy, start: opening(orders.start), startFor: opening(reordering.startOrderFor) };
}
