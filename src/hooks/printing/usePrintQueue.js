import { useEffect } from 'react';
import { createPrinting } from '../../context/printing.js';
import { SYSTEM_PRINTER } from '../../core/receipt/printers.js';
import { useDeviceSetting } from '../common/useDeviceSettings.js';
import { useObservable } from '../common/useObservable.js';
import { useService } from '../common/useService.js';

const SENT_SHOWN_MS = 3000;
const WARM_UP_AFTER_MS = 2000;

// { print(job), close(job), openPicker(job) }
export const usePrintActions = () => useService(createPrinting);

// For the one host: whether the picker is open, and the jobs whose own screens have been left.
export function usePrintQueue() {
  const queue = useService(createPrinting);
  const jobs = useObservable(queue.jobs);
  const keyOnScreen = useObservable(queue.keyOnScreen);
  const [printer] = useDeviceSetting('printer');
  const isThermal = Boolean(printer?.device) && printer.device.id !== SYSTEM_PRINTER.id;

  useEffect(() => {
    if (!isThermal) return;
    const timer = setTimeout(queue.warmUp, WARM_UP_AFTER_MS);
    return () => clearTimeout(timer);
  }, [queue, isThermal]);

  useEffect(() => {
    const done = jobs.filter(({ state, missing }) => state === 'sent' && missing.length === 0);
    if (done.length === 0) return;
    const timer = setTimeout(() => done.forEach(queue.close), SENT_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [queue, jobs]);

  // A bill that prints while the next sale begins needs no word unless something goes wrong.
  const needsTelling = ({ state, missing, isBill }) =>
    state === 'failed' || missing.length > 0 || (!isBill && ['printing', 'sent'].includes(state));

  return {
    pickerOpen: useObservable(queue.pickerOpen),
    unattended: jobs.filter((job) => job.key !== keyOnScreen && needsTelling(job)),
  };
}
