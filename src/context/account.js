// What the account's screens need from the device. None of it is in the first load.
import { googleSignIn } from '../platform/googleSignIn';
import { countPending } from '../services/sync/pending.js';
import { createDeviceSync } from './sync.js';

export { setStringAsync as copyText } from 'expo-clipboard';
export { background } from '../platform/background';
export { cipher } from '../platform/cipher';

// Null if the owner backs out.
export const askGoogle = async (session, serverUrl, google) =>
  googleSignIn.idToken({ ...google, nonce: await session.signInApi(serverUrl).nonce() });

// Resolves to whether all is sent. With nothing pending it makes no call.
export const sendPending = async (services) =>
  (await countPending(services.store)) === 0 || (await services.use(createDeviceSync).syncNow()) === null;
