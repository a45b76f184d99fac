import { useTranslation } from '../../locales/useTranslation.js';
import { Field } from '../common/Field.js';
import { Segments } from '../common/Segments.js';
import { payModeOptions } from './purchaseWords.js';

// With `noneLabel`, no money need change hands.
export function PayModeField({ label, noneLabel, value, onChange, onSubmitEditing }) {
  const { t } = useTranslation();
  const options = [...(noneLabel ? [{ value: null, label: noneLabel }] : []), ...payModeOptions(t)];
  return (
    <Field label={label} hint={['cash', 'bank'].includes(value) && t(`purchases.modeHints.${value}`)}>
      <Segments
        label={label}
        options={options}
        value={value}
        onChange={onChange}
        onSubmitEditing={onSubmitEditing}
      />
    </Field>
  );
}
