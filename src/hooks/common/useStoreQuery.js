import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsShown } from './useIsShown.js';

// Reads, and reads again when a table or local key in `watch` changes, here or through sync.
// A hidden screen waits until it is shown, so that it never slows the counter. `read` must not give undefined.
export function useStoreQuery({ key, watch, read, enabled = true }) {
  const shown = useIsShown();
  return useQuery({
    queryKey: key,
    queryFn: () => read(),
    meta: { watch },
    enabled: enabled && shown,
    placeholderData: keepPreviousData,
  });
}
