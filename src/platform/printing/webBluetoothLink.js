import {
  BLE_CHANNELS,
  BLE_MAX_WRITE_BYTES,
  BLE_MIN_WRITE_BYTES,
  PrintError,
  TOY_SERVICE,
  findBleChannel,
  printerId,
} from '../../core/receipt/printers.js';

const SERVICES = [...BLE_CHANNELS.map(({ service }) => service), TOY_SERVICE];

const bytesOf = (view) => new Uint8Array(view.buffer, view.byteOffset, view.byteLength);

// The browser says NotFoundError for an empty list.
const orNone = (listing) =>
  listing.catch((error) => {
    if (error.name === 'NotFoundError') return [];
    throw error;
  });

async function servicesOf(server) {
  const services = [];
  // One at a time: the browser refuses overlapping GATT calls.
  for (const service of await orNone(server.getPrimaryServices())) {
    const characteristics = (await orNone(service.getCharacteristics())).map((handle) => ({
      uuid: handle.uuid,
      notifies: handle.properties.notify,
      handle,
    }));
    services.push({ uuid: service.uuid, characteristics });
  }
  return services;
}

export function createWebBluetoothLink(bluetooth) {
  const chosen = new Map();

  // This tells of a missing or blocked adapter. Most systems don't let it see that the radio is off.
  async function requireAdapter() {
    if (!(await bluetooth.getAvailability())) throw new PrintError('bluetoothOff');
  }

  async function choose() {
    await requireAdapter();
    // Many printers don't advertise their service, so a filter would hide them.
    const device = await bluetooth.requestDevice({ acceptAllDevices: true, optionalServices: SERVICES });
    chosen.set(device.id, device);
    return { id: printerId('ble', device.id), name: device.name ?? null };
  }

  async function connect(address, onBytes) {
    await requireAdapter();
    const device = chosen.get(address) ?? (await bluetooth.getDevices?.())?.find(({ id }) => id === address);
    if (!device) throw new PrintError('forgotten');
    const server = await device.gatt.connect();
    const hear = (event) => onBytes(bytesOf(event.target.value));
    try {
      const { writer, notifier } = findBleChannel(await servicesOf(server));
      notifier?.handle.addEventListener('characteristicvaluechanged', hear);
      // A printer that won't answer can still print.
      await notifier?.handle.startNotifications().catch(() => {});
      // The browser hides the MTU. It splits an acknowledged write to fit, but cuts any other short.
      const acknowledged = writer.handle.properties.write;
      return {
        maxWriteBytes: acknowledged ? BLE_MAX_WRITE_BYTES : BLE_MIN_WRITE_BYTES,
        write: (bytes) =>
          acknowledged
            ? writer.handle.writeValueWithResponse(bytes)
            : writer.handle.writeValueWithoutResponse(bytes),
        async close() {
          notifier?.handle.removeEventListener('characteristicvaluechanged', hear);
          server.disconnect();
        },
      };
    } catch (error) {
      server.disconnect();
      throw error;
    }
  }

  return { choose, connect };
}
