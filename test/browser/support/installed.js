import { once } from 'node:events';
import { createServer } from 'node:net';
import { withDevice } from './withDevice.js';

/** Waits until the service worker holds the whole app, so that it opens with no server. */
export const waitUntilInstalled = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated', null, {
    timeout: 60_000,
  });

// Below the ports that the system hands out, so that no other server is given it between two tests.
async function findLastingPort() {
  for (let port = 20_000 + (process.pid % 10_000); ; port += 100) {
    const probe = createServer().listen(port, '127.0.0.1');
    try {
      await once(probe, 'listening');
      await once(probe.close(), 'close');
      return port;
    } catch (error) {
      if (error.code !== 'EADDRINUSE') throw error;
    }
  }
}

/** Makes a browser profile that holds the app, compiled, for a server on `port`. The app has never run in it. */
export async function installApp(folder) {
  const port = await findLastingPort();
  return withDevice({ folder, port }, async ({ device: { page, profileDir } }) => {
    await page.goto('/health');
    await page.evaluate(() => navigator.serviceWorker.register('/sw.js'));
    await waitUntilInstalled(page);
    return { profileDir, port };
  });
}
