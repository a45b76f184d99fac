import { QuickWeights } from '../../components/billing/LineChoices.js';
import { Button } from '../../components/common/Button.js';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { Segments } from '../../components/common/Segments.js';
import { isDivisible, isWeighed, lineProblem } from '../../core/billing/cartLine.js';
import { formatRupeesShort, plainQty } from '../../core/money/format.js';
import { useLineForm } from '../../hooks/billing/useLineForm.js';
import { useFormValue } from '../../hooks/common/useForm.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { unitText } from '../../utils/quantityText.js';
import { DiscountFields } from './DiscountDialog.js';
import { TaxFields } from './TaxFields.js';

export function LineDialog({ line, soldBy, refused, actions, onClose }) {
  const { t } = useTranslation();
  const { form, gstCharged, neededMrpPaise, raiseMrp } = useLineForm({ line, soldBy, refused });
  const byValue = useFormValue(form, 'soldBy') === 'value';
  const unit = line.packName ?? unitText(t, line.unit);
  const taxFields = gstCharged && <TaxFields form={form} line={line} />;
  const asksFirst = ['rate', 'taxBasis', 'noMrp'].includes(lineProblem(line, gstCharged));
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
      {asksFirst && taxFields}
      <FormField form={form} name="soldBy" as={Segments} label={t('billing.sellBy')} options={ways} />
      {byValue && (
        <FormField
          autoFocus={!asksFirst}
          form={form}
          name="amountPaise"
          kind="amount"
          label={t('billing.valueLabel')}
          hint={isDivisible(line) ? undefined : t('billing.wholePieces')}
        />
      )}
      {!byValue && (
        <FormField
          autoFocus={!asksFirst}
          form={form}
          name="qtyMilli"
          kind="number"
          label={t('common.quantity')}
          suffix={unit}
        />
      )}
      {!byValue && isWeighed(line) && <QuickWeights unit={line.unit} onWeigh={weigh} />}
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
      <DiscountFields form={form} label={t('billing.lineDiscount')} />
      {!asksFirst && taxFields}
    </FormDialog>
  );
}
