import { Pill } from '../../components/common/Pill.js';
import { Text } from '../../components/common/Text.js';
import { QuantityChange } from '../../components/stock/QuantityChange.js';
import { formatQty, formatRupeesShort } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { quantityText } from '../../utils/quantityText.js';
import { ProductCardRow } from '../products/ProductCardRow.js';

export function CountRow({ line, onPress }) {
  const { t } = useTranslation();
  const { product, expectedMilli, countedMilli, differenceMilli, valuePaise } = line;
  const difference = (
    <>
      <QuantityChange changeMilli={differenceMilli} />
      <Text variant="caption" tone="neutral">
        {valuePaise === null ? t('stock.noCostPrice') : formatRupeesShort(valuePaise)}
      </Text>
    </>
  );
  const subtitle = (
    <Text variant="caption" tone="neutral">
      {t('stock.count.expected', {
        expected: formatQty(expectedMilli),
        found: quantityText(t, countedMilli, product.unit),
      })}
    </Text>
  );
  return (
    <ProductCardRow product={product} subtitle={subtitle} onPress={onPress}>
      {differenceMilli === 0 ? <Pill tone="success" label={t('stock.count.matches')} /> : difference}
    </ProductCardRow>
  );
}
