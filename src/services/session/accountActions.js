import { createAccountApi } from '../api/accountApi.js';
import { hasCode } from '../api/ApiError.js';
import { hasText } from '../api/http.js';
import { countPending } from '../sync/pending.js';
import { readPosition } from '../sync/position.js';
import { readDrafts } from './drafts.js';
import { closeLocalShop } from './localShops.js';

// A server that is down, or was restored from a backup, may have lost rows that it once acknowledged.
async function mayBeOnlyCopy({ store, use }) {
  try {
    await use(createAccountApi).checkMark((await readPosition(store)).mark);
    return false;
  } catch (error) {
    return !hasCode(error, 'account_deleted');
  }
}

const hasOwnWork = async ({ store }) =>
  (await countPending(store)) > 0 || Object.keys(await readDrafts(store)).length > 0;

// What the owner must know before signing out.
export const weighSignOut = async (services) => ({
  isUnconfirmed: await mayBeOnlyCopy(services),
  pendingCount: await countPending(services.store),
  drafts: Object.keys(await readDrafts(services.store)),
});

// The local copy goes only if the server is known to hold all of it.
export async function signOut(session) {
  const { services } = session.state.get();
  if (services.device.isLocal) return closeLocalShop(session);
  const isUnconfirmed = await mayBeOnlyCopy(services);
  // With no network the tokens can't be revoked, but they are forgotten all the same.
  await services
    .use(createAccountApi)
    .signOut()
    .catch(() => {});
  await session.leave({ keepCopy: isUnconfirmed || (await hasOwnWork(services)) });
}

// With no session, no call would ever bring a 410. So Sign-in asks about each copy that the device still holds.
export async function dropDeletedCopies(session) {
  for (const copy of session.saved().held) {
    const answer = await session
      .signInApi(copy.serverUrl)
      .checkCopy(copy.accountId)
      .catch((error) => error);
    if (!hasCode(answer, 'account_deleted')) continue;
    await session.change(async ({ saved, heldCopyOf, withCopy, start }) => {
      if (session.state.get().status !== 'signedOut' || !heldCopyOf(copy.accountId)) return;
      if (saved.get().account?.accountId === copy.accountId) await saved.updateAccount({ ended: 'deleted' });
      // The unsent work of an owner who signed out is offered to that owner alone, at sign-in.
      else if (await withCopy(copy, hasOwnWork)) return;
      else await saved.update(saved.without(copy, { discard: true }));
      await start();
    });
  }
}

export const askDeviceSecret = async ({ authorizedHttp }) =>
  (await authorizedHttp({ method: 'post', url: '/auth/device-link', data: {}, expect: hasText('secret') }))
    .data.secret;

export const askServerBackups = async ({ authorizedHttp }) =>
  (await authorizedHttp({ url: '/account/backups', expect: ({ data }) => typeof data?.isOn === 'boolean' }))
    .data;

export async function deleteAllData(session) {
  const { device, use } = session.state.get().services;
  try {
    if (!device.isLocal) await use(createAccountApi).deleteAccount();
  } catch (error) {
    // So answers the retry of a deletion whose reply was lost.
    if (!hasCode(error, 'account_deleted')) throw error;
  }
  await session.leave({ keepCopy: false, ended: 'deleted' });
}
