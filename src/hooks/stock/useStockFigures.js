import { useMemo } from 'react';
import { ORDER_TOPICS } from '../../services/purchases/orders.js';
import { createExpiring } from '../../services/stock/expiring.js';
import { createReordering } from '../../services/stock/reordering.js';
import { createStockValue } from '../../services/stock/stockValue.js';
import { useIdleSteps } from '../common/useIdleSteps.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';
import { useToday } from '../common/useToday.js';
import { useNoticePermission } from './useNoticePermission.js';

// These figures move with the day as well as with the stock.
function useStockFigures(key, read) {
  const today = useToday();
  return useStoreQuery({ key: [...key, today], watch: ['products', ...ORDER_TOPICS], read });
}

export const useLowStockItems = () =>
  useStockFigures(['lowStock'], useService(createReordering).lowStockItems);

// The first reading takes the recent sales of every low product, so it is done before anyone waits for it.
export function useLowStockHeadStart() {
  const { lowStockItems } = useService(createReordering);
  useIdleSteps(useMemo(() => [lowStockItems], [lowStockItems]));
}

export const useMissingLevels = () =>
  useStockFigures(['missingLevels'], useService(createReordering).missingLevels);

// Takes a list of { product, levelMilli }.
export function useSetLevels() {
  const { acceptLevels } = useService(createReordering);
  const { askIfNeverAsked } = useNoticePermission();
  return (suggestions) => acceptLevels(suggestions).then(() => void askIfNeverAsked());
}

// { soldMilli, days } with a suggested levelMilli, null with too little history, or undefined while it is read.
export function useSalesPace(productId) {
  const { paceOf } = useService(createReordering);
  return useStockFigures(['salesPace', productId], () => paceOf(productId)).data;
}

export const useExpiring = () => useStockFigures(['expiring'], useService(createExpiring).list);

export const useStockValue = () => useStockFigures(['stockValue'], useService(createStockValue).read);
