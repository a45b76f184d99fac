import { fromByteArray } from 'base64-js';
import { createAccountApi } from '../api/accountApi.js';
import { queueImage, thumbnailId } from './imageUploads.js';

const dataUri = ({ type, base64 }) => `data:${type};base64,${base64}`;

function insert(tx, id, { type, base64 }) {
  tx.touch('images', [{ id }]);
  return tx.run('INSERT OR IGNORE INTO images VALUES (?, ?, ?)', [id, type, base64]);
}

// Photos live in the shop's database, so they are as safe as its rows, and go when it goes.
// A photo never changes: a new one takes a new id.
export function createImages({ store, newId, use }) {
  const downloads = new Map();
  const read = (id) => store.first('SELECT type, base64 FROM images WHERE id = ?', [id]);

  async function fetchAndKeep(id) {
    try {
      const { type, bytes } = await use(createAccountApi).downloadImage(id);
      await store.write((tx) => insert(tx, id, { type, base64: fromByteArray(bytes) }));
    } finally {
      downloads.delete(id);
    }
  }

  function download(id) {
    if (!downloads.has(id)) downloads.set(id, fetchAndKeep(id));
    return downloads.get(id);
  }

  // Inside the transaction that saves the product. Gives the id for its `imageId`.
  async function saveIn(tx, { base64, thumbnailBase64, type = 'image/jpeg' }) {
    const id = newId();
    await insert(tx, id, { type, base64 });
    await insert(tx, thumbnailId(id), { type, base64: thumbnailBase64 });
    await queueImage(tx, id);
    return id;
  }

  return {
    read,
    download,
    saveIn,
    save: (photo) => store.write((tx) => saveIn(tx, photo)),

    // The local copy, or null. A full photo that isn't here yet is stood in for by its thumbnail.
    // A missing image is fetched meanwhile, and the store's `images` topic announces it.
    async uri(imageId, { thumbnail = false } = {}) {
      const id = thumbnail ? thumbnailId(imageId) : imageId;
      let image = await read(id);
      if (!image) {
        // Being offline is ordinary, and the next look tries again.
        download(id).catch(() => {});
        if (!thumbnail) image = await read(thumbnailId(imageId));
      }
      return image && dataUri(image);
    },
  };
}
