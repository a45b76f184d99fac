import { createContext, use } from 'react';

// Holds the app's one `createTapGuard()`.
export const TapGuardContext = createContext(() => false);

// `onPress`, less the second half of a double tap that began on another control.
export function useGuardedPress(onPress) {
  const isStray = use(TapGuardContext);
  return (event) => {
    const { pageX: x, pageY: y, timestamp: timeMs, detail: count } = event?.nativeEvent ?? {};
    if (!isStray({ control: event?.currentTarget, x, y, timeMs, count })) onPress?.(event);
  };
}
