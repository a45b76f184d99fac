import { toByteArray } from 'base64-js';
import { createFiles } from '../../context/files.js';
import { createImages } from '../../services/media/images.js';
import { readUnsentWork } from '../../services/sync/unsentWork.js';
import { useServices } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

export function useUnsentWork() {
  const services = useServices();
  const query = useStoreQuery({ key: ['unsentWork'], watch: [], read: () => readUnsentWork(services.store) });

  async function savePhotos() {
    const { zipSync } = await import('fflate');
    const entries = {};
    for (const [at, { imageId, name }] of query.data.photos.entries()) {
      const image = await services.use(createImages).read(imageId);
      if (!image) continue;
      entries[`${at + 1} ${name.replace(/[\\/:*?"<>|]/g, ' ')}.${image.type.split('/')[1]}`] = toByteArray(
        image.base64,
      );
    }
    const bytes = zipSync(entries, { level: 0 });
    await services.use(createFiles).save({ name: 'unsent-photos.zip', mimeType: 'application/zip', bytes });
  }

  return { query, savePhotos };
}
