export const billingRoutes = ['ShopProfile'];
