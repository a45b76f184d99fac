// Safari has no idle callbacks. A frame's wait lets a key press and its drawing through all the same.
const FRAME_MS = 16;

// Resolves when the screen has nothing else to do, or after a second at most.
export const whenIdle = () =>
  new Promise((resolve) =>
    globalThis.requestIdleCallback
      ? requestIdleCallback(resolve, { timeout: 1000 })
      : setTimeout(resolve, FRAME_MS),
  );
