import { button } from './support/counter.js';
import { expect, SMALL_PHONE, test } from './support/fixtures.js';
import { openProducts, productRow, productsTab } from './support/stockScreens.js';

test.use({ viewport: SMALL_PHONE });

test('a four-digit badge stays on screen, and a text inside a text stays on its line', async ({
  page,
  openShop,
}) => {
  const low = { brand: 'Madhur', salePricePaise: 4800, stockMilli: 1000, lowStockMilli: 2000 };
  const products = Array.from({ length: 1000 }, (_, at) => ({ ...low, name: `Sugar ${at}` }));
  await openShop({ products, pushes: false });
  await expect(productsTab(page).getByText('1,000')).toBeInViewport({ ratio: 1 });

  await openProducts(page);
  const row = productRow(page, 'Sugar').first();
  const [price, line] = await Promise.all(
    ['₹48', '₹48 · Madhur'].map((text) => row.getByText(text, { exact: true }).boundingBox()),
  );
  expect(line.height).toBeLessThan(price.height * 1.5);
});

test('a dialog with a field gives the focus back to the button that opened it', async ({
  page,
  openShop,
}) => {
  await openShop();
  await page.goto('/shop-profile');
  const opener = page.getByRole('button', { name: /^State/ });
  await opener.press('Enter');
  await button(page, 'Close').waitFor();
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
});
