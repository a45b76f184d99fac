// Runs `work` once the next frame is on screen, so that what matters most never waits for it.
// A hidden window draws no frames.
export const afterFrame = (work) =>
  globalThis.document?.hidden ? setTimeout(work) : requestAnimationFrame(() => setTimeout(work));
