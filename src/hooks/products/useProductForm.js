import { useState } from 'react';
import { chargesGst } from '../../core/gst/rates.js';
import { formatRupeesShort } from '../../core/money/format.js';
import { newProduct } from '../../core/products/product.js';
import { checkUnitChange, productFormValues, productRules } from '../../core/products/productRules.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { quantityText, unitText } from '../../utils/quantityText.js';
import { useConfirm } from '../common/useConfirm.js';
import { useForm } from '../common/useForm.js';
import { useShop } from '../common/useShop.js';
import { useNoticePermission } from '../stock/useNoticePermission.js';
import { useUnpaidQuestion } from '../stock/useUnpaidGoods.js';
import { useProductActions } from './useProductActions.js';

// Edits `product`, or with none adds one that starts from `prefill`. `shown` is the product as the form opened.
export function useProductForm({ product, prefill, onSaved }) {
  const { t } = useTranslation();
  const gstCharged = chargesGst(useShop());
  const products = useProductActions();
  const confirm = useConfirm();
  const { askIfNeverAsked } = useNoticePermission();
  const withUnpaid = useUnpaidQuestion();
  const [shown] = useState(product);

  // A new unit only corrects the name of the old one, so the owner first sees how the numbers will read.
  async function agreesToUnit({ unit, salePricePaise }, { stockMilli = product.stockMilli }) {
    if (!(await products.hasMoves(product.id))) return true;
    checkUnitChange(product.unit, unit);
    const reading = (qtyMilli, paise, name) =>
      t('products.unitChange.reading', {
        stock: quantityText(t, qtyMilli, name),
        price: formatRupeesShort(paise),
        unit: unitText(t, name),
      });
    return confirm({
      title: t('products.unitChange.title', { unit: unitText(t, unit) }),
      message: t('products.unitChange.message', {
        before: reading(product.stockMilli, product.salePricePaise, product.unit),
        after: reading(stockMilli ?? product.stockMilli, salePricePaise, unit),
      }),
      confirmLabel: t('products.unitChange.confirm'),
    });
  }

  const form = useForm({
    rules: productRules(gstCharged, shown),
    initial: productFormValues(shown ?? newProduct(prefill)),
    async onSave(values, edited) {
      if (product && 'unit' in edited && !(await agreesToUnit(values, edited))) return;
      if (product && 'stockMilli' in edited) edited.stockMilli = await withUnpaid(product, edited.stockMilli);
      await (product ? products.update(product.id, edited, shown) : products.add(values));
      if (values.lowStockMilli != null) askIfNeverAsked();
      onSaved(values.name);
    },
  });

  return { form, gstCharged, shown };
}
