import { useEffect, useId, useMemo, useSyncExternalStore } from 'react';
import { createPrinting } from '../../context/printing.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { isUnderWay } from '../../services/printing/printQueue.js';
import { useService } from '../common/useService.js';

// What paper is written in.
export function useWords() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(() => ({ t, language }), [t, language]);
}

// Follows the latest job of one id, or else the caller's own. While `showsStatus`, its status is the caller's to show.
export function usePrintJob({ id: givenId, showsStatus = false } = {}) {
  const ownId = useId();
  const id = givenId ?? ownId;
  const words = useWords();
  const queue = useService(createPrinting);
  const job = useSyncExternalStore(queue.jobs.subscribe, () =>
    queue.jobs.get().find((held) => held.id === id),
  );

  useEffect(() => {
    if (!showsStatus) return;
    const { idOnScreen } = queue;
    idOnScreen.set(id);
    return () => void (idOnScreen.get() === id && idOnScreen.set(null));
  }, [queue, id, showsStatus]);

  return { job, busy: isUnderWay(job), print: (request) => queue.print({ ...request, id, words }) };
}
