import xorBy from 'lodash/xorBy.js';
import { resolveMerges } from '../../core/sync/mergedRecords.js';

const valuesOf = ({ id, keptId, mergedAt, mergeId }) => [id, keptId, mergedAt, mergeId];

// Runs after each write of merges, local or pulled. Only the cache's rows that differ are deleted and inserted.
export async function refreshMergedRecords(tx) {
  const before = await tx.all('SELECT * FROM mergedRecords');
  const after = resolveMerges(await tx.rows('merges'));
  const changed = xorBy(before, after, (record) => valuesOf(record).join());
  for (const { id } of changed) await tx.run('DELETE FROM mergedRecords WHERE id = ?', [id]);
  for (const record of changed.filter((record) => after.includes(record))) {
    await tx.run('INSERT INTO mergedRecords VALUES (?, ?, ?, ?)', valuesOf(record));
  }
  tx.touch(
    'mergedRecords',
    changed.flatMap(({ id, keptId }) => [{ id }, { id: keptId }]),
  );
}
