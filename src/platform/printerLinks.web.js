import { PrintError, addressOf, linkOf } from '../core/receipt/printers.js';
import { createWebBluetoothLink } from './printing/webBluetoothLink.js';
import { createWebSerialLink } from './printing/webSerialLink.js';

// NotFoundError is a closed chooser, whether the owner changed their mind or found it empty.
const CHOOSER_FAILURES = {
  NotFoundError: 'nothingChosen',
  NotAllowedError: 'browserBlocked',
  SecurityError: 'browserBlocked',
};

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

    remedies: {},
  };
}
