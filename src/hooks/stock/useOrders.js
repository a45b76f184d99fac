import { createOrders, OPEN_ORDERS } from '../../services/stock/orders.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

export function useOrders() {
  const orders = useService(createOrders);
  return { orders, query: useStoreQuery({ key: ['orders'], watch: [OPEN_ORDERS], read: orders.list }) };
}
