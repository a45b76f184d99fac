import { countPending, PENDING_TOPICS } from '../../services/sync/pending.js';
import { useServices } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

export function usePendingCount() {
  const { store } = useServices();
  const read = () => countPending(store);
  return useStoreQuery({ key: ['pendingCount'], watch: PENDING_TOPICS, read }).data ?? 0;
}
