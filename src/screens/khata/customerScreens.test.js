import { act, screen } from '@testing-library/react-native';
import { fill, press, renderScreens } from '../../../test/android/support/renderShop.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { createCustomers } from '../../services/khata/customers.js';
import { createKhata } from '../../services/khata/khata.js';
import { CustomerDetailScreen } from './CustomerDetailScreen.js';
import { CustomerFormScreen } from './CustomerFormScreen.js';
import { CustomersScreen } from './CustomersScreen.js';

const SCREENS = {
  Customers: CustomersScreen,
  CustomerForm: CustomerFormScreen,
  CustomerDetail: CustomerDetailScreen,
};

test('a customer is added with an opening balance, and pays it in full', async () => {
  const shop = await openTestShop();
  await renderScreens(shop, SCREENS);
  await press('Add customer');
  await fill('Name', 'Ramesh');
  await fill('Opening balance', '450');
  await press('Save');
  await screen.findByText('Balance ₹450.00');

  await press('Receive payment');
  await press('Full ₹450');
  await press('Save');
  await screen.findByText('Balance ₹0.00');
  expect(await shop.use(createCustomers).list()).toMatchObject([{ name: 'Ramesh', balancePaise: 0 }]);
});

test('the statement starts and ends with an opening advance, in Hindi', async () => {
  const shop = await openTestShop();
  const { id } = await shop.use(createCustomers).save({ name: 'सुनीता', openingBalancePaise: -20000 });
  await renderScreens(
    shop,
    { CustomerDetail: CustomerDetailScreen },
    { params: { customerId: id }, language: 'hi' },
  );
  await press('स्टेटमेंट');
  expect(await screen.findAllByText('₹200 एडवांस')).toHaveLength(2);
  expect(screen.getByText('जनवरी 2027')).toBeOnTheScreen();
});

test('a link to an unknown customer says so', async () => {
  await renderScreens(
    await openTestShop(),
    { CustomerDetail: CustomerDetailScreen },
    { params: { customerId: 'x' } },
  );
  expect(await screen.findByText(/not on this device/)).toBeOnTheScreen();
});

test('an edit keeps what another device changed while the form was open', async () => {
  const shop = await openTestShop();
  const customers = shop.use(createCustomers);
  const { id } = await customers.save({ name: 'Ramesh' });
  await renderScreens(shop, SCREENS);
  await press(/Ramesh/);
  await press('Edit customer');
  await fill('Name', 'Ramesh Kumar');
  await fill(/^GSTIN/, '27AAPFU0939F1ZV');
  await act(() => customers.save({ id, creditLimitPaise: 50000 }));
  await press('Save');
  await screen.findByRole('heading', { name: 'Ramesh Kumar' });
  expect(await customers.get(id)).toMatchObject({ creditLimitPaise: 50000, stateCode: '27' });
});

test('correcting a note keeps an amount that was corrected while the form was open', async () => {
  const shop = await openTestShop();
  const khata = shop.use(createKhata);
  const { id: customerId } = await shop.addCustomer({ name: 'Ramesh' });
  const { id } = await khata.receivePayment(customerId, { amountPaise: 400000, mode: 'cash' });
  await renderScreens(shop, { CustomerDetail: CustomerDetailScreen }, { params: { customerId } });
  await press(/Payment · Cash/);
  await press('Correct');
  await fill('Note', 'For December');
  await act(() => khata.correct(id, { amountPaise: -40000 }));
  await press('Save');
  await screen.findByText('For December');
  expect(await khata.line(id)).toMatchObject({ amountPaise: -40000, note: 'For December' });
});
