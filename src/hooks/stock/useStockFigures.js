import { OPEN_ORDERS } from '../../services/stock/orders.js';
import { createReordering } from '../../services/stock/reordering.js';
import { createStockValue } from '../../services/stock/stockValue.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';
import { useToday } from '../common/useToday.js';

// These figures move with the day as well as with the stock.
function useStockFigures(key, read) {
  const today = useToday();
  return useStoreQuery({ key: [...key, today], watch: ['products', 'stockMoves', OPEN_ORDERS], read });
}

export const useLowStockItems = () =>
  useStockFigures(['lowStock'], useService(createReordering).lowStockItems);

export function useMissingLevels() {
  const { missingLevels, acceptLevels } = useService(createReordering);
  return { query: useStockFigures(['missingLevels'], missingLevels), acceptLevels };
}

// { soldMilli, days }, null with too little history, or undefined while it is read.
export function useSalesPace(productId) {
  const { paceOf } = useService(createReordering);
  return useStockFigures(['salesPace', productId], () => paceOf(productId)).data;
}

export const useStockValue = () => useStockFigures(['stockValue'], useService(createStockValue).read);
