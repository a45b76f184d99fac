export const IMPORTS_ROUTES = ['ImportProducts', 'ImportCustomers'];
