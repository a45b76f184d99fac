import { formatQty } from '../../core/money/format.js';
import { stockLevel } from '../../core/stock/level.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { Pill } from '../common/Pill.js';

const TONES = { ok: 'neutral', low: 'warning', out: 'danger', negative: 'danger' };

export function StockLeft({ product }) {
  const { t } = useTranslation();
  if (!product.tracked) return null;
  const label =
    product.stockMilli > 0
      ? t('billing.inStock', { quantity: formatQty(product.stockMilli) })
      : t('billing.outOfStock');
  return <Pill label={label} tone={TONES[stockLevel(product)]} />;
}
