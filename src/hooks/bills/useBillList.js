import { useDeferredValue, useState } from 'react';
import { createBillList } from '../../services/bills/billList.js';
import { BILL_TOPICS } from '../../services/bills/readBill.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

const PAGE = 50;

// `filter` is what the bill list takes. `isFresh` is false while the rows are still those of an earlier filter.
export function useBillList(filter) {
  const { list } = useService(createBillList);
  const wantedKey = JSON.stringify(filter);
  const filterKey = useDeferredValue(wantedKey);
  const [grown, setGrown] = useState({});
  const limit = grown.filterKey === filterKey ? grown.limit : PAGE;
  const query = useStoreQuery({
    key: ['billList', filterKey, limit],
    watch: [...BILL_TOPICS, 'customers', 'mergedRecords'],
    read: async () => ({ filterKey, rows: await list({ ...JSON.parse(filterKey), limit }) }),
  });
  const rows = query.data?.rows;
  return {
    query,
    rows,
    isFresh: query.data?.filterKey === wantedKey,
    showMore: () => rows?.length === limit && setGrown({ filterKey, limit: limit + PAGE }),
  };
}
