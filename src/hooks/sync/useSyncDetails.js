import { PENDING_TOPICS } from '../../services/sync/pending.js';
import { POSITION, readPosition } from '../../services/sync/position.js';
import { createSyncEngine } from '../../services/sync/syncEngine.js';
import { useService, useServices } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';
import { usePendingCount } from './usePendingCount.js';
import { useSyncState } from './useSyncState.js';

// All that Settings says about sync.
export function useSyncDetails() {
  const { store } = useServices();
  const engine = useService(createSyncEngine);
  const state = useSyncState();
  const position = useStoreQuery({ key: [POSITION], watch: [POSITION], read: () => readPosition(store) });
  const failed = useStoreQuery({ key: ['failedChanges'], watch: PENDING_TOPICS, read: engine.readFailed });
  return {
    ...state,
    pendingCount: usePendingCount(),
    syncedAt: position.data?.syncedAt,
    failed: failed.data ?? [],
    async retryFailed() {
      await engine.retryFailed();
      await state.syncNow();
    },
  };
}
