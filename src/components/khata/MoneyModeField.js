import { MONEY_MODES } from '../../core/khata/entryRules.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { Field } from '../common/Field.js';
import { Segments } from '../common/Segments.js';

export function MoneyModeField({ value, onChange, onSubmitEditing }) {
  const { t } = useTranslation();
  const options = MONEY_MODES.map((mode) => ({ value: mode, label: t(`modes.${mode}`) }));
  return (
    <Field label={t('khata.mode')}>
      <Segments
        label={t('khata.mode')}
        options={options}
        value={value}
        onChange={onChange}
        onSubmitEditing={onSubmitEditing}
      />
    </Field>
  );
}
