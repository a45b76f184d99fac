import Constants from 'expo-constants';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { parseOwnerLink } from '../core/sync/protocol.js';

const NAME = 'shop-database';
const ROLL_CALL = 'shop-database-holder';
const ASK_EVERY_MS = 200;
const WAIT_MS = 10_000;

// Only one window can open the database. The lock is held until the page goes.
function requestLock(closeDatabase, waiting = new AbortController()) {
  // Without locks the page is not secure, and opening the database will say so.
  if (!navigator.locks) return Promise.resolve(true);
  setTimeout(() => waiting.abort(), WAIT_MS);
  return new Promise((resolve) => {
    const hold = () => {
      // Reloading is the one way to make SQLite's worker let go of its files.
      new BroadcastChannel(NAME).onmessage = () => closeDatabase().finally(() => location.reload());
      const rollCall = new BroadcastChannel(ROLL_CALL);
      rollCall.onmessage = () => rollCall.postMessage('here');
      resolve(true);
      return new Promise(() => {});
    };
    navigator.locks.request(NAME, { signal: waiting.signal }, hold).catch(() => resolve(false));
  });
}

// A page that is being reloaded keeps the lock for a while, but only a window that is really open answers.
function requestLockUnlessInUse(closeDatabase) {
  const waiting = new AbortController();
  const rollCall = new BroadcastChannel(ROLL_CALL);
  rollCall.onmessage = ({ data }) => data === 'here' && waiting.abort();
  const asking = setInterval(() => rollCall.postMessage('who'), ASK_EVERY_MS);
  return requestLock(closeDatabase, waiting).finally(() => {
    clearInterval(asking);
    rollCall.close();
  });
}

// Live reload can start the session again in the page that holds the lock, which would then wait for itself.
function reloadIfClaimed() {
  if (window.hasClaimedDatabase) location.reload();
  window.hasClaimedDatabase = true;
}

export const appWindow = {
  serverUrl: Constants.expoConfig?.extra?.serverUrl || location.origin,
  canChooseServer: false,

  claim(closeDatabase) {
    if (__DEV__) reloadIfClaimed();
    return requestLockUnlessInUse(closeDatabase);
  },

  takeOver(closeDatabase) {
    const channel = new BroadcastChannel(NAME);
    channel.postMessage('take over');
    channel.close();
    return requestLock(closeDatabase);
  },

  // Without this, a browser that is short of space may evict unsent bills.
  keepStorage: () => void navigator.storage?.persist?.().catch(() => {}),

  // So that the next sign-in opens on Billing.
  forgetScreen: () => history.replaceState(null, '', '/'),

  // Google sends its pop-up back to the app's own address, and that window must only pass the answer on.
  finishSignInPopUp: () => /[#&]state=/.test(location.hash) && maybeCompleteAuthSession().type === 'success',

  // Hands over the link's secret, and takes it out of the address bar and the history.
  watchOwnerLink(listener) {
    function check() {
      const link = parseOwnerLink(location.href);
      if (!link) return;
      history.replaceState(history.state, '', location.pathname);
      listener(link.secret);
    }
    check();
    window.addEventListener('hashchange', check);
    return () => window.removeEventListener('hashchange', check);
  },
};
