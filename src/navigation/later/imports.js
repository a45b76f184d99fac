import { ImportCustomersScreen, ImportProductsScreen } from '../../screens/imports/ImportScreen.js';

export const importsScreens = {
  ImportProducts: () => ImportProductsScreen,
  ImportCustomers: () => ImportCustomersScreen,
};
