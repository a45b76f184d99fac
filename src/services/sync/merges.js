import { mergeOf } from '../../core/sync/mergedRecords.js';

// SQL for the id that a record goes by now.
export const keptIdOf = (id) =>
  `coalesce((SELECT merged.keptId FROM mergedRecords AS merged WHERE merged.id = ${id}), ${id})`;

export const mergeRecords = (tx, table, pair, nowMs) => tx.save('merges', [mergeOf(table, pair, nowMs)]);

// Two devices may each have joined the record to the same others, so it can take more than one undoing.
export async function undoMerge(tx, goneId) {
  for (;;) {
    const record = await tx.first('SELECT mergeId FROM mergedRecords WHERE id = ?', [goneId]);
    if (!record) return;
    await tx.save('merges', [{ id: record.mergeId, undone: true }]);
  }
}
