import { StyleSheet } from 'react-native';
import { formatPercent, formatRupeesShort } from '../../core/money/format.js';
import { DEFAULT_UNIT } from '../../core/stock/units.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { quantityText, unitText } from '../../utils/quantityText.js';
import { Banner } from '../common/Banner.js';
import { GstRateField } from '../common/GstRateField.js';
import { Card } from '../common/Layout.js';
import { ListRow } from '../common/ListRow.js';
import { SwitchField } from '../common/SwitchField.js';
import { Text } from '../common/Text.js';
import { ChangedRow } from './PlannedRows.js';

const MOST_GROUPS_NAMED = 12;

const quantity = (qtyMilli, { unit }, t) => quantityText(t, qtyMilli, unit);
const packText = ({ name, factorMilli, ownPricePaise, ownMrpPaise, barcodes }, product, t) =>
  [
    `${name} (${quantity(factorMilli, product, t)})`,
    ownPricePaise && formatRupeesShort(ownPricePaise),
    ownMrpPaise && `MRP ${formatRupeesShort(ownMrpPaise)}`,
    ...barcodes,
  ]
    .filter(Boolean)
    .join(' ');

// Everything that an import can change, with its label and how it is shown.
const SHOWN = {
  name: ['name'],
  salePricePaise: ['price', formatRupeesShort],
  mrpPaise: ['mrp', formatRupeesShort],
  oldPrice: ['oldMrp', ({ mrpPaise }) => formatRupeesShort(mrpPaise)],
  costPaise: ['cost', formatRupeesShort],
  stockMilli: ['stock', (qtyMilli, product, t) => product.tracked && quantity(qtyMilli, product, t)],
  unit: ['unit', (unit, product, t) => unitText(t, unit)],
  barcodes: ['barcode', (codes) => codes.join(', ')],
  packs: ['packs', (packs, product, t) => packs.map((pack) => packText(pack, product, t)).join(', ')],
  gstRateBp: ['gstRate', formatPercent],
  priceIncludesGst: ['priceIncludesGst', (isSo, product, t) => t(isSo ? 'sheets.yes' : 'sheets.no')],
  category: ['category'],
  brand: ['brand'],
  hsn: ['hsn'],
  lowStockMilli: ['lowStock', quantity],
  otherNames: ['otherNames'],
};

const priceText = (t, { salePricePaise, unit }) =>
  formatRupeesShort(salePricePaise) +
  ((unit ?? DEFAULT_UNIT) === DEFAULT_UNIT ? '' : `/${unitText(t, unit)}`);

// What tells one product, or one row, from another of its name.
export const productFacts = (t, product) => [
  product.brand,
  product.salePricePaise != null && priceText(t, product),
  product.barcodes.join(', '),
];

export function ProductItemRow({ item }) {
  const { t } = useTranslation();
  const { status, result } = item;
  if (status === 'changed') return <ChangedRow item={item} shown={SHOWN} />;
  function fact(field) {
    const [label, show] = SHOWN[field];
    const text = result[field] != null && show(result[field], result, t);
    return text && `${t(`imports.field.${label}`)} ${text}`;
  }
  const facts = [
    ...['mrpPaise', 'stockMilli', 'costPaise'].map(fact),
    result.gstRateBp != null &&
      `${result.priceIncludesGst ? '' : '+ '}GST ${formatPercent(result.gstRateBp)}`,
    result.barcodes.join(', '),
    ...result.packs.map((pack) => packText(pack, result, t)),
  ];
  const price = (
    <Text variant="price" tone="primary" style={styles.price}>
      {priceText(t, result)}
    </Text>
  );
  return <ListRow title={result.name} subtitle={facts.filter(Boolean).join(' · ') || null} right={price} />;
}

export function ProductChoices({ reading: { groups = [] }, plan, choices, onChoose }) {
  const { t } = useTranslation();
  const switches = [
    { name: 'addsUnpriced', count: plan.unpriced },
    { name: 'costIncludesGst', count: plan.withCost, value: choices.costIncludesGst ?? plan.costIncludesGst },
    { name: 'recount', count: plan.otherStock },
    { name: 'keepsOldPrices', count: plan.newMrps },
    { name: 'keepsGroups', count: groups.length },
  ].filter(({ count }) => count > 0);
  const names = groups.slice(0, MOST_GROUPS_NAMED).join(', ');
  return (
    <>
      {plan.withoutRate + switches.length > 0 && (
        <Card>
          {plan.withoutRate > 0 && (
            <GstRateField
              label={t('imports.rateQuestion', { count: plan.withoutRate })}
              hint={t('imports.rateHint')}
              value={choices.gstRateBp}
              onChange={(gstRateBp) => onChoose({ gstRateBp })}
            />
          )}
          {switches.map(({ name, count, value = choices[name] }) => (
            <SwitchField
              key={name}
              label={t(`imports.choice.${name}`)}
              hint={t(`imports.choiceHint.${name}`, { count, names })}
              value={Boolean(value)}
              onChange={(isOn) => onChoose({ [name]: isOn })}
            />
          ))}
        </Card>
      )}
      {plan.free > 0 && <Banner tone="warning" message={t('imports.notice.free', { count: plan.free })} />}
    </>
  );
}

const styles = StyleSheet.create({
  price: { flexShrink: 0 },
});
