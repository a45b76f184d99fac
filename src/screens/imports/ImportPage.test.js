import { fireEvent, screen } from '@testing-library/react-native';
import { press, renderScreens } from '../../../test/android/support/renderShop.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { files } from '../../platform/files';
import { ImportCustomersScreen } from './ImportCustomersScreen.js';
import { ImportProductsScreen } from './ImportProductsScreen.js';

jest.mock('../../platform/files', () => ({
  files: require('../../../test/fakes/files.js').createFakeFiles(),
}));

async function openWith(component, text) {
  const shop = await openTestShop();
  await renderScreens(shop, { Import: component });
  files.offer('list.csv', Buffer.from(text));
  await press('Choose a file');
  return shop;
}

test('a failed save keeps the preview, and the next try imports the valid rows', async () => {
  const shop = await openWith(ImportProductsScreen, 'Name,Price\nSugar,48\nSalt,2o');
  expect(await screen.findByText(/Sale price “2o”/)).toBeTruthy();

  jest.spyOn(shop.store, 'write').mockRejectedValueOnce(new Error('disk full'));
  await press('Import 1 product');
  expect(await screen.findByText(/disk full/)).toBeTruthy();

  await press('Import 1 product');
  await screen.findByText('1 product added.');
  expect(await shop.store.rows('products')).toMatchObject([{ name: 'Sugar', salePricePaise: 4800 }]);
});

test('the owner names the columns of a list that has no headings', async () => {
  const shop = await openWith(ImportCustomersScreen, 'Sunita,300\nImran,50');
  for (const [column, field] of Object.entries({ A: 'Name', B: 'Dues' })) {
    await press(`Column ${column}: Left out`);
    await fireEvent.press(await screen.findByRole('radio', { name: field }));
  }
  expect(await screen.findByText('₹350.00')).toBeTruthy();
  await press('Import 2 customers');
  await screen.findByText('2 customers added.');
  expect(await shop.store.rows('ledgerEntries')).toHaveLength(2);
});

test('a file over the limit is refused with the limit', async () => {
  await openWith(ImportProductsScreen, `Name,Price\n${'Sugar,48\n'.repeat(5001)}`);
  expect(await screen.findByText(/more than 5,000 rows/)).toBeTruthy();
});
