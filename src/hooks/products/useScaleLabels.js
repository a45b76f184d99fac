import { createScaleLabels } from '../../services/products/scaleLabels.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

// { assign(label, product), remove(layoutId) }
export const useScaleLabels = () => useService(createScaleLabels);

// Undefined until they have been read.
export const useScaleLayouts = () =>
  useStoreQuery({ key: ['scaleLayouts'], watch: ['scaleLayouts'], read: useScaleLabels().layouts }).data;
