import { adjustmentMilli, adjustRules } from '../../core/stock/stockRules.js';
import { createAdjustments } from '../../services/stock/adjustments.js';
import { useForm } from '../common/useForm.js';
import { useService } from '../common/useService.js';

export function useAdjustForm(productId, onSaved) {
  const adjustments = useService(createAdjustments);
  return useForm({
    rules: adjustRules,
    async onSave(values) {
      await adjustments.adjust({ ...values, productId, deltaMilli: adjustmentMilli(values) });
      onSaved();
    },
  });
}
