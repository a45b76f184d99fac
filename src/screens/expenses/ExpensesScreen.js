import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { AmountRow } from '../../components/common/AmountRow.js';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Card, Column, Row } from '../../components/common/Layout.js';
import { Loading } from '../../components/common/Loading.js';
import { Pill } from '../../components/common/Pill.js';
import { Text } from '../../components/common/Text.js';
import { PeriodPicker } from '../../components/dates/PeriodPicker.js';
import { ExpenseRow } from '../../components/expenses/ExpenseRow.js';
import { dayText, periodText } from '../../core/calendar/dateText.js';
import { categoryName } from '../../core/expenses/expenseRules.js';
import { formatRupees } from '../../core/money/format.js';
import { expenseFigures } from '../../core/reports/figures.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { usePeriod } from '../../hooks/dates/usePeriod.js';
import { useDeleteExpense, useExpenses } from '../../hooks/expenses/useExpenses.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { MODE_TONES, space } from '../../styles/theme.js';
import { RecordList } from '../common/RecordList.js';
import { Screen } from '../common/Screen.js';

const columnsIn = (t) => {
  const category = (expense) => categoryName(expense.category, t);
  const mode = (expense) => t(`modes.${expense.mode}`);
  const note = (expense) => expense.note;
  return [
    {
      key: 'day',
      title: t('common.date'),
      width: 130,
      text: ({ day }) => dayText(t, day),
      sortBy: ({ day }) => day,
    },
    { key: 'category', title: t('expenses.category'), text: category, sortBy: category },
    { key: 'note', title: t('common.note'), optional: true, text: note, sortBy: note, tone: () => 'neutral' },
    {
      key: 'mode',
      title: t('expenses.paidBy'),
      width: 110,
      optional: true,
      sortBy: mode,
      render: (expense) => <Pill tone={MODE_TONES[expense.mode]} label={mode(expense)} />,
    },
    {
      key: 'amount',
      title: t('common.amount'),
      width: 130,
      numeric: true,
      text: ({ amountPaise }) => formatRupees(amountPaise),
      sortBy: ({ amountPaise }) => amountPaise,
    },
  ];
};

function ExpenseDetail({ expense, onEdit }) {
  const { t } = useTranslation();
  const remove = useDeleteExpense(expense);
  return (
    <Screen title={categoryName(expense.category, t)}>
      <Card>
        <Text variant="hero">{formatRupees(expense.amountPaise)}</Text>
        <Row>
          <Text grow tone="neutral">
            {dayText(t, expense.day)}
          </Text>
          <Pill tone={MODE_TONES[expense.mode]} label={t(`modes.${expense.mode}`)} />
        </Row>
        {expense.note ? <Text>{expense.note}</Text> : null}
      </Card>
      <Row>
        <Button grow kind="tinted" icon="pencil" label={t('common.edit')} onPress={onEdit} />
        <Button
          grow
          kind="outlined"
          tone="danger"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={remove}
        />
      </Row>
    </Screen>
  );
}

export function ExpensesScreen({ navigation }) {
  const { t } = useTranslation();
  const picker = usePeriod('month');
  const { period, today } = picker;
  const query = useExpenses(period);
  // An expense added while looking at an earlier month starts in that month.
  const add = () => navigation.navigate('ExpenseForm', period.to < today ? { day: period.to } : {});
  const edit = ({ id }) => navigation.navigate('ExpenseForm', { expenseId: id });
  const columns = useMemo(() => columnsIn(t), [t]);
  const wide = useIsWide();
  const addButton = <Button icon="add" label={t('expenses.add')} onPress={add} />;

  const header = (
    <Column style={[styles.header, wide && styles.wideHeader]}>
      <Column grow={wide}>
        <PeriodPicker {...picker} />
      </Column>
      {query.data?.length > 0 && (
        <Card style={wide && styles.wideTotal}>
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
      width={wide ? 'full' : 'form'}
      scroll={false}
      actions={wide && addButton}
      footer={!wide && addButton}
    >
      <RecordList
        label={t('expenses.title')}
        rows={query.data}
        columns={columns}
        header={header}
        empty={query.data ? empty : <Loading query={query} />}
        renderCard={(expense) => <ExpenseRow expense={expense} onPress={() => edit(expense)} />}
        renderDetail={(expense) => <ExpenseDetail expense={expense} onEdit={() => edit(expense)} />}
        onOpen={edit}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.lg },
  wideHeader: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm },
  wideTotal: { flex: 1, paddingVertical: 7 },
});
