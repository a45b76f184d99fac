import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

// Like useIsFocused, but also for parts outside any screen, which always count as shown.
export function useIsShown() {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const stops = ['focus', 'blur'].map((event) => navigation?.addListener(event, listener));
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
