import { appWindow } from '../platform/appWindow';
import { deleteDatabase, openDatabase } from '../platform/database';
import { files } from '../platform/files';
import { newId } from '../platform/ids';
import { sessionStores } from '../platform/sessionStores';
import { openShopServices } from '../services/openShopServices.js';
import { createSession } from '../services/session/session.js';
import { createObservable } from '../utils/observable.js';
import { createTurns } from '../utils/turns.js';
import { whenIdle } from '../utils/whenIdle.js';

const clock = { now: () => Date.now() };

// The session of services/session, with what it needs from this device.
export function createDeviceSession(settings, { onOpening } = {}) {
  async function openShop(name, more) {
    onOpening?.();
    const database = await openDatabase(name);
    whenIdle().then(appWindow.keepStorage);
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
    newId,
    async deleteDatabase(name) {
      await deleteDatabase(name);
      files.removeCopies();
    },
  });

  async function startIf(claimed) {
    if (await claimed) await session.start();
    else session.state.set({ status: 'elsewhere' });
  }

  // The secret of a link that the app was opened with, until it is used.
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
  };
}

// On Android the process outlives its screen, and can start with none. One session at a time has the database.
const inTurn = createTurns();
let running = null;

export const runningSession = () => running;

export function runSession(session) {
  const earlier = running;
  running = session;
  return inTurn(async () => {
    await earlier?.close();
    await session.launch();
  });
}

export async function stopSession(session) {
  if (running !== session) return;
  running = null;
  await inTurn(session.close);
}
