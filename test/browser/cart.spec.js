import { createProducts } from '../../src/services/products/products.js';
import { generateCatalogue } from '../support/generatedCatalogue.js';
import {
  addBySearch,
  button,
  cartLines,
  choice,
  confirmPayment,
  expectTotal,
  field,
  payCash,
  scanByKeyboard,
  searchBox,
  typeKeys,
} from './support/counter.js';
import { COUNTER_SHOP, SUGAR } from './support/counterShop.js';
import { expect, expectAccessible, LAPTOP, SMALL_PHONE, test } from './support/fixtures.js';

test('a three-item cash bill takes six taps', async ({ page, openShop }) => {
  await openShop(COUNTER_SHOP);
  await expectAccessible(page);
  await searchBox(page).click();
  for (const letters of ['sug', 'nee', 'lea']) {
    await typeKeys(page, letters);
    await page.getByTestId('suggestion').first().click();
    await expect(searchBox(page)).toBeFocused();
    await expect(searchBox(page)).toHaveValue('');
  }
  await expectAccessible(page);
  await payCash(page);
  await expect(page.getByTestId('bill-outcome')).toHaveText('₹183.00 received');
  await expectAccessible(page);
});

test('cards add with one tap and show their count, and selling past zero only warns', async ({
  page,
  openShop,
}) => {
  await openShop(COUNTER_SHOP);
  const soap = page.getByRole('button', { name: /^Neem Soap, / });
  await soap.click();
  await soap.click();
  await expect(soap).toHaveAccessibleName('Neem Soap, ₹35, 2 in the cart');
  await button(page, 'Cart (1)').click();
  await expect(cartLines(page)).toContainText('Only 1 pcs in stock');
  await payCash(page);
});

test('loose goods sell by quick weight, typed weight and value', async ({ page, openShop }) => {
  await openShop(COUNTER_SHOP);
  await addBySearch(page, 'jeera');
  await choice(page, '250 g').click();
  await expectTotal(page, '₹100.00');

  await button(page, 'Change Jeera').click();
  await field(page, 'Quantity').fill('0.1255');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Use at most 3 digits after the point');
  await expectAccessible(page);
  await field(page, 'Quantity').fill('0.125');
  await button(page, 'Save').click();
  await expectTotal(page, '₹50.00');

  await choice(page, 'By ₹').click();
  await field(page, 'Value in rupees').fill('20');
  await page.keyboard.press('Enter');
  await expectTotal(page, '₹20.00');
  await expect(page.getByTestId('line-quantity')).toHaveText('0.05');
});

test('a price above the MRP is refused, with one tap to raise the MRP', async ({ page, openShop }) => {
  await openShop(COUNTER_SHOP);
  await addBySearch(page, 'sugar');
  await button(page, 'Change Sugar 1kg').click();
  await field(page, 'Price for this bill').fill('52');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('The price is above the MRP of ₹50');
  await button(page, 'Make the MRP ₹52').click();
  await expectTotal(page, '₹52.00');
  await payCash(page);
  await button(page, 'New bill').click();
  await addBySearch(page, 'sugar');
  await expectTotal(page, '₹48.00');
});

test('a product with no GST rate asks for one before it is sold, and keeps it', async ({
  page,
  openShop,
}) => {
  await openShop({ ...COUNTER_SHOP, products: [{ ...SUGAR, gstRateBp: null }] });
  await addBySearch(page, 'sugar');
  await button(page, 'Pay').click();
  await choice(page, '5%').click();
  await button(page, 'Save').click();
  await payCash(page);
  await button(page, 'New bill').click();
  await addBySearch(page, 'sugar');
  await expect(page.getByTestId('cart-totals')).toContainText('CGST₹1.14');
});

test('a quick item, a discount, and removal with undo keep the totals current', async ({
  page,
  openShop,
}) => {
  await openShop(COUNTER_SHOP);
  await button(page, 'Quick item').click();
  await field(page, 'Price').fill('118');
  await button(page, 'Add').click();
  await expect(page.getByRole('alert')).toHaveText('Choose the GST rate');
  await choice(page, '18%').click();
  await button(page, 'Add').click();

  await button(page, 'Discount').click();
  await field(page, 'Discount amount').fill('119');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('The discount can be at most ₹118.00');
  await choice(page, 'Percent').click();
  await field(page, 'Discount amount').fill('50');
  await button(page, 'Save').click();
  await expect(page.getByTestId('cart-totals')).toHaveText(
    'Subtotal₹118.00Discount 50%-₹59.00CGST₹4.50SGST₹4.50Taxable value₹50.00Round-off₹0.00',
  );

  await button(page, 'Remove Item').click();
  await button(page, 'Undo').click();
  await expectTotal(page, '₹59.00');
});

test('held bills and the open cart survive a killed browser', async ({ page, device, openShop }) => {
  await openShop(COUNTER_SHOP);
  await addBySearch(page, 'sugar');
  await button(page, 'Hold').click();
  await addBySearch(page, 'soap');
  await expectTotal(page, '₹35.00');
  // The Bills list is read after the cart's write, in the same queue.
  await page.getByRole('tab', { name: 'Bills' }).click();
  await expect(page.getByText('No bills in this period.')).toBeVisible();
  await device.kill();

  const reopened = await device.reopen();
  await expectTotal(reopened, '₹35.00');
  await button(reopened, 'Held (1)').click();
  await expectAccessible(reopened);
  await reopened
    .getByRole('dialog')
    .getByRole('button', { name: /Sugar 1kg/ })
    .click();
  await expectTotal(reopened, '₹48.00');
  await expect(button(reopened, 'Held (1)')).toBeVisible();
});

test('a 200-line bill draws only the lines in view, and saves whole', async ({ page, openShop }) => {
  const products = generateCatalogue(200);
  await openShop({ products });
  // A filled box does not wait its turn as keys do, so the codes must be in memory first.
  await scanByKeyboard(page, products[0].barcode);
  await expect(cartLines(page)).toHaveCount(1);
  for (const { barcode } of products.slice(1)) {
    await searchBox(page).fill(barcode);
    await page.keyboard.press('Enter');
  }
  await expect(page.getByText('200 items')).toBeVisible();
  expect(await cartLines(page).count()).toBeLessThan(60);
  await payCash(page);
  await expect(page.getByText(products.at(-1).name).filter({ visible: true })).toHaveCount(1);
});

test.describe('on a PC', () => {
  test.use({ viewport: LAPTOP });

  test('the cart shows eight lines, which stay in view beside Payment', async ({ page, openShop }) => {
    const products = [...'ABCDEFGH'].map((code) => ({
      ...SUGAR,
      name: `Sugar ${code}`,
      barcode: `${code}-101`,
    }));
    await openShop({ ...COUNTER_SHOP, products });
    await scanByKeyboard(page, products.map(({ barcode }) => barcode).join('\n'));
    await expect(cartLines(page).nth(7)).toBeInViewport({ ratio: 1 });
    await button(page, 'Pay').click();
    await expect(button(page, 'Confirm')).toBeInViewport({ ratio: 1 });
    await button(page, 'One more Sugar A').click();
    await expect(page.getByTestId('payment-total')).toHaveText('₹432.00');
    await expectAccessible(page);
  });

  test('a whole sale needs no mouse, and a letter on Bill Done starts the next', async ({
    page,
    openShop,
  }) => {
    await openShop(COUNTER_SHOP);
    await expect(searchBox(page)).toBeFocused();
    await typeKeys(page, 'sugar\ntea\n++-');
    await expectTotal(page, '₹248.00');
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Delete');
    await expectTotal(page, '₹200.00');
    await page.keyboard.press('Control+z');
    await page.keyboard.press('F4');
    await typeKeys(page, '8\n');
    await expectTotal(page, '₹240.00');
    await expectAccessible(page);

    await page.keyboard.press('Enter');
    await expect(field(page, 'Cash received')).toBeFocused();
    await page.keyboard.press('F4');
    await typeKeys(page, '140');
    await page.keyboard.press('Enter');
    await expect(field(page, 'Name or phone')).toBeFocused();
    await typeKeys(page, 'ram');
    await expect(page.getByText('Ramesh')).toBeVisible();
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');
    await expect(page.getByText('After this bill: ₹100 due')).toBeVisible();
    await page.keyboard.press('Enter');
    await expect(page.getByTestId('bill-outcome')).toHaveText('₹100.00 on credit');

    await typeKeys(page, 'neem\n');
    await expectTotal(page, '₹35.00');
    await page.keyboard.press('Enter');
    await confirmPayment(page);
  });
});

test('loose goods tapped in the grid are weighed there, and a sale by value shows its true quantity', async ({
  page,
  openShop,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await openShop(COUNTER_SHOP);
  const card = page.getByTestId('product-card').filter({ hasText: 'Jeera' });
  await card.click();
  await choice(page, '250 g').click();
  await expectTotal(page, '₹100.00');
  await button(page, 'Jeera 0.25 kg').click();
  await field(page, 'Quantity').fill('2.5');
  await button(page, 'Save').click();
  await expectTotal(page, '₹1,000.00');
  await expect(choice(page, 'By ₹')).toBeInViewport({ ratio: 1 });
  await choice(page, 'By ₹').click();
  await field(page, 'Value in rupees').fill('20');
  await button(page, 'Save').click();
  await expect(card).toHaveAccessibleName(/0.05 in the cart/);

  await choice(page, 'By ₹').click();
  await choice(page, 'Quantity').click();
  await expect(field(page, 'Quantity')).toHaveValue('');
});

test('a pack, an old MRP, a line discount and a note reach the slip', async ({ page, openShop }) => {
  async function fill(shop, { products: [sugar] }) {
    const products = shop.use(createProducts);
    const packs = [{ name: 'Strip', factorMilli: 16_000, ownPricePaise: 3000 }];
    await products.add({ name: 'Shampoo', salePricePaise: 200, packs });
    await products.update(sugar.id, {
      salePricePaise: 5400,
      mrpPaise: 5500,
      oldPrice: { salePricePaise: 4800, mrpPaise: 5000 },
    });
  }
  await openShop({ products: [SUGAR], fill });
  await addBySearch(page, 'shampoo');
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Strip \(16 pcs\)/ }).click();
  await addBySearch(page, 'sugar');
  await page.getByRole('button', { name: /^Old MRP ₹50/ }).click();
  await button(page, 'Change Sugar 1kg').click();
  await field(page, 'Item discount').fill('25');
  await choice(page, 'Percent').click();
  await button(page, 'Save').click();
  await expect(cartLines(page)).toHaveText([/Old MRP ₹50 · 25% off₹36\.00/, /₹30\/Strip/]);
  await button(page, 'Note').click();
  await field(page, 'Note').fill('Flat 4, Shanti Nagar');
  await button(page, 'Save').click();
  await payCash(page);
  for (const text of [/Strip.*12\.00.*66\.00/, 'Flat 4, Shanti Nagar']) {
    await expect(page.getByLabel('Bill preview')).toContainText(text);
  }
});

test('a 40% product with no HSN is asked about once, and tobacco is taxed on its MRP', async ({
  page,
  openShop,
}) => {
  await openShop({
    ...COUNTER_SHOP,
    products: [{ name: 'Cigarette', salePricePaise: 9500, gstRateBp: 4000 }],
  });
  await addBySearch(page, 'cig');
  await button(page, 'Pay').click();
  await choice(page, 'Yes').click();
  await field(page, 'MRP printed on the pack').fill('100');
  await field(page, 'Item discount').fill('70');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/less than the tax on its MRP/);
  await field(page, 'Item discount').fill('');
  await button(page, 'Save').click();
  await payCash(page);
  await button(page, 'New bill').click();
  await addBySearch(page, 'cig');
  await expect(page.getByTestId('cart-totals')).toContainText('CGST₹14.29SGST₹14.29Taxable value₹66.42');
  await payCash(page);
});
