import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

async function withHandle(file, mode, work) {
  const handle = file.open(mode);
  try {
    return await work(handle);
  } finally {
    handle.close();
  }
}

// The share sheet offers Files and Drive as well as WhatsApp, and needs no storage permission.
async function share({ name, mimeType }, fill) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await fill(file);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export const files = {
  // Null if the owner backs out. The size comes before the bytes, so that a huge file is never loaded.
  async pick() {
    // Android apps label a CSV with any of several types, so a filter would grey out good files.
    const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (canceled) return null;
    const file = new File(assets[0].uri);
    const readRange = (start, length) =>
      withHandle(file, FileMode.ReadOnly, (handle) => {
        handle.offset = start;
        return handle.readBytes(length);
      });
    return { name: assets[0].name, size: file.size, read: () => file.bytes(), readRange };
  },

  save: ({ bytes, ...about }) => share(about, (file) => file.write(bytes)),

  // For a file too large to hold in memory. `fill` gets `write(bytes)`.
  saveInPieces(about, fill) {
    // The earlier files of its kind are as large, and have been sent on by now.
    const extension = about.name.slice(about.name.lastIndexOf('.'));
    for (const entry of Paths.cache.list()) if (entry.name.endsWith(extension)) entry.delete();
    return share(about, (file) =>
      withHandle(file, FileMode.WriteOnly, (handle) => fill((bytes) => handle.writeBytes(bytes))),
    );
  },

  // What was picked, printed or shared has a copy in the cache. The app's own fonts there are in use.
  removeCopies() {
    for (const entry of Paths.cache.list()) if (!entry.name.startsWith('ExponentAsset-')) entry.delete();
  },
};
