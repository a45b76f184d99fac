// Longer than the gaps between frames that a cheap camera reads, with a missed frame or two.
const OUT_OF_VIEW_MS = 1500;

// A camera reports a code many times a second. It counts again only after it has been out of view.
export function createSightings() {
  const lastSeenMs = new Map();
  return {
    isNew(code, nowMs) {
      for (const [seen, atMs] of lastSeenMs) if (nowMs - atMs > OUT_OF_VIEW_MS) lastSeenMs.delete(seen);
      const isNew = !lastSeenMs.has(code);
      lastSeenMs.set(code, nowMs);
      return isNew;
    },
  };
}
