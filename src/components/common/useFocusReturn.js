import { useEffect, useState } from 'react';

// Gives a browser's focus back to what had it before a dialog opened. The Modal looks too late for that
// when a field inside has `autoFocus`.
export function useFocusReturn() {
  const [opener] = useState(() => globalThis.document?.activeElement);
  useEffect(
    () => () => {
      if (opener && document.activeElement === document.body) opener.focus();
    },
    [opener],
  );
}
