import { phone } from '../../../test/android/support/bluetooth.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { press, renderScreens } from '../../../test/android/support/renderShop.js';
import { createThermalPrinter } from '../../../test/fakes/printer/thermalPrinter.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { Button } from '../../components/common/Button.js';
import { createPrinting } from '../../context/printing.js';
import { BillActions } from './BillActions.js';
import { BillPreview } from './BillPreview.js';
import { LabelsButton } from './LabelsButton.js';
import { LabelsScreen } from './LabelsScreen.js';
import { PrinterScreen } from './PrinterScreen.js';
import { PrintingHost } from './PrintingHost.js';
import { UnprintedBills } from './UnprintedBills.js';

const ADDRESS = '66:22:B3:0A:1C:7E';
const DEVICE = { id: `classic:${ADDRESS}`, name: 'RPP02N' };
const PATIENT = { timeout: 20_000 };

let shop, printer, bill;

const BillScreen = ({ navigation }) => (
  <>
    <BillPreview justSaved bill={bill} />
    <BillActions justSaved bill={bill} />
    <Button label="Leave" onPress={() => navigation.replace('Next')} />
    <PrintingHost />
  </>
);

const NextScreen = () => (
  <>
    <UnprintedBills />
    <PrintingHost />
  </>
);

async function open({ chosen, phoneState, language = 'en', first = BillScreen } = {}) {
  printer = createThermalPrinter();
  phone.reset({
    classic: [
      { address: 'AA:01', name: 'Airdopes', bonded: true },
      { address: ADDRESS, name: DEVICE.name, bonded: true, printer },
    ],
    ...phoneState,
  });
  shop = await openTestShop({ shop: { upiId: 'ganesh@example' } });
  await shop.settings.set({ printer: chosen });
  const product = await shop.addProduct({ name: 'Sugar 1kg', salePricePaise: 4800 });
  const customer = await shop.addCustomer({ name: 'Sunita', phone: '+919000000003' });
  bill = await shop.sell([{ product }], {
    customerId: customer.id,
    payment: { mode: language === 'hi' ? 'credit' : 'cash' },
  });
  await renderScreens(shop, { First: first, Labels: LabelsScreen, Next: NextScreen }, { language });
}

afterEach(async () => {
  await shop.use(createPrinting).idle();
  await shop.close();
});

const sent = () => screen.findByText('Sent to printer', {}, PATIENT);
const timesPrinted = (line) => printer.paper.textLines().filter((printed) => printed.trim() === line).length;

test('check 9: Print opens the picker, Bluetooth off is named, and the bill stays saved', async () => {
  await open({ phoneState: { enabled: false } });
  await press('Print');
  expect(await screen.findByText('Choose a printer')).toBeTruthy();
  expect(await screen.findByText(/^Bluetooth is off\..* The bill is saved\.$/)).toBeTruthy();
  expect(await shop.store.row('bills', bill.id)).toMatchObject({ status: 'active', totalPaise: 4800 });

  await press('Turn on Bluetooth');
  const listed = await screen.findAllByText(/RPP02N|Airdopes/);
  expect(listed).toHaveLength(2);
  expect(listed[0]).toHaveTextContent('RPP02N');
  expect(listed[1]).toHaveTextContent('Airdopes');
  await press(/RPP02N/);
  await sent();
  expect(timesPrinted('Sugar 1kg')).toBe(1);
  expect(shop.settings.get('printer').device).toEqual(DEVICE);
});

test('a double tap prints once, and a later tap prints a marked duplicate', async () => {
  await open({ chosen: { device: DEVICE } });
  await press('Print');
  await press('Print');
  await sent();
  expect([timesPrinted('Sugar 1kg'), timesPrinted('DUPLICATE')]).toEqual([1, 0]);
  await press('Reprint');
  await waitFor(() => expect(timesPrinted('DUPLICATE')).toBe(1), PATIENT);
  await sent();
});

test('a refused permission leads to the settings of the app', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await open({ chosen: { device: DEVICE }, phoneState: { refuses: ['connect'] } });
  await press('Print');
  await press('Open settings');
  expect(screen.getByText(/Nearby devices/)).toBeTruthy();
  expect(openSettings).toHaveBeenCalled();
});

test('a bill that failed is counted on the next screen, and prints once Bluetooth is on', async () => {
  await open({ chosen: { device: DEVICE }, phoneState: { enabled: false } });
  await press('Print');
  await screen.findByText(/Bluetooth is off/);
  await press('Leave');
  await press(/1 bill not printed/);
  await press('Turn on Bluetooth');
  await waitFor(() => expect(timesPrinted('Thank you. Visit again!')).toBe(1), PATIENT);
  expect([timesPrinted('DUPLICATE'), screen.queryByText(/not printed/)]).toEqual([0, null]);
});

test('a product’s labels print from its button', async () => {
  const Product = () => <LabelsButton items={[{ productId: bill.lines[0].productId }]} />;
  await open({
    chosen: { device: DEVICE },
    first: Product,
  });
  await press('Labels');
  await press('One more label for Sugar 1kg');
  await press('Print 2 labels');
  await sent();
  expect(timesPrinted('Sugar 1kg')).toBe(2);
});

test('a Hindi credit bill shows its QR, and goes to the customer’s chat', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await open({ language: 'hi' });
  expect(await screen.findByRole('img', { name: 'UPI से ₹48.00 भेजें: ganesh@example' })).toBeTruthy();
  await press('WhatsApp');
  expect(decodeURIComponent(openURL.mock.calls[0][0])).toMatch(
    /^https:\/\/wa\.me\/919000000003\?text=[^]*कुल: ₹48\.00/,
  );
});

test('the Printer screen keeps each setting', async () => {
  await open({ chosen: { device: DEVICE }, first: PrinterScreen });
  await press('80 mm', 'radio');
  await press('2', 'radio');
  await fireEvent(screen.getByLabelText('Slow printer'), 'valueChange', true);
  expect(shop.settings.get('paperWidth')).toBe(80);
  expect(shop.settings.get('printer')).toMatchObject({ device: DEVICE, copies: 2, slow: true, cut: false });
});
