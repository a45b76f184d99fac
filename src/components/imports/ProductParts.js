import { StyleSheet } from 'react-native';
import { formatPercent, formatRupeesShort } from '../../core/money/format.js';
import { DEFAULT_UNIT } from '../../core/stock/units.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { quantityText, unitText } from '../../utils/quantityText.js';
import { Banner } from '../common/Banner.js';
import { GstRateField } from '../common/GstRateField.js';
import { Card, Column } from '../common/Layout.js';
import { ListRow } from '../common/ListRow.js';
import { SwitchField } from '../common/SwitchField.js';
import { Text } from '../common/Text.js';

// A product as it will be after the import, with the name and price that it had before.
export function ProductItemRow({ item: { result, held, patch, openingMilli, countedMilli } }) {
  const { t } = useTranslation();
  const priceText = ({ salePricePaise, unit }) =>
    formatRupeesShort(salePricePaise) + (unit === DEFAULT_UNIT ? '' : `/${unitText(t, unit)}`);
  const stockMilli = openingMilli ?? countedMilli;
  const fact = (field, value, show = String) =>
    value != null && `${t(`imports.field.${field}`)} ${show(value)}`;
  const facts = [
    held && patch.name && t('imports.was', { before: held.name }),
    fact('mrp', result.mrpPaise, formatRupeesShort),
    fact('stock', stockMilli, (qtyMilli) => quantityText(t, qtyMilli, result.unit)),
    fact('cost', result.costPaise, formatRupeesShort),
    result.gstRateBp != null &&
      `${result.priceIncludesGst ? '' : '+ '}GST ${formatPercent(result.gstRateBp)}`,
    result.barcode,
  ];
  const price = (
    <Column gap="none" style={styles.price}>
      <Text variant="price" tone="primary">
        {priceText(result)}
      </Text>
      {held && priceText(held) !== priceText(result) ? (
        <Text variant="small" tone="warning">
          {t('imports.was', { before: priceText(held) })}
        </Text>
      ) : null}
    </Column>
  );
  return <ListRow title={result.name} subtitle={facts.filter(Boolean).join(' · ') || null} right={price} />;
}

export function ProductQuestions({ plan, choices, onChoose }) {
  const { t } = useTranslation();
  const { withoutRate, withCost, otherStock, free } = plan;
  return (
    <>
      {withoutRate + withCost + otherStock > 0 && (
        <Card>
          {withoutRate > 0 && (
            <GstRateField
              label={t('imports.rateQuestion', { count: withoutRate })}
              hint={t('imports.rateHint')}
              value={choices.gstRateBp}
              onChange={(gstRateBp) => onChoose({ gstRateBp })}
            />
          )}
          {withCost > 0 && (
            <SwitchField
              label={t('imports.costIncludesGst')}
              value={Boolean(choices.costIncludesGst)}
              onChange={(costIncludesGst) => onChoose({ costIncludesGst })}
            />
          )}
          {otherStock > 0 && (
            <SwitchField
              label={t('imports.recount')}
              hint={t('imports.recountHint', { count: otherStock })}
              value={Boolean(choices.recount)}
              onChange={(recount) => onChoose({ recount })}
            />
          )}
        </Card>
      )}
      {free > 0 && <Banner tone="warning" message={t('imports.notice.free', { count: free })} />}
    </>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: 'flex-end' },
});
