import { useState } from 'react';
import { createPhotoPicker } from '../../context/stock.js';
import { useService } from '../common/useService.js';

// `pick(source)` hands a compressed photo to `onPicked`, unless the owner backs out or it fails.
export function usePhotoPicker(onPicked) {
  const { pickPhoto } = useService(createPhotoPicker);
  const [failure, setFailure] = useState(null);

  async function pick(source) {
    setFailure(null);
    const photo = await pickPhoto(source).catch(setFailure);
    if (photo) onPicked(photo);
  }

  return { pick, failure };
}
