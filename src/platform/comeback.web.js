// NetInfo is no use here: in Chromium it misses the `online` event, and it polls the server.
export function watchComeback(listener) {
  const onVisibility = () => document.hidden || listener();
  window.addEventListener('online', listener);
  document.addEventListener('visibilitychange', onVisibility);
  return () => {
    window.removeEventListener('online', listener);
    document.removeEventListener('visibilitychange', onVisibility);
  };
}
