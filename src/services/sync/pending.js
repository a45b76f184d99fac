import { RESEND } from './position.js';

export const PENDING_TOPICS = ['outbox', 'imageUploads', RESEND];

// Unsynced changes as an owner counts them: a bill, an import or a photo is one, and printing is none.
// Failed ones are included.
export async function countPending(reader) {
  const { count } = await reader.first(
    `SELECT (SELECT count(DISTINCT groupId) FROM outbox WHERE tableName <> 'printStates')
       + (SELECT count(*) FROM imageUploads) + (SELECT count(*) FROM localValues WHERE key = '${RESEND}') AS count`,
  );
  return count;
}
