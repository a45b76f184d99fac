import { BillDetailScreen } from '../../screens/bills/BillDetailScreen.js';
import { BillDoneScreen } from '../../screens/bills/BillDoneScreen.js';
import { BillsScreen } from '../../screens/bills/BillsScreen.js';
import { PaymentScreen } from '../../screens/payment/PaymentScreen.js';
import { ShopProfileScreen } from '../../screens/shop/ShopProfileScreen.js';

export const billingScreens = {
  Payment: () => PaymentScreen,
  Bills: () => BillsScreen,
  BillDetail: () => BillDetailScreen,
  BillDone: () => BillDoneScreen,
  ShopProfile: () => ShopProfileScreen,
};
