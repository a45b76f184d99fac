import { DAY_MS } from '../../src/core/calendar/businessDay.js';
import { addBySearch, answer, button, choice } from './support/counter.js';
import { COUNTER_SHOP } from './support/counterShop.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { openSettings, openTab, syncNow, waitUntilSynced } from './support/syncSteps.js';

test('with the clock a year ahead, the owner is told and the bill is today’s', async ({ page, openShop }) => {
  await openShop(COUNTER_SHOP);
  await waitUntilSynced(page);
  await page.clock.setSystemTime(Date.now() + 365 * DAY_MS);
  await syncNow(page);
  await expect(page.getByText('Bills get the right time')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'My clock is right').click();
  await answer(page, 'Cancel');

  await addBySearch(page, 'sugar');
  await button(page, 'Pay').click();
  await button(page, 'Confirm').click();
  await answer(page, 'Continue');
  await button(page, 'New bill').click();

  await page.clock.setSystemTime(Date.now());
  await page.reload();
  await openTab(page, 'Bills');
  await expect(page.getByTestId('bill-row')).toHaveCount(1);
  await expect(button(page, 'My clock is right')).toHaveCount(0);
});

test('a new device opens in the shop’s language, with its paper', async ({
  page,
  openShop,
  newDevice,
  server,
}) => {
  await openShop(COUNTER_SHOP);
  await page.goto('/printer');
  await choice(page, '80 mm').click();
  await button(page, 'Back').click();
  await openSettings(page);
  const pushed = page.waitForResponse((reply) => reply.request().postData()?.includes('"language":"hi"'));
  await choice(page, 'हिन्दी').click();
  await pushed;

  const other = (await newDevice()).page;
  await other.goto(server.ownerLink);
  await expect(other.getByRole('tab', { name: 'ग्राहक' })).toBeVisible();
  await other.goto('/printer');
  await expect(other.getByRole('radio', { name: /^80 / })).toBeChecked();
});
