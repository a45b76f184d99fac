import { GST_RATES_BP } from '../../core/gst/rates.js';
import { formatPercent } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { Field } from './Field.js';
import { Segments } from './Segments.js';

const OPTIONS = GST_RATES_BP.map((value) => ({ value, label: formatPercent(value) }));

export function GstRateField({ label, error, hint, ...props }) {
  const { t } = useTranslation();
  const name = label ?? t('common.gstRate');
  return (
    <Field label={name} error={error} hint={hint}>
      <Segments {...props} label={name} options={OPTIONS} />
    </Field>
  );
}
