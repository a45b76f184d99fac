export function createListeners() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    emit(event) {
      for (const listener of [...listeners]) {
        // A listener's fault must not make a committed write look as if it had failed.
        try {
          listener(event);
        } catch (error) {
          console.error(error);
        }
      }
    },
  };
}
