import { createDelivery, OPEN_DELIVERY } from '../../services/stock/delivery.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

export function useDelivery() {
  const delivery = useService(createDelivery);
  const query = useStoreQuery({ key: ['delivery'], watch: [OPEN_DELIVERY], read: delivery.draft });
  return { delivery, query };
}
