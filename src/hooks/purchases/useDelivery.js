import { createDelivery } from '../../services/purchases/delivery.js';
import { OPEN_DELIVERY } from '../../services/stock/unfinishedWork.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

const WATCH = [OPEN_DELIVERY, 'products', 'stockMoves', 'suppliers', 'shops', 'mergedRecords'];

export function useDelivery() {
  const delivery = useService(createDelivery);
  return { delivery, query: useStoreQuery({ key: ['delivery'], watch: WATCH, read: delivery.draft }) };
}
