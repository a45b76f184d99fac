import { createBills } from '../../services/billing/bills.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

// `data` is the bill with its lines, or null if this device doesn't hold it.
export function useBill(billId = '') {
  const bills = useService(createBills);
  return useStoreQuery({
    key: ['bill', billId],
    watch: ['bills', 'billLines'],
    read: () => bills.get(billId),
  });
}
