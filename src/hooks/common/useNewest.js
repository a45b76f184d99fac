import { useCallback, useLayoutEffect, useRef } from 'react';

// One function for the component's life that calls the newest `callback`, so memoised rows stay as they are.
export function useNewest(callback) {
  const newest = useRef(callback);
  useLayoutEffect(() => {
    newest.current = callback;
  });
  return useCallback((...args) => newest.current(...args), []);
}
