import omit from 'lodash/omit.js';
import { v7 } from 'uuid';
import { TIME_HEADER } from '../../src/core/sync/protocol.js';
import { createImageSync } from '../../src/services/media/imageSync.js';
import { openShopServices } from '../../src/services/openShopServices.js';
import { createSession } from '../../src/services/session/session.js';
import { openDeviceSettings } from '../../src/services/settings/deviceSettings.js';
import { createShopProfile } from '../../src/services/shop/shopProfile.js';
import { countPending } from '../../src/services/sync/pending.js';
import { createSyncEngine } from '../../src/services/sync/syncEngine.js';
import { networks } from '../fakes/standInServer.js';
import { openMigratedDatabase } from './nodeDatabase.js';
import { createMemoryStorage, createTestClock, shopActions } from './testShop.js';

export const THIS_APP = { createSession, openShopServices, shopActions };

// A device with the real session, services and sync. Its storage and databases outlive `restart()`.
// `server` is a stand-in, reached through `device.network`, or a listening server with a `url`.
export async function openSyncedDevice(server, options = {}) {
  const { clock = createTestClock(), newId = () => v7(), openDatabase = openMigratedDatabase } = options;
  const { wrapDatabase = (database) => database, pause = async () => {} } = options;
  const serverUrl = server.url ?? 'http://127.0.0.1';
  const storage = createMemoryStorage();
  const secrets = createMemoryStorage();
  const settings = await openDeviceSettings(storage);
  const databases = new Map();

  // A test's clock is the true time, unless the test is about wrong clocks.
  const heard = (reply) =>
    options.learnsTime ? reply : { ...reply, headers: omit(reply.headers, TIME_HEADER) };

  function openShop(name, more) {
    if (!databases.has(name)) databases.set(name, openDatabase(name));
    const database = wrapDatabase({ ...databases.get(name), close: async () => {} });
    return device.app.openShopServices({ database, clock, newId, settings, pause, ...more });
  }

  async function deleteDatabase(name) {
    await databases.get(name)?.close();
    databases.delete(name);
  }

  const device = {
    // Another release's code may stand here, until a test updates the app and restarts it.
    app: options.app ?? THIS_APP,
    clock,
    settings,
    storage,
    databases,
    serverUrl,
    session: null,
    network: networks.perfect,

    get state() {
      return device.session.state.get();
    },
    get shop() {
      return { ...device.state.services, ...device.app.shopActions(device.state.services) };
    },

    async restart() {
      await device.session?.close();
      const adapter = server.adapterThrough?.((request, deliver) =>
        device.network(request, deliver).then(heard),
      );
      const parts = { storage, secrets, adapter, openShop, deleteDatabase, newId, random: options.random };
      device.session = device.app.createSession({ ...parts, defaultServerUrl: serverUrl });
      await device.session.start();
    },

    signIn: (secret = server.ownerSecret()) => device.session.signInByLink(serverUrl, secret),
    setUpShop: (more) =>
      device.shop.use(createShopProfile).save({ name: 'Ganesh Kirana', stateCode: '27', ...more }),
    pending: () => countPending(device.shop.store),

    // Rows and then photos. Resolves to the error that stopped it, or null.
    async sync() {
      const { use } = device.shop;
      return (await use(createSyncEngine).sync()) ?? use(createImageSync).sync();
    },

    async close() {
      await device.session.close();
      for (const name of databases.keys()) await deleteDatabase(name);
    },
  };

  await device.restart();
  return device;
}
