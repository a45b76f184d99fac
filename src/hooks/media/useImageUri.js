import { useEffect, useState } from 'react';
import { createImages } from '../../services/media/images.js';
import { useServices } from '../common/useService.js';

// A URI to show, or null while there is none: no `imageId`, or a photo that has not reached this device.
export function useImageUri(imageId, { thumbnail = false } = {}) {
  const services = useServices();
  const [found, setFound] = useState({});

  useEffect(() => {
    if (!imageId) return;
    let wanted = true;
    const look = () =>
      services
        .use(createImages)
        .uri(imageId, { thumbnail })
        .then((uri) => wanted && setFound({ imageId, uri }), console.warn);
    look();
    const unsubscribe = services.store.subscribe(
      ({ images }) => images?.some(({ id }) => id.startsWith(imageId)) && look(),
    );
    return () => {
      wanted = false;
      unsubscribe();
    };
  }, [services, imageId, thumbnail]);

  return imageId && found.imageId === imageId ? found.uri : null;
}
