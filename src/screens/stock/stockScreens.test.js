import { act, screen, waitFor } from '@testing-library/react-native';
import { AndroidImportance, phone } from 'expo-notifications';
import { createElement } from 'react';
import { fill, press, renderScreens } from '../../../test/android/support/renderShop.js';
import { buy, stockOf } from '../../../test/support/stockShop.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { DAY_MS } from '../../core/calendar/businessDay.js';
import { screens } from '../../navigation/later.js';
import { LowStockWatcher } from './LowStockWatcher.js';

const RICE = {
  name: 'Rice',
  unit: 'kg',
  salePricePaise: 6000,
  costPaise: 5000,
  stockMilli: 4000,
  lowStockMilli: 5000,
};
const SCREENS = Object.fromEntries(
  Object.entries(screens).map(([name, screenOf]) => [name, (props) => createElement(screenOf(), props)]),
);
const NOTICE_WAIT = { timeout: 10_000 };

// Opens `route` for the shop's one product, with the watcher running as it does in the app.
async function open(route, { fields, prepare, language } = {}) {
  const shop = await openTestShop();
  const product = await shop.addProduct({ ...RICE, ...fields });
  await prepare?.(shop, product);
  const First = SCREENS[route];
  const Watched = (props) => (
    <>
      <First {...props} />
      <LowStockWatcher />
    </>
  );
  const screens = { Watched, ...SCREENS, Tabs: () => null };
  await renderScreens(shop, screens, { params: { productId: product.id }, language });
  return { shop, product };
}

beforeEach(() => phone.reset());

test('a product is opened from the list and adjusted', async () => {
  const { shop, product } = await open('Products');
  await press(/Rice/);
  await press('Adjust stock');
  await fill('Quantity', '2.5');
  expect(screen.getByTestId('stock-after')).toHaveTextContent('6.5 kg');
  await press('Save');
  await screen.findByText('Left 6.5 kg');
  expect(await stockOf(shop, product.id)).toBe(6500);
});

test('setting a level asks for notices, and a quiet notice opens the list, and goes on restocking', async () => {
  const { shop, product } = await open('ProductDetail', { fields: { lowStockMilli: null } });
  await press('Edit');
  await fill('Low-stock level', '4');
  expect(phone.questions).toBe(0);
  await press('Save');
  await waitFor(() => expect(phone.tray.size).toBe(1), NOTICE_WAIT);
  expect([...phone.tray.values()]).toEqual([
    {
      title: 'Rice is running low',
      body: '4 kg left',
      channel: { name: 'Low stock', importance: AndroidImportance.LOW },
    },
  ]);
  await act(phone.tap);
  await screen.findByText('4 kg left · level 4');
  await act(() => buy(shop, [[product, 20]]));
  await waitFor(() => expect(phone.tray.size).toBe(0), NOTICE_WAIT);
});

test('when notices are refused the list says so, and still works', async () => {
  phone.answer = false;
  await open('LowStock');
  await press('Turn on');
  await screen.findByText(/Notices are off/);
  expect(screen.getByText('Too little history to estimate')).toBeOnTheScreen();
});

test('an order is made from the list and received as a delivery', async () => {
  const { shop, product } = await open('LowStock');
  await press('Make an order of 1 item');
  await press('Receive as a delivery');
  await screen.findByText('Type a quantity for at least one item');
  await fill('Quantity of Rice', '20');
  await press('Receive as a delivery');
  await press('Save delivery');
  await screen.findByText('Nothing is at or below its low-stock level.');
  expect(await stockOf(shop, product.id)).toBe(24_000);
});

test('a suggested level is set with one tap', async () => {
  async function sellForAWeek(shop, product) {
    for (let day = 0; day < 7; day++) {
      await shop.sell([{ product }]);
      shop.clock.advance(DAY_MS);
    }
  }
  await open('LowStock', { fields: { stockMilli: 50_000, lowStockMilli: null }, prepare: sellForAWeek });
  await press('See suggested levels');
  await press('Set the level of Rice to 7 kg');
  await screen.findByText('Every tracked product has a level.');
});

test('the shelves are counted in Hindi', async () => {
  const { shop, product } = await open('StockCount', { language: 'hi' });
  await fill('सामान खोजें या स्कैन करें', 'ric');
  await press(/Rice/);
  await fill('अभी कितना रखा है', '३');
  await press('हो गया');
  await press('1 सामान जाँचें');
  expect(await screen.findByTestId('count-difference')).toHaveTextContent('-₹50.00');
  await press('गिनती लागू करें');
  await waitFor(async () => expect(await stockOf(shop, product.id)).toBe(3000));
});

test('stock that has not sold for 60 days is listed with its value', async () => {
  await open('StockValue', { prepare: (shop) => shop.clock.advance(60 * DAY_MS) });
  expect(await screen.findByTestId('stock-value')).toHaveTextContent('₹200.00');
  expect(screen.getByText('4 kg · never sold')).toBeOnTheScreen();
});
