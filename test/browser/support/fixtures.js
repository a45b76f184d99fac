import { cp, mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { withTemporaryFolder } from '../../../scripts/support/temporaryFolder.js';
import { openDevice } from './device.js';
import { installApp } from './installed.js';
import { openShop } from './openShop.js';
import { startServerProcess } from './serverProcess.js';

export { expect };
export { expectAccessible } from './accessibility.js';
export { waitUntilInstalled } from './installed.js';
export { LAPTOP, PHONE, SMALL_PHONE } from './screens.js';

export const test = base.extend({
  /** Whether a device starts with the app's files, as on every visit but its first. It never has any data. */
  hasApp: [true, { option: true }],

  /** Hosts that the test means to link to. They are still never reached. */
  expectedHosts: [[], { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  folder: ({}, use) => withTemporaryFolder(use),

  installedApp: [
    // eslint-disable-next-line no-empty-pattern
    ({}, use) => withTemporaryFolder(async (folder) => use(await installApp(folder))),
    { scope: 'worker' },
  ],

  server: async ({ folder, installedApp }, use) => {
    const server = await startServerProcess({ folder, port: installedApp.port });
    await use(server);
    await server.stop();
  },

  /** Opens another device. An uncaught error, or a request to another host, on any of them fails the test. */
  newDevice: async (
    { folder, server, viewport, launchOptions, expectedHosts, hasApp, installedApp },
    use,
  ) => {
    const devices = [];
    await use(async (options) => {
      const profileDir = await mkdtemp(join(folder, 'profile-'));
      if (hasApp) await cp(installedApp.profileDir, profileDir, { recursive: true });
      const { args } = launchOptions;
      const device = await openDevice({ profileDir, server, viewport, args, expectedHosts, ...options });
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map((device) => device.close()));
    expect(devices.flatMap((device) => device.problems)).toEqual([]);
  },

  device: async ({ newDevice }, use) => use(await newDevice()),
  context: ({ device }, use) => use(device.context),
  page: ({ device }, use) => use(device.page),

  /** Signs the first device in to a shop that is set up and holds what is given, and opens Billing. */
  openShop: ({ device, server, folder }, use) =>
    use((contents) => openShop({ device, server, folder }, contents)),
});
