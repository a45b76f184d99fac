import { Fragment, useMemo, useState } from 'react';
import { SuggestionRow } from '../../components/billing/SuggestionRow.js';
import { Dialog } from '../../components/common/Dialog.js';
import { Card, Column } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { SearchBox } from '../../components/common/SearchBox.js';
import { Text } from '../../components/common/Text.js';
import { useAttempt } from '../../hooks/common/useAttempt.js';
import { useCatalogue } from '../../hooks/common/useCatalogue.js';
import { useKeyRouter } from '../../hooks/scanner/useKeys.js';
import { useListKeys } from '../../hooks/scanner/useListKeys.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { quantityText } from '../../utils/quantityText.js';

const MOST_SHOWN = 20;
const MOST_LOOKED_AT = 2000;

const always = () => true;

// Chooses one of the shop's products, or `withPacks` one of their packs, for `onPick({ product, pack })`.
// Before anything is typed it lists those that `isLikely` picks from the best sellers, or those named `like` this.
export function ProductChoiceDialog({
  note,
  like,
  isLikely = always,
  isAllowed = always,
  withPacks,
  onPick,
  ...props
}) {
  const { t } = useTranslation();
  const { catalogue, state } = useCatalogue();
  const { attempt, busy } = useAttempt();
  const hasKeyboard = useKeyRouter().keyboard.isPhysical;
  const [query, setQuery] = useState('');
  const wanted = query.trim() || like;
  const found = useMemo(
    () =>
      state.count > 0 && (wanted ? catalogue.search(wanted, MOST_SHOWN) : catalogue.mostSold(MOST_LOOKED_AT)),
    [catalogue, state, wanted],
  );
  const allowed = (found || []).filter(isAllowed);
  const products = wanted
    ? allowed
    : [...new Set([...allowed.filter(isLikely), ...allowed])].slice(0, MOST_SHOWN);

  const pick = (product, pack) => busy || attempt(() => onPick({ product, pack }));
  const highlighted = useListKeys(products, (product) => pick(product), { text: query });
  const header = (
    <Column gap="sm">
      {note ? <Text tone="neutral">{note}</Text> : null}
      <SearchBox autoFocus={hasKeyboard} label={t('products.search')} value={query} onChange={setQuery} />
    </Column>
  );
  return (
    <Dialog tall title={t('products.whichProduct')} header={header} {...props}>
      {products.length === 0 ? (
        <Text tone="muted">{t(query.trim() ? 'products.noMatch' : 'products.typeItsName')}</Text>
      ) : (
        <Card flush>
          {products.map((product) => (
            <Fragment key={product.id}>
              <SuggestionRow
                product={product}
                highlighted={hasKeyboard && product === highlighted}
                onPress={() => pick(product)}
              />
              {withPacks &&
                product.packs.map((pack) => (
                  <ListRow
                    key={pack.id}
                    icon="cube-outline"
                    label={`${product.name}: ${pack.name}`}
                    title={`${pack.name} · ${quantityText(t, pack.factorMilli, product.unit)}`}
                    onPress={() => pick(product, pack)}
                  />
                ))}
            </Fragment>
          ))}
        </Card>
      )}
    </Dialog>
  );
}
