import { billingRoutes } from './billing.js';
import { importsRoutes } from './imports.js';
import { khataRoutes } from './khata.js';
import { printingRoutes } from './printing.js';
import { stockRoutes } from './stock.js';
import { syncRoutes } from './sync.js';

export const STACK_ROUTES = [
  ...billingRoutes,
  ...importsRoutes,
  ...khataRoutes,
  ...printingRoutes,
  ...stockRoutes,
  ...syncRoutes,
];

export const TAB_ICONS = {
  Billing: 'storefront',
  Dashboard: 'stats-chart',
  Bills: 'receipt',
  Customers: 'people',
  Products: 'cube',
};
