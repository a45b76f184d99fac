// Runs `work` once the next frame is on screen, so that what matters most never waits for it.
export const afterFrame = (work) => requestAnimationFrame(() => setTimeout(work));
