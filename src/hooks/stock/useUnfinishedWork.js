import { createDelivery, OPEN_DELIVERY } from '../../services/stock/delivery.js';
import { createShelfCount, SHELF_COUNT } from '../../services/stock/shelfCount.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

// How many lines wait in a half-entered delivery and in an unfinished count.
export function useUnfinishedWork() {
  const delivery = useService(createDelivery);
  const count = useService(createShelfCount);
  const { data } = useStoreQuery({
    key: ['unfinishedStockWork'],
    watch: [OPEN_DELIVERY, SHELF_COUNT, 'products'],
    read: async () => ({ Delivery: (await delivery.draft()).lines.length, StockCount: await count.size() }),
  });
  return data ?? {};
}
