import { Banner } from '../../components/common/Banner.js';
import { ChipsField } from '../../components/common/ChipsField.js';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { SwitchField } from '../../components/common/SwitchField.js';
import { DateField } from '../../components/dates/DateField.js';
import { labelRules, netUnitsFor } from '../../core/receipt/labels.js';
import { useForm, useFormValue } from '../../hooks/common/useForm.js';
import { useShop } from '../../hooks/common/useShop.js';
import { useDateField } from '../../hooks/dates/useDateField.js';
import { useLetterhead } from '../../hooks/printing/useLetterhead.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { unitText } from '../../utils/quantityText.js';

export function LabelDialog({ label, onChange, onClose }) {
  const { t } = useTranslation();
  const shop = useShop();
  const dates = useDateField();
  const letterhead = useLetterhead();
  const units = netUnitsFor(label.product);
  const form = useForm({
    rules: labelRules,
    initial: {
      count: label.count,
      packed: Boolean(label.packing),
      netUnit: units[0],
      packedDay: dates.today,
      fssai: letterhead.fssai,
      ...label.product.contents,
      ...label.packing,
    },
    async onSave({ count, packed, fssai, ...packing }, edited) {
      if (packed && 'fssai' in edited) await letterhead.save({ fssai });
      onChange({ count, packing: packed ? packing : null });
      onClose();
    },
  });
  const field = (name, props) => (
    <FormField form={form} name={name} label={t(`printing.labels.${name}`)} {...props} />
  );

  return (
    <FormDialog form={form} title={label.product.name} saveLabel={t('common.done')} onClose={onClose}>
      {field('count', { inputMode: 'numeric', selectTextOnFocus: true })}
      {field('packed', { as: SwitchField, hint: t('printing.labels.packedHint') })}
      {useFormValue(form, 'packed') && (
        <>
          {field('netMilli', { inputMode: 'decimal' })}
          {field('netUnit', {
            as: ChipsField,
            options: units.map((value) => ({ value, label: unitText(t, value) })),
          })}
          {field('packedDay', { as: DateField, ...dates })}
          {field('shelfDays', { inputMode: 'numeric' })}
          {field('fssai', { inputMode: 'numeric', hint: t('printing.labels.fssaiHint') })}
          {shop.address && shop.phone ? null : (
            <Banner tone="warning" message={t('printing.labels.needsAddress')} />
          )}
        </>
      )}
    </FormDialog>
  );
}
