import { randomBytes } from 'node:crypto';
import { createOwnerPin } from '../../src/services/lock/ownerPin.js';
import {
  addBySearch,
  answer,
  button,
  choice,
  expectTotal,
  field,
  payCash,
  scanByKeyboard,
  typeKeys,
} from './support/counter.js';
import { COUNTER_SHOP } from './support/counterShop.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const PIN = '482916';

const pinField = (page) => page.getByLabel('Owner’s PIN', { exact: true });
const tab = (page, name) => page.getByRole('tab', { name });

async function typePin(page, pin = PIN) {
  await expect(pinField(page)).toBeFocused();
  await page.keyboard.type(`${pin}\n`);
}

async function choosePin(page, pin) {
  await page.getByLabel('New PIN (4 to 6 digits)').fill(pin);
  await page.getByLabel('New PIN again').fill(pin);
  await answer(page, 'Save');
  const code = await page.getByTestId('recovery-code').textContent();
  await button(page, 'I have written it down').click();
  return code;
}

test('a helper bills and takes a payment, and the owner allows the rest one at a time', async ({
  page,
  openShop,
}) => {
  await openShop({
    ...COUNTER_SHOP,
    fill: (shop) => shop.use(createOwnerPin).set({ newPin: PIN }, randomBytes),
  });
  await expect(button(page, 'Unlock')).toBeVisible();
  await expect(page.getByText('Today', { exact: true })).toHaveCount(0);
  await addBySearch(page, 'tea');
  await expectTotal(page, '₹100.00');
  for (const isAllowed of [false, true]) {
    await page.keyboard.press('F4');
    await expect(page.getByRole('dialog').getByRole('textbox')).toBeFocused();
    await typeKeys(page, '10\n');
    await expect(pinField(page)).toBeFocused();
    if (!isAllowed) await expectAccessible(page);
    await (isAllowed ? typePin(page) : page.keyboard.press('Escape'));
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expectTotal(page, isAllowed ? '₹90.00' : '₹100.00');
  }

  await page.reload();
  await expect(button(page, 'Unlock')).toBeVisible();
  await scanByKeyboard(page, '8901058000290');
  await field(page, 'Name').fill('Noodles');
  await field(page, 'Price').fill('14');
  await choice(page, '5%').click();
  await field(page, 'Price').press('Enter');
  await typePin(page, '1111');
  await expect(page.getByText('Wrong PIN')).toBeVisible();
  await typePin(page);
  await expectTotal(page, '₹104.00');

  await page.reload();
  await payCash(page);
  await page.goto('/customers');
  await page.getByText('Ramesh').click();
  await button(page, 'Receive payment').click();
  await field(page, 'Amount').fill('20');
  await answer(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, /udhar/i).click();
  await field(page, 'Amount').fill('50');
  await answer(page, 'Save');
  await expect(pinField(page)).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByText('Not saved: this needs the owner’s PIN.')).toBeVisible();
  await expect(field(page, 'Amount')).toHaveValue('50');
});

test('with a PIN set, a typed address is locked, and the recovery code is the way back', async ({
  page,
  openShop,
}) => {
  test.slow();
  await openShop(COUNTER_SHOP);
  await button(page, 'Settings').click();
  await button(page, /^Owner’s PIN/).click();
  await button(page, 'Set a PIN').click();
  const code = await choosePin(page, PIN);
  await button(page, 'Lock now').click();
  await tab(page, 'Dashboard').click();
  await expectAccessible(page);
  await typePin(page);
  await expect(button(page, 'Reports')).toBeVisible();

  for (const path of ['products', 'drawer', 'settings']) {
    await page.goto(`/${path}`);
    await expect(page.getByRole('heading'), path).toHaveText(['Locked']);
  }

  await button(page, 'Forgot the PIN?').click();
  await field(page, 'Recovery code').fill(code.toLowerCase());
  expect(await choosePin(page, '2468')).not.toBe(code);
  await page.goto('/');
  await button(page, 'Unlock').click();
  await typePin(page, '2468');
  await expect(page.getByText('Today', { exact: true })).toBeVisible();
});
