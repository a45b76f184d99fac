import { useMemo } from 'react';
import { categoryKey } from '../../core/products/product.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createCategories } from '../../services/products/categories.js';
import { useCatalogue } from '../common/useCatalogue.js';
import { useConfirm } from '../common/useConfirm.js';
import { useService } from '../common/useService.js';
import { useUndoToast } from './useUndoToast.js';

// Each action asks first where it must, and resolves to whether it was done.
export function useCategories() {
  const { t } = useTranslation();
  const { catalogue, state } = useCatalogue();
  const service = useService(createCategories);
  const confirm = useConfirm();
  const tell = useUndoToast();
  const categories = useMemo(() => (state.loaded ? catalogue.categories() : null), [catalogue, state]);

  async function merge(gone, kept) {
    const names = { gone: gone.name, kept: kept.name };
    const agreed = await confirm({
      title: t('products.categories.mergeTitle', names),
      message: t('products.categories.mergeMessage', names),
      confirmLabel: t('products.merge.confirm'),
    });
    if (agreed) tell(t('products.merge.done', { name: kept.name }), await service.merge(gone.id, kept.id));
    return agreed;
  }

  async function rename(category, name) {
    const namesake = categories.find(
      (other) => other.id !== category.id && categoryKey(other.name) === categoryKey(name),
    );
    if (namesake) return merge(category, namesake);
    if (name !== category.name)
      tell(t('products.categories.renamed', { name }), await service.rename(category, name));
    return true;
  }

  async function remove({ id, name }) {
    const agreed = await confirm({
      title: t('products.deleteTitle', { name }),
      message: t('products.categories.deleteMessage'),
      confirmLabel: t('common.delete'),
      tone: 'danger',
    });
    if (agreed) tell(t('products.deleted', { name }), await service.remove(id));
    return agreed;
  }

  return { categories, rename, merge, remove };
}
