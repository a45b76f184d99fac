import {
  addBySearch,
  button,
  cartLines,
  choice,
  expectTotal,
  field,
  scanByKeyboard,
  searchBox,
} from './support/counter.js';
import { COUNTER_SHOP, SOAP } from './support/counterShop.js';
import { expect, SMALL_PHONE, test } from './support/fixtures.js';

test.use({ viewport: SMALL_PHONE });
test.beforeEach(({ openShop }) => openShop(COUNTER_SHOP));

// The second tap waits for `changed`, so it always lands on what the first one brought.
async function doubleTap(page, control, changed) {
  await control.click();
  await changed();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
}

test('the second half of a double tap presses nothing that came under the finger', async ({ page }) => {
  await addBySearch(page, 'tea');
  await searchBox(page).fill('sugar');
  await doubleTap(page, page.getByTestId('suggestion').first(), () => expectTotal(page, '₹148.00'));
  await addBySearch(page, 'soap');
  await doubleTap(page, button(page, 'Remove Neem Soap'), () => expect(cartLines(page)).toHaveCount(2));
  await button(page, 'One more Sugar 1kg').dblclick();
  await expectTotal(page, '₹244.00');

  await button(page, 'Pay').click();
  await choice(page, '₹500').click();
  const outcome = page.getByTestId('bill-outcome');
  await doubleTap(page, button(page, 'Confirm'), () => outcome.waitFor());
  await expect(outcome).toHaveText('Give back ₹256.00');
});

test("an item scanned while its line's dialog is open is still there after Save", async ({ page }) => {
  await addBySearch(page, 'soap');
  await page.getByTestId('line-quantity').click();
  await field(page, 'Price for this bill').fill('30');
  await scanByKeyboard(page, SOAP.barcode);
  await button(page, 'Save').click();
  await expectTotal(page, '₹60.00');
});

test('a discount larger than what is left of the bill must be settled before paying', async ({ page }) => {
  await addBySearch(page, 'soap');
  await addBySearch(page, 'tea');
  await button(page, 'Discount').click();
  await field(page, 'Discount amount').fill('40');
  await button(page, 'Save').click();
  await button(page, 'Remove Leaf Tea 250g').click();
  await button(page, 'Pay').click();
  await expect(page.getByRole('alert')).toContainText('₹35.00');
  await field(page, 'Discount amount').fill('5');
  await button(page, 'Save').click();
  await button(page, 'Pay').click();
  await expect(page.getByTestId('payment-total')).toHaveText('₹30.00');
});

test('a scan waits in sight for the answer to the credit limit question', async ({ page }) => {
  await addBySearch(page, 'tea');
  await addBySearch(page, 'tea');
  await button(page, 'Pay').click();
  await choice(page, 'Credit').click();
  await page.getByRole('button', { name: /Ramesh/ }).click();
  await expect(page.getByText(/over the credit limit/)).toBeVisible();
  await button(page, 'Confirm').click();
  await expect(button(page, 'Give credit anyway')).toBeVisible();
  await scanByKeyboard(page, SOAP.barcode);
  await expect(page.getByText('1 scanned item will be added once you answer.')).toBeVisible();
  await button(page, 'Cancel').click();
  await expectTotal(page, '₹235.00');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('letters typed while a bill is being saved start the next one', async ({ page }) => {
  await addBySearch(page, 'sugar');
  await button(page, 'Pay').click();
  await expect(field(page, 'Cash received')).toBeFocused();
  await page.keyboard.type('\nne');
  await expect(page.getByTestId('payment-total')).toBeHidden();
  await page.keyboard.type('em');
  await expect(searchBox(page)).toHaveValue('neem');
});
