import { button, field } from './support/counter.js';
import { expect, expectAccessible, LAPTOP, test } from './support/fixtures.js';

test.use({ viewport: LAPTOP });

const PRODUCTS = Array.from({ length: 400 }, (_, at) => ({
  name: `Item ${100 + at}`,
  salePricePaise: (at + 1) * 100,
  stockMilli: 5000,
}));

test('a long table is sorted, walked, edited and picked from by keyboard', async ({ page, openShop }) => {
  await openShop({ products: PRODUCTS });
  await page.getByRole('tab', { name: 'Products' }).click();
  const rows = page.getByRole('row');
  const chosen = page.getByRole('row', { selected: true });
  const { keyboard } = page;
  await expect(chosen).toContainText('Item 100');
  await expect(rows.nth(12)).toBeInViewport({ ratio: 1 });

  await test.step('the chosen row stays in view, with its detail beside it', async () => {
    for (const key of ['ArrowDown', 'PageDown', 'PageDown']) await keyboard.press(key);
    await expect(page.getByTestId('detailPane')).toContainText('Item 121');
    await expect(chosen).toBeInViewport({ ratio: 0.9 });
    await keyboard.press('End');
    await expect(chosen).toContainText('Item 499');
    await expect(chosen).toBeInViewport({ ratio: 0.9 });
    expect(await rows.count()).toBeLessThan(150);
  });

  await test.step('a price column is retyped from the top, though that changes its order', async () => {
    await button(page, 'Sale price').click();
    await keyboard.press('Home');
    await expect(chosen).toContainText('Item 499');
    await keyboard.press('F2');
    await keyboard.type('abc\n', { delay: 120 });
    await expect(page.getByText('Type an amount in digits')).toBeVisible();
    await expect(field(page, 'Sale price')).toHaveValue('abc');
    await keyboard.press('Control+a');
    await keyboard.type('900\n950\n7', { delay: 120 });
    await keyboard.press('Escape');
    await expect(rows.nth(1)).toContainText(/Item 498.*₹950/);
    await expect(rows.nth(2)).toContainText(/Item 499.*₹900/);
    await expect(rows.nth(3)).toContainText(/Item 497.*₹398/);
  });

  await test.step('a click on another cell keeps what was typed', async () => {
    await button(page, 'Change Sale price of Item 496: ₹397').click();
    await field(page, 'Sale price').fill('397.50');
    await button(page, 'Change Sale price of Item 495: ₹396').click();
    await expect(field(page, 'Sale price')).toHaveValue('396');
    await keyboard.press('Tab');
    await field(page, 'MRP').press('Shift+Tab');
    await expect(field(page, 'Sale price')).toBeFocused();
    await keyboard.press('Escape');
    await expect(rows.nth(4)).toContainText('₹397.50');
  });

  await test.step('Space picks a row, and Shift a run of them', async () => {
    await keyboard.press('Space');
    await page.getByRole('checkbox', { name: 'Choose Item 492' }).click({ modifiers: ['Shift'] });
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(4);
    await keyboard.press('Shift+ArrowDown');
    await expect(page.getByText('5 chosen')).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('Escape drops the picked rows, and empties the search', async () => {
    await keyboard.press('Escape');
    await expect(page.getByText('5 chosen')).toBeHidden();
    await field(page, 'Search products').fill('250');
    await keyboard.press('Escape');
    await expect(field(page, 'Search products')).toHaveValue('');
  });
});

test('the rail stays beside a form, and asks before it drops what was typed', async ({ page, openShop }) => {
  await openShop({});
  const place = (name) => page.getByRole('tab', { name });
  await place('Expenses').click();
  await button(page, 'Add expense').click();
  await field(page, 'Amount').fill('450');
  await place('Reports').click();
  await button(page, 'Keep editing').click();
  await expect(place('Expenses')).toHaveAttribute('aria-selected', 'true');
  await place('Bills').click();
  await button(page, 'Leave').click();
  await expect(page.getByRole('heading', { name: 'Bills' })).toBeVisible();
  await expect(place('Bills')).toHaveAttribute('aria-selected', 'true');
});
