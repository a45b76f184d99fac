import { createPrinting } from '../../context/printing.js';
import { useService } from '../common/useService.js';

// What the system can do about a failure, such as turning Bluetooth on, or null. `retry` follows if it helped.
export function usePrintRemedy(reason, retry) {
  const remedy = useService(createPrinting).links.remedies[reason];
  return remedy ? async () => (await remedy()) && retry() : null;
}
