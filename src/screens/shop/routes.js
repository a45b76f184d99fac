export const SHOP_ROUTES = ['ShopProfile'];
