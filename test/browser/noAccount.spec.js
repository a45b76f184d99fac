import { readFile } from 'node:fs/promises';
import { readQrCodes } from '../support/readQr.js';
import { answer, button, field, searchBox } from './support/counter.js';
import { expect, expectAccessible, test, waitUntilInstalled } from './support/fixtures.js';
import { goBack, openSettings, openTab, sell, waitUntilSynced } from './support/syncSteps.js';

const billNumbers = (page) => page.getByText(/\b\d\w\w-000001/);

test('a shop starts offline with no account, moves by backup file, signs in, and adds a device by QR', async ({
  page,
  context,
  server,
  newDevice,
}) => {
  test.slow();
  await page.goto('/');
  await waitUntilInstalled(page);
  await expect(button(page, 'Start without an account')).toBeVisible();
  await expectAccessible(page);
  await context.setOffline(true);
  await button(page, 'Start without an account').click();
  await field(page, 'Shop name').fill('Ganesh Kirana');
  await button(page, /^State/).click();
  await page.getByText('Delhi').click();
  await button(page, 'Start billing').click();
  await button(page, /sample/i).click();
  await sell(page, 'Sugar');
  await page.reload();
  await expect(button(page, 'Only on this device')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Only on this device').click();
  await expect(page.getByText('No backup file yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Make a backup file').click();
  await page.getByLabel('Password').fill('chai patti');
  await page.getByLabel('Type it again').fill('chai patti');
  await expectAccessible(page);
  const downloading = page.waitForEvent('download');
  await answer(page, 'Save');
  const download = await downloading;
  const file = {
    name: download.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: await readFile(await download.path()),
  };
  await expect(page.getByText('Did you send or save the file?')).toBeVisible();
  await answer(page, 'Yes');
  await expect(page.getByText('Last backup file')).toBeVisible();

  const { page: moved } = await newDevice();
  await moved.goto('/');
  const choosing = moved.waitForEvent('filechooser');
  await button(moved, 'Restore from a backup file').click();
  await (await choosing).setFiles(file);
  await moved.getByLabel('Password').fill('coffee');
  await answer(moved, 'Restore');
  await expect(moved.getByText('Wrong password')).toBeVisible();
  await expectAccessible(moved);
  await moved.getByLabel('Password').fill('chai patti');
  await answer(moved, 'Restore');
  await sell(moved, 'Sugar');

  await moved.goto(server.ownerLink);
  await expect(moved.getByText(server.url, { exact: true })).toBeVisible();
  await expectAccessible(moved);
  await button(moved, 'Upload my shop').click();
  await expect(searchBox(moved)).toBeVisible();
  await waitUntilSynced(moved);
  await openSettings(moved);
  await expect(
    moved.getByText('This shop is in no daily backup yet').or(moved.getByText('Last backup:')),
  ).toBeVisible();
  await button(moved, /^Add a device/).click();
  const [link] = await readQrCodes(await moved.getByRole('img', { name: 'Sign-in QR code' }).screenshot());
  await expectAccessible(moved);
  await answer(moved, 'Close');
  await expectAccessible(moved);
  await goBack(moved);

  const { page: added } = await newDevice();
  await added.goto(link);
  await openTab(added, 'Bills');
  await expect(billNumbers(added)).toHaveCount(2);
});
