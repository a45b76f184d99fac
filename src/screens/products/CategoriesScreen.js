import { useState } from 'react';
import { Button } from '../../components/common/Button.js';
import { Dialog } from '../../components/common/Dialog.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { Card } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { SearchBox } from '../../components/common/SearchBox.js';
import { Text } from '../../components/common/Text.js';
import { categoryKey } from '../../core/products/product.js';
import { categoryRules } from '../../core/products/productRules.js';
import { useAttempt } from '../../hooks/common/useAttempt.js';
import { useForm } from '../../hooks/common/useForm.js';
import { useCategories } from '../../hooks/products/useCategories.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { Screen } from '../common/Screen.js';
import { CatalogueLoading } from './CatalogueLoading.js';

const MOST_SHOWN = 100;
const FEW = 8;

function CategoryList({ categories, onPick }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = categories.filter(({ name }) => categoryKey(name).includes(categoryKey(query.trim())));
  return (
    <>
      {(categories.length > FEW || query !== '') && (
        <SearchBox label={t('products.categories.search')} value={query} onChange={setQuery} />
      )}
      {matches.length === 0 ? (
        <Text tone="muted">{t('common.noMatch')}</Text>
      ) : (
        <Card flush>
          {matches.slice(0, MOST_SHOWN).map((category) => (
            <ListRow
              chevron
              key={category.id}
              title={category.name}
              subtitle={t('products.categories.count', { count: category.count })}
              onPress={() => onPick(category)}
            />
          ))}
        </Card>
      )}
    </>
  );
}

function CategoryDialog({ category, onClose }) {
  const { t } = useTranslation();
  const { categories, rename, merge, remove } = useCategories();
  const { attempt } = useAttempt();
  const [isMerging, setMerging] = useState(false);
  const others = categories.filter(({ id }) => id !== category.id);
  const closeAfter = async (action) => (await action) && onClose();
  const form = useForm({
    rules: categoryRules,
    initial: category,
    onSave: ({ name }) => closeAfter(rename(category, name)),
  });

  if (isMerging) {
    return (
      <Dialog tall={others.length > FEW} title={t('products.categories.mergeInto')} onClose={onClose}>
        <CategoryList
          categories={others}
          onPick={(kept) => attempt(() => closeAfter(merge(category, kept)))}
        />
      </Dialog>
    );
  }
  return (
    <FormDialog form={form} title={category.name} onClose={onClose}>
      <FormField form={form} name="name" label={t('products.categories.name')} autoCapitalize="words" />
      {others.length > 0 && (
        <Button
          kind="outlined"
          icon="git-merge-outline"
          label={t('products.categories.mergeInto')}
          onPress={() => setMerging(true)}
        />
      )}
      <Button
        kind="tinted"
        tone="danger"
        icon="trash-outline"
        label={t('products.categories.delete')}
        onPress={() => attempt(() => closeAfter(remove(category)))}
      />
    </FormDialog>
  );
}

export function CategoriesScreen() {
  const { t } = useTranslation();
  const { categories } = useCategories();
  const [open, setOpen] = useState(null);
  return (
    <Screen title={t('products.categories.title')} width="form">
      {!categories && <CatalogueLoading />}
      {categories?.length === 0 && (
        <EmptyState icon="pricetags-outline" message={t('products.categories.empty')} />
      )}
      {categories?.length > 0 && <CategoryList categories={categories} onPick={setOpen} />}
      {open && <CategoryDialog category={open} onClose={() => setOpen(null)} />}
    </Screen>
  );
}
