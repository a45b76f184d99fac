import { phone } from './support/bluetooth.js';
import { AppState } from 'react-native';
import { encodeSlip } from '../../src/core/receipt/escpos/encodeSlip.js';
import { BLE_CHANNELS, TOY_SERVICE } from '../../src/core/receipt/printers.js';
import { qr, slip, text } from '../../src/core/receipt/slip.js';
import { createPrinterLinks } from '../../src/platform/printerLinks.js';
import { createPrinterLinks as createWebLinks } from '../../src/platform/printerLinks.web.js';
import { createPrinterPort } from '../../src/services/printing/printerPort.js';
import { createFakeSerial } from '../fakes/printer/webSerial.js';
import { createFakeBluetooth } from '../fakes/printer/webBluetooth.js';
import { createThermalPrinter, printOnPaper } from '../fakes/printer/thermalPrinter.js';
import { createFakePrinterLinks } from '../fakes/printerLinks.js';

const ADDRESS = '66:22:B3:0A:1C:7E';
// The QR's dots hold bytes of every height, which a link that sent text would spoil.
const JOB = encodeSlip(slip(text('Tea'), qr('upi://pay?pa=a@b', 'Pay')), { paperWidth: 58 }).bytes;

const bleDevice = (printer, { service, write } = BLE_CHANNELS[0], more = {}) => ({
  id: ADDRESS,
  name: 'MPT-II',
  mtu: 23,
  printer,
  services: {
    [service]: [
      { uuid: 'answers', isNotifiable: true },
      { uuid: write, isWritableWithoutResponse: true, ...more },
    ],
  },
});

function onPhone(link, devices) {
  phone.reset(devices);
  return { links: createPrinterLinks(), id: `${link}:${ADDRESS}` };
}

const LINKS = {
  'the fake': (printer) => ({ links: createFakePrinterLinks([{ id: 'fake', printer }]), id: 'fake' }),
  'Bluetooth Classic': (printer) => onPhone('classic', { classic: [{ address: ADDRESS, printer }] }),
  'BLE at an MTU of 23': (printer) => onPhone('ble', { ble: [bleDevice(printer)] }),
  'BLE with acknowledged writes': (printer) => {
    const acknowledged = { isWritableWithoutResponse: false, isWritableWithResponse: true };
    return onPhone('ble', { ble: [{ ...bleDevice(printer, BLE_CHANNELS[1], acknowledged), mtu: 185 }] });
  },
  async 'Web Serial'(printer) {
    const links = createWebLinks({ serial: createFakeSerial(printer) });
    return { links, id: (await links.choose('serial')).id };
  },
  async 'Web Bluetooth'(printer) {
    const links = createWebLinks({ bluetooth: createFakeBluetooth(printer) });
    return { links, id: (await links.choose('ble')).id };
  },
};

function printerFor({ links, id }) {
  const port = createPrinterPort({ links });
  return async () => {
    const outcome = port.printBytes(id, JOB).then(
      () => 'sent',
      (error) => error.reason,
    );
    await jest.advanceTimersByTimeAsync(10_000);
    return outcome;
  };
}

async function search(links) {
  const found = [];
  const failure = await links.search((device) => found.push(device)).catch((error) => error.reason);
  return { found, failure };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => {
  jest.clearAllTimers();
  expect(phone.crashes).toEqual([]);
});

describe.each(Object.keys(LINKS))('%s', (name) => {
  let printer, print;
  beforeEach(async () => {
    printer = createThermalPrinter();
    print = printerFor(await LINKS[name](printer));
  });

  test('carries every byte', async () => {
    expect(await print()).toBe('sent');
    expect(printer.paper.looks()).toEqual(printOnPaper(JOB).looks());
  });

  test('lets go of the printer after a quiet minute', async () => {
    await print();
    expect(printer.isConnected()).toBe(true);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(printer.isConnected()).toBe(false);
  });

  test('hears that the paper is out, and lets go of the printer', async () => {
    printer.paperLeftDots = 0;
    expect(await print()).toBe('paperOut');
    expect(printer.isConnected()).toBe(false);
  });

  test('reports a printer out of range, and reaches it when it is back', async () => {
    printer.inRange = false;
    expect(await print()).toBe('unreachable');
    printer.inRange = true;
    expect(await print()).toBe('sent');
  });

  test('reconnects by itself, and reports a link lost in mid-bill', async () => {
    await print();
    printer.dropLink();
    expect(await print()).toBe('sent');
    printer.breakLinkAfterBytes = 500;
    expect(await print()).toBe('linkLost');
    expect(await print()).toBe('sent');
  });
});

describe.each(['Bluetooth Classic', 'BLE at an MTU of 23'])('%s with another app in front', (name) => {
  afterEach(() => (AppState.currentState = 'active'));

  function leaveApp() {
    AppState.currentState = 'background';
    AppState.addEventListener.mock.lastCall[1]('background');
  }

  test.each([true, false])(
    'finishes a job though no timer fires (the printer answers: %s)',
    async (answersStatus) => {
      const printer = createThermalPrinter({ answersStatus });
      const { links, id } = LINKS[name](printer);
      const printing = createPrinterPort({ links }).printBytes(id, JOB);
      await jest.advanceTimersByTimeAsync(800);
      expect(printer.paper.textLines()).toEqual(['Tea']);

      // Time now passes only in native calls.
      phone.onAsked = () => jest.setSystemTime(Date.now() + 1);
      leaveApp();
      await (
        await printing
      ).printed;
      expect(printer.paper.looks()).toEqual(printOnPaper(JOB).looks());
      await jest.advanceTimersByTimeAsync(0);
      expect(printer.isConnected()).toBe(false);
    },
  );

  test("lets go of a quiet printer at once, for the shop's other phone", async () => {
    const printer = createThermalPrinter();
    await printerFor(LINKS[name](printer))();
    expect(printer.isConnected()).toBe(true);
    leaveApp();
    await jest.advanceTimersByTimeAsync(0);
    expect(printer.isConnected()).toBe(false);
  });
});

describe('on a phone', () => {
  const devices = () => ({
    classic: [
      { address: ADDRESS, name: 'RPP02N', bonded: true, majorClass: 0x600, printer: createThermalPrinter() },
      { address: 'AA:01', name: 'Watch', bonded: true, type: 'LOW_ENERGY' },
      { address: 'AA:02', name: 'PT-210' },
      { address: 'AA:03' },
    ],
    ble: [bleDevice()],
  });
  const names = ({ found }) => found.map((device) => device.name);

  test.each([
    [34, ['scan', 'connect']],
    [31, ['scan', 'connect']],
    [30, ['location']],
    [24, ['location']],
  ])('API level %i asks for %j, and lists paired and nearby devices', async (apiLevel, asked) => {
    const result = await search(onPhone('classic', { ...devices(), apiLevel }).links);
    expect(phone.asked).toEqual(asked);
    expect(names(result)).toEqual(['RPP02N', 'PT-210', 'MPT-II']);
    expect(result.found[0]).toEqual({
      id: `classic:${ADDRESS}`,
      name: 'RPP02N',
      paired: true,
      imaging: true,
    });
  });

  test.each(['scan', 'connect'])('Android 12 without %s makes no Bluetooth call', async (refused) => {
    const setUp = onPhone('classic', { ...devices(), refuses: [refused], enabled: false });
    expect(await search(setUp.links)).toEqual({ found: [], failure: 'permissionDenied' });
    expect(await printerFor(setUp)()).toBe('permissionDenied');
    expect(await setUp.links.remedies.bluetoothOff()).toBe(false);
  });

  test('Android 11 without location still lists and prints to a paired printer', async () => {
    const setUp = onPhone('classic', { ...devices(), apiLevel: 30, refuses: ['location'] });
    const result = await search(setUp.links);
    expect([names(result), result.failure]).toEqual([['RPP02N'], 'locationNeeded']);
    expect(await printerFor(setUp)()).toBe('sent');
  });

  test('Bluetooth that is off can be turned on, unless the owner declines', async () => {
    const setUp = onPhone('classic', { ...devices(), enabled: false, agreesToEnable: false });
    const print = printerFor(setUp);
    expect(await print()).toBe('bluetoothOff');
    expect(await setUp.links.remedies.bluetoothOff()).toBe(false);
    phone.agreesToEnable = true;
    expect(await setUp.links.remedies.bluetoothOff()).toBe(true);
    expect(await print()).toBe('sent');
  });

  test('a search ends before a connection, and never starts after its picker has closed', async () => {
    const setUp = onPhone('classic', devices());
    await search(setUp.links);
    expect(phone.bleScanning).toBe(true);
    await printerFor(setUp)();
    expect([phone.bleScanning, phone.endDiscovery]).toEqual([false, null]);
    await Promise.all([search(setUp.links), setUp.links.stopSearch()]);
    expect([phone.bleScanning, phone.endDiscovery]).toEqual([false, null]);
  });

  test.each([
    ['toyPrinter', TOY_SERVICE],
    ['notAPrinter', '0000180d-0000-1000-8000-00805f9b34fb'],
  ])('%s is named, and sent nothing', async (reason, service) => {
    const printer = createThermalPrinter();
    expect(await printerFor(onPhone('ble', { ble: [bleDevice(printer, { service, write: 'any' })] }))()).toBe(
      reason,
    );
    expect([printer.receivedBytes, printer.isConnected()]).toEqual([0, false]);
  });
});
