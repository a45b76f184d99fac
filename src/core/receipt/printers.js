// What both platforms know about printers.

// `reason` names its message under printing.failures in the locales.
export class PrintError extends Error {
  constructor(reason, cause) {
    super(reason, { cause });
    this.name = 'PrintError';
    this.reason = reason;
  }
}

// After these failures, some or all of the job is on paper.
export const isPartPrinted = (reason) => reason === 'linkLost' || reason === 'paperRanOut';

// An id names the link and the address on it: classic:00:11:22:33:44:55, ble:… or serial:port.
export const printerId = (link, address) => `${link}:${address}`;
export const linkOf = (id) => id.split(':')[0];
export const addressOf = (id) => id.slice(id.indexOf(':') + 1);

export const SYSTEM_PRINTER = { id: printerId('system', 'dialog'), name: null };

const short = (hex) => `0000${hex}-0000-1000-8000-00805f9b34fb`;

// The BLE services that carry ESC/POS, and the characteristic of each that takes it.
export const BLE_CHANNELS = [
  { service: short('18f0'), write: short('2af1') },
  { service: '49535343-fe7d-4ae5-8fa9-9fafd205e455', write: '49535343-8841-43f4-a8d4-ecbe34729bb3' },
  { service: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2', write: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f' },
  { service: short('ff00'), write: short('ff02') },
  { service: short('ffe0'), write: short('ffe1') },
  { service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e', write: '6e400002-b5a3-f393-e0a9-e50e24dcca9e' },
];

// Pocket photo and sticker printers, which speak no ESC/POS.
export const TOY_SERVICE = short('ae30');

export const BLE_MAX_WRITE_BYTES = 100;
export const BLE_MIN_WRITE_BYTES = 20;

// `services` are { uuid, characteristics: [{ uuid, notifies }] }. Gives the one to write to, and the one that answers.
export function findBleChannel(services) {
  if (services.some(({ uuid }) => uuid === TOY_SERVICE)) throw new PrintError('toyPrinter');
  for (const channel of BLE_CHANNELS) {
    const characteristics = services.find(({ uuid }) => uuid === channel.service)?.characteristics ?? [];
    const writer = characteristics.find(({ uuid }) => uuid === channel.write);
    if (writer) return { writer, notifier: characteristics.find(({ notifies }) => notifies) };
  }
  throw new PrintError('notAPrinter');
}

const PRINTER_NAMES =
  /print|therm|receipt|\bpos|\b(rpp|mtp|mpt|pt|xp|tm|rp|zj|sr|psf)[-_ ]?[a-z]?(\d|ii)|(58|80) ?mm/i;

export const looksLikePrinter = ({ name, services = [], imaging = false }) =>
  imaging || PRINTER_NAMES.test(name) || BLE_CHANNELS.some(({ service }) => services.includes(service));

// Likely printers first, then paired devices. Of one printer's two links, Classic is the faster.
export function rankPrinters(found) {
  const score = (device) =>
    4 * looksLikePrinter(device) + 2 * Boolean(device.paired) + (linkOf(device.id) === 'classic');
  return [...found].sort((a, b) => score(b) - score(a));
}
