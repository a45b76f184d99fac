import { toByteArray } from 'base64-js';
import { singleFlight } from '../../utils/singleFlight.js';
import { createAccountApi } from '../api/accountApi.js';
import { hasCode } from '../api/ApiError.js';
import { createSyncEngine } from '../sync/syncEngine.js';
import { createImages } from './images.js';
import { readMissingThumbnailIds, thumbnailId } from './imageUploads.js';

const LONGEST_WAIT_ROUNDS = 32;

// Uploads this device's photos, and fetches every product's thumbnail for use offline.
export function createImageSync({ store, use }) {
  const api = use(createAccountApi);
  const images = use(createImages);
  // For thumbnails that their device hasn't uploaded yet: id to { waitRounds, dueRound }.
  const absent = new Map();
  let round = 0;

  const record = (sql, params) =>
    store.write((tx) => {
      tx.touch('imageUploads');
      return tx.run(sql, params);
    });

  async function upload(imageId) {
    try {
      for (const id of [thumbnailId(imageId), imageId]) {
        const image = await images.read(id);
        if (image) await api.uploadImage(id, image.type, toByteArray(image.base64).buffer);
      }
    } catch (error) {
      const refused = hasCode(error, 'too_large', 'unsupported_type', 'bad_request');
      await record(
        'UPDATE imageUploads SET attempts = attempts + 1, lastError = ?, failed = ? WHERE imageId = ?',
        [error.message, refused, imageId],
      );
      if (refused) return;
      throw error;
    }
    // Only with a mark that covers the upload would a restore that lost it be noticed.
    const error = await use(createSyncEngine).sync();
    if (error) throw error;
    await record('DELETE FROM imageUploads WHERE imageId = ?', [imageId]);
  }

  async function fetchThumbnail(id) {
    const { waitRounds = 1, dueRound = 0 } = absent.get(id) ?? {};
    if (round < dueRound) return;
    try {
      await images.download(id);
    } catch (error) {
      if (!hasCode(error, 'not_found', 'bad_request')) throw error;
      absent.set(id, {
        waitRounds: Math.min(waitRounds * 2, LONGEST_WAIT_ROUNDS),
        dueRound: round + waitRounds,
      });
    }
  }

  // Resolves to the error that stopped it, or null.
  const sync = singleFlight(async () => {
    round += 1;
    try {
      const queued = await store.all('SELECT imageId FROM imageUploads WHERE NOT failed ORDER BY attempts');
      for (const { imageId } of queued) await upload(imageId);
      for (const id of await readMissingThumbnailIds(store)) await fetchThumbnail(id);
      return null;
    } catch (error) {
      return error;
    }
  });

  return { sync };
}
