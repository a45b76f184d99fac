import { readFile } from 'node:fs/promises';
import { createImages } from '../../src/services/media/images.js';
import { waitForShopSetup } from './support/openShop.js';
import { expect, expectAccessible, test as base, waitUntilInstalled } from './support/fixtures.js';
import { addBySearch, answer, button, payCash, searchBox } from './support/counter.js';
import {
  deleteAllData,
  expectPending,
  openSettings,
  openTab,
  sell,
  signOut,
  storedFilesHold,
  syncNow,
  waitUntilSynced,
} from './support/syncSteps.js';

const SUGAR = { name: 'Sugar 1kg', salePricePaise: 4800, stockMilli: 10_000 };

const test = base.extend({
  // Puts `device` and a second one, which it gives, on one account, on Billing and able to work offline.
  openTwoDevices: ({ device, server, openShop, newDevice }, use) =>
    use(async (contents) => {
      await openShop({ products: [SUGAR], ...contents });
      await waitUntilSynced(device.page);
      const other = await newDevice();
      await other.page.goto(server.ownerLink);
      await expect(other.page.getByText('10 left')).toBeVisible();
      await Promise.all([device, other].map(({ page }) => waitUntilInstalled(page)));
      return other;
    }),
});

test('check 5: two bills made offline are sent on reconnecting, and appear on another device', async ({
  page,
  device,
  openTwoDevices,
}) => {
  const other = await openTwoDevices();
  await openTab(other.page, 'Bills');

  await device.context.setOffline(true);
  await sell(page, 'Sugar');
  await sell(page, 'Sugar');
  await button(page, '2 changes not synced').click();
  await expectPending(page, 2);
  await expect(page.getByText('The server cannot be reached')).toBeVisible();
  await expectAccessible(page);

  await device.context.setOffline(false);
  await expectPending(page, 0);
  // The open screen updates by itself, at the next interval.
  await expect(other.page.getByText('A1-000001')).toBeVisible({ timeout: 20_000 });
  await expect(other.page.getByText('A1-000002')).toBeVisible();
});

test('check 6: two offline devices each sell one of ten, and both then show eight', async ({
  device,
  openTwoDevices,
}) => {
  const devices = [device, await openTwoDevices()];
  for (const { context, page } of devices) {
    await context.setOffline(true);
    await sell(page, 'Sugar');
    await expect(page.getByText('9 left')).toBeVisible();
  }
  for (const { context, page } of devices) {
    await context.setOffline(false);
    await waitUntilSynced(page);
  }
  await syncNow(device.page);
  for (const { page } of devices) await expect(page.getByText('8 left')).toBeVisible();
});

test('check 12: after Delete all data, signing in again opens Shop Setup with no products', async ({
  device,
  page,
  server,
  openShop,
}) => {
  await openShop({ products: [SUGAR] });
  await waitUntilSynced(page);
  expect(await storedFilesHold(page, SUGAR.name)).toBe(true);
  await openSettings(page);
  await button(page, 'Delete all data').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Type the word DELETE')).toBeVisible();
  await expectAccessible(page);

  await device.context.setOffline(true);
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog').getByText('The server cannot be reached')).toBeVisible();
  await device.context.setOffline(false);
  await button(page, 'Delete').click();
  await expect(page.getByText('This shop’s data has been deleted.')).toBeVisible();
  expect(await storedFilesHold(page, SUGAR.name)).toBe(false);

  await page.goto(server.ownerLink);
  await waitForShopSetup(page);
  await page.getByRole('textbox', { name: 'Shop name' }).fill('New Shop');
  await button(page, /^State/).click();
  await page.getByText('Delhi').click();
  await button(page, 'Start billing').click();
  await expect(page.getByText('Add what you sell to start billing.')).toBeVisible();
});

test('a device that was offline during a deletion offers its unsent bill, and then wipes itself', async ({
  page,
  openTwoDevices,
}) => {
  const stale = await openTwoDevices();
  await stale.context.setOffline(true);
  await sell(stale.page, 'Sugar');
  await openSettings(page);
  await deleteAllData(page);
  await expect(page.getByLabel('Owner link')).toBeVisible();

  await stale.context.setOffline(false);
  await expect(stale.page.getByText('This device has work that was never sent')).toBeVisible();
  await stale.page.reload();
  const download = stale.page.waitForEvent('download');
  await button(stale.page, 'Save unsent work as CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /A2-000001.*,48,48,0,0,Sugar 1kg,1,48/,
  );
  await expectAccessible(stale.page);

  await button(stale.page, 'Remove from this device').click();
  await expect(stale.page.getByLabel('Owner link')).toBeVisible();
  expect(await storedFilesHold(stale.page, SUGAR.name)).toBe(false);
});

test('a device that is signed out from elsewhere finishes its sale, sees nothing else, and sends it after signing in', async ({
  page,
  server,
  openTwoDevices,
}) => {
  const { page: lost } = await openTwoDevices();
  await addBySearch(lost, 'Sugar');
  await openSettings(page);
  await button(page, /^Sign out other devices/).click();
  await answer(page, 'Sign out');
  await expect(page.getByText('Other devices are signed out')).toBeVisible();

  await lost.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(lost.getByText('You have been signed out')).toBeVisible();
  for (const look of [() => openSettings(lost), () => openTab(lost, 'Customers')]) {
    await look();
    await expect(lost).toHaveURL(/:\d+\/$/);
    await expect(searchBox(lost)).toBeVisible();
  }
  await payCash(lost);
  await lost.waitForTimeout(1500);
  await button(lost, 'New bill').click();

  await lost.getByLabel('Owner link').fill(server.ownerLink);
  await button(lost, 'Sign in').click();
  await waitUntilSynced(lost);
  await openTab(lost, 'Bills');
  await expect(lost.getByText('A2-000001')).toBeVisible();
});

test('signing out with a pending bill warns first, and keeps the bill for its owner', async ({
  page,
  server,
  openShop,
}) => {
  await openShop({ products: [SUGAR] });
  await waitUntilSynced(page);
  await page.context().route('**/sync/push', (route) => route.abort());
  await sell(page, 'Sugar');
  await openSettings(page);
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 change is not synced yet')).toBeVisible();
  await button(page, 'Cancel').click();
  await signOut(page);
  await expect(page.getByLabel('Owner link')).toBeVisible();

  await page.context().unroute('**/sync/push');
  await page.goto(server.ownerLink);
  await expect(page.getByText('9 left')).toBeVisible();
  await waitUntilSynced(page);
});

test('a rejected bill shows in Settings, and Retry sends it', async ({ page, openShop }) => {
  await openShop({ products: [SUGAR] });
  await waitUntilSynced(page);
  const spoil = (route) =>
    route.continue({ postData: route.request().postData().replace('"totalPaise":4800', '"totalPaise":"x"') });
  await page.context().route('**/sync/push', spoil, { times: 1 });
  await sell(page, 'Sugar');
  await openSettings(page);
  await expect(page.getByText('Bill: A1-000001')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Retry').click();
  await expectPending(page, 0);
});

test('a photo taken on one device shows on another, offline', async ({ device, openTwoDevices }) => {
  const base64 = await device.page.evaluate(
    () => document.createElement('canvas').toDataURL('image/jpeg').split(',')[1],
  );
  const fill = ({ store, use }, { products }) =>
    store.write(async (tx) => {
      const imageId = await use(createImages).saveIn(tx, { base64, thumbnailBase64: base64 });
      await tx.save('products', [{ id: products[0].id, imageId }]);
    });
  const other = await openTwoDevices({ fill });
  const photo = other.page.locator(`img[src="data:image/jpeg;base64,${base64}"]`).first();
  await expect(photo).toBeAttached();
  await other.context.setOffline(true);
  await other.page.reload();
  await expect(photo).toBeAttached();
});

test('a second window says so, and takes over with the cart', async ({ page, context, openShop }) => {
  await openShop({ products: [SUGAR] });
  await addBySearch(page, 'Sugar');
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Open in another window')).toBeVisible();
  await expectAccessible(second);

  await button(second, 'Use this window').click();
  await expect(page.getByText('Open in another window')).toBeVisible();
  await payCash(second);
  await button(page, 'Use this window').click();
  await expect(searchBox(page)).toBeVisible();
  await expect(page.getByText('9 left')).toBeVisible();
});

test('a device that was signed out from elsewhere lets go of a shop that is then deleted', async ({
  page,
  openTwoDevices,
}) => {
  const { page: lost } = await openTwoDevices();
  await openSettings(page);
  await button(page, /^Sign out other devices/).click();
  await answer(page, 'Sign out');
  await expect(page.getByText('Other devices are signed out')).toBeVisible();
  await lost.reload();
  await expect(lost.getByText('Sign in again to carry on')).toBeVisible();

  await deleteAllData(page);
  await expect(page.getByLabel('Owner link')).toBeVisible();
  await lost.reload();
  await expect(lost.getByText('This shop’s data has been deleted.')).toBeVisible();
  expect(await storedFilesHold(lost, SUGAR.name)).toBe(false);
});
