export const EXPENSES_ROUTES = ['Expenses', 'ExpenseForm'];
