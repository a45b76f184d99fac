import { useState } from 'react';
import { Button } from '../../components/common/Button.js';
import { Dialog } from '../../components/common/Dialog.js';
import { Row } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { View } from '../../components/common/primitives';
import { SearchBox } from '../../components/common/SearchBox.js';
import { Text } from '../../components/common/Text.js';
import { formatRupeesShort } from '../../core/money/format.js';
import { useProductChoices } from '../../hooks/voice/useProductChoices.js';
import { useTranslation } from '../../locales/useTranslation.js';

export function ProductChooser({ line, onChoose, onForget, onClose }) {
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
      {line.learnedWord && !text ? (
        <Row>
          <Text grow variant="caption" tone="neutral">
            {t('learned.used', { word: line.learnedWord, name: line.product.name })}
          </Text>
          <Button small kind="plain" label={t('learned.forget')} onPress={onForget} />
        </Row>
      ) : null}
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
