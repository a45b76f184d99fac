import { createAccountApi } from '../api/accountApi.js';
import { hasCode } from '../api/ApiError.js';
import { countPending } from '../sync/pending.js';
import { readPosition } from '../sync/position.js';

// A server that is down, or was restored from a backup, may have lost rows that it once acknowledged.
async function mayBeOnlyCopy({ store, use }) {
  try {
    await use(createAccountApi).checkMark((await readPosition(store)).mark);
    return false;
  } catch (error) {
    return !hasCode(error, 'account_deleted');
  }
}

// The local copy goes only if the server is known to hold all of it.
export async function signOut(session) {
  const { services } = session.state.get();
  const isUnconfirmed = await mayBeOnlyCopy(services);
  // With no network the tokens can't be revoked, but they are forgotten all the same.
  await services
    .use(createAccountApi)
    .signOut()
    .catch(() => {});
  await session.leave({ keepCopy: isUnconfirmed || (await countPending(services.store)) > 0 });
}

export async function deleteAllData(session) {
  try {
    await session.state.get().services.use(createAccountApi).deleteAccount();
  } catch (error) {
    // So answers the retry of a deletion whose reply was lost.
    if (!hasCode(error, 'account_deleted')) throw error;
  }
  await session.leave({ keepCopy: false, ended: 'deleted' });
}
