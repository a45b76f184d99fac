import { PNG } from 'pngjs';
import { button, choice, field, scanByKeyboard, typeKeys } from './support/counter.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { openProducts, productRow } from './support/stockScreens.js';

const SUGAR = { name: 'Sugar 1kg', salePricePaise: 4800, barcode: '8901234567890', stockMilli: 10_000 };

async function chooseFromGallery(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  await (await chooser).setFiles(file);
}

const pictureSize = (page) =>
  page
    .locator('img[src^="data:image/jpeg"]:visible')
    .last()
    .evaluate(async (image) => {
      await image.decode();
      return [image.naturalWidth, image.naturalHeight];
    });

test('a product is added with every field, found by its filters, edited and deleted', async ({
  page,
  openShop,
}) => {
  await openShop({ shop: { gstRegistered: true }, products: [{ ...SUGAR, brand: 'Madhur' }] });
  await openProducts(page);
  await button(page, 'Add a product').click();
  await button(page, 'Save').click();
  for (const message of ['Type the name of the product', 'Type the sale price', 'Choose the GST rate']) {
    await expect(page.getByText(message)).toBeVisible();
  }

  const typed = {
    'Product name': 'Toor Dal',
    'Sale price': '150',
    MRP: '140',
    Barcode: SUGAR.barcode,
    Stock: '12.5',
    'Low-stock level': '5',
    'Cost price': '126',
    'Other names': 'arhar',
    'HSN code': '0713',
  };
  for (const [label, text] of Object.entries(typed)) await field(page, label).fill(text);
  await choice(page, '5%').click();
  await page.getByRole('switch', { name: 'This cost includes GST' }).click();
  await button(page, /^Unit/).click();
  await expect(button(page, 'kg')).toBeInViewport();
  await typeKeys(page, 'k');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Unit: kg')).toHaveAttribute('aria-expanded', 'false');
  await button(page, /^Category/).click();
  await field(page, 'Search, or type a new one').fill('Dal and pulses');
  await expectAccessible(page);
  await button(page, 'Add “Dal and pulses”').click();
  // A new brand is kept without a tap on its Add row.
  await button(page, /^Brand/).click();
  await field(page, 'Search, or type a new one').fill('Desi Farm');

  await button(page, 'Save').click();
  await expect(page.getByText('Sugar 1kg already has the barcode')).toBeVisible();
  await field(page, 'Barcode').fill('TD-1');
  await button(page, 'Save').click();
  await expect(page.getByText('₹150 is above the MRP of ₹140')).toBeVisible();
  await button(page, 'Make the MRP ₹150').click();

  await expect(page.getByRole('heading', { name: 'Dal and pulses · 1' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Filter by category or brand').click();
  await choice(page, 'Brand').click();
  await button(page, 'Desi Farm').click();
  await expect(productRow(page, 'Sugar')).toHaveCount(0);
  await button(page, 'Remove the filter Desi Farm').click();
  await field(page, 'Search products').fill('arhar');
  await expect(productRow(page, 'Sugar')).toHaveCount(0);
  await productRow(page, 'Toor Dal').click();
  await expect(page.getByTestId('stock-history')).toContainText(/MRP₹150Cost price₹120Stock12.5 kg/);

  await button(page, 'Edit').click();
  await field(page, 'Sale price').fill('148');
  await button(page, 'Save').click();
  await expect(page.getByTestId('stock-history')).toContainText('Sale price₹148');
  await expect(page.getByTestId('stock-history')).not.toContainText('Counted');

  await button(page, 'Edit').click();
  await field(page, 'Sale price').fill('1');
  await button(page, 'Delete product').click();
  await button(page, 'Delete').click();
  await expect(choice(page, 'All 1')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a photo is cut to 1280 px, and lists show a thumbnail', async ({ page, openShop }) => {
  const { products } = await openShop({ products: [SUGAR] });
  await page.goto(`/product-form?productId=${products[0].id}`);
  await chooseFromGallery(page, {
    name: 'notes.png',
    mimeType: 'image/png',
    buffer: Buffer.from('no picture'),
  });
  await expect(page.getByText('This could not be read as a photo')).toBeVisible();

  const picture = new PNG({ width: 2000, height: 1500 });
  picture.data.fill(200);
  await chooseFromGallery(page, {
    name: 'sugar.png',
    mimeType: 'image/png',
    buffer: PNG.sync.write(picture),
  });
  expect(await pictureSize(page)).toEqual([1280, 960]);
  await button(page, 'Save').click();
  await expect(page.getByText('Sugar 1kg saved')).toBeVisible();
  await page.goto('/products');
  expect(await pictureSize(page)).toEqual([160, 120]);
});

test('an empty shop can try the sample products, and remove them', async ({ page, openShop }) => {
  await openShop();
  await openProducts(page);
  await button(page, 'Try sample products').click();
  await expect(choice(page, 'All 30')).toBeVisible();
  await button(page, 'More for products').click();
  await button(page, 'Remove the sample products').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Import a list')).toBeVisible();
  await expectAccessible(page);
});

test('a scan opens its product, and an unknown one starts a new product', async ({ page, openShop }) => {
  await openShop({ products: [SUGAR] });
  await openProducts(page);
  await productRow(page, 'Sugar').waitFor();
  await scanByKeyboard(page, SUGAR.barcode);
  await expect(page.getByTestId('stock-now')).toHaveText('10 pcs');
  await button(page, 'Back').click();
  await scanByKeyboard(page, '8900000000012');
  await expect(field(page, 'Barcode')).toHaveValue('8900000000012');
});
