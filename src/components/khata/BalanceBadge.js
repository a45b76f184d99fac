import { balanceSide } from '../../core/khata/balance.js';
import { balanceText } from '../../core/khata/khataText.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { Pill } from '../common/Pill.js';

const TONES = { due: 'danger', advance: 'success', settled: 'neutral' };

export const balanceTone = (balancePaise) => TONES[balanceSide(balancePaise)];

export function BalanceBadge({ balancePaise, style }) {
  const { t } = useTranslation();
  return <Pill label={balanceText(t, balancePaise)} tone={balanceTone(balancePaise)} style={style} />;
}
