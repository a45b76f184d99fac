import { createSales, SALES_TOPICS } from '../../services/reports/sales.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';
import { useToday } from '../common/useToday.js';

// Today's sales in paise, less returns, and 0 until they have been read.
export function useTodaySales() {
  const sales = useService(createSales);
  const today = useToday();
  const { data } = useStoreQuery({
    key: ['sales', today],
    watch: SALES_TOPICS,
    read: () => sales.onDay(today),
  });
  return data?.netPaise ?? 0;
}
