const KEY = 'session';
const REFRESH_TOKEN = 'refreshToken';

// A copy is a shop's database on this device: { accountId, deviceCode }. One begun with no account also has a
// `databaseId`, which it keeps when it joins one. After joining or leaving one, `formerId` is the id that it had.
export const databaseIdOf = (copy) => copy.databaseId ?? copy.accountId;

const NOTHING_SAVED = {
  serverUrl: null,
  // The copy that is open, with { hasShop, token, ended }, where `ended` is unset or as in session.js.
  account: null,
  // The copies of accounts, each with its `serverUrl`, the latest first.
  held: [],
  // The copies that have no account, each with `isLocal` and a `name`. Their `accountId` is the shop's origin id.
  localShops: [],
  // The ids of the databases that are to be removed, so that a crash can't leave one behind.
  discarded: [],
};

// What the device remembers between starts. `secrets` keeps the refresh token.
export async function openSavedSession({ storage, secrets }) {
  let saved = { ...NOTHING_SAVED, ...JSON.parse(await storage.getItem(KEY)) };

  function update(changes) {
    saved = { ...saved, ...changes };
    return storage.setItem(KEY, JSON.stringify(saved));
  }

  return {
    get: () => saved,
    update,
    // The changes that take a copy off the lists, and with `discard` have its database removed.
    without(copy, { discard }) {
      const isOther = (other) => databaseIdOf(other) !== databaseIdOf(copy);
      const discarded = saved.discarded.filter((id) => id !== databaseIdOf(copy));
      return {
        held: saved.held.filter(isOther),
        localShops: saved.localShops.filter(isOther),
        discarded: discard ? [...discarded, databaseIdOf(copy)] : discarded,
      };
    },
    updateAccount: (changes) => update({ account: { ...saved.account, ...changes } }),
    refreshToken: async () => (await secrets.getItem(REFRESH_TOKEN)) ?? '',
    saveRefreshToken: (refreshToken) => secrets.setItem(REFRESH_TOKEN, refreshToken),
    forgetRefreshToken: () => secrets.removeItem(REFRESH_TOKEN),
  };
}
