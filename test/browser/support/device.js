import { once } from 'node:events';
import { chromium } from '@playwright/test';
import { findBrowser } from '../../../scripts/support/browser.js';
import { PHONE } from './screens.js';

const LOOPBACK = '127.0.0.1';
const STAY_ON_THIS_MACHINE = [`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}`, '--disable-quic'];
// The address bar's own pages cost a second at each launch. This flag replaces Playwright's, so it repeats those of its
// features that touch the network or a page's loading.
const FEATURES_OFF =
  `WebUIOmniboxPopup WebUIOmniboxAimPopup PreloadTopChromeWebUI SpareRendererForSitePerProcess AimEnabled
  AvoidUnnecessaryBeforeUnloadCheckSync DestroyProfileOnBrowserClose HttpsUpgrades LensOverlay MediaRouter
  NetworkTimeServiceQuerying OptimizationHints PaintHolding PreconnectToSearch ThirdPartyStoragePartitioning`.split(
    /\s+/,
  );

function reportProblems(context, problems, expectedHosts) {
  context.on('weberror', (event) => problems.push(`Uncaught: ${event.error().stack}`));
  context.on('console', (message) => {
    const isBlocked = message.type() === 'error' && message.text().includes('Content Security Policy');
    if (isBlocked) problems.push(message.text());
  });
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    const isOutside = protocol.startsWith('http') && ![LOOPBACK, ...expectedHosts].includes(hostname);
    if (isOutside) problems.push(`A request to another host: ${request.url()}`);
  });
}

/** One phone or PC: a browser whose profile is on disk, so that it keeps its data when reopened. */
export async function openDevice({ profileDir, server, expectedHosts = [], args = [], ...contextOptions }) {
  const device = {
    profileDir,
    context: null,
    page: null,
    problems: [],

    /** Starts the browser on a blank page. */
    async launch() {
      device.context = await chromium.launchPersistentContext(profileDir, {
        executablePath: await findBrowser(),
        args: [...STAY_ON_THIS_MACHINE, `--disable-features=${FEATURES_OFF}`, ...args],
        baseURL: server.url,
        locale: 'en-IN',
        timezoneId: 'Asia/Kolkata',
        viewport: PHONE,
        ...contextOptions,
      });
      reportProblems(device.context, device.problems, expectedHosts);
      [device.page] = device.context.pages();
    },

    /** Opens the app again after `close` or `kill`, and gives the new page. */
    async reopen() {
      await device.launch();
      await device.page.goto('/');
      return device.page;
    },

    /** Ends every process of this browser at once, with no chance to save anything. */
    async kill() {
      const session = await device.context.browser().newBrowserCDPSession();
      const { processInfo } = await session.send('SystemInfo.getProcessInfo');
      const closed = once(device.context, 'close');
      for (const { id } of processInfo) {
        try {
          process.kill(id, 'SIGKILL');
        } catch (error) {
          if (error.code !== 'ESRCH') throw error;
        }
      }
      await closed;
    },

    close: () => device.context.close(),
  };

  await device.launch();
  return device;
}
