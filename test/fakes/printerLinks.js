import { PrintError } from '../../src/core/receipt/printers.js';

// Stands in for src/platform/printerLinks. `devices` are { id, name, paired, printer }.
export function createFakePrinterLinks(devices = []) {
  const radio = { on: true, permitted: true };

  function requireBluetooth() {
    if (!radio.permitted) throw new PrintError('permissionDenied');
    if (!radio.on) throw new PrintError('bluetoothOff');
  }

  return {
    radio,
    canSearch: true,
    choosers: [],
    async search(onFound) {
      requireBluetooth();
      for (const { printer, ...device } of devices) onFound(device);
    },
    async stopSearch() {},
    sleep: (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
    afterQuiet(ms, work) {
      const timer = setTimeout(work, ms);
      return () => clearTimeout(timer);
    },
    async connect(id, onBytes) {
      requireBluetooth();
      const { printer } = devices.find((device) => device.id === id);
      const link = printer.connect(onBytes);
      return {
        maxWriteBytes: printer.maxWriteBytes,
        write: async (bytes) => link.write(bytes),
        close: async () => link.close(),
      };
    },
    remedies: { bluetoothOff: async () => (radio.on = true) },
  };
}
