import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { answer, button, choice, field, typeKeys } from './support/counter.js';
import { COUNTER_SHOP, TEA } from './support/counterShop.js';
import { expect, expectAccessible, LAPTOP, test } from './support/fixtures.js';

const SHOP = {
  ...COUNTER_SHOP,
  products: [TEA, { name: 'Milk', salePricePaise: 3000, gstRateBp: 0, hsn: '0401' }],
  async fill(shop, { products: [tea, milk] }) {
    await shop.sell([{ product: tea, qtyMilli: 9000 }]);
    await shop.sell([{ product: milk }], { payment: { mode: 'upi', upiRef: '600112345678' } });
  },
};

const figure = (page, id) => page.getByTestId(`figure-${id}`);

test('the day is closed by counting notes, and what stays opens the next', async ({ page, openShop }) => {
  await openShop(SHOP);
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await button(page, 'Close the day').click();
  await button(page, 'Previous day').click();
  await button(page, 'Count and close the day').click();
  await field(page, 'Counted cash').fill('2000');
  await field(page, 'Stays for the next day').fill('500');
  await answer(page, 'Close the day');
  await button(page, 'Next day').click();
  await expect(figure(page, 'float')).toHaveText('₹500.00');

  await button(page, 'Take out').click();
  await field(page, 'Amount').fill('200');
  await answer(page, 'Save');
  await expect(figure(page, 'expected')).toHaveText('₹1,200.00');
  await expect(page.getByText('Ref: 600112345678')).toBeVisible();

  await button(page, 'Count and close the day').click();
  await page.getByRole('switch', { name: 'Count by note' }).click();
  await expect(field(page, '₹500 ×')).toBeFocused();
  await typeKeys(page, '2\n\n1\n1\n2');
  await expect(page.getByTestId('count-difference')).toHaveText('-₹10.00');
  await expectAccessible(page);
  await answer(page, 'Close the day');
  await expect(figure(page, 'difference')).toHaveText('-₹10.00');
  await expect(button(page, 'WhatsApp')).toBeVisible();
});

test('the month goes to the accountant in one file, from a PC worked by its keys', async ({
  page,
  openShop,
}) => {
  await page.setViewportSize(LAPTOP);
  await openShop(SHOP);
  const press = (key) => page.keyboard.press(key);
  await typeKeys(page, 'milk\n\n');
  await press('F7');
  await typeKeys(page, 'Anand\n');
  await field(page, /^GSTIN/).fill('24AANFA2641L1ZF');
  await typeKeys(page, '\n\n');
  await expect(page.getByText('Place of supply: Gujarat (24)')).toBeVisible();

  await press('Alt+6');
  await button(page, 'Receive a delivery').first().click();
  await field(page, 'Search or scan a product').fill('tea');
  await press('Enter');
  await expect(field(page, 'Quantity received')).toBeFocused();
  await typeKeys(page, '5\n');
  await button(page, /^Bill details/).click();
  await expect(field(page, 'Bill number')).toBeFocused();
  await typeKeys(page, 'S9\n');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await press('Control+Enter');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Purchases');

  await press('Alt+2');
  await button(page, 'Accountant').click();
  await button(page, /^Leaf Tea/).click();
  await field(page, 'HSN').fill('0902');
  await answer(page, 'Save');
  await expect(page.getByText('Nothing is missing.')).toBeVisible();
  await button(page, /^Exempt goods/).click();
  await choice(page, 'Nil-rated').click();
  await expect(choice(page, 'Nil-rated')).toBeChecked();
  await answer(page, 'Close');

  const download = page.waitForEvent('download');
  await press('Control+Enter');
  const [, , json] = Object.values(unzipSync(readFileSync(await (await download).path())));
  expect(JSON.parse(strFromU8(json))).toMatchObject({
    b2cs: [{ rt: 5, txval: 857.14, camt: 21.43 }],
    nil: { inv: [{ nil_amt: 30 }, { nil_amt: 30 }] },
    hsn: { hsn_b2b: [{ hsn_sc: '0401' }], hsn_b2c: [{ hsn_sc: '0401' }, { hsn_sc: '0902', qty: 9 }] },
  });
  await press('Escape');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Dashboard');
});
