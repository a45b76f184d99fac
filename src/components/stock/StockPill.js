import { useTranslation } from 'react-i18next';
import { stockLevel } from '../../core/stock/level.js';
import { Pill } from '../common/Pill.js';

export const LEVEL_TONES = {
  untracked: 'neutral',
  ok: 'success',
  low: 'warning',
  out: 'danger',
  negative: 'danger',
};

export function StockPill({ product }) {
  const { t } = useTranslation();
  const level = stockLevel(product);
  return <Pill label={t(`stock.levels.${level}`)} tone={LEVEL_TONES[level]} />;
}
