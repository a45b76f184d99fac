import { sumOf } from '../../core/money/integers.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { AmountRow } from '../common/AmountRow.js';

const EXTRAS = ['cgstPaise', 'sgstPaise', 'igstPaise', 'otherPaise'];

export const hasBreakUp = (purchase) => ['billDiscountPaise', ...EXTRAS].some((name) => purchase[name]);

// What a purchase's total is made of. The rows add up to it.
export function PurchaseTotals({ purchase }) {
  const { t } = useTranslation();
  if (!hasBreakUp(purchase)) return null;
  const goods = sumOf(purchase.lines, 'discountPaise') > 0 ? 'afterDiscount' : 'goods';
  return (
    <>
      <AmountRow variant="caption" label={t(`purchases.totals.${goods}`)} paise={purchase.taxablePaise} />
      {EXTRAS.filter((name) => purchase[name] !== 0).map((name) => (
        <AmountRow
          key={name}
          variant="caption"
          label={t(`purchases.totals.${name}`)}
          paise={purchase[name]}
        />
      ))}
    </>
  );
}
