import { useState } from 'react';
import { createStockHistory, HISTORY_PAGE } from '../../services/stock/stockHistory.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

export function useStockHistory(productId) {
  const history = useService(createStockHistory);
  const [limit, setLimit] = useState(HISTORY_PAGE);
  const query = useStoreQuery({
    key: ['stockHistory', productId, limit],
    watch: ['stockMoves', 'bills', 'purchases', 'mergedRecords'],
    read: () => history.latest(productId, limit),
  });
  return { query, showMore: () => query.data?.hasMore && setLimit(query.data.entries.length * 2) };
}
