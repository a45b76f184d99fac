import { formatQty } from '../../core/money/format.js';
import { Text } from '../common/Text.js';

const LOOKS = {
  1: { sign: '+', tone: 'success' },
  0: { sign: '', tone: 'neutral' },
  [-1]: { sign: '−', tone: 'danger' },
};

export function QuantityChange({ changeMilli }) {
  const { sign, tone } = LOOKS[Math.sign(changeMilli)];
  return (
    <Text variant="strong" tone={tone}>
      {`${sign}${formatQty(Math.abs(changeMilli))}`}
    </Text>
  );
}
