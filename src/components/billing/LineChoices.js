import { isWeighed } from '../../core/billing/cartLine.js';
import { quickWeights } from '../../core/billing/counterRules.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { quantityText, unitText } from '../../utils/quantityText.js';
import { Column } from '../common/Layout.js';
import { Segments } from '../common/Segments.js';

const BY_VALUE = 'value';

export function QuickWeights({ unit, qtyMilli, onWeigh, onByValue }) {
  const { t } = useTranslation();
  const options = quickWeights(unit).map(({ qtyMilli: value, shown }) => ({
    value,
    label: quantityText(t, shown.qtyMilli, shown.unit),
  }));
  return (
    <Segments
      label={t('billing.quickWeights')}
      options={onByValue ? [...options, { value: BY_VALUE, label: t('billing.byValue') }] : options}
      value={qtyMilli ?? BY_VALUE}
      onChange={(value) => (value === BY_VALUE ? onByValue() : onWeigh(value))}
    />
  );
}

// The quick ways to change a line of the cart: its pack, and for loose goods its weight or value.
export function LineChoices({ line, packs = [], actions, style }) {
  const { t } = useTranslation();
  const units = [
    { value: null, label: unitText(t, line.unit) },
    ...packs.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Column gap="xs" style={style}>
      {packs.length > 0 && (
        <Segments
          label={t('billing.soldAs')}
          options={units}
          value={line.packId}
          onChange={(packId) => actions.setPack(line, packId)}
        />
      )}
      {isWeighed(line) && (
        <QuickWeights
          unit={line.unit}
          qtyMilli={line.amountPaise === null ? line.qtyMilli : null}
          onWeigh={(qtyMilli) => actions.weigh(line, qtyMilli)}
          onByValue={() => actions.edit(line, 'value')}
        />
      )}
    </Column>
  );
}
