import { GST_RATES_BP } from '../../core/gst/rates.js';
import { formatPercent } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { ChipsField } from './ChipsField.js';

const OPTIONS = GST_RATES_BP.map((value) => ({ value, label: formatPercent(value) }));

export function GstRateField(props) {
  const { t } = useTranslation();
  return <ChipsField label={t('common.gstRate')} options={OPTIONS} {...props} />;
}
