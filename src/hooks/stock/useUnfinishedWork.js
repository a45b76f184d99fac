import { createPurchases } from '../../services/purchases/purchases.js';
import { countWaitingLines, OPEN_DELIVERY, SHELF_COUNT } from '../../services/stock/unfinishedWork.js';
import { useService, useServices } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

// By route, how many lines wait in a half-entered delivery and in an unfinished count; and whether the shop `hasPurchases`.
export function useUnfinishedWork() {
  const { store } = useServices();
  const purchases = useService(createPurchases);
  const { data } = useStoreQuery({
    key: ['unfinishedStockWork'],
    watch: [OPEN_DELIVERY, SHELF_COUNT, 'products', 'purchases', 'suppliers'],
    async read() {
      const [work, hasPurchases] = await Promise.all([countWaitingLines(store), purchases.isInUse()]);
      return { Delivery: work.deliveryLineCount, StockCount: work.countLineCount, hasPurchases };
    },
  });
  return data ?? {};
}
