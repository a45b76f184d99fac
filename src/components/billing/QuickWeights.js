import { quickWeights } from '../../core/billing/counterRules.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { quantityText } from '../../utils/quantityText.js';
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

// The same for a line of the cart, which may also be sold by value.
export const LineWeights = ({ line, onWeigh, onEdit }) => (
  <QuickWeights
    unit={line.unit}
    qtyMilli={line.amountPaise === null ? line.qtyMilli : null}
    onWeigh={(qtyMilli) => onWeigh(line, qtyMilli)}
    onByValue={() => onEdit(line, 'value')}
  />
);
