import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { inProject } from '../../scripts/support/project.js';
import { precompress } from '../../scripts/web/precompress.js';
import { writeServiceWorker } from '../../scripts/web/serviceWorker.js';
import { addBySearch, button, expectTotal, payCash } from './support/counter.js';
import { expect, test, waitUntilInstalled } from './support/fixtures.js';

const PRODUCTS = [{ name: 'Sugar 1kg', salePricePaise: 4800 }];

const secondVersionMark = (page) => page.locator('meta[name="second-version"]');
const unsynced = (page) => page.getByLabel(/changes? not synced/);

async function publishSecondVersion(server, folder) {
  const webRoot = join(folder, 'second-version');
  cpSync(inProject('dist'), webRoot, { recursive: true });
  const index = join(webRoot, 'index.html');
  writeFileSync(
    index,
    readFileSync(index, 'utf8').replace('</head>', '<meta name="second-version" /></head>'),
  );
  await writeServiceWorker(webRoot);
  await precompress(webRoot);
  await server.stop();
  await server.start({ WEB_ROOT: webRoot });
}

// The app looks for a new version when the network returns.
async function waitForDownload(page) {
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  const isWaiting = () => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));
  await expect.poll(isWaiting, { timeout: 30_000 }).toBe(true);
}

test.beforeEach(async ({ page, openShop, server, folder }) => {
  await openShop({ products: PRODUCTS });
  await waitUntilInstalled(page);
  await addBySearch(page, 'sugar');
  await publishSecondVersion(server, folder);
  await waitForDownload(page);
  // From here on nothing can sync, and the new version must come from the device.
  await server.stop();
});

test('a new version waits for the bill in hand, and installing it keeps the unsynced bill', async ({
  page,
}) => {
  await expectTotal(page, /48/);
  await expect(button(page, 'Update')).toHaveCount(0);
  await payCash(page);
  await button(page, 'New bill').click();
  await expect(button(page, 'Update')).toBeVisible();
  await expect(secondVersionMark(page)).toHaveCount(0);
  const pending = await unsynced(page).getAttribute('aria-label');

  await button(page, 'Update').click();
  await expect(secondVersionMark(page)).toHaveCount(1);
  await expect(unsynced(page)).toHaveAttribute('aria-label', pending);
  await expect(button(page, 'Update')).toHaveCount(0);
});

test('a waiting version takes over at the next start, with the cart as it was', async ({ device }) => {
  await device.close();
  const page = await device.reopen();
  await expect(secondVersionMark(page)).toHaveCount(1);
  await expectTotal(page, /48/);
});
