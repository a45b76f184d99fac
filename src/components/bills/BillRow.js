import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { momentText } from '../../core/calendar/dateText.js';
import { formatRupees } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { MODE_TONES } from '../../styles/theme.js';
import { Column } from '../common/Layout.js';
import { ListRow } from '../common/ListRow.js';
import { Pill } from '../common/Pill.js';
import { Text } from '../common/Text.js';

// These draw a row of the bill list, which may be a bill or a return.

export function BillPill({ row: { kind, mode, undone } }) {
  const { t } = useTranslation();
  if (undone) return <Pill tone="danger" label={t(kind === 'bill' ? 'bills.cancelled' : 'returns.void')} />;
  if (kind === 'return') return <Pill label={t('returns.one')} />;
  return <Pill tone={MODE_TONES[mode]} label={t(`modes.${mode}`)} />;
}

export function BillFigures({ row }) {
  return (
    <Column gap="none" style={styles.figures}>
      <Text variant="strong" style={row.undone && styles.struck}>
        {formatRupees(row.totalPaise)}
      </Text>
      <BillPill row={row} />
    </Column>
  );
}

export const BillRow = memo(function BillRow({ row, onPress, style }) {
  const { t } = useTranslation();
  return (
    <ListRow
      testID="bill-row"
      title={[row.number, row.customer].filter(Boolean).join(' · ')}
      subtitle={[momentText(t, row.createdAt), row.upiRef].filter(Boolean).join(' · ')}
      onPress={() => onPress(row)}
      right={<BillFigures row={row} />}
      style={style}
    />
  );
});

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
  struck: { textDecorationLine: 'line-through' },
});
