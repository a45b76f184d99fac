// Like src/platform/files. `offer` is the file that the owner picks next, and `saved` holds what was saved.
export function createFakeFiles() {
  const offered = [];
  const saved = [];
  return {
    saved,
    offer: (name, bytes) =>
      void offered.push({
        name,
        size: bytes.length,
        read: async () => bytes,
        readRange: async (start, length) => bytes.subarray(start, start + length),
      }),
    pick: async () => offered.shift() ?? null,
    save: async (file) => void saved.push(file),
    async saveInPieces(about, fill) {
      const pieces = [];
      await fill((bytes) => pieces.push(bytes));
      saved.push({ ...about, bytes: Buffer.concat(pieces) });
    },
  };
}
