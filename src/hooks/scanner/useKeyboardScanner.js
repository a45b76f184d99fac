import { useEffectEvent, useLayoutEffect } from 'react';
import { useIsShown } from '../common/useIsShown.js';
import { useKeyRouter } from './useKeys.js';

// While the screen is shown, `onCode` gets what a USB or Bluetooth scanner types, wherever the focus is.
// The field that had the focus gets its text back.
export function useKeyboardScanner(onCode) {
  const router = useKeyRouter();
  const shown = useIsShown();
  const handle = useEffectEvent(onCode);
  useLayoutEffect(
    () => (shown ? router.listen({ onCode: (code) => handle(code) }) : undefined),
    [router, shown],
  );
}
