import { FlatList, StyleSheet } from 'react-native';
import { AmountRow } from '../../components/common/AmountRow.js';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Card, Column } from '../../components/common/Layout.js';
import { Loading } from '../../components/common/Loading.js';
import { PeriodPicker } from '../../components/dates/PeriodPicker.js';
import { ExpenseRow } from '../../components/expenses/ExpenseRow.js';
import { periodText } from '../../core/calendar/dateText.js';
import { expenseFigures } from '../../core/reports/figures.js';
import { usePeriod } from '../../hooks/dates/usePeriod.js';
import { useExpenses } from '../../hooks/expenses/useExpenses.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { Screen } from '../common/Screen.js';

export function ExpensesScreen({ navigation }) {
  const { t } = useTranslation();
  const picker = usePeriod('month');
  const { period, today } = picker;
  const query = useExpenses(period);
  // An expense added while looking at an earlier month starts in that month.
  const add = () => navigation.navigate('ExpenseForm', period.to < today ? { day: period.to } : {});

  const header = (
    <Column style={styles.header}>
      <PeriodPicker {...picker} />
      {query.data?.length > 0 && (
        <Card>
          <AmountRow
            variant="price"
            label={t('reports.totalExpenses')}
            paise={expenseFigures(query.data).totalPaise}
            testID="monthExpenses"
          />
        </Card>
      )}
    </Column>
  );
  const empty = (
    <EmptyState icon="wallet-outline" message={t('expenses.empty', { month: periodText(t, period) })} />
  );

  return (
    <Screen
      title={t('expenses.title')}
      width="form"
      scroll={false}
      footer={<Button icon="add" label={t('expenses.add')} onPress={add} />}
    >
      <FlatList
        data={query.data}
        renderItem={({ item }) => (
          <ExpenseRow
            expense={item}
            onPress={() => navigation.navigate('ExpenseForm', { expenseId: item.id })}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={query.data ? empty : <Loading query={query} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.lg },
});
