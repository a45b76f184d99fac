import { readFile } from 'node:fs/promises';
import { read, utils, write } from 'xlsx';
import { khataEntry } from '../../src/core/khata/entries.js';
import { button, choice, field } from './support/counter.js';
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

test('a chosen sheet shows each change, asks what is unsure, and is undone as a whole', async ({
  page,
  openShop,
}) => {
  await openShop({
    products: [
      { name: 'Toor Dal', unit: 'kg', salePricePaise: 16000, stockMilli: 25_500 },
      { name: 'Parle-G 100g', barcode: '8901719101038', salePricePaise: 1000 },
    ],
  });
  const book = utils.book_new(
    utils.aoa_to_sheet([
      ['Item', 'Price'],
      ['Old list', 1],
    ]),
    'Last year',
  );
  const rows = [
    ['Code', 'Item', 'Unit', 'Sale price', 'Stock (boxes)'],
    ['P01', 'Parle G 100 gm', null, 12],
    [null, 'Toor Dal', 'Pkt', 85],
    [null, 'Match box', null, 2, 5],
    [null, 'Candle', null, 10, 3],
  ];
  utils.book_append_sheet(book, utils.aoa_to_sheet(rows), 'January');
  await page.goto('/import-products');
  await chooseFile(page, 'lists.xlsx', write(book, { type: 'buffer' }));
  await choice(page, 'January').click();

  await expect(page.getByText('Sale price: ₹10 → ₹12')).toBeVisible();
  await expect(page.getByText('Barcode: 8901719101038 → 8901719101038, P01')).toBeVisible();
  await expect(page.getByText('3 rows will be left out')).toBeVisible();
  await choice(page, 'Add it as a new product').click();
  await field(page, 'How many in one box?').first().fill('10');
  await expectAccessible(page);
  await button(page, 'Same answer for 1 more').click();
  await button(page, 'New: 3').click();
  await expect(page.getByText('Stock 30 pcs')).toBeVisible();
  await button(page, 'Import 4 products').click();
  await expect(page.getByText('3 products added. 1 product changed.')).toBeVisible();

  await page.goto('/import-products');
  await button(page, 'Undo this import').click();
  await button(page, 'Undo the import').click();
  await expect(page.getByText('The import is undone for 4 rows.')).toBeVisible();
  await chooseFile(page, 'lists.xlsx', write(book, { type: 'buffer' }));
  await expect(page.getByText('Sale price: ₹10 → ₹12')).toBeVisible();
  await expect(button(page, 'New: 2')).toBeVisible();
});

test('a long export shows its progress, can be stopped, and goes on behind another screen', async ({
  page,
  openShop,
}) => {
  const fill = ({ store }, { customers: [{ id: customerId }] }) =>
    store.write((tx) =>
      tx.save(
        'ledgerEntries',
        Array.from({ length: 20_000 }, (_, at) =>
          khataEntry({ id: `${at}`, customerId, type: 'credit_sale', amountPaise: 100 }, at * 1_000_000),
        ),
      ),
    );
  await openShop({ customers: [{ name: 'Imran' }], fill, pushes: false });
  await page.goto('/settings');
  const start = page.getByRole('button', { name: /Export all data/ });
  await start.click();
  await expect(page.getByRole('progressbar', { name: 'Export all data' })).toBeVisible();
  await button(page, 'Stop').click();

  const bytes = await download(page, async () => {
    await start.click();
    await button(page, 'Back').click();
  });
  expect(read(bytes).Sheets.Khata.F20001.v).toBe(1);
});
