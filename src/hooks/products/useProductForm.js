import { useState } from 'react';
import { newProduct } from '../../core/products/product.js';
import { changedFields, productFormValues, productRules } from '../../core/products/productRules.js';
import { chargesGst } from '../../core/gst/rates.js';
import { useForm } from '../common/useForm.js';
import { useShop } from '../common/useShop.js';
import { useNoticePermission } from '../stock/useNoticePermission.js';
import { useProductActions } from './useProductActions.js';

// Edits `product`, or with none adds one that starts from `prefill`.
export function useProductForm({ product, prefill, onSaved }) {
  const gstCharged = chargesGst(useShop());
  const products = useProductActions();
  const { askIfNeverAsked } = useNoticePermission();
  const [shown] = useState(() => productFormValues(product ?? newProduct(prefill)));

  const form = useForm({
    rules: productRules(gstCharged),
    initial: shown,
    async onSave({ costIncludesGst, ...values }) {
      await (product ? products.update(product.id, changedFields(shown, values)) : products.add(values));
      if (values.lowStockMilli != null) askIfNeverAsked();
      onSaved(values.name);
    },
  });

  return { form, gstCharged };
}
