export const TAB_ICONS = {
  Billing: 'storefront',
  Dashboard: 'stats-chart',
  Bills: 'receipt',
  Customers: 'people',
  Products: 'cube',
};

// The one screen that lets the screen under it show.
export const SEE_THROUGH_ROUTE = 'Payment';

// Their screens are in the later chunk.
export const STACK_ROUTES = [
  'Payment',
  'BillDone',
  'BillDetail',
  'ShopProfile',
  'ProductForm',
  'ProductDetail',
  'StockAdjust',
  'LowStock',
  'StockOrder',
  'Delivery',
  'StockCount',
  'CountReview',
  'StockValue',
  'CustomerDetail',
  'CustomerForm',
  'DailySummary',
  'Reports',
  'Expenses',
  'ExpenseForm',
  'ImportProducts',
  'ImportCustomers',
  'Printer',
  'Settings',
];
