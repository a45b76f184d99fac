import { STACK_ROUTES, TAB_ICONS } from './routes.js';

// BillDetail lives at /bill-detail, with its params in the query.
const pathsOf = (names) =>
  Object.fromEntries(names.map((name) => [name, name.replace(/\B[A-Z]/g, '-$&').toLowerCase()]));

// Gives each screen an address, so that the browser's Back button and a reload work.
export const linking = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { ...pathsOf(Object.keys(TAB_ICONS)), Billing: '' } },
      ...pathsOf(STACK_ROUTES),
    },
  },
};
