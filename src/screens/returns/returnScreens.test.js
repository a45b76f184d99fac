import { screen } from '@testing-library/react-native';
import { press, renderScreens } from '../../../test/android/support/renderShop.js';
import { openTwoShops } from '../../../test/support/twoShops.js';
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
