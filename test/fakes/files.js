// Like src/platform/files. `offer` is the file that the owner picks next, and `saved` holds what was saved.
export function createFakeFiles() {
  const offered = [];
  const saved = [];
  return {
    saved,
    offer: (name, bytes) => void offered.push({ name, size: bytes.length, read: async () => bytes }),
    pick: async () => offered.shift() ?? null,
    save: async (file) => void saved.push(file),
  };
}
