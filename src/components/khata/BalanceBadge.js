import { StyleSheet } from 'react-native';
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

// For where the balance is what the owner came to read.
// `stacked` puts the word under the amount, to leave a name its room.
export const BalanceFigure = ({ balancePaise, text, stacked }) => (
  <Text variant={balancePaise ? 'strong' : 'caption'} tone={balanceTone(balancePaise)} style={styles.figure}>
    {stacked && balancePaise ? text.replace(' ', '\n') : text}
  </Text>
);

export function BalanceRow({ label, balancePaise }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Text grow tone="neutral">
        {label}
      </Text>
      <BalanceFigure balancePaise={balancePaise} text={balanceText(t, balancePaise)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { textAlign: 'right' },
});
