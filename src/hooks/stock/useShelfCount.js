import { createShelfCount, SHELF_COUNT } from '../../services/stock/shelfCount.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

export function useShelfCount() {
  const count = useService(createShelfCount);
  const watch = [SHELF_COUNT, 'stockMoves', 'products'];
  return { count, query: useStoreQuery({ key: ['shelfCount'], watch, read: count.lines }) };
}
