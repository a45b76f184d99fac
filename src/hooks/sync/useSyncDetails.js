import { countPending, PENDING_TOPICS } from '../../services/sync/pending.js';
import { POSITION, readPosition } from '../../services/sync/position.js';
import { createSyncEngine } from '../../services/sync/syncEngine.js';
import { useService, useServices } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';
import { useSyncState } from './useSyncState.js';

// All that Settings says about sync. The query's data is { pendingCount, syncedAt, failed }.
export function useSyncDetails() {
  const { store } = useServices();
  const engine = useService(createSyncEngine);
  const state = useSyncState();
  const query = useStoreQuery({
    key: ['syncDetails'],
    watch: [...PENDING_TOPICS, POSITION],
    read: async () => ({
      pendingCount: await countPending(store),
      syncedAt: (await readPosition(store)).syncedAt,
      failed: await engine.readFailed(),
    }),
  });
  return {
    ...state,
    query,
    async retryFailed() {
      await engine.retryFailed();
      await state.syncNow();
    },
  };
}
