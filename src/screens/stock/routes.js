export const STOCK_ROUTES = [
  'StockAdjust',
  'LowStock',
  'StockOrder',
  'Delivery',
  'StockCount',
  'CountReview',
  'StockValue',
];
