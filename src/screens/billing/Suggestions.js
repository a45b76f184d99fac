import { useEffect, useRef } from 'react';
import { SUGGESTION_HEIGHT, SuggestionRow } from '../../components/billing/SuggestionRow.js';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Loading } from '../../components/common/Loading.js';
import { ScrollView } from '../../components/common/primitives';
import { useTranslation } from '../../locales/useTranslation.js';

const ROWS_ABOVE_HIGHLIGHT = 4;

export function Suggestions({
  text,
  products,
  loaded,
  loading,
  hasMore,
  highlight,
  showMore,
  onPress,
  onAddNew,
  onQuickItem,
}) {
  const { t } = useTranslation();
  const list = useRef(null);
  const scrolledRows = useRef(0);

  // Scrolling forces a layout, so it is skipped while the list is at its top anyway.
  useEffect(() => {
    const rows = Math.max(0, highlight - ROWS_ABOVE_HIGHLIGHT);
    if (rows !== scrolledRows.current)
      list.current?.scrollTo({ y: rows * SUGGESTION_HEIGHT, animated: false });
    scrolledRows.current = rows;
  }, [highlight, text]);

  return (
    <ScrollView ref={list} keyboardShouldPersistTaps="always" onScroll={() => (scrolledRows.current = -1)}>
      {/* Keyed by place, so that each key press reuses the rows instead of making new ones. */}
      {products.map((product, at) => (
        <SuggestionRow key={at} product={product} highlighted={at === highlight} onPress={onPress} />
      ))}
      {hasMore && <Button kind="plain" label={t('billing.showMore')} onPress={showMore} />}
      {products.length === 0 && !loaded && <Loading query={loading} />}
      {products.length === 0 && loaded && (
        <EmptyState
          icon="search"
          message={t('common.noMatch')}
          action={{ label: t('billing.addNamed'), onPress: () => onAddNew(text) }}
        >
          <Button kind="outlined" label={t('billing.quickItem')} onPress={() => onQuickItem(text)} />
        </EmptyState>
      )}
    </ScrollView>
  );
}
