// The app's four real links in plain Node, each to a fake printer. On Android's two, the libraries' own JavaScript
// runs, over as much of React Native as they touch.
import { registerHooks } from 'node:module';
import { BLE_CHANNELS } from '../../../src/core/receipt/printers.js';
import { createPrinterLinks as createWebLinks } from '../../../src/platform/printerLinks.web.js';
import { phone } from './reactNative.js';
import { createFakeBluetooth } from './webBluetooth.js';
import { createFakeSerial } from './webSerial.js';

const REACT_NATIVE = new URL('reactNative.js', import.meta.url).href;

registerHooks({
  resolve(name, context, next) {
    if (name === 'react-native') return { url: REACT_NATIVE, shortCircuit: true };
    if (name === 'react-native-ble-plx') return next(`${name}/lib/commonjs/index.js`, context);
    const leavesOutEnding = name.startsWith('./') && context.parentURL.includes('bluetooth-classic');
    return next(leavesOutEnding ? `${name}.js` : name, context);
  },
});
const { createPrinterLinks } = await import('../../../src/platform/printerLinks.js');

const ADDRESS = '66:22:B3:0A:1C:7E';
const [{ service, write }] = BLE_CHANNELS;
const SERVICES = { [service]: [{ uuid: write, isNotifiable: true, isWritableWithoutResponse: true }] };

function onPhone(link, device) {
  phone.reset({ [link]: [device] });
  return { links: createPrinterLinks(), id: `${link}:${ADDRESS}` };
}

async function inBrowser(link, navigator) {
  const links = createWebLinks(navigator);
  return { links, id: (await links.choose(link)).id };
}

export const LINKS = {
  Classic: (printer) => onPhone('classic', { address: ADDRESS, printer }),
  BLE: (printer) => onPhone('ble', { id: ADDRESS, mtu: 185, services: SERVICES, printer }),
  'Web Serial': (printer) => inBrowser('serial', { serial: createFakeSerial(printer) }),
  'Web Bluetooth': (printer) => inBrowser('ble', { bluetooth: createFakeBluetooth(printer) }),
};
