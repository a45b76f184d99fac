// A counter's PC may keep the app open all day, and a browser looks for a new version only on a reload.
const CHECK_EVERY_MS = 60 * 60 * 1000;

// Keeping the app on the device is a large download, which must not hold up the first screen.
const START_DELAY_MS = 1000;

const reload = () => window.location.reload();

// Failing to reach the server is normal here. The next check tries again.
const ignoreOffline = () => {};

/**
 * Keeps the app on the device, and calls `onReady(install)` once a new version has been downloaded whole.
 * Nothing changes until `install()` restarts the app, or all its windows close. Returns a way to stop.
 */
export function watchForUpdate(onReady) {
  const workers = navigator.serviceWorker;
  if (__DEV__ || !workers) return () => {};

  function offer(worker) {
    onReady(() => {
      // Another window may have installed it, or a still newer version may have taken its place.
      if (worker.state !== 'installed') return reload();
      workers.addEventListener('controllerchange', reload);
      worker.postMessage({ type: 'SKIP_WAITING' });
    });
  }

  function follow(registration) {
    function offerWaiting() {
      // With no active worker, this is the first download and not an update.
      if (registration.waiting && registration.active) offer(registration.waiting);
    }
    registration.onupdatefound = () => registration.installing?.addEventListener('statechange', offerWaiting);
    registration.onupdatefound();
    offerWaiting();
    return registration.update();
  }

  const check = () => workers.register('/sw.js').then(follow).catch(ignoreOffline);
  const firstCheck = setTimeout(check, START_DELAY_MS);
  const laterChecks = setInterval(check, CHECK_EVERY_MS);
  window.addEventListener('online', check);

  return () => {
    clearTimeout(firstCheck);
    clearInterval(laterChecks);
    window.removeEventListener('online', check);
  };
}
