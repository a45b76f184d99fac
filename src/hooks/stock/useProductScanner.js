import { createCatalogue } from '../../services/catalogue/catalogue.js';
import { useNewest } from '../common/useNewest.js';
import { useService } from '../common/useService.js';
import { useKeyboardScanner } from '../scanner/useKeyboardScanner.js';

// Looks up what a keyboard scanner types, and returns the same look-up for the camera.
// `onShared` is for a barcode that two devices each gave to a different product.
export function useProductScanner({ onFound, onUnknown, onShared, paused }) {
  const catalogue = useService(createCatalogue);

  async function lookUp(code) {
    if (paused) return;
    const products = await catalogue.byBarcode(code);
    if (products.length === 1) onFound(products[0]);
    else if (products.length === 0) onUnknown(code);
    else onShared(code);
  }

  useKeyboardScanner(lookUp);
  return useNewest(lookUp);
}
