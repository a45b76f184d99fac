import { ACCOUNTANT_ROUTES } from '../screens/accountant/routes.js';
import { BILLS_ROUTES } from '../screens/bills/routes.js';
import { DRAWER_ROUTES } from '../screens/drawer/routes.js';
import { EXPENSES_ROUTES } from '../screens/expenses/routes.js';
import { IMPORTS_ROUTES } from '../screens/imports/routes.js';
import { KHATA_ROUTES } from '../screens/khata/routes.js';
import { LOCK_ROUTES } from '../screens/lock/routes.js';
import { PRINTING_ROUTES } from '../screens/printing/routes.js';
import { PRODUCTS_ROUTES } from '../screens/products/routes.js';
import { PURCHASES_ROUTES } from '../screens/purchases/routes.js';
import { REPORTS_ROUTES } from '../screens/reports/routes.js';
import { RETURNS_ROUTES } from '../screens/returns/routes.js';
import { SETTINGS_ROUTES } from '../screens/settings/routes.js';
import { SHOP_ROUTES } from '../screens/shop/routes.js';
import { STOCK_ROUTES } from '../screens/stock/routes.js';
import { VOICE_ROUTES } from '../screens/voice/routes.js';

export const TAB_ICONS = {
  Billing: 'storefront',
  Dashboard: 'stats-chart',
  Bills: 'receipt',
  Customers: 'people',
  Products: 'cube',
};

// The rail has room for more.
export const RAIL_ICONS = {
  ...TAB_ICONS,
  Purchases: 'cart',
  Reports: 'pie-chart',
  Expenses: 'wallet',
  Settings: 'settings',
};

// Each area lists its own. The route X shows XScreen.js, which is in the later chunk.
export const STACK_ROUTES = [
  ...BILLS_ROUTES,
  ...SHOP_ROUTES,
  ...PRODUCTS_ROUTES,
  ...STOCK_ROUTES,
  ...KHATA_ROUTES,
  ...REPORTS_ROUTES,
  ...EXPENSES_ROUTES,
  ...IMPORTS_ROUTES,
  ...PRINTING_ROUTES,
  ...SETTINGS_ROUTES,
  ...RETURNS_ROUTES,
  ...PURCHASES_ROUTES,
  ...VOICE_ROUTES,
  ...DRAWER_ROUTES,
  ...ACCOUNTANT_ROUTES,
  ...LOCK_ROUTES,
];
