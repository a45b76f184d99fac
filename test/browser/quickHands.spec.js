import {
  addBySearch,
  button,
  cartLines,
  choice,
  expectTotal,
  field,
  scanByKeyboard,
  searchBox,
  typeKeys,
} from './support/counter.js';
import { COUNTER_SHOP, SOAP, SUGAR } from './support/counterShop.js';
import { emulatePrinter } from './support/emulatedPrinter.js';
import { expect, LAPTOP, test } from './support/fixtures.js';

test.use({ viewport: LAPTOP, launchOptions: { args: ['--enable-features=WebBluetooth'] } });

// Keeps requests from the database's thread, and gives the way to let them through.
async function holdDatabase(page) {
  const release = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    const held = [];
    Worker.prototype.postMessage = function hold(...message) {
      held.push(() => postMessage.apply(this, message));
    };
    return () => {
      Worker.prototype.postMessage = postMessage;
      held.forEach((send) => send());
    };
  });
  return () => release.evaluate((letThrough) => letThrough());
}

test('a scan during a slow save starts the next bill, and Escape still ends on Bill Done', async ({
  page,
  openShop,
}) => {
  await openShop(COUNTER_SHOP);
  await addBySearch(page, 'sugar');
  await button(page, 'Pay').click();
  await choice(page, 'Credit').click();
  await page.getByText('Ramesh').click();
  let release = await holdDatabase(page);
  await button(page, 'Confirm').click();
  await scanByKeyboard(page, SOAP.barcode);
  await release();
  await expect(button(page, "Today's sales ₹48")).toBeVisible();
  await expectTotal(page, '₹35.00');
  await expect(cartLines(page)).toHaveCount(1);

  await button(page, 'Pay').click();
  await button(page, 'Confirm').waitFor();
  release = await holdDatabase(page);
  await button(page, 'Confirm').press('Enter');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Confirm')).toHaveCount(0);
  await release();
  await expect(page.getByTestId('bill-outcome')).toHaveText('₹35.00 received');
  await button(page, 'Back').click();
  await expect(button(page, "Today's sales ₹83")).toBeVisible();
});

async function payAndHoldDatabase(page) {
  await button(page, 'Pay').click();
  await expect(field(page, 'Cash received')).toBeFocused();
  return holdDatabase(page);
}

test('names, Enters and keys typed during a slow save all go to the next bill', async ({
  page,
  openShop,
}) => {
  await openShop(COUNTER_SHOP);
  await addBySearch(page, 'sugar');
  const release = await payAndHoldDatabase(page);
  await typeKeys(page, '50\nneex');
  await page.keyboard.press('Backspace');
  await typeKeys(page, 'm\n');
  await expect(searchBox(page)).toBeFocused();
  await typeKeys(page, '+tea\n');
  await release();
  await expect(page.getByText('Give back ₹2.00')).toBeVisible();
  await expectTotal(page, '₹170.00');
});

test('Pay pressed during a slow save opens for the next bill', async ({ page, openShop }) => {
  await openShop(COUNTER_SHOP);
  await addBySearch(page, 'sugar');
  const release = await payAndHoldDatabase(page);
  await page.keyboard.press('Enter');
  await scanByKeyboard(page, SOAP.barcode);
  await page.keyboard.press('Enter');
  await release();
  await expect(page.getByTestId('payment-total')).toHaveText('₹35.00');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('bill-outcome')).toHaveText('₹35.00 received');
});

test('a name typed during the save is added by an Enter on Bill Done, but one left before Pay is not', async ({
  page,
  openShop,
}) => {
  await openShop(COUNTER_SHOP);
  await addBySearch(page, 'sugar');
  await searchBox(page).fill('jeera ');
  const release = await payAndHoldDatabase(page);
  await typeKeys(page, '\ntea');
  await release();
  await page.getByTestId('bill-outcome').waitFor();
  await page.keyboard.press('Enter');
  await expectTotal(page, '₹100.00');
});

test('Caps Lock does not stop Ctrl+Z', async ({ page, openShop }) => {
  await openShop(COUNTER_SHOP);
  await addBySearch(page, 'sugar');
  await page.keyboard.press('Delete');
  await expect(cartLines(page)).toHaveCount(0);
  await page.keyboard.press('Control+Z');
  await expectTotal(page, '₹48.00');
});

test('a bill still prints by itself when a scan has already begun the next', async ({ page, openShop }) => {
  await openShop(COUNTER_SHOP);
  const printer = await emulatePrinter(page);
  await page.goto('/printer');
  await page.getByRole('switch', { name: 'Print automatically' }).click();
  for (const name of ['Choose printer', /nearby/i, 'Done', 'Back']) await button(page, name).click();

  await addBySearch(page, 'sugar');
  await button(page, 'Pay').click();
  await button(page, 'Confirm').waitFor();
  const release = await holdDatabase(page);
  await button(page, 'Confirm').click();
  await scanByKeyboard(page, SOAP.barcode);
  await release();
  await expect.poll(() => printer.paper.textLines().join('\n'), { timeout: 60_000 }).toContain('Sugar 1kg');
  await expectTotal(page, '₹35.00');
});

test('the same letters typed again start from the first suggestion', async ({ page, openShop }) => {
  await openShop({ products: [SUGAR, { name: 'Sugar cubes box', salePricePaise: 4800 }] });
  for (const keys of [['ArrowDown', 'Enter'], ['Enter']]) {
    await searchBox(page).fill('sug');
    await expect(page.getByTestId('suggestion')).toHaveCount(2);
    for (const key of keys) await page.keyboard.press(key);
    await expect(page.getByTestId('suggestion')).toHaveCount(0);
  }
  await expect(cartLines(page)).toHaveCount(2);
});

test("the arrows choose a quick item's GST rate, and one Tab leaves the rates", async ({
  page,
  openShop,
}) => {
  await openShop(COUNTER_SHOP);
  await page.keyboard.press('F7');
  await field(page, 'Price').fill('118');
  for (const key of ['Tab', 'ArrowRight', 'ArrowRight', 'ArrowLeft']) await page.keyboard.press(key);
  const second = page.getByRole('dialog').getByRole('radio').nth(1);
  await expect(second).toBeChecked();
  await expect(second).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(field(page, 'Name')).toBeFocused();
  await page.keyboard.press('Enter');
  await expectTotal(page, '₹118.00');
});
