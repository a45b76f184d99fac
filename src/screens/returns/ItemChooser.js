import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Dialog } from '../../components/common/Dialog.js';
import { Card } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { SearchBox } from '../../components/common/SearchBox.js';
import { Text } from '../../components/common/Text.js';
import { productFacts, waysToSell } from '../../core/billing/cartLine.js';
import { formatRupeesShort } from '../../core/money/format.js';
import { useCatalogue } from '../../hooks/common/useCatalogue.js';
import { useListKeys } from '../../hooks/scanner/useListKeys.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { tones } from '../../styles/theme.js';
import { unitText } from '../../utils/quantityText.js';
import { ScanButton } from '../products/ScanButton.js';

const MOST_SHOWN = 12;

function priceOf(t, match) {
  const { unitPricePaise, packName, unit } = productFacts(match);
  return `${formatRupeesShort(unitPricePaise)} / ${unitText(t, packName ?? unit)}`;
}

// Goods that come back need not be in the catalogue.
export function ItemChooser({ comesBack, onPick, onCode, onClose }) {
  const { t } = useTranslation();
  const { catalogue } = useCatalogue();
  const [text, setText] = useState('');
  const name = text.trim();
  const products = name ? catalogue.search(name, MOST_SHOWN) : catalogue.mostSold(MOST_SHOWN);
  const matches = products.flatMap((product) =>
    [undefined, ...product.packs].flatMap((pack) => waysToSell({ product, pack })),
  );
  const highlighted = useListKeys(name ? matches : [], onPick, { text: name });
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
