import { getDocumentAsync } from 'expo-document-picker';

// The browser may still be reading a download when the click returns.
const KEEP_DOWNLOAD_MS = 60_000;

export const files = {
  async pick({ extensions }) {
    const { canceled, assets } = await getDocumentAsync({ type: extensions, base64: false });
    if (canceled || assets.length === 0) return null;
    const [{ name, size, file, uri }] = assets;
    URL.revokeObjectURL(uri);
    return { name, size, read: async () => new Uint8Array(await file.arrayBuffer()) };
  },

  async save({ name, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), KEEP_DOWNLOAD_MS);
  },

  // A browser keeps none.
  removeCopies() {},
};
