import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Dialog } from '../../components/common/Dialog.js';
import { Card } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { SearchBox } from '../../components/common/SearchBox.js';
import { Text } from '../../components/common/Text.js';
import { formatRupeesShort } from '../../core/money/format.js';
import { useCatalogue } from '../../hooks/common/useCatalogue.js';
import { useListKeys } from '../../hooks/scanner/useListKeys.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { tones } from '../../styles/theme.js';
import { unitText } from '../../utils/quantityText.js';
import { ScanButton } from '../products/ScanButton.js';

const MOST_SHOWN = 12;

const waysToSell = (product) => [
  { product },
  ...(product.oldPrice ? [{ product, atOldPrice: true }] : []),
  ...product.packs.map((pack) => ({ product, pack })),
];

function priceOf(t, { product, pack, atOldPrice }) {
  const { salePricePaise } = pack ?? (atOldPrice ? product.oldPrice : product);
  return `${formatRupeesShort(salePricePaise)} / ${unitText(t, pack?.name ?? product.unit)}`;
}

// Goods that come back need not be in the catalogue. Those that go out may be a pack, or at an old price.
export function ItemChooser({ comesBack, onPick, onCode, onClose }) {
  const { t } = useTranslation();
  const { catalogue } = useCatalogue();
  const [text, setText] = useState('');
  const name = text.trim();
  const products = name ? catalogue.search(name, MOST_SHOWN) : catalogue.mostSold(MOST_SHOWN);
  const matches = products.flatMap((product) => (comesBack ? { product } : waysToSell(product)));
  const highlighted = useListKeys(name ? matches : [], onPick);
  const search = (
    <SearchBox
      autoFocus
      maxLength={80}
      label={t('returns.findItem')}
      value={text}
      onChange={setText}
      right={<ScanButton onCode={onCode} />}
    />
  );
  return (
    <Dialog
      tall
      title={t(comesBack ? 'returns.comingBack' : 'returns.taking')}
      header={search}
      onClose={onClose}
    >
      {matches.length > 0 && (
        <Card flush>
          {matches.map((match, at) => (
            <ListRow
              key={at}
              title={match.product.name}
              right={
                <Text variant="label" tone="primary">
                  {priceOf(t, match)}
                </Text>
              }
              onPress={() => onPick(match)}
              style={match === highlighted && styles.highlighted}
            />
          ))}
        </Card>
      )}
      {name !== '' && matches.length === 0 && <Text tone="neutral">{t('common.noMatch')}</Text>}
      {name !== '' && comesBack && (
        <Button
          kind="outlined"
          label={t('returns.otherItem', { name })}
          onPress={() => onPick({ product: { name } })}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  highlighted: { backgroundColor: tones.primary.tint },
});
