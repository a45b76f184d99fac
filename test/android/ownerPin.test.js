import { randomBytes } from 'node:crypto';
import { getPathFromState } from '@react-navigation/native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { linking } from '../../src/navigation/linking.js';
import { STACK_ROUTES, TAB_ICONS } from '../../src/navigation/routes.js';
import { ShopNavigator } from '../../src/navigation/ShopNavigator.js';
import { createLock } from '../../src/services/lock/lock.js';
import { createOwnerPin } from '../../src/services/lock/ownerPin.js';
import { openTestShop } from '../support/testShop.js';
import { fill, press, renderInShop } from './support/renderShop.js';

// Sync, notices and the printer have their own tests.
jest.mock('../../src/navigation/later.js', () => {
  const later = jest.requireActual('../../src/navigation/later.js');
  return { ...later, background: later.background.filter(({ name }) => name === 'PinPrompt') };
});

const PIN = '2468';
const HELPERS_ROUTES = [
  'Billing',
  'Bills',
  'BillDetail',
  'ReturnDetail',
  'Customers',
  'CustomerDetail',
  'OwnerPin',
];

let shop, bill;

beforeAll(async () => {
  shop = await openTestShop();
  bill = await shop.sell([{ product: { name: 'Tea', salePricePaise: 1000 } }]);
  await shop.use(createOwnerPin).set({ newPin: PIN }, (count) => Uint8Array.from(randomBytes(count)));
});

function openLockedAt(name, params) {
  shop.use(createLock).close();
  const route = name in TAB_ICONS ? { name: 'Tabs', state: { routes: [{ name }] } } : { name, params };
  const url = `app:/${getPathFromState({ routes: [route] }, linking.config)}`;
  Object.assign(linking, { prefixes: ['app://'], getInitialURL: () => url });
  return renderInShop(shop, <ShopNavigator />);
}

test.each([...Object.keys(TAB_ICONS), ...STACK_ROUTES].filter((name) => !HELPERS_ROUTES.includes(name)))(
  '%s asks for the PIN',
  async (name) => {
    await openLockedAt(name);
    expect(await screen.findByRole('heading', { name: 'Locked' })).toBeOnTheScreen();
  },
);

test('cancelling a bill waits for the PIN', async () => {
  await openLockedAt('BillDetail', { billId: bill.id });
  await press('Cancel bill');
  await screen.findByText('Keep bill');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Cancel bill' }).at(-1));
  await fill('Owner’s PIN', PIN);
  const status = async () => (await shop.store.row('bills', bill.id)).status;
  expect(await status()).toBe('active');
  await press('Allow once');
  await waitFor(async () => expect(await status()).toBe('cancelled'));
});

test('the owner unlocks the drawer and closes the day', async () => {
  await openLockedAt('Drawer', { period: 'day_2027-01-05' });
  await fill('Owner’s PIN', PIN);
  await press('Unlock');
  await screen.findByTestId('figure-expected');
  await press('Count and close the day');
  await fill('Counted cash', '25');
  await press('Close the day');
  expect(await screen.findByTestId('figure-difference')).toHaveTextContent('₹25.00');
});
