import sortBy from 'lodash/sortBy.js';
import { derivedId } from './derivedId.js';

// The id is the pair's, so two devices that merge in opposite directions write one row, and the later wins.
export const mergeOf = (tableName, { goneId, keptId }, nowMs) => ({
  id: derivedId('merge', [goneId, keptId].sort().join()),
  tableName,
  goneId,
  keptId,
  mergedAt: nowMs,
  undone: false,
});

// Replays the merges in order, and gives { id, keptId, mergedAt, mergeId } for each record that went.
// `keptId` is the one that remains in the end. A merge of two that are already one adds nothing,
// so no circle can form. Nor does a live record join one of `deletedIds`: two devices that each tidy up
// one of a pair of twins would lose both.
export function resolveMerges(merges, deletedIds = new Set()) {
  const gone = new Map();
  function survivorOf(id) {
    while (gone.has(id)) id = gone.get(id).keptId;
    return id;
  }
  for (const merge of sortBy(merges, ['mergedAt', 'id'])) {
    const [id, keptId] = [merge.goneId, merge.keptId].map(survivorOf);
    const wouldBeLost = deletedIds.has(keptId) && !deletedIds.has(id);
    if (!merge.undone && id !== keptId && !wouldBeLost)
      gone.set(id, { id, keptId, mergedAt: merge.mergedAt, mergeId: merge.id });
  }
  return [...gone.values()].map((record) => ({
    ...record,
    keptId: survivorOf(record.id),
  }));
}
