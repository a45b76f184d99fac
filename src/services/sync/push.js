import { PUSH_BATCH_ROWS } from '../../core/sync/protocol.js';
import { hasCode } from '../api/ApiError.js';
import { clearGroups, nextGroups, noteAttempt } from './outbox.js';
import { readPosition, savePosition } from './position.js';

// The mark is saved with the clearing: it is what reveals a restore that lost these rows.
async function saveReply(tx, groups, { mark, cursor, groups: outcomes }) {
  await clearGroups(
    tx,
    groups.filter((_, at) => outcomes[at].accepted),
  );
  for (const [at, { accepted, problem }] of outcomes.entries()) {
    if (!accepted) await noteAttempt(tx, [groups[at]], { lastError: problem, failed: true });
  }
  await savePosition(tx, { mark, cursor });
}

async function pushGroups({ store, api }, groups) {
  let reply;
  try {
    reply = await api.push({ ...(await readPosition(store)), groups: groups.map((group) => group.json) });
  } catch (error) {
    const refused = hasCode(error, 'too_large', 'bad_request');
    if (refused && groups.length > 1) {
      const half = Math.ceil(groups.length / 2);
      await pushGroups({ store, api }, groups.slice(0, half));
      return pushGroups({ store, api }, groups.slice(half));
    }
    await store.write((tx) => noteAttempt(tx, groups, { lastError: error.message, failed: refused }));
    if (refused) return;
    throw error;
  }
  await store.write((tx) => saveReply(tx, groups, reply));
}

export async function pushOutbox({ store, api }) {
  for (;;) {
    const groups = await store.read((reader) => nextGroups(reader, PUSH_BATCH_ROWS));
    if (groups.length === 0) return;
    await pushGroups({ store, api }, groups);
  }
}
