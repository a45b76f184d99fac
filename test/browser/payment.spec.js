import { createCustomers } from '../../src/services/khata/customers.js';
import { readQrCodes } from '../support/readQr.js';
import { travelTo } from './support/clock.js';
import {
  addBySearch,
  button,
  choice,
  confirmPayment,
  expectTotal,
  field,
  payCash,
  pressBack,
  typeKeys,
} from './support/counter.js';
import { COUNTER_SHOP } from './support/counterShop.js';
import { expect, expectAccessible, SMALL_PHONE, test } from './support/fixtures.js';
import { openShop as openShopOn } from './support/openShop.js';

async function payFor(page, ...searches) {
  for (const text of searches) await addBySearch(page, text);
  await button(page, 'Pay').click();
}

async function openBills(page) {
  await button(page, 'New bill').click();
  await page.getByRole('tab', { name: 'Bills' }).click();
}

test('check 2: a cart of ₹200 on credit with no customer is blocked with "Select a customer"', async ({
  page,
  openShop,
}) => {
  await openShop(COUNTER_SHOP);
  await payFor(page, 'tea', 'tea');
  await choice(page, 'Credit').click();
  await button(page, 'Confirm').click();
  await expect(page.getByRole('alert')).toHaveText(/Select a customer/);
  await expectAccessible(page);
  await pressBack(page);
  await expectTotal(page, '₹200.00');
  await expect(button(page, "Today's sales ₹0")).toBeVisible();
});

test('a bill of 70 paid with 100 gives 30 in change, and a double tap saves it once', async ({
  page,
  openShop,
}) => {
  await openShop(COUNTER_SHOP);
  await payFor(page, 'soap', 'soap');
  for (const [typed, message] of [
    ['12abc', /Type an amount in digits/],
    ['50', /₹20\.00 is short/],
  ]) {
    await field(page, 'Cash received').fill(typed);
    await button(page, 'Confirm').click();
    await expect(page.getByRole('alert')).toHaveText(message);
    await expect(field(page, 'Cash received')).toHaveValue(typed);
  }
  await choice(page, '₹100').click();
  await expect(page.getByTestId('change-due')).toHaveText('₹30.00');
  await expectAccessible(page);
  await button(page, 'Confirm').dblclick();
  await expect(page.getByTestId('bill-outcome')).toHaveText('Give back ₹30.00');
  await openBills(page);
  await expect(page.getByTestId('bill-row')).toHaveText([/₹70\.00Cash/]);
});

test("a split's QR holds only the UPI share, and the bill is found by its reference", async ({
  page,
  context,
  openShop,
}) => {
  await openShop(COUNTER_SHOP);
  await payFor(page, 'sugar');
  await choice(page, 'UPI').click();
  const qr = page.getByRole('img', { name: /UPI QR/ });
  expect(await readQrCodes(await qr.screenshot())).toEqual([
    'upi://pay?pa=ganesh@example&pn=Ganesh%20Kirana&am=48.00&cu=INR',
  ]);
  await choice(page, 'Split').click();
  await field(page, 'Cash received').fill('20');
  await button(page, 'Rest by UPI').click();
  expect(await readQrCodes(await qr.screenshot())).toEqual([expect.stringContaining('&am=28.00&')]);
  await field(page, 'UPI reference (optional)').fill('AXI4471');
  await expectAccessible(page);
  await confirmPayment(page);
  await context.setOffline(true);

  await openBills(page);
  await choice(page, 'Credit').click();
  await expect(page.getByText('No bill matches.')).toBeVisible();
  await choice(page, 'UPI').click();
  await field(page, 'Number, name, item, UPI').fill('axi44');
  await expect(page.getByTestId('bill-row')).toHaveText([/AXI4471₹48\.00Split/]);
  await expectAccessible(page);
});

test('going over a credit limit warns, and the owner can override', async ({ page, openShop }) => {
  await openShop(COUNTER_SHOP);
  await payFor(page, 'tea', 'tea');
  await choice(page, 'Credit').click();
  await field(page, 'Name or phone').fill('00002');
  await page.getByRole('button', { name: /Ramesh/ }).click();
  await expect(page.getByText('This takes Ramesh ₹50.00 over the credit limit of ₹150.00.')).toBeVisible();
  await button(page, 'Confirm').click();
  await button(page, 'Cancel').click();
  await button(page, 'Confirm').click();
  await button(page, 'Give credit anyway').click();
  await expect(page.getByTestId('bill-outcome')).toHaveText('₹200.00 on credit');
});

test('a customer chosen in an abandoned payment shows on the cart, and can be taken off', async ({
  page,
  openShop,
}) => {
  await openShop(COUNTER_SHOP);
  await payFor(page, 'tea');
  await choice(page, 'Credit').click();
  await page.getByRole('button', { name: /Ramesh/ }).click();
  await button(page, 'Close').click();
  const name = page.getByRole('group', { name: 'Cart' }).getByText('Ramesh');
  await expect(name).toBeVisible();
  await button(page, 'Remove the customer').click();
  await expect(name).toBeHidden();
});

test("a phone's Back gesture closes a dialog, and Escape closes only the top one", async ({
  page,
  openShop,
}) => {
  // A desktop browser has no such gesture, so the test makes the request that it would.
  await page.addInitScript(() => {
    window.CloseWatcher = class extends window.CloseWatcher {
      self = (window.newestWatcher = this);
    };
  });
  await openShop(COUNTER_SHOP);
  await button(page, 'Quick item').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.evaluate(() => window.newestWatcher.requestClose());
  await expect(page.getByRole('dialog')).toBeHidden();

  await payFor(page, 'tea', 'tea');
  await choice(page, 'Credit').click();
  await page.getByRole('button', { name: /Ramesh/ }).click();
  await button(page, 'Confirm').click();
  await expect(button(page, 'Give credit anyway')).toBeVisible();
  await page.keyboard.press('Escape', { delay: 100 });
  await expect(button(page, 'Give credit anyway')).toBeHidden();
  await expect(button(page, 'Confirm')).toBeVisible();
});

test('a customer is added on the spot, and cancelling says what to hand back', async ({ page, openShop }) => {
  await openShop(COUNTER_SHOP);
  await payFor(page, 'sugar');
  await choice(page, 'Split').click();
  await field(page, 'Cash received').fill('18');
  await button(page, 'Select a customer').click();
  await field(page, 'Name or phone').fill('Sunita');
  await button(page, 'New customer').click();
  await field(page, 'Phone').fill('98765');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Type a 10-digit phone number');
  await field(page, 'Phone').fill('90000 00003');
  await button(page, 'Save').click();
  await expect(page.getByText('After this bill: ₹30 due')).toBeVisible();
  await confirmPayment(page);

  await openBills(page);
  await page.getByTestId('bill-row').click();
  await button(page, 'Cancel bill').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Hand back ₹18\.00 in cash\.\s₹30\.00 comes off Sunita's khata/,
  );
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel bill' }).click();
  await expect(page.getByText(/This bill is cancelled/)).toBeVisible();
  await expectAccessible(page);
  await page.goto('/');
  await expect(page.getByRole('button', { name: /^Sugar 1kg, / })).toContainText('10 left');
});

test.describe('on a small phone', () => {
  test.use({ viewport: SMALL_PHONE });

  test('Confirm stays in view above a keyboard, and a reload keeps the sheet', async ({ page, openShop }) => {
    await openShop(COUNTER_SHOP);
    await payFor(page, 'sugar');
    await page.reload();
    await expect(page.getByTestId('payment-total')).toBeInViewport({ ratio: 1 });
    await page.setViewportSize({ width: 360, height: 340 });
    await expect(button(page, 'Confirm')).toBeInViewport({ ratio: 1 });
    await confirmPayment(page);
    await expect(page.getByTestId('bill-outcome')).toHaveText('₹48.00 received');
  });

  test("in Hindi the cart's buttons, and a split's QR and reference, are all in view", async ({
    page,
    openShop,
  }) => {
    await openShop({ ...COUNTER_SHOP, settings: { language: 'hi' } });
    await typeKeys(page, 'tea\n');
    await page.keyboard.press('F8');
    await typeKeys(page, 'sugar\nneem\ntea\njeera\n');
    for (const name of ['छूट', 'नोट', 'रोकें', 'रुके बिल (1)', 'खाली करें']) {
      await expect(button(page, name)).toBeInViewport({ ratio: 1 });
    }
    await button(page, 'भुगतान').click();
    await choice(page, 'मिलाकर').click();
    await field(page, 'नकद मिला').fill('100');
    await field(page, 'UPI').fill('200');
    for (const part of [
      page.getByRole('img', { name: /UPI QR/ }),
      page.getByRole('textbox', { name: /रेफ़रेंस/ }),
    ]) {
      await expect(part).toBeInViewport({ ratio: 1 });
    }
  });

  test('bills at 23:59 and 00:01 in India fall on different days, even in California', async ({
    newDevice,
    server,
    folder,
  }) => {
    const device = await newDevice({ timezoneId: 'America/Los_Angeles' });
    const { page } = device;
    await openShopOn({ device, server, folder }, COUNTER_SHOP);
    for (const [time, item] of [
      ['2027-03-01T23:59:00+05:30', 'sugar'],
      ['2027-03-02T00:01:00+05:30', 'soap'],
    ]) {
      await travelTo(page, time);
      await page.goto('/');
      await addBySearch(page, item);
      await payCash(page);
    }
    await openBills(page);
    await expect(page.getByTestId('bill-row')).toHaveText([/2 Mar 2027, 12:01 AM₹35\.00/]);
    await button(page, 'Previous day').click();
    await expect(page.getByTestId('bill-row')).toHaveText([/1 Mar 2027, 11:59 PM₹48\.00/]);
    await page.getByTestId('bill-row').click();
    await expect(page.getByText('A bill can be cancelled only on the day it was made.')).toBeVisible();
    await expect(button(page, 'Cancel bill')).toHaveCount(0);
  });
});

test("above a phone's keyboard, the customers found and the new customer's Save are in view", async ({
  page,
  openShop,
}) => {
  await openShop(COUNTER_SHOP);
  await payFor(page, 'sugar');
  await choice(page, 'Credit').click();
  await button(page, 'Confirm').click();
  await page.setViewportSize({ width: SMALL_PHONE.width, height: 360 });
  await field(page, 'Name or phone').fill('Ram');
  await expect(page.getByRole('button', { name: /Ramesh/ })).toBeInViewport({ ratio: 1 });
  await button(page, 'New customer').click();
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
  await button(page, 'Save').click();
  await confirmPayment(page);
  await expect(page.getByTestId('bill-outcome')).toHaveText('₹48.00 on credit');
});

test('short cash shows its message even when the customer list was covering it', async ({
  page,
  openShop,
}) => {
  await openShop(COUNTER_SHOP);
  await payFor(page, 'sugar');
  await field(page, 'Cash received').fill('20');
  await button(page, 'Add a customer (optional)').click();
  await button(page, 'Confirm').click();
  await expect(page.getByText(/₹28.00 is short/)).toBeVisible();
});

test('a UPI ID added in the middle of a payment comes back to its QR', async ({ page, openShop }) => {
  await openShop({ products: COUNTER_SHOP.products });
  await payFor(page, 'sugar');
  await choice(page, 'UPI').click();
  await button(page, 'Add UPI ID').click();
  await field(page, 'UPI ID').fill('ganesh@example');
  await button(page, 'Save').click();
  await expect(page.getByRole('img', { name: 'UPI QR for ₹48.00' })).toBeVisible();
  await confirmPayment(page);
  await button(page, 'New bill').click();
  await payFor(page, 'sugar');
  await expect(choice(page, 'Cash')).toBeChecked();
});

test('a forgotten item leaves the bill on credit, and the next change goes toward those dues in one tap', async ({
  page,
  openShop,
}) => {
  const fill = (shop) => shop.use(createCustomers).save({ name: 'Sunita', openingBalancePaise: 400_00 });
  await openShop({ ...COUNTER_SHOP, fill });
  await payFor(page, 'tea');
  await choice(page, 'Credit').click();
  await page.getByRole('button', { name: /Sunita/ }).click();
  await button(page, 'Close').click();
  await payFor(page, 'sugar');
  await confirmPayment(page);
  await expect(page.getByTestId('bill-outcome')).toHaveText('₹148.00 on credit');

  await button(page, 'New bill').click();
  await payFor(page, 'tea');
  await button(page, 'Add a customer (optional)').click();
  await page.getByRole('button', { name: /Sunita/ }).click();
  await choice(page, '₹500').click();
  await page.getByRole('checkbox', { name: 'Put ₹400 toward old dues' }).click();
  await expect(page.getByTestId('change-due')).toHaveText('₹0.00');
  await expectAccessible(page);
  await confirmPayment(page);
  await expect(page.getByLabel('Bill preview')).toContainText(/dues paid400\.00.*548\.00.*148\.00/);
});
