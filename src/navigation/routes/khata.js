export const khataRoutes = [
  'CustomerDetail',
  'CustomerForm',
  'DailySummary',
  'Reports',
  'Expenses',
  'ExpenseForm',
];
