import { join } from 'node:path';
import fc from 'fast-check';
import { BLIND_PRODUCTS, blindSale, SAVED_BILLS } from '../support/blindSales.js';
import { openNodeDatabase } from '../support/nodeDatabase.js';
import {
  addBySearch,
  blindKeyboard,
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
import { copyDatabaseOut } from './support/deviceDatabaseFile.js';
import { emulatePrinter } from './support/emulatedPrinter.js';
import { expect, LAPTOP, test } from './support/fixtures.js';

test.use({ viewport: LAPTOP, launchOptions: { args: ['--enable-features=WebBluetooth'] } });

// BLIND_SALES=200 is the full run, which takes minutes.
const SALES = Number(process.env.BLIND_SALES ?? 20);

test(`${SALES} blind sales with the CPU slowed six times give exactly the bills that were meant`, async ({
  page,
  openShop,
  folder,
}) => {
  test.setTimeout(60_000 + SALES * 10_000);
  await openShop({
    shop: COUNTER_SHOP.shop,
    products: BLIND_PRODUCTS.map((each) => ({ ...each, gstRateBp: 500 })),
  });
  const sales = fc.sample(blindSale, { seed: 15, numRuns: SALES });
  const press = await blindKeyboard(page);
  await (await page.context().newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 6 });
  for (let at = 0; at < SALES; at += 5) await press(sales.slice(at, at + 5));
  const lastNumber = `A1-${String(SALES).padStart(6, '0')}`;
  await expect(page.getByLabel('Bill preview')).toContainText(lastNumber, { timeout: SALES * 10_000 });

  await page.goto('/health');
  await copyDatabaseOut(page, join(folder, 'after.db'));
  const database = openNodeDatabase(join(folder, 'after.db'));
  expect(await database.all(SAVED_BILLS, [])).toEqual(sales.map(({ bill }) => bill));
  await database.close();
});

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

test('a scan during a slow save starts the next bill', async ({ page, openShop }) => {
  await openShop(COUNTER_SHOP);
  await addBySearch(page, 'sugar');
  await button(page, 'Pay').click();
  await choice(page, 'Credit').click();
  await page.getByText('Ramesh').click();
  const release = await holdDatabase(page);
  await button(page, 'Confirm').click();
  await scanByKeyboard(page, SOAP.barcode);
  await release();
  await expect(button(page, "Today's sales ₹48")).toBeVisible();
  await expectTotal(page, '₹35.00');
  await expect(cartLines(page)).toHaveCount(1);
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

test('a name typed during the save is added by a later Enter, but one left before Pay is not', async ({
  page,
  openShop,
}) => {
  await openShop(COUNTER_SHOP);
  await addBySearch(page, 'sugar');
  await searchBox(page).fill('jeera ');
  const release = await payAndHoldDatabase(page);
  await typeKeys(page, '\ntea');
  await release();
  await expect(searchBox(page)).toHaveValue('tea');
  await page.keyboard.press('Enter');
  await expectTotal(page, '₹100.00');
});

test('keys typed during a slow save go through the dialogs that they open', async ({ page, openShop }) => {
  await openShop(COUNTER_SHOP);
  await addBySearch(page, 'sugar');
  const release = await payAndHoldDatabase(page);
  const press = await blindKeyboard(page);
  await press(
    '\njeera\n{F2}750g\n{F4}11{Backspace}0%\n{F6}Flat 4\n{F8}{F9}\n\n{F4}100\t70\nRajesh\n\n\n',
    60,
  );
  await release();
  await expect(page.getByTestId('bill-outcome')).toHaveText('₹100.00 on credit');
  for (const text of ['Rajesh', 'Flat 4', '270.00'])
    await expect(page.getByLabel('Bill preview')).toContainText(text);
});

test('an amount begun during a slow save is finished after it', async ({ page, openShop }) => {
  await openShop(COUNTER_SHOP);
  await addBySearch(page, 'sugar');
  const release = await payAndHoldDatabase(page);
  await typeKeys(page, '\ntea\n\n5');
  await release();
  await expect(field(page, 'Cash received')).toHaveValue('5');
  await typeKeys(page, '00\n');
  await expect(page.getByTestId('bill-outcome')).toHaveText('Give back ₹400.00');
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
    await expect(page.getByTestId('suggestion').nth(1)).toBeVisible();
    for (const key of keys) await page.keyboard.press(key);
    await expect(page.getByTestId('suggestion').first()).toBeHidden();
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
