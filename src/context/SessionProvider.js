import { createContext, use, useEffect, useState } from 'react';
import { appWindow } from '../platform/appWindow';
import { deleteDatabase, openDatabase } from '../platform/database';
import { files } from '../platform/files';
import { googleSignIn } from '../platform/googleSignIn';
import { newId } from '../platform/ids';
import { sessionStores } from '../platform/sessionStores';
import { openShopServices } from '../services/openShopServices.js';
import { createSession } from '../services/session/session.js';
import { createObservable } from '../utils/observable.js';
import { whenIdle } from '../utils/whenIdle.js';
import { DeviceContext } from './DeviceProvider.js';

// The session of services/session, with what it needs from this device.
export const SessionContext = createContext(null);

const clock = { now: () => Date.now() };

function createDeviceSession(settings) {
  async function openShop(name, more) {
    const database = await openDatabase(name);
    appWindow.keepStorage();
    try {
      return await openShopServices({ database, clock, newId, settings, whenIdle, ...more });
    } catch (error) {
      await database.close();
      throw error;
    }
  }

  const session = createSession({
    ...sessionStores,
    defaultServerUrl: appWindow.serverUrl,
    openShop,
    async deleteDatabase(name) {
      await deleteDatabase(name);
      files.removeCopies();
    },
  });

  async function startIf(claimed) {
    if (await claimed) await session.start();
    else session.state.set({ status: 'elsewhere' });
  }

  // The secret of an owner link that the app was opened with, until it is used.
  const openedLink = createObservable(null);

  return {
    ...session,
    openedLink,
    leave(how) {
      // Or it would sign the owner straight back in.
      openedLink.set(null);
      return session.leave(how);
    },
    canChooseServer: appWindow.canChooseServer,
    forgetScreen: appWindow.forgetScreen,
    launch: () => startIf(appWindow.claim(session.close)),
    takeOver: () => startIf(appWindow.takeOver(session.close)),
    // Null if the owner backs out.
    askGoogle: async (serverUrl, google) =>
      googleSignIn.idToken({ ...google, nonce: await session.signInApi(serverUrl).nonce() }),
  };
}

export function SessionProvider({ children }) {
  const { settings } = use(DeviceContext);
  const [session] = useState(() => createDeviceSession(settings));

  useEffect(() => {
    if (appWindow.finishSignInPopUp()) return;
    session.launch();
    return appWindow.watchOwnerLink(session.openedLink.set);
  }, [session]);

  return <SessionContext value={session}>{children}</SessionContext>;
}
