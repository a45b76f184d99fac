// Safari has no idle callbacks. A frame's wait lets a key press and its drawing through all the same.
const FRAME_MS = 16;

const nextIdle = () =>
  new Promise((resolve) =>
    globalThis.requestIdleCallback
      ? requestIdleCallback(resolve, { timeout: 1000 })
      : setTimeout(resolve, FRAME_MS),
  );

let awaited = Promise.resolve();

// The moments in which a screen waits for its data look idle, and work begun in one would hold that screen up.
export const notIdleUntil = (promise) => void (awaited = promise);

// Resolves when the screen has nothing else to do, or has been busy for a second.
export const whenIdle = () => awaited.then(nextIdle);
