import { createAccountApi } from '../api/accountApi.js';
import { hasCode } from '../api/ApiError.js';
import { countPending } from '../sync/pending.js';

// The local copy goes only if the server is known to hold all of it.
export async function signOut(session) {
  const { services, ended } = session.state.get();
  // With no network the tokens can't be revoked, but they are forgotten all the same.
  const failure = await services
    .use(createAccountApi)
    .signOut()
    .catch((error) => error);
  // A session that the server ended may mean a restore, and then this copy may be the only one.
  const mayBeOnlyCopy = ended === 'expired' || hasCode(failure, 'unauthorized');
  await session.leave({ keepCopy: mayBeOnlyCopy || (await countPending(services.store)) > 0 });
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
