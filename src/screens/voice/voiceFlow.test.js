import { act, fireEvent, screen } from '@testing-library/react-native';
import { phone } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { fill, press, renderScreens } from '../../../test/android/support/renderShop.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { createShopHabits } from '../../services/voice/shopHabits.js';
import { BillingScreen } from '../billing/BillingScreen.js';

async function openCounter({ androidVersion = 34, ...device } = {}) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(androidVersion);
  phone.reset();
  Object.assign(phone, device);
  const shop = await openTestShop();
  await shop.addProducts([
    { name: 'Maggi Noodles 70 g', salePricePaise: 1400 },
    { name: 'Sugar', unit: 'kg', salePricePaise: 4800 },
  ]);
  await renderScreens(shop, { Billing: BillingScreen });
  await press('Search by voice');
}

afterEach(() => {
  expect(phone.starts.filter((options) => options.requiresOnDeviceRecognition !== true)).toEqual([]);
  expect(phone.isMicOpen).toBe(false);
  jest.restoreAllMocks();
});

test('a Hindi order is heard on the phone, corrected, and added with one tap', async () => {
  await openCounter({ installedLocales: ['en-IN'] });
  await press('हिन्दी', 'radio');
  await press('Download');
  await press('Speak now');
  await screen.findByText('Listening…');
  expect(phone.starts.map(({ lang }) => lang)).toEqual(['en-IN', 'hi-IN']);

  await act(() => phone.hear(['दो मैगी'], false));
  expect(screen.getByLabelText('Search products').props.value).toBe('दो मैगी');
  await act(() => phone.hear(['दो मैगी और आधा किलो चीनी'], true));
  await fill('Quantity of Sugar', '0.75');
  expect(screen.queryAllByTestId('cart-line')).toHaveLength(0);
  await press('Add 2 items · ₹64');
  expect(await screen.findAllByTestId('cart-line')).toHaveLength(2);
});

test('Android 12 is never listened to, and is pointed to the keyboard', async () => {
  await openCounter({ androidVersion: 32 });
  await screen.findByText(/use the mic on your keyboard/);
  expect([phone.starts, phone.permission]).toEqual([[], 'undetermined']);
});

test('a refused microphone hides the mic and offers the settings', async () => {
  await openCounter({ answer: 'denied' });
  await screen.findByRole('button', { name: 'Open settings' });
  expect(screen.queryByRole('button', { name: 'Search by voice' })).toBeNull();
  await press('Hide this hint');
  expect(screen.queryByText(/needs the microphone/)).toBeNull();
});

test('a turn that breaks off says so, and later turns add to the order and correct it', async () => {
  await openCounter();
  await screen.findByText('Listening…');
  await act(async () => {
    for (const words of ['two', 'two Maggi', 'two Maggi', 'two Maggi and']) phone.hear([words], false);
    phone.fail('client');
  });
  await screen.findByText(/Listening broke off/);
  await fill('Quantity of Maggi Noodles 70 g', '4');

  await press('Speak now');
  await screen.findByText('Listening…');
  // Some phones give no last result, and report silence instead.
  await act(async () => {
    phone.hear(['1 kg sugar'], false);
    phone.fail('no-speech');
  });
  await screen.findByRole('button', { name: 'Add 2 items · ₹104' });
  expect(screen.queryByText(/broke off|Nothing was heard/)).toBeNull();

  await press('Search by voice');
  await screen.findByText('Listening…');
  await act(async () => phone.hear(['no'], false));
  await act(async () => phone.hear(['no 2 kg sugar'], true));
  await screen.findByRole('button', { name: 'Add 2 items · ₹152' });

  await fill('Search products', '2 kg sugar; 3 kg sugar');
  await screen.findByText(/twice/);
  await fireEvent.press(screen.getAllByLabelText('Leave out Sugar')[0]);
  await screen.findByRole('button', { name: 'Add 1 item · ₹144' });
  expect(screen.queryByText(/twice/)).toBeNull();
});

test.each([
  ['Ramesh Kumar', 1],
  ['Rajesh Kumar', 0],
])(
  'Enter before the customers have loaded waits for them, and with %s adds %i lines',
  async (name, count) => {
    const shop = await openTestShop();
    await shop.addProducts([{ name: 'Maggi Noodles 70 g', salePricePaise: 1400 }]);
    await shop.addCustomer({ name });
    const habits = shop.use(createShopHabits);
    const customers = await habits.customers();
    let finishLoading;
    jest.spyOn(habits, 'customers').mockReturnValue(new Promise((resolve) => (finishLoading = resolve)));
    await renderScreens(shop, { Billing: BillingScreen });
    await fill('Search products', 'do maggi Ramesh ke khate mein');
    await screen.findByText('Check this order');
    await fireEvent(screen.getByLabelText('Search products'), 'submitEditing');
    expect(screen.queryAllByTestId('cart-line')).toHaveLength(0);
    await act(async () => finishLoading(customers));
    await (count > 0 ? screen.findByTestId('cart-line') : screen.findByText(/tap the khata of “ramesh”/));
    expect(screen.queryAllByTestId('cart-line')).toHaveLength(count);
  },
);
