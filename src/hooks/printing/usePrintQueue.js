import { useEffect } from 'react';
import { createPrinting } from '../../context/printing.js';
import { SYSTEM_PRINTER } from '../../core/receipt/printers.js';
import { useDeviceSetting } from '../common/useDeviceSettings.js';
import { useObservable } from '../common/useObservable.js';
import { useService } from '../common/useService.js';
import { useWords } from './usePrintJob.js';
import { useUnprinted } from './useUnprinted.js';

const SENT_SHOWN_MS = 4000;
const WARM_UP_AFTER_MS = 2000;

export const usePrintActions = () => useService(createPrinting);

// For the one host: which dialog is open, and the jobs that no other part of the screen tells of.
export function usePrintQueue() {
  const queue = useService(createPrinting);
  const words = useWords();
  const jobs = useObservable(queue.jobs);
  const idOnScreen = useObservable(queue.idOnScreen);
  const { list } = useUnprinted();
  const [printer] = useDeviceSetting('printer');
  const isThermal = Boolean(printer?.device) && printer.device.id !== SYSTEM_PRINTER.id;

  useEffect(() => queue.speak(words), [queue, words]);

  useEffect(() => {
    const timer = setTimeout(queue.warmUp, WARM_UP_AFTER_MS, isThermal);
    return () => clearTimeout(timer);
  }, [queue, isThermal]);

  useEffect(() => {
    const done = jobs.filter(({ state, missing }) => state === 'sent' && missing.length === 0);
    if (done.length === 0) return;
    const timer = setTimeout(() => done.forEach(queue.close), SENT_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [queue, jobs]);

  // A bill that prints while the next sale begins needs no word unless something goes wrong.
  const needsTelling = ({ state, missing, kind }) =>
    state === 'failed' || missing.length > 0 || (!kind && ['printing', 'sent'].includes(state));
  const isToldElsewhere = (job) => job.id === idOnScreen || list.some(({ id }) => id === job.id);

  return {
    dialog: useObservable(queue.dialog),
    unattended: jobs.filter((job) => needsTelling(job) && !isToldElsewhere(job)),
  };
}
