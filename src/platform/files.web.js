import { getDocumentAsync } from 'expo-document-picker';

// The browser may still be reading a download when the click returns.
const KEEP_DOWNLOAD_MS = 60_000;

const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());

function download({ name, mimeType }, pieces) {
  const href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_DOWNLOAD_MS);
}

export const files = {
  async pick({ extensions }) {
    const { canceled, assets } = await getDocumentAsync({ type: extensions, base64: false });
    if (canceled || assets.length === 0) return null;
    const [{ name, size, file, uri }] = assets;
    URL.revokeObjectURL(uri);
    return {
      name,
      size,
      read: () => bytesOf(file),
      readRange: (start, length) => bytesOf(file.slice(start, start + length)),
    };
  },

  save: async ({ bytes, ...about }) => download(about, [bytes]),

  async saveInPieces(about, fill) {
    // As blobs, which the browser may keep on disk.
    const pieces = [];
    await fill((bytes) => pieces.push(new Blob([bytes])));
    download(about, pieces);
  },

  // A browser keeps none.
  removeCopies() {},
};
