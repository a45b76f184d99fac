import { StyleSheet } from 'react-native';
import { businessDay } from '../../core/calendar/businessDay.js';
import { dayText, momentText } from '../../core/calendar/dateText.js';
import { entryText } from '../../core/khata/khataText.js';
import { formatRupees } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { BillFigures } from '../bills/BillRow.js';
import { Column, Row } from '../common/Layout.js';
import { ListCard } from '../common/ListCard.js';
import { View } from '../common/primitives';
import { Text } from '../common/Text.js';

function Details({ row, more }) {
  const { t } = useTranslation();
  // An entry that was written later has no time of day.
  const when = businessDay(row.createdAt) === row.day ? momentText(t, row.createdAt) : dayText(t, row.day);
  return [when, ...more].filter(Boolean).map((line, at) => (
    <Text key={at} variant="caption" tone="muted" numberOfLines={2}>
      {line}
    </Text>
  ));
}

function correctionText(t, { amountPaise, firstPaise, billId, refId }) {
  if (amountPaise === 0) return t(billId || refId ? 'khata.cancelled' : 'khata.removed');
  return (
    amountPaise !== firstPaise && t('khata.correctedFrom', { amount: formatRupees(Math.abs(firstPaise)) })
  );
}

export function EntryRow({ entry, onPress }) {
  const { t } = useTranslation();
  const { balanceAfterPaise } = entry;
  const undone = entry.amountPaise === 0;
  const amountPaise = undone ? entry.firstPaise : entry.amountPaise;
  const tone = amountPaise > 0 ? 'danger' : 'success';
  const amounts = (
    <View style={styles.amounts}>
      <Text variant="strong" tone={undone ? 'muted' : tone} style={undone && styles.undone}>
        {`${amountPaise > 0 ? '+' : ''}${formatRupees(amountPaise)}`}
      </Text>
      <Text variant="small" tone="neutral" testID="runningBalance">
        {t(balanceAfterPaise < 0 ? 'khata.advanceAfter' : 'khata.balanceAfter', {
          amount: formatRupees(Math.abs(balanceAfterPaise)),
        })}
      </Text>
    </View>
  );
  return (
    <ListCard
      title={entryText(t, entry)}
      subtitle={<Details row={entry} more={[entry.note, correctionText(t, entry)]} />}
      right={amounts}
      onPress={onPress}
    />
  );
}

export function PurchaseRow({ row, onPress, action }) {
  return (
    <Row gap="none">
      <Column grow>
        <ListCard
          title={row.number}
          subtitle={<Details row={row} more={[row.items]} />}
          right={<BillFigures row={row} />}
          onPress={onPress}
        />
      </Column>
      {action ? <View style={styles.action}>{action}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-end' },
  action: { marginLeft: -space.sm, marginRight: space.lg, marginBottom: space.sm },
  undone: { textDecorationLine: 'line-through' },
});
