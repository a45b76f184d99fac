import { PrintError, addressOf, linkOf } from '../core/receipt/printers.js';
import { createWebBluetoothLink } from './printing/webBluetoothLink.js';
import { createWebSerialLink } from './printing/webSerialLink.js';

// NotFoundError is a closed chooser, whether the owner changed their mind or found it empty.
const CHOOSER_FAILURES = {
  NotFoundError: 'nothingChosen',
  NotAllowedError: 'browserBlocked',
  SecurityError: 'browserBlocked',
};

const ALARM_CLOCK = 'onmessage = ({ data, ports }) => setTimeout(() => ports[0].postMessage(0), data)';

// A hidden tab's timers fire once a second at best. A worker's keep time.
function createSleep() {
  let worker;
  return (ms) =>
    new Promise((resolve) => {
      setTimeout(resolve, ms);
      if (!globalThis.document?.hidden) return;
      worker ??= new globalThis.Worker(
        URL.createObjectURL(new Blob([ALARM_CLOCK], { type: 'text/javascript' })),
      );
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = () => resolve(port1.close());
      worker.postMessage(ms, [port2]);
    });
}

export function createPrinterLinks({ serial, bluetooth } = navigator) {
  const links = {
    ...(serial && { serial: createWebSerialLink(serial) }),
    ...(bluetooth && { ble: createWebBluetoothLink(bluetooth) }),
  };

  return {
    canSearch: false,
    choosers: Object.keys(links),

    // Must be called from a tap.
    choose: (link) =>
      links[link].choose().catch((error) => {
        throw error instanceof PrintError
          ? error
          : new PrintError(CHOOSER_FAILURES[error.name] ?? 'other', error);
      }),

    async connect(id, onBytes) {
      if (!links[linkOf(id)]) throw new PrintError('noBluetooth');
      return links[linkOf(id)].connect(addressOf(id), onBytes);
    },

    sleep: createSleep(),
    afterQuiet(ms, work) {
      const timer = setTimeout(work, ms);
      return () => clearTimeout(timer);
    },
    remedies: {},
  };
}
