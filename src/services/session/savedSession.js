const KEY = 'session';
const REFRESH_TOKEN = 'refreshToken';

const NOTHING_SAVED = {
  serverUrl: null,
  // Who is signed in: { accountId, deviceCode, hasShop, token, ended }, where `ended` is unset, 'expired' or 'deleted'.
  account: null,
  // The databases on this device, as { accountId, deviceCode, serverUrl }, the latest first.
  held: [],
  // The accounts whose databases are to be removed, so that a crash can't leave one behind.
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
    updateAccount: (changes) => update({ account: { ...saved.account, ...changes } }),
    refreshToken: async () => (await secrets.getItem(REFRESH_TOKEN)) ?? '',
    saveRefreshToken: (refreshToken) => secrets.setItem(REFRESH_TOKEN, refreshToken),
    forgetRefreshToken: () => secrets.removeItem(REFRESH_TOKEN),
  };
}
