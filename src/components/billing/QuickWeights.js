import { quickWeights } from '../../core/billing/counterRules.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { quantityText } from '../../utils/quantityText.js';
import { Chips } from '../common/Chips.js';

const BY_VALUE = 'value';

export function QuickWeights({ unit, qtyMilli, onWeigh, onByValue }) {
  const { t } = useTranslation();
  const options = quickWeights(unit).map(({ qtyMilli: value, shown }) => ({
    value,
    label: quantityText(t, shown.qtyMilli, shown.unit),
  }));
  return (
    <Chips
      scroll
      label={t('billing.quickWeights')}
      options={onByValue ? [...options, { value: BY_VALUE, label: t('billing.byValue') }] : options}
      value={qtyMilli ?? BY_VALUE}
      onChange={(value) => (value === BY_VALUE ? onByValue() : onWeigh(value))}
    />
  );
}
