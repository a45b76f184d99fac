import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { impactAsync } from 'expo-haptics';
import { Linking } from 'react-native';
import { ShopNavigator } from '../../src/navigation/ShopNavigator.js';
import { createCounterInput } from '../../src/services/billing/counterInput.js';
import { createProducts } from '../../src/services/products/products.js';
import { openTestShop } from '../support/testShop.js';
import { fill, press, renderInShop } from './support/renderShop.js';

jest.mock('expo-camera', () => {
  const { View } = require('react-native');
  return {
    Camera: { requestCameraPermissionsAsync: jest.fn() },
    CameraView: (props) => <View testID="camera" {...props} />,
  };
});
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
// Sync, notices and the printer have their own tests.
jest.mock('../../src/navigation/later.js', () => ({
  ...jest.requireActual('../../src/navigation/later.js'),
  background: [],
}));

const SUGAR = {
  name: 'Sugar 1kg',
  salePricePaise: 4800,
  gstRateBp: 500,
  stockMilli: 5000,
  barcode: '8901030865275',
};

async function openBilling(options) {
  const shop = await openTestShop({ shop: { gstRegistered: true, upiId: 'ganesh@example' } });
  await shop.addProduct(SUGAR);
  await renderInShop(shop, <ShopNavigator />, options);
  await screen.findByTestId('product-card');
  return shop;
}

const expectTotal = (total) =>
  waitFor(() => expect(screen.getByTestId('cart-total')).toHaveTextContent(total));

// Android shows a scanner's keys only as a field's growing text, then its submit event.
async function scanInto(input, code) {
  const { onChangeText, onSubmitEditing, value } = input.props;
  await act(() => {
    for (let length = 1; length <= code.length; length += 1) onChangeText(value + code.slice(0, length));
    onSubmitEditing();
  });
}

test('a sale by search and UPI is saved, listed and cancelled', async () => {
  const { store } = await openBilling();
  await fill('Search products', 'cheeni');
  await fireEvent.press(await screen.findByTestId('suggestion'));
  expect(impactAsync).toHaveBeenCalled();
  await press('Pay');
  await press('UPI', 'radio');
  await screen.findByLabelText('UPI QR for ₹48.00');
  await press('Confirm');
  await screen.findByText('₹48.00 received');
  expect(await store.rows('bills')).toMatchObject([{ paidUpiPaise: 4800, taxablePaise: 4571 }]);

  await press('New bill');
  await press(/Bills/, 'tab');
  await fireEvent.press(await screen.findByTestId('bill-row'));
  // Unlike fireEvent, this doesn't wait for the question to be answered.
  await userEvent.press(await screen.findByRole('button', { name: 'Cancel bill' }));
  await screen.findByText(/Send back ₹48.00 by UPI/);
  await fireEvent.press(screen.getAllByRole('button', { name: 'Cancel bill' }).at(-1));
  await screen.findByText(/This bill is cancelled/);
  expect(await store.rows('bills')).toMatchObject([{ status: 'cancelled' }]);
});

test('a failed save says so and keeps the cart', async () => {
  const { store } = await openBilling({ language: 'hi' });
  await fireEvent.press(screen.getByTestId('product-card'));
  await press('भुगतान');
  const confirm = await screen.findByRole('button', { name: 'पक्का करें' });
  jest.spyOn(store, 'write').mockRejectedValueOnce(new Error('disk full'));
  await fireEvent.press(confirm);
  await screen.findByText(/सेव नहीं हो पाया \(disk full\)/);
  await press('ठीक है');
  await press('पक्का करें');
  await screen.findByText('₹48.00 मिल गए');
  expect(await store.rows('bills')).toHaveLength(1);
});

test('a scan during a save that fails does not join that bill', async () => {
  const { store } = await openBilling();
  await fireEvent.press(screen.getByTestId('product-card'));
  await press('Pay');
  const confirm = await screen.findByRole('button', { name: 'Confirm' });
  let fail;
  jest.spyOn(store, 'write').mockReturnValueOnce(new Promise((_, reject) => (fail = reject)));
  await userEvent.press(confirm);
  await scanInto(screen.getByLabelText('Cash received'), SUGAR.barcode);
  await act(() => fail(new Error('disk full')));
  await screen.findByText('The bill of ₹48.00 was not saved');
  await screen.findByText(/after Confirm was not taken/);
  await press('OK');
  expect(screen.getByTestId('payment-total')).toHaveTextContent('₹48.00');
});

test('a price edit from elsewhere waits until the Payment sheet is closed', async () => {
  const { store, use } = await openBilling();
  await fireEvent.press(screen.getByTestId('product-card'));
  await press('Pay');
  await screen.findByTestId('payment-total');
  const [{ id }] = await store.rows('products');
  await act(() => use(createProducts).update(id, { salePricePaise: 5200 }));
  expect(screen.getByTestId('payment-total')).toHaveTextContent('₹48.00');
  await press('Close');
  await expectTotal('₹52.00');
});

test('a keyboard scanner is heard with no field in use, and leaves an amount as it was', async () => {
  await openBilling();
  await scanInto(screen.getByTestId('scanner-field'), SUGAR.barcode);
  await expectTotal('₹48.00');
  await press('Discount');
  await fill('Discount amount', '6');
  await act(() => new Promise((resolve) => setTimeout(resolve, 200)));
  await scanInto(screen.getByLabelText('Discount amount'), SUGAR.barcode);
  expect(screen.getByLabelText('Discount amount')).toHaveDisplayValue('6');
  await press('Save');
  await expectTotal('₹90.00');
});

test('blind sales come out right when a busy phone hears all their keys at once, in one field', async () => {
  const { store } = await openBilling();
  const { onChange, onChangeText, onSubmitEditing, onEndEditing } = screen.getByTestId('scanner-field').props;
  let [text, timeStamp] = ['', 0];
  await act(() => {
    for (const key of `${SUGAR.barcode}\n\n500\n${SUGAR.barcode}\t${SUGAR.barcode}\n\n\n`) {
      const event = { nativeEvent: { timeStamp: (timeStamp += 30) }, target: { focus() {} } };
      if (key === '\n') onSubmitEditing(event);
      else if (key === '\t') onEndEditing(event);
      else {
        onChange(event);
        onChangeText((text += key));
      }
    }
  });
  await screen.findByText('₹96.00 received');
  expect(await store.rows('bills', 'ORDER BY billNo')).toMatchObject([
    { changePaise: 45200 },
    { totalPaise: 9600 },
  ]);
});

test('the camera counts a code in view once, and has a torch', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const shop = await openBilling();
  await press('Scan a barcode');
  const { onLayout, onBarcodeScanned, barcodeScannerSettings } = (await screen.findByTestId('camera')).props;
  onLayout({ nativeEvent: { layout: { width: 360, height: 168 } } });
  expect(barcodeScannerSettings.barcodeTypes).toEqual([
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'code128',
    'code39',
    'itf14',
    'datamatrix',
    'qr',
  ]);
  await act(() =>
    [1, 2, 3].forEach(() => onBarcodeScanned({ data: SUGAR.barcode, cornerPoints: [{ x: 180, y: 80 }] })),
  );
  await press('Turn the torch on');
  expect(screen.getByTestId('camera').props.enableTorch).toBe(true);
  await act(() => shop.use(createCounterInput).inTurn(() => {}));
  await expectTotal('₹48.00');
});

test("a denied camera leads to the phone's settings", async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await openBilling();
  await press('Scan a barcode');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});
