import { createShelfCount } from '../../services/stock/shelfCount.js';
import { SHELF_COUNT } from '../../services/stock/unfinishedWork.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

export function useShelfCount() {
  const count = useService(createShelfCount);
  const watch = [SHELF_COUNT, 'stockMoves', 'products', 'mergedRecords'];
  return { count, query: useStoreQuery({ key: ['shelfCount'], watch, read: count.lines }) };
}
