import { usePrintJob } from './usePrintJob.js';

// print({ title, slip }) opens the picker if it must. The app shows the job's status and any failure.
export function usePrintSlip(options) {
  const { print, ...status } = usePrintJob(options);
  return { ...status, print: ({ title, slip }) => print({ title, slips: [{ slip }] }) };
}
