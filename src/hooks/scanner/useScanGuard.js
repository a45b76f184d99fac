import { useTranslation } from '../../locales/useTranslation.js';
import { useToast } from '../common/useToast.js';
import { useKeyboardScanner } from './useKeyboardScanner.js';

// For a form that takes money or a quantity. A stray scan would type its code there, and its Enter would save that.
export function useScanGuard() {
  const { t } = useTranslation();
  const toast = useToast();
  useKeyboardScanner(() => toast.show(t('scanner.notHere'), { tone: 'warning' }), { passive: true });
}
