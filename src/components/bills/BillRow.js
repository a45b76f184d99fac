import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { modeOf } from '../../core/billing/payment.js';
import { momentText } from '../../core/calendar/dateText.js';
import { formatRupees } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { Column } from '../common/Layout.js';
import { ListRow } from '../common/ListRow.js';
import { Pill } from '../common/Pill.js';
import { Text } from '../common/Text.js';

const TONES = { cash: 'success', upi: 'primary', credit: 'warning', split: 'neutral' };

export const BillRow = memo(function BillRow({ bill, onPress }) {
  const { t } = useTranslation();
  const mode = modeOf(bill);
  const cancelled = bill.status === 'cancelled';
  return (
    <ListRow
      testID="bill-row"
      title={[bill.billNo, bill.buyer?.name].filter(Boolean).join(' · ')}
      subtitle={[momentText(t, bill.createdAt), bill.upiRef].filter(Boolean).join(' · ')}
      onPress={() => onPress(bill)}
      right={
        <Column gap="none" style={styles.figures}>
          <Text variant="strong" style={cancelled && styles.struck}>
            {formatRupees(bill.totalPaise)}
          </Text>
          <Pill
            label={t(cancelled ? 'bills.cancelled' : `modes.${mode}`)}
            tone={cancelled ? 'danger' : TONES[mode]}
          />
        </Column>
      }
    />
  );
});

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
  struck: { textDecorationLine: 'line-through' },
});
