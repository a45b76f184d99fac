import { stockLevel } from '../../core/stock/level.js';

export const LEVEL_TONES = {
  untracked: 'neutral',
  ok: 'success',
  low: 'warning',
  out: 'danger',
  negative: 'danger',
};

export function stockPillProps(t, product) {
  const level = stockLevel(product);
  return { label: t(`stock.levels.${level}`), tone: LEVEL_TONES[level] };
}
