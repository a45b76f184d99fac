import { DAY_MS } from '../../core/calendar/businessDay.js';

// { madeAt, outboxId }: the last backup file, and the last work in it. With no account the outbox is never
// emptied, so it lists all the shop's work in order.
export const LAST_BACKUP_FILE = 'lastBackupFile';

const WEEK_MS = 7 * DAY_MS;

// `isDue` once some work has been in no backup for a week.
export async function readBackupState({ store, clock }) {
  const { madeAt = null, outboxId = 0 } = (await store.getLocal(LAST_BACKUP_FILE)) ?? {};
  const oldest = await store.first(
    "SELECT payload ->> 'updatedAt' AS doneAt FROM outbox WHERE id > ? ORDER BY id LIMIT 1",
    [outboxId],
  );
  return { madeAt, isDue: oldest !== null && Math.abs(clock.now() - oldest.doneAt) >= WEEK_MS };
}
