export const PURCHASES_ROUTES = [
  'StockOrder',
  'Delivery',
  'SupplierBill',
  'Purchases',
  'PurchaseDetail',
  'SupplierDetail',
  'SupplierForm',
  'SupplierReturn',
];
