import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { createBluetoothPhone } from '../../fakes/android/bluetoothPhone.js';

// Import this before the app's code: the libraries look for their native halves as they load.
export const phone = createBluetoothPhone((event, body) => DeviceEventEmitter.emit(event, body));

Object.assign(NativeModules, phone.modules);
Object.defineProperty(Platform, 'Version', { get: () => phone.apiLevel });
PermissionsAndroid.requestMultiple = phone.requestMultiple;
