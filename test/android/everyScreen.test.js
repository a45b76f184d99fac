// Opens every route of the whole app on Android's adapters, offline, in a shop that has something to show.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getPathFromState } from '@react-navigation/native';
import { render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App.js';
import { createI18n } from '../../src/locales/createI18n.js';
import { screens } from '../../src/navigation/later.js';
import { linking } from '../../src/navigation/linking.js';
import { STACK_ROUTES, TAB_ICONS } from '../../src/navigation/routes.js';
import { openDatabase } from '../../src/platform/database.js';
import { openTestShop } from '../support/testShop.js';

jest.mock('axios', () => ({
  __esModule: true,
  default: { request: () => Promise.reject(new Error('offline')) },
}));
jest.mock('react-native-bluetooth-classic', () => ({}));

let params;

beforeAll(async () => {
  const shop = await openTestShop({ database: await openDatabase('shop-account-1.db') });
  shop.clock.set(Date.now());
  const product = await shop.addProduct({
    name: 'Sugar',
    salePricePaise: 4800,
    stockMilli: 3000,
    lowStockMilli: 3000,
  });
  const customer = await shop.addCustomer({ name: 'Meena' });
  await shop.sell([{ product, qtyMilli: 1000 }], { customerId: customer.id, payment: { mode: 'credit' } });
  const [bill] = await shop.store.all('SELECT id FROM bills');
  params = { productId: product.id, customerId: customer.id, billId: bill.id };
  const account = { ...shop.device, token: 'token', hasShop: true };
  await AsyncStorage.setItem('session', JSON.stringify({ serverUrl: 'https://shop.example.com', account }));
});

function startAt(name) {
  const route = name in TAB_ICONS ? { name: 'Tabs', state: { routes: [{ name }] } } : { name, params };
  const url = `app:/${getPathFromState({ routes: [route] }, linking.config)}`;
  Object.assign(linking, { prefixes: ['app://'], getInitialURL: () => url });
}

describe.each(['en', 'hi'])('in %s', (language) => {
  const { t } = createI18n(language);

  test.each([...Object.keys(TAB_ICONS), ...STACK_ROUTES])('%s opens', async (name) => {
    await AsyncStorage.setItem('deviceSettings', JSON.stringify({ language }));
    // Billing is the one screen that is not loaded later.
    const loaded = name === 'Billing' ? null : jest.spyOn(screens, name).mockClear();
    startAt(name);
    await render(<App />);

    await waitFor(() => {
      if (loaded) expect(loaded).toHaveBeenCalled();
      expect(screen.getAllByRole('heading')).not.toHaveLength(0);
      expect(screen.queryAllByLabelText(t('common.loading'))).toHaveLength(0);
    });
    expect(screen.queryByText(t('common.crashTitle'), { includeHiddenElements: true })).toBeNull();
    expect(screen.queryByText(t('errors.loadFailed'), { exact: false })).toBeNull();
  });
});
