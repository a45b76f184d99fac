import { BLE_CHANNELS } from '../../../src/core/receipt/printers.js';

// navigator.bluetooth with one device, after the Web Bluetooth specification. Unlike Chromium's emulator, it answers.
export function createFakeBluetooth(printer) {
  const [{ service, write }] = BLE_CHANNELS;
  const listeners = new Set();
  let link;
  const characteristic = {
    uuid: write,
    properties: { write: true, notify: true },
    addEventListener: (_, listener) => listeners.add(listener),
    removeEventListener: (_, listener) => listeners.delete(listener),
    async startNotifications() {},
    writeValueWithResponse: async (bytes) => link.write(bytes),
  };
  const gatt = {
    async connect() {
      link = printer.connect((bytes) => {
        for (const listener of listeners) listener({ target: { value: new DataView(bytes.buffer) } });
      });
      return gatt;
    },
    disconnect: () => link.close(),
    getPrimaryServices: async () => [{ uuid: service, getCharacteristics: async () => [characteristic] }],
  };
  return {
    getAvailability: async () => true,
    requestDevice: async () => ({ id: 'printer', name: 'MPT-II', gatt }),
  };
}
