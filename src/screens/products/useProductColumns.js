import { useMemo } from 'react';
import { LEVEL_TONES } from '../../components/stock/stockLevels.js';
import { chargesGst } from '../../core/gst/rates.js';
import { formatPercent, formatRupeesShort } from '../../core/money/format.js';
import { CELL_RULES, productFormValues } from '../../core/products/productRules.js';
import { stockLevel } from '../../core/stock/level.js';
import { useNewest } from '../../hooks/common/useNewest.js';
import { useShop } from '../../hooks/common/useShop.js';
import { useProductActions } from '../../hooks/products/useProductActions.js';
import { useUnpaidQuestion } from '../../hooks/stock/useUnpaidGoods.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { quantityText } from '../../utils/quantityText.js';

// The columns of the Products table. See screens/common/table/columns.js.
export function useProductColumns() {
  const { t } = useTranslation();
  const products = useProductActions();
  const withUnpaid = useNewest(useUnpaidQuestion());
  const gstCharged = chargesGst(useShop());

  return useMemo(() => {
    const column = (key, show, more) => ({
      key,
      title: t(`products.${key}`),
      text: (product) => (product[key] == null ? '' : show(product[key])),
      sortBy: (product) => product[key],
      ...more,
    });
    const money = (key, more) => column(key, formatRupeesShort, { width: 104, numeric: true, ...more });
    const edit = (key) => ({
      text: (product) => CELL_RULES[key].show(productFormValues(product)[key]),
      async save(product, typed) {
        const value = CELL_RULES[key].read(typed);
        await products.update(product.id, {
          [key]: key === 'stockMilli' ? await withUnpaid(product, value) : value,
        });
      },
    });
    return [
      column('name', String),
      column('category', String, { width: 150, optional: true, tone: () => 'neutral' }),
      money('salePricePaise', { edit: edit('salePricePaise'), tone: () => 'primary' }),
      money('mrpPaise', { edit: edit('mrpPaise'), optional: true, width: 92 }),
      column('stockMilli', null, {
        width: 112,
        numeric: true,
        text: ({ tracked, stockMilli, unit }) => (tracked ? quantityText(t, stockMilli, unit) : ''),
        sortBy: ({ tracked, stockMilli }) => (tracked ? stockMilli : null),
        tone: (product) => (stockLevel(product) === 'ok' ? undefined : LEVEL_TONES[stockLevel(product)]),
        edit: edit('stockMilli'),
      }),
      gstCharged
        ? column('gstRateBp', formatPercent, { width: 68, numeric: true, optional: true })
        : money('costPaise', { optional: true }),
    ];
  }, [t, products, withUnpaid, gstCharged]);
}
