import { Pill } from '../../components/common/Pill.js';
import { Text } from '../../components/common/Text.js';
import { CardRow } from '../../components/stock/CardList.js';
import { QuantityChange } from '../../components/stock/QuantityChange.js';
import { Trailing } from '../../components/stock/Trailing.js';
import { formatQty, formatRupeesShort } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { quantityText } from '../../utils/quantityText.js';
import { ProductPicture } from './ProductPicture.js';

export function CountRow({ line, onPress }) {
  const { t } = useTranslation();
  const { product, expectedMilli, countedMilli, differenceMilli, valuePaise } = line;
  const difference = (
    <Trailing>
      <QuantityChange changeMilli={differenceMilli} />
      <Text variant="caption" tone="neutral">
        {valuePaise === null ? t('stock.noCostPrice') : formatRupeesShort(valuePaise)}
      </Text>
    </Trailing>
  );
  return (
    <CardRow
      title={product.name}
      subtitle={
        <Text variant="caption" tone="neutral">
          {t('stock.count.expected', {
            expected: formatQty(expectedMilli),
            found: quantityText(t, countedMilli, product.unit),
          })}
        </Text>
      }
      left={<ProductPicture product={product} />}
      right={differenceMilli === 0 ? <Pill tone="success" label={t('stock.count.matches')} /> : difference}
      onPress={onPress}
    />
  );
}
