import { useState } from 'react';
import { Dialog } from '../../components/common/Dialog.js';
import { ListRow } from '../../components/common/ListRow.js';
import { View } from '../../components/common/primitives';
import { SearchBox } from '../../components/common/SearchBox.js';
import { Text } from '../../components/common/Text.js';
import { formatRupeesShort } from '../../core/money/format.js';
import { useProductChoices } from '../../hooks/voice/useProductChoices.js';
import { useTranslation } from '../../locales/useTranslation.js';

export function ProductChooser({ line, onChoose, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { products, isLoading } = useProductChoices(line, text);
  const searchBox = (
    <SearchBox
      label={t('order.searchOther')}
      value={text}
      autoFocus={line.choices.length === 0}
      onChange={setText}
      onSubmitEditing={() => products[0] && onChoose(products[0])}
    />
  );
  return (
    <Dialog tall title={t('order.chooseFor', { name: line.name })} header={searchBox} onClose={onClose}>
      <View>
        {products.map((product) => (
          <ListRow
            key={product.id}
            title={product.name}
            tone={product.id === line.product?.id ? 'primary' : undefined}
            right={<Text variant="strong">{formatRupeesShort(product.salePricePaise)}</Text>}
            onPress={() => onChoose(product)}
          />
        ))}
      </View>
      {products.length === 0 && text.trim() ? (
        <Text center tone="neutral">
          {t(isLoading ? 'common.loading' : 'common.noMatch')}
        </Text>
      ) : null}
    </Dialog>
  );
}
