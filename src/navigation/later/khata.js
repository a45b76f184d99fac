import { ExpenseFormScreen } from '../../screens/expenses/ExpenseFormScreen.js';
import { ExpensesScreen } from '../../screens/expenses/ExpensesScreen.js';
import { CustomerDetailScreen } from '../../screens/khata/CustomerDetailScreen.js';
import { CustomerFormScreen } from '../../screens/khata/CustomerFormScreen.js';
import { CustomersScreen } from '../../screens/khata/CustomersScreen.js';
import { DailySummaryScreen } from '../../screens/reports/DailySummaryScreen.js';
import { DashboardScreen } from '../../screens/reports/DashboardScreen.js';
import { ReportsScreen } from '../../screens/reports/ReportsScreen.js';

export const khataScreens = {
  Customers: () => CustomersScreen,
  CustomerDetail: () => CustomerDetailScreen,
  CustomerForm: () => CustomerFormScreen,
  Dashboard: () => DashboardScreen,
  DailySummary: () => DailySummaryScreen,
  Reports: () => ReportsScreen,
  Expenses: () => ExpensesScreen,
  ExpenseForm: () => ExpenseFormScreen,
};
