import xorBy from 'lodash/xorBy.js';
import { resolveMerges } from '../../core/sync/mergedRecords.js';

export const MERGE_SOURCES = ['merges', 'products'];

const DELETED_TWINS = `
  SELECT id FROM products WHERE deleted AND id IN (SELECT goneId FROM merges UNION ALL SELECT keptId FROM merges)`;

const valuesOf = ({ id, keptId, mergedAt, mergeId }) => [id, keptId, mergedAt, mergeId];

// Runs after each write to those tables, local or pulled. Only the cache's rows that differ are replaced.
export async function refreshMergedRecords(tx) {
  const [before, merges, deleted] = await Promise.all([
    tx.all('SELECT * FROM mergedRecords'),
    tx.rows('merges'),
    tx.all(DELETED_TWINS),
  ]);
  const after = resolveMerges(merges, new Set(deleted.map(({ id }) => id)));
  const changed = xorBy(before, after, (record) => valuesOf(record).join());
  if (changed.length === 0) return;
  for (const { id } of changed) await tx.run('DELETE FROM mergedRecords WHERE id = ?', [id]);
  for (const record of changed.filter((record) => after.includes(record))) {
    await tx.run('INSERT INTO mergedRecords VALUES (?, ?, ?, ?)', valuesOf(record));
  }
  tx.touch(
    'mergedRecords',
    changed.flatMap(({ id, keptId }) => [{ id }, { id: keptId }]),
  );
}
