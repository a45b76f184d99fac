import { PermissionsAndroid, Platform } from 'react-native';
import Classic from 'react-native-bluetooth-classic';
import { PrintError } from '../../core/receipt/printers.js';

const ANDROID_12 = 31;

async function granted(permissions) {
  const answers = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every((permission) => answers[permission] === PermissionsAndroid.RESULTS.GRANTED);
}

// From Android 12, a Bluetooth call without these throws in native code and takes the app down.
export async function requirePermission() {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT } = PermissionsAndroid.PERMISSIONS;
  if (Platform.Version >= ANDROID_12 && !(await granted([BLUETOOTH_SCAN, BLUETOOTH_CONNECT]))) {
    throw new PrintError('permissionDenied');
  }
}

export async function requireBluetooth() {
  if (!(await Classic.isBluetoothAvailable())) throw new PrintError('noBluetooth');
  await requirePermission();
  if (!(await Classic.isBluetoothEnabled())) throw new PrintError('bluetoothOff');
}

// Before Android 12, only looking for new devices needs a permission, and it is location.
export async function requireScanPermission() {
  if (
    Platform.Version < ANDROID_12 &&
    !(await granted([PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION]))
  ) {
    throw new PrintError('locationNeeded');
  }
}
