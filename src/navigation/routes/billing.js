export const billingRoutes = ['Payment', 'BillDone', 'BillDetail', 'ShopProfile'];
