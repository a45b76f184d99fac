// What a browser can do to the app, or lack.
import { join } from 'node:path';
import { filmBarcodes } from '../fakes/barcodeVideo.js';
import { generateCatalogue } from '../support/generatedCatalogue.js';
import { addBySearch, button, cartLines, payCash, searchBox } from './support/counter.js';
import { expect, test } from './support/fixtures.js';
import { openShop as openShopOn } from './support/openShop.js';
import { openSettings, openTab } from './support/syncSteps.js';

const SUGAR = { name: 'Sugar 1kg', salePricePaise: 4800, barcode: '8901030865275' };
const TEA = { name: 'Tea', salePricePaise: 1000, barcode: '5901234123457' };

test('no bill is called saved after the site’s data has been cleared', async ({ page, server, openShop }) => {
  await openShop({ products: [SUGAR] });
  await addBySearch(page, 'Sugar');
  await button(page, 'Pay').click();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', { origin: server.url, storageTypes: 'all' });

  await button(page, 'Confirm').click();
  await expect(page.getByText('this browser’s data was cleared').last()).toBeVisible();
  await expect(page.getByText('Bill saved')).toBeHidden();
});

test('the shop opens as soon as an old page’s worker lets go of its files', async ({
  page,
  context,
  openShop,
}) => {
  await openShop({ products: [SUGAR] });
  await page.goto('/health');
  await page.evaluate(() => {
    async function hold() {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      const { value: file } = await folder.values().next();
      while (!self.held) self.held = await file.createSyncAccessHandle().catch(() => null);
      self.postMessage('held');
    }
    window.holder = new Worker(URL.createObjectURL(new Blob([`(${hold})()`])));
    return new Promise((resolve) => (window.holder.onmessage = () => resolve()));
  });

  const next = await context.newPage();
  await next.goto('/');
  await next.waitForTimeout(2500);
  await page.close();
  await expect(searchBox(next)).toBeVisible();
});

test('a large shop works without what Safari lacks', async ({ page, context, openShop }) => {
  await context.addInitScript(() => {
    const globals =
      'requestIdleCallback cancelIdleCallback scheduler Notification BarcodeDetector SpeechRecognition showSaveFilePicker';
    for (const name of globals.split(' ')) delete window[name];
    for (const name of 'bluetooth serial usb hid vibrate connection keyboard deviceMemory userAgentData'.split(
      ' ',
    ))
      delete Navigator.prototype[name];
  });
  await openShop({ products: [...generateCatalogue(1500), { name: 'Zzyzx Soap', salePricePaise: 100 }] });
  expect(await page.evaluate(() => typeof requestIdleCallback)).toBe('undefined');
  await addBySearch(page, 'Zzyzx');
  await payCash(page);
  await button(page, 'New bill').click();
  for (const tab of ['Dashboard', 'Bills', 'Customers', 'Products']) await openTab(page, tab);
  await openSettings(page);
  await button(page, /^Printer/).click();
  await expect(page.getByRole('heading', { name: 'Printer', exact: true })).toBeVisible();
});

test('the camera bills no packet outside its visible strip', async ({ folder, server, newDevice }) => {
  const args = await filmBarcodes(join(folder, 'counter.y4m'), [
    { code: TEA.barcode, format: 'EAN13', seconds: 4, height: 60 },
    { code: SUGAR.barcode, format: 'EAN13', seconds: 4 },
  ]);
  const device = await newDevice({ args, permissions: ['camera'] });
  await openShopOn({ device, server, folder }, { products: [SUGAR, TEA] });
  await button(device.page, /^Scan/).click();
  await expect(cartLines(device.page)).toHaveText([/Sugar/], { timeout: 20_000 });
});
