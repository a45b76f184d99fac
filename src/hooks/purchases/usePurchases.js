import { createDelivery } from '../../services/purchases/delivery.js';
import { createPurchases } from '../../services/purchases/purchases.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

function usePurchasesQuery(key, read) {
  const purchases = useService(createPurchases);
  return useStoreQuery({ key, watch: ['purchases', 'suppliers'], read: () => read(purchases) });
}

export const usePurchases = (period) => usePurchasesQuery(['purchases', period], ({ list }) => list(period));

export const usePurchase = (firstId = null) =>
  usePurchasesQuery(['purchase', firstId], ({ get }) => get(firstId));

export const usePurchaseActions = () => ({
  ...useService(createPurchases),
  startCorrection: useService(createDelivery).startCorrection,
});
