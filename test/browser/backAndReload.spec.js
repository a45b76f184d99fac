import { button, choice, field, pressBack, searchBox, typeKeys } from './support/counter.js';
import { COUNTER_SHOP } from './support/counterShop.js';
import { expect, test } from './support/fixtures.js';
import { openTab } from './support/syncSteps.js';

test("a reload keeps a report's period, and Back then leaves the report in one step", async ({
  page,
  openShop,
}) => {
  await openShop(COUNTER_SHOP);
  await openTab(page, 'Dashboard');
  await button(page, 'Reports').click();
  await choice(page, 'Month').click();
  await button(page, 'Previous month').click();
  await expect(page).toHaveURL(/period=month_\d/);
  const period = page.getByRole('button', { name: /^Period: / });
  const chosen = await period.textContent();
  await page.reload();
  await expect(period).toHaveText(chosen);
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('a reload asks before it drops a half-typed form', async ({ page, openShop }) => {
  await openShop(COUNTER_SHOP);
  await page.goto('/expense-form');
  await field(page, 'Amount').click();
  await field(page, 'Amount').fill('450');
  const asking = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  const question = await asking;
  expect(question.type()).toBe('beforeunload');
  await question.dismiss();
  await expect(field(page, 'Amount')).toHaveValue('450');
});

test('Back closes a dialog before it leaves a screen, or the app', async ({ page, openShop }) => {
  await openShop(COUNTER_SHOP);
  const dialog = page.getByRole('dialog');
  async function closeByBack(opener) {
    await opener.click();
    await expect(dialog).toBeVisible();
    await pressBack(page);
    await expect(dialog).toBeHidden();
    await expect(opener).toBeVisible();
  }

  await closeByBack(button(page, 'Quick item'));
  await openTab(page, 'Bills');
  await closeByBack(page.getByRole('button', { name: /^Period: / }));
  await pressBack(page);
  await expect(searchBox(page)).toBeVisible();
  await typeKeys(page, 'tea');
  await expect(searchBox(page)).toHaveValue('tea');
  await pressBack(page);
  await expect(page).toHaveURL('/health');
});

test('a reload opens the shop, though the old page is slow to let go of it', async ({ page, openShop }) => {
  await openShop(COUNTER_SHOP);
  await page.addInitScript(() => {
    navigator.locks.request('shop-database', () => new Promise((resolve) => setTimeout(resolve, 2000)));
  });
  await page.reload();
  await expect(searchBox(page)).toBeVisible();
});
