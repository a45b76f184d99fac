import { readForm } from '../../core/forms/rules.js';
import { ADJUST_REASONS, adjustmentMilli, adjustRules } from '../../core/stock/stockRules.js';
import { createAdjustments } from '../../services/stock/adjustments.js';
import { useForm, useFormValue } from '../common/useForm.js';
import { useService } from '../common/useService.js';

// `deltaMilli` is the change as typed so far, or 0 while it is blank or wrong.
export function useAdjustForm(productId, damagedMilli, onSaved) {
  const adjustments = useService(createAdjustments);
  const form = useForm({
    rules: adjustRules,
    initial: Number.isSafeInteger(damagedMilli)
      ? { direction: 'remove', reason: 'damage', qtyMilli: damagedMilli }
      : {},
    async onSave(values) {
      await adjustments.adjust({ ...values, productId, deltaMilli: adjustmentMilli(values) });
      onSaved();
    },
  });
  const { values } = readForm(adjustRules, useFormValue(form));

  function setDirection(direction) {
    form.set('direction', direction);
    form.set('reason', ADJUST_REASONS[direction][0]);
  }

  const deltaMilli = values.qtyMilli ? adjustmentMilli(values) : 0;
  return { form, direction: values.direction, setDirection, deltaMilli };
}
