import { NavigationContext } from '@react-navigation/native';
import { use, useEffectEvent, useLayoutEffect } from 'react';

// Calls `start` each time the screen is shown, and what that gives when it is hidden, with no redrawing.
// A part outside any screen always counts as shown.
export function useWhileShown(start) {
  const navigation = use(NavigationContext);
  const begin = useEffectEvent(start);
  useLayoutEffect(() => {
    let shown = false;
    let stop;
    function follow(isShown) {
      if (isShown === shown) return;
      shown = isShown;
      if (shown) stop = begin();
      else stop?.();
    }
    const listeners = [
      navigation?.addListener('focus', () => follow(true)),
      navigation?.addListener('blur', () => follow(false)),
    ];
    follow(navigation?.isFocused() ?? true);
    return () => {
      listeners.forEach((remove) => remove?.());
      follow(false);
    };
  }, [navigation]);
}
