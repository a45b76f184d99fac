import { BillDetailScreen } from '../../screens/bills/BillDetailScreen.js';
import { BillDoneScreen } from '../../screens/bills/BillDoneScreen.js';
import { BillsScreen } from '../../screens/bills/BillsScreen.js';
import { PaymentScreen } from '../../screens/payment/PaymentScreen.js';
import { SheetWarmUp } from '../../screens/payment/SheetWarmUp.js';
import { ShopProfileScreen } from '../../screens/shop/ShopProfileScreen.js';

export const billingScreens = {
  Bills: () => BillsScreen,
  BillDetail: () => BillDetailScreen,
  BillDone: () => BillDoneScreen,
  Payment: () => PaymentScreen,
  ShopProfile: () => ShopProfileScreen,
};

export const billingBackground = [SheetWarmUp];
