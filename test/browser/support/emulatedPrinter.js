import { BLE_CHANNELS } from '../../../src/core/receipt/printers.js';
import { createThermalPrinter } from '../../fakes/printer/thermalPrinter.js';

const ADDRESS = '66:22:B3:0A:1C:7E';
const NAME = 'MPT-II';
const PAGE_TIMEOUT = 0x04;
const UNLIKELY_ERROR = 0x0e;

// Puts the strict fake printer behind Chromium's own Web Bluetooth, through DevTools.
// Chromium must start with --enable-features=WebBluetooth. The emulator can't send notifications,
// so this printer never tells its status.
export async function emulatePrinter(page, { state = 'powered-on' } = {}) {
  const printer = createThermalPrinter({ answersStatus: false });
  const browser = await page.context().browser().newBrowserCDPSession();
  const radio = (command, parameters) => browser.send(`BluetoothEmulation.${command}`, parameters);
  const [{ service, write }] = BLE_CHANNELS;

  await radio('enable', { state, leSupported: true });
  await radio('simulatePreconnectedPeripheral', {
    address: ADDRESS,
    name: NAME,
    manufacturerData: [],
    knownServiceUuids: [],
  });

  // The emulator forgets a device's services when it disconnects.
  async function addChannel() {
    const { serviceId } = await radio('addService', { address: ADDRESS, serviceUuid: service });
    await radio('addCharacteristic', { serviceId, characteristicUuid: write, properties: { write: true } });
  }

  // The browser may close while an answer is on its way.
  const answer = (command, parameters) => radio(command, parameters).catch(() => {});
  browser.on('BluetoothEmulation.gattOperationReceived', async ({ address, type }) => {
    if (type === 'discovery') await addChannel();
    answer('simulateGATTOperationResponse', { address, type, code: printer.inRange ? 0 : PAGE_TIMEOUT });
  });
  browser.on(
    'BluetoothEmulation.characteristicOperationReceived',
    async ({ characteristicId, type, data }) => {
      const bytes = Buffer.from(data, 'base64');
      printer.receive(bytes);
      printer.breakLinkAfterBytes -= bytes.length;
      const breaks = printer.breakLinkAfterBytes < 0;
      if (breaks) printer.breakLinkAfterBytes = Infinity;
      await answer('simulateCharacteristicOperationResponse', {
        characteristicId,
        type,
        code: breaks ? UNLIKELY_ERROR : 0,
      });
      if (breaks) await answer('simulateGATTDisconnection', { address: ADDRESS });
    },
  );

  const tab = await page.context().newCDPSession(page);
  await tab.send('DeviceAccess.enable');
  const answered = new Set();
  tab.on('DeviceAccess.deviceRequestPrompted', ({ id, devices }) => {
    if (answered.has(id) || (state === 'powered-on' && devices.length === 0)) return;
    answered.add(id);
    if (state === 'powered-on') tab.send('DeviceAccess.selectPrompt', { id, deviceId: devices[0].id });
    else tab.send('DeviceAccess.cancelPrompt', { id });
  });

  printer.setRadio = (next) => radio('setSimulatedCentralState', { state: (state = next) });
  // Its adapter, once used, does not outlast a reload, and only one can be emulated at a time.
  printer.remove = () => radio('disable').then(() => Promise.all([browser.detach(), tab.detach()]));
  return printer;
}
