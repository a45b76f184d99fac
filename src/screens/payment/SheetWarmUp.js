import { useEffect } from 'react';
import { SHEET_LIBRARIES } from '../../components/payment/Sheet.js';

// The sheet's libraries take most of a second to start on a cheap phone. They are started one at a time in
// idle moments, so that the first customer of the day doesn't wait for them.
export function SheetWarmUp() {
  useEffect(() => {
    const waiting = [...SHEET_LIBRARIES];
    let request = requestIdleCallback(function startNext() {
      waiting.shift()();
      if (waiting.length > 0) request = requestIdleCallback(startNext);
    });
    return () => cancelIdleCallback(request);
  }, []);
  return null;
}
