import { addBySearch, button, expectTotal, payCash } from './support/counter.js';
import { COUNTER_SHOP } from './support/counterShop.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { openTab } from './support/syncSteps.js';

test('a screen that crashes names the cause, and leads back to the cart', async ({ page, openShop }) => {
  await openShop(COUNTER_SHOP);
  await addBySearch(page, 'tea');
  await payCash(page);
  await button(page, 'New bill').click();
  await addBySearch(page, 'sugar');
  // The Dashboard's chart needs this to name its days.
  await page.evaluate(() => {
    // eslint-disable-next-line no-extend-native
    Date.prototype.getUTCDay = () => {
      throw new Error('No weekdays');
    };
  });
  await openTab(page, 'Dashboard');
  await expect(page.getByText(/No weekdays/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back to Billing').click();
  await expectTotal(page, '₹48.00');
});
