import { useEffect, useEffectEvent } from 'react';

// Has a phone browser's Back gesture call `onBack` instead of leaving the page. Android's Modal does so itself.
export function useBackGesture(onBack) {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (!globalThis.CloseWatcher) return undefined;
    const watcher = new globalThis.CloseWatcher();
    watcher.onclose = () => back();
    // The Modal takes Escape, which the browser would otherwise count as a second request.
    const onKeyDown = (event) => event.key === 'Escape' && event.preventDefault();
    window.addEventListener('keydown', onKeyDown, true);
    return () => {
      watcher.destroy();
      window.removeEventListener('keydown', onKeyDown, true);
    };
  }, []);
}
