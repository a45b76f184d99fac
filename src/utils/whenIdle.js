// Resolves when the screen has nothing else to do, or after a second at most.
export const whenIdle = () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
