export const stockRoutes = [
  'ProductForm',
  'ProductDetail',
  'StockAdjust',
  'LowStock',
  'StockOrder',
  'Delivery',
  'StockCount',
  'CountReview',
  'StockValue',
];
