import { dayText } from '../../core/calendar/dateText.js';
import { expenseRules } from '../../core/expenses/expenseRules.js';
import { formatRupees } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createExpenses } from '../../services/expenses/expenses.js';
import { useConfirm } from '../common/useConfirm.js';
import { useForm } from '../common/useForm.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';
import { useToast } from '../common/useToast.js';

export function useExpenses(period) {
  const expenses = useService(createExpenses);
  return useStoreQuery({ key: ['expenses', period], watch: ['expenses'], read: () => expenses.list(period) });
}

export function useExpense(expenseId) {
  const expenses = useService(createExpenses);
  return useStoreQuery({
    key: ['expense', expenseId],
    watch: ['expenses'],
    read: () => expenses.get(expenseId),
  });
}

export function useExpenseForm(expense, onSaved) {
  const { t } = useTranslation();
  const toast = useToast();
  const expenses = useService(createExpenses);
  return useForm({
    rules: expenseRules,
    initial: expense,
    async onSave(values, edited) {
      // An edit leaves what another device changed meanwhile.
      await expenses.save(expense.id ? { ...edited, id: expense.id } : values);
      // The day is named, because it may lie outside the month that the list shows.
      toast.show(t('expenses.saved', { day: dayText(t, values.day) }), { tone: 'success' });
      onSaved();
    },
  });
}

export function useDeleteExpense(expense, onDeleted) {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const expenses = useService(createExpenses);
  return async () => {
    const sure = await confirm({
      title: t('expenses.delete'),
      message: t('expenses.deleteQuestion', { amount: formatRupees(expense.amountPaise) }),
      confirmLabel: t('common.delete'),
      tone: 'danger',
    });
    if (sure) expenses.remove(expense.id).then(onDeleted, toast.fail);
  };
}
