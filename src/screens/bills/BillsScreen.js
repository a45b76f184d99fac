import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { BillRow } from '../../components/bills/BillRow.js';
import { Chips } from '../../components/common/Chips.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Column } from '../../components/common/Layout.js';
import { Loading } from '../../components/common/Loading.js';
import { Text } from '../../components/common/Text.js';
import { PeriodPicker } from '../../components/dates/PeriodPicker.js';
import { PAYMENT_MODES } from '../../core/billing/payment.js';
import { useBillList } from '../../hooks/bills/useBillList.js';
import { usePeriod } from '../../hooks/dates/usePeriod.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { Screen } from '../common/Screen.js';
import { ScreenSearchBox } from '../common/ScreenSearchBox.js';

const PERIOD_KINDS = ['day', 'week', 'month', 'range'];

export function BillsScreen({ navigation }) {
  const { t } = useTranslation();
  const picker = usePeriod('day');
  const [mode, setMode] = useState(null);
  const [text, setText] = useState('');
  const { query, showMore } = useBillList({ ...picker.period, mode, text });
  const open = useCallback((bill) => navigation.navigate('BillDetail', { billId: bill.id }), [navigation]);
  const modes = [
    { value: null, label: t('common.all') },
    ...PAYMENT_MODES.map((value) => ({ value, label: t(`modes.${value}`) })),
  ];
  const searching = text.trim() !== '';

  const filters = (
    <Column gap="sm" style={styles.filters}>
      <ScreenSearchBox label={t('bills.search')} value={text} onChange={setText} />
      {searching ? (
        <Text tone="neutral">{t('bills.searchingAllDays')}</Text>
      ) : (
        <PeriodPicker {...picker} kinds={PERIOD_KINDS} />
      )}
      <Chips scroll label={t('payment.mode')} options={modes} value={mode} onChange={setMode} />
    </Column>
  );
  const empty = (
    <EmptyState
      icon="receipt-outline"
      message={t(searching || mode ? 'bills.noneFound' : 'bills.none')}
      action={!searching && { label: t('bills.newBill'), onPress: () => navigation.navigate('Billing') }}
    />
  );
  return (
    <Screen title={t('tabs.Bills')} scroll={false}>
      <FlatList
        data={query.data}
        renderItem={({ item }) => <BillRow row={item} onPress={open} />}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        onEndReached={showMore}
        ListHeaderComponent={filters}
        ListEmptyComponent={query.data ? empty : <Loading query={query} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { padding: space.md, paddingBottom: space.xs },
});
