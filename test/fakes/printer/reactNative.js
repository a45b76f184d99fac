import { EventEmitter } from 'node:events';
import { createBluetoothPhone } from '../android/bluetoothPhone.js';

const events = new EventEmitter().setMaxListeners(0);

export const phone = createBluetoothPhone((event, body) => events.emit(event, body));

export const NativeModules = phone.modules;
export const Linking = {};
export const Platform = { OS: 'android', Version: phone.apiLevel };
export const AppState = { currentState: 'active', addEventListener: () => ({ remove() {} }) };

export const PermissionsAndroid = {
  PERMISSIONS: new Proxy({}, { get: (_, name) => `android.permission.${name}` }),
  RESULTS: { GRANTED: 'granted' },
  requestMultiple: phone.requestMultiple,
};

export class NativeEventEmitter {
  addListener(event, listener) {
    events.on(event, listener);
    return { remove: () => events.off(event, listener) };
  }
}
