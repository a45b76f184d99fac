import {
  expectText,
  installOnAndroid,
  openApp,
  openOtherDevice,
  server,
  setOnline,
  tap,
  touch,
  type,
} from './wholeApp.js';
import { phone } from './bluetooth.js';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState, Pressable, ScrollView, TextInput } from 'react-native';
import { App } from '../../../App.js';
import { runningSession } from '../../../src/context/deviceSession.js';
import { createDeviceSync } from '../../../src/context/sync.js';
import { openNames } from './expoSqlite.js';

const SUGAR = { name: 'Sugar 1kg', salePricePaise: 4800, stockMilli: 10_000, barcode: '8901030865275' };
const ATTA = { name: 'Atta 10kg', salePricePaise: 30_000, stockMilli: 10_000 };
const RAMESH = { name: 'Ramesh' };
const GST_SHOP = { gstRegistered: true, gstin: '27AAPFU0939F1ZV' };
const STRIP = { width: 358, height: 168 };

async function startPaying(name) {
  await type('Search products', name);
  await touch((await screen.findAllByTestId('suggestion'))[0]);
  await tap('Pay');
}

async function confirm() {
  await tap('Confirm');
  await screen.findByText('Bill saved');
}

async function sell(name, { creditTo } = {}) {
  await startPaying(name);
  if (creditTo) {
    await tap('Credit', 'radio');
    await tap(creditTo);
  }
  await confirm();
  await tap('New bill');
}

async function showToCamera(data, y) {
  const { onLayout, onBarcodeScanned } = (await screen.findByTestId('camera')).props;
  onLayout({ nativeEvent: { layout: STRIP } });
  const cornerPoints = [100, 250].flatMap((x) => [y - 20, y + 20].map((edge) => ({ x, y: edge })));
  await act(() => onBarcodeScanned({ data, cornerPoints }));
}

async function setUpShop() {
  await type('Shop name', 'New Shop');
  await tap(/^State/);
  await type('Search for a state', 'Delhi');
  await touch(await screen.findByText(/Delhi/));
  await tap('Start billing');
}

const pickNext = (file) =>
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: file.name, uri: file.uri }] });

const expectBalances = (balances) =>
  waitFor(() =>
    expect(screen.getAllByText(/^Balance ₹/).map(({ children }) => children.join(''))).toEqual(balances),
  );

async function billsOn(device) {
  await device.sync();
  return device.store.rows('bills');
}

/** The spec's twelve checks, and what only Android does. */
export function defineAcceptanceChecks(apiLevel) {
  installOnAndroid(apiLevel);

  test('these tests see a scroll view swallow a tap, as it does before Android 11', async () => {
    await render(
      <ScrollView>
        <TextInput autoFocus testID="scanner-field" />
        <Pressable role="button" aria-label="Inside" />
      </ScrollView>,
    );
    const failure = await tap('Inside').catch(({ message }) => message);
    expect(failure).toBe(apiLevel < 30 ? 'RCTScrollView swallowed the tap' : undefined);
  });

  test('check 1: Sugar at ₹48 with 5% GST is added, scanned and saved with the right tax', async () => {
    await openApp({ shop: GST_SHOP });
    await tap('Add a product');
    await type('Product name', SUGAR.name);
    await type('Sale price', '48');
    await type('Barcode', SUGAR.barcode);
    await tap('5%', 'radio');
    await tap('Save');
    await screen.findByTestId('product-card');
    await tap('Scan a barcode');
    await showToCamera('5901234123457', STRIP.height + 60);
    await showToCamera(SUGAR.barcode, STRIP.height / 2);
    await expectText('cart-total', '₹48.00');
    expect(screen.queryByText(/5901234123457/)).toBeNull();
    await tap('Pay');
    await confirm();
    expect(await screen.findByLabelText('Bill preview')).toHaveTextContent(/45\.71.*1\.14.*1\.14/);
  });

  test('check 2: ₹200 on credit with no customer is blocked', async () => {
    await openApp({ products: [{ name: 'Tea', salePricePaise: 20_000 }] });
    await startPaying('Tea');
    await tap('Credit', 'radio');
    await tap('Confirm');
    await screen.findByText(/Select a customer/);
    expect(screen.queryByText('Bill saved')).toBeNull();
  });

  test('check 3: ₹300 on credit and ₹100 by UPI show balances of 300 and then 200', async () => {
    await openApp({ products: [ATTA], customers: [RAMESH] });
    await sell('Atta', { creditTo: /^Ramesh/ });
    await tap(/Customers/, 'tab');
    await tap(/Ramesh/);
    await tap('Receive payment');
    await type('Amount', '100');
    await tap('UPI', 'radio');
    await tap('Save');
    await expectBalances(['Balance ₹200.00', 'Balance ₹300.00']);
  });

  test('check 4: stock 3 at a level of 3, less a sale, is in the low filter and on the Dashboard', async () => {
    await openApp({ products: [{ ...SUGAR, stockMilli: 3000, lowStockMilli: 3000 }, ATTA] });
    await sell('Sugar');
    await tap(/Products/, 'tab');
    await tap('Low 1', 'radio');
    await screen.findByText(/^2 pcs/);
    await waitFor(() => expect(screen.queryByText(/Atta/)).toBeNull());
    await tap(/Dashboard/, 'tab');
    await expectText('lowStockCard', /Low on stock1/);
  });

  test('check 5: two bills made offline are sent on reconnecting, and reach another device', async () => {
    await openApp({ products: [SUGAR] });
    await setOnline(false);
    await sell('Sugar');
    await sell('Sugar');
    await tap('2 changes not synced');
    await expectText('pending-count', '2');
    await setOnline(true);
    await expectText('pending-count', '0');
    expect(await billsOn(await openOtherDevice())).toHaveLength(2);
  });

  test('check 6: two offline devices each sell one of ten, and both then have eight', async () => {
    const {
      products: [product],
    } = await openApp({ products: [SUGAR] });
    const other = await openOtherDevice();
    await other.sync();
    await setOnline(false);
    await sell('Sugar');
    await other.sell([{ product }]);
    await other.sync();
    await setOnline(true);
    await screen.findByText('8 left');
    await waitFor(async () => expect(await billsOn(other)).toHaveLength(2));
    expect(await other.store.all('SELECT stockMilli FROM productStock')).toEqual([{ stockMilli: 8000 }]);
  });

  test('check 7: cancelling a credit bill restores the balance and stock, and leaves the report', async () => {
    await openApp({
      products: [ATTA],
      customers: [RAMESH],
      fill: (shop, { products: [product] }) => shop.sell([{ product, qtyMilli: 2000 }]),
    });
    await sell('Atta', { creditTo: /^Ramesh/ });
    await screen.findByText('7 left');
    await tap(/Customers/, 'tab');
    await tap(/Ramesh/);
    await tap(/^Bill A1/);
    await tap('Cancel bill');
    await tap('Cancel bill');
    await screen.findByText(/This bill is cancelled/);
    await tap('Back');
    await expectBalances(['Balance ₹0.00']);
    await tap('Back');
    await tap(/Billing/, 'tab');
    await screen.findByText('8 left');
    await tap("Today's sales ₹600");
    await expectText('figure-totalSales', '₹600.00');
  });

  test('check 8: a CSV with 3 valid rows and a missing name flags 1 error and adds 3', async () => {
    await openApp();
    const file = new File(Paths.cache, 'items.csv');
    file.create({ overwrite: true });
    await file.write('NAME,Price,Stock\nSugar 1kg,48,10\n,30,1\nSalt,20,5\nचाय,125.50,2');
    pickNext(file);
    await tap(/^Import/);
    await tap('Choose a file');
    await screen.findByText('1 row has an error');
    await tap('Import 3 products');
    await tap('Back to Billing');
    await waitFor(() => expect(screen.getAllByTestId('product-card')).toHaveLength(3));
  });

  test('check 9: Print with no printer opens the picker, and with Bluetooth off the bill stays', async () => {
    Object.assign(phone, { enabled: false, agreesToEnable: false });
    await openApp({ products: [SUGAR] });
    await startPaying('Sugar');
    await confirm();
    await tap('Print');
    await screen.findByText('Choose a printer');
    await screen.findAllByText(/Bluetooth is off/);
    const other = await openOtherDevice();
    await waitFor(async () => expect(await billsOn(other)).toHaveLength(1));
    expect(phone.crashes).toEqual([]);
  });

  test("check 10: in Hindi, Billing and the bill's header are Hindi", async () => {
    await openApp({ shop: GST_SHOP, products: [{ ...SUGAR, gstRateBp: 500 }] });
    await tap('Settings');
    await tap('हिन्दी', 'radio');
    await tap('वापस');
    await screen.findByRole('tab', { name: /बिलिंग/ });
    await touch(await screen.findByTestId('product-card'));
    await tap('भुगतान');
    await tap('पक्का करें');
    await screen.findByText('टैक्स इनवॉइस');
  });

  test('check 11: sales of ₹10,000 that cost ₹7,000, and ₹1,000 spent, give gross ₹3,000 and net ₹2,000', async () => {
    await openApp({
      products: [{ name: 'Rice', salePricePaise: 100_000, costPaise: 70_000 }],
      fill: (shop, { products: [product] }) => shop.sell([{ product, qtyMilli: 10_000 }]),
    });
    await tap(/Dashboard/, 'tab');
    await tap('Expenses');
    await tap('Add expense');
    await type('Amount', '1000');
    await tap('Rent', 'radio');
    await tap('Save');
    await expectText('monthExpenses', '₹1,000.00');
    await tap('Back');
    await tap('Reports');
    await tap('Month', 'radio');
    await expectText('figure-gross', '₹3,000.00');
    await expectText('figure-net', '₹2,000.00');
  });

  test('check 12: after Delete all data, signing in again opens Shop Setup with no products', async () => {
    await openApp({ products: [SUGAR] });
    await tap('Settings');
    await tap(/Delete all data/);
    await type('Type DELETE to confirm', 'DELETE');
    await tap('Delete');
    await type('Server address', server.ownerLink);
    await tap('Connect');
    await setUpShop();
    await screen.findByText('Add what you sell to start billing.');
  });

  test('with no network a new app bills, backs up and restores, and uploads when it signs in', async () => {
    await setOnline(false);
    await render(<App />);
    await tap('Start without an account');
    await setUpShop();
    await tap(/sample/i);
    await sell('Sugar');
    await tap('Only on this device');
    await tap('Make a backup file');
    await type('Password', 'chai patti');
    await type('Type it again', 'chai patti');
    await tap('Save');
    await screen.findByText(/Keep the app open/);
    await screen.findByText('Did you send or save the file?', {}, { timeout: 60_000 });
    await tap('Yes');
    await screen.findByText(/Last backup file/);

    await tap(/Open or restore another shop/);
    pickNext(new File(shareAsync.mock.lastCall[0]));
    await tap('Restore from a backup file');
    await type('Password', 'chai patti');
    await tap('Restore');
    await screen.findByLabelText("Today's sales ₹48", {}, { timeout: 60_000 });

    await setOnline(true);
    await tap('Settings');
    await tap(/Sign in to sync/);
    await type('Server address', server.ownerLink);
    await tap('Connect');
    await tap('Upload my shop');
    const other = await openOtherDevice();
    await waitFor(async () => expect(await billsOn(other)).toHaveLength(1));
  });

  test('a bill is sent on leaving the app, or by the background task once its screen has gone', async () => {
    await openApp({ products: [SUGAR] });
    const other = await openOtherDevice();
    await setOnline(false);
    await sell('Sugar');
    // Android stops the timers of an app that has been left.
    runningSession().state.get().services.use(createDeviceSync).stop();
    await setOnline(true);
    await act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
    await waitFor(async () => expect(await billsOn(other)).toHaveLength(1));

    await sell('Sugar');
    await screen.unmount();
    const isOpen = () => openNames.has(`shop-${other.device.accountId}.db`);
    await waitFor(() => expect(isOpen()).toBe(false));
    expect(await billsOn(other)).toHaveLength(1);
    const [task] = jest.requireMock('expo-background-task').registered;
    await jest.requireMock('expo-task-manager').tasks.get(task)();
    expect([(await billsOn(other)).length, isOpen()]).toEqual([2, false]);
  });
}
