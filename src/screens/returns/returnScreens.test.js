import { screen, waitFor } from '@testing-library/react-native';
import { fill, press, renderScreens } from '../../../test/android/support/renderShop.js';
import { openTwoShops } from '../../../test/support/twoShops.js';
import { billing } from '../../locales/en/billing.js';
import { createReturns } from '../../services/returns/returns.js';
import { BillDetailScreen } from '../bills/BillDetailScreen.js';
import { BillsScreen } from '../bills/BillsScreen.js';
import { ReturnDetailScreen } from './ReturnDetailScreen.js';
import { ReturnScreen } from './ReturnScreen.js';

const SCREENS = {
  Bills: BillsScreen,
  BillDetail: BillDetailScreen,
  Return: ReturnScreen,
  ReturnDetail: ReturnDetailScreen,
};
const TEA = [{ product: { name: 'Tea', salePricePaise: 1000 } }];

test("a bill's only piece is refunded in two taps", async () => {
  const [shop] = (await openTwoShops()).shops;
  await shop.sell(TEA);
  await renderScreens(shop, SCREENS);
  await press(/A1-000001/);
  await press('Return or exchange');
  await press('Refund ₹10.00 in cash');
  await screen.findByText('Return saved');
  expect(await shop.store.rows('returns')).toMatchObject([{ refundCashPaise: 1000 }]);
});

test('goods refunded on two devices lead the owner from Bills to the return to make void', async () => {
  const { shops, sync, clock } = await openTwoShops();
  const bill = await shops[0].sell(TEA);
  await sync();
  const items = [{ lineId: bill.lines[0].id, qtyMilli: 1000 }];
  for (const shop of shops) await shop.use(createReturns).save({ billId: bill.id, items });
  await sync();
  clock.set('2027-01-08T10:00+05:30');
  await renderScreens(shops[0], SCREENS);
  await screen.findByText('Bill A1-000001 was refunded on two devices.');
  await press('Open');
  await screen.findByText(/Two devices refunded the same goods/);
  await press(/R\/B2-000001/);
  expect(await screen.findByText('Void return')).toBeOnTheScreen();
});

test('an exchange asks for a missing rate, tobacco answer and MRP, and the product keeps them', async () => {
  const [shop] = (await openTwoShops({ gstRegistered: true })).shops;
  const { id } = await shop.addProduct({ name: 'Cigarettes', salePricePaise: 9500, gstRateBp: null });
  await shop.sell([{ product: { ...TEA[0].product, gstRateBp: 0 } }]);
  await renderScreens(shop, SCREENS);
  await press(/A1-000001/);
  await press('Return or exchange');
  await press('Exchange for other items');
  await fill('Search or scan an item', 'cig');
  await press(/^Cigarettes/);
  await press('40%', 'radio');
  await press(billing.taxBasis.mrp, 'radio');
  await fill(billing.printedMrp, '100');
  await press('Save');
  await waitFor(() => expect(screen.queryByText(billing.isTobacco)).toBeNull());
  await press('Collect ₹85.00 in cash');
  await screen.findByText('Return saved');
  expect(await shop.store.rows('billLines', 'WHERE productId = ?', [id])).toMatchObject([
    { cgstPaise: 1429 },
  ]);
  expect(await shop.store.row('products', id)).toMatchObject({
    gstRateBp: 4000,
    taxBasis: 'mrp',
    mrpPaise: 10000,
  });
});
