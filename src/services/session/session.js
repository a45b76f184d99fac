import { drawOwnCode, isOwnCode } from '../../core/session/ownDeviceCode.js';
import { createObservable } from '../../utils/observable.js';
import { createTurns } from '../../utils/turns.js';
import { ApiError } from '../api/ApiError.js';
import { createAuthorizedHttp } from '../api/authorizedHttp.js';
import { createHttp } from '../api/http.js';
import { createSignInApi } from '../api/signInApi.js';
import { readdressShop } from './readdressShop.js';
import { databaseIdOf, openSavedSession } from './savedSession.js';

const databaseName = (databaseId) => `shop-${databaseId}.db`;

const withoutServer = () => Promise.reject(new ApiError('unreachable'));

// Who is signed in, and the open shop. The state's `status` is one of:
//   starting, elsewhere (another window has the database), failed (with `error`),
//   signedOut (with `ended`, 'expired', 'deleted' or 'otherShop', unless the owner simply left),
//   open (with `services`, `hasShop`, and `ended` once the server has ended the session),
//   deleted (with `services`, open only to save unsent work).
export function createSession(parts) {
  const {
    storage,
    secrets,
    defaultServerUrl,
    adapter,
    openShop,
    deleteDatabase,
    newId,
    random = Math.random,
  } = parts;
  const state = createObservable({ status: 'starting' });
  // Whatever opens, closes or removes a database waits its turn.
  const inTurn = createTurns();
  let saved;
  // A sign-in that waits while the owner deals with the copy of their deleted shop.
  let waitingSignIn = null;

  const serverUrl = () => saved.get().serverUrl ?? defaultServerUrl;
  const httpTo = (url) => createHttp({ serverUrl: url, adapter });
  const signInApi = (url = serverUrl()) => createSignInApi(httpTo(url));
  const heldCopyOf = (accountId) => saved.get().held.find((held) => held.accountId === accountId);

  async function openServices(copy) {
    // A reply that arrives after this shop has closed must not touch the next owner's session.
    const isCurrent = () => state.get().services === services && state.get().status === 'open';
    const authorizedHttp = createAuthorizedHttp({
      http: httpTo(serverUrl()),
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
    const { accountId, deviceCode, isLocal = false } = copy;
    const databaseId = databaseIdOf(copy);
    const services = await openShop(databaseName(databaseId), {
      device: { accountId, deviceCode, databaseId, isLocal },
      authorizedHttp: isLocal ? withoutServer : authorizedHttp,
    });
    try {
      if (copy.formerId) await readdressShop(services.store, copy);
      return services;
    } catch (error) {
      await services.close();
      throw error;
    }
  }

  async function openAs(status, account) {
    try {
      state.set({ status, hasShop: account.hasShop, services: await openServices(account) });
    } catch (error) {
      state.set({ status: 'failed', error });
    }
  }

  // Opens a copy that is not on screen, for as long as `work(services)` takes.
  async function withCopy(copy, work) {
    const services = await openServices(copy);
    try {
      return await work(services);
    } finally {
      await services.close();
    }
  }

  async function close() {
    const { services } = state.get();
    state.set({ status: 'starting' });
    await services?.close();
  }

  async function removeDiscarded() {
    for (const databaseId of saved.get().discarded) {
      try {
        await deleteDatabase(databaseName(databaseId));
        await saved.update({ discarded: saved.get().discarded.filter((id) => id !== databaseId) });
      } catch (error) {
        console.warn('The next start will try again to remove a database.', error);
      }
    }
  }

  // Another device gave the account a shop first. This one stays on the device, with no account.
  async function setApart(account) {
    const copy = {
      accountId: account.formerId ?? newId(),
      formerId: account.accountId,
      databaseId: databaseIdOf(account),
      // Another account could give out this same code.
      deviceCode: isOwnCode(account.deviceCode) ? account.deviceCode : drawOwnCode(random),
      isLocal: true,
      name: (await withCopy(account, ({ store }) => store.row('shops', account.accountId)))?.name,
    };
    const lists = saved.without(account, { discard: false });
    await saved.update({ ...lists, account: null, localShops: [copy, ...lists.localShops] });
    await saved.forgetRefreshToken();
  }

  async function start(lastEnded) {
    if (state.get().services) await close();
    try {
      saved ??= await openSavedSession({ storage, secrets });
      if (saved.get().account?.ended === 'otherShop') {
        await setApart(saved.get().account);
        lastEnded = 'otherShop';
      }
    } catch (error) {
      return state.set({ status: 'failed', error });
    }
    await removeDiscarded();
    const { account } = saved.get();
    if (!account || account.ended === 'expired')
      state.set({ status: 'signedOut', ended: account?.ended ?? lastEnded });
    else await openAs(account.ended ?? 'open', account);
  }

  // A sign-in's answer, with the server's `url` and the copy here, if any, that this owner has `deleted`.
  async function arrive(url, ask) {
    // Another server is never told a held account's id, or it could claim that database.
    const copies = saved.get().held.filter((held) => held.serverUrl === url);
    const reply = await ask(
      signInApi(url),
      copies.map(({ accountId, deviceCode }) => ({ accountId, deviceCode })),
    );
    // A server of release 1.0.0 speaks only of the latest copy.
    const deleted = reply.heldAccountDeleted
      ? copies[0]
      : copies.find(({ accountId }) => accountId === reply.deletedAccountId);
    return { ...reply, url, deleted };
  }

  // `joining` is the copy of a shop that had no account until now.
  async function enter(
    { url, token, refreshToken, deviceCode, account: { id: accountId, hasShop } },
    joining,
  ) {
    const copy = { ...heldCopyOf(accountId), accountId, deviceCode, serverUrl: url, ...joining };
    // A shop that was set apart from this account still has the database of that name.
    const { held, localShops } = saved.get();
    if ([...held, ...localShops].some(({ databaseId }) => databaseId === accountId))
      copy.databaseId ??= newId();
    const lists = saved.without(copy, { discard: false });
    await saved.saveRefreshToken(refreshToken);
    await saved.update({
      ...lists,
      serverUrl: url === defaultServerUrl ? null : url,
      account: { ...copy, hasShop, token },
      held: [copy, ...lists.held],
    });
    await start();
  }

  async function admit(arrival) {
    if (state.get().services) await close();
    if (!arrival.deleted) return enter(arrival);
    waitingSignIn = () => enter(arrival);
    await openAs('deleted', arrival.deleted);
  }

  // While a shop with no account is open, it resolves to the arrival, and the owner chooses what follows.
  async function signIn(url, ask) {
    const arrival = await arrive(url, ask);
    return inTurn(() => (state.get().services?.device.isLocal ? arrival : admit(arrival)));
  }

  // Forgets the tokens. An account's copy that is kept opens again only when its owner signs in.
  async function leave(services, { keepCopy, ended }) {
    // A second tap, or a reply that raced the first.
    if (!services || services !== state.get().services) return;
    await close();
    await saved.update({
      account: null,
      ...(!keepCopy && saved.without(services.device, { discard: true })),
    });
    await saved.forgetRefreshToken();
    const next = waitingSignIn ?? start;
    waitingSignIn = null;
    await next(ended);
  }

  return {
    state,
    serverUrl,
    signInApi,
    saved: () => saved.get(),
    start: () => inTurn(() => start()),
    close: () => inTurn(close),
    leave(how) {
      const { services } = state.get();
      return inTurn(() => leave(services, how));
    },
    signInByLink: (url, secret) => signIn(url, (api, copies) => api.byLink(secret, copies)),
    signInWithGoogle: (url, idToken) => signIn(url, (api, copies) => api.byGoogle(idToken, copies)),

    // Acts on `ended`. The caller chooses the moment, so that no sale is cut short.
    acceptEnd: () =>
      inTurn(() =>
        state.get().ended === 'deleted' ? state.set({ ...state.get(), status: 'deleted' }) : start(),
      ),

    // A turn for the rarer work in this folder's other files, which the first load leaves out.
    change: (work) =>
      inTurn(() =>
        work({ saved, newId, random, heldCopyOf, withCopy, removeDiscarded, start, enter, admit }),
      ),
  };
}
