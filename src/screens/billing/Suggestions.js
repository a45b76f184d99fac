import { memo, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { SUGGESTION_HEIGHT, SuggestionRow } from '../../components/billing/SuggestionRow.js';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Row } from '../../components/common/Layout.js';
import { Loading } from '../../components/common/Loading.js';
import { ScrollView } from '../../components/common/primitives';
import { Text } from '../../components/common/Text.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';

const ROWS_ABOVE_HIGHLIGHT = 4;

function List({
  text,
  products,
  isNear,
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

  const addNew = { label: t('billing.addNamed'), onPress: () => onAddNew(text) };
  const quickItem = { label: t('billing.quickItem'), kind: 'outlined', onPress: () => onQuickItem(text) };
  const showsNear = isNear && products.length > 0;

  return (
    <ScrollView ref={list} keyboardShouldPersistTaps="always" onScroll={() => (scrolledRows.current = -1)}>
      {showsNear && (
        <Text role="status" tone="warning" style={styles.near}>
          {t('order.onlyNear', { name: text })}
        </Text>
      )}
      {/* Keyed by place, so that each key press reuses the rows instead of making new ones. */}
      {products.map((product, at) => (
        <SuggestionRow key={at} product={product} highlighted={at === highlight} onPress={onPress} />
      ))}
      {showsNear && (
        <Row wrap style={styles.near}>
          <Button {...addNew} />
          <Button {...quickItem} />
        </Row>
      )}
      {hasMore && <Button kind="plain" label={t('billing.showMore')} onPress={showMore} />}
      {products.length === 0 && !loaded && <Loading query={loading} />}
      {products.length === 0 && loaded && (
        <EmptyState icon="search" message={t('common.noMatch')} action={addNew}>
          <Button {...quickItem} />
        </EmptyState>
      )}
    </ScrollView>
  );
}

// A list that has left keeps its rows for the next search, which is quicker than making them again.
export const Suggestions = memo(List, (_, { isShown }) => !isShown);

const styles = StyleSheet.create({
  near: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
