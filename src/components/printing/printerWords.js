import { linkOf } from '../../core/receipt/printers.js';

export const linkName = (t, device) => t(`printing.links.${linkOf(device.id)}`);

// Serial ports and the system's dialog have no names of their own.
export const printerName = (t, device) => device.name ?? linkName(t, device);

export const remedyLabel = (t, reason) =>
  t(reason === 'bluetoothOff' ? 'printing.turnOnBluetooth' : 'common.openSettings');

export function failureText(t, reason, job) {
  const why = t(`printing.failures.${reason}`);
  return job?.kind === 'bill' ? `${why} ${t('printing.billIsSaved')}` : why;
}
