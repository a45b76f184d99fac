import { screen, waitFor } from '@testing-library/react-native';
import { press, renderScreens } from '../../../test/android/support/renderShop.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { DailySummaryScreen } from './DailySummaryScreen.js';
import { DashboardScreen } from './DashboardScreen.js';
import { ReportsScreen } from './ReportsScreen.js';

const SCREENS = { Dashboard: DashboardScreen, DailySummary: DailySummaryScreen, Reports: ReportsScreen };

async function openDashboard(options) {
  const shop = await openTestShop();
  const [toffee, ghee] = await shop.addProducts([
    { name: 'Toffee', salePricePaise: 100, costPaise: 50 },
    { name: 'Ghee', salePricePaise: 60000, costPaise: 70000 },
  ]);
  await shop.sell([{ product: toffee, qtyMilli: 10_000 }, { product: ghee }]);
  await renderScreens(shop, SCREENS, options);
  return shop;
}

test('the Dashboard ranks products both ways, and opens the daily summary', async () => {
  await openDashboard();
  expect(await screen.findByTestId('tile-sales')).toHaveTextContent('₹610');
  expect((await screen.findAllByTestId('topSeller'))[0]).toHaveTextContent(/Toffee/);
  await press('Revenue', 'radio');
  expect(screen.getAllByTestId('topSeller')[0]).toHaveTextContent(/Ghee/);
  await press('Today: open the daily summary');
  expect(await screen.findByTestId('figure-netCash')).toHaveTextContent('₹610.00');
});

test('a month report in Hindi names a loss, and an earlier month is empty', async () => {
  await openDashboard({ language: 'hi' });
  await press('रिपोर्ट');
  await press('महीना', 'radio');
  expect(await screen.findByTestId('figure-net')).toHaveTextContent('-₹95.00');
  expect(screen.getAllByText('शुद्ध घाटा')).toHaveLength(2);
  await press('अवधि: जनवरी 2027');
  await press('पिछला साल');
  await press('मार्च 2026');
  expect(await screen.findByText('इस अवधि में कोई बिक्री, जमा या खर्च नहीं है।')).toBeOnTheScreen();
});

test("a day's figures fade, and can't be shared, while another day's are being read", async () => {
  const { store } = await openDashboard();
  await press('Reports');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled());
  const slowWrite = Promise.withResolvers();
  store.write(() => slowWrite.promise);
  await press('Previous day');
  expect(screen.getByTestId('tile-totalSales')).toHaveTextContent('₹610');
  expect(screen.getAllByTestId('staleFigures')[0]).toHaveStyle({ opacity: 0.4 });
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
  slowWrite.resolve();
  expect(await screen.findByText('No sales, payments or expenses in this period.')).toBeOnTheScreen();
  expect(screen.queryByTestId('staleFigures')).toBeNull();
});
