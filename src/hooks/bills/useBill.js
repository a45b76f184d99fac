import { createBillCorrections } from '../../services/bills/billCorrections.js';
import { BILL_TOPICS } from '../../services/bills/readBill.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

// `data` is the bill as readBill gives it, or null if this device doesn't hold it.
export function useBill(billId) {
  const bills = useService(createBillCorrections);
  return useStoreQuery({ key: ['bill', billId], watch: BILL_TOPICS, read: () => bills.get(billId ?? '') });
}
