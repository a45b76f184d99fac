import { useTranslation } from '../../locales/useTranslation.js';
import { createProductMerges } from '../../services/products/productMerges.js';
import { useAttempt } from '../common/useAttempt.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';
import { useUndoToast } from './useUndoToast.js';

// `merge` and `undo` resolve to whether they succeeded, and show their own failures.
export function useProductMerges() {
  const { t } = useTranslation();
  const merges = useService(createProductMerges);
  const tell = useUndoToast();
  const { attempt, busy } = useAttempt();
  const merge = (gone, kept) =>
    attempt(async () => {
      await merges.merge({ goneId: gone.id, keptId: kept.id });
      tell(t('products.merge.done', { name: kept.name }), () => merges.undo(gone.id));
    });
  return { busy, merge, undo: (goneId) => attempt(() => merges.undo(goneId)) };
}

export function useMergedProducts(keptId) {
  const merges = useService(createProductMerges);
  const read = () => merges.mergedInto(keptId);
  return useStoreQuery({ key: ['mergedProducts', keptId], watch: ['mergedRecords'], read }).data ?? [];
}
