import { QuickWeights } from '../../components/billing/QuickWeights.js';
import { Button } from '../../components/common/Button.js';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { GstRateField } from '../../components/common/GstRateField.js';
import { Segments } from '../../components/common/Segments.js';
import { formatRupeesShort, plainQty } from '../../core/money/format.js';
import { isLoose } from '../../core/stock/units.js';
import { useLineForm } from '../../hooks/billing/useLineForm.js';
import { useFormValue } from '../../hooks/common/useForm.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { unitText } from '../../utils/quantityText.js';

export function LineDialog({ line, soldBy, actions, onClose }) {
  const { t } = useTranslation();
  const { form, gstCharged, neededMrpPaise, raiseMrp } = useLineForm({ line, soldBy, onDone: onClose });
  const byValue = useFormValue(form, 'soldBy') === 'value';
  const unit = unitText(t, line.unit);
  const ways = [
    { value: 'quantity', label: t('common.quantity') },
    { value: 'value', label: t('billing.value') },
  ];

  function weigh(qtyMilli) {
    form.set('qtyMilli', plainQty(qtyMilli));
    form.submit();
  }

  function remove() {
    onClose();
    actions.remove(line);
  }

  return (
    <FormDialog
      form={form}
      title={line.name}
      action={<Button kind="tinted" tone="danger" label={t('common.remove')} onPress={remove} />}
      onClose={onClose}
    >
      <FormField form={form} name="soldBy" as={Segments} label={t('billing.sellBy')} options={ways} />
      {byValue && (
        <FormField autoFocus form={form} name="amountPaise" kind="amount" label={t('billing.valueLabel')} />
      )}
      {!byValue && (
        <FormField
          autoFocus
          form={form}
          name="qtyMilli"
          kind="number"
          label={t('common.quantity')}
          suffix={unit}
        />
      )}
      {!byValue && isLoose(line.unit) && <QuickWeights unit={line.unit} onWeigh={weigh} />}
      <FormField
        form={form}
        name="unitPricePaise"
        kind="amount"
        label={t('billing.priceForBill')}
        suffix={`/ ${unit}`}
      />
      {neededMrpPaise !== null && (
        <Button
          kind="tinted"
          tone="warning"
          label={t('billing.updateMrp', { mrp: formatRupeesShort(neededMrpPaise) })}
          onPress={raiseMrp}
        />
      )}
      {gstCharged && (line.gstRateBp === null || line.productId === null) && (
        <FormField form={form} name="gstRateBp" as={GstRateField} />
      )}
    </FormDialog>
  );
}
