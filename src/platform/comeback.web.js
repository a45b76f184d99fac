// Not NetInfo, which in Chromium follows `navigator.connection` and ignores the `online` event.
export function watchComeback(listener) {
  const onVisibility = () => document.hidden || listener();
  window.addEventListener('online', listener);
  document.addEventListener('visibilitychange', onVisibility);
  return () => {
    window.removeEventListener('online', listener);
    document.removeEventListener('visibilitychange', onVisibility);
  };
}
