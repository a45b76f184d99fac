import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const files = {
  // Null if the owner backs out. The size comes before the bytes, so that a huge file is never loaded.
  async pick() {
    // Android apps label a CSV with any of several types, so a filter would grey out good files.
    const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, size: file.size, read: () => file.bytes() };
  },

  // The share sheet offers Files and Drive as well as WhatsApp, and needs no storage permission.
  async save({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    await file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  // What was picked, printed or shared has a copy in the cache. The app's own fonts there are in use.
  removeCopies() {
    for (const entry of Paths.cache.list()) if (!entry.name.startsWith('ExponentAsset-')) entry.delete();
  },
};
