import { useId } from 'react';
import { usePrintJob } from './usePrintJob.js';

// print({ title, slip }) opens the picker if it must. The app shows the job's status and any failure.
export function usePrintSlip() {
  const { print, busy } = usePrintJob(useId());
  return { print, busy };
}
