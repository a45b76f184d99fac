import { useNewest } from '../common/useNewest.js';
import { useWhileShown } from '../common/useWhileShown.js';
import { useKeyRouter } from './useKeys.js';

// While the screen is shown, `onCode` gets what a USB or Bluetooth scanner types, wherever the focus is.
// The field that had the focus gets its text back. A `passive` listener needs no hidden field on Android.
export function useKeyboardScanner(onCode, { passive = false } = {}) {
  const router = useKeyRouter();
  const handle = useNewest(onCode);
  useWhileShown(() => router.listen({ onCode: handle, passive }));
}
