import { Buffer } from 'buffer';
import { BleManager } from 'react-native-ble-plx';
import { BLE_MAX_WRITE_BYTES, findBleChannel, printerId } from '../../core/receipt/printers.js';

const ATT_HEADER_BYTES = 3;
const CONNECT_TIMEOUT_MS = 8000;

// The library keeps one manager. Making it touches Bluetooth, so it waits for the permissions.
const manager = () => new BleManager();

export function scanBle(onFound) {
  // A failed BLE search leaves the Classic one, which finds most printers.
  manager()
    .startDeviceScan(null, null, (_, device) => {
      const name = device?.name ?? device?.localName;
      if (name) onFound({ id: printerId('ble', device.id), name, services: device.serviceUUIDs ?? [] });
    })
    .catch(() => {});
  return () => manager().stopDeviceScan();
}

async function servicesOf(address) {
  await manager().discoverAllServicesAndCharacteristicsForDevice(address);
  const services = await manager().servicesForDevice(address);
  return Promise.all(
    services.map(async ({ uuid }) => ({
      uuid,
      characteristics: (await manager().characteristicsForDevice(address, uuid)).map((found) => ({
        uuid: found.uuid,
        service: uuid,
        notifies: found.isNotifiable,
        unacknowledged: found.isWritableWithoutResponse,
      })),
    })),
  );
}

export async function connectBle(address, onBytes) {
  const ble = manager();
  const { mtu } = await ble.connectToDevice(address, {
    requestMTU: BLE_MAX_WRITE_BYTES + ATT_HEADER_BYTES,
    timeout: CONNECT_TIMEOUT_MS,
  });
  // Disconnecting also ends the watch for answers.
  const close = () => ble.cancelDeviceConnection(address);
  try {
    const { writer, notifier } = findBleChannel(await servicesOf(address));
    if (notifier) {
      ble.monitorCharacteristicForDevice(address, notifier.service, notifier.uuid, (_, answer) => {
        if (answer?.value) onBytes(Buffer.from(answer.value, 'base64'));
      });
    }
    const method = writer.unacknowledged
      ? 'writeCharacteristicWithoutResponseForDevice'
      : 'writeCharacteristicWithResponseForDevice';
    return {
      maxWriteBytes: Math.min(mtu - ATT_HEADER_BYTES, BLE_MAX_WRITE_BYTES),
      write: (bytes) =>
        ble[method](address, writer.service, writer.uuid, Buffer.from(bytes).toString('base64')),
      close,
    };
  } catch (error) {
    await close().catch(() => {});
    throw error;
  }
}
