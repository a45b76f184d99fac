import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/common/Banner.js';
import { ChipsField } from '../../components/common/ChipsField.js';
import { FormField } from '../../components/common/FormField.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Card } from '../../components/common/Layout.js';
import { Sides } from '../../components/common/Sides.js';
import { DateField } from '../../components/dates/DateField.js';
import { categoryIcon } from '../../components/expenses/ExpenseRow.js';
import { MoneyModeField } from '../../components/khata/MoneyModeField.js';
import { isDay } from '../../core/calendar/periods.js';
import { categoryName, EXPENSE_CATEGORIES } from '../../core/expenses/expenseRules.js';
import { useToday } from '../../hooks/common/useToday.js';
import { useDateField } from '../../hooks/dates/useDateField.js';
import { useDeleteExpense, useExpense, useExpenseForm } from '../../hooks/expenses/useExpenses.js';
import { useScanGuard } from '../../hooks/scanner/useScanGuard.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { FormScreen } from '../common/FormScreen.js';
import { RecordGate } from '../common/RecordGate.js';

function ExpenseForm({ expense }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useExpenseForm(expense, navigation.goBack);
  const remove = useDeleteExpense(expense, navigation.goBack);
  const dateField = useDateField();
  useScanGuard();
  const isNew = !expense.id;
  const categories = EXPENSE_CATEGORIES.map((value) => ({
    value,
    label: categoryName(value, t),
    icon: categoryIcon(value),
  }));
  return (
    <FormScreen
      width="list"
      form={form}
      title={t(isNew ? 'expenses.add' : 'expenses.edit')}
      actions={
        !isNew && (
          <IconButton icon="trash-outline" tone="danger" label={t('expenses.delete')} onPress={remove} />
        )
      }
    >
      <Banner message={t('expenses.notStock')} />
      <Sides>
        <Card>
          <FormField
            form={form}
            name="amountPaise"
            kind="amount"
            label={t('common.amount')}
            autoFocus={isNew}
          />
          <FormField
            form={form}
            name="category"
            as={ChipsField}
            label={t('expenses.category')}
            options={categories}
          />
        </Card>
        <Card>
          <FormField form={form} name="day" as={DateField} label={t('common.date')} {...dateField} />
          <FormField form={form} name="mode" as={MoneyModeField} />
          <FormField form={form} name="note" label={t('common.note')} />
        </Card>
      </Sides>
    </FormScreen>
  );
}

function SavedExpenseForm({ expenseId }) {
  const { t } = useTranslation();
  return (
    <RecordGate query={useExpense(expenseId)} title={t('expenses.edit')} missing={t('expenses.missing')}>
      {(expense) => <ExpenseForm expense={expense} />}
    </RecordGate>
  );
}

// With no `expenseId` it adds an expense, dated `day` or today.
export function ExpenseFormScreen({ route: { params: { expenseId, day } = {} } }) {
  const today = useToday();
  if (expenseId) return <SavedExpenseForm expenseId={expenseId} />;
  return <ExpenseForm expense={{ day: isDay(day) ? day : today }} />;
}
