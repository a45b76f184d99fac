import { readUnsentBills } from '../../services/sync/unsentBills.js';
import { useServices } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

export function useUnsentBills() {
  const { store } = useServices();
  return useStoreQuery({ key: ['unsentBills'], watch: [], read: () => readUnsentBills(store) });
}
