import { createDeviceSync } from '../../context/sync.js';
import { createSyncEngine } from '../../services/sync/syncEngine.js';
import { useObservable } from '../common/useObservable.js';
import { useService } from '../common/useService.js';

// { busy, problem, syncNow }. `syncNow` resolves to the error that stopped it, or null.
export function useSyncState() {
  const state = useObservable(useService(createSyncEngine).state);
  return { ...state, syncNow: useService(createDeviceSync).syncNow };
}
