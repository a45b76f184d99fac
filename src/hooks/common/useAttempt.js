import { useState } from 'react';
import { useToast } from './useToast.js';

// `attempt(work)` resolves to whether the work succeeded, and shows its failure if not.
export function useAttempt() {
  const toast = useToast();
  const [busy, setBusy] = useState(false);

  async function attempt(work) {
    setBusy(true);
    try {
      await work();
      return true;
    } catch (error) {
      toast.fail(error);
      return false;
    } finally {
      setBusy(false);
    }
  }

  return { attempt, busy };
}
