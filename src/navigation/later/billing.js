import { ShopProfileScreen } from '../../screens/shop/ShopProfileScreen.js';

export const billingScreens = { ShopProfile: () => ShopProfileScreen };

export const billingBackground = [];
