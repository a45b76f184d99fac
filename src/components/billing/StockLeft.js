import { formatQty } from '../../core/money/format.js';
import { stockLevel } from '../../core/stock/level.js';
import { Pill } from '../common/Pill.js';

const TONES = { ok: 'neutral', low: 'warning', out: 'danger', negative: 'danger' };

// It takes its row's `t`, since each useTranslation is slow to mount.
export function StockLeft({ product, t }) {
  if (!product.tracked) return null;
  const label =
    product.stockMilli > 0
      ? t('billing.inStock', { quantity: formatQty(product.stockMilli) })
      : t('billing.outOfStock');
  return <Pill label={label} tone={TONES[stockLevel(product)]} />;
}
