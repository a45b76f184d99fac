import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { createCatalogue } from '../../services/products/catalogue.js';
import { useService } from './useService.js';

// { catalogue, state }. `state` is a new object after any change, so memoise on it.
// A hidden screen is not redrawn until it is shown again, and then only if something changed.
export function useCatalogue() {
  const catalogue = useService(createCatalogue);
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const stops = [
        catalogue.state.subscribe(() => (navigation?.isFocused() ?? true) && listener()),
        navigation?.addListener('focus', listener),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [catalogue, navigation],
  );
  return { catalogue, state: useSyncExternalStore(subscribe, catalogue.state.get) };
}
