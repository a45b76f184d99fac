import once from 'lodash/once.js';
import { useMemo } from 'react';
import { createCustomerSearch } from '../../core/search/customerSearch.js';
import { KHATA_TOPICS } from '../../services/khata/balances.js';
import { createCustomers } from '../../services/khata/customers.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

const NONE = [];

// The day of the oldest unpaid credit, by customer id. Undefined until it has been read.
export function useDueSince(enabled) {
  const service = useService(createCustomers);
  return useStoreQuery({ key: ['dueSince'], watch: KHATA_TOPICS, read: service.dueSince, enabled }).data;
}

// `customers` match the text, best first, or are `everyone` by name while it is blank.
// `query.data` is undefined until the list has loaded.
export function useCustomerSearch(text) {
  const service = useService(createCustomers);
  const query = useStoreQuery({
    key: ['customers'],
    watch: ['customers', ...KHATA_TOPICS],
    read: service.list,
  });
  const everyone = query.data ?? NONE;
  // The index is built at the first key, so that opening the list doesn't wait for it.
  const index = useMemo(() => once(() => createCustomerSearch(everyone)), [everyone]);
  const customers = useMemo(
    () => (text.trim() ? index().search(text, Infinity) : everyone),
    [index, everyone, text],
  );
  return { customers, everyone, query };
}
