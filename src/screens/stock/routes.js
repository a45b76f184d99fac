export const STOCK_ROUTES = ['StockAdjust', 'LowStock', 'StockCount', 'CountReview', 'StockValue'];
