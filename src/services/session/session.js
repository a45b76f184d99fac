import { createObservable } from '../../utils/observable.js';
import { createAuthorizedHttp } from '../api/authorizedHttp.js';
import { createHttp } from '../api/http.js';
import { createSignInApi } from '../api/signInApi.js';
import { openSavedSession } from './savedSession.js';

const databaseName = (accountId) => `shop-${accountId}.db`;

// Who is signed in, and that account's open shop. The state's `status` is one of:
//   starting, elsewhere (another window has the database), failed (with `error`),
//   signedOut (with `ended`, 'expired' or 'deleted', unless the owner simply left),
//   open (with `services`, `hasShop`, and `ended` once the server has ended the session),
//   deleted (with `services`, open only to save unsent bills).
export function createSession({ storage, secrets, defaultServerUrl, adapter, openShop, deleteDatabase }) {
  const state = createObservable({ status: 'starting' });
  let saved;
  // A sign-in that waits while the owner deals with the copy of their deleted shop.
  let waitingSignIn = null;

  const serverUrl = () => saved.get().serverUrl ?? defaultServerUrl;
  const signInApi = (url = serverUrl()) => createSignInApi(createHttp({ serverUrl: url, adapter }));
  const heldExcept = (accountId) => saved.get().held.filter((held) => held.accountId !== accountId);

  async function openServices({ accountId, deviceCode }) {
    // A reply that arrives after this shop has closed must not touch the next owner's session.
    const isCurrent = () => state.get().services === services && state.get().status === 'open';
    const authorizedHttp = createAuthorizedHttp({
      http: createHttp({ serverUrl: serverUrl(), adapter }),
      tokens: {
        token: () => (isCurrent() ? saved.get().account.token : ''),
        refreshToken: () => (isCurrent() ? saved.refreshToken() : ''),
        async save({ token, refreshToken }) {
          if (isCurrent()) await saved.saveRefreshToken(refreshToken);
          if (isCurrent()) await saved.updateAccount({ token });
        },
      },
      async onEnded(ended) {
        if (!isCurrent()) return;
        state.set({ ...state.get(), ended });
        await saved.updateAccount({ ended });
      },
    });
    const services = await openShop(databaseName(accountId), {
      device: { accountId, deviceCode },
      authorizedHttp,
    });
    return services;
  }

  async function openAs(status, account) {
    try {
      state.set({ status, hasShop: account.hasShop, services: await openServices(account) });
    } catch (error) {
      state.set({ status: 'failed', error });
    }
  }

  async function close() {
    const { services } = state.get();
    state.set({ status: 'starting' });
    await services?.close();
  }

  async function removeDiscarded() {
    for (const accountId of saved.get().discarded) {
      try {
        await deleteDatabase(databaseName(accountId));
        await saved.update({ discarded: saved.get().discarded.filter((id) => id !== accountId) });
      } catch (error) {
        console.warn('The next start will try again to remove a database.', error);
      }
    }
  }

  async function start(lastEnded) {
    try {
      saved ??= await openSavedSession({ storage, secrets });
    } catch (error) {
      return state.set({ status: 'failed', error });
    }
    await removeDiscarded();
    const { account } = saved.get();
    if (!account || account.ended === 'expired')
      state.set({ status: 'signedOut', ended: account?.ended ?? lastEnded });
    else await openAs(account.ended ?? 'open', account);
  }

  async function enter(url, { token, refreshToken, deviceCode, account: { id: accountId, hasShop } }) {
    await saved.saveRefreshToken(refreshToken);
    await saved.update({
      serverUrl: url === defaultServerUrl ? null : url,
      account: { accountId, deviceCode, hasShop, token },
      held: [{ accountId, deviceCode, serverUrl: url }, ...heldExcept(accountId)],
      discarded: saved.get().discarded.filter((id) => id !== accountId),
    });
    await start();
  }

  async function signIn(url, ask) {
    // Another server is never told a held account's id, or it could claim that database.
    const copies = saved
      .get()
      .held.filter((held) => held.serverUrl === url)
      .map(({ accountId, deviceCode }) => ({ accountId, deviceCode }));
    const reply = await ask(signInApi(url), copies);
    // A server of release 1.0.0 speaks only of the latest copy.
    const deleted = reply.heldAccountDeleted
      ? copies[0]
      : copies.find(({ accountId }) => accountId === reply.deletedAccountId);
    if (!deleted) return enter(url, reply);
    waitingSignIn = () => enter(url, reply);
    await openAs('deleted', deleted);
  }

  // Forgets the tokens. A copy that is kept opens again only when its owner signs in.
  async function leave({ keepCopy, ended }) {
    const { services } = state.get();
    // A second tap, or a reply that raced the first.
    if (!services) return;
    const { accountId } = services.device;
    await close();
    const removal = { held: heldExcept(accountId), discarded: [...saved.get().discarded, accountId] };
    await saved.update({ account: null, ...(!keepCopy && removal) });
    await saved.forgetRefreshToken();
    const next = waitingSignIn ?? start;
    waitingSignIn = null;
    await next(ended);
  }

  return {
    state,
    start,
    close,
    leave,
    serverUrl,
    signInApi,
    signInByLink: (url, secret) => signIn(url, (api, copies) => api.byLink(secret, copies)),
    signInWithGoogle: (url, idToken) => signIn(url, (api, copies) => api.byGoogle(idToken, copies)),

    // Acts on `ended`. The caller chooses the moment, so that no sale is cut short.
    async acceptEnd() {
      if (state.get().ended === 'deleted') return state.set({ ...state.get(), status: 'deleted' });
      await close();
      await start();
    },
  };
}
