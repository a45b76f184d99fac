import { join } from 'node:path';
import { filmBarcodes } from '../fakes/barcodeVideo.js';
import { BLIND_PRODUCTS } from '../support/blindSales.js';
import {
  addBySearch,
  button,
  cartLines,
  choice,
  expectTotal,
  field,
  payCash,
  scanByKeyboard,
  searchBox,
} from './support/counter.js';
import { COUNTER_SHOP, SOAP, SUGAR, TEA } from './support/counterShop.js';
import { expect, expectAccessible, test, waitUntilInstalled } from './support/fixtures.js';
import { openShop as openShopOn } from './support/openShop.js';

async function openWithCamera({ newDevice, server, folder }, scenes, contents) {
  const args = await filmBarcodes(join(folder, 'camera.y4m'), scenes);
  const device = await newDevice({ args, permissions: ['camera'] });
  await openShopOn({ device, server, folder }, contents);
  return device.page;
}

test('check 1: Sugar 1kg at ₹48 with 5% GST is added, scanned and saved with the right tax', async ({
  newDevice,
  server,
  folder,
}) => {
  const scenes = [{ code: SUGAR.barcode, format: 'EAN13', seconds: 1 }];
  const page = await openWithCamera({ newDevice, server, folder }, scenes, { shop: COUNTER_SHOP.shop });
  await button(page, 'Add a product').click();
  await field(page, 'Product name').fill('Sugar 1kg');
  await field(page, 'Sale price').fill('48');
  await field(page, 'Barcode').fill(SUGAR.barcode);
  await choice(page, '5%').click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('product-card')).toBeVisible();

  await button(page, 'Scan a barcode').click();
  await expect(cartLines(page)).toHaveText([/Sugar 1kg₹48₹48\.00/]);
  // The code is still in view, and must not count again.
  await page.waitForTimeout(3000);
  await expect(page.getByTestId('line-quantity')).toHaveText('1');
  await expectAccessible(page);
  await payCash(page);
  await expect(page.getByLabel('Bill preview')).toContainText(/45\.71.*1\.14.*1\.14.*0\.01.*48\.00/);
});

test('offline, the camera reads EAN-8, UPC and Code 128 one after another', async ({
  newDevice,
  server,
  folder,
}) => {
  const scenes = [
    { code: '96385074', format: 'EAN8', seconds: 2 },
    { code: SOAP.barcode, format: 'UPCA', seconds: 2 },
    { code: 'TEA-250', format: 'Code128', seconds: 2 },
  ];
  const products = [
    { ...SUGAR, barcode: '96385074' },
    { ...SOAP, barcode: `0${SOAP.barcode}` },
    { ...TEA, barcode: 'TEA-250' },
  ];
  const page = await openWithCamera({ newDevice, server, folder }, scenes, { products });
  await waitUntilInstalled(page);
  await server.stop();
  await page.reload();
  await button(page, 'Scan a barcode').click();
  await expect(cartLines(page)).toHaveCount(3, { timeout: 30_000 });
  await button(page, 'Turn the torch on').click();
  await expect(button(page, 'Turn the torch off')).toBeVisible();
});

test('with the camera denied there is a hint, and typing still works', async ({ page, openShop }) => {
  await openShop(COUNTER_SHOP);
  await button(page, 'Scan a barcode').click();
  await expect(page.getByText(/Allow it in the settings/)).toBeVisible();
  await addBySearch(page, 'sugar');
  await expectTotal(page, '₹48.00');
});

test('a keyboard scanner works wherever the focus is, and never lands in an amount', async ({
  page,
  openShop,
}) => {
  await openShop(COUNTER_SHOP);
  await scanByKeyboard(page, SUGAR.barcode);
  await searchBox(page).blur();
  await scanByKeyboard(page, SUGAR.barcode);
  await expect(page.getByTestId('line-quantity')).toHaveText('2');
  await button(page, 'Clear').focus();
  await scanByKeyboard(page, `0${SOAP.barcode}`);
  await expectTotal(page, '₹131.00');
  await expect(searchBox(page)).toHaveValue('');

  await button(page, 'Discount').click();
  await field(page, 'Discount amount').fill('9');
  await scanByKeyboard(page, SUGAR.barcode);
  await expect(field(page, 'Discount amount')).toHaveValue('9');
  await button(page, 'Save').click();
  await expectTotal(page, '₹170.00');

  await button(page, 'Pay').click();
  await expect(field(page, 'Cash received')).toBeFocused();
  await scanByKeyboard(page, SOAP.barcode);
  await expectTotal(page, '₹205.00');
  await payCash(page);
  await scanByKeyboard(page, SUGAR.barcode);
  await expectTotal(page, '₹48.00');
  await expect(searchBox(page)).toHaveValue('');
});

test('an unknown code becomes a product in the cart, and a shared code asks which', async ({
  page,
  openShop,
}) => {
  await openShop({ ...COUNTER_SHOP, products: [SUGAR, { ...TEA, barcode: SUGAR.barcode }] });
  await scanByKeyboard(page, '8901234567890');
  await expect(page.getByRole('heading', { name: 'Add new product' })).toBeVisible();
  await expect(field(page, 'Barcode')).toHaveValue('8901234567890');
  await field(page, 'Name').fill('Rusk');
  await field(page, 'Price').fill('40');
  await choice(page, '5%').click();
  await expectAccessible(page);
  await button(page, 'Save and add to bill').click();
  await scanByKeyboard(page, '8901234567890');
  await expectTotal(page, '₹80.00');

  await scanByKeyboard(page, SUGAR.barcode);
  await page.getByRole('dialog', { name: 'Which product is this?' }).getByText('Leaf Tea 250g').click();
  await expectTotal(page, '₹180.00');
});

test('a product that is being added by name takes a new barcode from the scanner', async ({
  page,
  openShop,
}) => {
  await openShop({ products: [SUGAR] });
  await searchBox(page).fill('Zyxo');
  await button(page, 'Add product').click();
  await field(page, 'Price').fill('12');
  for (const code of [SUGAR.barcode, '8909999999990']) await scanByKeyboard(page, code);
  await expect(field(page, 'Barcode')).toHaveValue('8909999999990');
  await button(page, 'Save and add to bill').click();
  await expectTotal(page, '₹60.00');
});

test('scanners may end with Tab or CR LF, on a Hindi layout too, and a code that could be cash is asked about', async ({
  page,
  openShop,
}) => {
  await openShop({ products: BLIND_PRODUCTS });
  const layout = { Z: 'ऎ', X: 'ँ', K: 'ख', B: '\u0934', 0: '०', 1: '१' };
  for (const ending of ['\t', '\n\n']) {
    for (const code of ['ZXKB', '101']) await scanByKeyboard(page, code, { ending, layout });
  }
  await expectTotal(page, '₹194.00');
  await expect(searchBox(page)).toBeFocused();

  await button(page, 'Pay').click();
  await scanByKeyboard(page, '89012344', { gapMs: 60 });
  await expectTotal(page, '₹224.00');
  await button(page, 'Clear').click();
  await scanByKeyboard(page, '101');
  await button(page, 'Pay').click();
  await scanByKeyboard(page, '101');
  await expectAccessible(page);
  await button(page, 'Add the item').click();
  await button(page, 'Pay').click();
  await scanByKeyboard(page, '2000', { gapMs: 45 });
  await expect(page.getByTestId('bill-outcome')).toHaveText('Give back ₹1,986.00');
});
