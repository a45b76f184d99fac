import { createKeys } from '../../context/counterDevices.js';
import { useNewest } from '../common/useNewest.js';
import { useService } from '../common/useService.js';
import { useWhileShown } from '../common/useWhileShown.js';

export const useKeyRouter = () => useService(createKeys);

// While the screen is shown, `onKey(press)` gets keys from a PC's keyboard, and returns true for one that
// it takes. It is silent under a dialog, unless it belongs to one and says how many are open.
export function useKeys(onKey, { dialogs = 0 } = {}) {
  const router = useKeyRouter();
  const handle = useNewest((press) => press.dialogs === dialogs && onKey(press));
  useWhileShown(() => router.listen({ onKey: handle }));
}

// `shortcuts` maps a key, such as F8 or Ctrl+z, to what it does.
export const runShortcut = (shortcuts, { key }) => {
  if (!shortcuts[key]) return false;
  shortcuts[key]();
  return true;
};
