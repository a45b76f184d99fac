import { expect } from '@playwright/test';
import { addBySearch, answer, button, payCash } from './counter.js';

export async function sell(page, name) {
  await addBySearch(page, name);
  await payCash(page);
  await button(page, 'New bill').click();
}

export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const openSettings = (page) => button(page, 'Settings').click();
export const goBack = (page) => button(page, 'Back').click();
export const expectPending = (page, count) =>
  expect(page.getByTestId('pending-count')).toHaveText(String(count));

export async function waitUntilSynced(page) {
  await openSettings(page);
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await goBack(page);
}

export async function syncNow(page) {
  await openSettings(page);
  const pulled = page.waitForResponse('**/sync/pull?*');
  await button(page, 'Sync now').click();
  await pulled;
  await expectPending(page, 0);
  await goBack(page);
}

export async function signOut(page) {
  await button(page, 'Sign out').click();
  await answer(page, 'Sign out');
}

export async function deleteAllData(page) {
  await button(page, 'Delete all data').click();
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await button(page, 'Delete').click();
}

// Whether any file that the browser keeps for the app holds this text.
export const storedFilesHold = (page, text) =>
  page.evaluate(async (wanted) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of folder.values()) {
      if ((await (await handle.getFile()).text()).includes(wanted)) return true;
    }
    return false;
  }, text);
