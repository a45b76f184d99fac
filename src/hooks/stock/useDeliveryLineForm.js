import pick from 'lodash/pick.js';
import { changedFields } from '../../core/products/productRules.js';
import { chargesGst } from '../../core/gst/rates.js';
import { deliveryLineRules, PRICE_FIELDS } from '../../core/stock/stockRules.js';
import { createDelivery } from '../../services/stock/delivery.js';
import { useService } from '../common/useService.js';
import { useShop } from '../common/useShop.js';
import { useLineDialogForm } from './useLineDialog.js';

// `line` is the product's line in the delivery, if it has one.
export function useDeliveryLineForm({ ref, product, line, onSaved }) {
  const gstCharged = chargesGst(useShop());
  const delivery = useService(createDelivery);
  const form = useLineDialogForm({
    ref,
    rules: deliveryLineRules(gstCharged),
    initial: { ...product, ...line?.prices, qtyMilli: line?.qtyMilli },
    async onSave(values) {
      const prices = changedFields(product, pick(values, PRICE_FIELDS));
      await delivery.setLine({ productId: product.id, qtyMilli: values.qtyMilli, prices });
      onSaved();
    },
  });
  return { form, gstCharged };
}
