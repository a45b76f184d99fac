import { Buffer } from 'buffer';
import Classic from 'react-native-bluetooth-classic';
import { printerId } from '../../core/receipt/printers.js';

const IMAGING_CLASS = 0x600;

const describe = ({ address, name, bonded, deviceClass }) => ({
  id: printerId('classic', address),
  name,
  paired: bonded,
  imaging: deviceClass?.majorClass === IMAGING_CLASS,
});

// The library gives a nameless device its address as a name.
const isCandidate = ({ type, name, address }) => type !== 'LOW_ENERGY' && name !== address;

export const pairedClassic = async () => (await Classic.getBondedDevices()).filter(isCandidate).map(describe);

export function scanClassic(onFound) {
  const report = (device) => isCandidate(device) && onFound(describe(device));
  const subscription = Classic.onDeviceDiscovered((event) => report(event.device));
  // This is refused while an earlier search is ending. It also never settles if the app is paused.
  Classic.startDiscovery().then(
    (devices) => devices.forEach(report),
    () => {},
  );
  return async () => {
    subscription.remove();
    await Classic.cancelDiscovery();
  };
}

// Android pairs with a new printer by itself, asking for its PIN.
export async function connectClassic(address, onBytes) {
  await Classic.connectToDevice(address, { connectionType: 'binary' });
  return {
    maxWriteBytes: Infinity,
    write: (bytes) => Classic.writeToDevice(address, Buffer.from(bytes)),
    // Polled, because the library's read listener throws in native code if the link has just dropped.
    poll: async () => onBytes(Buffer.from((await Classic.readFromDevice(address)) ?? '', 'base64')),
    close: () => Classic.disconnectFromDevice(address),
  };
}
