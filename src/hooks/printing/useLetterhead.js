import { createLetterhead } from '../../services/printing/letterhead.js';
import { useObservable } from '../common/useObservable.js';
import { useService } from '../common/useService.js';

// { logo, fssai, save(changes), saveLogo(pngBase64) }
export function useLetterhead() {
  const { current, save, saveLogo } = useService(createLetterhead);
  const { logo, fssai } = useObservable(current);
  return { logo, fssai, save, saveLogo };
}
