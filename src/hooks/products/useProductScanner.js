import { createFeedback } from '../../context/counterDevices.js';
import { readScan } from '../../core/products/scannedCode.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createCatalogue } from '../../services/products/catalogue.js';
import { useNewest } from '../common/useNewest.js';
import { useService } from '../common/useService.js';
import { useToast } from '../common/useToast.js';
import { useKeyboardScanner } from '../scanner/useKeyboardScanner.js';

// Looks up what a keyboard scanner types, and returns the same look-up for the camera.
// `onFound(product, match)` also gets the pack or quantity that the code holds.
// `onShared` is for a barcode that two devices each gave to a different product.
// `makeWay` finishes what is open first, and the scan is refused if it resolves to false.
export function useProductScanner({ onFound, onUnknown, onShared, makeWay = () => true }) {
  const { t } = useTranslation();
  const catalogue = useService(createCatalogue);
  const feedback = useService(createFeedback);
  const toast = useToast();

  async function lookUp(code) {
    if (!(await makeWay())) {
      feedback.refused();
      toast.show(t('scanner.again', { code }), { tone: 'danger' });
      return;
    }
    const matches = await catalogue.readCode(code);
    if (matches.length === 1) return onFound(matches[0].product, matches[0]);
    // Whoever scans a carton is not looking at the screen.
    feedback.refused();
    return (matches.length === 0 ? onUnknown : onShared)(readScan(code).code);
  }

  useKeyboardScanner(lookUp);
  return useNewest(lookUp);
}
