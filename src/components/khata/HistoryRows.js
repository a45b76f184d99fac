import { StyleSheet } from 'react-native';
import { modeOf } from '../../core/billing/payment.js';
import { momentText } from '../../core/calendar/dateText.js';
import { entryText } from '../../core/khata/khataText.js';
import { formatRupees } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { ListCard } from '../common/ListCard.js';
import { Pill } from '../common/Pill.js';
import { View } from '../common/primitives';
import { Text } from '../common/Text.js';

function Details({ row, more }) {
  const { t } = useTranslation();
  return [momentText(t, row.createdAt), more].filter(Boolean).map((line, at) => (
    <Text key={at} variant="caption" tone="muted" numberOfLines={2}>
      {line}
    </Text>
  ));
}

export function EntryRow({ entry, onPress }) {
  const { t } = useTranslation();
  const { amountPaise, balanceAfterPaise, reversed } = entry;
  const tone = amountPaise > 0 ? 'danger' : 'success';
  const amounts = (
    <View style={styles.amounts}>
      <Text variant="strong" tone={reversed ? 'muted' : tone} style={reversed && styles.undone}>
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
      subtitle={<Details row={entry} more={entry.note} />}
      right={amounts}
      onPress={onPress}
    />
  );
}

export function PurchaseRow({ bill, onPress }) {
  const { t } = useTranslation();
  const cancelled = bill.status === 'cancelled';
  const amounts = (
    <View style={styles.amounts}>
      <Text variant="strong" tone={cancelled ? 'muted' : 'text'} style={cancelled && styles.undone}>
        {formatRupees(bill.totalPaise)}
      </Text>
      <Pill
        label={t(cancelled ? 'khata.cancelled' : `modes.${modeOf(bill)}`)}
        tone={cancelled ? 'danger' : 'neutral'}
      />
    </View>
  );
  return (
    <ListCard
      title={bill.billNo}
      subtitle={<Details row={bill} more={bill.items} />}
      right={amounts}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-end' },
  undone: { textDecorationLine: 'line-through' },
});
