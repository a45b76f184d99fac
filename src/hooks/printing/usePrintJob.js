import { useEffect } from 'react';
import { createPrinting } from '../../context/printing.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { isUnderWay } from '../../services/printing/printQueue.js';
import { useObservable } from '../common/useObservable.js';
import { useService } from '../common/useService.js';

// Follows the latest job of one key. While `showsStatus`, its status is the caller's to show.
export function usePrintJob(key, { showsStatus = false } = {}) {
  const { i18n } = useTranslation();
  const queue = useService(createPrinting);
  const job = useObservable(queue.jobs).find((held) => held.key === key);

  useEffect(() => {
    if (!showsStatus) return;
    const { keyOnScreen } = queue;
    keyOnScreen.set(key);
    return () => void (keyOnScreen.get() === key && keyOnScreen.set(null));
  }, [queue, key, showsStatus]);

  const asJob = (request) => ({ ...request, key, language: i18n.language });
  return {
    job,
    busy: isUnderWay(job),
    print: (request) => queue.print(asJob(request)),
    close: () => queue.close(job),
    printAutomatically: (request) => queue.printAutomatically(asJob(request)),
  };
}
