import { teachesMeaning } from '../../core/search/typedOrder.js';
import { createCatalogue } from '../../services/products/catalogue.js';
import { afterFrame } from '../../utils/afterFrame.js';
import { useNewest } from '../common/useNewest.js';
import { useService } from '../common/useService.js';
import { useLearning } from './useLearning.js';

/** A function to call with the search box's text and the suggestion that was taken for it. */
export function useLearnFromPick() {
  const catalogue = useService(createCatalogue);
  const { learn } = useLearning();
  return useNewest((text, product) => {
    afterFrame(() => teachesMeaning(text.trim(), product, catalogue.index()) && learn([{ text, product }]));
  });
}
