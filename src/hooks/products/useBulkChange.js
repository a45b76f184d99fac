import { useMemo } from 'react';
import { readForm } from '../../core/forms/rules.js';
import { chargesGst } from '../../core/gst/rates.js';
import { BULK_RULES, planBulkChange } from '../../core/products/bulkChange.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createBulkChanges } from '../../services/products/bulkChanges.js';
import { useForm, useFormValue } from '../common/useForm.js';
import { useService } from '../common/useService.js';
import { useShop } from '../common/useShop.js';
import { useUndoToast } from './useUndoToast.js';

const NO_PLAN = { changes: [], refused: [] };

// The form that changes one `field` of many products, and the `plan` of what it would do as it stands.
export function useBulkChange({ field, products, onDone }) {
  const { t } = useTranslation();
  const bulkChanges = useService(createBulkChanges);
  const gstCharged = chargesGst(useShop());
  const tell = useUndoToast();
  const form = useForm({
    rules: BULK_RULES[field],
    async onSave(values) {
      const { count, undo } = await bulkChanges.apply(
        products.map(({ id }) => id),
        { field, ...values },
      );
      if (count === 0) return;
      tell(t('products.bulk.done', { count }), undo);
      onDone();
    },
  });

  const typed = useFormValue(form);
  const plan = useMemo(() => {
    const { values, errors } = readForm(BULK_RULES[field], typed);
    return Object.keys(errors).length > 0
      ? NO_PLAN
      : planBulkChange(products, { field, ...values }, gstCharged);
  }, [field, typed, products, gstCharged]);

  return { form, plan };
}
