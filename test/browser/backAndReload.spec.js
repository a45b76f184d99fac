import { addBySearch, button, choice, field, payCash, searchBox, typeKeys } from './support/counter.js';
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

test('Back takes an open question away with its screen, and answers no', async ({ page, openShop }) => {
  await openShop(COUNTER_SHOP);
  await addBySearch(page, 'tea');
  await payCash(page);
  await button(page, 'New bill').click();
  await openTab(page, 'Bills');
  await page.getByRole('button', { name: /₹100\.00/ }).click();
  await button(page, 'Cancel bill').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await openTab(page, 'Billing');
  await expect(button(page, "Today's sales ₹100")).toBeVisible();
});

test("Back leaves a tab's dialog with its tab, and Billing takes typing", async ({ page, openShop }) => {
  await openShop(COUNTER_SHOP);
  await openTab(page, 'Bills');
  await page.getByRole('button', { name: /^Period: / }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await typeKeys(page, 'tea');
  await expect(searchBox(page)).toHaveValue('tea');
});
