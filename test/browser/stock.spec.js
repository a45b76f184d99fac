import { DAY_MS } from '../../src/core/calendar/businessDay.js';
import { addBySearch, button, choice, field, payCash, scanByKeyboard, typeKeys } from './support/counter.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { openProducts, pickProduct, productRow } from './support/stockScreens.js';

const RICE = { name: 'Rice', unit: 'kg', salePricePaise: 6000, costPaise: 5000, stockMilli: 10_000 };
const SOAP = { name: 'Soap', barcode: '8901234567890', salePricePaise: 3600, stockMilli: 4000 };
const SALT = { name: 'Salt', barcode: '8901234567906', salePricePaise: 2600, stockMilli: 9000 };

test('an adjustment shows its result first, and then in the history', async ({ page, openShop }) => {
  await openShop({ products: [RICE] });
  await openProducts(page);
  await productRow(page, 'Rice').click();
  await button(page, 'Adjust stock').click();
  await choice(page, 'Take out').click();
  await field(page, 'Quantity').fill('2kg');
  await button(page, 'Save').click();
  await expect(page.getByText('Type a quantity in digits')).toBeVisible();
  await field(page, 'Quantity').fill('10.25');
  await field(page, 'Note').fill('Got wet');
  await expect(page.getByTestId('stock-after')).toHaveText('-0.25 kg');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(page.getByTestId('stock-history')).toContainText(
    /Damage.*Got wet−10.25Left -0.25 kg.*Left 10 kg/,
  );
  await expectAccessible(page);
  await button(page, 'Back').click();
  await choice(page, 'Negative 1').click();
  await expect(productRow(page, 'Rice')).toContainText('-0.25 kg');
});

test('the low-stock list becomes an order, which is sent and then received', async ({ page, openShop }) => {
  await openShop({
    products: [{ ...SOAP, lowStockMilli: 5000 }],
    async fill(shop) {
      shop.clock.advance(-10 * DAY_MS);
      const product = await shop.addProduct({ ...RICE, stockMilli: 24_000, lowStockMilli: 5000 });
      for (let day = 0; day < 10; day++) {
        await shop.sell([{ product, qtyMilli: 2000 }]);
        shop.clock.advance(DAY_MS);
      }
    },
  });
  await openProducts(page);
  await button(page, 'To order').click();
  await expect(page.getByTestId('low-stock-list')).toContainText(
    /Rice2 days left.*Order 29 kg.*Soap.*Too little history/,
  );
  await expectAccessible(page);
  await button(page, 'Make an order of 2 items').click();

  await field(page, 'Quantity of Soap').fill('24');
  await button(page, /Add the supplier/).click();
  await field(page, 'Name').fill('Gupta & Sons');
  await field(page, 'Phone').fill('98765 43210');
  await button(page, 'Save').click();
  await expect(button(page, /^Gupta & Sons/)).toBeVisible();
  await expectAccessible(page);
  await page.evaluate(() => void (window.open = (url) => void (window.openedUrl = url)));
  await button(page, 'WhatsApp').click();
  const link = new URL(await (await page.waitForFunction(() => window.openedUrl)).jsonValue());
  expect(link.pathname).toBe('/919876543210');
  expect(link.searchParams.get('text')).toMatch(/Gupta & Sons[^]*Rice.*29 kg\n.*Soap.*24 pcs/);
  await expect(page.getByText('Not sent')).toHaveCount(0);

  await page.goto('/low-stock');
  await expect(page.getByText('29 kg on order')).toBeVisible();
  await choice(page, 'Orders 1').click();
  await button(page, /^Gupta & Sons/).click();
  await button(page, 'Receive as a delivery').click();
  await productRow(page, 'Rice').click();
  await field(page, 'Quantity received').fill('25');
  await field(page, 'Cost price').fill('52');
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(page.getByText('₹1,300.00')).toBeVisible();
  await scanByKeyboard(page, SOAP.barcode);
  await expect(field(page, 'Quantity received')).toHaveValue('24');
  await field(page, 'Quantity received').fill('25');
  await button(page, 'Done').click();
  await expect(productRow(page, 'Soap')).toContainText('Stock 4 → 29 pcs');
  await expectAccessible(page);
  await button(page, 'Save delivery').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Gupta & Sons/)).toContainText('Part came');

  await page.goto('/stock-value');
  await expect(page.getByTestId('stock-value')).toHaveText('₹1,500.00');
  await expectAccessible(page);
});

test('an unfinished count survives the browser being killed, and is reviewed before it applies', async ({
  page,
  device,
  openShop,
}) => {
  await openShop({ products: [RICE, SOAP] });
  await openProducts(page);
  await button(page, 'Count').click();
  await pickProduct(page, 'Rice');
  await field(page, 'On the shelf now').fill('8.5');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Review 1 item')).toBeVisible();
  await scanByKeyboard(page, SOAP.barcode);
  await field(page, 'On the shelf now').fill('4');
  await button(page, 'Done').click();
  await expect(button(page, 'Review 2 items')).toBeVisible();
  await expectAccessible(page);

  await device.kill();
  const reopened = await device.reopen();
  await openProducts(reopened);
  await expect(productRow(reopened, 'Rice')).toContainText('10 kg');
  await button(reopened, 'Count (2)').click();
  await button(reopened, 'Review 2 items').click();
  await expect(reopened.getByTestId('count-difference')).toHaveText('-₹75.00');
  await expectAccessible(reopened);
  await button(reopened, 'Apply the count').click();
  await expect(productRow(reopened, 'Rice')).toContainText('8.5 kg');
});

test('goods in an unpaid cart are not a shortage on the shelf', async ({ page, openShop }) => {
  await openShop({ products: [{ ...SOAP, stockMilli: 10_000 }] });
  await addBySearch(page, 'Soap');
  await addBySearch(page, 'Soap');
  await openProducts(page);
  await button(page, 'Count').click();
  await pickProduct(page, 'Soap');
  await expect(page.getByText('2 pcs in a bill that is not paid yet')).toBeVisible();
  await field(page, 'On the shelf now').fill('8');
  await button(page, 'Done').click();
  await expect(productRow(page, 'Soap')).toContainText('Matches');
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Billing' }).click();
  await payCash(page);
  await page.goto('/count-review');
  await button(page, 'Apply the count').click();
  await expect(productRow(page, 'Soap')).toContainText('8 pcs');
});

test('only the ticked products are ordered, and the order prints', async ({ page, openShop }) => {
  await openShop({ products: [RICE, SOAP].map((product) => ({ ...product, lowStockMilli: 20_000 })) });
  await page.goto('/low-stock');
  await page.getByRole('checkbox', { name: 'Select Soap' }).click();
  await button(page, 'Make an order of 1 item').click();
  await field(page, 'Quantity of Soap').fill('12');
  await button(page, 'Print').click();
  await page.getByRole('button', { name: /System print dialog/ }).click();
  const paper = page.frameLocator('#print-frame').locator('body');
  await expect(paper).toContainText(/Order.*1\. Soap\s*12 pcs/s);
  await expect(paper).not.toContainText('Rice');
});

test('in a count, the next scan saves what was typed, and is refused aloud if nothing was', async ({
  page,
  openShop,
}) => {
  await openShop({ products: [SOAP, SALT] });
  await openProducts(page);
  await button(page, 'Count').click();
  await scanByKeyboard(page, SOAP.barcode);
  await page.getByRole('heading', { name: 'Soap' }).waitFor();
  await scanByKeyboard(page, SALT.barcode);
  await expect(page.getByText(`${SALT.barcode} was not added`)).toBeVisible();

  await typeKeys(page, '3');
  await scanByKeyboard(page, SALT.barcode);
  await page.getByRole('heading', { name: 'Salt' }).waitFor();
  await typeKeys(page, '7\n');
  await expect(productRow(page, 'Soap')).toContainText('Expected 4, found 3 pcs');
  await expect(productRow(page, 'Salt')).toContainText('Expected 9, found 7 pcs');
});

test('a scan in an order goes to its line, and in the delivery saves the line before', async ({
  page,
  openShop,
}) => {
  await openShop({ products: [SOAP, SALT].map((product) => ({ ...product, lowStockMilli: 10_000 })) });
  await page.goto('/low-stock');
  await button(page, 'Make an order of 2 items').click();
  await field(page, 'Quantity of Soap').fill('12');
  await scanByKeyboard(page, SALT.barcode);
  await expect(field(page, 'Quantity of Salt')).toBeFocused();
  await typeKeys(page, '6');
  await button(page, 'Receive as a delivery').click();

  await button(page, 'Save delivery').waitFor();
  await scanByKeyboard(page, SOAP.barcode);
  await field(page, 'Quantity received').fill('10');
  await scanByKeyboard(page, SALT.barcode);
  await expect(field(page, 'Quantity received')).toHaveValue('6');
  await button(page, 'Done').click();
  await expect(productRow(page, 'Soap')).toContainText('Stock 4 → 14 pcs');
});

test('a product added for an unknown code is offered on the way back to the delivery', async ({
  page,
  openShop,
}) => {
  await openShop({ products: [SOAP] });
  await page.goto('/delivery');
  await field(page, 'Search or scan a product').waitFor();
  await scanByKeyboard(page, SALT.barcode);
  await button(page, 'Add').click();
  await field(page, 'Product name').fill('Salt');
  await field(page, 'Sale price').fill('26');
  await button(page, 'Save').click();
  await productRow(page, 'Salt').click();
  await expect(field(page, 'Quantity received')).toBeVisible();
});

test('a stray scan is not saved as an adjustment', async ({ page, openShop }) => {
  const { products } = await openShop({ products: [SOAP] });
  await page.goto(`/stock-adjust?productId=${products[0].id}`);
  await expect(field(page, 'Quantity')).toBeFocused();
  await scanByKeyboard(page, '00010452');
  await expect(page.getByText('Nothing is scanned here')).toBeVisible();
  await expect(page.getByTestId('stock-after')).toHaveText('4 pcs');
});
