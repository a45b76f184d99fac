import sumBy from 'lodash/sumBy.js';
import { baseQtyMilli } from '../../core/billing/baseQty.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createCounter } from '../../services/billing/counter.js';
import { quantityText } from '../../utils/quantityText.js';
import { useConfirm } from '../common/useConfirm.js';
import { useService } from '../common/useService.js';

// Gives how much of a product is in the open cart and held bills: off the shelf, but in stock until it is paid for.
export function useUnpaidMilli() {
  const counter = useService(createCounter);
  return ({ id }) =>
    sumBy(
      counter.unsoldLines().filter(({ productId }) => productId === id),
      baseQtyMilli,
    );
}

// `withUnpaid(product, countedMilli)` resolves to the stock to save. If some of the product is in a bill that is not
// paid yet, it asks whether the figure includes that: paying will take it off.
export function useUnpaidQuestion() {
  const { t } = useTranslation();
  const unpaidOf = useUnpaidMilli();
  const confirm = useConfirm();
  return async (product, countedMilli) => {
    const unpaidMilli = countedMilli == null ? 0 : unpaidOf(product);
    if (unpaidMilli === 0) return countedMilli;
    const quantity = quantityText(t, unpaidMilli, product.unit);
    const areExtra = await confirm({
      title: t('stock.count.unpaidTitle', { quantity }),
      message: t('stock.count.unpaid', { counted: quantityText(t, countedMilli, product.unit) }),
      confirmLabel: t('stock.count.unpaidExtra'),
      cancelLabel: t('stock.count.unpaidIncluded'),
    });
    return areExtra ? countedMilli + unpaidMilli : countedMilli;
  };
}
