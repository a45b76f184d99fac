import { balanceSide } from '../../core/khata/balance.js';
import { balanceText } from '../../core/khata/khataText.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { Row } from '../common/Layout.js';
import { Pill } from '../common/Pill.js';
import { Text } from '../common/Text.js';

const TONES = { due: 'danger', advance: 'success', settled: 'neutral' };

export const balanceTone = (balancePaise) => TONES[balanceSide(balancePaise)];

export function BalanceBadge({ balancePaise, style }) {
  const { t } = useTranslation();
  return <Pill label={balanceText(t, balancePaise)} tone={balanceTone(balancePaise)} style={style} />;
}

export function BalanceRow({ label, balancePaise }) {
  return (
    <Row>
      <Text grow tone="neutral">
        {label}
      </Text>
      <BalanceBadge balancePaise={balancePaise} />
    </Row>
  );
}
