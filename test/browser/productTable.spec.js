import { answer, button, field } from './support/counter.js';
import { expect, expectAccessible, LAPTOP, test } from './support/fixtures.js';
import { openProducts } from './support/stockScreens.js';

test.use({ viewport: LAPTOP });

const PRODUCTS = [
  { name: 'Atta 5kg', salePricePaise: 27000, mrpPaise: 27500, stockMilli: 4000 },
  { name: 'Besan 500g', salePricePaise: 6000, stockMilli: 10_000 },
  { name: 'Chai 250g', salePricePaise: 12000 },
];

test('the table sorts, edits in place and changes many rows, and categories are tidied', async ({
  page,
  openShop,
}) => {
  await openShop({ products: PRODUCTS });
  await openProducts(page);
  const rows = page.getByRole('grid').getByRole('row');
  await expect(rows.nth(1)).toContainText('Atta');

  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('F2');
  await field(page, 'Sale price').fill('62');
  await page.keyboard.press('Tab');
  await field(page, 'MRP').press('Tab');
  await field(page, 'Stock').fill('7');
  await page.keyboard.press('Enter');
  await expect(rows.nth(2)).toContainText(/₹62.*7 pcs/);
  await page.keyboard.press('Escape');
  await page.getByRole('columnheader', { name: 'Sale price' }).click();
  await expect(rows.nth(3)).toContainText('Besan');
  await expectAccessible(page);

  await page.keyboard.press('Control+a');
  await button(page, 'Change price').click();
  await field(page, 'By how much').fill('10');
  await expect(page.getByRole('dialog')).toContainText(/₹297 is above the MRP of ₹275.*₹62 → ₹68.20/);
  await expectAccessible(page);
  await answer(page, 'Change 2 products');
  await expect(rows.nth(2)).toContainText('₹132');
  await button(page, 'Undo').click();
  await expect(rows.nth(2)).toContainText('₹120');

  await page.keyboard.press('Control+a');
  await button(page, 'Change category').click();
  await expect(button(page, 'Nothing to change')).toBeDisabled();
  await answer(page, /^Category/);
  await field(page, 'Search, or type a new one').fill('Staples');
  await answer(page, 'Change 3 products');
  await button(page, 'More for products').click();
  await button(page, 'Categories').click();
  await button(page, /^Staples/).click();
  await field(page, 'Category name').fill('Ration');
  await expectAccessible(page);
  await answer(page, 'Save');
  await button(page, /^Ration.*3 products/).click();
  await answer(page, 'Delete category');
  await button(page, 'Delete').click();
  await expect(page.getByText('No product has a category yet')).toBeVisible();
});
