import { readFile } from 'node:fs/promises';
import { utils, write } from 'xlsx';
import { button } from './support/counter.js';
import { expect, expectAccessible, test, waitUntilInstalled } from './support/fixtures.js';

async function chooseFile(page, name, content, label = 'Choose a file') {
  const opening = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (
    await opening
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

async function download(page, act) {
  const starting = page.waitForEvent('download');
  await act();
  return readFile(await (await starting).path());
}

test('check 8: a CSV with 3 valid rows and 1 missing name flags 1 error and adds exactly 3', async ({
  page,
  openShop,
}) => {
  await openShop();
  await page.getByRole('button', { name: /^Import/ }).click();
  await button(page, 'Choose a file').waitFor();
  await expectAccessible(page);
  await chooseFile(page, 'items.csv', 'NAME,Price,Stock\nSugar 1kg,48,10\n,30,1\nSalt,20,5\nचाय,125.50,2');

  await expect(page.getByText('1 row has an error')).toBeVisible();
  await expect(page.getByText('Row 3')).toBeVisible();
  await expect(page.getByText('The name is missing')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import 3 products').click();
  await expect(page.getByText('3 products added.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back to Billing').click();

  await page.getByRole('tab', { name: 'Products' }).click();
  await expect(page.getByText('₹125.50').last()).toBeVisible();
  await page.getByRole('button', { name: /^More/ }).click();
  const exported = await download(page, () => page.getByRole('button', { name: 'Export as CSV' }).click());
  expect(exported.toString().trim().split('\r\n').slice(1)).toEqual([
    'Salt,20,,,5,pcs,,,,,Yes,,,',
    'Sugar 1kg,48,,,10,pcs,,,,,Yes,,,',
    'चाय,125.5,,,2,pcs,,,,,Yes,,,',
  ]);

  await page.goto('/import-products');
  await chooseFile(page, 'products.csv', exported);
  await expect(button(page, 'Unchanged: 3')).toBeVisible();
  await expect(button(page, 'Nothing to import')).toBeDisabled();
});

test('offline, a GST shop reads a workbook, corrects a column and chooses a rate', async ({
  page,
  server,
  openShop,
}) => {
  await openShop({ shop: { gstRegistered: true, gstin: '27AAPFU0939F1ZV' } });
  await waitUntilInstalled(page);
  await server.stop();
  await page.goto('/import-products');
  const sheet = utils.aoa_to_sheet([
    ['Item', 'Rate', 'Counter'],
    ['Sugar', 41, 48],
  ]);
  await chooseFile(page, 'items.xlsx', write(utils.book_new(sheet, 'Items'), { type: 'buffer' }));

  await button(page, 'Counter: Left out').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Sale price' }).click();
  await expect(button(page, 'Rate: Left out')).toBeVisible();
  await expect(page.getByText('₹48', { exact: true })).toBeVisible();

  await expect(button(page, 'Import 1 product')).toBeDisabled();
  await page.getByRole('radio', { name: '5%', exact: true }).click();
  await expect(page.getByText('GST 5%')).toBeVisible();
  await button(page, 'Import 1 product').click();
  await expect(page.getByText('1 product added.')).toBeVisible();
});

test('in Hindi, a file that is not UTF-8 is explained, and the template brings in dues', async ({
  page,
  openShop,
}) => {
  await openShop({ settings: { language: 'hi' } });
  await page.goto('/import-customers');
  await chooseFile(page, 'dues.csv', Buffer.from('\ufeffName\nSunita', 'utf16le'), 'फ़ाइल चुनें');
  await expect(page.getByRole('alert')).toContainText('CSV UTF-8');

  const template = await download(page, () => button(page, 'खाली नमूना फ़ाइल लें').click());
  await chooseFile(page, 'dues.csv', `${template}सुनीता,98765 43210,"₹1,05,450.50"\nImran,,300`, 'फ़ाइल चुनें');
  await expect(page.getByText('₹1,05,750.50')).toBeVisible();
  await expectAccessible(page);
  await button(page, '2 ग्राहक इम्पोर्ट करें').click();
  await expect(page.getByText('2 ग्राहक जुड़े।')).toBeVisible();
});
