import { useState } from 'react';
import { createBillList } from '../../services/bills/billList.js';
import { BILL_TOPICS } from '../../services/bills/readBill.js';
import { KHATA_TOPICS } from '../../services/khata/balances.js';
import { createKhata } from '../../services/khata/khata.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

const PAGE = 20;

// A customer's `entries` or `bills`, newest first. `rows` is undefined until that view has loaded.
export function useCustomerHistory(customerId, view) {
  const khata = useService(createKhata);
  const billList = useService(createBillList);
  const [limit, setLimit] = useState(PAGE);
  const read = view === 'entries' ? khata.latestEntries : billList.ofCustomer;
  const query = useStoreQuery({
    key: ['customerHistory', customerId, view, limit],
    watch: [...KHATA_TOPICS, ...BILL_TOPICS],
    read: async () => ({ customerId, view, rows: await read(customerId, limit) }),
  });
  const { data } = query;
  const rows = data?.customerId === customerId && data?.view === view ? data.rows : undefined;
  return { query, rows, loadMore: () => rows?.length === limit && setLimit(limit * 2) };
}
