/** Waits until the service worker holds the whole app, so that it opens with no server. */
export const waitUntilInstalled = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated', null, {
    timeout: 60_000,
  });
