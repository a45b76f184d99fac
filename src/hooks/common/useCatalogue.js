import { useCallback, useSyncExternalStore } from 'react';
import { createCatalogue } from '../../services/catalogue/catalogue.js';
import { useIsShown } from './useIsShown.js';
import { useService } from './useService.js';

// { catalogue, state }. `state` is a new object after any change, so memoise on it.
// A hidden screen is not redrawn until it is shown again.
export function useCatalogue() {
  const catalogue = useService(createCatalogue);
  const shown = useIsShown();
  const subscribe = useCallback(
    (listener) => (shown ? catalogue.state.subscribe(listener) : () => {}),
    [catalogue, shown],
  );
  return { catalogue, state: useSyncExternalStore(subscribe, catalogue.state.get) };
}
