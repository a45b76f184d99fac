import { useDeferredValue, useState } from 'react';
import { createBillList } from '../../services/bills/billList.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

const PAGE = 50;

export function useBillList({ from, to, mode, text }) {
  const { list } = useService(createBillList);
  const filter = { from, to, mode, text: useDeferredValue(text.trim()) };
  const filterKey = JSON.stringify(filter);
  const [grown, setGrown] = useState({});
  const limit = grown.filterKey === filterKey ? grown.limit : PAGE;
  const query = useStoreQuery({
    key: ['billList', filterKey, limit],
    watch: ['bills', 'customers'],
    read: () => list({ ...filter, limit }),
  });
  return {
    query,
    showMore: () => query.data?.length === limit && setGrown({ filterKey, limit: limit + PAGE }),
  };
}
