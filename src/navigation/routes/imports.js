export const importsRoutes = ['ImportProducts', 'ImportCustomers'];
