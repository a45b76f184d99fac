import { catalogueCsv, generateCatalogue } from '../support/generatedCatalogue.js';
import {
  addBySearch,
  button,
  choice,
  confirmPayment,
  expectTotal,
  field,
  payCash,
} from './support/counter.js';
import { expect, expectAccessible, test, waitUntilInstalled } from './support/fixtures.js';

test.use({ hasApp: false });

async function chooseState(page, name) {
  await page.getByRole('button', { name: /^State:/ }).click();
  await field(page, 'Search for a state').fill(name);
  await page.keyboard.press('Enter');
}

test('from the owner link to a first bill, then with the server stopped and the browser killed', async ({
  page,
  device,
  server,
}) => {
  const products = [
    { name: 'Sugar 1kg', salePricePaise: 4800, gstRateBp: 500, stockMilli: 9000 },
    ...generateCatalogue(4785),
  ];
  await page.goto(server.ownerLink);
  await field(page, 'Shop name').fill('Sharma Kirana');
  await chooseState(page, 'maha');
  await button(page, 'Start billing').click();

  await button(page, 'Import a list').click();
  const opening = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (
    await opening
  ).setFiles({ name: 'items.csv', mimeType: 'text/csv', buffer: Buffer.from(catalogueCsv(products)) });
  await button(page, 'Import 4,786 products').click();
  await button(page, 'Back to Billing').click();

  await addBySearch(page, 'suga');
  await addBySearch(page, 'suga');
  await expectTotal(page, '₹96.00');
  await button(page, 'Pay').click();
  await choice(page, '₹100').click();
  await confirmPayment(page);
  await expect(page.getByTestId('bill-outcome')).toHaveText('Give back ₹4.00');
  await expect(page.getByText('A1-000001')).toBeVisible();
  await button(page, 'New bill').click();

  await waitUntilInstalled(page);
  await server.stop();
  await page.reload();
  await addBySearch(page, 'sugar');
  await payCash(page);
  await device.kill();

  const reopened = await device.reopen();
  await reopened.getByRole('tab', { name: 'Bills' }).click();
  await expect(reopened.getByTestId('bill-row')).toHaveText([/A1-000002.*₹48\.00/, /A1-000001.*₹96\.00/]);
});

test('Shop Setup puts each mistake beside its field, and keeps what was typed', async ({ page, server }) => {
  await page.goto(server.ownerLink);
  await field(page, 'Phone').fill('12345');
  await field(page, 'GSTIN').fill('27AAPFU0939F1Z0');
  await button(page, 'Start billing').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Type the name of your shop',
    'Choose your state',
    /GSTIN has a typing mistake/,
    'Type a 10-digit phone number',
  ]);
  await expect(field(page, 'Shop name')).toBeFocused();
  await expectAccessible(page);

  await field(page, 'Shop name').fill('शर्मा किराना');
  await field(page, 'GSTIN').fill('27aapfu0939f1zv');
  await field(page, 'Phone').fill('098765 43210');
  await chooseState(page, 'goa');
  await button(page, 'Start billing').click();
  await expect(page.getByRole('alert')).toHaveText(/is of state 27, but the chosen state is 30/);
  await chooseState(page, 'महा');
  await button(page, 'Start billing').click();
  await expect(page.getByRole('heading', { name: 'शर्मा किराना' })).toBeVisible();
  await expectAccessible(page);

  await page.goto('/shop-profile');
  await expect(field(page, 'GSTIN')).toHaveValue('27AAPFU0939F1ZV');
  await field(page, 'Shop name').fill('Changed');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Shop name')).toHaveValue('Changed');
});
