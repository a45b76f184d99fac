// The photos that the server doesn't have yet. One row stands for a photo and its thumbnail.

const THUMBNAIL = '-thumbnail';

export const thumbnailId = (imageId) => `${imageId}${THUMBNAIL}`;

export function queueImage(tx, imageId) {
  tx.touch('imageUploads', [{ id: imageId }]);
  return tx.run('INSERT INTO imageUploads (imageId) VALUES (?)', [imageId]);
}

export function queueAllImages(tx) {
  tx.touch('imageUploads');
  return tx.run(`INSERT OR IGNORE INTO imageUploads (imageId) SELECT replace(id, ?, '') FROM images`, [
    THUMBNAIL,
  ]);
}

export function retryFailedImages(tx) {
  tx.touch('imageUploads');
  return tx.run('UPDATE imageUploads SET failed = 0 WHERE failed');
}

// In the shape of readFailedGroups.
export const readFailedImages = (reader) =>
  reader.all(
    `SELECT imageId AS id, 'images' AS "table", 1 AS rowCount, lastError,
       (SELECT name FROM products WHERE products.imageId = imageUploads.imageId) AS name
     FROM imageUploads WHERE failed`,
  );

export async function readMissingThumbnailIds(reader) {
  const missing = await reader.all(
    `SELECT DISTINCT imageId || ? AS id FROM products
     WHERE imageId IS NOT NULL AND NOT deleted AND imageId || ? NOT IN (SELECT id FROM images)`,
    [THUMBNAIL, THUMBNAIL],
  );
  return missing.map(({ id }) => id);
}
