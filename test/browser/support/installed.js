import { withDevice } from './withDevice.js';

/** Waits until the service worker holds the whole app, so that it opens with no server. */
export const waitUntilInstalled = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated', null, {
    timeout: 60_000,
  });

/** Makes a browser profile that holds the app, compiled, for a server on `port`. The app has never run in it. */
export const installApp = (folder) =>
  withDevice({ folder }, async ({ device: { page, profileDir }, server }) => {
    await page.goto('/health');
    await page.evaluate(() => navigator.serviceWorker.register('/sw.js'));
    await waitUntilInstalled(page);
    return { profileDir, port: new URL(server.url).port };
  });
