import { useEffectEvent, useLayoutEffect } from 'react';
import { createKeys } from '../../context/counterDevices.js';
import { useIsShown } from '../common/useIsShown.js';
import { useService } from '../common/useService.js';

export const useKeyRouter = () => useService(createKeys);

// While the screen is shown, `onKey(press)` gets keys from a PC's keyboard, and returns true for one that
// it takes. It is silent under a dialog, unless it belongs to one and says how many are open.
export function useKeys(onKey, { dialogs = 0 } = {}) {
  const router = useKeyRouter();
  const shown = useIsShown();
  const handle = useEffectEvent((press) => press.dialogs === dialogs && onKey(press));
  useLayoutEffect(
    () => (shown ? router.listen({ onKey: (press) => handle(press) }) : undefined),
    [router, shown],
  );
}

// `shortcuts` maps a key, such as F8 or Ctrl+z, to what it does.
export const runShortcut = (shortcuts, { key }) => {
  if (!shortcuts[key]) return false;
  shortcuts[key]();
  return true;
};
