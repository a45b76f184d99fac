import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Loading } from '../../components/common/Loading.js';
import { Text } from '../../components/common/Text.js';
import { CardList, CardRow } from '../../components/stock/CardList.js';
import { ListAction } from '../../components/stock/ListAction.js';
import { useAttempt } from '../../hooks/common/useAttempt.js';
import { useMissingLevels, useSetLevels } from '../../hooks/stock/useStockFigures.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { quantityText } from '../../utils/quantityText.js';

function SuggestionRow({ suggestion: { product, levelMilli }, onAccept }) {
  const { t } = useTranslation();
  const quantity = quantityText(t, levelMilli, product.unit);
  const accept = (
    <Button
      small
      kind="tinted"
      label={t('stock.low.setLevel', { quantity })}
      aria-label={t('stock.low.setLevelFor', { name: product.name, quantity })}
      onPress={onAccept}
    />
  );
  const subtitle = t('stock.inStock', { quantity: quantityText(t, product.stockMilli, product.unit) });
  return <CardRow title={product.name} subtitle={subtitle} right={accept} />;
}

const Note = (props) => <Text variant="caption" tone="neutral" {...props} />;

export function MissingLevels() {
  const { t } = useTranslation();
  const query = useMissingLevels();
  const setLevels = useSetLevels();
  const { attempt, busy } = useAttempt();
  if (!query.data) return <Loading query={query} />;

  const { suggestions, unknownCount } = query.data;
  const accept = (accepted) => attempt(() => setLevels(accepted));
  const unknown = unknownCount > 0 && t('stock.low.noSuggestion', { count: unknownCount });
  if (suggestions.length === 0) {
    return <EmptyState icon="notifications-outline" message={unknown || t('stock.low.allHaveLevels')} />;
  }
  return (
    <>
      <CardList
        data={suggestions}
        keyExtractor={({ product }) => product.id}
        renderItem={({ item }) => <SuggestionRow suggestion={item} onAccept={() => accept([item])} />}
        ListHeaderComponent={<Note>{t('stock.low.levelsIntro')}</Note>}
        ListFooterComponent={unknown ? <Note>{unknown}</Note> : null}
      />
      <ListAction
        label={t('stock.low.setAll', { count: suggestions.length })}
        busy={busy}
        onPress={() => accept(suggestions)}
      />
    </>
  );
}
