import { FILLING } from '../../services/sync/position.js';
import { useServices } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

// { stage, share } while a new device fills, and otherwise null.
export function useFilling() {
  const { store } = useServices();
  const read = () => store.getLocal(FILLING);
  return useStoreQuery({ key: [FILLING], watch: [FILLING], read }).data ?? null;
}
