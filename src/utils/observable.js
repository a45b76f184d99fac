import { createListeners } from './listeners.js';

// A value that React can follow with useSyncExternalStore.
export function createObservable(initial) {
  const listeners = createListeners();
  let value = initial;
  return {
    get: () => value,
    subscribe: listeners.subscribe,
    set(next) {
      value = next;
      listeners.emit(next);
    },
  };
}
